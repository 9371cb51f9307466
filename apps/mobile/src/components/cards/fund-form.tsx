import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { StackScreen } from "@/components/navigation/stack-screen";
import { ConfirmationSheet } from "@/components/payments/confirmation-sheet";
import { OfflineBanner } from "@/components/queries/offline-banner";
import { RequestBanner } from "@/components/requests/request-banner";
import { AmountText } from "@/components/ui/amount-text";
import { BrandCard } from "@/components/ui/brand-card";
import { Button } from "@/components/ui/button";
import { Heading } from "@/components/ui/heading";
import { Icon } from "@/components/ui/icon";
import { OptionGrid, OptionTile } from "@/components/ui/option-tile";
import { Text } from "@/components/ui/text";
import { useIsLargeText } from "@/components/ui/use-is-large-text";
import { openCardRecovery } from "@/lib/card-recovery/use-card-recovery";
import { type EnteredCard, getPinEnding } from "@/lib/cards/entered-cards";
import type { CardEntry } from "@/lib/cards/use-card-entry";
import { buildFundingOrder } from "@/lib/payments/orders";
import { usePayment } from "@/lib/payments/use-payment";
import { useIsOnline } from "@/lib/queries/connectivity";
import { MAX_COMPACT_FONT_SCALE, MAX_FIXED_AREA_FONT_SCALE, spacing } from "@/lib/ui/theme";

import { CardEntryButton, CardEntryFields } from "./card-entry-fields";
import { CardLockBanner } from "./card-lock-banner";
import { DiscardCardPinSheet } from "./discard-card-pin-sheet";

const DESTINATIONS = ["wallet", "bank"] as const;

type Destination = (typeof DESTINATIONS)[number];

/** Takes one card, and adds it to the wallet unless the user chooses a bank account. */
export function FundForm({ entry, onDeposit }: { entry: CardEntry; onDeposit(): void }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const payment = usePayment();
  const [destination, setDestination] = useState<Destination>("wallet");
  const card = entry.usableCards.at(0);

  function openDestination() {
    if (destination === "bank") onDeposit();
    else if (card) payment.open(buildFundingOrder(card));
  }

  return (
    <>
      <StackScreen
        title={t("cards.fund.title")}
        footer={
          <CardEntryButton
            entry={entry}
            label={t("common.continue")}
            disabled={!card || !isOnline}
            onPress={openDestination}
          />
        }
      >
        <OfflineBanner />
        <RequestBanner />
        <CardLockBanner />
        {card ? (
          <>
            <CardValue card={card} />
            <DestinationOptions destination={destination} onChange={setDestination} />
            <Button variant="link" label={t("cards.fund.changeCard")} onPress={entry.reset} />
          </>
        ) : (
          <FundPinFields entry={entry} />
        )}
      </StackScreen>
      <DiscardCardPinSheet
        hasDigits={card !== undefined || entry.digits !== ""}
        payment={payment}
        onDiscard={entry.reset}
      />
      <ConfirmationSheet payment={payment} />
    </>
  );
}

function FundPinFields({ entry }: { entry: CardEntry }) {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  return (
    <>
      <Heading title={t("cards.fund.heading")} description={t("cards.fund.description")} />
      <CardEntryFields entry={entry} label={t("cards.cardName")}>
        <Button
          variant="link"
          label={t("cards.fund.recover")}
          style={!isLargeText && styles.recoveryLink}
          onPress={() => openCardRecovery(entry)}
        />
      </CardEntryFields>
    </>
  );
}

function CardValue({ card }: { card: EnteredCard }) {
  const { t } = useTranslation();
  return (
    <BrandCard accessible style={styles.card}>
      <View style={styles.cardLabel}>
        <Icon name="checkCircle" size={18} color="onBrandSecondary" />
        <Text
          variant="detail"
          color="onBrandSecondary"
          maxFontSizeMultiplier={MAX_FIXED_AREA_FONT_SCALE}
        >
          {t("cards.pinEnding", { digits: getPinEnding(card.pin) })}
        </Text>
      </View>
      <AmountText amountKobo={card.valueKobo} color="onBrand" />
    </BrandCard>
  );
}

interface DestinationOptionsProps {
  destination: Destination;
  onChange(destination: Destination): void;
}

function DestinationOptions({ destination, onChange }: DestinationOptionsProps) {
  const { t } = useTranslation();
  const columnCount = useIsLargeText() ? 1 : DESTINATIONS.length;
  return (
    <>
      <Heading title={t("cards.fund.destination")} />
      <OptionGrid label={t("cards.fund.destination")}>
        {DESTINATIONS.map((option) => (
          <OptionTile
            key={option}
            label={t(`cards.fund.destinations.${option}.title`)}
            isSelected={option === destination}
            columnCount={columnCount}
            style={styles.tile}
            onSelect={() => onChange(option)}
          >
            {columnCount > 1 && <Icon name={option} size={26} />}
            <Text variant="row">{t(`cards.fund.destinations.${option}.title`)}</Text>
            <Text
              variant="caption"
              color="textSecondary"
              maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
            >
              {t(`cards.fund.destinations.${option}.description`)}
            </Text>
          </OptionTile>
        ))}
      </OptionGrid>
    </>
  );
}

const styles = StyleSheet.create({
  recoveryLink: { marginLeft: "auto" },
  card: { gap: spacing.xs },
  cardLabel: { flexDirection: "row", alignItems: "center", gap: 6 },
  tile: {
    alignItems: "flex-start",
    justifyContent: "flex-start",
    paddingHorizontal: 14,
    paddingVertical: 14,
  },
});
