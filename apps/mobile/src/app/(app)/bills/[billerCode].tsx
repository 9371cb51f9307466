import { router, Stack, useLocalSearchParams } from "expo-router";
import { useTranslation } from "react-i18next";

import { BillStep } from "@/components/purchases/bill-step";
import { BillersFallback, type BillParameters } from "@/components/purchases/biller-step";
import { EmptyState } from "@/components/ui/empty-state";
import { Screen } from "@/components/ui/screen";
import { useBeneficiaries } from "@/lib/beneficiaries/queries";
import { getBiller, useBillers } from "@/lib/purchases/catalogue";

export default function BillScreen() {
  const { t } = useTranslation();
  const { category, billerCode, customerRef, planCode, amountKobo } =
    useLocalSearchParams<BillParameters>();
  const billersQuery = useBillers(category);
  // A saved bill names its biller, so its form opens before the list has loaded.
  const savedBillers = useBeneficiaries("biller").beneficiaries.map(({ recipient }) =>
    getBiller(recipient),
  );
  const biller = (billersQuery.data ?? savedBillers).find(({ code }) => code === billerCode);
  const fallback = billersQuery.data ? (
    <EmptyState
      icon="bill"
      message={t("purchases.bills.unknownBiller")}
      action={{ label: t("purchases.bills.billers"), onPress: () => router.dismissTo("/bills") }}
    />
  ) : (
    <BillersFallback query={billersQuery} />
  );

  return (
    <>
      <Stack.Screen options={{ title: t("purchases.bills.title") }} />
      {biller ? (
        <BillStep
          biller={biller}
          draft={{ customerRef, planCode, amountKobo: Number(amountKobo) || undefined }}
        />
      ) : (
        <Screen>{fallback}</Screen>
      )}
    </>
  );
}
