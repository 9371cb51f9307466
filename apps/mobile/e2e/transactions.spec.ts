import {
  createUser,
  expect,
  openApp,
  pressButton,
  setProviderModes,
  test,
  type TestUser,
} from "./support";
import {
  createAirtimePurchase,
  createBankTransfer,
  getTransactionRows,
} from "./support/transactions";

test("filters the history by status", async ({ page }) => {
  const user = await createUser({ balanceKobo: 500_000 });
  await setProviderModes({ topUp: "failed" });
  await createAirtimePurchase(user, 50_000);
  await openApp(page, user, "/transactions");
  await expect(getTransactionRows(page)).toHaveCount(2);

  await pressButton(page, "Status");
  await page.getByRole("radio", { name: "Reversed" }).click();

  await expect(getTransactionRows(page)).toHaveText([/MTN airtime.*Reversed/]);
});

test("searches by name, phone number and receipt number", async ({ page }) => {
  const user = await createUser({ balanceKobo: 500_000 });
  await createAirtimePurchase(user, 50_000);
  const { receiptNumber } = await createBankTransfer(user, 100_000);
  await openApp(page, user, "/transactions");
  await pressButton(page, "Search");

  for (const [search, expectedRow] of [
    ["etim", /Chinedu Etim/],
    ["+234 803 000 0101", /MTN airtime/],
    [receiptNumber, /Chinedu Etim/],
  ] as const) {
    await page.getByRole("searchbox").fill(search);
    await expect(getTransactionRows(page)).toHaveText([expectedRow]);
  }
});

test("a listed transaction opens offline", async ({ page, context }) => {
  const user = await createUser({ balanceKobo: 500_000 });
  const { receiptNumber } = await createBankTransfer(user, 100_000);
  await openApp(page, user, "/transactions");
  await expect(getTransactionRows(page)).toHaveCount(2);
  await context.setOffline(true);

  await pressButton(page, /^Chinedu Etim/);

  await expect(page.getByText(receiptNumber)).toBeVisible();
});

test.describe("a history of five pages, scrolled to its end", () => {
  let user: TestUser;

  test.beforeEach(async ({ page }) => {
    user = await createUser({ balanceKobo: 2_000_000 });
    for (let count = 0; count < 130; count++) await createAirtimePurchase(user, 5000);
    await openApp(page, user, "/transactions");
    await page.getByTestId("transaction-results").hover();
    const oldestRow = getTransactionRows(page).filter({ hasText: "Scratch card" });
    await expect(async () => {
      await page.mouse.wheel(0, 1000);
      await expect(oldestRow).toBeInViewport({ timeout: 200 });
    }).toPass({ intervals: [0] });
  });

  test("mounts only the rows near the screen", async ({ page }) => {
    expect(await getTransactionRows(page).count()).toBeLessThan(45);
  });

  test("shows a new transaction after scrolling back to the start", async ({ page }) => {
    await createBankTransfer(user, 100_000);

    await page.mouse.wheel(0, -20_000);

    await expect(getTransactionRows(page).filter({ hasText: "Chinedu Etim" })).toBeInViewport();
  });
});
