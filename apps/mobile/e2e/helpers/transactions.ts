import { readFile } from "node:fs/promises";

import type { Locator, Page } from "@playwright/test";

import type { Transaction } from "@/lib/api/types";

import { createApiClient, readBody } from "./api";
import { openApp, pressButton } from "./app";
import { createCard, type TestUser } from "./dev-routes";

export const LONG_NAME = "Ọláolúwa Adébáyọ̀ Sa'adatu Ɗanjuma-Okafor";

/** Belongs to Chinedu Etim. */
const BANK_ACCOUNT = { bankCode: "058", accountNumber: "0123456789" };

function buildPaymentFields({ transactionPin }: TestUser, amountKobo: number) {
  return { reference: crypto.randomUUID(), transactionPin, amountKobo };
}

export function createAirtimePurchase(user: TestUser, amountKobo: number): Promise<Transaction> {
  const fields = buildPaymentFields(user, amountKobo);
  const body = { ...fields, phone: "08030000101", network: "mtn" } as const;
  return readBody(createApiClient(user).POST("/airtime", { body }));
}

export function createBankTransfer(user: TestUser, amountKobo: number): Promise<Transaction> {
  const recipient = { kind: "bank", ...BANK_ACCOUNT } as const;
  const body = { ...buildPaymentFields(user, amountKobo), recipient, narration: "School fees" };
  return readBody(createApiClient(user).POST("/transfers", { body }));
}

export function createWalletTransfer(
  sender: TestUser,
  { phone }: TestUser,
  amountKobo: number,
  narration?: string,
): Promise<Transaction> {
  const recipient = { kind: "wallet", phone } as const;
  const body = { ...buildPaymentFields(sender, amountKobo), recipient, narration };
  return readBody(createApiClient(sender).POST("/transfers", { body }));
}

export function createElectricityPurchase(
  user: TestUser,
  amountKobo: number,
): Promise<Transaction> {
  const meter = { billerCode: "ikedc", planCode: "ikedc-prepaid", customerRef: "45012345678" };
  const body = { ...buildPaymentFields(user, amountKobo), ...meter };
  return readBody(createApiClient(user).POST("/bills", { body }));
}

export async function createDeposit(user: TestUser, valueKobo: number): Promise<Transaction> {
  const { cardPin } = await createCard({ valueKobo });
  const body = { reference: crypto.randomUUID(), cardPin, ...BANK_ACCOUNT };
  return readBody(createApiClient(user).POST("/deposits", { body }));
}

export async function createSale(agent: TestUser, valueKobo: number): Promise<Transaction> {
  const { serial } = await createCard({ valueKobo, status: "allocated", agentId: agent.id });
  return sellCard(agent, serial);
}

export function sellCard(
  agent: TestUser,
  serial: string,
  transactionPin?: string,
): Promise<Transaction> {
  const body = { reference: crypto.randomUUID(), serial, transactionPin };
  return readBody(createApiClient(agent).POST("/agent/sales", { body }));
}

/** Opens the receipt as it appears at the end of a payment. */
export async function openReceipt(page: Page, user: TestUser, { id }: Transaction): Promise<void> {
  await openApp(page, user, `/transaction/${id}?isNew=true`);
  await page.getByTestId("receipt-amount").waitFor();
}

export function getTransactionRows(page: Page): Locator {
  return page.getByTestId("transaction-results").getByRole("button");
}

export async function readSharedFile(page: Page, methodLabel: string): Promise<Buffer> {
  await pressButton(page, "Share");
  return readDownload(page, methodLabel);
}

export async function readDownload(page: Page, buttonLabel: string): Promise<Buffer> {
  const download = page.waitForEvent("download");
  await pressButton(page, buttonLabel);
  return readFile(await (await download).path());
}

/** Replaces the app with a static document. */
export async function openHtml(page: Page, html: string): Promise<void> {
  await page.goto("about:blank");
  await page.setContent(html);
}
