import { useState } from "react";
import { useTranslation } from "react-i18next";

import { PinUpdateScreen } from "@/components/profile/pin-update-screen";
import { ResetCodeForm } from "@/components/profile/reset-code-form";
import { ResetInstructions } from "@/components/profile/reset-instructions";
import { resetPin, usePinUpdate } from "@/lib/profile/pin-update";

export default function ForgotPinScreen() {
  const { t } = useTranslation();
  const [hasResetCode, setHasResetCode] = useState(false);
  const update = usePinUpdate(resetPin);

  return (
    <PinUpdateScreen title={t("profile.forgotPin.title")} update={update}>
      {hasResetCode ? (
        <ResetCodeForm update={update} onRequestCode={() => setHasResetCode(false)} />
      ) : (
        <ResetInstructions onEnterCode={() => setHasResetCode(true)} />
      )}
    </PinUpdateScreen>
  );
}
