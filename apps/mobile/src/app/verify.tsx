import { Redirect, Stack, useLocalSearchParams } from "expo-router";
import { usePreventRemove } from "expo-router/react-navigation";
import { useTranslation } from "react-i18next";

import { OtpForm } from "@/components/auth/otp-form";
import { PinUpdateSteps } from "@/components/auth/pin-update-steps";
import { ResetCodeStep } from "@/components/auth/reset-code-step";
import { SignInPinForm, SignInPinLock } from "@/components/auth/sign-in-pin";
import { ContactRow } from "@/components/support/contacts";
import { type CodeLimits, useSignIn } from "@/lib/auth/use-sign-in";
import { parsePhone } from "@/lib/formats/phone";

export default function VerifyScreen() {
  const { t } = useTranslation();
  const params = useLocalSearchParams<{
    phone?: string;
    sendLimitSeconds?: string;
    signUpPauseSeconds?: string;
  }>();
  const { value: phone } = parsePhone(params.phone ?? "");
  if (!phone) return <Redirect href="/welcome" />;
  return (
    <>
      <Stack.Screen options={{ title: t("auth.verify.header") }} />
      <SignInSteps
        phone={phone}
        sendLimitSeconds={Number(params.sendLimitSeconds) || undefined}
        signUpPauseSeconds={Number(params.signUpPauseSeconds) || undefined}
      />
    </>
  );
}

function SignInSteps({ phone, ...codeLimits }: { phone: string } & CodeLimits) {
  const signIn = useSignIn(phone, codeLimits);
  // Back returns to the PIN step, because leaving this screen would cost another SMS code.
  usePreventRemove(signIn.step === "pinReset" && !signIn.isVerifying, signIn.cancelPinReset);

  switch (signIn.step) {
    case "code":
      return <OtpForm phone={phone} form={signIn} />;
    case "pin":
      return <SignInPinForm form={signIn} />;
    case "pinLocked":
      return <SignInPinLock onResetPin={signIn.startPinReset} />;
    case "pinReset":
      return (
        <PinUpdateSteps update={signIn.pinReset}>
          <ResetCodeStep update={signIn.pinReset} messageRow={<ContactRow kind="email" />} />
        </PinUpdateSteps>
      );
  }
}
