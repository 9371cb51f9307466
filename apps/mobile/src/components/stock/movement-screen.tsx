import { useState } from "react";
import { useTranslation } from "react-i18next";

import { OfflineBanner } from "@/components/queries/offline-banner";
import { Avatar } from "@/components/ui/avatar";
import { Button } from "@/components/ui/button";
import { ListRow } from "@/components/ui/list-row";
import { Screen } from "@/components/ui/screen";
import { GroupedSection } from "@/components/ui/section";
import { useRefreshStock } from "@/lib/agents/queries";
import type { AgentDetail, AgentSummary, StockSelection } from "@/lib/agents/types";
import { useIsOnline } from "@/lib/queries/connectivity";
import { formatAgentStock } from "@/lib/stock/presentation";
import type { MovementForm } from "@/lib/stock/use-movement-form";

import { EmptyStock } from "./empty-stock";
import { LastMovementRow } from "./last-movement-row";
import { MovementFields } from "./movement-fields";
import { MovementSheet } from "./movement-sheet";

interface MovementScreenProps {
  agent: AgentSummary | AgentDetail;
  form: MovementForm;
  onMoved?(): void;
  onChangeAgent?(): void;
}

/** The form and the confirmation of an allocation or a recall. */
export function MovementScreen({ agent, form, onMoved, onChangeAgent }: MovementScreenProps) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const refreshStock = useRefreshStock();
  const [reviewedSelection, setReviewedSelection] = useState<StockSelection>();
  const hasStock = form.sourceItems.length > 0;

  function reviewSelection() {
    if (form.selection) setReviewedSelection({ ...form.selection, agentId: agent.id });
    else form.showErrors();
  }

  return (
    <Screen
      onRefresh={refreshStock}
      footer={
        hasStock && (
          <Button label={t("stock.form.review")} disabled={!isOnline} onPress={reviewSelection} />
        )
      }
    >
      <OfflineBanner />
      <SelectedAgent agent={agent} form={form} onChangeAgent={onChangeAgent} />
      {hasStock ? (
        <MovementFields form={form} />
      ) : (
        <EmptyStock holder={form.kind === "allocation" ? "superAgent" : "groupMember"} />
      )}
      {reviewedSelection && (
        <MovementSheet
          kind={form.kind}
          agentName={agent.name}
          selection={reviewedSelection}
          onMoved={() => {
            form.resetAfterMovement();
            onMoved?.();
          }}
          onClose={() => setReviewedSelection(undefined)}
          onNextAgent={onChangeAgent}
        />
      )}
    </Screen>
  );
}

function SelectedAgent({ agent, form, onChangeAgent }: MovementScreenProps) {
  const { t } = useTranslation();
  return (
    <GroupedSection>
      <ListRow
        title={agent.name}
        subtitle={formatAgentStock(agent, form.item?.denominationKobo)}
        leading={<Avatar name={agent.name} tone="raised" size={40} />}
        trailing={
          onChangeAgent && (
            <Button
              variant="link"
              label={t("common.change")}
              accessibilityLabel={t("stock.form.changeAgent")}
              onPress={onChangeAgent}
            />
          )
        }
        hasDivider
      />
      <LastMovementRow agentId={agent.id} />
    </GroupedSection>
  );
}
