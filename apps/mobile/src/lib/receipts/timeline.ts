import type { Transaction } from "@/lib/api/types";
import { formatNaira } from "@/lib/formats/money";
import { NETWORK_NAMES } from "@/lib/formats/networks";
import { i18n } from "@/lib/text/i18n";
import { formatDateTime, formatTime, toLagosDate } from "@/lib/time/dates";
import { getTransactionTitle, isDepositRefund } from "@/lib/transactions/presentation";
import type { receipts } from "@/locales/en/receipts";

import { getOperatorReversal } from "./summary";

export interface TimelineStep {
  state: "complete" | "current" | "failed";
  title: string;
  detail: string;
}

type StepName = keyof typeof receipts.timeline.steps;

const INCOMPLETE_STATES: Partial<Record<StepName, TimelineStep["state"]>> = {
  waiting: "current",
  depositRejected: "failed",
  paymentRejected: "failed",
  cardVoided: "failed",
  reversed: "failed",
};

const OPERATOR_REVERSAL_STEPS = {
  voidedSale: ["cardSold", "cardVoided"],
  reversedDebit: ["debited", "reversed", "returned"],
  reversedCredit: ["sentBy", "reversed", "returnedToSender"],
} satisfies Record<string, StepName[]>;

function getStepNames(transaction: Transaction): StepName[] {
  const { type, status, direction } = transaction;
  const reversal = getOperatorReversal(transaction);
  if (reversal) return OPERATOR_REVERSAL_STEPS[reversal];
  if (type === "adjustment" || isDepositRefund(transaction)) return [];
  if (type === "card_sale") return ["cardSold", "cardActivated"];
  if (type === "card_fund") return ["cardAccepted", "credited"];
  if (direction === "credit") return ["sentBy", "credited"];

  const firstStep = type === "card_deposit" ? "cardAccepted" : "debited";
  switch (status) {
    case "pending":
      return [firstStep, "waiting"];
    case "successful":
      return [firstStep, "confirmed"];
    case "failed":
      return [firstStep, "depositRejected", "credited"];
    case "reversed":
      return [firstStep, "paymentRejected", "returned"];
  }
}

/** The bank, network, biller or wallet user on the other side. */
function getPartyName(transaction: Transaction): string {
  const { counterparty } = transaction;
  if (counterparty.kind === "bank") return counterparty.bankName;
  if (counterparty.kind === "phone") return NETWORK_NAMES[counterparty.network];
  return getTransactionTitle(transaction);
}

/** Returns the details of the creation, the outcome and any refund, in that order. */
function getStepDetails({ createdAt, completedAt, balanceAfterKobo }: Transaction): string[] {
  const creationTime = formatTime(createdAt);
  if (completedAt === null) return [creationTime, i18n.t("receipts.timeline.waitingDetail")];

  const isSameDay = toLagosDate(completedAt) === toLagosDate(createdAt);
  const time = isSameDay ? formatTime(completedAt) : formatDateTime(completedAt);
  if (balanceAfterKobo === null) return [creationTime, time, time];

  const balance = formatNaira(balanceAfterKobo);
  return [creationTime, time, i18n.t("receipts.timeline.newBalance", { time, balance })];
}

export function buildTimeline(transaction: Transaction): TimelineStep[] {
  const name = getPartyName(transaction);
  const details = getStepDetails(transaction);
  return getStepNames(transaction).map((stepName, index) => ({
    state: INCOMPLETE_STATES[stepName] ?? "complete",
    title: i18n.t(`receipts.timeline.steps.${stepName}`, { name }),
    detail: details[index],
  }));
}
