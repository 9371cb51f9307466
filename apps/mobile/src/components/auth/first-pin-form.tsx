import { useTranslation } from "react-i18next";

import { Button } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";
import { ErrorState } from "@/components/ui/error-state";
import { ErrorText } from "@/components/ui/error-text";
import { hasErrorCode, isRefusal } from "@/lib/api/api-error";
import { useCreateProfile, useReloadProfile } from "@/lib/auth/profile-setup";
import { getErrorMessage } from "@/lib/text/error-messages";

import { NewPinEntry } from "./new-pin-entry";

export function FirstPinForm({ fullName }: { fullName: string }) {
  const { t } = useTranslation();
  const creation = useCreateProfile(fullName);

  if (hasErrorCode(creation.error, "PROFILE_ALREADY_SET")) return <ProfileAlreadySet />;
  // The server may have saved this PIN, so a retry must resend it and not ask for another.
  if (creation.isError && !isRefusal(creation.error)) {
    return (
      <ErrorState
        title={t("auth.pin.unconfirmedTitle")}
        message={getErrorMessage(creation.error)}
        onRetry={() => creation.mutate(creation.variables)}
      />
    );
  }
  return (
    <NewPinEntry
      title={t("auth.pin.createTitle")}
      error={creation.isError ? getErrorMessage(creation.error) : undefined}
      isSubmitting={creation.isPending}
      onConfirm={creation.mutate}
    />
  );
}

function ProfileAlreadySet() {
  const { t } = useTranslation();
  const reload = useReloadProfile();
  return (
    <>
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
    </>
  );
}
