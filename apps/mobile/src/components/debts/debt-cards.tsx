import { type Href, router } from "expo-router";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AmountText } from "@/components/ui/amount-text";
import { Banner } from "@/components/ui/banner";
import { Card } from "@/components/ui/card";
import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { useIsLargeText } from "@/components/ui/use-is-large-text";
import {
  type Debt,
  describeAvailableCredit,
  getDebtLabel,
  getLimitUsage,
  isNearLimit,
  type LimitedDebt,
} from "@/lib/debts/presentation";
import { formatNaira } from "@/lib/formats/money";
import { usePinResetCapDeadline } from "@/lib/session/locks";
import { radii, spacing, useTheme } from "@/lib/ui/theme";

/** Decorative: the adjacent text states the same amounts. */
function LimitMeter(debt: LimitedDebt) {
  const { colors } = useTheme();
  const backgroundColor = isNearLimit(debt) ? colors.warning : colors.accent;
  return (
    <View aria-hidden style={[styles.track, { backgroundColor: colors.border }]}>
      <View style={[styles.bar, { width: `${100 * getLimitUsage(debt)}%`, backgroundColor }]} />
    </View>
  );
}

export function AgentDebtCard({ debt, creditorName }: { debt: Debt; creditorName: string }) {
  const hasPinResetCap = usePinResetCapDeadline() !== null;
  const isLargeText = useIsLargeText();
  return (
    <Touchable onPress={() => router.navigate("/debt")}>
      <Card style={styles.compactCard}>
        <View style={!isLargeText && styles.columns}>
          <Text variant="detail" weight="medium" style={!isLargeText && styles.fill}>
            {getDebtLabel("self", debt.balanceKobo, creditorName)}
          </Text>
          <View style={styles.columns}>
            <Text variant="row" weight="semibold" isTabular>
              {formatNaira(Math.abs(debt.balanceKobo))}
            </Text>
            <Icon name="chevronRight" size={16} color="textSecondary" />
          </View>
        </View>
        <LimitMeter {...debt} />
        <Text variant="caption" color="textSecondary">
          {describeAvailableCredit(debt, hasPinResetCap)}
        </Text>
      </Card>
    </Touchable>
  );
}

export function GroupDebtTiles({ agentsDebtKobo, debt }: { agentsDebtKobo: number; debt: Debt }) {
  const { t } = useTranslation();
  const amount = formatNaira(debt.availableKobo);
  return (
    <>
      <View style={styles.tiles}>
        <DebtTile
          label={t("debts.groupTotal")}
          balanceKobo={agentsDebtKobo}
          href="/debt?scope=agents"
        />
        <DebtTile
          label={getDebtLabel("self", debt.balanceKobo, t("common.appName"))}
          balanceKobo={debt.balanceKobo}
          href="/debt"
        />
      </View>
      {isNearLimit(debt) && (
        <Banner
          tone="warning"
          icon="limits"
          message={
            debt.availableKobo > 0 ? t("debts.groupNearLimit", { amount }) : t("debts.groupAtLimit")
          }
        />
      )}
    </>
  );
}

interface DebtTileProps {
  label: string;
  balanceKobo: number;
  href: Href;
}

function DebtTile({ label, balanceKobo, href }: DebtTileProps) {
  return (
    <Touchable onPress={() => router.navigate(href)} style={styles.tile}>
      <Card style={styles.compactCard}>
        <Text variant="caption" color="textSecondary">
          {label}
        </Text>
        <Text variant="headline">{formatNaira(Math.abs(balanceKobo))}</Text>
      </Card>
    </Touchable>
  );
}

export interface DebtSummaryProps {
  label: string;
  balanceKobo: number;
  /** Undefined for the total of several debts. */
  creditLimitKobo?: number;
}

export function DebtSummary({ label, balanceKobo, creditLimitKobo }: DebtSummaryProps) {
  const { t } = useTranslation();
  return (
    <Card accessible>
      <Text variant="detail" color="textSecondary">
        {label}
      </Text>
      <AmountText amountKobo={Math.abs(balanceKobo)} testID="debt-balance" />
      {creditLimitKobo !== undefined && (
        <>
          <LimitMeter balanceKobo={balanceKobo} creditLimitKobo={creditLimitKobo} />
          <Text variant="caption" color="textSecondary">
            {t("debts.limit.summary", { amount: formatNaira(creditLimitKobo) })}
          </Text>
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  columns: { flexDirection: "row", alignItems: "center", gap: spacing.xs },
  compactCard: { paddingVertical: spacing.md },
  tiles: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
  // A tile whose amount needs more than half the row moves to its own row.
  tile: { flexGrow: 1, minWidth: "48%" },
  track: { marginVertical: 10, overflow: "hidden", borderRadius: radii.capsule },
  bar: { height: 6, borderRadius: radii.capsule },
});
