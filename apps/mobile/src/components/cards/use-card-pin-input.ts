import type { InputProps } from "@/components/ui/input";
import { useScreenCaptureBlock } from "@/device/use-screen-capture-block";
import { applyMask, createDigitMask } from "@/lib/mask";
import type { CardPinForm } from "@/lib/payments/use-card-pin-form";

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
