import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { OfflineBanner } from "@/components/queries/offline-banner";
import { Banner } from "@/components/ui/banner";
import { Button } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";
import { Heading } from "@/components/ui/heading";
import { Screen } from "@/components/ui/screen";
import { Text } from "@/components/ui/text";
import type { SignIn } from "@/lib/auth/use-sign-in";
import { formatPhone } from "@/lib/formats/phone";
import { formatCountdown } from "@/lib/time/countdown";
import { spacing } from "@/lib/ui/theme";

import { CodeField } from "./code-field";

function changeNumber() {
  router.dismissTo("/welcome");
}

export function OtpForm({ phone, form }: { phone: string; form: SignIn }) {
  const { t } = useTranslation();
  if (form.lockSeconds > 0) return <LockedScreen remainingSeconds={form.lockSeconds} />;

  const unbreakablePhone = formatPhone(phone).replaceAll(" ", "\u00A0");
  return (
    <Screen footer={<SubmitButton form={form} />}>
      <OfflineBanner />
      <Heading
        title={t("auth.verify.title")}
        description={t(
          `auth.verify.${form.wasSignUpPaused ? "pausedDescription" : "description"}`,
          { phone: unbreakablePhone },
        )}
      />
      {form.wasSignUpPaused && <SignUpPauseBanner remainingSeconds={form.signUpPauseSeconds} />}
      {form.notice && (
        <Banner
          tone={form.notice === "resent" ? "accent" : "warning"}
          message={t(`auth.verify.notices.${form.notice}`)}
        />
      )}
      <View>
        <CodeField
          label={t("auth.verify.codeLabel")}
          value={form.otpCode}
          error={form.errorMessage}
          onChangeText={form.changeCode}
        />
        <View style={styles.links}>
          {!form.needsNewCode && <ResendControl form={form} />}
          <Button variant="link" label={t("auth.verify.changeNumber")} onPress={changeNumber} />
        </View>
      </View>
      <Banner icon="lock" message={t("auth.verify.warning")} />
    </Screen>
  );
}

function SignUpPauseBanner({ remainingSeconds }: { remainingSeconds: number }) {
  const { t } = useTranslation();
  const message =
    remainingSeconds > 0
      ? t("auth.verify.signUpPaused", { count: Math.ceil(remainingSeconds / 60) })
      : t("auth.verify.signUpResumed");
  return <Banner tone="warning" message={message} />;
}

function SubmitButton({ form }: { form: SignIn }) {
  const { t } = useTranslation();
  if (form.needsNewCode) {
    return <Button label={t("auth.verify.sendNewCode")} onPress={form.resendCode} />;
  }
  return (
    <Button
      label={t(form.canRetry ? "common.tryAgain" : "common.continue")}
      isLoading={form.isVerifying}
      disabled={!form.canRetry}
      onPress={form.retryCode}
    />
  );
}

function ResendControl({ form }: { form: SignIn }) {
  const { t } = useTranslation();
  if (form.resendSeconds > 0) {
    return (
      <Text variant="detail" color="textSecondary" isTabular>
        {t("auth.verify.resendIn", { countdown: formatCountdown(form.resendSeconds) })}
      </Text>
    );
  }
  return (
    <Button
      variant="link"
      label={t("auth.verify.resend")}
      isLoading={form.isResending}
      disabled={form.isVerifying}
      onPress={form.resendCode}
    />
  );
}

function LockedScreen({ remainingSeconds }: { remainingSeconds: number }) {
  const { t } = useTranslation();
  return (
    <Screen
      footer={
        <Button variant="secondary" label={t("auth.verify.changeNumber")} onPress={changeNumber} />
      }
    >
      <EmptyState
        icon="lock"
        tone="warning"
        title={t("auth.locked.title")}
        message={t("auth.locked.description")}
      >
        <Text role="timer" variant="largeTitle" isTabular>
          {formatCountdown(remainingSeconds)}
        </Text>
      </EmptyState>
    </Screen>
  );
}

const styles = StyleSheet.create({
  links: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: spacing.lg,
    paddingTop: spacing.sm,
    paddingHorizontal: spacing.xs,
  },
});
