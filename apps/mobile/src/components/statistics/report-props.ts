import type { DateRange } from "@/lib/date-range";
import type { Statistics } from "@/lib/queries/statistics";
import type { HistoryParameters } from "@/lib/transactions/filters";

export interface ReportProps {
  statistics: Statistics;
  range: DateRange;
  /** Opens the transactions behind one total, for the same dates. */
  onOpenHistory(filter: Pick<HistoryParameters, "type" | "status" | "agentId" | "agentName">): void;
}
