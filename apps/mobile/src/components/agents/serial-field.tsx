import { useTranslation } from "react-i18next";

import { IconButton } from "@/components/ui/icon-button";
import { TextField, type TextFieldProps } from "@/components/ui/text-field";
import { parseSerial, SERIAL_LENGTH } from "@/lib/cards";
import { removeNonDigits } from "@/lib/digits";
import { getProblemMessage } from "@/lib/error-messages";
import { SERIAL_MASK } from "@/lib/mask";

interface SerialFieldProps extends TextFieldProps {
  onScanPress(): void;
}

/** Reports a mistyped serial as soon as it has all its digits. */
export function SerialField({ error, onScanPress, ...fieldProps }: SerialFieldProps) {
  const { t } = useTranslation();
  const isComplete = removeNonDigits(fieldProps.value).length >= SERIAL_LENGTH;
  const problem = isComplete ? parseSerial(fieldProps.value).problem : undefined;
  return (
    <TextField
      {...fieldProps}
      error={error ?? getProblemMessage(problem)}
      mask={SERIAL_MASK}
      placeholder="0000 0000 0000"
      inputMode="numeric"
      autoComplete="off"
      trailing={
        <IconButton
          icon="scan"
          variant="plain"
          label={t("agents.scanner.scan")}
          onPress={onScanPress}
        />
      }
    />
  );
}
