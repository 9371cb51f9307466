import { useTranslation } from "react-i18next";

import { IconButton } from "@/components/ui/icon-button";
import { TextField, type TextFieldProps } from "@/components/ui/text-field";
import { parseSerial, SERIAL_LENGTH } from "@/lib/formats/card-numbers";
import { removeNonDigits } from "@/lib/formats/digits";
import { SERIAL_MASK } from "@/lib/formats/mask";
import { getValidationMessage } from "@/lib/text/error-messages";

interface SerialFieldProps extends TextFieldProps {
  onScanPress(): void;
}

/** Reports a mistyped serial as soon as it has all its digits. */
export function SerialField({ error, onScanPress, ...fieldProps }: SerialFieldProps) {
  const { t } = useTranslation();
  const isComplete = removeNonDigits(fieldProps.value).length >= SERIAL_LENGTH;
  const validationError = isComplete ? parseSerial(fieldProps.value).validationError : undefined;
  return (
    <TextField
      {...fieldProps}
      error={error ?? getValidationMessage(validationError)}
      mask={SERIAL_MASK}
      placeholder="0000 0000 0000"
      inputMode="numeric"
      autoComplete="off"
      trailing={
        <IconButton icon="scan" variant="plain" label={t("scanner.scan")} onPress={onScanPress} />
      }
    />
  );
}
