import { useLocalSearchParams } from "expo-router";

import { HistoryScreen } from "@/components/transactions/history-screen";
import { type HistoryParameters, parseFilters, parseSource } from "@/lib/transactions/filters";

export default function HistoryRoute() {
  const parameters = useLocalSearchParams<HistoryParameters>();
  return (
    <HistoryScreen
      source={parseSource(parameters)}
      agentName={parameters.agentName}
      initialFilters={parseFilters(parameters)}
    />
  );
}
