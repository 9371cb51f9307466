import { Stack, useIsFocused } from "expo-router";
import { usePreventRemove } from "expo-router/react-navigation";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { DiscardCardPinSheet } from "@/components/cards/discard-card-pin-sheet";
import { ConfirmationSheet } from "@/components/payments/confirmation-sheet";
import { RecipientLookupCard } from "@/components/payments/recipient-card";
import type { Recipient } from "@/lib/beneficiaries/types";
import { findRefusedCard } from "@/lib/cards/entered-cards";
import type { CardEntry } from "@/lib/cards/use-card-entry";
import { useDepositLimits } from "@/lib/deposit/use-deposit-limits";
import { parseNarration } from "@/lib/payments/narration";
import { buildDepositOrder } from "@/lib/payments/orders";
import {
  type BankAccount,
  useBankAccountForm,
  useBankAccountLookup,
} from "@/lib/payments/use-bank-account-form";
import { usePayment } from "@/lib/payments/use-payment";
import { useInputLimits } from "@/lib/queries/config";
import { getErrorMessage } from "@/lib/text/error-messages";

import { AccountStep } from "./account-step";
import { CardsStep } from "./cards-step";

interface DepositFormProps {
  entry: CardEntry;
  /** Skips the account step. The name is looked up, because a link can supply this account. */
  initialAccount?: BankAccount;
  initialNarration?: string;
  /** Handles Back on the account step while the form holds one card at most. */
  onBack?(): void;
}

export function DepositForm({
  entry,
  initialAccount,
  initialNarration = "",
  onBack,
}: DepositFormProps) {
  const { t } = useTranslation();
  const isFocused = useIsFocused();
  const [isAccountStep, setIsAccountStep] = useState(!initialAccount);
  const [selectedRecipient, setSelectedRecipient] = useState<Recipient<"bank">>();
  const [narrationText, setNarrationText] = useState(initialNarration);
  const accountForm = useBankAccountForm();
  const initialLookup = useBankAccountLookup(initialAccount);
  const recipient = selectedRecipient ?? initialLookup.data;
  const narration = parseNarration(narrationText, useInputLimits());
  const limits = useDepositLimits(entry.usableCards);
  const order =
    recipient && entry.usableCards.length > 0 && !narration.validationError
      ? buildDepositOrder(recipient, entry.usableCards, narration.value)
      : undefined;
  const payment = usePayment((error) => {
    const card = findRefusedCard(entry.usableCards, error);
    if (card) entry.markCardRefused(card.pin, getErrorMessage(error));
  });

  const openAccountStep = () => setIsAccountStep(true);

  function selectRecipient(newRecipient: Recipient<"bank">) {
    setSelectedRecipient(newRecipient);
    setIsAccountStep(false);
  }

  function getBackHandler() {
    if (isAccountStep) return entry.cards.length <= 1 ? onBack : undefined;
    return selectedRecipient && !limits.block ? openAccountStep : undefined;
  }

  const handleBack = getBackHandler();
  const isOpeningReceipt = payment.request.step === "accepted";
  usePreventRemove(handleBack !== undefined && isFocused && !isOpeningReceipt, () =>
    handleBack?.(),
  );

  return (
    <>
      <Stack.Screen options={{ title: t("deposit.title") }} />
      {isAccountStep ? (
        <AccountStep form={accountForm} limits={limits} onSelect={selectRecipient} />
      ) : (
        <CardsStep
          entry={entry}
          limits={limits}
          narration={{ value: narrationText, onChangeText: setNarrationText }}
          onSubmit={order && (() => payment.open(order))}
        >
          <RecipientLookupCard
            recipient={recipient}
            lookup={initialLookup}
            addressText={initialAccount?.accountNumber ?? ""}
            onChange={openAccountStep}
          />
        </CardsStep>
      )}
      <ConfirmationSheet payment={payment} />
      <DiscardCardPinSheet
        hasDigits={!handleBack && (entry.cards.length > 0 || entry.digits !== "")}
        payment={payment}
        onDiscard={entry.reset}
      />
    </>
  );
}
