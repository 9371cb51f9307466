import { screen } from "@testing-library/react-native";

import { refuse } from "@test/helpers/fake-api";
import { PHONE_COUNTERPARTY } from "@test/helpers/fixtures";
import { advanceTime, fillField, pressButton, renderApp } from "@test/helpers/render-app";
import { buildBeneficiary } from "@test/helpers/payment-fixtures";
import {
  createPaymentApi,
  enterTransactionPin,
  getContinueButton,
  PAYMENT_FIELDS,
  selectOption,
  submitPayment,
} from "@test/helpers/payment-steps";

function openAirtime(api = createPaymentApi()) {
  return renderApp({ api, url: "/airtime" });
}

test("airtime goes to the user's own number by default", async () => {
  const { api } = await openAirtime();
  await selectOption("₦500");

  expect(await submitPayment(api, "POST /airtime")).toEqual({
    ...PAYMENT_FIELDS,
    phone: "+2348030000001",
    network: "mtn",
    amountKobo: 50_000,
  });
});

test.each([
  ["0802", "Airtel"],
  ["+234 (0) 805-000-0001", "Glo"],
  ["8090000001", "9mobile"],
])("the prefix of %p selects %s", async (text, expectedNetwork) => {
  await openAirtime();

  await fillField("Phone number", text);

  expect(screen.getByRole("radio", { name: expectedNetwork })).toBeChecked();
});

test("a selected network is kept when the last digit is corrected", async () => {
  const { api } = await openAirtime();
  await selectOption("Glo");
  await fillField("Phone number", "0803 000 000");
  await fillField("Phone number", "0803 000 0002");
  await fillField("Amount", "₦1,024.35");

  expect(await submitPayment(api, "POST /airtime")).toMatchObject({
    phone: "+2348030000002",
    network: "glo",
    amountKobo: 102_435,
  });
});

test("another network's prefix replaces the selected network", async () => {
  await openAirtime();
  await selectOption("Glo");

  await fillField("Phone number", "0802 000 0001");

  expect(screen.getByRole("radio", { name: "Airtel" })).toBeChecked();
});

test.each([
  ["0806 555 1234", "mtn"],
  ["0803 000 0008", "mtn"],
  ["0803 000 0007", "airtel"],
])("pasting %s over a Glo number buys airtime on %s", async (text, expectedNetwork) => {
  const recipient = { ...PHONE_COUNTERPARTY, phone: "+2348030000007", network: "airtel" } as const;
  const { api } = await openAirtime(createPaymentApi([buildBeneficiary(recipient)]));
  await fillField("Phone number", "0803 000 0009");
  await selectOption("Glo");
  await selectOption("₦500");

  await fillField("Phone number", text);

  expect(await submitPayment(api, "POST /airtime")).toMatchObject({ network: expectedNetwork });
});

test("deleting three digits discards the selected network", async () => {
  await openAirtime();
  await selectOption("Glo");

  for (const text of ["0803 000 000", "0803 000 00", "0803 000 0"]) {
    await fillField("Phone number", text);
  }

  expect(screen.getByRole("radio", { name: "MTN" })).toBeChecked();
});

test("a digit typed after a preset extends the amount", async () => {
  const { api } = await openAirtime();
  await selectOption("₦1,000");

  await fillField("Amount", "1,0000");

  expect(await submitPayment(api, "POST /airtime")).toMatchObject({ amountKobo: 1_000_000 });
});

test("a ported number uses the network of its last purchase", async () => {
  const recipient = { ...PHONE_COUNTERPARTY, phone: "+2348030000009", network: "glo" } as const;
  await openAirtime(createPaymentApi([buildBeneficiary(recipient, "Mum")]));

  await pressButton(/^Mum/);

  expect(screen.getByLabelText("Phone number")).toHaveDisplayValue("0803 000 0009");
  expect(screen.getByRole("radio", { name: "Glo" })).toBeChecked();
});

test("My number restores the user's own number", async () => {
  await openAirtime();
  await pressButton("Clear the number");

  await pressButton("My number");

  expect(screen.getByLabelText("Phone number")).toHaveDisplayValue("0803 000 0001");
});

test("one kobo below the minimum is refused before the PIN", async () => {
  await openAirtime();

  await fillField("Amount", "49.99");

  await advanceTime(1000);
  expect(screen.getByRole("alert")).toHaveTextContent("The minimum is ₦50.00");
  expect(getContinueButton()).toBeDisabled();
});

test.each([
  ["AMOUNT_BELOW_MINIMUM", "The smallest top-up on MTN is ₦100.00."],
  ["CUSTOMER_NOT_FOUND", "MTN couldn’t find 0803 000 0001. Check the number and the network."],
] as const)("the refusal %s names the network", async (code, expectedMessage) => {
  const { api } = await renderApp({ api: createPaymentApi(), url: "/airtime" });
  api.on("POST /airtime", () => refuse(code, { limitKobo: 10_000 }));
  await fillField("Amount", "50");

  await pressButton("Continue");
  await enterTransactionPin();

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
});
