import { View } from "react-native";

import { BalanceCaption } from "@/components/payments/balance-caption";
import { PaymentAction, type PaymentActionProps } from "@/components/payments/payment-action";
import { Text } from "@/components/ui/text";
import { formatNaira } from "@/lib/formats/money";
import { describePlan, type Plan } from "@/lib/purchases/plans";
import { MAX_FIXED_AREA_FONT_SCALE } from "@/lib/ui/theme";

interface PurchaseFooterProps extends PaymentActionProps {
  plan?: Plan;
}

/** A plan with a fixed price has no amount field, so its price and its error are shown here. */
export function PurchaseFooter({ check, plan, ...actionProps }: PurchaseFooterProps) {
  return (
    <>
      <View>
        {plan?.priceKobo ? (
          <Text variant="label" align="center" maxFontSizeMultiplier={MAX_FIXED_AREA_FONT_SCALE}>
            {`${describePlan(plan)} · ${formatNaira(plan.priceKobo)}`}
          </Text>
        ) : null}
        <BalanceCaption
          balanceKobo={check.balanceKobo}
          errorMessage={plan?.priceKobo ? check.errorMessage : undefined}
        />
      </View>
      <PaymentAction {...actionProps} check={check} />
    </>
  );
}
