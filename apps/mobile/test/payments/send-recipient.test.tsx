import { fireEvent, screen } from "@testing-library/react-native";

import { refuse } from "@test/helpers/fake-api";
import { BANK_COUNTERPARTY, WALLET_COUNTERPARTY } from "@test/helpers/fixtures";
import { fillField, pressButton, renderApp, setOnline } from "@test/helpers/render-app";
import { buildBeneficiary } from "@test/helpers/payment-fixtures";
import { createPaymentApi, getContinueButton, selectTab } from "@test/helpers/payment-steps";

const INVALID_PHONE_MESSAGE = /^Enter a Nigerian mobile number/;

test.each(["8030000002", "+234 (0) 803-000-0002"])(
  "the phone %p shows the wallet user's name",
  async (text) => {
    const { api } = await renderApp({ api: createPaymentApi(), url: "/send" });

    await fillField("Phone number", text);

    expect(await screen.findByText("Tunde Adeyemi")).toBeVisible();
    expect(screen.getByLabelText("Phone number")).toHaveDisplayValue("0803 000 0002");
    expect(api.getRequests("POST /lookups/wallet")[0].body).toEqual({ phone: "+2348030000002" });
  },
);

test.each(["0803000000", "+44 7700 900123"])("the pasted phone %p is refused", async (text) => {
  const { api } = await renderApp({ api: createPaymentApi(), url: "/send" });

  await fillField("Phone number", text);

  expect(screen.getByText(INVALID_PHONE_MESSAGE)).toBeVisible();
  expect(api.getRequests("POST /lookups/wallet")).toEqual([]);
});

test("a partly typed phone has an error only after its field loses focus", async () => {
  await renderApp({ api: createPaymentApi(), url: "/send" });
  await fillField("Phone number", "0");
  await fillField("Phone number", "08");
  expect(screen.queryByText(INVALID_PHONE_MESSAGE)).toBeNull();

  await fireEvent(screen.getByLabelText("Phone number"), "blur");

  expect(screen.getByText(INVALID_PHONE_MESSAGE)).toBeVisible();
});

test.each([
  ["RECIPIENT_NOT_FOUND", "No Kaadi wallet uses this number."],
  ["RECIPIENT_IS_SELF", "That’s your own number."],
  ["RECIPIENT_FROZEN", "This wallet can’t receive money right now."],
] as const)("%s has its own message", async (code, expectedMessage) => {
  const api = createPaymentApi();
  api.on("POST /lookups/wallet", () => refuse(code));
  await renderApp({ api, url: "/send" });

  await fillField("Phone number", "0803 000 0002");

  expect(await screen.findByText(expectedMessage)).toBeVisible();
  expect(getContinueButton()).toBeDisabled();
});

test("editing a confirmed number disables Continue", async () => {
  await renderApp({ api: createPaymentApi(), url: "/send" });
  await fillField("Phone number", "0803 000 0002");
  await screen.findByText("Tunde Adeyemi");

  await fillField("Phone number", "0803 000 000");

  expect(getContinueButton()).toBeDisabled();
});

test("going offline disables Continue", async () => {
  await renderApp({ api: createPaymentApi(), url: "/send" });
  await fillField("Phone number", "0803 000 0002");
  await screen.findByText("Tunde Adeyemi");

  await setOnline(false);

  expect(getContinueButton()).toBeDisabled();
});

test("a recent recipient is shown with the wallet's current name, not the saved one", async () => {
  const beneficiary = buildBeneficiary({ ...WALLET_COUNTERPARTY, fullName: "Former Owner" });
  await renderApp({ api: createPaymentApi([beneficiary]), url: "/send" });

  await pressButton(/0803 000 0002/);

  expect(await screen.findByText("Tunde Adeyemi")).toBeVisible();
});

test("an unavailable bank's lookup can be retried from the amount screen", async () => {
  const api = createPaymentApi([buildBeneficiary(BANK_COUNTERPARTY, "Landlord")]);
  api.on("POST /lookups/bank-account", () => refuse("BANK_UNAVAILABLE"));
  await renderApp({ api, url: "/send" });
  await selectTab("To a bank account");
  await pressButton(/GTBank · 0123456785/);
  await screen.findByText(/^This bank isn’t responding/);
  api.on("POST /lookups/bank-account", () => BANK_COUNTERPARTY);

  await pressButton("Try again");

  expect(await screen.findByText("Musa Bello")).toBeVisible();
});
