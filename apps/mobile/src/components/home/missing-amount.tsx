import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Text } from "@/components/ui/text";
import { radii, typography, useTheme } from "@/lib/ui/theme";

/** Replaces a brand card's amount while it loads and after a failure. */
export function MissingAmount({ isLoading }: { isLoading: boolean }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <View style={styles.placeholder}>
      {isLoading ? (
        <View style={[styles.skeleton, { backgroundColor: colors.onBrand }]} />
      ) : (
        <Text variant="title" color="onBrand">
          {t("home.balanceUnavailable")}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  placeholder: { minHeight: typography.amount.lineHeight, justifyContent: "center" },
  skeleton: { width: 184, height: 36, borderRadius: radii.foil, opacity: 0.2 },
});
