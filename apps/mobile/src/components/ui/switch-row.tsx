import { Switch } from "react-native";

import { useTheme } from "@/lib/ui/theme";

import { ListRow, type ListRowProps } from "./list-row";

interface SwitchRowProps extends Pick<ListRowProps, "title" | "subtitle" | "icon"> {
  value: boolean;
  onValueChange(value: boolean): void;
}

export function SwitchRow({ value, onValueChange, ...rowProps }: SwitchRowProps) {
  const { colors } = useTheme();
  return (
    <ListRow
      {...rowProps}
      trailing={
        <Switch
          accessibilityLabel={rowProps.title}
          value={value}
          onValueChange={onValueChange}
          hitSlop={10}
          trackColor={{ false: colors.textSecondary, true: colors.accent }}
          thumbColor={colors.onBrand}
        />
      }
    />
  );
}
