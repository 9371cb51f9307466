import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Banner } from "@/components/ui/banner";
import { ErrorText } from "@/components/ui/error-text";
import { IconButton } from "@/components/ui/icon-button";
import { Input } from "@/components/ui/input";
import { Text } from "@/components/ui/text";
import { useInputLimits } from "@/lib/queries/config";
import { canSendDraft, countCharacters, isDraftEmpty } from "@/lib/support/draft";
import type { Composer } from "@/lib/support/use-composer";
import { MAX_COMPACT_FONT_SCALE, radii, sizes, spacing, useTheme } from "@/lib/ui/theme";

import { DraftAttachments } from "./draft-attachments";

// The composer does not scroll, and shares a small screen with the keyboard.
const CAPTION_PROPS = { maxFontSizeMultiplier: MAX_COMPACT_FONT_SCALE };

export function MessageComposer({ composer }: { composer: Composer }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { maxMessageLength } = useInputLimits();
  const { draft } = composer;

  return (
    <View style={styles.composer}>
      {draft.savedDraft && (
        <Banner
          icon="edit"
          message={t("support.composer.savedDraft")}
          action={{ label: t("support.composer.openSavedDraft"), onPress: composer.switchDraft }}
        />
      )}
      {draft.topic === "transaction" && draft.body === "" && (
        <Text variant="label" color="textSecondary" {...CAPTION_PROPS} style={styles.prompt}>
          {t("support.composer.transactionPrompt")}
        </Text>
      )}
      <DraftAttachments composer={composer} />
      <ErrorText message={composer.photoError} {...CAPTION_PROPS} />
      <View style={styles.controls}>
        <IconButton
          icon="add"
          label={t("support.composer.add")}
          onPress={() => composer.setAttachmentStep("menu")}
        />
        <Input
          multiline
          aria-label={t("support.composer.label")}
          placeholder={t("support.composer.label")}
          value={draft.body}
          onChangeText={(body) => composer.updateDraft({ body })}
          style={[styles.input, { backgroundColor: colors.surface }]}
        />
        {!isDraftEmpty(draft) && (
          <IconButton
            variant="primary"
            icon="arrowUp"
            label={t("support.composer.send")}
            disabled={!canSendDraft(draft, maxMessageLength)}
            onPress={composer.sendDraft}
          />
        )}
      </View>
      {draft.body !== "" && (
        <CharacterCounter characterCount={countCharacters(draft.body)} limit={maxMessageLength} />
      )}
    </View>
  );
}

function CharacterCounter({ characterCount, limit }: { characterCount: number; limit: number }) {
  const { t } = useTranslation();
  const isTooLong = characterCount > limit;
  const values = { characterCount, limit };
  return (
    <View style={styles.counter}>
      {isTooLong && <ErrorText message={t("support.composer.tooLong")} {...CAPTION_PROPS} />}
      <Text
        isTabular
        variant="caption"
        color={isTooLong ? "danger" : "textSecondary"}
        aria-label={t("support.composer.counterLabel", values)}
        {...CAPTION_PROPS}
      >
        {t("support.composer.counter", values)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  composer: { gap: spacing.sm },
  prompt: { paddingHorizontal: spacing.xs },
  controls: { flexDirection: "row", alignItems: "flex-end", gap: spacing.sm },
  input: {
    minHeight: sizes.touchTarget,
    maxHeight: 128,
    paddingHorizontal: spacing.lg,
    // A multiline input on iOS has a default paddingTop that overrides paddingVertical.
    paddingTop: 11,
    paddingBottom: 11,
    borderRadius: radii.card,
  },
  counter: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "flex-end",
    columnGap: spacing.sm,
    marginTop: -spacing.xs,
    marginBottom: -spacing.sm,
    paddingRight: sizes.touchTarget + spacing.lg,
  },
});
