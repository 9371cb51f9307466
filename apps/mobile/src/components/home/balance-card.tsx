import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AmountText } from "@/components/ui/amount-text";
import { BrandCard } from "@/components/ui/brand-card";
import { FoilButton } from "@/components/ui/foil-strip";
import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { formatNaira } from "@/lib/formats/money";
import { useBalanceVisibility } from "@/lib/session/balance-privacy";
import { spacing, typography } from "@/lib/ui/theme";

import { MissingAmount } from "./missing-amount";

interface BalanceCardProps {
  /** Undefined while loading and after a failure, which must never read as ₦0.00. */
  balanceKobo: number | undefined;
  isLoading: boolean;
  isFundingDisabled: boolean;
}

export function BalanceCard({ balanceKobo, isLoading, isFundingDisabled }: BalanceCardProps) {
  const { t } = useTranslation();
  return (
    <BrandCard style={styles.card}>
      {balanceKobo === undefined ? (
        <MissingBalance isLoading={isLoading} />
      ) : (
        <Balance balanceKobo={balanceKobo} />
      )}
      <FoilButton
        label={t("home.enterCardPin")}
        disabled={isFundingDisabled}
        onPress={() => router.navigate("/fund")}
      />
    </BrandCard>
  );
}

function Balance({ balanceKobo }: { balanceKobo: number }) {
  const { t } = useTranslation();
  const { isHidden, toggleVisibility } = useBalanceVisibility();
  const spokenBalance = isHidden ? t("home.balanceHidden") : formatNaira(balanceKobo);

  return (
    <Touchable
      aria-label={`${t("home.balance")}, ${spokenBalance}`}
      accessibilityHint={isHidden ? t("home.showBalance") : t("home.hideBalance")}
      onPress={toggleVisibility}
      style={styles.balance}
    >
      <View style={styles.label}>
        <Text variant="detail" color="onBrandSecondary">
          {t("home.balance")}
        </Text>
        <Icon name={isHidden ? "eyeOff" : "eye"} size={18} color="onBrandSecondary" />
      </View>
      <View style={styles.amount}>
        {isHidden ? (
          <Text variant="amount" color="onBrand" allowFontScaling={false} style={styles.dots}>
            ••••••
          </Text>
        ) : (
          <AmountText amountKobo={balanceKobo} color="onBrand" />
        )}
      </View>
    </Touchable>
  );
}

function MissingBalance({ isLoading }: { isLoading: boolean }) {
  const { t } = useTranslation();
  return (
    <View style={styles.balance}>
      <Text variant="detail" color="onBrandSecondary">
        {t("home.balance")}
      </Text>
      <MissingAmount isLoading={isLoading} />
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xl },
  balance: { gap: 2 },
  label: { flexDirection: "row", alignItems: "center", gap: 6 },
  dots: { letterSpacing: 2 },
  // A fixed height keeps the card still when the balance is hidden.
  amount: { height: typography.amount.lineHeight },
});
