import { useTranslation } from "react-i18next";

import { EmptyState } from "@/components/ui/empty-state";
import { openSupport } from "@/lib/support/support-link";

/** `groupMember` is an agent as seen by their super agent. */
export type StockHolder = "agent" | "superAgent" | "groupMember";

export function EmptyStock({ holder }: { holder: StockHolder }) {
  const { t } = useTranslation();
  const supportAction = {
    label: t("agents.contactSupport"),
    onPress: () => openSupport({}),
  };
  return (
    <EmptyState
      icon="stock"
      message={t(`stock.empty.${holder}`)}
      action={holder === "superAgent" ? supportAction : undefined}
    />
  );
}
