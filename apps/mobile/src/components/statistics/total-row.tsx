import { ListRow, type ListRowProps } from "@/components/ui/list-row";
import { Text } from "@/components/ui/text";
import { formatNaira } from "@/lib/formats/money";
import { formatPercentage } from "@/lib/statistics/figures";

interface TotalRowProps extends Pick<ListRowProps, "leading" | "hasDivider" | "onPress"> {
  label: string;
  countLabel: string;
  amountKobo: number;
  totalKobo: number;
}

export function TotalRow({ label, countLabel, amountKobo, totalKobo, ...rowProps }: TotalRowProps) {
  return (
    <ListRow
      {...rowProps}
      title={label}
      subtitle={countLabel}
      value={
        <>
          <Text variant="detail" weight="semibold" isTabular>
            {formatNaira(amountKobo)}
          </Text>
          <Text variant="caption" color="textSecondary">
            {formatPercentage(amountKobo, totalKobo)}
          </Text>
        </>
      }
      hasChevron={rowProps.onPress !== undefined}
    />
  );
}
