import { fireEvent, screen } from "@testing-library/react-native";

import type { Transaction } from "@/lib/api/types";
import { failWithNetworkError, type FakeApi, neverRespond, refuse } from "@test/helpers/fake-api";
import { buildTransaction, buildWallet, getTimestampAfter } from "@test/helpers/fixtures";
import {
  createPaymentApi,
  enterTransactionPin,
  findConfirmation,
} from "@test/helpers/payment-steps";
import {
  advanceTime,
  emitLiveEvent,
  fillField,
  pressButton,
  renderApp,
  setOnline,
} from "@test/helpers/render-app";

const DEBITED_WALLET = buildWallet({ balanceKobo: 30_000, version: 2 });
const EARLIER_OUTCOME =
  /^Your earlier payment of ₦700.00 \(MTN airtime, 0803 000 0001\) went through/;

async function fillAirtimeForm(phone = "08030000001") {
  await fillField("Phone number", phone);
  await fillField("Amount", "700");
}

/** With ₦1,000, buys ₦700 of airtime and gets no response. */
async function loseAirtimeResponse() {
  const api = createPaymentApi();
  api.home.wallet = buildWallet({ balanceKobo: 100_000 });
  api.on("POST /airtime", failWithNetworkError);
  const app = await renderApp({ api, url: "/airtime" });
  await fillAirtimeForm();
  await pressButton("Continue");
  await enterTransactionPin();
  await screen.findByText("Checking your payment");
  const reference = String(api.getRequests("POST /airtime")[0].body.reference);
  return { ...app, payment: buildTransaction({ type: "airtime", amountKobo: 70_000, reference }) };
}

async function reconnectAndFind(api: FakeApi, payment: Transaction) {
  await setOnline(false);
  api.on("GET /transactions", () => ({ items: [payment], nextCursor: null }));
  await setOnline(true);
  await advanceTime(0);
}

describe("when the sheet is still open", () => {
  test("a live event opens the receipt", async () => {
    const { payment, getPathname } = await loseAirtimeResponse();

    await emitLiveEvent("transaction.updated", payment);

    expect(getPathname()).toBe(`/transaction/${payment.id}`);
  });

  test("the payment's own debit does not make the balance insufficient", async () => {
    await loseAirtimeResponse();

    await emitLiveEvent("wallet.updated", DEBITED_WALLET);

    expect(screen.queryByText("Insufficient balance", { includeHiddenElements: true })).toBeNull();
  });

  test("a retry subtracts the amount once", async () => {
    await loseAirtimeResponse();
    await emitLiveEvent("wallet.updated", DEBITED_WALLET);

    await pressButton("Try again");

    expect((await findConfirmation()).getByText("₦300.00")).toBeVisible();
  });

  test.each([
    ["PIN_LOCKED", 423, /^Too many wrong PINs\./],
    ["PROVIDER_UNAVAILABLE", 424, /^This service isn’t responding/],
    ["SERVICE_UNAVAILABLE", 503, /^Kaadi is busy/],
  ] as const)(
    "a retry that fails with %s shows the reason too",
    async (code, status, expectedReason) => {
      const { api } = await loseAirtimeResponse();
      api.on("POST /airtime", () => refuse(code, {}, status));

      await pressButton("Try again");
      await enterTransactionPin();

      expect(await screen.findByText(expectedReason)).toBeVisible();
      expect(screen.getByText("Checking your payment")).toBeVisible();
    },
  );
});

describe("when another payment has been started", () => {
  async function startSecondPayment() {
    const app = await loseAirtimeResponse();
    await pressButton("Close");
    await fillAirtimeForm("08030000002");
    return app;
  }

  test("the form names the earlier outcome and keeps its values", async () => {
    const { api, payment } = await startSecondPayment();

    await reconnectAndFind(api, payment);

    expect(screen.getByText(EARLIER_OUTCOME)).toBeVisible();
    expect(screen.getByLabelText("Phone number")).toHaveDisplayValue("0803 000 0002");
  });

  test("View opens the earlier receipt", async () => {
    const { api, payment, getPathname } = await startSecondPayment();
    await reconnectAndFind(api, payment);

    await pressButton("View");

    expect(getPathname()).toBe(`/transaction/${payment.id}`);
  });

  test("its sheet names the earlier outcome, and then sends the new payment", async () => {
    const { api, payment } = await startSecondPayment();
    await pressButton("Continue");
    await reconnectAndFind(api, payment);
    const confirmation = await findConfirmation();
    expect(confirmation.getByText(EARLIER_OUTCOME)).toBeVisible();

    await fireEvent.press(confirmation.getByRole("button", { name: "Continue" }));
    await enterTransactionPin();
    await advanceTime(0);

    const { body } = api.getRequests("POST /airtime")[1];
    expect(body.phone).toBe("+2348030000002");
    expect(body.reference).not.toBe(payment.reference);
  });
});

test("the banner says when the lookup gets no answer", async () => {
  const { api } = await loseAirtimeResponse();
  api.on("GET /transactions", neverRespond);
  await pressButton("Close");

  await advanceTime(20_000);

  expect(screen.getByText(/^Can’t check yet if your last payment went through/)).toBeVisible();
});

test("repeating a payment that has been pending for six minutes gives a warning", async () => {
  const api = createPaymentApi();
  const createdAt = getTimestampAfter(-360_000);
  api.home.recentTransactions = [
    buildTransaction({ type: "airtime", status: "pending", amountKobo: 70_000, createdAt }),
  ];
  await renderApp({ api, url: "/airtime" });
  await fillAirtimeForm();

  await pressButton("Continue");

  expect(
    await screen.findByText("Your last ₦700.00 to this recipient is still pending."),
  ).toBeVisible();
});
