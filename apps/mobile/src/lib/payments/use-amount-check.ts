import type { Wallet } from "@/lib/api/types";
import { formatNaira } from "@/lib/formats/money";
import { useConfig } from "@/lib/queries/config";
import { useIsOnline } from "@/lib/queries/connectivity";
import { useWallet } from "@/lib/queries/home";
import { useUnresolvedRequest } from "@/lib/requests/tracker-provider";
import { useBalanceVisibility } from "@/lib/session/balance-privacy";
import { usePinResetCapDeadline } from "@/lib/session/locks";
import { getErrorMessage } from "@/lib/text/error-messages";
import { i18n } from "@/lib/text/i18n";

import {
  type AmountTerms,
  calculateFee,
  getAmountBounds,
  predictRefusal,
  type WalletPaymentType,
} from "./limits";

export interface AmountCheck {
  amountKobo?: number;
  /** The fee and the total are undefined without an amount, and until the fees have loaded. */
  feeKobo?: number;
  totalKobo?: number;
  /** For display: undefined while the balance is unknown or hidden. */
  balanceKobo?: number;
  limitsHint?: string;
  errorMessage?: string;
  isBelowMinimum?: boolean;
  isPayable: boolean;
}

/** Names the daily limit only when it is the stricter one. */
function formatLimitsHint(
  { minimumKobo, maximumKobo }: ReturnType<typeof getAmountBounds>,
  wallet: Wallet | undefined,
): string {
  const range = i18n.t(minimumKobo > 0 ? "payments.limits.range" : "payments.limits.maximum", {
    minimum: formatNaira(minimumKobo),
    maximum: formatNaira(maximumKobo),
  });
  if (!wallet || wallet.remainingDailyLimitKobo >= maximumKobo) return range;
  const remaining = formatNaira(wallet.remainingDailyLimitKobo);
  return i18n.t("payments.limits.remainingToday", { range, remaining });
}

export function useAmountCheck(
  type: WalletPaymentType,
  amountKobo: number | undefined,
  terms: AmountTerms = {},
): AmountCheck {
  const { data: config, error: configError } = useConfig();
  const wallet = useWallet();
  const cappedUntil = usePinResetCapDeadline();
  const isOnline = useIsOnline();
  // The balance may already include the payment that this form's sheet is still waiting for.
  const isAwaitingOutcome = useUnresolvedRequest("payment")?.resultListener !== undefined;
  const { isHidden, isLocked: isBalanceLocked } = useBalanceVisibility();
  const balanceKobo = isHidden ? undefined : wallet?.balanceKobo;

  if (!config) {
    const errorMessage = configError ? getErrorMessage(configError) : undefined;
    return { amountKobo, balanceKobo, errorMessage, isPayable: false };
  }
  const limitsHint = formatLimitsHint(getAmountBounds(type, config, terms), wallet);
  if (!amountKobo) return { balanceKobo, limitsHint, isPayable: false };

  const feeKobo = calculateFee(type, amountKobo, config, terms.freeUpToKobo);
  const refusal = predictRefusal({
    ...terms,
    type,
    amountKobo,
    config,
    wallet,
    cappedUntil,
    isBalanceLocked,
  });
  return {
    amountKobo,
    feeKobo,
    totalKobo: amountKobo + feeKobo,
    balanceKobo,
    limitsHint,
    errorMessage: refusal && !isAwaitingOutcome ? getErrorMessage(refusal) : undefined,
    isBelowMinimum: refusal?.code === "AMOUNT_BELOW_MINIMUM",
    isPayable: isOnline && !refusal,
  };
}
