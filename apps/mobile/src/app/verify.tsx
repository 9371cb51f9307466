import { Redirect, useLocalSearchParams } from "expo-router";

import { OtpForm } from "@/components/auth/otp-form";
import { parsePhone } from "@/lib/phone";

export default function VerifyScreen() {
  const params = useLocalSearchParams<{ phone?: string }>();
  const { value: phone } = parsePhone(params.phone ?? "");
  return phone ? <OtpForm phone={phone} /> : <Redirect href="/welcome" />;
}
