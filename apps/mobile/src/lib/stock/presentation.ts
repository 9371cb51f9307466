import type {
  AgentDetail,
  AgentSummary,
  Movement,
  SerialRange,
  StockItem,
  StockLevel,
} from "@/lib/agents/types";
import { groupDigits } from "@/lib/formats/digits";
import { formatNaira, formatNairaShort } from "@/lib/formats/money";
import { i18n } from "@/lib/text/i18n";

const SERIAL_PREFIX_LENGTH = 8;

export function countCards(levels: readonly StockLevel[]): number {
  return levels.reduce((total, { cardCount }) => total + cardCount, 0);
}

/** Serials have a fixed length, so their string order is their numeric order. */
export function findItemBySerial(
  items: readonly StockItem[],
  serial: string,
): StockItem | undefined {
  return items.find(({ serialRanges }) =>
    serialRanges.some((range) => range.firstSerial <= serial && serial <= range.lastSerial),
  );
}

/** Returns the leading digits that 1,000 consecutive serials share. */
function getSerialPrefix(serial: string): string {
  return serial.slice(0, SERIAL_PREFIX_LENGTH);
}

/** Lists the distinct prefixes of the first and last serial of each range. */
export function listSerialPrefixes(items: readonly StockItem[]): string[] {
  const ranges = items.flatMap(({ serialRanges }) => serialRanges);
  const serials = ranges.flatMap(({ firstSerial, lastSerial }) => [firstSerial, lastSerial]);
  return [...new Set(serials.map(getSerialPrefix))];
}

export function formatCardCount(count: number): string {
  return i18n.t("stock.cardCount", { count });
}

export function formatStockTotal(levels: readonly StockLevel[]): string {
  if (levels.length === 0) return i18n.t("stock.none");
  const valueKobo = levels.reduce(
    (total, level) => total + level.cardCount * level.denominationKobo,
    0,
  );
  return i18n.t("stock.total", {
    cardCount: formatCardCount(countCards(levels)),
    amount: formatNaira(valueKobo),
  });
}

/** Formats 50 cards of 50000 kobo as "50 × ₦500". */
export function formatCardsOfValue(quantity: number, denominationKobo: number): string {
  return i18n.t("stock.cardsOfValue", {
    quantity,
    denomination: formatNairaShort(denominationKobo),
  });
}

/** Counts the cards of `denominationKobo` if `agent` has that detail, and otherwise all cards. */
export function formatAgentStock(
  agent: AgentSummary | AgentDetail,
  denominationKobo?: number,
): string {
  if (denominationKobo === undefined || !("stockItems" in agent)) {
    return i18n.t("agents.group.inStock", { count: agent.stock.cardCount });
  }
  const items = agent.stockItems.filter((item) => item.denominationKobo === denominationKobo);
  const cards = formatCardsOfValue(countCards(items), denominationKobo);
  return i18n.t("stock.form.denominationInStock", { cards });
}

export function formatSerialRange(range: SerialRange): string {
  const firstSerial = groupDigits(range.firstSerial);
  if (range.cardCount === 1) return firstSerial;
  return i18n.t("stock.range", { firstSerial, lastSerial: groupDigits(range.lastSerial) });
}

/** Returns the labels of `movement` for its agent or for its super agent. */
export function describeMovement(movement: Movement, isAgent: boolean) {
  const { kind, agentName, superAgentName } = movement;
  const otherPartyName = isAgent ? superAgentName : (agentName ?? i18n.t("stock.unallocated"));
  const suffix = isAgent ? "ForAgent" : "";
  return {
    otherPartyName: isAgent && kind === "void" ? i18n.t("common.appName") : otherPartyName,
    status: i18n.t(`stock.${kind}.status${suffix}`),
    title: i18n.t(`stock.${kind}.completed${suffix}`, { name: otherPartyName }),
  };
}
