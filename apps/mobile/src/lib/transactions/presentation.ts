import type { Transaction, TransactionType } from "@/lib/api/types";
import { formatAccountName } from "@/lib/formats/account-name";
import { groupDigits } from "@/lib/formats/digits";
import { formatNaira } from "@/lib/formats/money";
import { NETWORK_NAMES } from "@/lib/formats/networks";
import { formatPhone } from "@/lib/formats/phone";
import { i18n } from "@/lib/text/i18n";
import type { IconName } from "@/lib/ui/icons";
import type { ColorName } from "@/lib/ui/theme";

export const TRANSACTION_TYPE_ICONS: Record<TransactionType, IconName> = {
  card_fund: "card",
  card_deposit: "bank",
  transfer_wallet: "person",
  transfer_bank: "send",
  airtime: "airtime",
  data: "wifi",
  bill: "bill",
  card_sale: "card",
  adjustment: "adjustment",
};

export const STATUS_COLORS: Record<Transaction["status"], ColorName> = {
  pending: "warning",
  successful: "accent",
  failed: "danger",
  reversed: "textSecondary",
};

export function getStatusLabel(status: Transaction["status"]): string {
  return i18n.t(`transactions.row.statuses.${status}`);
}

export function isDepositRefund({ type, linkedTransactionId }: Transaction): boolean {
  return type === "card_fund" && linkedTransactionId !== null;
}

export function isWalletCredit({ type, direction }: Transaction): boolean {
  return direction === "credit" && type !== "card_sale";
}

export function getTransactionTitle(transaction: Transaction): string {
  const { counterparty } = transaction;
  if (isDepositRefund(transaction)) return i18n.t("transactions.row.depositRefund");
  switch (counterparty.kind) {
    case "card":
      return transaction.type === "card_sale"
        ? groupDigits(counterparty.serial)
        : i18n.t("transactions.row.scratchCard");
    case "bank":
      return formatAccountName(counterparty.accountName);
    case "wallet":
      return counterparty.fullName;
    case "phone":
      return getTopUpTitle(NETWORK_NAMES[counterparty.network], counterparty.planName);
    case "biller":
      return counterparty.billerName;
    case "operator":
      return i18n.t("transactions.row.adjustment");
  }
}

function getTopUpTitle(network: string, planName: string | null): string {
  if (planName === null) return i18n.t("transactions.row.airtime", { network });
  const includesNetwork = planName.toLowerCase().includes(network.toLowerCase());
  return includesNetwork ? planName : `${network} ${planName}`;
}

function getCardUsage({ type, status, cardUsedAt }: Transaction): string | null {
  if (type !== "card_sale" || status !== "successful") return null;
  return i18n.t(cardUsedAt ? "transactions.row.cardUsed" : "transactions.row.cardUnused");
}

/** Returns what distinguishes the counterparty beyond its title, such as its bank or number. */
export function getTransactionSubtitle(transaction: Transaction): string | null {
  const { type, counterparty } = transaction;
  switch (counterparty.kind) {
    case "card":
      return getCardUsage(transaction);
    case "bank":
      return type === "card_deposit"
        ? i18n.t("transactions.row.deposit", { bank: counterparty.bankName })
        : counterparty.bankName;
    case "wallet":
      return i18n.t("transactions.row.wallet");
    case "phone":
      return formatPhone(counterparty.phone);
    case "biller":
      return counterparty.planName;
    case "operator":
      return transaction.narration;
  }
}

/** A deposit and a card sale have no sign, because neither changes the wallet's balance. */
export function formatSignedAmount({ type, direction, amountKobo }: Transaction): string {
  if (type === "card_deposit" || type === "card_sale") return formatNaira(amountKobo);
  return direction === "credit" ? `+${formatNaira(amountKobo)}` : formatNaira(-amountKobo);
}
