import { Stack, useLocalSearchParams } from "expo-router";
import { useTranslation } from "react-i18next";

import { MovementList } from "@/components/stock/movement-list";
import { Screen } from "@/components/ui/screen";

export default function StockMovementsScreen() {
  const { t } = useTranslation();
  const { agentId } = useLocalSearchParams<{ agentId?: string }>();
  return (
    <Screen isScrollable={false}>
      <Stack.Screen options={{ title: t("stock.movements.title") }} />
      <MovementList agentId={agentId} />
    </Screen>
  );
}
