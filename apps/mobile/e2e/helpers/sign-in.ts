import { randomInt } from "node:crypto";

import type { Page } from "@playwright/test";

import { enterPin, pressButton } from "./app";
import { readOtpCode, type TestUser } from "./dev-routes";
import { runOperatorCommand } from "./operator";

export function generatePhone(): string {
  return `+234806${randomInt(1_000_000, 10_000_000)}`;
}

/** Goes from Welcome to the code screen and returns the code that the server sent. */
export async function requestOtpCode(page: Page, phone: string): Promise<string> {
  await page.getByLabel("Phone number").fill(phone.replace("+234", "0"));
  await pressButton(page, "Continue");
  await page.getByLabel("SMS code").waitFor();
  return readOtpCode(phone);
}

export async function openPinStep(page: Page, user: TestUser): Promise<void> {
  await page.getByLabel("SMS code").fill(await requestOtpCode(page, user.phone));
  await page.getByText("Enter your transaction PIN").waitFor();
}

export async function signInWithPin(page: Page, user: TestUser): Promise<void> {
  await openPinStep(page, user);
  await enterPin(page, user.transactionPin);
}

/** Starts on Forgot PIN, and uses a reset code that the operator issues. */
export async function resetPin(page: Page, user: TestUser, newPin: string): Promise<void> {
  const commandOutput = await runOperatorCommand("accounts", "issue-reset-code", user.phone);
  await pressButton(page, "I have a reset code");
  await page.getByLabel("Reset code").fill(commandOutput.split("\n")[0]);
  await enterPin(page, newPin);
  await enterPin(page, newPin);
}

/** Enters a wrong PIN for each of `expectedMessages` and waits for that message. */
export async function enterWrongPins(page: Page, expectedMessages: string[]): Promise<void> {
  for (const message of expectedMessages) {
    await enterPin(page, "9999");
    await page.getByText(message).waitFor();
  }
}

/** Enters a wrong code for each of `expectedMessages` and waits for that message. */
export async function enterWrongCodes(
  page: Page,
  otpCode: string,
  expectedMessages: string[],
): Promise<void> {
  for (const message of expectedMessages) {
    await page.getByLabel("SMS code").fill(otpCode === "000000" ? "111111" : "000000");
    await page.getByText(message).waitFor();
  }
}
