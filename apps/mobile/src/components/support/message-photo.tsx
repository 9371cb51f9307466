import { Image, type ImageSource } from "expo-image";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Button } from "@/components/ui/button";
import { Icon } from "@/components/ui/icon";
import { Sheet } from "@/components/ui/sheet";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { appConfig } from "@/lib/api/app-config";
import { getAuthorizationHeaders } from "@/lib/api/client";
import type { OutboxMessage, SupportMessage } from "@/lib/support/types";
import { radii, spacing, useTheme } from "@/lib/ui/theme";

const THUMBNAIL_WIDTH = 232;
const MIN_THUMBNAIL_HEIGHT = 120;
const MAX_THUMBNAIL_HEIGHT = 260;

function getPhotoSource(message: SupportMessage | OutboxMessage): ImageSource {
  if (!("id" in message)) return { uri: message.photo?.uri };
  return {
    uri: `${appConfig.apiUrl}/support/messages/${message.id}/photo`,
    headers: getAuthorizationHeaders(),
  };
}

function getThumbnailHeight({ width, height }: { width: number; height: number }): number {
  // The picker reports a size of 0 if the system does not provide one.
  const scaledHeight = (THUMBNAIL_WIDTH * height) / Math.max(width, 1);
  return Math.min(Math.max(scaledHeight, MIN_THUMBNAIL_HEIGHT), MAX_THUMBNAIL_HEIGHT);
}

export function MessagePhoto({ message }: { message: SupportMessage | OutboxMessage }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [isOpen, setIsOpen] = useState(false);
  const [hasFailed, setHasFailed] = useState(false);
  if (!message.photo) return null;

  // A disk cache would keep the photo after sign-out.
  const imageProps = { source: getPhotoSource(message), cachePolicy: "memory" } as const;
  const thumbnailStyle = [
    styles.thumbnail,
    { height: getThumbnailHeight(message.photo), backgroundColor: colors.surface },
  ];
  // Unlike a download, a local file that failed to decode fails again.
  if (hasFailed && !("id" in message)) {
    return (
      <View style={thumbnailStyle}>
        <Icon name="image" color="textSecondary" />
        <Text variant="caption" color="textSecondary">
          {t("support.photo.unreadable")}
        </Text>
      </View>
    );
  }
  return (
    <>
      <Touchable
        aria-label={t(hasFailed ? "support.photo.reload" : "support.photo.open")}
        onPress={() => (hasFailed ? setHasFailed(false) : setIsOpen(true))}
        style={thumbnailStyle}
      >
        <Icon name={hasFailed ? "refresh" : "image"} color="textSecondary" />
        {hasFailed ? (
          <Text variant="caption" color="textSecondary">
            {t("support.photo.reload")}
          </Text>
        ) : (
          <Image
            {...imageProps}
            accessibilityLabel={t("support.photo.title")}
            onError={() => setHasFailed(true)}
            style={StyleSheet.absoluteFill}
          />
        )}
      </Touchable>
      <Sheet
        isFullHeight
        isOpen={isOpen}
        title={t("support.photo.title")}
        onClose={() => setIsOpen(false)}
        footer={
          <Button variant="secondary" label={t("common.done")} onPress={() => setIsOpen(false)} />
        }
      >
        <Image
          {...imageProps}
          accessible
          accessibilityLabel={t("support.photo.label")}
          contentFit="contain"
          style={styles.fullSize}
        />
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  thumbnail: {
    minWidth: THUMBNAIL_WIDTH,
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.xs,
    margin: spacing.xs,
    overflow: "hidden",
    borderRadius: radii.card - spacing.xs,
  },
  fullSize: { flex: 1, marginBottom: spacing.lg },
});
