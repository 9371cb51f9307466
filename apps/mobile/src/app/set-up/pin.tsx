import { Redirect, Stack, useLocalSearchParams } from "expo-router";
import { useTranslation } from "react-i18next";

import { FirstPinForm } from "@/components/auth/first-pin-form";
import { OfflineBanner } from "@/components/queries/offline-banner";
import { Screen } from "@/components/ui/screen";

export default function PinScreen() {
  const { t } = useTranslation();
  const { fullName } = useLocalSearchParams<{ fullName?: string }>();
  if (!fullName) return <Redirect href="/set-up/name" />;
  return (
    <Screen>
      <Stack.Screen options={{ title: t("auth.pin.step") }} />
      <OfflineBanner />
      <FirstPinForm fullName={fullName} />
    </Screen>
  );
}
