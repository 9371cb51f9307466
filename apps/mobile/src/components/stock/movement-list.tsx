import { router } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { PagedList } from "@/components/queries/paged-list";
import { StaleDataBanner } from "@/components/queries/query-state";
import { Avatar } from "@/components/ui/avatar";
import { EmptyState } from "@/components/ui/empty-state";
import { ListRow } from "@/components/ui/list-row";
import { Text } from "@/components/ui/text";
import { useStockMovements } from "@/lib/agents/queries";
import type { Movement } from "@/lib/agents/types";
import { useCurrentUser } from "@/lib/session/session";
import { describeMovement, formatCardsOfValue } from "@/lib/stock/presentation";
import { formatRelativeDateTime } from "@/lib/time/dates";
import { useClockValue } from "@/lib/time/use-clock-value";

import { MovementDetailSheet } from "./movement-detail-sheet";

export function MovementList({ agentId }: { agentId: string | undefined }) {
  const { t } = useTranslation();
  const query = useStockMovements(agentId);
  const [openMovement, setOpenMovement] = useState<Movement>();
  return (
    <>
      <PagedList
        testID="movement-list"
        query={query}
        header={<StaleDataBanner query={query} />}
        emptyState={<EmptyMovements agentId={agentId} />}
        errorTitle={t("stock.movements.loadFailed")}
        renderRow={(movement) => (
          <MovementRow movement={movement} onPress={() => setOpenMovement(movement)} />
        )}
      />
      {openMovement && (
        <MovementDetailSheet movement={openMovement} onClose={() => setOpenMovement(undefined)} />
      )}
    </>
  );
}

function EmptyMovements({ agentId }: { agentId: string | undefined }) {
  const { t } = useTranslation();
  if (useCurrentUser().role === "agent") {
    return <EmptyState icon="history" message={t("stock.movements.emptyForAgent")} />;
  }
  const action = {
    label: t("stock.allocation.title"),
    onPress: () => router.navigate({ pathname: "/allocate", params: { agentId } }),
  };
  return <EmptyState icon="history" message={t("stock.movements.empty")} action={action} />;
}

function MovementRow({ movement, onPress }: { movement: Movement; onPress(): void }) {
  const { otherPartyName, status } = describeMovement(movement, useCurrentUser().id);
  const time = useClockValue(() => formatRelativeDateTime(movement.createdAt));
  const cards = formatCardsOfValue(movement.quantity, movement.denominationKobo);
  const isRecall = movement.kind === "recall";
  return (
    <ListRow
      title={otherPartyName}
      subtitle={time}
      leading={<Avatar icon={isRecall ? "undo" : "stock"} tone={isRecall ? "warning" : "accent"} />}
      value={
        <>
          <Text variant="row" weight="semibold" isTabular>
            {cards}
          </Text>
          <Text variant="caption" weight="medium" color={isRecall ? "warning" : "accent"}>
            {status}
          </Text>
        </>
      }
      accessibilityLabel={[otherPartyName, time, cards, status].join(", ")}
      hasDivider
      onPress={onPress}
    />
  );
}
