import { ListRow, type ListRowProps } from "@/components/ui/list-row";
import { Text } from "@/components/ui/text";
import { formatNaira } from "@/lib/money";
import { formatPercentage } from "@/lib/statistics/figures";

interface TotalRowProps extends Pick<ListRowProps, "leading" | "hasDivider" | "onPress"> {
  label: string;
  countLabel: string;
  amountKobo: number;
  totalKobo: number;
}

export function TotalRow({ label, countLabel, amountKobo, totalKobo, ...rowProps }: TotalRowProps) {
  const amount = formatNaira(amountKobo);
  const percentage = formatPercentage(amountKobo, totalKobo);
  return (
    <ListRow
      {...rowProps}
      title={label}
      subtitle={countLabel}
      value={
        <>
          <Text variant="detail" weight="semibold" isTabular>
            {amount}
          </Text>
          <Text variant="caption" color="textSecondary">
            {percentage}
          </Text>
        </>
      }
      hasChevron={rowProps.onPress !== undefined}
      accessibilityLabel={[label, countLabel, amount, percentage].join(", ")}
    />
  );
}
