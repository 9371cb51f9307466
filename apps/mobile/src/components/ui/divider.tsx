import { StyleSheet, View, type ViewProps } from "react-native";

import { useTheme } from "@/lib/ui/theme";

export function Divider({ style }: Pick<ViewProps, "style">) {
  const { colors } = useTheme();
  return (
    <View style={[{ height: StyleSheet.hairlineWidth, backgroundColor: colors.border }, style]} />
  );
}
