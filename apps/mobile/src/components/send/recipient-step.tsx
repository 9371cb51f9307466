import { router } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, StyleSheet, View } from "react-native";

import { MatchingRecipients } from "@/components/beneficiaries/recent-recipients";
import { BankAccountFields } from "@/components/payments/bank-account-fields";
import { LookupStatus } from "@/components/payments/lookup-status";
import { PhoneField } from "@/components/payments/phone-field";
import { OfflineBanner } from "@/components/queries/offline-banner";
import { RequestBanner } from "@/components/requests/request-banner";
import { Button } from "@/components/ui/button";
import { Screen } from "@/components/ui/screen";
import { SegmentedControl } from "@/components/ui/segmented-control";
import { useBankAccountForm } from "@/lib/payments/use-bank-account-form";
import { usePhoneForm } from "@/lib/payments/use-phone-form";
import { useIsOnline } from "@/lib/queries/connectivity";
import {
  getTransferAddress,
  type TransferAddress,
  type TransferDraft,
  useWalletLookup,
} from "@/lib/send/recipients";
import { spacing } from "@/lib/ui/theme";

type TransferKind = TransferAddress["kind"];

const TRANSFER_KINDS = ["wallet", "bank"] as const;

interface RecipientStepProps {
  initialKind: TransferKind;
  draft: TransferDraft;
}

export function RecipientStep({ initialKind, draft }: RecipientStepProps) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const [kind, setKind] = useState(initialKind);
  const phoneForm = usePhoneForm();
  const walletLookup = useWalletLookup(phoneForm.phone);
  const accountForm = useBankAccountForm();
  const isWallet = kind === "wallet";
  const recipient = isWallet ? walletLookup.data : accountForm.verifiedAccount;

  function openAmountStep(selectedRecipient: TransferAddress) {
    Keyboard.dismiss();
    const params = { ...getTransferAddress(selectedRecipient), ...draft };
    router.navigate({ pathname: "/send/amount", params });
  }

  return (
    <Screen
      footer={
        <Button
          label={t("common.continue")}
          disabled={!recipient || !isOnline}
          onPress={() => recipient && openAmountStep(recipient)}
        />
      }
    >
      <OfflineBanner />
      <RequestBanner />
      <SegmentedControl<TransferKind>
        options={TRANSFER_KINDS.map((value) => ({ value, label: t(`send.kinds.${value}`) }))}
        value={kind}
        onChange={setKind}
      />
      {isWallet ? (
        <View style={styles.wallet}>
          <PhoneField form={phoneForm} hint={phoneForm.phone ? undefined : t("send.walletHint")} />
          <LookupStatus query={walletLookup} name={walletLookup.data?.fullName} />
        </View>
      ) : (
        <BankAccountFields form={accountForm} />
      )}
      <MatchingRecipients
        kind={kind}
        searchText={isWallet ? phoneForm.text : accountForm.accountNumberText}
        onSelect={openAmountStep}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  wallet: { gap: spacing.sm },
});
