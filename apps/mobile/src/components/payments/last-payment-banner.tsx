import { useTranslation } from "react-i18next";

import { Banner } from "@/components/ui/banner";
import { usePaymentStore } from "@/lib/payments/payment-provider";

/** Reports a payment whose sheet closed, or whose app was terminated, before it had a receipt. */
export function LastPaymentBanner() {
  const { t } = useTranslation();
  const { store, state } = usePaymentStore();

  if (state.status === "unknown") {
    return <Banner tone="warning" icon="clock" message={t("payments.lastPayment.unknown")} />;
  }
  if (state.status !== "notSent") return null;
  return (
    <Banner
      message={t("payments.lastPayment.notSent")}
      action={{ label: t("payments.lastPayment.acknowledge"), onPress: store.acknowledgeNotSent }}
    />
  );
}
