import { screen } from "@testing-library/react-native";

import type { User, Wallet } from "@/lib/api/types";

import {
  createDepositApi,
  enterCard,
  getDepositButton,
  renderCardsStep,
  SAVED_ACCOUNT_NAME,
} from "@test/helpers/deposit-steps";
import { refuse } from "@test/helpers/fake-api";
import { getTimestampAfter } from "@test/helpers/fixtures";
import { advanceTime, pressButton, renderApp } from "@test/helpers/render-app";

function renderDeposit({ user, wallet }: { user?: Partial<User>; wallet?: Partial<Wallet> }) {
  const api = createDepositApi();
  Object.assign(api.home.user, user);
  Object.assign(api.home.wallet, wallet);
  return renderApp({ api, url: "/deposit" });
}

test.each([
  ["pinLockedUntil", "Too many wrong PINs"],
  ["cardEntryLockedUntil", "Too many wrong card PINs"],
])("%s replaces the form with a countdown", async (field, expectedTitle) => {
  await renderDeposit({ user: { [field]: getTimestampAfter(600_000) } });

  expect(await screen.findByText(expectedTitle)).toBeVisible();
  expect(screen.getByText(/^(10:00|09:5\d)$/)).toBeVisible();
  expect(screen.queryByLabelText("Account number")).toBeNull();
});

test("a frozen wallet replaces the form", async () => {
  await renderDeposit({ wallet: { status: "frozen" } });

  expect(await screen.findByText("Your wallet is frozen")).toBeVisible();
  expect(screen.queryByLabelText("Account number")).toBeNull();
});

test("an exhausted daily limit replaces the form with its cap and its reset", async () => {
  await renderDeposit({ wallet: { remainingDailyLimitKobo: 0 } });

  const message = "You’ve used your ₦500,000.00 daily limit. It resets at midnight.";
  expect(await screen.findByText(message)).toBeVisible();
  expect(screen.queryByLabelText("Account number")).toBeNull();
});

test("a low daily limit shows before the account is chosen", async () => {
  await renderDeposit({ wallet: { remainingDailyLimitKobo: 300_000 } });

  expect(await screen.findByText(/^You have ₦3,000.00 left of your ₦500,000.00/)).toBeVisible();
});

test("the cap after a PIN reset shows before the account is chosen", async () => {
  await renderDeposit({
    user: { cappedUntil: getTimestampAfter(3_600_000) },
    wallet: { remainingDailyLimitKobo: 2_000_000 },
  });

  expect(await screen.findByText(/^Your PIN was reset, so your limit is ₦20,000.00/)).toBeVisible();
});

test("a total above the daily limit cannot be deposited", async () => {
  await renderDeposit({ wallet: { remainingDailyLimitKobo: 300_000 } });
  await pressButton(SAVED_ACCOUNT_NAME);

  await enterCard(5000);

  expect(screen.getByText("That’s ₦2,000.00 over your limit today. Remove a card.")).toBeVisible();
  expect(getDepositButton()).toBeDisabled();
});

test("a total of exactly ₦200,000 can be deposited", async () => {
  await renderCardsStep();

  await enterCard(150_000);
  await enterCard(50_000);

  expect(getDepositButton()).toBeEnabled();
});

test("a total above ₦200,000 cannot be deposited", async () => {
  await renderCardsStep();

  await enterCard(150_000);
  await enterCard(50_100);

  expect(screen.getByText("That’s over ₦200,000. Remove a card.")).toBeVisible();
  expect(getDepositButton()).toBeDisabled();
});

test("the tenth card removes the PIN field", async () => {
  await renderCardsStep();

  for (const digit of "0123456789") await enterCard(500, `000${digit}`);

  expect(screen.queryByLabelText("Card PIN")).toBeNull();
  expect(screen.getByRole("button", { name: "Deposit ₦5,000.00" })).toBeEnabled();
});

test("the cards stay in the form through a card entry lock", async () => {
  const { api } = await renderCardsStep();
  await enterCard(2000, "9032");
  const lockedUntil = getTimestampAfter(3000);
  api.on("POST /cards/lookup", () => refuse("CARD_ENTRY_LOCKED", { lockedUntil }));
  await enterCard(500);
  expect(getDepositButton()).toBeDisabled();

  await advanceTime(5000);

  expect(screen.getByLabelText("Card PIN")).toBeVisible();
  expect(screen.getByText("PIN ending 9032")).toBeVisible();
});
