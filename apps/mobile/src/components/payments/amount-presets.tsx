import { useTranslation } from "react-i18next";

import { OptionGrid, OptionTile } from "@/components/ui/option-tile";
import { Text } from "@/components/ui/text";
import { useIsLargeText } from "@/components/ui/use-is-large-text";
import { formatNairaShort } from "@/lib/formats/money";
import { type AmountForm, formatAmountText } from "@/lib/payments/use-amount-form";
import { MAX_FIXED_AREA_FONT_SCALE } from "@/lib/ui/theme";

interface AmountPresetsProps {
  form: AmountForm;
  presetsKobo: number[];
  columnCount: number;
}

export function AmountPresets({ form, presetsKobo, columnCount }: AmountPresetsProps) {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  return (
    <OptionGrid label={t("payments.presets")}>
      {presetsKobo.map((presetKobo) => (
        <OptionTile
          key={presetKobo}
          label={formatNairaShort(presetKobo)}
          isSelected={presetKobo === form.amountKobo}
          columnCount={isLargeText ? 2 : columnCount}
          onSelect={() => form.setText(formatAmountText(presetKobo))}
        >
          <Text
            variant="label"
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_FIXED_AREA_FONT_SCALE}
            adjustsFontSizeToFit
          >
            {formatNairaShort(presetKobo)}
          </Text>
        </OptionTile>
      ))}
    </OptionGrid>
  );
}
