import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { radii, sizes, spacing, useTheme } from "@/lib/ui/theme";

import { Icon } from "./icon";
import { IconButton } from "./icon-button";
import { Input } from "./input";

interface SearchFieldProps {
  value: string;
  /** Also the accessibility label. */
  placeholder: string;
  autoFocus?: boolean;
  onChangeText(text: string): void;
}

export function SearchField(props: SearchFieldProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <View style={[styles.field, { backgroundColor: colors.surface }]}>
      <Icon name="search" size={20} color="textSecondary" />
      <Input
        role="searchbox"
        aria-label={props.placeholder}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        {...props}
        style={[styles.input, props.value === "" && styles.emptyInput]}
      />
      {props.value !== "" && (
        <IconButton
          icon="clear"
          variant="plain"
          label={t("common.clearSearch")}
          onPress={() => props.onChangeText("")}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
    paddingLeft: spacing.lg,
    borderRadius: radii.capsule,
  },
  input: { fontSize: 16 },
  emptyInput: { marginRight: spacing.lg },
});
