import type { PropsWithChildren } from "react";
import { useTranslation } from "react-i18next";

import { ErrorState } from "@/components/ui/error-state";
import { Screen } from "@/components/ui/screen";
import type { PinUpdate } from "@/lib/auth/pin-update";

import { NewPinScreen } from "./pin-screen";

/** The steps that changing and resetting a PIN share. `children` collects the credential. */
export function PinUpdateSteps({ update, children }: PropsWithChildren<{ update: PinUpdate }>) {
  const { t } = useTranslation();
  if (update.step === "credential") return children;
  if (update.step === "unknownOutcome") {
    return (
      <Screen>
        <ErrorState
          icon="clock"
          tone="warning"
          title={t("auth.newPin.unknownTitle")}
          message={t("auth.newPin.unknownMessage")}
          isRetrying={update.isSaving}
          onRetry={update.repeatSave}
        />
      </Screen>
    );
  }
  return (
    <NewPinScreen
      heading={t("auth.newPin.heading")}
      currentPin={update.credential}
      error={update.errorMessage}
      isSubmitting={update.isSaving}
      onConfirm={update.submitNewPin}
    />
  );
}
