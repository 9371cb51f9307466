import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import { LegalRows } from "@/components/auth/legal-links";
import { LazyTab } from "@/components/navigation/lazy-tab";
import { AccountActions } from "@/components/profile/account-actions";
import { BiometricUnlockRow } from "@/components/profile/biometric-unlock-row";
import { IdentityCard } from "@/components/profile/identity-card";
import { StaleDataBanner } from "@/components/queries/query-state";
import { ContactRow } from "@/components/support/contacts";
import { ListRow } from "@/components/ui/list-row";
import { GroupedSection } from "@/components/ui/section";
import { TabScreen } from "@/components/ui/tab-screen";
import { Text } from "@/components/ui/text";
import { appConfig } from "@/lib/api/app-config";
import { formatNaira } from "@/lib/formats/money";
import { useHome } from "@/lib/queries/home";
import { queryKeys } from "@/lib/queries/keys";
import { useRefreshOnFocus } from "@/lib/queries/use-refresh-on-focus";

export default function ProfileTab() {
  return (
    <LazyTab>
      <ProfileScreen />
    </LazyTab>
  );
}

function ProfileScreen() {
  const { t } = useTranslation();
  const home = useHome();
  useRefreshOnFocus(queryKeys.home);
  const amount = home.data && formatNaira(home.data.wallet.remainingDailyLimitKobo);

  return (
    <TabScreen title={t("profile.title")} onRefresh={home.refetch}>
      <StaleDataBanner query={home} />
      <IdentityCard />
      <GroupedSection title={t("profile.sections.account")}>
        <ListRow
          hasChevron
          hasDivider
          icon="person"
          title={t("profile.name.title")}
          onPress={() => router.navigate("/change-name")}
        />
        <ListRow
          hasChevron
          icon="limits"
          title={t("profile.limits.title")}
          subtitle={amount && t("profile.limits.summary", { amount })}
          onPress={() => router.navigate("/limits")}
        />
      </GroupedSection>
      <GroupedSection title={t("profile.sections.security")}>
        <ListRow
          hasChevron
          hasDivider
          icon="lock"
          title={t("profile.changePin.title")}
          onPress={() => router.navigate("/change-pin")}
        />
        <ListRow
          hasChevron
          hasDivider
          icon="key"
          title={t("profile.forgotPin")}
          onPress={() => router.navigate("/forgot-pin")}
        />
        <BiometricUnlockRow />
      </GroupedSection>
      <GroupedSection title={t("profile.sections.help")}>
        <ContactRow kind="phone" hasDivider />
        <ContactRow kind="email" />
      </GroupedSection>
      <GroupedSection title={t("profile.sections.legal")}>
        <LegalRows />
      </GroupedSection>
      <AccountActions />
      <Text variant="caption" color="textSecondary" align="center">
        {t("profile.version", { version: appConfig.version ?? "" })}
      </Text>
    </TabScreen>
  );
}
