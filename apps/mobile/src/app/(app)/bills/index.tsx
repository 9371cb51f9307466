import { useTranslation } from "react-i18next";

import { PaymentRoute } from "@/components/payments/payment-route";
import { BillStep } from "@/components/purchases/bill-step";
import { BillerStep } from "@/components/purchases/biller-step";
import type { Transaction } from "@/lib/api/types";
import { getBiller } from "@/lib/purchases/catalogue";

function renderForm(payment?: Transaction) {
  if (payment?.counterparty.kind !== "biller") return <BillerStep />;
  const { customerRef, planCode } = payment.counterparty;
  return (
    <BillStep
      biller={getBiller(payment.counterparty)}
      draft={{ customerRef, planCode, amountKobo: payment.amountKobo }}
    />
  );
}

export default function BillsScreen() {
  const { t } = useTranslation();
  return <PaymentRoute title={t("purchases.bills.title")} renderForm={renderForm} />;
}
