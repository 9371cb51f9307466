import { router, Stack } from "expo-router";
import { StatusBar } from "expo-status-bar";
import { useTranslation } from "react-i18next";

import { HeaderButton } from "@/components/navigation/header-button";
import { SaleForm } from "@/components/sales/sale-form";
import { ColorSchemeContext, useTheme } from "@/lib/ui/theme";

export default function RecordSaleScreen() {
  return (
    <ColorSchemeContext value="dark">
      <StatusBar style="light" />
      <DarkHeader />
      <SaleForm />
    </ColorSchemeContext>
  );
}

function DarkHeader() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <Stack.Screen
      options={{
        title: t("sales.title"),
        headerStyle: { backgroundColor: colors.background },
        headerTintColor: colors.text,
        headerBackVisible: false,
        // The navigator renders the header outside this screen's context.
        headerLeft: () => (
          <ColorSchemeContext value="dark">
            <HeaderButton action="close" onPress={() => router.back()} />
          </ColorSchemeContext>
        ),
      }}
    />
  );
}
