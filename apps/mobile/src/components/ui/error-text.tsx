import { Text, type TextProps } from "./text";
import { useAnnouncement } from "./use-announcement";

interface ErrorTextProps extends Pick<TextProps, "align" | "maxFontSizeMultiplier" | "style"> {
  message: string | undefined;
}

export function ErrorText({ message, ...textProps }: ErrorTextProps) {
  useAnnouncement(message);
  if (!message) return null;
  return (
    <Text role="alert" variant="caption" weight="medium" color="danger" {...textProps}>
      {message}
    </Text>
  );
}
