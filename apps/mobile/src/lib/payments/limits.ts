import { ApiError } from "@/lib/api/api-error";
import type { Config, Schemas, Wallet } from "@/lib/api/types";

export type WalletPaymentType = "transfer_wallet" | "transfer_bank" | "airtime" | "data" | "bill";

/** A biller's own bounds, which apply in addition to Kaadi's. */
export interface AmountRange {
  minimumKobo?: number | null;
  maximumKobo?: number | null;
}

export interface AmountCheckInput extends AmountRange {
  type: WalletPaymentType;
  amountKobo: number;
  config: Config;
  wallet: Wallet | undefined;
  /** The end of the lower limit that follows a PIN reset. */
  cappedUntil?: string | null;
}

function getPaymentRules(type: WalletPaymentType, config: Config): Schemas["PaymentRules"] {
  const rules = config.paymentTypes.find((candidate) => candidate.type === type);
  if (!rules) throw new Error(`config.paymentTypes has no entry for type "${type}"`);
  return rules;
}

export function calculateFee(type: WalletPaymentType, amountKobo: number, config: Config): number {
  const { feeTiers } = getPaymentRules(type, config);
  return feeTiers.find(({ upToKobo }) => upToKobo === null || amountKobo <= upToKobo)?.feeKobo ?? 0;
}

export function getAmountBounds(type: WalletPaymentType, config: Config, range: AmountRange) {
  const rules = getPaymentRules(type, config);
  return {
    minimumKobo: Math.max(rules.minimumKobo ?? 0, range.minimumKobo ?? 0),
    maximumKobo: Math.min(rules.maximumKobo ?? Infinity, range.maximumKobo ?? Infinity),
  };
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
    return new ApiError("DAILY_LIMIT_EXCEEDED", {
      remainingKobo: wallet.remainingDailyLimitKobo,
      cappedUntil,
    });
  }
  const totalKobo = amountKobo + calculateFee(type, amountKobo, config);
  return totalKobo > wallet.balanceKobo ? new ApiError("INSUFFICIENT_BALANCE") : null;
}
