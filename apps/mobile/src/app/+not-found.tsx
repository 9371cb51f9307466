import { router, Stack } from "expo-router";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";
import { Screen } from "@/components/ui/screen";

export default function NotFoundScreen() {
  const { t } = useTranslation();
  return (
    <Screen
      footer={<Button label={t("common.notFound.action")} onPress={() => router.dismissTo("/")} />}
    >
      <Stack.Screen options={{ title: t("common.appName") }} />
      <EmptyState
        icon="search"
        title={t("common.notFound.title")}
        message={t("common.notFound.message")}
      />
    </Screen>
  );
}
