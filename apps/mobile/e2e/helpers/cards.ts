import type { Locator, Page } from "@playwright/test";

import { pressButton } from "./app";
import { createCard } from "./dev-routes";

/** Home's balance, which is also the button that hides it. */
export function getBalanceButton(page: Page): Locator {
  return page.getByRole("button", { name: /^Wallet balance/ });
}

/** Replaces the field's text, which starts the card's lookup. */
export async function fillCardPin(page: Page, cardPin: string): Promise<void> {
  const field = page.getByRole("textbox", { name: "Card PIN" });
  await field.clear();
  await field.fill(cardPin);
}

/** Opens Fund wallet's confirmation. */
export async function submitCardPin(page: Page, cardPin: string): Promise<void> {
  await fillCardPin(page, cardPin);
  await pressButton(page, "Continue");
}

/** Adds a new sold card to the open form, and returns its PIN. */
export async function addNewCard(page: Page, valueKobo: number): Promise<string> {
  const { cardPin } = await createCard({ valueKobo });
  await fillCardPin(page, cardPin);
  await page
    .getByText(`PIN ending ${cardPin.slice(-4)}`)
    .last()
    .waitFor();
  return cardPin;
}

/** Goes from Deposit's first screen to the cards of a deposit to Babatunde Bello. */
export async function selectDepositAccount(page: Page): Promise<void> {
  await fillBankAccount(page);
  await pressButton(page, "Continue");
}

export async function confirmDeposit(page: Page): Promise<void> {
  await pressButton(page, /^Deposit ₦/);
  await pressButton(page, "Confirm deposit");
}

/** Enters the GTBank account that the fake provider names Babatunde Bello. */
export async function fillBankAccount(page: Page): Promise<void> {
  await page.getByRole("textbox", { name: "Account number" }).fill("0123456785");
  await pressButton(page, "GTBank");
}
