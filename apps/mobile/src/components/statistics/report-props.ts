import type { Statistics } from "@/lib/statistics/queries";
import type { DateRange } from "@/lib/time/date-range";
import type { HistoryParameters } from "@/lib/transactions/filters";

export interface ReportProps {
  statistics: Statistics;
  range: DateRange;
  /** Opens the transactions behind one total, for the same dates. */
  onOpenHistory(filter: Pick<HistoryParameters, "type" | "status" | "agentId" | "agentName">): void;
}
