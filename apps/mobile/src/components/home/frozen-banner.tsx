import { useTranslation } from "react-i18next";

import { Banner } from "@/components/ui/banner";
import { openSupport } from "@/lib/support/support-link";

export function FrozenBanner({ message }: { message: string }) {
  const { t } = useTranslation();
  const action = { label: t("home.getHelp"), onPress: () => openSupport({}) };

  return <Banner tone="danger" icon="lock" message={message} action={action} />;
}
