import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { CardIllustration } from "@/components/auth/card-illustration";
import { PhoneForm } from "@/components/auth/phone-form";
import { OfflineBanner } from "@/components/queries/offline-banner";
import { Banner } from "@/components/ui/banner";
import { Logo } from "@/components/ui/logo";
import { Screen } from "@/components/ui/screen";
import { Text } from "@/components/ui/text";
import { useSession } from "@/lib/session/session";
import { sizes, spacing } from "@/lib/ui/theme";

export default function WelcomeScreen() {
  const { t } = useTranslation();
  return (
    <Screen edges={["top", "bottom"]} contentStyle={styles.content} footer={<PhoneForm />}>
      <View style={styles.wordmark}>
        <Logo />
        <Text variant="title">{t("common.appName")}</Text>
      </View>
      <OfflineBanner />
      <SignOutBanner />
      <CardIllustration />
      <Text role="heading" variant="largeTitle" style={styles.title}>
        {t("auth.welcome.title")}
      </Text>
      <Text color="textSecondary" style={styles.description}>
        {t("auth.welcome.description")}
      </Text>
    </Screen>
  );
}

function SignOutBanner() {
  const { t } = useTranslation();
  const { getSignOutReason, restore } = useSession();
  const reason = getSignOutReason();
  if (!reason) return null;
  return (
    <Banner
      tone="warning"
      message={t(`auth.welcome.signedOut.${reason}`)}
      action={
        reason === "unreadable" ? { label: t("common.tryAgain"), onPress: restore } : undefined
      }
    />
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.sm, paddingHorizontal: spacing.xl, paddingBottom: spacing.sm },
  wordmark: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
  },
  title: { maxWidth: 336 },
  description: { fontSize: 16, lineHeight: 23 },
});
