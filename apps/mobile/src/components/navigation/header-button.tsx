import { useTranslation } from "react-i18next";
import { Platform, View } from "react-native";

import { IconButton } from "@/components/ui/icon-button";

interface HeaderButtonProps {
  action: "back" | "close";
  onPress(): void;
}

export function HeaderButton({ action, onPress }: HeaderButtonProps) {
  const { t } = useTranslation();
  return (
    <View testID="header-button">
      <IconButton
        icon={action === "back" ? "chevronLeft" : "close"}
        label={t(`common.${action}`)}
        // iOS draws its own background behind a header item.
        variant={Platform.OS === "ios" ? "plain" : "surface"}
        onPress={onPress}
      />
    </View>
  );
}
