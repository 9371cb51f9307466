import type { Transaction } from "@/lib/api/types";
import { type LagosDate, toLagosDate } from "@/lib/time/dates";

export type HistoryItem =
  | { kind: "day"; key: string; date: LagosDate }
  | { kind: "transaction"; key: string; transaction: Transaction; isLastOfDay: boolean };

/** Puts a heading before the first transaction of each Lagos day. */
export function groupByDay(transactions: Transaction[]): HistoryItem[] {
  const dates = transactions.map(({ createdAt }) => toLagosDate(createdAt));
  return transactions.flatMap((transaction, index): HistoryItem[] => {
    const date = dates[index];
    const isLastOfDay = date !== dates[index + 1];
    const row = { kind: "transaction", key: transaction.id, transaction, isLastOfDay } as const;
    return date === dates[index - 1] ? [row] : [{ kind: "day", key: date, date }, row];
  });
}
