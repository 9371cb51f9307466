import { type EnteredCard, sumCardValues } from "@/lib/cards/entered-cards";
import { formatNaira, formatNairaShort } from "@/lib/formats/money";
import { createDailyLimitError, getAmountBounds } from "@/lib/payments/limits";
import { useCachedConfig } from "@/lib/queries/config";
import { useWallet } from "@/lib/queries/home";
import { useLock, usePinResetCapDeadline } from "@/lib/session/locks";
import { getErrorMessage } from "@/lib/text/error-messages";
import { i18n } from "@/lib/text/i18n";

/** A reason why the server would refuse any deposit. */
export type DepositBlock =
  | { kind: "pin" | "cardEntry"; remainingSeconds: number }
  | { kind: "frozen" | "dailyLimit"; message: string };

export interface DepositLimits {
  block: DepositBlock | undefined;
  /** The most cards and the highest total of one deposit. */
  hint: string;
  /** Defined if the daily limit is stricter than the maximum of one deposit. */
  dailyLimitNotice: string | undefined;
  /** Why the total of the cards cannot be deposited. */
  errorMessage: string | undefined;
  isFull: boolean;
}

/** Uses cached data only, so that a limit shows before the form is filled in. */
export function useDepositLimits(cards: EnteredCard[]): DepositLimits {
  const config = useCachedConfig();
  const wallet = useWallet();
  const cappedUntil = usePinResetCapDeadline();
  const pinLockSeconds = useLock("pin");
  const cardLockSeconds = useLock("cardEntry");

  const { maxDepositCardCount } = config.inputLimits;
  const { maximumKobo } = getAmountBounds("card_deposit", config, {});
  const maximum = formatNairaShort(maximumKobo);
  const remainingKobo = wallet?.remainingDailyLimitKobo ?? config.dailyLimitKobo;
  const limitMessage = getErrorMessage(createDailyLimitError(config, remainingKobo, cappedUntil));
  const totalKobo = sumCardValues(cards);

  function getBlock(): DepositBlock | undefined {
    if (wallet?.status === "frozen") {
      return { kind: "frozen", message: i18n.t("deposit.blocks.frozen.message") };
    }
    if (pinLockSeconds > 0) return { kind: "pin", remainingSeconds: pinLockSeconds };
    if (cardLockSeconds > 0) return { kind: "cardEntry", remainingSeconds: cardLockSeconds };
    return remainingKobo === 0 ? { kind: "dailyLimit", message: limitMessage } : undefined;
  }

  function getTotalError(): string | undefined {
    if (totalKobo > maximumKobo) return i18n.t("deposit.aboveMaximum", { maximum });
    if (totalKobo <= remainingKobo) return undefined;
    return i18n.t("deposit.aboveLimit", { excess: formatNaira(totalKobo - remainingKobo) });
  }

  return {
    block: getBlock(),
    hint: i18n.t("deposit.limits", { count: maxDepositCardCount, maximum }),
    dailyLimitNotice: remainingKobo < maximumKobo ? limitMessage : undefined,
    errorMessage: getTotalError(),
    isFull: cards.length >= maxDepositCardCount || totalKobo >= maximumKobo,
  };
}
