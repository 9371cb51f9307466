import { useTranslation } from "react-i18next";

import { InvitationSheetProvider } from "@/components/invitations/received-invitations";
import { useDevice } from "@/device/device-services";
import { useHome } from "@/lib/queries/home";
import { useCurrentUser } from "@/lib/session/session";

const TAB_ICONS = {
  home: "home",
  transactions: "transactions",
  statistics: "chart",
  sales: "card",
  wallet: "wallet",
  support: "chat",
  profile: "person",
} as const;

const CUSTOMER_TABS = ["home", "transactions", "statistics", "support", "profile"] as const;
const AGENT_TABS = ["home", "sales", "wallet", "support", "profile"] as const;

export default function TabsLayout() {
  const { t } = useTranslation();
  const { Tabs } = useDevice();
  const { role } = useCurrentUser();
  const unreadCount = useHome().data?.unreadSupportCount;

  const tabs = (role === "customer" ? CUSTOMER_TABS : AGENT_TABS).map((name) => ({
    routeName: name === "home" ? "index" : name,
    label: t(`common.tabs.${name}`),
    icon: TAB_ICONS[name],
    badge: name === "support" && unreadCount ? String(unreadCount) : undefined,
  }));
  return (
    <InvitationSheetProvider>
      {/* Native tabs cannot be added or removed, so another role gets another navigator. */}
      <Tabs key={role} tabs={tabs} />
    </InvitationSheetProvider>
  );
}
