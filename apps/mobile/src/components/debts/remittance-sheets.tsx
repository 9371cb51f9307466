import { useState } from "react";
import { useTranslation } from "react-i18next";

import { PinActionSheet } from "@/components/agents/pin-action-sheet";
import { RequestFooter } from "@/components/requests/request-footer";
import { AmountText } from "@/components/ui/amount-text";
import { Button } from "@/components/ui/button";
import { Sheet } from "@/components/ui/sheet";
import { SheetMessage } from "@/components/ui/sheet-message";
import { SuccessMark } from "@/components/ui/success-mark";
import { useAnnouncement } from "@/components/ui/use-announcement";
import { formatContact } from "@/lib/agents/presentation";
import { useAgent } from "@/lib/agents/queries";
import { type DebtEvent, describeDebtAfterRemittance } from "@/lib/debts/presentation";
import { recordRemittance, remittanceRequestKind, reverseRemittance } from "@/lib/debts/requests";
import { useTrackedRequest } from "@/lib/requests/use-tracked-request";

import type { AmountConfirmationProps } from "./agent-amount-form";

export function RemittanceSheet({ agent, amountKobo, onClose, onDone }: AmountConfirmationProps) {
  const { t } = useTranslation();
  const request = useTrackedRequest(remittanceRequestKind);
  const { result } = request;
  // A later `agent.debtKobo` may already include this remittance.
  const [initialDebtKobo] = useState(agent.debtKobo);
  const title = t(result ? "debts.remittance.successTitle" : "debts.remittance.confirmTitle");
  useAnnouncement(result && title);

  function closeSheet() {
    request.acknowledge();
    onClose();
  }

  function confirmRemittance(transactionPin: string) {
    const fields = { agentId: agent.id, amountKobo, transactionPin };
    void request.submit((attempt) => recordRemittance({ ...attempt, ...fields }));
  }

  return (
    <Sheet
      isOpen
      isSecure
      title={title}
      subtitle={formatContact(agent)}
      isDismissable={request.step !== "submitting"}
      onClose={result ? onDone : closeSheet}
      footer={
        result ? (
          <Button label={t("common.done")} onPress={onDone} />
        ) : (
          <RequestFooter request={request} onConfirm={confirmRemittance} onClose={closeSheet} />
        )
      }
    >
      {result && <SuccessMark />}
      <AmountText amountKobo={amountKobo} align="center" />
      <SheetMessage>
        {describeDebtAfterRemittance(result?.balanceAfterKobo ?? initialDebtKobo - amountKobo)}
      </SheetMessage>
    </Sheet>
  );
}

export function ReversalSheet({ remittance, onClose }: { remittance: DebtEvent; onClose(): void }) {
  const { t } = useTranslation();
  const agent = useAgent(remittance.agentId ?? undefined).data;
  return (
    <PinActionSheet
      texts={t("debts.reversal.sheet", { returnObjects: true })}
      contact={agent}
      sendRequest={(fields) => reverseRemittance(remittance.id, fields)}
      onClose={onClose}
    >
      <AmountText amountKobo={-remittance.amountKobo} align="center" />
    </PinActionSheet>
  );
}
