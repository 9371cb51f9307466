import type { InputProps } from "@/components/ui/input";
import { useScreenCaptureBlock } from "@/device/use-screen-capture-block";
import type { CardPinForm } from "@/lib/cards/use-card-pin-form";
import { applyMask, createDigitMask } from "@/lib/formats/mask";

export const CARD_PIN_PATTERN = "#### #### #### ####";

const CARD_PIN_MASK = createDigitMask(CARD_PIN_PATTERN);

/** Returns the props of a card PIN's text input, and blocks screen capture while it is mounted. */
export function useCardPinInput(form: CardPinForm) {
  useScreenCaptureBlock();
  return {
    value: applyMask(form.digits, CARD_PIN_MASK),
    onChangeText: form.setText,
    inputMode: "numeric",
    autoComplete: "off",
    autoCorrect: false,
  } satisfies InputProps;
}
