import { router } from "expo-router";
import { type ComponentType, useState } from "react";
import { useTranslation } from "react-i18next";

import { ContactCard } from "@/components/agents/contact";
import { OfflineBanner } from "@/components/queries/offline-banner";
import { RequestBanner } from "@/components/requests/request-banner";
import { Button } from "@/components/ui/button";
import { Chip, ChipRow } from "@/components/ui/chip";
import { Screen } from "@/components/ui/screen";
import { TextField } from "@/components/ui/text-field";
import type { AgentDetail } from "@/lib/agents/types";
import { formatAgentDebt } from "@/lib/debts/presentation";
import { applyAmountEdit, parseAmount } from "@/lib/formats/money";
import { formatAmountText } from "@/lib/payments/use-amount-form";
import { useInputLimits } from "@/lib/queries/config";
import { useIsOnline } from "@/lib/queries/connectivity";
import { getValidationMessage } from "@/lib/text/error-messages";

export interface AmountConfirmationProps {
  agent: AgentDetail;
  amountKobo: number;
  onClose(): void;
  onDone(): void;
}

interface AgentAmountFormProps {
  agent: AgentDetail;
  label: string;
  hint: string;
  initialKobo?: number;
  allowsZero?: boolean;
  presets: { label: string; amountKobo: number }[];
  Confirmation: ComponentType<AmountConfirmationProps>;
}

function parseAgentAmount(
  text: string,
  maximumKobo: number,
  allowsZero = false,
): ReturnType<typeof parseAmount> {
  const result = parseAmount(text);
  if (result.value === 0 && !allowsZero) return { validationError: "amountEmpty" };
  if (result.value && result.value > maximumKobo) return { validationError: "amountTooLarge" };
  return result;
}

/** Takes one amount that concerns `agent`, and opens `Confirmation` with it. */
export function AgentAmountForm(props: AgentAmountFormProps) {
  const { agent, label, hint, initialKobo, allowsZero, presets, Confirmation } = props;
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { maxDebtAmountKobo } = useInputLimits();
  const [text, setText] = useState(initialKobo === undefined ? "" : formatAmountText(initialKobo));
  const [isSubmitted, setIsSubmitted] = useState(false);
  const { value: amountKobo, validationError } = parseAgentAmount(
    text,
    maxDebtAmountKobo,
    allowsZero,
  );

  function changeText(newText: string) {
    setText(newText);
    setIsSubmitted(false);
  }

  function exitForm() {
    setIsSubmitted(false);
    router.back();
  }

  return (
    <Screen
      footer={
        <Button
          label={t("common.continue")}
          disabled={!isOnline}
          onPress={() => setIsSubmitted(true)}
        />
      }
    >
      <OfflineBanner />
      <RequestBanner />
      <ContactCard contact={agent} detail={formatAgentDebt(agent.debtKobo)} />
      <TextField
        label={label}
        prefix="₦"
        placeholder="0"
        value={text}
        error={isSubmitted ? getValidationMessage(validationError) : undefined}
        hint={hint}
        inputMode="decimal"
        autoComplete="off"
        selectTextOnFocus
        onChangeText={(editedText) => changeText(applyAmountEdit(text, editedText))}
      />
      <ChipRow>
        {presets.map((preset) => (
          <Chip
            key={preset.label}
            label={preset.label}
            isSelected={preset.amountKobo === amountKobo}
            onPress={() => changeText(formatAmountText(preset.amountKobo))}
          />
        ))}
      </ChipRow>
      {isSubmitted && amountKobo !== undefined && (
        <Confirmation
          agent={agent}
          amountKobo={amountKobo}
          onClose={() => setIsSubmitted(false)}
          onDone={exitForm}
        />
      )}
    </Screen>
  );
}
