import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Button } from "@/components/ui/button";
import { Chip } from "@/components/ui/chip";
import { Field } from "@/components/ui/field";
import { SelectField } from "@/components/ui/select-field";
import { Text } from "@/components/ui/text";
import { TextField } from "@/components/ui/text-field";
import { parseLocality } from "@/lib/support/draft";
import { STATES } from "@/lib/support/states";
import { spacing } from "@/lib/ui/theme";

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

  function selectState(name: string) {
    setStateName(name);
    setIsPickerOpen(false);
  }

  if (isPickerOpen) {
    return (
      <Field label={t("support.area.statePlaceholder")}>
        <View style={styles.states}>
          {STATES.map((name) => (
            <Chip
              key={name}
              label={name}
              isSelected={name === stateName}
              onPress={() => selectState(name)}
            />
          ))}
        </View>
      </Field>
    );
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
        textContentType="addressCity"
        enterKeyHint="done"
        value={localityText}
        error={
          showsErrors && locality.validationError
            ? t(`support.area.${locality.validationError}`)
            : undefined
        }
        onChangeText={setLocalityText}
        onSubmitEditing={submitArea}
      />
      <Button label={t("support.area.attach")} onPress={submitArea} />
    </>
  );
}

const styles = StyleSheet.create({
  states: { flexDirection: "row", flexWrap: "wrap", columnGap: spacing.sm, rowGap: 2 },
});
