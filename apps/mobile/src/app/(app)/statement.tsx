import { router, Stack } from "expo-router";
import { useTranslation } from "react-i18next";

import { StatementForm } from "@/components/statements/statement-form";
import { EmptyState } from "@/components/ui/empty-state";
import { Screen } from "@/components/ui/screen";
import { useHome } from "@/lib/queries/home";

export default function StatementScreen() {
  const { t } = useTranslation();
  const hasNoTransactions = useHome().data?.recentTransactions.length === 0;

  return (
    <>
      <Stack.Screen options={{ title: t("statements.title") }} />
      {hasNoTransactions ? (
        <Screen>
          <EmptyState
            icon="document"
            message={t("home.empty")}
            action={{ label: t("home.actions.fund"), onPress: () => router.replace("/fund") }}
          />
        </Screen>
      ) : (
        <StatementForm />
      )}
    </>
  );
}
