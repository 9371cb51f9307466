import { useTranslation } from "react-i18next";

import { TextField } from "@/components/ui/text-field";
import { parseNarration } from "@/lib/payments/narration";
import { useInputLimits } from "@/lib/queries/config";
import { getValidationMessage } from "@/lib/text/error-messages";

interface NarrationFieldProps {
  value: string;
  autoFocus?: boolean;
  onChangeText: (text: string) => void;
  onSubmitEditing?: () => void;
}

export function NarrationField(props: NarrationFieldProps) {
  const { t } = useTranslation();
  const limits = useInputLimits();
  const { validationError } = parseNarration(props.value, limits);
  return (
    <TextField
      {...props}
      label={t("payments.narration")}
      placeholder={t("payments.narrationPlaceholder")}
      error={getValidationMessage(validationError, limits.maxNarrationLength)}
      enterKeyHint="done"
    />
  );
}
