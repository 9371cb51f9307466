import type { Page } from "@playwright/test";

import type { Wallet } from "@/lib/api/types";

import { createApiClient, readBody } from "./api";
import { enterPin, pressButton } from "./app";
import { fillBankAccount } from "./cards";
import type { TestUser } from "./dev-routes";
import { API_URL } from "./environment";

export async function fillField(page: Page, name: string, text: string): Promise<void> {
  await page.getByRole("textbox", { name }).fill(text);
}

export async function selectOption(page: Page, name: string | RegExp): Promise<void> {
  await page.getByRole("radio", { name, exact: true }).click();
}

/** Goes from Send's first screen to the amount of a transfer to Babatunde Bello. */
export async function selectBankRecipient(page: Page): Promise<void> {
  await page.getByRole("tab", { name: "To a bank account" }).click();
  await fillBankAccount(page);
  await pressButton(page, "Continue");
}

export async function openConfirmation(page: Page): Promise<void> {
  await pressButton(page, /^(Continue|Deposit ₦.+)$/);
  await page.getByRole("dialog", { name: "Confirm payment" }).waitFor();
}

export async function confirmPayment(page: Page, user: TestUser): Promise<void> {
  await openConfirmation(page);
  await enterPin(page, user.transactionPin);
}

export async function readBalanceKobo(user: TestUser): Promise<number> {
  return (await readBody(createApiClient(user).GET("/wallet"))).balanceKobo;
}

/** Changes the wallet in each response of GET /home. */
export async function overrideWallet(page: Page, changes: Partial<Wallet>): Promise<void> {
  await page.route(`${API_URL}/home`, async (route) => {
    const response = await route.fetch();
    const home = await response.json();
    await route.fulfill({ response, json: { ...home, wallet: { ...home.wallet, ...changes } } });
  });
}
