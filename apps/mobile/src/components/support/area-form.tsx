import { useState } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/ui/button";
import { OptionSheet } from "@/components/ui/option-sheet";
import { SelectField } from "@/components/ui/select-field";
import { Text } from "@/components/ui/text";
import { TextField } from "@/components/ui/text-field";
import { parseLocality } from "@/lib/support/draft";
import { STATES } from "@/lib/support/states";

const STATE_OPTIONS = STATES.map((name) => ({ value: name, label: name }));

export function AreaForm({ onSubmit }: { onSubmit: (area: string) => void }) {
  const { t } = useTranslation();
  const [stateName, setStateName] = useState<string>();
  const [localityText, setLocalityText] = useState("");
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const [showsErrors, setShowsErrors] = useState(false);
  const locality = parseLocality(localityText);

  function submitArea() {
    setShowsErrors(true);
    if (stateName && locality.value) onSubmit(`${locality.value}, ${stateName}`);
  }

  return (
    <>
      <Text variant="detail" color="textSecondary" align="center">
        {t("support.area.description")}
      </Text>
      <SelectField
        label={t("support.area.state")}
        placeholder={t("support.area.statePlaceholder")}
        value={stateName}
        error={showsErrors && !stateName ? t("support.area.stateRequired") : undefined}
        onPress={() => setIsPickerOpen(true)}
      />
      <TextField
        label={t("support.area.locality")}
        placeholder={t("support.area.localityPlaceholder")}
        autoCapitalize="words"
        autoComplete="postal-address-locality"
        enterKeyHint="done"
        value={localityText}
        error={showsErrors && locality.problem ? t(`support.area.${locality.problem}`) : undefined}
        onChangeText={setLocalityText}
        onSubmitEditing={submitArea}
      />
      <Button label={t("support.area.attach")} onPress={submitArea} />
      <OptionSheet
        isOpen={isPickerOpen}
        title={t("support.area.statePlaceholder")}
        options={STATE_OPTIONS}
        value={stateName}
        onSelect={setStateName}
        onClose={() => setIsPickerOpen(false)}
      />
    </>
  );
}
