import { createCard, createUser, enterPin, expect, openApp, pressButton, test } from "./helpers";
import { enterPartialCardPin, submitSerial } from "./helpers/card-recovery";
import { readBalanceKobo } from "./helpers/payments";

test("a card with four unreadable digits funds the wallet", async ({ page }) => {
  const customer = await createUser();
  const { serial, cardPin } = await createCard({ valueKobo: 200_000 });
  await openApp(page, customer, "/fund");

  await pressButton(page, "Digits scratched off?");
  await submitSerial(page, serial);
  await enterPartialCardPin(page, `?${cardPin.slice(1, 7)}??${cardPin.slice(9, 15)}?`);
  await pressButton(page, "Continue");
  await enterPin(page, customer.transactionPin);

  await expect(page.getByText("Added to your wallet")).toBeVisible();
  expect(await readBalanceKobo(customer)).toBe(200_000);
});

test("wrong digits use one card entry attempt", async ({ page }) => {
  const customer = await createUser();
  const { serial } = await createCard({ valueKobo: 200_000 });
  await openApp(page, customer, "/fund/recover");

  await submitSerial(page, serial);
  await enterPartialCardPin(page, "111122223333????");
  await pressButton(page, "Continue");
  await enterPin(page, customer.transactionPin);

  await expect(page.getByText(/isn’t right.* 4 attempts left/)).toBeVisible();
});
