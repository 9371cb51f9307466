import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import type { IconName } from "@/lib/ui/icons";
import { type ColorName, sizes, spacing } from "@/lib/ui/theme";

import { Divider } from "./divider";
import { Icon } from "./icon";
import { Text } from "./text";
import { Touchable, type TouchableProps } from "./touchable";
import { useIsLargeText } from "./use-is-large-text";

export interface ListRowProps extends Pick<
  TouchableProps,
  "onPress" | "onLongPress" | "disabled" | "role" | "aria-checked"
> {
  title: string;
  titleColor?: ColorName;
  subtitle?: string;
  /** The subtitle of a disabled row, which is then not dimmed, to keep it readable. */
  disabledReason?: string;
  icon?: IconName;
  leading?: ReactNode;
  /** Text at the end of the row. It moves under the title at large font scales. */
  value?: ReactNode;
  /** A control at the end of the row. */
  trailing?: ReactNode;
  /** Wraps the title and subtitle beside `value`, instead of truncating them. */
  wrapsText?: boolean;
  hasChevron?: boolean;
  hasDivider?: boolean;
  accessibilityLabel?: string;
}

export function ListRow({
  title,
  disabledReason,
  titleColor = disabledReason ? "textSecondary" : undefined,
  subtitle = disabledReason,
  icon,
  leading,
  value,
  trailing,
  wrapsText,
  hasChevron,
  hasDivider,
  accessibilityLabel,
  ...pressProps
}: ListRowProps) {
  const isMultiline = useIsLargeText() && Boolean(subtitle);
  const content = (
    <>
      {icon && <Icon name={icon} color={titleColor} />}
      {leading ? <View style={isMultiline && styles.topAligned}>{leading}</View> : null}
      <View style={styles.body}>
        <RowText
          title={title}
          titleColor={titleColor}
          subtitle={subtitle}
          value={value}
          wrapsText={wrapsText}
        />
        {trailing}
        {hasChevron && <Icon name="chevronRight" size={18} color="textSecondary" />}
        {hasDivider && <Divider style={styles.divider} />}
      </View>
    </>
  );
  if (!pressProps.onPress) {
    return (
      <View accessible={!trailing} aria-label={accessibilityLabel} role="group" style={styles.row}>
        {content}
      </View>
    );
  }
  return (
    <Touchable
      aria-label={accessibilityLabel}
      {...pressProps}
      style={[styles.row, disabledReason !== undefined && styles.opaque]}
    >
      {content}
    </Touchable>
  );
}

function RowText({ title, titleColor, subtitle, value, wrapsText }: ListRowProps) {
  const isLargeText = useIsLargeText();
  const lineCount = value && !isLargeText && !wrapsText ? 1 : undefined;
  return (
    <View style={[styles.text, !isLargeText && styles.columns]}>
      <View style={!isLargeText && styles.text}>
        <Text variant="row" color={titleColor} numberOfLines={lineCount}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" color="textSecondary" numberOfLines={lineCount}>
            {subtitle}
          </Text>
        ) : null}
      </View>
      {value ? (
        <View style={{ alignItems: isLargeText ? "flex-start" : "flex-end" }}>
          {typeof value === "string" ? (
            <Text variant="row" weight="semibold" isTabular>
              {value}
            </Text>
          ) : (
            value
          )}
        </View>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  body: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    minHeight: sizes.row,
    paddingVertical: spacing.sm,
  },
  opaque: { opacity: 1 },
  topAligned: { alignSelf: "flex-start", marginTop: spacing.sm },
  text: { flex: 1 },
  columns: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  // Extends through the padding of the enclosing screen or card.
  divider: { position: "absolute", left: 0, right: -spacing.screen, bottom: 0 },
});
