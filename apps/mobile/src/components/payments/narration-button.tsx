import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Button } from "@/components/ui/button";
import { Chip } from "@/components/ui/chip";
import { ErrorText } from "@/components/ui/error-text";
import { Sheet } from "@/components/ui/sheet";
import { TextField } from "@/components/ui/text-field";
import { parseNarration } from "@/lib/payments/narration";
import { useInputLimits } from "@/lib/queries/config";
import { getValidationMessage } from "@/lib/text/error-messages";

interface NarrationButtonProps {
  value: string;
  onChangeText: (text: string) => void;
}

/** Edits the narration in a sheet, so that the system keyboard and the keypad never overlap. */
export function NarrationButton({ value, onChangeText }: NarrationButtonProps) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const limits = useInputLimits();
  const { value: narration, validationError } = parseNarration(value, limits);
  const errorMessage = getValidationMessage(validationError, limits.maxNarrationLength);
  const hasNarration = narration !== null;
  const closeSheet = () => setIsOpen(false);

  return (
    <View style={styles.container}>
      <Chip
        icon="edit"
        label={hasNarration ? (narration ?? value) : t("send.addNarration")}
        accessibilityLabel={
          hasNarration ? t("send.editNarration", { narration: value }) : undefined
        }
        onPress={() => setIsOpen(true)}
      />
      {!isOpen && <ErrorText message={errorMessage} align="center" />}
      <Sheet
        isOpen={isOpen}
        accessibilityLabel={t("send.addNarration")}
        footer={<Button label={t("common.done")} onPress={closeSheet} />}
        onClose={closeSheet}
      >
        <TextField
          autoFocus
          label={t("payments.narration")}
          placeholder={t("payments.narrationPlaceholder")}
          error={errorMessage}
          enterKeyHint="done"
          value={value}
          onChangeText={onChangeText}
          onSubmitEditing={closeSheet}
        />
      </Sheet>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: "center", maxWidth: "100%" },
});
