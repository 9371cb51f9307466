import { router } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Button } from "@/components/ui/button";
import { Text } from "@/components/ui/text";
import { TextField } from "@/components/ui/text-field";
import { getOtpLockDeadline, getResendDelaySeconds, useRequestOtp } from "@/lib/auth/otp";
import { parsePhone, type PhoneValidationError } from "@/lib/formats/phone";
import { COUNTRY_CODE, getPhoneMask, removeCountryCode } from "@/lib/formats/phone-input";
import { getErrorMessage, getValidationMessage } from "@/lib/text/error-messages";
import { formatCountdown, useCountdown } from "@/lib/time/countdown";
import { MAX_FIXED_AREA_FONT_SCALE, spacing } from "@/lib/ui/theme";

import { LegalLinks } from "./legal-links";

export function PhoneForm() {
  const { t } = useTranslation();
  const [text, setText] = useState("");
  const [validationError, setValidationError] = useState<PhoneValidationError>();
  const request = useRequestOtp();
  const lockDeadline = getOtpLockDeadline(request.error);
  const lockSeconds = useCountdown(lockDeadline);
  const hasFailed = request.isError && !lockDeadline;

  function getFieldError() {
    if (lockSeconds > 0) return t("auth.locked.title");
    return hasFailed ? getErrorMessage(request.error) : getValidationMessage(validationError);
  }

  function getButtonLabel() {
    if (lockSeconds > 0) {
      return t("auth.locked.retryIn", { countdown: formatCountdown(lockSeconds) });
    }
    return t(hasFailed ? "common.tryAgain" : "common.continue");
  }

  function changeText(newText: string) {
    setText(removeCountryCode(newText));
    setValidationError(undefined);
    request.reset();
  }

  function submitPhone() {
    const { value: phone, validationError: newValidationError } = parsePhone(text);
    setValidationError(newValidationError);
    if (!phone || request.isPending) return;
    request.mutate(phone, {
      onSuccess: ({ signUpPauseSeconds }) => {
        const params = signUpPauseSeconds ? { phone, signUpPauseSeconds } : { phone };
        router.navigate({ pathname: "/verify", params });
      },
      onError: (error) => {
        const sendLimitSeconds = getResendDelaySeconds(error);
        if (!sendLimitSeconds) return;
        request.reset();
        router.navigate({ pathname: "/verify", params: { phone, sendLimitSeconds } });
      },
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
        // Eleven digits have to fit beside the country code.
        maxFontSizeMultiplier={1.45}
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
      <View>
        <Text
          variant="caption"
          color="textSecondary"
          align="center"
          maxFontSizeMultiplier={MAX_FIXED_AREA_FONT_SCALE}
        >
          {t("auth.welcome.footnote")}
        </Text>
        <LegalLinks />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  form: { gap: 10, paddingHorizontal: spacing.sm },
});
