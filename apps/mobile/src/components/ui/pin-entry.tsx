import { useEffect, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View, type ViewProps } from "react-native";

import { useDevice } from "@/device/device-services";
import { useScreenCaptureBlock } from "@/device/use-screen-capture-block";
import { MAX_FIXED_AREA_FONT_SCALE, radii, spacing, useTheme } from "@/lib/ui/theme";

import type { ButtonAction } from "./button";
import { ErrorText } from "./error-text";
import { Keypad } from "./keypad";
import { Spinner } from "./spinner";
import { Text } from "./text";

const PIN_LENGTH = 4;
const PROMPT_TEXT_PROPS = {
  align: "center",
  maxFontSizeMultiplier: MAX_FIXED_AREA_FONT_SCALE,
} as const;

interface PinEntryProps {
  title?: string;
  error?: string;
  isSubmitting?: boolean;
  disabled?: boolean;
  action?: ButtonAction;
  /** Called on the fourth digit. The entry is then empty again. */
  onComplete(pin: string): void;
  style?: ViewProps["style"];
}

export function PinEntry({
  title,
  error,
  isSubmitting = false,
  disabled = false,
  action,
  onComplete,
  style,
}: PinEntryProps) {
  const { playHaptic } = useDevice();
  // A ref, so that two presses in one frame cannot both complete the same PIN.
  const pinRef = useRef("");
  const [enteredCount, setEnteredCount] = useState(0);
  const visibleError = enteredCount === 0 && !isSubmitting ? error : undefined;
  useScreenCaptureBlock();

  useEffect(() => {
    if (visibleError) playHaptic("error");
  }, [visibleError, playHaptic]);

  function updatePin(pin: string) {
    const isComplete = pin.length === PIN_LENGTH;
    pinRef.current = isComplete ? "" : pin;
    setEnteredCount(pinRef.current.length);
    if (isComplete) onComplete(pin);
  }

  return (
    <View style={style}>
      <View style={styles.prompt}>
        {title ? (
          <Text weight="medium" {...PROMPT_TEXT_PROPS}>
            {title}
          </Text>
        ) : null}
        <View style={styles.progress}>
          {isSubmitting ? (
            <Spinner />
          ) : (
            <PinDots enteredCount={enteredCount} hasError={Boolean(visibleError)} />
          )}
        </View>
        <View style={styles.error}>
          <ErrorText message={visibleError} {...PROMPT_TEXT_PROPS} />
        </View>
      </View>
      <Keypad
        action={action}
        disabled={disabled || isSubmitting}
        onKeyPress={(digit) => updatePin(pinRef.current + digit)}
        onDelete={() => updatePin(pinRef.current.slice(0, -1))}
      />
    </View>
  );
}

function PinDots({ enteredCount, hasError }: { enteredCount: number; hasError: boolean }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const filledStyle = { backgroundColor: colors.text, borderColor: colors.text };
  const emptyStyle = { borderColor: hasError ? colors.danger : colors.textSecondary };
  return (
    <View
      accessible
      role="status"
      aria-live="polite"
      aria-label={t("common.keypad.progress", { enteredCount, totalCount: PIN_LENGTH })}
      style={styles.dots}
    >
      {Array.from({ length: PIN_LENGTH }, (_, index) => (
        <View key={index} style={[styles.dot, index < enteredCount ? filledStyle : emptyStyle]} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  prompt: { flexGrow: 1, alignItems: "center", justifyContent: "center", gap: spacing.xs },
  progress: { height: 28, justifyContent: "center" },
  error: { minHeight: 18 },
  dots: { flexDirection: "row", gap: 18 },
  dot: { width: 14, height: 14, borderWidth: 1.5, borderRadius: radii.capsule },
});
