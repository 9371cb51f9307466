import type { PropsWithChildren } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, StyleSheet, useWindowDimensions, View } from "react-native";

import { useDevice } from "@/device/device-services";
import { MAX_COMPACT_FONT_SCALE, opacities, radii, useTheme } from "@/lib/ui/theme";

import type { ButtonAction } from "./button";
import { Icon } from "./icon";
import { Text } from "./text";

const DIGIT_ROWS = ["123", "456", "789"];
const COMPACT_WINDOW_HEIGHT = 700;

interface KeypadProps {
  /** Receives a digit or ".". */
  onKeyPress(key: string): void;
  onDelete(): void;
  hasDecimalPoint?: boolean;
  /** A link in the bottom-left key, such as "Forgot PIN?". */
  action?: ButtonAction;
  disabled?: boolean;
}

export function Keypad({ onKeyPress, onDelete, hasDecimalPoint, action, disabled }: KeypadProps) {
  const { t } = useTranslation();

  function renderCharacterKey(character: string, label = character) {
    return (
      <Key key={character} label={label} disabled={disabled} onPress={() => onKeyPress(character)}>
        <Text
          weight="medium"
          maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
          style={styles.character}
        >
          {character}
        </Text>
      </Key>
    );
  }

  function renderCornerKey() {
    if (hasDecimalPoint) return renderCharacterKey(".", t("common.keypad.decimalPoint"));
    if (!action) return <View style={styles.key} />;
    return (
      <Key {...action} disabled={disabled}>
        <Text
          variant="label"
          color="accent"
          align="center"
          maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        >
          {action.label}
        </Text>
      </Key>
    );
  }

  return (
    <View style={disabled && { opacity: opacities.disabled }}>
      {DIGIT_ROWS.map((digits) => (
        <View key={digits} style={styles.row}>
          {[...digits].map((digit) => renderCharacterKey(digit))}
        </View>
      ))}
      <View style={styles.row}>
        {renderCornerKey()}
        {renderCharacterKey("0")}
        <Key label={t("common.keypad.delete")} disabled={disabled} onPress={onDelete}>
          <Icon name="backspace" size={26} />
        </Key>
      </View>
    </View>
  );
}

interface KeyProps extends ButtonAction, PropsWithChildren {
  disabled?: boolean;
}

function Key({ label, disabled, onPress, children }: KeyProps) {
  const { colors } = useTheme();
  const { playHaptic } = useDevice();
  const minHeight = useWindowDimensions().height < COMPACT_WINDOW_HEIGHT ? 46 : 58;
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={disabled}
      onPress={() => {
        playHaptic("selection");
        onPress();
      }}
      style={({ pressed }) => [
        styles.key,
        { minHeight },
        pressed && { backgroundColor: colors.surface },
      ]}
    >
      {children}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row" },
  key: { flex: 1, alignItems: "center", justifyContent: "center", borderRadius: radii.capsule },
  character: { fontSize: 26, lineHeight: 32 },
});
