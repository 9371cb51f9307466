import {
  captureScreen,
  createUser,
  openApp,
  pressButton,
  setProviderMode,
  signInSeededUser,
  test,
} from "../helpers";
import { captureRequestStates } from "../helpers/request-states";
import {
  createAirtimePurchase,
  createBankTransfer,
  createDeposit,
  createWalletTransfer,
  getTransactionRows,
  LONG_NAME,
} from "../helpers/transactions";

test("Transactions: filters", async ({ page }) => {
  await openApp(page, await signInSeededUser("customer"), "/transactions");
  await getTransactionRows(page).first().waitFor();
  await captureScreen(page, "transactions");

  await pressButton(page, "Type");
  await captureScreen(page, "transactions-type-sheet");

  await page.getByRole("radio", { name: "Airtime" }).click();
  await pressButton(page, "Dates");
  await pressButton(page, "Last month");
  await captureScreen(page, "transactions-date-sheet");

  await pressButton(page, "Apply");
  await captureScreen(page, "transactions-filtered");
});

test("Transactions: search, then offline", async ({ page, context }) => {
  await openApp(page, await signInSeededUser("customer"), "/transactions");
  await pressButton(page, "Search");
  await page.getByRole("searchbox").fill("Zubairu");
  await page.getByText("Nothing matches").waitFor();
  await captureScreen(page, "transactions-no-matches");

  await page.getByRole("searchbox").fill("mtn");
  await getTransactionRows(page).first().waitFor();
  await captureScreen(page, "transactions-search");

  await pressButton(page, "Close search");
  await getTransactionRows(page).filter({ hasText: "Scratch card" }).first().waitFor();
  await context.setOffline(true);
  await captureScreen(page, "transactions-offline");

  await pressButton(page, "Search");
  await page.getByRole("searchbox").fill("bank");
  await page.getByText("saved transactions only").waitFor();
  await captureScreen(page, "transactions-search-offline");
});

test("Transactions: every status, a long name and a large amount", async ({ page }) => {
  const user = await createUser({ balanceKobo: 999_999_999 });
  await createWalletTransfer(user, await createUser({ fullName: LONG_NAME }), 20_000_000);
  await setProviderMode(user, "failed");
  await createDeposit(user, 200_000);
  await createAirtimePurchase(user, 50_000);
  await setProviderMode(user, "pending");
  await createBankTransfer(user, 250_000);
  await openApp(page, user, "/transactions");
  await getTransactionRows(page).first().waitFor();
  await captureScreen(page, "transactions-statuses");

  await pressButton(page, "Status");
  await captureScreen(page, "transactions-status-sheet");
});

test("Transactions: an adjustment", async ({ page }) => {
  await openApp(page, await signInSeededUser("customer"), "/transactions");
  await pressButton(page, "Type");
  await page.getByRole("radio", { name: "Adjustments" }).click();
  const row = getTransactionRows(page).first().filter({ hasText: "Kaadi adjustment" });
  await row.waitFor();
  await captureScreen(page, "transactions-adjustment");

  await row.click();
  await page.getByText("Receipt no.").waitFor();
  await captureScreen(page, "receipt-adjustment");
});

test("Transactions: empty", async ({ page }) => {
  await openApp(page, await createUser(), "/transactions");
  await page.getByRole("button", { name: "Fund wallet" }).waitFor();
  await captureScreen(page, "transactions-empty");

  await openApp(page, await createUser({ role: "agent" }), "/sales");
  await page.getByText("No sales yet").waitFor();
  await captureScreen(page, "transactions-sales-empty");
});

test("Transactions: sales", async ({ page }) => {
  await openApp(page, await signInSeededUser("super_agent"), "/sales");
  await getTransactionRows(page).first().waitFor();
  await captureScreen(page, "transactions-group-sales");

  await openApp(page, await signInSeededUser("agent"), "/history?scope=sales");
  await getTransactionRows(page).first().waitFor();
  await captureScreen(page, "transactions-agent-sales");
});

test("Transactions: one agent of a group", async ({ page }) => {
  await openApp(page, await signInSeededUser("super_agent"));
  await page.getByText("Ifeanyi Eze").click();
  await pressButton(page, "Transactions");
  await getTransactionRows(page).first().waitFor();
  await captureScreen(page, "transactions-group-agent-sales");
});

test("Transactions: without data", async ({ page }) => {
  const path = "/transactions";
  await captureRequestStates(page, { name: "transactions", screenPath: path, apiPath: path });
});
