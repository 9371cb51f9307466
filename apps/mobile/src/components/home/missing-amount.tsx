import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Skeleton } from "@/components/ui/skeleton";
import { Text } from "@/components/ui/text";
import { radii, typography } from "@/lib/theme";

/** Replaces a brand card's amount while it loads and after a failure. */
export function MissingAmount({ isLoading }: { isLoading: boolean }) {
  const { t } = useTranslation();
  return (
    <View style={[styles.placeholder, isLoading && styles.skeleton]}>
      {isLoading ? (
        <Skeleton width={184} height={36} radius={radii.foil} />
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
  skeleton: { opacity: 0.35 },
});
