import { Redirect, router, Stack, useLocalSearchParams } from "expo-router";
import { useTranslation } from "react-i18next";

import { NewPinScreen } from "@/components/auth/pin-screen";
import { Button } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";
import { ErrorState } from "@/components/ui/error-state";
import { ErrorText } from "@/components/ui/error-text";
import { Screen } from "@/components/ui/screen";
import { hasErrorCode, isRefusal } from "@/lib/api/api-error";
import { useCreateProfile, useReloadProfile } from "@/lib/auth/profile-setup";
import { getErrorMessage } from "@/lib/text/error-messages";

export default function FirstPinScreen() {
  const { t } = useTranslation();
  const { fullName } = useLocalSearchParams<{ fullName?: string }>();
  if (!fullName) return <Redirect href="/set-up/name" />;
  return (
    <>
      <Stack.Screen options={{ title: t("auth.pin.step") }} />
      <FirstPinForm fullName={fullName} />
    </>
  );
}

function FirstPinForm({ fullName }: { fullName: string }) {
  const { t } = useTranslation();
  const creation = useCreateProfile(fullName);

  function returnToRefusedName(error: unknown) {
    if (!hasErrorCode(error, "NAME_NOT_ALLOWED")) return;
    router.dismissTo({ pathname: "/set-up/name", params: { refusedName: fullName } });
  }

  function submitPin(pin: string) {
    creation.mutate(pin, { onError: returnToRefusedName });
  }

  if (hasErrorCode(creation.error, "PROFILE_ALREADY_SET")) return <ProfileAlreadySet />;
  // The server may have saved this PIN, so a retry must resend it and not ask for another.
  if (creation.isError && !isRefusal(creation.error)) {
    return (
      <Screen>
        <ErrorState
          title={t("auth.pin.unconfirmedTitle")}
          message={getErrorMessage(creation.error)}
          onRetry={() => submitPin(creation.variables)}
        />
      </Screen>
    );
  }
  return (
    <NewPinScreen
      heading={t("auth.pin.createTitle")}
      error={creation.isError ? getErrorMessage(creation.error) : undefined}
      isSubmitting={creation.isPending}
      onConfirm={submitPin}
    />
  );
}

function ProfileAlreadySet() {
  const { t } = useTranslation();
  const reload = useReloadProfile();
  return (
    <Screen>
      <EmptyState
        icon="check"
        tone="accent"
        title={t("auth.pin.alreadySetTitle")}
        message={t("auth.pin.alreadySetMessage")}
      />
      {reload.isError && <ErrorText message={getErrorMessage(reload.error)} align="center" />}
      <Button
        label={t("common.continue")}
        isLoading={reload.isPending}
        onPress={() => reload.mutate()}
      />
    </Screen>
  );
}
