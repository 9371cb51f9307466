import { useState } from "react";
import { useTranslation } from "react-i18next";

import { CodeField } from "@/components/auth/code-field";
import { OfflineBanner } from "@/components/queries/offline-banner";
import { Button } from "@/components/ui/button";
import { Heading } from "@/components/ui/heading";
import { Screen } from "@/components/ui/screen";
import { useScreenCaptureBlock } from "@/device/use-screen-capture-block";
import { extractDigits } from "@/lib/formats/digits";
import type { PinUpdate } from "@/lib/profile/pin-update";

const RESET_CODE_LENGTH = 6;

interface ResetCodeFormProps {
  update: PinUpdate;
  onRequestCode: () => void;
}

export function ResetCodeForm({ update, onRequestCode }: ResetCodeFormProps) {
  const { t } = useTranslation();
  const [resetCode, setResetCode] = useState("");
  const [error, setError] = useState(update.refusalMessage);
  useScreenCaptureBlock();

  function changeCode(text: string) {
    const digits = extractDigits(text, RESET_CODE_LENGTH);
    if (digits.length > RESET_CODE_LENGTH) return setError(t("profile.forgotPin.codeLength"));
    setError(undefined);
    setResetCode(digits);
    if (digits.length === RESET_CODE_LENGTH) update.setCredential(digits);
  }

  return (
    <Screen>
      <OfflineBanner />
      <Heading
        title={t("profile.forgotPin.codeHeading")}
        description={t("profile.forgotPin.codeDescription")}
      />
      <CodeField
        label={t("profile.forgotPin.codeLabel")}
        value={resetCode}
        error={error}
        onChangeText={changeCode}
      />
      <Button variant="link" label={t("profile.forgotPin.needsCode")} onPress={onRequestCode} />
    </Screen>
  );
}
