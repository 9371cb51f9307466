import type { AgentDetail, Movement, SalesTotal, StockItem } from "@/lib/agents/types";
import type { Schemas } from "@/lib/api/types";
import { getToday } from "@/lib/time/dates";

import { createFakeApi } from "./fake-api";
import { buildUser } from "./fixtures";

export const FIRST_TEN_CARDS = {
  firstSerial: "270100000008",
  lastSerial: "270100000099",
  cardCount: 10,
};

const ITEM_500_NAIRA: StockItem = {
  denominationKobo: 50_000,
  cardCount: 1200,
  isLow: false,
  serialRanges: [{ firstSerial: "270100000008", lastSerial: "270100011997", cardCount: 1200 }],
};

const ITEM_5000_NAIRA: StockItem = {
  denominationKobo: 500_000,
  cardCount: 2,
  isLow: true,
  serialRanges: [{ firstSerial: "270100044188", lastSerial: "270100044196", cardCount: 2 }],
};

export const STOCK_ITEMS = [ITEM_500_NAIRA, ITEM_5000_NAIRA];

export function buildSalesTotal(overrides: Partial<SalesTotal> = {}): SalesTotal {
  return { saleDate: getToday(), cardCount: 14, amountKobo: 2_150_000, ...overrides };
}

type AgentHome = Schemas["AgentHomeResponse"];

export function buildAgentHome(overrides: Partial<AgentHome> = {}): AgentHome {
  return {
    salesToday: buildSalesTotal(),
    stockLevels: STOCK_ITEMS,
    recentSales: [],
    debt: { balanceKobo: 6_400_000, creditLimitKobo: 20_000_000, availableKobo: 13_600_000 },
    superAgent: { name: "Hauwa Yusuf", phone: "+2348030000003" },
    salesBlock: null,
    ...overrides,
  };
}

type SuperAgentHome = Schemas["SuperAgentHomeResponse"];

export function buildSuperAgentHome(overrides: Partial<SuperAgentHome> = {}): SuperAgentHome {
  return {
    salesToday: buildSalesTotal({ cardCount: 212, amountKobo: 34_800_000 }),
    stockLevels: STOCK_ITEMS,
    agentCount: 2,
    agentsDebtKobo: 61_250_000,
    debt: { balanceKobo: 90_400_000, creditLimitKobo: 500_000_000, availableKobo: 409_600_000 },
    ...overrides,
  };
}

export function buildAgent(overrides: Partial<AgentDetail> = {}): AgentDetail {
  return {
    id: "agent-1",
    name: "Bisi Afolabi",
    phone: "+2348030000005",
    isFrozen: false,
    isSuspended: false,
    debtKobo: 6_400_000,
    creditLimitKobo: 20_000_000,
    lastRemittanceAt: null,
    outlet: null,
    stock: { cardCount: 1202, isLow: false },
    stockItems: STOCK_ITEMS,
    salesToday: buildSalesTotal(),
    ...overrides,
  };
}

export function buildMovement(overrides: Partial<Movement> = {}): Movement {
  return {
    id: "movement-1",
    reference: "reference-1",
    kind: "allocation",
    agentId: "agent-1",
    agentName: "Bisi Afolabi",
    superAgentName: "Hauwa Yusuf",
    denominationKobo: 50_000,
    quantity: 10,
    serialRanges: [FIRST_TEN_CARDS],
    createdAt: new Date().toISOString(),
    ...overrides,
  };
}

export function createAgentApi() {
  const api = createFakeApi();
  api.home.user = buildUser({ id: "agent-1", role: "agent", fullName: "Bisi Afolabi" });
  api.on("GET /agent/home", () => buildAgentHome());
  api.on("GET /stock", () => ({ items: STOCK_ITEMS }));
  return api;
}

export function createSuperAgentApi() {
  const api = createFakeApi();
  const agents = [
    buildAgent(),
    buildAgent({ id: "agent-2", name: "Sani Danjuma", stock: { cardCount: 6, isLow: true } }),
  ];
  api.home.user = buildUser({ role: "super_agent", fullName: "Hauwa Yusuf" });
  api.on("GET /superagent/home", () => buildSuperAgentHome());
  api.on("GET /superagent/agents", ({ query }) => ({
    items: agents.filter(({ name }) => name.includes(query.search)),
    nextCursor: null,
  }));
  api.on("GET /superagent/agents/{id}", ({ pathParameters }) =>
    agents.find(({ id }) => id === pathParameters.id),
  );
  api.on("GET /stock/movements", () => ({ items: [], nextCursor: null }));
  api.on("GET /stock", () => ({ items: STOCK_ITEMS }));
  return api;
}
