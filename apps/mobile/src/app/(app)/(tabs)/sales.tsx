import { LazyTab } from "@/components/navigation/lazy-tab";
import { HistoryScreen } from "@/components/transactions/history-screen";

export default function SalesTab() {
  return (
    <LazyTab>
      <HistoryScreen isTab source={{ scope: "sales" }} />
    </LazyTab>
  );
}
