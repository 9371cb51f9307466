import { router } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Button } from "@/components/ui/button";
import { Text } from "@/components/ui/text";
import { TextField } from "@/components/ui/text-field";
import { getOtpLockDeadline, useRequestOtp } from "@/lib/auth/otp";
import { COUNTRY_CODE, getPhoneMask, removeCountryCode } from "@/lib/auth/phone-input";
import { formatCountdown, useCountdown } from "@/lib/countdown";
import { getErrorMessage, getProblemMessage } from "@/lib/error-messages";
import { parsePhone, type PhoneProblem } from "@/lib/phone";
import { spacing } from "@/lib/theme";

export function PhoneForm() {
  const { t } = useTranslation();
  const [text, setText] = useState("");
  const [problem, setProblem] = useState<PhoneProblem>();
  const request = useRequestOtp();
  const lockDeadline = getOtpLockDeadline(request.error);
  const lockSeconds = useCountdown(lockDeadline);
  const hasFailed = request.isError && !lockDeadline;

  function getFieldError() {
    if (lockSeconds > 0) return t("auth.locked.title");
    return hasFailed ? getErrorMessage(request.error) : getProblemMessage(problem);
  }

  function getButtonLabel() {
    if (lockSeconds > 0) {
      return t("auth.locked.retryIn", { countdown: formatCountdown(lockSeconds) });
    }
    return t(hasFailed ? "common.tryAgain" : "common.continue");
  }

  function changeText(newText: string) {
    setText(removeCountryCode(newText));
    setProblem(undefined);
    request.reset();
  }

  function submitPhone() {
    const { value: phone, problem: newProblem } = parsePhone(text);
    setProblem(newProblem);
    if (!phone || request.isPending) return;
    request.mutate(phone, {
      onSuccess: () => router.navigate({ pathname: "/verify", params: { phone } }),
    });
  }

  return (
    <View style={styles.form}>
      <TextField
        label={t("auth.welcome.phoneLabel")}
        placeholder={t("auth.welcome.phonePlaceholder")}
        prefix={COUNTRY_CODE}
        inputMode="tel"
        autoComplete="tel"
        mask={getPhoneMask}
        value={text}
        error={getFieldError()}
        onChangeText={changeText}
        onSubmitEditing={submitPhone}
      />
      <Button
        label={getButtonLabel()}
        isLoading={request.isPending}
        disabled={lockSeconds > 0}
        onPress={submitPhone}
      />
      <Text variant="caption" color="textSecondary" align="center" maxFontSizeMultiplier={1.4}>
        {t("auth.welcome.footnote")}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  form: { gap: 10, paddingHorizontal: spacing.sm },
});
