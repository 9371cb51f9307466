import { StyleSheet, View } from "react-native";

import { spacing } from "@/lib/ui/theme";

import { Text } from "./text";

interface HeadingProps {
  title: string;
  description?: string;
  align?: "center";
}

/** The instruction at the top of a form or sheet. */
export function Heading({ title, description, align }: HeadingProps) {
  return (
    <View style={styles.heading}>
      <Text role="heading" variant="title" align={align}>
        {title}
      </Text>
      {description ? (
        <Text variant="detail" color="textSecondary" align={align}>
          {description}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: spacing.xs },
});
