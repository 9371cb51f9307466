import type { UseQueryResult } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, StyleSheet, View } from "react-native";

import { Banner } from "@/components/ui/banner";
import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { useAnnouncement } from "@/components/ui/use-announcement";
import { hasErrorCode } from "@/lib/api/api-error";
import { getErrorMessage } from "@/lib/text/error-messages";
import { MAX_CONTROL_FONT_SCALE, radii, sizes, spacing, useTheme } from "@/lib/ui/theme";

/** Refusals that only different input can change. */
const INPUT_ERROR_CODES = [
  "ACCOUNT_NOT_FOUND",
  "ALREADY_AGENT",
  "ALREADY_INVITED",
  "CUSTOMER_NOT_FOUND",
  "RECIPIENT_FROZEN",
  "RECIPIENT_IS_SELF",
  "RECIPIENT_NOT_FOUND",
  "VALIDATION_FAILED",
] as const;

interface LookupStatusProps {
  query: UseQueryResult<unknown>;
  name: string | undefined;
  /** Fills the row before the lookup starts, so that the controls below it do not move. */
  placeholder?: string;
}

/** The result of a name lookup, or its progress or error. */
export function LookupStatus({ query, name, placeholder }: LookupStatusProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  useAnnouncement(name);

  if (name) {
    return (
      <View style={[styles.status, { backgroundColor: colors.accentSurface }]}>
        <Icon name="checkCircle" size={20} color="accent" />
        <Text
          variant="row"
          weight="semibold"
          color="accent"
          maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
          style={styles.text}
        >
          {name}
        </Text>
      </View>
    );
  }
  if (query.isFetching) {
    return (
      <View style={[styles.status, { backgroundColor: colors.surface }]}>
        <ActivityIndicator aria-hidden color={colors.textSecondary} />
        <Text variant="label" color="textSecondary" style={styles.text}>
          {t("payments.lookup.checking")}
        </Text>
      </View>
    );
  }
  if (query.isPaused) return <Banner icon="clock" message={t("payments.lookup.offline")} />;
  if (!query.error) return placeholder ? <Banner icon="person" message={placeholder} /> : null;

  const retryAction = { label: t("common.tryAgain"), onPress: () => void query.refetch() };
  return (
    <Banner
      tone="danger"
      message={getErrorMessage(query.error)}
      action={hasErrorCode(query.error, ...INPUT_ERROR_CODES) ? undefined : retryAction}
    />
  );
}

const styles = StyleSheet.create({
  status: {
    flexDirection: "row",
    alignItems: "center",
    gap: 10,
    minHeight: sizes.touchTarget,
    paddingHorizontal: 14,
    borderRadius: radii.banner,
  },
  text: { flex: 1, paddingVertical: spacing.sm },
});
