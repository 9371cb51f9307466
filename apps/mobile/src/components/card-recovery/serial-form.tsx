import { useState } from "react";
import { useTranslation } from "react-i18next";

import { CardLockBanner } from "@/components/cards/card-lock-banner";
import { OfflineBanner } from "@/components/queries/offline-banner";
import { Button } from "@/components/ui/button";
import { Heading } from "@/components/ui/heading";
import { Screen } from "@/components/ui/screen";
import { TextField } from "@/components/ui/text-field";
import { parseSerial } from "@/lib/formats/card-numbers";
import { SERIAL_MASK } from "@/lib/formats/mask";
import { useInputLimits } from "@/lib/queries/config";
import { openSupport } from "@/lib/support/support-link";
import { getValidationMessage } from "@/lib/text/error-messages";

interface SerialFormProps {
  initialSerial: string;
  onSubmit: (serial: string) => void;
}

export function SerialForm({ initialSerial, onSubmit }: SerialFormProps) {
  const { t } = useTranslation();
  const { maxUnreadableDigits } = useInputLimits();
  const [serialText, setSerialText] = useState(initialSerial);
  const [error, setError] = useState<string>();

  function validateSerial(onValid: (serial: string) => void) {
    const { value, validationError } = parseSerial(serialText);
    setError(getValidationMessage(validationError));
    if (value) onValid(value);
  }

  function changeSerial(text: string) {
    setSerialText(text);
    setError(undefined);
  }

  return (
    <Screen
      footer={<Button label={t("common.continue")} onPress={() => validateSerial(onSubmit)} />}
    >
      <OfflineBanner />
      <CardLockBanner />
      <Heading
        title={t("cardRecovery.serialHeading")}
        description={t("cardRecovery.serialDescription", { maxUnreadableDigits })}
      />
      <TextField
        autoFocus
        inputMode="numeric"
        autoComplete="off"
        label={t("cardRecovery.serialLabel")}
        placeholder="0000 0000 0000"
        hint={t("cardRecovery.serialHint")}
        mask={SERIAL_MASK}
        value={serialText}
        error={error}
        onChangeText={changeSerial}
        onSubmitEditing={() => validateSerial(onSubmit)}
      />
      <Button
        variant="link"
        label={t("cardRecovery.tooManyLink", { maxUnreadableDigits })}
        onPress={() => validateSerial((serial) => openSupport({ draft: "damaged_card", serial }))}
      />
    </Screen>
  );
}
