import type { Schemas } from "@/lib/api/types";
import { groupDigits } from "@/lib/formats/digits";
import { formatNaira, formatNairaShort } from "@/lib/formats/money";
import { formatCardCount } from "@/lib/stock/presentation";
import { i18n } from "@/lib/text/i18n";
import { formatRelativeDate, formatRelativeDateTime, toLagosDate } from "@/lib/time/dates";

const NEAR_LIMIT_FRACTION = 0.8;

export type Debt = Schemas["DebtResponse"];
export type DebtEvent = Schemas["DebtEventResponse"];
export type LimitedDebt = Pick<Debt, "balanceKobo" | "creditLimitKobo">;

/** Who owes: the user, or one of the user's agents. */
type Debtor = "self" | "groupMember" | "namedGroupMember";

/** Labels the absolute value of `balanceKobo`, negative if prepaid. `name` is the other party. */
export function getDebtLabel(debtor: Debtor, balanceKobo: number, name = ""): string {
  return i18n.t(`debts.labels.${debtor}.${balanceKobo < 0 ? "prepaid" : "owed"}`, { name });
}

function getBalanceKind(balanceKobo: number): "owed" | "prepaid" | "zero" {
  if (balanceKobo === 0) return "zero";
  return balanceKobo > 0 ? "owed" : "prepaid";
}

/** Formats 9600000 as "Owes ₦96,000". */
export function formatAgentDebt(debtKobo: number): string {
  const amount = formatNairaShort(Math.abs(debtKobo));
  return i18n.t(`debts.agentDebt.${getBalanceKind(debtKobo)}`, { amount });
}

export function describeDebtAfterRemittance(debtKobo: number): string {
  const amount = formatNaira(Math.abs(debtKobo));
  return i18n.t(`debts.remittance.balanceAfter.${getBalanceKind(debtKobo)}`, { amount });
}

export function describeAvailableCredit(debt: Debt, hasPinResetCap: boolean): string {
  const { balanceKobo, creditLimitKobo, availableKobo } = debt;
  if (availableKobo === 0) return i18n.t("debts.available.none");
  const amount = formatNaira(availableKobo);
  const isOwnLimit = availableKobo >= creditLimitKobo - balanceKobo;
  if (isOwnLimit) return i18n.t("debts.available.own", { amount });
  return i18n.t(`debts.available.${hasPinResetCap ? "capped" : "group"}`, { amount });
}

/** Returns a fraction from 0 to 1. */
export function getLimitUsage({ balanceKobo, creditLimitKobo }: LimitedDebt): number {
  if (balanceKobo >= creditLimitKobo) return 1;
  return balanceKobo > 0 ? balanceKobo / creditLimitKobo : 0;
}

export function isNearLimit(debt: LimitedDebt): boolean {
  return getLimitUsage(debt) >= NEAR_LIMIT_FRACTION;
}

/** `creditorName` is undefined when the user is the creditor. */
export function getEventTitle({ kind, cardCount }: DebtEvent, creditorName?: string): string {
  if (kind === "remittance" && creditorName) {
    return i18n.t("debts.events.ownRemittance", { name: creditorName.split(" ")[0] });
  }
  return i18n.t(`debts.events.${kind}`, { cardCount: formatCardCount(cardCount) });
}

export function getEventDetail({ kind, createdAt, serial, reversedAt }: DebtEvent): string {
  const date = formatRelativeDate(toLagosDate(createdAt));
  if (kind === "sales") return date;
  if (serial) return `${date}\n${groupDigits(serial)}`;
  const time = formatRelativeDateTime(createdAt);
  return reversedAt ? i18n.t("debts.events.reversedAt", { time }) : time;
}
