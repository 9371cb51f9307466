import type { Page } from "@playwright/test";

import { pressButton } from "./app";

export async function submitSerial(page: Page, serial: string): Promise<void> {
  await page.getByLabel("Serial number").fill(serial);
  await page.getByRole("button", { name: "Continue" }).last().click();
}

/** Each "?" in `partialCardPin` is marked as unreadable. */
export async function enterPartialCardPin(page: Page, partialCardPin: string): Promise<void> {
  for (const digit of partialCardPin) await pressButton(page, digit === "?" ? "Can’t read" : digit);
}
