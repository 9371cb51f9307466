import { router } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { OfflineBanner } from "@/components/queries/offline-banner";
import { RequestFooter } from "@/components/requests/request-footer";
import { Banner } from "@/components/ui/banner";
import { Button } from "@/components/ui/button";
import { Sheet } from "@/components/ui/sheet";
import { SuccessMark } from "@/components/ui/success-mark";
import { useAnnouncement } from "@/components/ui/use-announcement";
import { useIsLargeText } from "@/components/ui/use-is-large-text";
import { formatContact } from "@/lib/agents/presentation";
import type { Contact, MovementKind, StockSelection } from "@/lib/agents/types";
import { isFinalRefusal } from "@/lib/api/api-error";
import { formatPhone } from "@/lib/formats/phone";
import { useIsOnline } from "@/lib/queries/connectivity";
import { formatCardCount } from "@/lib/stock/presentation";
import {
  getMovementErrorMessage,
  type MovementAttempt,
  useMovement,
} from "@/lib/stock/use-movement";
import { sizes, spacing } from "@/lib/ui/theme";

import { MovementRanges, MovementTotal } from "./movement-summary";

interface MovementSheetProps {
  kind: MovementKind;
  agent: Contact | undefined;
  selection: StockSelection;
  onMoved(): void;
  onClose(): void;
  onNextAgent?(): void;
}

/** Shows the exact serials of a movement, before and after its confirmation. */
export function MovementSheet(props: MovementSheetProps) {
  const { kind, agent, selection, onMoved, onClose } = props;
  const { t } = useTranslation();
  const attempt = useMovement(kind, selection, onMoved);
  const { preview, request } = attempt;
  const isLargeText = useIsLargeText();
  const isAccepted = request.step === "accepted";
  const title = t(`stock.${kind}.${isAccepted ? "completed" : "reviewTitle"}`, {
    name: agent?.name ?? "",
  });
  useAnnouncement(isAccepted ? title : undefined);

  function closeSheet() {
    request.acknowledge();
    onClose();
  }

  function exitFlow() {
    onClose();
    router.back();
  }

  return (
    <Sheet
      isOpen
      isSecure={kind === "loss"}
      title={title}
      subtitle={agent && (kind === "loss" ? formatContact(agent) : formatPhone(agent.phone))}
      isDismissable={request.step !== "submitting"}
      onClose={isAccepted ? exitFlow : closeSheet}
      footer={
        isAccepted ? (
          <CompletionButtons {...props} onDone={exitFlow} />
        ) : (
          <ConfirmationFooter {...props} attempt={attempt} onClose={closeSheet} />
        )
      }
    >
      {isAccepted && <SuccessMark size={isLargeText ? sizes.touchTarget : undefined} />}
      {attempt.hasStockChanged && (
        <Banner tone="danger" message={t("stock.movement.stockChanged")} />
      )}
      <MovementTotal {...selection} />
      {preview.isError ? (
        <Banner tone="danger" message={getMovementErrorMessage(preview.error, kind)} />
      ) : (
        <MovementRanges
          title={t(isAccepted ? `stock.${kind}.ranges` : "stock.movement.serials")}
          ranges={preview.data?.serialRanges}
        />
      )}
    </Sheet>
  );
}

function ConfirmationFooter(props: MovementSheetProps & { attempt: MovementAttempt }) {
  const { kind, selection, onClose } = props;
  const { preview, request, confirmMovement } = props.attempt;
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  // The keypad would hide the serials on a small screen, so a loss takes two steps.
  const [isPinRequested, setIsPinRequested] = useState(false);
  const hasOutcome = request.step !== "confirming" && request.step !== "submitting";
  if (hasOutcome && isPinRequested) setIsPinRequested(false);

  if (hasOutcome || isPinRequested) {
    return (
      <RequestFooter
        request={request}
        describeError={(error) => getMovementErrorMessage(error, kind)}
        onConfirm={confirmMovement}
        onClose={onClose}
      />
    );
  }
  if (isFinalRefusal(preview.error)) {
    return <Button variant="secondary" label={t("common.change")} onPress={onClose} />;
  }
  if (preview.isError) {
    return <Button label={t("common.tryAgain")} disabled={!isOnline} onPress={preview.refetch} />;
  }
  return (
    <>
      <OfflineBanner />
      <Button
        variant={kind === "loss" ? "danger" : "primary"}
        label={t(`stock.${kind}.confirm`, { cardCount: formatCardCount(selection.quantity) })}
        isLoading={request.step === "submitting"}
        disabled={!isOnline || !preview.data}
        onPress={kind === "loss" ? () => setIsPinRequested(true) : confirmMovement}
      />
    </>
  );
}

function CompletionButtons(props: MovementSheetProps & { onDone(): void }) {
  const { kind, onClose, onDone, onNextAgent } = props;
  const { t } = useTranslation();
  return (
    <>
      <View style={styles.buttonRow}>
        <Button
          variant="secondary"
          label={t(`stock.${kind}.repeat`)}
          onPress={onClose}
          style={styles.rowButton}
        />
        <Button
          variant={onNextAgent ? "secondary" : "primary"}
          label={t("common.done")}
          onPress={onDone}
          style={styles.rowButton}
        />
      </View>
      {onNextAgent && <Button label={t("stock.movement.nextAgent")} onPress={onNextAgent} />}
    </>
  );
}

const styles = StyleSheet.create({
  buttonRow: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
  rowButton: { flexGrow: 1, minWidth: "45%" },
});
