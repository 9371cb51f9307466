import { StyleSheet, View } from "react-native";

import { Text } from "@/components/ui/text";
import { formatRelativeDate, type LagosDate } from "@/lib/time/dates";
import { useClockValue } from "@/lib/time/use-clock-value";
import { spacing } from "@/lib/ui/theme";

import { MessageBubble } from "./message-bubble";
import { MessageCaption, type MessageCaptionProps } from "./message-caption";

export function MessageRow({ item, onEdit }: MessageCaptionProps) {
  const alignItems = item.status === "received" ? "flex-start" : "flex-end";
  const paddingBottom = item.hasCaption ? spacing.md : spacing.xs;
  return (
    <View style={[styles.row, { alignItems, paddingBottom }]}>
      {item.dateHeading && <DateHeading date={item.dateHeading} />}
      <MessageBubble item={item} />
      {item.hasCaption && <MessageCaption item={item} onEdit={onEdit} />}
    </View>
  );
}

function DateHeading({ date }: { date: LagosDate }) {
  const label = useClockValue(() => formatRelativeDate(date));
  return (
    <Text role="heading" variant="caption" color="textSecondary" style={styles.date}>
      {label}
    </Text>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.screen },
  date: { alignSelf: "center", paddingTop: spacing.sm, paddingBottom: spacing.md },
});
