import { useTranslation } from "react-i18next";

import { TextField } from "@/components/ui/text-field";
import { getProblemMessage } from "@/lib/error-messages";
import { parseNarration } from "@/lib/payments/narration";

interface NarrationFieldProps {
  value: string;
  autoFocus?: boolean;
  onChangeText: (text: string) => void;
  onSubmitEditing?: () => void;
}

export function NarrationField(props: NarrationFieldProps) {
  const { t } = useTranslation();
  return (
    <TextField
      {...props}
      label={t("payments.narration")}
      placeholder={t("payments.narrationPlaceholder")}
      error={getProblemMessage(parseNarration(props.value).problem)}
      enterKeyHint="done"
    />
  );
}
