// react-native-web reports a font scale of 1 and ignores the font scaling props. This module makes
// the browser's font size setting act as a phone's.
import { createContext, type PropsWithChildren, type ReactNode, use } from "react";
import {
  Dimensions,
  StyleSheet,
  Text,
  TextInput,
  type TextProps,
  useWindowDimensions,
} from "react-native";

const DEFAULT_BROWSER_FONT_SIZE = 16;

interface TextComponent {
  render(props: TextProps, ref: unknown): ReactNode;
}

const FontScaleContext = createContext(1);

function updateFontScale(): void {
  const rootFontSize = parseFloat(getComputedStyle(document.documentElement).fontSize);
  Dimensions.get("window").fontScale = rootFontSize / DEFAULT_BROWSER_FONT_SIZE;
}

function addFontScaling(component: TextComponent): void {
  const { render } = component;
  component.render = function ScaledText(props, ref) {
    const maxScale = props.allowFontScaling === false ? 1 : props.maxFontSizeMultiplier;
    const scale = Math.min(use(FontScaleContext), maxScale || Infinity);
    const { fontSize, lineHeight } = StyleSheet.flatten(props.style) ?? {};
    const scaledStyle = scale !== 1 && {
      fontSize: fontSize && fontSize * scale,
      lineHeight: lineHeight && lineHeight * scale,
    };
    // Nested text inherits its parent's limit.
    return (
      <FontScaleContext value={scale}>
        {render({ ...props, style: [props.style, scaledStyle] }, ref)}
      </FontScaleContext>
    );
  };
}

export function enableFontScaling(): void {
  updateFontScale();
  Dimensions.addEventListener("change", updateFontScale);
  // In react-native-web both are forwardRef objects, which React Native's types do not describe.
  for (const component of [Text, TextInput]) addFontScaling(component as unknown as TextComponent);
}

export function FontScaleProvider({ children }: PropsWithChildren) {
  return <FontScaleContext value={useWindowDimensions().fontScale}>{children}</FontScaleContext>;
}
