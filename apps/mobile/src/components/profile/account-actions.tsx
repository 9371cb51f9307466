import { useState } from "react";
import { useTranslation } from "react-i18next";

import { Banner } from "@/components/ui/banner";
import { ConfirmSheet } from "@/components/ui/confirm-sheet";
import { ListRow } from "@/components/ui/list-row";
import { GroupedSection } from "@/components/ui/section";
import { useUnresolvedRequest } from "@/lib/requests/tracker-provider";
import { useSession } from "@/lib/session/session";
import { useOutboxMessages } from "@/lib/support/support-provider";
import { openSupport } from "@/lib/support/support-link";

export function AccountActions() {
  const { t } = useTranslation();
  const { signOut } = useSession();
  const [openSheet, setOpenSheet] = useState<"signOut" | "closeAccount" | null>(null);
  const closeSheet = () => setOpenSheet(null);

  function requestClosure() {
    closeSheet();
    openSupport({ draft: "close_account" });
  }

  return (
    <GroupedSection>
      <ListRow
        hasDivider
        icon="signOut"
        title={t("profile.signOut.action")}
        onPress={() => setOpenSheet("signOut")}
      />
      <ListRow
        icon="delete"
        titleColor="danger"
        title={t("profile.closeAccount.action")}
        onPress={() => setOpenSheet("closeAccount")}
      />
      <ConfirmSheet
        isOpen={openSheet === "signOut"}
        title={t("profile.signOut.title")}
        message={t("profile.signOut.message")}
        confirmLabel={t("profile.signOut.confirm")}
        onConfirm={signOut}
        onClose={closeSheet}
      >
        <SignOutWarnings />
      </ConfirmSheet>
      <ConfirmSheet
        isOpen={openSheet === "closeAccount"}
        title={t("profile.closeAccount.title")}
        message={t("profile.closeAccount.message")}
        confirmLabel={t("profile.closeAccount.confirm")}
        onConfirm={requestClosure}
        onClose={closeSheet}
      />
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
