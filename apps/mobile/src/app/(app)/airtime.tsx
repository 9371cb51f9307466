import { useTranslation } from "react-i18next";

import { PaymentRoute } from "@/components/payments/payment-route";
import { AmountField } from "@/components/purchases/amount-field";
import { PurchaseFooter } from "@/components/purchases/purchase-footer";
import { TopUpFields } from "@/components/purchases/top-up-fields";
import { OfflineBanner } from "@/components/queries/offline-banner";
import { RequestBanner } from "@/components/requests/request-banner";
import { Screen } from "@/components/ui/screen";
import type { Transaction } from "@/lib/api/types";
import { buildAirtimeOrder } from "@/lib/payments/orders";
import { formatAmountText, useAmountForm } from "@/lib/payments/use-amount-form";
import { useTopUpForm } from "@/lib/purchases/use-top-up-form";

const PRESETS_KOBO = [10_000, 20_000, 50_000, 100_000, 200_000, 500_000];

export default function AirtimeScreen() {
  const { t } = useTranslation();
  return (
    <PaymentRoute
      title={t("purchases.airtime.title")}
      renderForm={(payment) => <AirtimeForm payment={payment} />}
    />
  );
}

function AirtimeForm({ payment }: { payment: Transaction | undefined }) {
  const recipient = payment?.counterparty.kind === "phone" ? payment.counterparty : undefined;
  const topUpForm = useTopUpForm(recipient);
  const amountForm = useAmountForm("airtime", payment && formatAmountText(payment.amountKobo));
  const { line } = topUpForm;
  const { amountKobo } = amountForm;
  const order = line && amountKobo ? buildAirtimeOrder(line, amountKobo) : undefined;

  return (
    <Screen footer={<PurchaseFooter order={order} check={amountForm} />}>
      <OfflineBanner />
      <RequestBanner />
      <TopUpFields form={topUpForm} />
      <AmountField form={amountForm} presetsKobo={PRESETS_KOBO} />
    </Screen>
  );
}
