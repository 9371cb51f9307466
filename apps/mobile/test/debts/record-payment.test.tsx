import { screen } from "@testing-library/react-native";

import type { Remittance } from "@/lib/debts/requests";
import { createSuperAgentApi } from "@test/helpers/agent-fixtures";
import { failWithNetworkError } from "@test/helpers/fake-api";
import { enterPin, fillField, pressButton, renderApp } from "@test/helpers/render-app";

const ROUTE = "POST /superagent/remittances";
const FORM_URL = "/record-payment?agentId=agent-1";

const REMITTANCE: Remittance = {
  id: "remittance-1",
  reference: "reference-1",
  agentId: "agent-1",
  agentName: "Bisi Afolabi",
  amountKobo: 6_400_000,
  balanceAfterKobo: 0,
  createdAt: "2025-03-04T17:10:00Z",
  reversedAt: null,
  reversibleUntil: "2025-03-05T17:10:00Z",
};

function renderForm() {
  const api = createSuperAgentApi();
  api.on(ROUTE, () => REMITTANCE);
  api.on("GET /superagent/remittances", () => ({ items: [] }));
  return renderApp({ api, url: FORM_URL });
}

async function submitAmount(text: string) {
  await fillField("Amount received", text);
  await pressButton("Continue");
}

test("the whole debt is recorded with the PIN", async () => {
  const { api } = await renderForm();
  await pressButton("Everything owed · ₦64,000");
  await pressButton("Continue");

  await enterPin("2580");

  await screen.findByText("Payment recorded");
  expect(api.getRequests(ROUTE)[0].body).toEqual({
    reference: expect.any(String),
    expiresAt: expect.any(String),
    transactionPin: "2580",
    agentId: "agent-1",
    amountKobo: 6_400_000,
  });
});

test.each([
  ["N 4,000.50", "That leaves ₦59,999.50 to pay."],
  ["64000", "That clears everything they owed."],
  ["640,000", "That’s ₦576,000.00 more than was owed. It counts towards their next sales."],
])("the confirmation of %s shows the debt that results", async (text, expectedMessage) => {
  await renderForm();

  await submitAmount(text);

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
});

test.each([
  ["0", "Enter an amount."],
  ["-500", "The amount can’t be negative."],
  ["2,000,000,000", "That amount is too large."],
])("the amount %s gets its error", async (text, expectedMessage) => {
  await renderForm();

  await submitAmount(text);

  expect(screen.getByRole("alert")).toHaveTextContent(expectedMessage);
});

test("a payment with an unknown outcome blocks another after a restart", async () => {
  const { api, restart } = await renderForm();
  api.on(ROUTE, failWithNetworkError);
  await submitAmount("5000");
  await enterPin("2580");
  await screen.findByText("Checking your payment record");
  await restart(FORM_URL);

  await submitAmount("5000");

  expect(await screen.findByText("Checking your last payment record")).toBeOnTheScreen();
  expect(screen.queryByText("Enter your transaction PIN")).toBeNull();
});
