import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { OfflineBanner } from "@/components/queries/offline-banner";
import { ContactRow } from "@/components/support/contacts";
import { Button } from "@/components/ui/button";
import { Heading } from "@/components/ui/heading";
import { Screen } from "@/components/ui/screen";
import { GroupedSection } from "@/components/ui/section";
import { Text } from "@/components/ui/text";
import { useScreenCaptureBlock } from "@/device/use-screen-capture-block";
import type { PinUpdate } from "@/lib/auth/pin-update";
import { extractDigits } from "@/lib/formats/digits";
import { MAX_COMPACT_FONT_SCALE, radii, spacing, useTheme } from "@/lib/ui/theme";

import { CodeField } from "./code-field";

const RESET_CODE_LENGTH = 6;
const STEPS = ["contact", "verify", "reset"] as const;

interface ResetCodeStepProps {
  update: PinUpdate;
  /** The row that writes to support, below the one that calls it. */
  messageRow: ReactNode;
}

/** Explains how to get a reset code from support, and then takes it. */
export function ResetCodeStep({ update, messageRow }: ResetCodeStepProps) {
  const [hasResetCode, setHasResetCode] = useState(update.credential !== "");
  return hasResetCode ? (
    <ResetCodeForm update={update} onRequestCode={() => setHasResetCode(false)} />
  ) : (
    <ResetInstructions messageRow={messageRow} onEnterCode={() => setHasResetCode(true)} />
  );
}

function ResetInstructions({
  messageRow,
  onEnterCode,
}: {
  messageRow: ReactNode;
  onEnterCode: () => void;
}) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <Screen footer={<Button label={t("auth.resetCode.hasCode")} onPress={onEnterCode} />}>
      <Heading title={t("auth.resetCode.heading")} description={t("auth.resetCode.description")} />
      <View style={styles.steps}>
        {STEPS.map((step, index) => (
          <View key={step} accessible style={styles.step}>
            <View style={[styles.stepNumber, { backgroundColor: colors.accentSurface }]}>
              <Text
                variant="label"
                weight="semibold"
                color="accent"
                maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
              >
                {index + 1}
              </Text>
            </View>
            <Text variant="detail" style={styles.stepText}>
              {t(`auth.resetCode.steps.${step}`)}
            </Text>
          </View>
        ))}
      </View>
      <GroupedSection>
        <ContactRow kind="phone" hasDivider />
        {messageRow}
      </GroupedSection>
    </Screen>
  );
}

function ResetCodeForm({
  update,
  onRequestCode,
}: {
  update: PinUpdate;
  onRequestCode: () => void;
}) {
  const { t } = useTranslation();
  // Null after a submission, until the user types again.
  const [typedDigits, setTypedDigits] = useState<string | null>(null);
  const [isTooLong, setIsTooLong] = useState(false);
  const { credential, isSubmitting, canRepeatCheck } = update;
  const submissionError = typedDigits === null ? update.errorMessage : undefined;
  useScreenCaptureBlock();

  function changeCode(text: string) {
    if (isSubmitting) return;
    const digits = extractDigits(text, RESET_CODE_LENGTH);
    setIsTooLong(digits.length > RESET_CODE_LENGTH);
    if (digits.length < RESET_CODE_LENGTH) setTypedDigits(digits);
    if (digits.length === RESET_CODE_LENGTH) {
      setTypedDigits(null);
      update.submitCredential(digits);
    }
  }

  return (
    <Screen
      footer={
        <Button
          label={t(canRepeatCheck ? "common.tryAgain" : "common.continue")}
          isLoading={isSubmitting}
          disabled={!canRepeatCheck || typedDigits !== null}
          onPress={() => changeCode(credential)}
        />
      }
    >
      <OfflineBanner />
      <Heading
        title={t("auth.resetCode.codeHeading")}
        description={t("auth.resetCode.codeDescription")}
      />
      <CodeField
        label={t("auth.resetCode.codeLabel")}
        value={typedDigits ?? (isSubmitting || canRepeatCheck ? credential : "")}
        error={isTooLong ? t("auth.resetCode.codeLength") : submissionError}
        onChangeText={changeCode}
      />
      <Button variant="link" label={t("auth.resetCode.needsCode")} onPress={onRequestCode} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  steps: { gap: spacing.md, paddingVertical: spacing.sm },
  step: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  stepNumber: {
    width: 32,
    height: 32,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.capsule,
  },
  stepText: { flex: 1 },
});
