import { router, Stack, useLocalSearchParams } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard } from "react-native";

import { NameField } from "@/components/auth/name-field";
import { Button } from "@/components/ui/button";
import { Heading } from "@/components/ui/heading";
import { Screen } from "@/components/ui/screen";
import { useFullName } from "@/lib/auth/full-name";
import { useSession } from "@/lib/session/session";

export default function NameScreen() {
  const { t } = useTranslation();
  const { signOut } = useSession();
  const [text, setText] = useState("");
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const { refusedName } = useLocalSearchParams<{ refusedName?: string }>();
  const { fullName, errorMessage } = useFullName(text);
  const isRefused = fullName !== undefined && fullName === refusedName;
  const error = isRefused ? t("errors.codes.NAME_NOT_ALLOWED") : errorMessage;

  function submitName() {
    setHasSubmitted(true);
    if (!fullName || isRefused) return;
    Keyboard.dismiss();
    router.navigate({ pathname: "/set-up/pin", params: { fullName } });
  }

  return (
    <Screen footer={<Button label={t("common.continue")} onPress={submitName} />}>
      <Stack.Screen options={{ title: t("auth.name.step") }} />
      <Heading title={t("auth.name.title")} description={t("auth.name.description")} />
      <NameField
        value={text}
        error={hasSubmitted ? error : undefined}
        onChangeText={setText}
        onSubmitEditing={submitName}
      />
      <Button
        variant="link"
        label={t("auth.name.useAnotherNumber")}
        onPress={() => void signOut()}
      />
    </Screen>
  );
}
