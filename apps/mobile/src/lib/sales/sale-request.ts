import { hasErrorCode } from "@/lib/api/api-error";
import { apiClient, callApi } from "@/lib/api/client";
import type { Transaction } from "@/lib/api/types";
import { formatNaira, formatNairaShort } from "@/lib/formats/money";
import { storeTransaction } from "@/lib/queries/cache-updates";
import type { RequestKind } from "@/lib/requests/tracker";
import { getErrorMessage } from "@/lib/text/error-messages";
import { i18n } from "@/lib/text/i18n";
import { formatLastUpdate } from "@/lib/time/dates";
import { getTransactionTitle } from "@/lib/transactions/presentation";

export const saleRequestKind: RequestKind<Transaction> = {
  name: "sale",
  liveEvent: "transaction.updated",
  lookUp: (reference) =>
    callApi(apiClient.GET("/transactions", { params: { query: { reference } } })),
  storeResult: storeTransaction,
  describeResult: (sale) => ({
    message: i18n.t(sale.status === "reversed" ? "sales.outcome.voided" : "sales.outcome.sold", {
      amount: formatNairaShort(sale.amountKobo),
      serial: getTransactionTitle(sale),
      time: formatLastUpdate(sale.createdAt),
    }),
    tone: sale.status === "reversed" ? "warning" : "accent",
    href: `/transaction/${sale.id}`,
  }),
};

function describeSoldCard(soldAt: string, usedAt: string | null | undefined): string {
  const soldTime = formatLastUpdate(soldAt);
  return usedAt
    ? i18n.t("sales.errors.soldAndUsed", { soldTime, usedTime: formatLastUpdate(usedAt) })
    : i18n.t("sales.errors.soldAndUnused", { soldTime });
}

/** Replaces the shared messages that address a customer. */
export function getSaleErrorMessage(error: unknown): string {
  if (hasErrorCode(error, "CARD_VOID")) return i18n.t("sales.errors.cardVoid");
  if (hasErrorCode(error, "WALLET_FROZEN")) return i18n.t("agents.home.frozen");
  if (hasErrorCode(error, "CARD_ALREADY_SOLD") && error.details.soldAt) {
    return describeSoldCard(error.details.soldAt, error.details.usedAt);
  }
  if (
    hasErrorCode(error, "CREDIT_LIMIT_EXCEEDED") &&
    error.details.salesBlock === "group_credit_limit"
  ) {
    const amount = formatNaira(error.details.remainingKobo ?? 0);
    return i18n.t("sales.errors.overGroupLimit", { amount });
  }
  return getErrorMessage(error);
}
