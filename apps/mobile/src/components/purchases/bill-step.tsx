import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { LookupStatus } from "@/components/payments/lookup-status";
import { RecipientCard } from "@/components/payments/recipient-card";
import { StaleDataBanner } from "@/components/queries/query-state";
import { RequestBanner } from "@/components/requests/request-banner";
import { Avatar } from "@/components/ui/avatar";
import { Screen } from "@/components/ui/screen";
import { SegmentedControl } from "@/components/ui/segmented-control";
import { TextField } from "@/components/ui/text-field";
import { formatAccountName } from "@/lib/formats/account-name";
import { buildBillOrder } from "@/lib/payments/orders";
import type { BillCategory, Biller } from "@/lib/purchases/catalogue";
import { type BillDraft, type BillForm, useBillForm } from "@/lib/purchases/use-bill-form";
import { spacing } from "@/lib/ui/theme";

import { AmountField } from "./amount-field";
import { PlanPicker } from "./plan-picker";
import { PlansFallback } from "./plans-fallback";
import { PurchaseFooter } from "./purchase-footer";

const PRESETS_KOBO = [100_000, 200_000, 300_000, 500_000, 1_000_000, 2_000_000];

export function BillStep({ biller, draft }: { biller: Biller; draft: BillDraft }) {
  const { t } = useTranslation();
  const form = useBillForm(biller, draft);
  const { plans, plansQuery, selection, amountForm } = form;
  const { customer } = form.customerForm;
  const { plan } = selection;
  const { amountKobo } = form.check;
  const order =
    customer && plan && amountKobo ? buildBillOrder(customer, plan, amountKobo) : undefined;
  // The only plan of a meter type needs an amount and no choice.
  const hasPlanPicker = plans.length > (amountForm ? 1 : 0);

  return (
    <Screen
      footer={
        <PurchaseFooter
          order={order}
          check={form.check}
          plan={plan}
          onRefused={form.applyRefusal}
        />
      }
      onRefresh={plansQuery.refetch}
    >
      <StaleDataBanner query={plansQuery} />
      <RequestBanner />
      <RecipientCard
        name={biller.name}
        details={t(`purchases.bills.categories.${biller.category}`)}
        avatar={<Avatar name={biller.name} tone="monogram" />}
        onChange={() => router.dismissTo("/bills")}
      />
      <CustomerFields form={form} category={biller.category} />
      {plans.length === 0 && <PlansFallback query={plansQuery} sellerName={biller.name} />}
      {hasPlanPicker && <PlanPicker plans={plans} selection={selection} />}
      {amountForm && <AmountField form={amountForm} presetsKobo={PRESETS_KOBO} />}
    </Screen>
  );
}

function CustomerFields({ form, category }: { form: BillForm; category: BillCategory }) {
  const { t } = useTranslation();
  const { customerForm, meterTypes } = form;
  return (
    <>
      {meterTypes.length > 1 && (
        <SegmentedControl
          options={meterTypes.map((value) => ({
            value,
            label: t(`purchases.bills.meterTypes.${value}`),
          }))}
          value={form.meterType}
          onChange={form.selectMeterType}
        />
      )}
      <View style={styles.customer}>
        <TextField
          label={t(`purchases.bills.customerRefLabels.${category}`)}
          placeholder={t(`purchases.bills.customerRefPlaceholders.${category}`)}
          value={customerForm.text}
          error={customerForm.error}
          inputMode={category === "internet" ? "email" : "numeric"}
          autoCapitalize="none"
          autoComplete="off"
          autoCorrect={false}
          enterKeyHint="done"
          onChangeText={customerForm.setText}
          onBlur={customerForm.validate}
        />
        <LookupStatus
          query={customerForm.lookup}
          name={customerForm.customer && formatAccountName(customerForm.customer.customerName)}
          placeholder={t("purchases.bills.namePlaceholder")}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  customer: { gap: spacing.sm },
});
