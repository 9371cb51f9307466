import { useBalanceVisibility } from "@/lib/balance-privacy";
import { useIsOnline } from "@/lib/connectivity";
import { getErrorMessage } from "@/lib/error-messages";
import { useConfig } from "@/lib/queries/config";
import { useWallet } from "@/lib/queries/home";

import { type AmountRange, calculateFee, predictRefusal, type WalletPaymentType } from "./limits";

export interface AmountCheck {
  /** The fee and the total are undefined without an amount, and until the fees have loaded. */
  feeKobo?: number;
  totalKobo?: number;
  /** For display: undefined while the balance is unknown or hidden. */
  balanceKobo?: number;
  errorMessage?: string;
  isPayable: boolean;
}

export function useAmountCheck(
  type: WalletPaymentType,
  amountKobo: number | undefined,
  range: AmountRange = {},
): AmountCheck {
  const { data: config, error: configError } = useConfig();
  const wallet = useWallet();
  const isOnline = useIsOnline();
  const balanceKobo = useBalanceVisibility().isHidden ? undefined : wallet?.balanceKobo;

  if (!config && configError) {
    return { balanceKobo, errorMessage: getErrorMessage(configError), isPayable: false };
  }
  if (!config || !amountKobo) return { balanceKobo, isPayable: false };

  const feeKobo = calculateFee(type, amountKobo, config);
  const refusal = predictRefusal({ ...range, type, amountKobo, config, wallet });
  return {
    feeKobo,
    totalKobo: amountKobo + feeKobo,
    balanceKobo,
    errorMessage: refusal ? getErrorMessage(refusal) : undefined,
    isPayable: isOnline && !refusal,
  };
}
