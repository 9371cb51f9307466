import { Redirect, Stack, useLocalSearchParams } from "expo-router";
import { useTranslation } from "react-i18next";

import { OtpForm } from "@/components/auth/otp-form";
import { parsePhone } from "@/lib/formats/phone";

export default function VerifyScreen() {
  const { t } = useTranslation();
  const params = useLocalSearchParams<{ phone?: string }>();
  const { value: phone } = parsePhone(params.phone ?? "");
  if (!phone) return <Redirect href="/welcome" />;
  return (
    <>
      <Stack.Screen options={{ title: t("auth.verify.header") }} />
      <OtpForm phone={phone} />
    </>
  );
}
