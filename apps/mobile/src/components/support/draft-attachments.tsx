import { Image } from "expo-image";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Chip } from "@/components/ui/chip";
import { Icon } from "@/components/ui/icon";
import { Touchable } from "@/components/ui/touchable";
import { describeSubject, NO_SUBJECT } from "@/lib/support/draft";
import type { Composer } from "@/lib/support/use-composer";
import { radii, sizes, spacing, useTheme } from "@/lib/ui/theme";

/** The photo and subject of the draft. Pressing one removes it. */
export function DraftAttachments({ composer: { draft, updateDraft } }: { composer: Composer }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const subject = describeSubject(draft);
  if (!subject && !draft.photo) return null;

  return (
    <View style={styles.attachments}>
      {draft.photo && (
        <Touchable
          aria-label={t("support.composer.removePhoto")}
          onPress={() => updateDraft({ photo: null })}
        >
          <Image
            accessibilityLabel={t("support.photo.title")}
            source={draft.photo.uri}
            cachePolicy="memory"
            style={styles.thumbnail}
          />
          <View
            style={[styles.badge, { backgroundColor: colors.text, borderColor: colors.background }]}
          >
            <Icon name="close" size={14} color="background" />
          </View>
        </Touchable>
      )}
      {subject && (
        <Chip
          icon={subject.icon}
          label={subject.detail ?? subject.label}
          trailingIcon="close"
          accessibilityLabel={t("support.composer.remove", {
            label: subject.detail ?? subject.label,
          })}
          onPress={() => updateDraft(NO_SUBJECT)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  attachments: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "flex-end",
    columnGap: spacing.lg,
    rowGap: spacing.xs,
  },
  thumbnail: { width: sizes.row, height: sizes.row, borderRadius: radii.foil },
  badge: {
    position: "absolute",
    top: -6,
    right: -8,
    padding: 3,
    borderWidth: 2,
    borderRadius: radii.capsule,
  },
});
