import { router, Stack } from "expo-router";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { CardLockBanner } from "@/components/cards/card-lock-banner";
import { DiscardCardPinSheet } from "@/components/cards/discard-card-pin-sheet";
import { ScratchCardInput } from "@/components/cards/scratch-card-input";
import { ConfirmationSheet } from "@/components/payments/confirmation-sheet";
import { OfflineBanner } from "@/components/queries/offline-banner";
import { Button } from "@/components/ui/button";
import { ErrorText } from "@/components/ui/error-text";
import { Heading } from "@/components/ui/heading";
import { Screen } from "@/components/ui/screen";
import { apiClient, callApi } from "@/lib/api/client";
import { useCardPinForm } from "@/lib/cards/use-card-pin-form";
import { usePayment } from "@/lib/payments/use-payment";
import { spacing } from "@/lib/ui/theme";

export default function FundScreen() {
  const { t } = useTranslation();
  const card = useCardPinForm();
  const payment = usePayment({
    formValues: { cardPin: card.digits },
    send: (request) =>
      callApi(apiClient.POST("/cards/redeem", { body: { ...request, cardPin: card.digits } })),
  });

  return (
    <>
      <Stack.Screen options={{ title: t("cards.fund.title") }} />
      <Screen
        footer={
          <Button
            label={t("common.continue")}
            disabled={!card.canLookUp}
            isLoading={card.isLookingUp}
            onPress={() => card.lookUp(payment.open)}
          />
        }
      >
        <OfflineBanner />
        <CardLockBanner />
        <Heading title={t("cards.fund.heading")} description={t("cards.fund.description")} />
        <View style={styles.card}>
          <ScratchCardInput form={card} />
          <ErrorText message={card.errorMessage} style={styles.error} />
        </View>
        <View style={styles.actions}>
          <Button
            variant="pill"
            icon="paste"
            label={t("cards.paste")}
            onPress={card.pasteFromClipboard}
          />
          <Button
            variant="link"
            label={t("cards.fund.recover")}
            onPress={() => router.navigate("/fund/recover")}
          />
        </View>
      </Screen>
      <DiscardCardPinSheet form={card} />
      {card.valueKobo !== undefined && (
        <ConfirmationSheet
          payment={payment}
          title={t("cards.fund.confirmation")}
          amountKobo={card.valueKobo}
          balanceEffect="credit"
          rows={[{ label: t("cards.paidWith"), value: t("cards.cardName") }]}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  error: { paddingHorizontal: spacing.xs },
  actions: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "space-between",
    gap: spacing.sm,
  },
});
