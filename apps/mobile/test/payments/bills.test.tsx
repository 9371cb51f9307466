import { fireEvent, screen } from "@testing-library/react-native";

import { refuse } from "@test/helpers/fake-api";
import { BILLER_COUNTERPARTY, buildTransaction } from "@test/helpers/fixtures";
import { advanceTime, fillField, pressButton, renderApp } from "@test/helpers/render-app";
import { buildBeneficiary } from "@test/helpers/payment-fixtures";
import {
  createPaymentApi,
  enterTransactionPin,
  getContinueButton,
  PAYMENT_FIELDS,
  selectOption,
  selectTab,
  submitPayment,
} from "@test/helpers/payment-steps";

async function openElectricityBill(api = createPaymentApi()) {
  await renderApp({ api, url: "/bills" });
  await pressButton(/Ikeja Electric$/);
  await screen.findByLabelText("Amount");
  return api;
}

async function enterCustomerRef(label: string, text: string) {
  await fillField(label, text);
  await advanceTime(1000);
}

test("an electricity bill sends the meter type's plan and the entered amount", async () => {
  const api = await openElectricityBill();
  await selectTab("Postpaid");
  await enterCustomerRef("Meter number", "4501-2345-678");
  await fillField("Amount", "N3,500");

  expect(await submitPayment(api, "POST /bills")).toEqual({
    ...PAYMENT_FIELDS,
    billerCode: "ikeja-electric",
    planCode: "ikeja-postpaid",
    customerRef: "45012345678",
    amountKobo: 350_000,
  });
});

test("a TV bill sends the plan's price after one name lookup", async () => {
  const { api } = await renderApp({ api: createPaymentApi(), url: "/bills" });
  await selectOption("TV");
  await pressButton(/DStv$/);
  await enterCustomerRef("Smartcard number", "7023456781");
  await screen.findByText("Adaeze Etim");
  await selectOption(/^Yanga/);

  const body = await submitPayment(api, "POST /bills");

  expect(body).toMatchObject({ billerCode: "dstv", planCode: "dstv-yanga", amountKobo: 600_000 });
  expect(api.getRequests("POST /lookups/bill-customer")).toHaveLength(1);
});

test("a short number is looked up only after its field loses focus", async () => {
  const api = await openElectricityBill();
  await enterCustomerRef("Meter number", "450123");
  expect(api.getRequests("POST /lookups/bill-customer")).toEqual([]);

  await fireEvent(screen.getByLabelText("Meter number"), "blur");

  expect(await screen.findByText("Adaeze Etim")).toBeVisible();
});

test("editing a confirmed number removes its name at once", async () => {
  await openElectricityBill();
  await selectOption("₦1,000");
  await enterCustomerRef("Meter number", "45012345678");
  await screen.findByText("Adaeze Etim");

  await fillField("Meter number", "45012345679");

  expect(screen.queryByText("Adaeze Etim")).toBeNull();
  expect(getContinueButton()).toBeDisabled();
});

test("an unknown customer cannot be paid", async () => {
  const api = await openElectricityBill();
  api.on("POST /lookups/bill-customer", () => refuse("CUSTOMER_NOT_FOUND"));
  await selectOption("₦1,000");

  await enterCustomerRef("Meter number", "45012340000");

  expect(await screen.findByText(/^We couldn’t find this customer/)).toBeVisible();
  expect(getContinueButton()).toBeDisabled();
});

test("the customer's own minimum applies when it is above the biller's", async () => {
  const api = await openElectricityBill();
  api.on("POST /lookups/bill-customer", () => ({ customerName: "A ETIM", minimumKobo: 150_000 }));
  await selectOption("₦1,000");

  await enterCustomerRef("Meter number", "45012345678");

  expect(await screen.findByText("The minimum is ₦1,500.00")).toBeVisible();
  expect(getContinueButton()).toBeDisabled();
});

