import { Stack } from "expo-router";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { CardLockBanner } from "@/components/cards/card-lock-banner";
import { ScratchCardInput } from "@/components/cards/card-pin-inputs";
import { DiscardCardPinSheet } from "@/components/cards/discard-card-pin-sheet";
import { ConfirmationSheet } from "@/components/payments/confirmation-sheet";
import { OfflineBanner } from "@/components/queries/offline-banner";
import { RequestBanner } from "@/components/requests/request-banner";
import { Button } from "@/components/ui/button";
import { ErrorText } from "@/components/ui/error-text";
import { Heading } from "@/components/ui/heading";
import { Screen } from "@/components/ui/screen";
import { openCardRecovery } from "@/lib/card-recovery/use-card-recovery";
import { useCardPinForm } from "@/lib/cards/use-card-pin-form";
import { buildFundingOrder } from "@/lib/payments/orders";
import { usePayment } from "@/lib/payments/use-payment";
import { spacing } from "@/lib/ui/theme";

export default function FundScreen() {
  const { t } = useTranslation();
  const card = useCardPinForm();
  const payment = usePayment();
  const openConfirmation = (valueKobo: number) =>
    payment.open(buildFundingOrder(card.digits, valueKobo));

  return (
    <>
      <Stack.Screen options={{ title: t("cards.fund.title") }} />
      <Screen
        footer={
          <Button
            label={t("common.continue")}
            disabled={!card.canLookUp}
            isLoading={card.isLookingUp}
            onPress={() => card.lookUp(openConfirmation)}
          />
        }
      >
        <OfflineBanner />
        <RequestBanner />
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
            onPress={() => openCardRecovery(card.digits)}
          />
        </View>
      </Screen>
      <DiscardCardPinSheet
        hasDigits={card.digits !== ""}
        onDiscard={() => card.setText("")}
        payment={payment}
      />
      <ConfirmationSheet payment={payment} />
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
