import { useTranslation } from "react-i18next";

import { PaymentRoute } from "@/components/payments/payment-route";
import { PlanPicker } from "@/components/purchases/plan-picker";
import { PlansFallback } from "@/components/purchases/plans-fallback";
import { PurchaseFooter } from "@/components/purchases/purchase-footer";
import { TopUpFields } from "@/components/purchases/top-up-fields";
import { StaleDataBanner } from "@/components/queries/query-state";
import { RequestBanner } from "@/components/requests/request-banner";
import { EmptyState } from "@/components/ui/empty-state";
import { Screen } from "@/components/ui/screen";
import type { Transaction } from "@/lib/api/types";
import { NETWORK_NAMES } from "@/lib/formats/networks";
import { buildDataOrder } from "@/lib/payments/orders";
import { type DataForm, useDataForm } from "@/lib/purchases/use-data-form";

export default function DataScreen() {
  const { t } = useTranslation();
  return (
    <PaymentRoute
      title={t("purchases.data.title")}
      renderForm={(payment) => <DataPurchase payment={payment} />}
    />
  );
}

function DataPurchase({ payment }: { payment: Transaction | undefined }) {
  const form = useDataForm(payment);
  const { line, network } = form.topUpForm;
  const { plan } = form.selection;
  const { amountKobo } = form.check;
  const order = line && plan && amountKobo ? buildDataOrder(line, plan, amountKobo) : undefined;

  return (
    <Screen
      footer={<PurchaseFooter order={order} check={form.check} plan={plan} />}
      onRefresh={async () => network && form.plansQuery.refetch()}
    >
      <StaleDataBanner query={form.plansQuery} />
      <RequestBanner />
      <TopUpFields form={form.topUpForm} />
      <DataPlans form={form} />
    </Screen>
  );
}

function DataPlans({ form: { topUpForm, plansQuery, selection } }: { form: DataForm }) {
  const { t } = useTranslation();
  if (!topUpForm.network) {
    return <EmptyState icon="wifi" message={t("purchases.data.chooseNetwork")} />;
  }
  if (!plansQuery.data?.length) {
    return <PlansFallback query={plansQuery} sellerName={NETWORK_NAMES[topUpForm.network]} />;
  }
  return <PlanPicker plans={plansQuery.data} selection={selection} />;
}
