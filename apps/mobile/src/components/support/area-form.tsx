import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Button } from "@/components/ui/button";
import { Chip } from "@/components/ui/chip";
import { EmptyState } from "@/components/ui/empty-state";
import { SearchField } from "@/components/ui/search-field";
import { SelectField } from "@/components/ui/select-field";
import { SheetMessage } from "@/components/ui/sheet-message";
import { TextField } from "@/components/ui/text-field";
import { parseLocality } from "@/lib/support/draft";
import { searchStates, STATES } from "@/lib/support/states";
import type { Composer } from "@/lib/support/use-composer";
import { spacing } from "@/lib/ui/theme";

export function AreaForm({ composer }: { composer: Composer }) {
  const { t } = useTranslation();
  const { state: linkedState, town = "" } = composer.linkedArea;
  const [stateName, setStateName] = useState<string | undefined>(
    STATES.find((name) => name === linkedState),
  );
  const [localityText, setLocalityText] = useState(town);
  const [showsErrors, setShowsErrors] = useState(false);
  const locality = parseLocality(localityText);

  function submitArea() {
    setShowsErrors(true);
    if (stateName && locality.value) composer.attachArea(`${locality.value}, ${stateName}`);
  }

  function selectState(name: string) {
    setStateName(name);
    composer.setAttachmentStep("no_cards");
  }

  if (composer.attachmentStep === "state") {
    return <StatePicker value={stateName} onSelect={selectState} />;
  }
  return (
    <>
      <SheetMessage>{t("support.area.description")}</SheetMessage>
      <SelectField
        label={t("support.area.state")}
        placeholder={t("support.area.statePlaceholder")}
        value={stateName}
        error={showsErrors && !stateName ? t("support.area.stateRequired") : undefined}
        onPress={() => composer.setAttachmentStep("state")}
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

interface StatePickerProps {
  value: string | undefined;
  onSelect: (stateName: (typeof STATES)[number]) => void;
}

export function StatePicker({ value, onSelect }: StatePickerProps) {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState("");
  const stateNames = searchStates(searchText);
  return (
    <>
      <SearchField
        value={searchText}
        placeholder={t("support.area.searchStates")}
        onChangeText={setSearchText}
      />
      {stateNames.length === 0 ? (
        <EmptyState icon="search" message={t("support.area.noStateFound")} />
      ) : (
        <View style={styles.states}>
          {stateNames.map((name) => (
            <Chip
              key={name}
              label={name}
              isSelected={name === value}
              onPress={() => onSelect(name)}
            />
          ))}
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  states: { flexDirection: "row", flexWrap: "wrap", columnGap: spacing.sm, rowGap: 2 },
});
