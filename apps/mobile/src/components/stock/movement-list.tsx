import { router } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { SuperAgentCallButton } from "@/components/agents/contact";
import { PagedList } from "@/components/queries/paged-list";
import { StaleDataBanner } from "@/components/queries/query-state";
import { RequestBanner } from "@/components/requests/request-banner";
import { Avatar } from "@/components/ui/avatar";
import { Button } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";
import { ListRow } from "@/components/ui/list-row";
import { Sheet } from "@/components/ui/sheet";
import { Text } from "@/components/ui/text";
import { useRefreshAgentQueries } from "@/lib/agents/queries";
import type { Movement } from "@/lib/agents/types";
import { useUnresolvedRequest } from "@/lib/requests/tracker-provider";
import { useCurrentUser } from "@/lib/session/session";
import { describeMovement, formatCardsOfValue } from "@/lib/stock/presentation";
import { useStockMovements } from "@/lib/stock/queries";
import { formatDateTime, formatRelativeDateTime } from "@/lib/time/dates";
import { useClockValue } from "@/lib/time/use-clock-value";

import { MovementRanges, MovementTotal } from "./movement-summary";

const APPEARANCES = {
  allocation: { icon: "stock", tone: "accent" },
  recall: { icon: "undo", tone: "warning" },
  loss: { icon: "warning", tone: "danger" },
  void: { icon: "close", tone: "danger" },
} as const;

export function MovementList({ agentId }: { agentId: string | undefined }) {
  const { t } = useTranslation();
  const query = useStockMovements(agentId);
  const refreshAgentQueries = useRefreshAgentQueries();
  const hasUnresolvedMovement = useUnresolvedRequest("movement") !== undefined;
  const isListCurrent = !hasUnresolvedMovement && !query.isFetching && !query.isError;
  const [openMovement, setOpenMovement] = useState<Movement>();
  return (
    <>
      <PagedList
        testID="movement-list"
        query={query}
        onRefresh={refreshAgentQueries}
        header={
          <>
            <StaleDataBanner query={query} />
            <RequestBanner />
          </>
        }
        emptyState={isListCurrent && <EmptyMovements agentId={agentId} />}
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
    return (
      <EmptyState icon="history" message={t("stock.movements.emptyForAgent")}>
        <SuperAgentCallButton />
      </EmptyState>
    );
  }
  const action = {
    label: t("stock.allocation.title"),
    onPress: () => router.navigate({ pathname: "/allocate", params: { agentId } }),
  };
  return <EmptyState icon="history" message={t("stock.movements.empty")} action={action} />;
}

function MovementRow({ movement, onPress }: { movement: Movement; onPress(): void }) {
  const { otherPartyName, status } = describeMovement(movement, useCurrentUser().role === "agent");
  const time = useClockValue(() => formatRelativeDateTime(movement.createdAt));
  const cards = formatCardsOfValue(movement.quantity, movement.denominationKobo);
  const { icon, tone } = APPEARANCES[movement.kind];
  return (
    <ListRow
      title={otherPartyName}
      subtitle={time}
      leading={<Avatar icon={icon} tone={tone} />}
      value={
        <>
          <Text variant="row" weight="semibold" isTabular>
            {cards}
          </Text>
          <Text variant="caption" weight="medium" color={tone}>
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

function MovementDetailSheet({ movement, onClose }: { movement: Movement; onClose(): void }) {
  const { t } = useTranslation();
  const { title } = describeMovement(movement, useCurrentUser().role === "agent");
  return (
    <Sheet
      isOpen
      title={title}
      footer={<Button variant="secondary" label={t("common.done")} onPress={onClose} />}
      onClose={onClose}
    >
      <MovementTotal {...movement} />
      <MovementRanges title={formatDateTime(movement.createdAt)} ranges={movement.serialRanges} />
    </Sheet>
  );
}
