import { useState } from "react";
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

/** Reports a mistyped serial at once. A short one gets a hint, and an error when editing ends. */
export function SerialField({ error, hint, onScanPress, ...fieldProps }: SerialFieldProps) {
  const { t } = useTranslation();
  const [isEditing, setIsEditing] = useState(true);
  const { value } = fieldProps;
  const message = value ? getValidationMessage(parseSerial(value).validationError) : undefined;
  const isIncomplete = isEditing && removeNonDigits(value).length < SERIAL_LENGTH;
  return (
    <TextField
      {...fieldProps}
      error={error ?? (isIncomplete ? undefined : message)}
      hint={message ?? hint}
      onFocus={() => setIsEditing(true)}
      onBlur={() => setIsEditing(false)}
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
