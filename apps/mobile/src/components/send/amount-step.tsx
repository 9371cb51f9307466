import type { UseQueryResult } from "@tanstack/react-query";
import { router } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { AmountPresets } from "@/components/payments/amount-presets";
import { NarrationButton } from "@/components/payments/narration-button";
import { PaymentAction } from "@/components/payments/payment-action";
import { RecipientLookupCard } from "@/components/payments/recipient-card";
import { OfflineBanner } from "@/components/queries/offline-banner";
import { RequestBanner } from "@/components/requests/request-banner";
import { Banner } from "@/components/ui/banner";
import { Keypad } from "@/components/ui/keypad";
import { Screen } from "@/components/ui/screen";
import { Text } from "@/components/ui/text";
import { formatNaira } from "@/lib/formats/money";
import { parseNarration } from "@/lib/payments/narration";
import { buildTransferOrder } from "@/lib/payments/orders";
import { useAmountForm } from "@/lib/payments/use-amount-form";
import { useInputLimits } from "@/lib/queries/config";
import { appendKey, deleteLastKey } from "@/lib/send/amount-entry";
import {
  formatTransferAddress,
  TRANSFER_TYPES,
  type TransferAddress,
  type TransferDraft,
  useRecipientLookup,
  useFreeResend,
} from "@/lib/send/recipients";
import { getErrorMessage } from "@/lib/text/error-messages";
import { MAX_COMPACT_FONT_SCALE, spacing } from "@/lib/ui/theme";

import { AmountDisplay } from "./amount-display";

const PRESETS_KOBO = [100_000, 200_000, 500_000, 1_000_000];
// Below this height one row holds the presets, and then the narration once there is an amount.
const COMPACT_WINDOW_HEIGHT = 780;

interface AmountStepProps {
  address: TransferAddress;
  draft: TransferDraft;
}

export function AmountStep({ address, draft }: AmountStepProps) {
  const isCompact = useWindowDimensions().height < COMPACT_WINDOW_HEIGHT;
  const lookup = useRecipientLookup(address);
  const failedDepositId = address.kind === "bank" ? draft.failedDepositId : undefined;
  const freeResend = useFreeResend(failedDepositId);
  const isFeeKnown = !failedDepositId || freeResend.data !== undefined;
  const amountForm = useAmountForm(TRANSFER_TYPES[address.kind], draft.amountText, {
    // Until the answer arrives, a fee would show "Insufficient balance" for a whole refund.
    freeUpToKobo: isFeeKnown ? freeResend.data : Infinity,
  });
  const { amountKobo, feeKobo, text: amountText } = amountForm;
  const [narrationText, setNarrationText] = useState(draft.narrationText ?? "");
  const limits = useInputLimits();
  const narration = parseNarration(narrationText, limits);
  const order =
    lookup.data && amountKobo && isFeeKnown && !narration.validationError
      ? buildTransferOrder(lookup.data, {
          amountKobo,
          narration: narration.value,
          failedDepositId: feeKobo === 0 ? failedDepositId : undefined,
        })
      : undefined;

  const changeRecipient = () =>
    router.dismissTo({
      pathname: "/send",
      params: { ...draft, kind: address.kind, amountText, narrationText },
    });

  return (
    <Screen
      contentStyle={[styles.content, !isCompact && styles.spacious]}
      footer={
        <>
          <Keypad
            hasDecimalPoint
            onKeyPress={(key) => amountForm.setText((text) => appendKey(text, key))}
            onDelete={() => amountForm.setText(deleteLastKey)}
          />
          <PaymentAction order={order} check={amountForm} />
        </>
      }
    >
      <OfflineBanner />
      <RequestBanner />
      <RecipientLookupCard
        recipient={lookup.data}
        lookup={lookup}
        addressText={formatTransferAddress(address)}
        onChange={changeRecipient}
      />
      <View style={[styles.amount, !isCompact && styles.spacious]}>
        {failedDepositId && <FreeResendStatus query={freeResend} />}
        <AmountDisplay form={amountForm} />
        {(!isCompact || amountText !== "") && (
          <NarrationButton value={narrationText} onChangeText={setNarrationText} />
        )}
      </View>
      {(!isCompact || amountText === "") && (
        <AmountPresets form={amountForm} presetsKobo={PRESETS_KOBO} columnCount={4} />
      )}
    </Screen>
  );
}

function FreeResendStatus({ query }: { query: UseQueryResult<number> }) {
  const { t } = useTranslation();
  const { data: freeUpToKobo, error } = query;
  if (freeUpToKobo === undefined && error) {
    const retryAction = { label: t("common.tryAgain"), onPress: () => void query.refetch() };
    return <Banner tone="danger" message={getErrorMessage(error)} action={retryAction} />;
  }
  const fallbackText = t(freeUpToKobo === 0 ? "send.resend.used" : "send.resend.checking");
  return (
    <Text
      variant="caption"
      weight="medium"
      color={freeUpToKobo ? "accent" : "textSecondary"}
      align="center"
      maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
    >
      {freeUpToKobo ? t("send.resend.free", { amount: formatNaira(freeUpToKobo) }) : fallbackText}
    </Text>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.xs, paddingBottom: 0 },
  amount: { flexGrow: 1, justifyContent: "center", gap: spacing.xs },
  spacious: { gap: spacing.md },
});
