import { router, Stack } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard } from "react-native";

import { Button } from "@/components/ui/button";
import { Heading } from "@/components/ui/heading";
import { Screen } from "@/components/ui/screen";
import { TextField } from "@/components/ui/text-field";
import { MAX_NAME_LENGTH, parseFullName } from "@/lib/auth/full-name";
import { useSession } from "@/lib/session/session";

export default function NameScreen() {
  const { t } = useTranslation();
  const { signOut } = useSession();
  const [text, setText] = useState("");
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const { value: fullName, validationError } = parseFullName(text);
  const error =
    validationError && t(`auth.name.${validationError}`, { maxLength: MAX_NAME_LENGTH });

  function submitName() {
    setHasSubmitted(true);
    if (!fullName) return;
    Keyboard.dismiss();
    router.navigate({ pathname: "/set-up/pin", params: { fullName } });
  }

  return (
    <Screen footer={<Button label={t("common.continue")} onPress={submitName} />}>
      <Stack.Screen options={{ title: t("auth.name.step") }} />
      <Heading title={t("auth.name.title")} description={t("auth.name.description")} />
      <TextField
        label={t("auth.name.label")}
        placeholder={t("auth.name.placeholder")}
        autoFocus
        autoCapitalize="words"
        autoComplete="name"
        autoCorrect={false}
        enterKeyHint="next"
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
