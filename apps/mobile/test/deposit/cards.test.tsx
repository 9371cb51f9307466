import { screen } from "@testing-library/react-native";

import {
  confirmDeposit,
  createDepositApi,
  enterCard,
  getDepositButton,
  renderCardsStep,
} from "@test/helpers/deposit-steps";
import { refuse } from "@test/helpers/fake-api";
import { buildTransaction } from "@test/helpers/fixtures";
import { findConfirmation } from "@test/helpers/payment-steps";
import { pressButton, setOnline } from "@test/helpers/render-app";

async function renderThreeCards() {
  const { api } = await renderCardsStep();
  await enterCard(10_000, "6604");
  await enterCard(5000, "1187");
  await enterCard(2000, "9032");
  return api;
}

test("the button shows the total of the cards", async () => {
  await renderThreeCards();

  expect(screen.getByRole("heading", { name: "3 cards" })).toBeVisible();
  expect(getDepositButton()).toHaveAccessibleName("Deposit ₦17,000.00");
});

test("several cards are sent in one request", async () => {
  const api = await renderThreeCards();

  await confirmDeposit();

  expect(api.getRequests("POST /deposits")).toMatchObject([
    {
      body: {
        cardPin: "0100004821096604",
        additionalCardPins: ["0050004821091187", "0020004821099032"],
      },
    },
  ]);
});

test("removing a card lowers the total", async () => {
  await renderThreeCards();

  await pressButton("Remove the card with PIN ending 1187");

  expect(getDepositButton()).toHaveAccessibleName("Deposit ₦12,000.00");
});

test("a duplicate card is named without a lookup", async () => {
  const api = await renderThreeCards();

  await enterCard(5000, "1187");

  expect(screen.getByText("You’ve already added the card with PIN ending 1187.")).toBeVisible();
  expect(api.getRequests("POST /cards/lookup")).toHaveLength(3);
});

test.each([
  ["CARD_INVALID", "That card PIN isn’t right."],
  ["CARD_USED", "This card has already been used"],
] as const)("after %s the other cards can still be deposited", async (code, expectedMessage) => {
  const api = await renderThreeCards();
  api.on("POST /cards/lookup", () => refuse(code));

  await enterCard(500, "4410");

  expect(screen.getByText(expectedMessage)).toBeVisible();
  expect(screen.getByLabelText("Card PIN")).toHaveDisplayValue("0005 0048 2109 4410");
  expect(screen.getByRole("button", { name: "Deposit ₦17,000.00" })).toBeEnabled();
});

describe("a card that was used after its lookup", () => {
  async function refuseSecondCard() {
    const api = await renderThreeCards();
    api.on("POST /deposits", () => refuse("CARD_USED", { cardIndex: 1 }));
    await confirmDeposit();
    return api;
  }

  test("is named in the confirmation", async () => {
    await refuseSecondCard();

    const confirmation = await findConfirmation();
    expect(
      confirmation.getByText("PIN ending 1187: This card has already been used"),
    ).toBeOnTheScreen();
  });

  test("is marked in the form", async () => {
    await refuseSecondCard();

    await pressButton("Go back");

    expect(screen.getByText("₦5,000.00 not included")).toBeVisible();
  });

  test("is left out of the next request", async () => {
    const api = await refuseSecondCard();
    await pressButton("Go back");

    await confirmDeposit();

    expect(api.getRequests("POST /deposits")[1].body).toMatchObject({
      cardPin: "0100004821096604",
      additionalCardPins: ["0020004821099032"],
    });
  });
});

test("a refusal that is about no card keeps every card", async () => {
  const api = await renderThreeCards();
  api.on("POST /deposits", () => refuse("BANK_UNAVAILABLE"));
  await confirmDeposit();

  await pressButton("Go back");

  expect(getDepositButton()).toHaveAccessibleName("Deposit ₦17,000.00");
});

test("Deposit is disabled offline", async () => {
  await renderThreeCards();

  await setOnline(false);

  expect(getDepositButton()).toBeDisabled();
});

test("the confirmation warns about the same deposit in the last five minutes", async () => {
  const api = createDepositApi();
  api.home.recentTransactions = [buildTransaction({ type: "card_deposit", amountKobo: 200_000 })];
  await renderCardsStep(api);
  await enterCard(2000);

  await pressButton("Deposit ₦2,000.00");

  expect(await screen.findByText(/^You already sent ₦2,000.00 to this recipient/)).toBeVisible();
});
