import type { ComponentProps, PropsWithChildren } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { CardEntryButton, CardEntryFields } from "@/components/cards/card-entry-fields";
import { NarrationButton } from "@/components/payments/narration-button";
import { OfflineBanner } from "@/components/queries/offline-banner";
import { RequestBanner } from "@/components/requests/request-banner";
import { Avatar } from "@/components/ui/avatar";
import { Banner } from "@/components/ui/banner";
import { ErrorText } from "@/components/ui/error-text";
import { IconButton } from "@/components/ui/icon-button";
import { ListRow } from "@/components/ui/list-row";
import { Screen } from "@/components/ui/screen";
import { Text } from "@/components/ui/text";
import { useAnnouncement } from "@/components/ui/use-announcement";
import { type EnteredCard, getPinEnding, sumCardValues } from "@/lib/cards/entered-cards";
import type { CardEntry } from "@/lib/cards/use-card-entry";
import type { DepositLimits } from "@/lib/deposit/use-deposit-limits";
import { formatNaira } from "@/lib/formats/money";
import { useIsOnline } from "@/lib/queries/connectivity";
import { MAX_COMPACT_FONT_SCALE, spacing } from "@/lib/ui/theme";

import { DepositBlockNotice } from "./deposit-block-notice";

interface FooterProps {
  entry: CardEntry;
  limits: DepositLimits;
  /** Undefined while the deposit is incomplete. */
  onSubmit: (() => void) | undefined;
}

interface CardsStepProps extends FooterProps, PropsWithChildren {
  narration: ComponentProps<typeof NarrationButton>;
}

/** Collects the cards of one deposit. `children` shows the recipient. */
export function CardsStep({ narration, children, ...footerProps }: CardsStepProps) {
  const { t } = useTranslation();
  const { entry, limits } = footerProps;
  const hasCards = entry.cards.length > 0;

  function renderFields() {
    if (limits.block) return <DepositBlockNotice block={limits.block} />;
    if (limits.isFull) {
      return (
        <>
          <Banner message={limits.hint} />
          <View style={styles.narration}>
            <NarrationButton {...narration} />
          </View>
        </>
      );
    }
    return (
      <CardEntryFields entry={entry} label={t(hasCards ? "deposit.nextCard" : "deposit.firstCard")}>
        <NarrationButton {...narration} />
      </CardEntryFields>
    );
  }

  return (
    <Screen contentStyle={styles.content} footer={<DepositFooter {...footerProps} />}>
      <OfflineBanner />
      <RequestBanner />
      {children}
      {renderFields()}
      {hasCards && <CardList entry={entry} />}
      {!hasCards && !limits.block && (
        <ListRow
          title={t("deposit.emptyTitle")}
          subtitle={limits.dailyLimitNotice ?? limits.hint}
          leading={<Avatar icon="stock" />}
        />
      )}
    </Screen>
  );
}

function CardList({ entry }: { entry: CardEntry }) {
  const { t } = useTranslation();
  const { cards, usableCards } = entry;
  useAnnouncement(t("deposit.total", { amount: formatNaira(sumCardValues(usableCards)) }));
  return (
    <View>
      <Text role="heading" variant="headline">
        {t("deposit.cardCount", { count: cards.length })}
      </Text>
      {cards.map((card, index) => (
        <CardRow
          key={card.pin}
          card={card}
          hasDivider={index < cards.length - 1}
          onRemove={() => entry.removeCard(card.pin)}
        />
      ))}
    </View>
  );
}

interface CardRowProps {
  card: EnteredCard;
  hasDivider: boolean;
  onRemove(): void;
}

function CardRow({ card, hasDivider, onRemove }: CardRowProps) {
  const { t } = useTranslation();
  const { refusalMessage: message } = card;
  const digits = getPinEnding(card.pin);
  const amount = formatNaira(card.valueKobo);
  return (
    <ListRow
      title={message ? t("deposit.excludedCard", { amount }) : amount}
      titleColor={message ? "danger" : undefined}
      subtitle={
        message ? t("cards.refusal", { digits, message }) : t("cards.pinEnding", { digits })
      }
      leading={
        message ? <Avatar icon="error" tone="danger" /> : <Avatar icon="card" tone="accent" />
      }
      trailing={
        <View style={styles.removeButton}>
          <IconButton
            icon="close"
            variant="plain"
            label={t("deposit.removeCard", { digits })}
            onPress={onRemove}
          />
        </View>
      }
      hasDivider={hasDivider}
    />
  );
}

function DepositFooter({ entry, limits, onSubmit }: FooterProps) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { block, errorMessage } = limits;
  const totalKobo = sumCardValues(entry.usableCards);
  const textProps = { align: "center", maxFontSizeMultiplier: MAX_COMPACT_FONT_SCALE } as const;
  return (
    <>
      {errorMessage ? (
        <ErrorText message={errorMessage} {...textProps} />
      ) : (
        <Text variant="caption" color="textSecondary" {...textProps}>
          {t("deposit.note")}
        </Text>
      )}
      <CardEntryButton
        entry={entry}
        label={
          totalKobo > 0
            ? t("deposit.submitAmount", { amount: formatNaira(totalKobo) })
            : t("deposit.submit")
        }
        disabled={!onSubmit || !isOnline || block !== undefined || errorMessage !== undefined}
        onPress={() => onSubmit?.()}
      />
    </>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md },
  narration: { flexDirection: "row" },
  removeButton: { marginRight: -spacing.sm },
});
