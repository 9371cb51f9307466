import { ApiError } from "@/lib/api/api-error";
import type { Config, Wallet } from "@/lib/api/types";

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
}

export function calculateFee(type: WalletPaymentType, amountKobo: number, config: Config): number {
  if (type !== "transfer_bank") return 0;
  const tiers = config.bankTransferFeeTiers;
  return tiers.find(({ upToKobo }) => upToKobo === null || amountKobo <= upToKobo)?.feeKobo ?? 0;
}

function getMinimumKobo(type: WalletPaymentType, config: Config): number {
  if (type === "transfer_wallet" || type === "transfer_bank") return config.minTransferKobo;
  return type === "airtime" ? config.minAirtimeKobo : 0;
}

export function getAmountBounds(type: WalletPaymentType, config: Config, range: AmountRange) {
  return {
    minimumKobo: Math.max(getMinimumKobo(type, config), range.minimumKobo ?? 0),
    maximumKobo: Math.min(config.maxPaymentKobo, range.maximumKobo ?? Infinity),
  };
}

/** Returns the refusal that the server would give, so that it is shown before the PIN is asked. */
export function predictRefusal(input: AmountCheckInput): ApiError | null {
  const { type, amountKobo, config, wallet } = input;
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
    return new ApiError("DAILY_LIMIT_EXCEEDED", { remainingKobo: wallet.remainingDailyLimitKobo });
  }
  const totalKobo = amountKobo + calculateFee(type, amountKobo, config);
  return totalKobo > wallet.balanceKobo ? new ApiError("INSUFFICIENT_BALANCE") : null;
}
