import { router } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { Banner } from "@/components/ui/banner";
import { ConfirmSheet } from "@/components/ui/confirm-sheet";
import { ListRow } from "@/components/ui/list-row";
import { GroupedSection } from "@/components/ui/section";
import { useUnresolvedRequest } from "@/lib/requests/tracker-provider";
import { useSession } from "@/lib/session/session";
import { useOutboxMessages } from "@/lib/support/support-provider";

export function AccountActions() {
  const { t } = useTranslation();
  const { signOut } = useSession();
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <GroupedSection>
      <ListRow
        hasDivider
        icon="signOut"
        title={t("profile.signOut.action")}
        onPress={() => setIsConfirming(true)}
      />
      <ListRow
        icon="delete"
        titleColor="danger"
        title={t("profile.closure.title")}
        onPress={() => router.navigate("/close-account")}
      />
      <ConfirmSheet
        isOpen={isConfirming}
        title={t("profile.signOut.title")}
        message={t("profile.signOut.message")}
        confirmLabel={t("profile.signOut.confirm")}
        onConfirm={signOut}
        onClose={() => setIsConfirming(false)}
      >
        <SignOutWarnings />
      </ConfirmSheet>
    </GroupedSection>
  );
}

function SignOutWarnings() {
  const { t } = useTranslation();
  const unsentCount = useOutboxMessages().length;
  const hasUnresolvedPayment = useUnresolvedRequest("payment") !== undefined;
  return (
    <>
      {unsentCount > 0 && (
        <Banner tone="warning" message={t("profile.signOut.unsent", { count: unsentCount })} />
      )}
      {hasUnresolvedPayment && (
        <Banner tone="warning" message={t("profile.signOut.unresolvedPayment")} />
      )}
    </>
  );
}
