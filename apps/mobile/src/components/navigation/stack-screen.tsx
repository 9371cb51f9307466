import { Stack } from "expo-router";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Screen, type ScreenProps } from "@/components/ui/screen";
import { spacing } from "@/lib/ui/theme";

interface StackScreenProps extends ScreenProps {
  title: string;
  actions?: ReactNode;
}

/** Takes the props of `TabScreen` and shows the title and actions in the native header. */
export function StackScreen({ title, actions, ...screenProps }: StackScreenProps) {
  const renderActions = () => (
    <View testID="header-button" style={styles.actions}>
      {actions}
    </View>
  );
  return (
    <>
      <Stack.Screen options={{ title, headerRight: actions ? renderActions : undefined }} />
      <Screen {...screenProps} />
    </>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: "row", gap: spacing.sm },
});
