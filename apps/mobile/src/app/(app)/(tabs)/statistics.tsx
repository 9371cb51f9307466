import { LazyTab } from "@/components/navigation/lazy-tab";
import { StatisticsScreen } from "@/components/statistics/statistics-screen";

export default function StatisticsTab() {
  return (
    <LazyTab>
      <StatisticsScreen isTab source={{ scope: "wallet" }} />
    </LazyTab>
  );
}
