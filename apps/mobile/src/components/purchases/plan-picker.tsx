import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Banner } from "@/components/ui/banner";
import { Chip, ChipRow } from "@/components/ui/chip";
import { Field } from "@/components/ui/field";
import { OptionGrid, OptionTile } from "@/components/ui/option-tile";
import { Text } from "@/components/ui/text";
import { useIsLargeText } from "@/components/ui/use-is-large-text";
import { formatNaira } from "@/lib/formats/money";
import {
  describePlan,
  formatValidity,
  groupPlansByValidity,
  type Plan,
  type PlanGroup,
} from "@/lib/purchases/plans";
import type { PlanSelection } from "@/lib/purchases/use-plan-selection";
import { spacing } from "@/lib/ui/theme";

/** Shows one validity group at a time, starting with the group of the selected plan. */
export function PlanPicker({ plans, selection }: { plans: Plan[]; selection: PlanSelection }) {
  const { t } = useTranslation();
  const [groupName, setGroupName] = useState<PlanGroup["name"]>();
  const columnCount = useIsLargeText() ? 1 : 2;
  const groups = groupPlansByValidity(plans);
  const visibleGroup =
    groups.find(({ name }) => name === groupName) ??
    groups.find((group) => group.plans.some((plan) => plan === selection.plan)) ??
    groups[0];

  return (
    <Field label={t("purchases.plans.label")}>
      {selection.notice && <Banner tone="warning" message={selection.notice} />}
      {groups.length > 1 && (
        <ChipRow>
          {groups.map(({ name }) => (
            <Chip
              key={name}
              label={t(`purchases.plans.groups.${name}`)}
              isSelected={name === visibleGroup.name}
              onPress={() => setGroupName(name)}
            />
          ))}
        </ChipRow>
      )}
      <OptionGrid label={t("purchases.plans.label")}>
        {visibleGroup.plans.map((plan) => (
          <PlanTile key={plan.code} plan={plan} selection={selection} columnCount={columnCount} />
        ))}
      </OptionGrid>
    </Field>
  );
}

interface PlanTileProps {
  plan: Plan;
  selection: PlanSelection;
  columnCount: number;
}

function PlanTile({ plan, selection, columnCount }: PlanTileProps) {
  const { t } = useTranslation();
  const validity = formatValidity(plan);
  const price =
    plan.priceKobo === null ? t("purchases.plans.anyAmount") : formatNaira(plan.priceKobo);

  return (
    <OptionTile
      label={`${describePlan(plan)}, ${price}`}
      isSelected={plan === selection.plan}
      columnCount={columnCount}
      style={styles.tile}
      onSelect={() => selection.select(plan)}
    >
      <View>
        <Text variant="headline">{plan.name}</Text>
        {validity && (
          <Text variant="caption" color="textSecondary">
            {validity}
          </Text>
        )}
      </View>
      <Text
        variant="detail"
        weight="semibold"
        color="accent"
        isTabular
        numberOfLines={1}
        adjustsFontSizeToFit
      >
        {price}
      </Text>
    </OptionTile>
  );
}

const styles = StyleSheet.create({
  tile: {
    alignItems: "stretch",
    justifyContent: "space-between",
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.md,
  },
});
