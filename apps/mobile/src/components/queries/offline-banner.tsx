import { useTranslation } from "react-i18next";

import { Banner } from "@/components/ui/banner";
import { useIsOnline } from "@/lib/queries/connectivity";
import { formatLastUpdate } from "@/lib/time/dates";

/** Renders nothing while online. `updatedAt` is the `dataUpdatedAt` of the screen's query. */
export function OfflineBanner({ updatedAt }: { updatedAt?: number }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  if (isOnline) return null;

  const message = updatedAt
    ? t("errors.offlineSince", { time: formatLastUpdate(updatedAt) })
    : t("errors.offline");
  return <Banner tone="warning" icon="offline" message={message} />;
}
