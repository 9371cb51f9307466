import type { Transaction } from "@/lib/api/types";

import {
  API_URL,
  captureScreen,
  createUser,
  openApp,
  pressButton,
  setProviderMode,
  test,
} from "../helpers";
import { captureRequestStates } from "../helpers/request-states";
import {
  createAirtimePurchase,
  createBankTransfer,
  createDeposit,
  createElectricityPurchase,
  createSale,
  createWalletTransfer,
  LONG_NAME,
  openHtml,
  openReceipt,
  readSharedFile,
} from "../helpers/transactions";

const OUTCOMES = [
  ["transfer", createBankTransfer, "successful"],
  ["pending", createBankTransfer, "pending"],
  ["reversed", createAirtimePurchase, "failed"],
  ["deposit", createDeposit, "successful"],
  ["failed-deposit", createDeposit, "failed"],
  ["token", createElectricityPurchase, "successful"],
] as const;

for (const [name, createPayment, mode] of OUTCOMES) {
  test(`Receipt: ${name}`, async ({ page }) => {
    const user = await createUser({ balanceKobo: 2_435_000 });
    await setProviderMode(user, mode);
    await openReceipt(page, user, await createPayment(user, 200_000));
    await captureScreen(page, `receipt-${name}`);
  });
}

test("Receipt: long name and large balance", async ({ page }) => {
  const sender = await createUser({ fullName: LONG_NAME, balanceKobo: 20_000_000 });
  const recipient = await createUser({ balanceKobo: 979_999_999 });
  await createWalletTransfer(sender, recipient, 20_000_000, "Balance for forty bags of Ofada rice");
  await openApp(page, recipient, "/transactions");
  await pressButton(page, new RegExp(LONG_NAME));
  await captureScreen(page, "receipt-long-name");
});

test("Receipt: awaiting its token", async ({ page }) => {
  const user = await createUser({ balanceKobo: 2_435_000 });
  const bill = await createElectricityPurchase(user, 300_000);
  const json: Transaction = { ...bill, token: null, isUnresolved: true };
  await page.route(`${API_URL}/transactions/${bill.id}`, (route) => route.fulfill({ json }));
  await openReceipt(page, user, bill);
  await captureScreen(page, "receipt-awaiting-token");
});

test("Receipt: card sale", async ({ page }) => {
  const agent = await createUser({ role: "agent" });
  await openApp(page, agent, `/transaction/${(await createSale(agent, 50_000)).id}`);
  await page.getByText("Scratch card sold").waitFor();
  await captureScreen(page, "receipt-sale");
});

test("Receipt: sharing, then offline", async ({ page, context }) => {
  const user = await createUser({ balanceKobo: 2_435_000 });
  await openReceipt(page, user, await createBankTransfer(user, 1_200_000));
  await pressButton(page, "Share");
  await captureScreen(page, "receipt-share");

  await context.setOffline(true);
  await pressButton(page, "Copy as text");
  await captureScreen(page, "receipt-share-offline-copied");

  await page.keyboard.press("Escape");
  await captureScreen(page, "receipt-offline");
});

test("Receipt: the document printed as a PDF", async ({ page }) => {
  const user = await createUser({ fullName: LONG_NAME, balanceKobo: 2_435_000 });
  await openReceipt(page, user, await createElectricityPurchase(user, 300_000));
  await openHtml(page, (await readSharedFile(page, "Share as PDF")).toString());
  await captureScreen(page, "receipt-pdf");
});

test("Receipt: the image drawn by the server", async ({ page }) => {
  const user = await createUser({ fullName: LONG_NAME, balanceKobo: 999_999_999 });
  await setProviderMode(user, "pending");
  await openReceipt(page, user, await createBankTransfer(user, 20_000_000));
  const image = await readSharedFile(page, "Share as image");
  const source = `data:image/png;base64,${image.toString("base64")}`;
  await openHtml(
    page,
    `<html lang="en"><title>Receipt</title><img alt="Receipt" width="100%" src="${source}">`,
  );
  await captureScreen(page, "receipt-image");
});

for (const mode of ["successful", "pending", "failed"] as const) {
  test(`Receipt: verification page, ${mode}`, async ({ page }) => {
    const user = await createUser({ fullName: "Amaka Obi" });
    await setProviderMode(user, mode);
    const deposit = await createDeposit(user, 1_000_000);
    await page.goto(API_URL + deposit.verificationPath);
    await captureScreen(page, `receipt-verification-${mode}`);
  });
}

test("Receipt: verification page, unknown link", async ({ page }) => {
  await page.goto(`${API_URL}/r/unknown`);
  await captureScreen(page, "receipt-verification-not-found");
});

test("Receipt: not found", async ({ page }) => {
  await openApp(page, await createUser(), `/transaction/${crypto.randomUUID()}`);
  await page.getByText("We can’t find this transaction").waitFor();
  await captureScreen(page, "receipt-not-found");
});

test("Receipt: without data", async ({ page }) => {
  const screenPath = `/transaction/${crypto.randomUUID()}`;
  await captureRequestStates(page, { name: "receipt", screenPath, apiPath: "/transactions/" });
});
