import { router } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { AmountPresets } from "@/components/payments/amount-presets";
import { LookupStatus } from "@/components/payments/lookup-status";
import { PaymentAction } from "@/components/payments/payment-action";
import { RecipientCard } from "@/components/payments/recipient-card";
import { OfflineBanner } from "@/components/queries/offline-banner";
import { RequestBanner } from "@/components/requests/request-banner";
import { Avatar } from "@/components/ui/avatar";
import { Keypad } from "@/components/ui/keypad";
import { Screen } from "@/components/ui/screen";
import { describeRecipient } from "@/lib/beneficiaries/presentation";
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
} from "@/lib/send/recipients";
import { spacing } from "@/lib/ui/theme";

import { AmountDisplay } from "./amount-display";
import { NarrationButton } from "./narration-button";

const PRESETS_KOBO = [100_000, 200_000, 500_000, 1_000_000];
// Below this height one row holds the presets, and then the narration once there is an amount.
const COMPACT_WINDOW_HEIGHT = 780;

interface AmountStepProps {
  address: TransferAddress;
  draft: TransferDraft;
}

export function AmountStep({ address, draft }: AmountStepProps) {
  const isCompact = useWindowDimensions().height < COMPACT_WINDOW_HEIGHT;
  const recipient = useRecipientLookup(address).data;
  const amountForm = useAmountForm(TRANSFER_TYPES[address.kind], draft.amountText);
  const [narrationText, setNarrationText] = useState(draft.narrationText ?? "");
  const limits = useInputLimits();
  const narration = parseNarration(narrationText, limits);
  const order =
    recipient && amountForm.amountKobo && !narration.validationError
      ? buildTransferOrder(recipient, narration.value, amountForm.amountKobo)
      : undefined;
  const amountText = amountForm.text;

  const changeRecipient = () =>
    router.dismissTo({
      pathname: "/send",
      params: { kind: address.kind, amountText, narrationText },
    });

  return (
    <Screen
      contentStyle={styles.content}
      footer={<PaymentAction order={order} check={amountForm} />}
    >
      <OfflineBanner />
      <RequestBanner />
      <TransferRecipient address={address} onChange={changeRecipient} />
      <View style={[styles.amount, !isCompact && styles.spaciousAmount]}>
        <AmountDisplay form={amountForm} />
        {(!isCompact || amountText !== "") && (
          <NarrationButton value={narrationText} onChangeText={setNarrationText} />
        )}
      </View>
      {(!isCompact || amountText === "") && (
        <AmountPresets form={amountForm} presetsKobo={PRESETS_KOBO} columnCount={4} />
      )}
      <Keypad
        hasDecimalPoint
        onKeyPress={(key) => amountForm.setText((text) => appendKey(text, key))}
        onDelete={() => amountForm.setText(deleteLastKey)}
      />
    </Screen>
  );
}

function TransferRecipient({
  address,
  onChange,
}: {
  address: TransferAddress;
  onChange: () => void;
}) {
  const { t } = useTranslation();
  const lookup = useRecipientLookup(address);
  const description = lookup.data && describeRecipient(lookup.data);

  if (description) {
    const avatar = <Avatar name={description.name} tone="raised" />;
    return <RecipientCard {...description} avatar={avatar} onChange={onChange} />;
  }
  return (
    <>
      <RecipientCard
        name={t(lookup.isFetching ? "payments.lookup.checking" : "send.nameNotConfirmed")}
        details={formatTransferAddress(address)}
        avatar={<Avatar icon="person" tone="raised" />}
        onChange={onChange}
      />
      {lookup.fetchStatus === "idle" && <LookupStatus query={lookup} name={undefined} />}
    </>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.xs, paddingBottom: 0 },
  amount: { flexGrow: 1, justifyContent: "center", gap: spacing.xs },
  spaciousAmount: { gap: spacing.md },
});
