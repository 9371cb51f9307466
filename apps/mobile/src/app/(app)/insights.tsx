import { useLocalSearchParams } from "expo-router";

import { StatisticsScreen } from "@/components/statistics/statistics-screen";
import { type HistoryParameters, parseSource } from "@/lib/transactions/filters";

export default function InsightsRoute() {
  const parameters = useLocalSearchParams<HistoryParameters>();
  return <StatisticsScreen source={parseSource(parameters)} agentName={parameters.agentName} />;
}
