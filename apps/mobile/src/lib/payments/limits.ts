import { ApiError } from "@/lib/api/api-error";
import type { Config, Schemas, TransactionType, Wallet } from "@/lib/api/types";

export type WalletPaymentType = "transfer_wallet" | "transfer_bank" | "airtime" | "data" | "bill";

export interface AmountTerms {
  /** A biller's own bounds, which apply in addition to Kaadi's. */
  minimumKobo?: number | null;
  maximumKobo?: number | null;
  /** The highest amount that has no fee, for the resend of a failed deposit. */
  freeUpToKobo?: number;
}

export interface AmountCheckInput extends AmountTerms {
  type: WalletPaymentType;
  amountKobo: number;
  config: Config;
  wallet: Wallet | undefined;
  /** The end of the lower limit that follows a PIN reset. */
  cappedUntil?: string | null;
  /** Leaves the balance to the server, so that trying amounts reveals nothing without the PIN. */
  isBalanceLocked?: boolean;
}

function getPaymentRules(type: TransactionType, config: Config): Schemas["PaymentRules"] {
  const rules = config.paymentTypes.find((candidate) => candidate.type === type);
  if (!rules) throw new Error(`config.paymentTypes has no entry for type "${type}"`);
  return rules;
}

export function calculateFee(
  type: WalletPaymentType,
  amountKobo: number,
  config: Config,
  freeUpToKobo = 0,
): number {
  if (amountKobo <= freeUpToKobo) return 0;
  const { feeTiers } = getPaymentRules(type, config);
  return feeTiers.find(({ upToKobo }) => upToKobo === null || amountKobo <= upToKobo)?.feeKobo ?? 0;
}

export function getAmountBounds(type: TransactionType, config: Config, terms: AmountTerms) {
  const rules = getPaymentRules(type, config);
  return {
    minimumKobo: Math.max(rules.minimumKobo ?? 0, terms.minimumKobo ?? 0),
    maximumKobo: Math.min(rules.maximumKobo ?? Infinity, terms.maximumKobo ?? Infinity),
  };
}

export function createDailyLimitError(
  config: Config,
  remainingKobo: number,
  cappedUntil?: string | null,
): ApiError {
  const limitKobo = cappedUntil ? config.pinResetCapKobo : config.dailyLimitKobo;
  return new ApiError("DAILY_LIMIT_EXCEEDED", { limitKobo, remainingKobo, cappedUntil });
}

/** Returns the refusal that the server would give, so that it is shown before the PIN is asked. */
export function predictRefusal(input: AmountCheckInput): ApiError | null {
  const { type, amountKobo, config, wallet, cappedUntil } = input;
  const { minimumKobo, maximumKobo } = getAmountBounds(type, config, input);
  if (amountKobo < minimumKobo) {
    return new ApiError("AMOUNT_BELOW_MINIMUM", { limitKobo: minimumKobo });
  }
  if (amountKobo > maximumKobo) {
    return new ApiError("AMOUNT_ABOVE_MAXIMUM", { limitKobo: maximumKobo });
  }
  if (!wallet) return null;
  if (wallet.status === "frozen") return new ApiError("WALLET_FROZEN");
  if (amountKobo > wallet.remainingDailyLimitKobo) {
    return createDailyLimitError(config, wallet.remainingDailyLimitKobo, cappedUntil);
  }
  if (input.isBalanceLocked) return null;
  const totalKobo = amountKobo + calculateFee(type, amountKobo, config, input.freeUpToKobo);
  return totalKobo > wallet.balanceKobo ? new ApiError("INSUFFICIENT_BALANCE") : null;
}