test("the customer's own maximum applies", async () => {
  const api = await openElectricityBill();
  api.on("POST /lookups/bill-customer", () => ({ customerName: "A ETIM", maximumKobo: 150_000 }));
  await selectOption("₦2,000");

  await enterCustomerRef("Meter number", "45012345678");

  expect(await screen.findByText("The maximum is ₦1,500.00 at a time")).toBeVisible();
  expect(getContinueButton()).toBeDisabled();
});

test("the customer's own price replaces the amount field", async () => {
  const api = await openElectricityBill();
  api.on("POST /lookups/bill-customer", () => ({ customerName: "A ETIM", priceKobo: 812_500 }));

  await enterCustomerRef("Meter number", "45012345678");

  expect(await submitPayment(api, "POST /bills")).toMatchObject({ amountKobo: 812_500 });
});

describe("a plan other than the one that was looked up", () => {
  async function selectSecondPlan() {
    const api = createPaymentApi();
    api.on("POST /lookups/bill-customer", () => ({ customerName: "A ETIM", priceKobo: 410_000 }));
    await renderApp({ api, url: "/bills/dstv?category=tv&customerRef=7023456781" });
    await selectOption(/^Yanga/);
    return api;
  }

  test("keeps the catalogue's price", async () => {
    const api = await selectSecondPlan();

    expect(await submitPayment(api, "POST /bills")).toMatchObject({ amountKobo: 600_000 });
  });

  test("can be paid at the customer's own price after PRICE_CHANGED", async () => {
    const api = await selectSecondPlan();
    api.on("POST /bills", ({ body }) =>
      body.amountKobo === 725_000
        ? buildTransaction({ type: "bill", amountKobo: 725_000 })
        : refuse("PRICE_CHANGED", { priceKobo: 725_000 }),
    );
    await pressButton("Continue");
    await enterTransactionPin();
    await pressButton("Go back");

    await pressButton("Continue");
    await enterTransactionPin();

    expect(await screen.findByTestId("receipt-amount")).toHaveTextContent("₦7,250.00");
  });
});

test("a saved meter fills its number and its meter type", async () => {
  const beneficiary = buildBeneficiary(
    { ...BILLER_COUNTERPARTY, planCode: "ikeja-postpaid" },
    "Shop",
  );
  await renderApp({ api: createPaymentApi([beneficiary]), url: "/bills" });

  await pressButton(/Shop.*45012345678/);

  expect(await screen.findByText("Adaeze Etim")).toBeVisible();
  expect(screen.getByLabelText("Meter number")).toHaveDisplayValue("45012345678");
  expect(screen.getByRole("tab", { name: "Postpaid" })).toBeSelected();
});

test("a saved meter fills the amount last paid", async () => {
  const api = createPaymentApi([buildBeneficiary(BILLER_COUNTERPARTY, "Shop")]);
  api.home.recentTransactions = [buildTransaction({ type: "bill", amountKobo: 750_000 })];
  await renderApp({ api, url: "/bills" });

  await pressButton(/Shop.*45012345678/);

  expect(await screen.findByLabelText("Amount")).toHaveDisplayValue("7,500");
});

test("a biller that has left the catalogue leads back to the list", async () => {
  await renderApp({ api: createPaymentApi(), url: "/bills/closed?category=electricity" });
  await screen.findByText("This provider is no longer available.");

  await pressButton("Choose your provider");

  expect(await screen.findByRole("button", { name: /Ikeja Electric$/ })).toBeVisible();
});

test("a long list of billers can be searched by abbreviation", async () => {
  const items = [
    { code: "aedc", name: "Abuja Electricity" },
    { code: "ekedc", name: "Eko Electricity" },
    { code: "eedc", name: "Enugu Electricity" },
    { code: "ibedc", name: "Ibadan Electricity" },
    { code: "ikedc", name: "Ikeja Electric" },
    { code: "kedco", name: "Kano Electricity" },
  ].map((biller) => ({ ...biller, category: "electricity" as const }));
  const api = createPaymentApi();
  api.on("GET /billers", () => ({ items }));
  await renderApp({ api, url: "/bills" });

  await fillField("Search providers", "IKEDC ");

  expect(screen.getByRole("button", { name: / Electric/ })).toHaveTextContent(/Ikeja Electric/);
});
