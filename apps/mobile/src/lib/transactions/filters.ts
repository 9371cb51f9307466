import type { Schemas, Transaction, TransactionType } from "@/lib/api/types";
import type { DateRange } from "@/lib/time/date-range";

export const WALLET_TYPES: readonly TransactionType[] = [
  "card_fund",
  "card_deposit",
  "transfer_wallet",
  "transfer_bank",
  "airtime",
  "data",
  "bill",
  "adjustment",
];

export const STATUSES: readonly Transaction["status"][] = [
  "successful",
  "pending",
  "failed",
  "reversed",
];

/** A failed wallet payment is refunded and has the status `reversed`, so Failed includes it. */
export function getMatchingStatuses(status: Transaction["status"]): Transaction["status"][] {
  return status === "failed" ? ["failed", "reversed"] : [status];
}

/** Whose transactions a screen shows. */
export interface TransactionSource {
  scope: Schemas["TransactionScope"];
  agentId?: string;
}

export interface TransactionFilters {
  type?: TransactionType;
  /** Narrows the type `transfer_wallet` to sent or received transfers. */
  direction?: Transaction["direction"];
  status?: Transaction["status"];
  dateRange?: DateRange;
}

export type HistoryParameters = Partial<
  Record<
    "scope" | "agentId" | "agentName" | "type" | "direction" | "status" | "startDate" | "endDate",
    string
  >
>;

function isDate(text: string | undefined): text is string {
  return text !== undefined && /^\d{4}-\d\d-\d\d$/.test(text) && !Number.isNaN(Date.parse(text));
}

export function parseSource({ scope, agentId }: HistoryParameters): TransactionSource {
  return { scope: scope === "sales" || agentId ? "sales" : "wallet", agentId };
}

/** Ignores invalid values, because route parameters can come from any link. */
export function parseFilters(parameters: HistoryParameters): TransactionFilters {
  const { type, direction, status, startDate, endDate } = parameters;
  const hasRange = isDate(startDate) && isDate(endDate) && startDate <= endDate;
  const hasDirection =
    type === "transfer_wallet" && (direction === "credit" || direction === "debit");
  return {
    type: WALLET_TYPES.find((walletType) => walletType === type),
    direction: hasDirection ? direction : undefined,
    status: STATUSES.find((knownStatus) => knownStatus === status),
    dateRange: hasRange ? { startDate, endDate } : undefined,
  };
}
