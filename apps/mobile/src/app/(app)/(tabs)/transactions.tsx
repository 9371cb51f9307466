import { LazyTab } from "@/components/navigation/lazy-tab";
import { HistoryScreen } from "@/components/transactions/history-screen";

export default function TransactionsTab() {
  return (
    <LazyTab>
      <HistoryScreen isTab source={{ scope: "wallet" }} />
    </LazyTab>
  );
}
