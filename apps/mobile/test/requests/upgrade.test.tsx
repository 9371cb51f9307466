import AsyncStorage from "@react-native-async-storage/async-storage";
import { dehydrate, QueryClient } from "@tanstack/react-query";
import { screen } from "@testing-library/react-native";

import { migrateQueries } from "@/lib/queries/cache-migration";
import { createAgentApi } from "@test/helpers/agent-fixtures";
import { createFakeApi } from "@test/helpers/fake-api";
import { buildHome, buildTransaction, buildUser } from "@test/helpers/fixtures";
import { layOutList } from "@test/helpers/lists";
import { createPaymentApi } from "@test/helpers/payment-steps";
import { renderApp, setOnline } from "@test/helpers/render-app";

// These values are as release 1.0.0 stored them. They must not gain fields.
const USER = {
  id: "00000000-0000-4000-8000-000000000001",
  phone: "+2348030000001",
  fullName: "Amaka Obi",
  role: "customer",
  isProfileComplete: true,
  pinLockedUntil: null,
  cardEntryLockedUntil: null,
  createdAt: "2026-12-01T09:00:00Z",
} as const;
const DEPOSIT = {
  id: "deposit-1",
  reference: "reference-1",
  receiptNumber: "KD-7Q4M-X2PA",
  type: "card_deposit",
  status: "successful",
  isUnresolved: false,
  direction: "debit",
  amountKobo: 500_000,
  feeKobo: 0,
  counterparty: {
    kind: "bank",
    bankCode: "058",
    bankName: "GTBank",
    accountNumber: "0123456785",
    accountName: "MUSA BELLO",
  },
  narration: null,
  token: null,
  balanceAfterKobo: null,
  linkedTransactionId: null,
  version: 2,
  createdAt: "2027-01-07T09:00:00Z",
  completedAt: "2027-01-07T09:00:02Z",
} as const;
const WALLET = {
  balanceKobo: 120_000,
  status: "active",
  remainingDailyLimitKobo: 50_000_000,
  version: 1,
} as const;
const CONFIG = {
  bankTransferFeeTiers: [{ upToKobo: null, feeKobo: 1000 }],
  minAirtimeKobo: 5000,
  minTransferKobo: 10_000,
  maxPaymentKobo: 20_000_000,
  dailyLimitKobo: 50_000_000,
};

function buildSavedState() {
  const queryClient = new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } });
  queryClient.setQueryData(["home"], {
    user: USER,
    wallet: WALLET,
    recentTransactions: [DEPOSIT],
    unreadSupportCount: 0,
  });
  queryClient.setQueryData(["config"], CONFIG);
  queryClient.setQueryData(["transaction", DEPOSIT.id], DEPOSIT);
  queryClient.setQueryData(["transaction", "deposit-2"], {
    ...DEPOSIT,
    id: "deposit-2",
    narration: "Rent \u202E005",
  });
  queryClient.setQueryData(["transactionList", { scope: "wallet" }], {
    pages: [{ items: [DEPOSIT], nextCursor: null }],
    pageParams: [""],
  });
  queryClient.setQueryData(["agentOverview", "agentHome"], {
    salesToday: { saleDate: "2027-01-07", amountKobo: 0, cardCount: 0 },
    stockLevels: [],
    recentSales: [],
  });
  return dehydrate(queryClient);
}

describe("the query cache of release 1.0.0", () => {
  beforeEach(async () => {
    const cache = { buster: "1.0.0", timestamp: Date.now(), clientState: buildSavedState() };
    await AsyncStorage.setItem(
      `kaadi.user|https://api.kaadi.test|${USER.id}|queryCache`,
      JSON.stringify(cache),
    );
  });

  test("gains every field of today's Home", () => {
    const [homeQuery] = migrateQueries(buildSavedState().queries);

    expect(homeQuery.state.data).toEqual(
      buildHome({
        user: buildUser(USER),
        wallet: WALLET,
        recentTransactions: [buildTransaction({ ...DEPOSIT, verificationPath: "" })],
      }),
    );
  });

  test.each([
    ["/", "Musa Bello"],
    ["/transaction/deposit-1", "KD-7Q4M-X2PA"],
    ["/transaction/deposit-2", "Rent 005"],
  ])("opens %s offline", async (url, expectedText) => {
    await setOnline(false);

    await renderApp({ url });

    expect(await screen.findByText(expectedText)).toBeVisible();
  });

  test("opens the history offline", async () => {
    await setOnline(false);

    await renderApp({ url: "/transactions" });
    await layOutList("transaction-list");

    expect(await screen.findByText("Musa Bello")).toBeOnTheScreen();
  });

  test("does not break a payment form", async () => {
    await renderApp({ api: createPaymentApi(), url: "/airtime" });

    expect(await screen.findByText("₦50.00 to ₦200,000.00")).toBeVisible();
  });

  test("does not break an agent's Home", async () => {
    await renderApp({ api: createAgentApi() });

    expect(await screen.findByText("Recent sales")).toBeVisible();
  });
});

test("a payment that release 1.0.0 left unresolved is reported on Home", async () => {
  await AsyncStorage.setItem(
    `kaadi.unresolvedPayment|https://api.kaadi.test|${USER.id}`,
    '{"reference":"reference-1","expiresAt":"2027-01-07T09:02:00.000Z"}',
  );
  const api = createFakeApi();
  api.on("GET /transactions", () => ({ items: [buildTransaction(DEPOSIT)], nextCursor: null }));

  await renderApp({ api });

  expect(
    await screen.findByText(/^Your earlier payment of ₦5,000.00 .* went through/),
  ).toBeVisible();
  expect(api.getRequests("GET /transactions")[0].query).toEqual({ reference: "reference-1" });
});
