import { useState } from "react";
import { useTranslation } from "react-i18next";

import { ContactCard } from "@/components/agents/contact";
import { OfflineBanner } from "@/components/queries/offline-banner";
import { RequestBanner } from "@/components/requests/request-banner";
import { Banner } from "@/components/ui/banner";
import { Button } from "@/components/ui/button";
import { Screen } from "@/components/ui/screen";
import { useFieldScroll } from "@/components/ui/use-field-scroll";
import { useRefreshAgentQueries } from "@/lib/agents/queries";
import type { AgentDetail, AgentSummary, StockSelection } from "@/lib/agents/types";
import { useIsOnline } from "@/lib/queries/connectivity";
import type { MovementFieldName, MovementForm } from "@/lib/stock/movement-form";
import { formatAgentStock } from "@/lib/stock/presentation";

import { MovementFields } from "./movement-fields";
import { MovementSheet } from "./movement-sheet";
import { EmptyStock } from "./stock-placeholders";

interface MovementScreenProps {
  /** Undefined for a loss of the super agent's own cards. */
  agent?: AgentSummary | AgentDetail;
  form: MovementForm;
  onMoved?(): void;
  onChangeAgent?(): void;
}

/** The form and the confirmation of an allocation, a recall or a loss. */
export function MovementScreen({ agent, form, onMoved, onChangeAgent }: MovementScreenProps) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const refreshAgentQueries = useRefreshAgentQueries();
  const [reviewedSelection, setReviewedSelection] = useState<StockSelection>();
  const { scrollViewRef, storeFieldOffset, scrollToField } = useFieldScroll<MovementFieldName>();
  const hasStock = form.sourceItems.length > 0;

  function reviewSelection() {
    if (form.selection) setReviewedSelection({ ...form.selection, agentId: agent?.id });
    else form.showErrors();
    if (form.firstInvalidField) scrollToField(form.firstInvalidField);
  }

  return (
    <Screen
      scrollViewRef={scrollViewRef}
      onRefresh={refreshAgentQueries}
      footer={
        hasStock && (
          <Button label={t("stock.form.review")} disabled={!isOnline} onPress={reviewSelection} />
        )
      }
    >
      <OfflineBanner />
      <RequestBanner />
      {agent && (
        <ContactCard
          contact={agent}
          detail={formatAgentStock(agent, form.item?.denominationKobo)}
          onChange={onChangeAgent}
        />
      )}
      {hasStock && form.kind === "loss" && (
        <Banner tone="warning" message={t("stock.loss.warning")} />
      )}
      {hasStock ? (
        <MovementFields form={form} onFieldLayout={storeFieldOffset} />
      ) : (
        <EmptyStock holder={agent && form.kind !== "allocation" ? "groupMember" : "superAgent"} />
      )}
      {reviewedSelection && (
        <MovementSheet
          kind={form.kind}
          agent={agent}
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
