import { screen } from "@testing-library/react-native";

import type { Transaction } from "@/lib/api/types";

import { buildTransaction } from "@test/helpers/fixtures";
import { pressButton, renderApp } from "@test/helpers/render-app";
import { createPaymentApi, submitPayment } from "@test/helpers/payment-steps";

async function openReceipt(overrides: Partial<Transaction>) {
  const transaction = buildTransaction({ amountKobo: 150_000, ...overrides });
  const api = createPaymentApi();
  api.on("GET /transactions/{id}", ({ pathParameters: { id } }) => ({ ...transaction, id }));
  await renderApp({ api, url: `/transaction/${transaction.id}` });
  return api;
}

test.each([
  ["transfer_wallet", "POST /transfers", { recipient: { phone: "+2348030000002" } }],
  ["transfer_bank", "POST /transfers", { recipient: { accountNumber: "0123456785" } }],
  ["airtime", "POST /airtime", { phone: "+2348030000001", network: "mtn" }],
  ["data", "POST /data", { phone: "+2348030000001", planCode: "mtn-3gb" }],
  ["bill", "POST /bills", { customerRef: "45012345678", planCode: "ikeja-prepaid" }],
] as const)(
  "a repeated %s needs only Continue and the PIN",
  async (type, route, expectedFields) => {
    const api = await openReceipt({ type });

    await pressButton("Pay again");

    expect(await submitPayment(api, route)).toMatchObject({
      ...expectedFields,
      amountKobo: 150_000,
    });
  },
);

test.each(["transfer_wallet", "transfer_bank", "airtime", "data", "bill"] as const)(
  "a %s repeated within five minutes is reported as a duplicate",
  async (type) => {
    await openReceipt({ type });
    await pressButton("Pay again");

    await pressButton("Continue");

    expect(await screen.findByText(/^You already sent ₦1,500.00/)).toBeOnTheScreen();
  },
);

test("a repeated plan says when its price has changed", async () => {
  await openReceipt({ type: "data", amountKobo: 120_000 });

  await pressButton("Pay again");

  const notice = "The price of 3 GB has changed from ₦1,200.00 to ₦1,500.00.";
  expect(await screen.findByText(notice)).toBeVisible();
});

test.each([
  ["transfer_bank", "Account number"],
  ["bill", "Choose your provider"],
] as const)("Change on a repeated %s opens the first step", async (type, expectedText) => {
  await openReceipt({ type });
  await pressButton("Pay again");

  await pressButton("Change");

  expect(await screen.findByText(expectedText)).toBeVisible();
});
