import { screen } from "@testing-library/react-native";

import { neverRespond, refuse } from "@test/helpers/fake-api";
import { buildWallet } from "@test/helpers/fixtures";
import { advanceTime, pressButton, renderApp, setOnline } from "@test/helpers/render-app";
import { buildPlan, PLANS } from "@test/helpers/payment-fixtures";
import {
  createPaymentApi,
  enterTransactionPin,
  getContinueButton,
  PAYMENT_FIELDS,
  selectOption,
  submitPayment,
} from "@test/helpers/payment-steps";

const PRICE_NOTICE = "The price of 3 GB has changed from ₦1,500.00 to ₦1,800.00.";
const REPRICED_PLANS = { items: [buildPlan({ priceKobo: 180_000 })] };

async function selectMonthlyPlan(api = createPaymentApi()) {
  await renderApp({ api, url: "/data" });
  await pressButton("Monthly");
  await selectOption("3 GB · 30 days, ₦1,500.00");
  return api;
}

test("a data purchase sends the plan with its displayed price", async () => {
  const api = await selectMonthlyPlan();

  expect(await submitPayment(api, "POST /data")).toEqual({
    ...PAYMENT_FIELDS,
    phone: "+2348030000001",
    network: "mtn",
    planCode: "mtn-3gb",
    amountKobo: 150_000,
  });
});

test("the plans of the shortest validity are shown first", async () => {
  await renderApp({ api: createPaymentApi(), url: "/data" });

  expect(await screen.findByRole("radio", { name: "1 GB · 1 day, ₦500.00" })).toBeVisible();
  expect(screen.queryByText("3 GB")).toBeNull();
});

test("changing the network lists its plans and clears the selection", async () => {
  await selectMonthlyPlan();

  await selectOption("Airtel");

  expect(await screen.findByText("4 GB")).toBeVisible();
  expect(screen.queryByText(/no longer available/)).toBeNull();
  expect(getContinueButton()).toBeDisabled();
});

test("a plan above the balance is refused before the PIN", async () => {
  const api = createPaymentApi();
  api.home.wallet = buildWallet({ balanceKobo: 149_999 });

  await selectMonthlyPlan(api);

  expect(screen.getByRole("alert")).toHaveTextContent("Insufficient balance");
  expect(getContinueButton()).toBeDisabled();
});

test("the payment after PRICE_CHANGED has the announced price", async () => {
  const api = await selectMonthlyPlan();
  api.on("GET /data/plans", () => REPRICED_PLANS);
  api.on("POST /data", () => refuse("PRICE_CHANGED", { priceKobo: 180_000 }));
  await pressButton("Continue");
  await enterTransactionPin();
  await pressButton("Go back");
  await screen.findByText(PRICE_NOTICE);

  await pressButton("Continue");
  await enterTransactionPin();

  await screen.findByText("No money was moved");
  const amountsKobo = api.getRequests("POST /data").map(({ body }) => body.amountKobo);
  expect(amountsKobo).toEqual([150_000, 180_000]);
});

test("a catalogue refresh does not change the price of an open confirmation", async () => {
  const api = await selectMonthlyPlan();
  await pressButton("Continue");
  api.on("GET /data/plans", () => REPRICED_PLANS);
  await setOnline(false);
  await advanceTime(600_001);
  await setOnline(true);
  await screen.findByText(PRICE_NOTICE);

  await enterTransactionPin();

  await screen.findByTestId("receipt-amount");
  expect(api.getRequests("POST /data")[0].body).toMatchObject({ amountKobo: 150_000 });
});

test("a withdrawn plan asks for another", async () => {
  const api = await selectMonthlyPlan();
  api.on("GET /data/plans", () => ({ items: [buildPlan({ code: "mtn-5gb", name: "5 GB" })] }));
  api.on("POST /data", () => refuse("PLAN_NOT_FOUND"));
  await pressButton("Continue");
  await enterTransactionPin();

  await pressButton("Go back");

  expect(
    await screen.findByText("That plan is no longer available. Choose another."),
  ).toBeVisible();
  expect(getContinueButton()).toBeDisabled();
});

test("plans show a skeleton while they load", async () => {
  const api = createPaymentApi();
  api.on("GET /data/plans", neverRespond);

  await renderApp({ api, url: "/data" });

  expect(await screen.findByLabelText("Loading")).toBeVisible();
});

test("plans that failed to load can be retried", async () => {
  const api = createPaymentApi();
  api.on("GET /data/plans", () => refuse("PROVIDER_UNAVAILABLE"));
  await renderApp({ api, url: "/data" });
  await screen.findByText("We couldn’t load the plans");
  api.on("GET /data/plans", () => ({ items: PLANS.mtn }));

  await pressButton("Try again");

  expect(await screen.findByText("1 GB")).toBeVisible();
});

test("a network without plans says so", async () => {
  await renderApp({ api: createPaymentApi(), url: "/data" });

  await selectOption("Glo");

  expect(await screen.findByText("Glo has no plans on sale right now.")).toBeVisible();
});
