import { useQueryClient } from "@tanstack/react-query";
import { Redirect, router, Stack, useLocalSearchParams } from "expo-router";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { ActionTile, ActionTileRow } from "@/components/ui/action-tile";
import { AmountText } from "@/components/ui/amount-text";
import { Button } from "@/components/ui/button";
import { DetailRows } from "@/components/ui/detail-rows";
import { Screen } from "@/components/ui/screen";
import { SuccessMark } from "@/components/ui/success-mark";
import { Text } from "@/components/ui/text";
import { formatNaira } from "@/lib/formats/money";
import { findCachedTransaction } from "@/lib/queries/cache-updates";
import { useBalanceVisibility } from "@/lib/session/balance-privacy";
import { spacing } from "@/lib/ui/theme";

export default function FundSuccessScreen() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const transaction = findCachedTransaction(useQueryClient(), id);
  const { isHidden } = useBalanceVisibility();
  const receiptHref = { pathname: "/transaction/[id]", params: { id } } as const;

  if (transaction?.type !== "card_fund" || transaction.balanceAfterKobo === null) {
    return <Redirect href={receiptHref} />;
  }
  return (
    <Screen
      edges={["top", "bottom"]}
      contentStyle={styles.content}
      footer={<Button label={t("common.done")} onPress={() => router.dismissAll()} />}
    >
      <Stack.Screen options={{ title: t("cards.fund.title"), headerShown: false }} />
      <View style={styles.summary}>
        <SuccessMark size={88} />
        <View accessible>
          <AmountText amountKobo={transaction.amountKobo} align="center" />
          <Text role="heading" color="textSecondary" align="center">
            {t("cards.fund.success")}
          </Text>
        </View>
      </View>
      {!isHidden && (
        <DetailRows
          rows={[
            { label: t("cards.fund.newBalance"), value: formatNaira(transaction.balanceAfterKobo) },
          ]}
        />
      )}
      <ActionTileRow>
        <ActionTile
          icon="card"
          label={t("cards.fund.addAnother")}
          onPress={() => router.replace("/fund")}
        />
        <ActionTile
          icon="bill"
          label={t("cards.fund.viewReceipt")}
          onPress={() => router.navigate(receiptHref)}
        />
      </ActionTileRow>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { justifyContent: "center" },
  summary: { alignItems: "center", gap: spacing.xl, paddingBottom: spacing.lg },
});
