import { useTranslation } from "react-i18next";

import { TextField } from "@/components/ui/text-field";
import type { CardPinForm } from "@/lib/cards/use-card-pin-form";

import { useCardPinInput } from "./use-card-pin-input";

export function CardPinField({ form, autoFocus }: { form: CardPinForm; autoFocus: boolean }) {
  const { t } = useTranslation();
  const inputProps = useCardPinInput(form);
  return (
    <TextField
      {...inputProps}
      label={t("cards.cardPin")}
      placeholder={t("cards.cardPinPlaceholder")}
      error={form.errorMessage}
      autoFocus={autoFocus}
    />
  );
}
