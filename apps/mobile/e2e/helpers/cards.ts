import type { Locator, Page } from "@playwright/test";

import { pressButton } from "./app";

/** Home's balance, which is also the button that hides it. */
export function getBalanceButton(page: Page): Locator {
  return page.getByRole("button", { name: /^Wallet balance/ });
}

export async function submitCardPin(page: Page, cardPin: string): Promise<void> {
  await page.getByRole("textbox", { name: "Card PIN" }).fill(cardPin);
  await pressButton(page, "Continue");
}

/** Enters the GTBank account that the fake provider names Babatunde Bello. */
export async function fillBankAccount(page: Page): Promise<void> {
  await page.getByRole("textbox", { name: "Account number" }).fill("0123456785");
  await pressButton(page, "GTBank");
}
