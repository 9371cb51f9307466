import { Stack } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { NameField } from "@/components/auth/name-field";
import { PinSheet } from "@/components/profile/pin-sheet";
import { UpdateSuccessScreen } from "@/components/profile/update-screens";
import { OfflineBanner } from "@/components/queries/offline-banner";
import { Banner } from "@/components/ui/banner";
import { Button } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";
import { Heading } from "@/components/ui/heading";
import { Screen } from "@/components/ui/screen";
import { useAnnouncement } from "@/components/ui/use-announcement";
import { isRefusal } from "@/lib/api/api-error";
import { useFullName } from "@/lib/auth/full-name";
import { useNameChange } from "@/lib/profile/account-changes";
import { useIsOnline } from "@/lib/queries/connectivity";
import { useCurrentUser } from "@/lib/session/session";
import { openSupport } from "@/lib/support/support-link";
import { getErrorMessage } from "@/lib/text/error-messages";
import { useIsBefore } from "@/lib/time/countdown";
import { formatDate, toLagosDate } from "@/lib/time/dates";

export default function ChangeNameScreen() {
  const { t } = useTranslation();
  return (
    <>
      <Stack.Screen options={{ title: t("profile.name.title") }} />
      <NameChangeSteps />
    </>
  );
}

function NameChangeSteps() {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { fullName: currentName, nameChangeAvailableAt } = useCurrentUser();
  const isTooSoon = useIsBefore(nameChangeAvailableAt);
  const [initialName] = useState(currentName);
  const [text, setText] = useState(currentName ?? "");
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const { fullName, errorMessage } = useFullName(text);
  const confirmation = useNameChange(fullName ?? "");
  const canSubmit = isOnline && fullName !== currentName;
  const { failure } = confirmation;
  const unknownMessage = failure && !isRefusal(failure) ? t("profile.name.unknown") : undefined;
  useAnnouncement(unknownMessage);

  // After a lost response, the new name arrives with a live update or a refresh instead.
  if (currentName !== initialName) {
    const description = t("profile.name.successMessage", { fullName: currentName ?? "" });
    return <UpdateSuccessScreen title={t("profile.name.successTitle")} description={description} />;
  }
  if (isTooSoon && nameChangeAvailableAt)
    return <TooSoonScreen availableAt={nameChangeAvailableAt} />;

  function getFieldError(): string | undefined {
    if (isRefusal(failure)) return getErrorMessage(failure);
    return hasSubmitted ? errorMessage : undefined;
  }

  function changeText(newText: string) {
    setText(newText);
    confirmation.reset();
  }

  function submitName() {
    setHasSubmitted(true);
    if (fullName && canSubmit) confirmation.open();
  }

  return (
    <Screen
      footer={<Button label={t("common.continue")} disabled={!canSubmit} onPress={submitName} />}
    >
      <OfflineBanner />
      {unknownMessage && <Banner tone="warning" icon="clock" message={unknownMessage} />}
      <Heading title={t("auth.name.title")} description={t("auth.name.description")} />
      <NameField
        value={text}
        hint={t("profile.name.hint")}
        error={getFieldError()}
        onChangeText={changeText}
        onSubmitEditing={submitName}
      />
      <PinSheet
        title={t("profile.name.confirmation")}
        description={t("profile.name.confirmationMessage", { fullName: fullName ?? "" })}
        confirmation={confirmation}
      />
    </Screen>
  );
}

function TooSoonScreen({ availableAt }: { availableAt: string }) {
  const { t } = useTranslation();
  return (
    <Screen
      footer={
        <Button
          variant="secondary"
          label={t("profile.messageSupport")}
          onPress={() => openSupport({})}
        />
      }
    >
      <EmptyState
        icon="clock"
        title={t("profile.name.tooSoonTitle")}
        message={t("profile.name.tooSoonMessage", { date: formatDate(toLagosDate(availableAt)) })}
      />
    </Screen>
  );
}
