import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { OfflineBanner } from "@/components/queries/offline-banner";
import { Banner } from "@/components/ui/banner";
import { Button } from "@/components/ui/button";
import { Sheet } from "@/components/ui/sheet";
import { SuccessMark } from "@/components/ui/success-mark";
import { useAnnouncement } from "@/components/ui/use-announcement";
import { getMovementErrorMessage } from "@/lib/agents/error-messages";
import type { MovementKind, StockSelection } from "@/lib/agents/types";
import { useIsOnline } from "@/lib/queries/connectivity";
import { formatCardCount } from "@/lib/stock/presentation";
import { useMovement, type MovementAttempt } from "@/lib/stock/use-movement";
import { spacing } from "@/lib/ui/theme";

import { MovementRanges, MovementTotal } from "./movement-summary";

interface MovementSheetProps {
  kind: MovementKind;
  agentName: string;
  selection: StockSelection;
  onMoved(): void;
  onClose(): void;
  onNextAgent?(): void;
}

/** Shows the exact serials of an allocation or a recall, before and after its confirmation. */
export function MovementSheet(props: MovementSheetProps) {
  const { kind, agentName: name, selection, onMoved, onClose } = props;
  const { t } = useTranslation();
  const attempt = useMovement(kind, selection, onMoved);
  const { preview, mutation, isUnconfirmed } = attempt;
  const completedTitle = mutation.isSuccess ? t(`stock.${kind}.completed`, { name }) : undefined;
  const error = preview.error ?? mutation.error;
  useAnnouncement(completedTitle);

  function exitFlow() {
    onClose();
    router.back();
  }

  return (
    <Sheet
      isOpen
      title={completedTitle ?? t(`stock.${kind}.reviewTitle`, { name })}
      // Another review after an unconfirmed attempt would select the next cards and move them too.
      isDismissable={!mutation.isPending && !isUnconfirmed}
      onClose={mutation.isSuccess ? exitFlow : onClose}
      footer={
        mutation.isSuccess ? (
          <CompletionButtons {...props} onDone={exitFlow} />
        ) : (
          <ConfirmationButtons {...props} attempt={attempt} />
        )
      }
    >
      {mutation.isSuccess ? <SuccessMark /> : <OfflineBanner />}
      {error && (
        <Banner
          tone="danger"
          message={
            isUnconfirmed ? t("stock.movement.unconfirmed") : getMovementErrorMessage(error, kind)
          }
        />
      )}
      <MovementTotal {...selection} />
      {!preview.isError && (
        <MovementRanges title={t(`stock.${kind}.ranges`)} ranges={preview.data?.serialRanges} />
      )}
    </Sheet>
  );
}

function ConfirmationButtons(props: MovementSheetProps & { attempt: MovementAttempt }) {
  const { kind, selection, onClose } = props;
  const { preview, mutation, isUnconfirmed } = props.attempt;
  const { t } = useTranslation();
  const isOnline = useIsOnline();

  function openMovements() {
    onClose();
    router.replace(`/stock-movements?agentId=${selection.agentId}`);
  }

  if (props.attempt.isSelectionRefused) {
    return <Button variant="secondary" label={t("common.change")} onPress={onClose} />;
  }
  if (preview.isError) {
    return <Button label={t("common.tryAgain")} disabled={!isOnline} onPress={preview.refetch} />;
  }
  const cardCount = formatCardCount(selection.quantity);
  return (
    <>
      {isUnconfirmed && (
        <Button
          variant="secondary"
          label={t("stock.movement.checkMovements")}
          onPress={openMovements}
        />
      )}
      <Button
        label={isUnconfirmed ? t("common.tryAgain") : t(`stock.${kind}.confirm`, { cardCount })}
        isLoading={mutation.isPending}
        disabled={!isOnline || !preview.data}
        onPress={() => preview.data && mutation.mutate(preview.data.serialRanges)}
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
