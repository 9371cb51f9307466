import { createUser, expect, openApp, pressButton, test, type TestUser } from "./helpers";
import {
  createAirtimePurchase,
  createBankTransfer,
  createSale,
  getTransactionRows,
} from "./helpers/transactions";

test("an agent finds a sale by its serial and opens its receipt", async ({ page }) => {
  const agent = await createUser({ role: "agent", balanceKobo: 900_000 });
  const { receiptNumber } = await createSale(agent, 50_000);
  await createSale(agent, 100_000);
  await openApp(page, agent, "/sales");
  await expect(getTransactionRows(page)).toHaveText([/₦1,000\.00/, /₦500\.00/]);
  const serial = await getTransactionRows(page)
    .last()
    .getByText(/^[\d ]{14}$/)
    .innerText();

  await pressButton(page, "Search");
  await page.getByRole("searchbox").fill(serial);
  await expect(getTransactionRows(page)).toHaveText([/₦500\.00/]);
  await getTransactionRows(page).click();

  await expect(page.getByText(receiptNumber)).toBeVisible();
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

// At any time, at least one of these zones is on a different day from Lagos.
for (const timezoneId of ["Pacific/Kiritimati", "Pacific/Pago_Pago"]) {
  test.describe(`a French device in ${timezoneId}`, () => {
    test.use({ locale: "fr-FR", timezoneId });

    test("lists today's transaction with its Lagos time and naira amount", async ({ page }) => {
      const user = await createUser({ balanceKobo: 500_000 });
      const { createdAt } = await createBankTransfer(user, 100_000);
      const timeFormat = { timeZone: "Africa/Lagos", timeStyle: "short" } as const;
      const lagosTime = new Date(createdAt).toLocaleTimeString("en-GB", timeFormat);
      await openApp(page, user, "/transactions");

      await pressButton(page, "Dates");
      await pressButton(page, "Today");
      await pressButton(page, "Apply");

      await expect(getTransactionRows(page).first()).toContainText(
        `${lagosTime} · GTBank−₦1,000.00`,
      );
      await expect(page.getByRole("heading", { name: "Today" })).toBeVisible();
    });
  });
}

test("paging while transactions arrive skips and repeats none", async ({ page }) => {
  const user = await createUser({ balanceKobo: 9_000_000 });
  const expectedAmounts = Array.from({ length: 100 }, (_, index) => `−₦${100 + index}.00`);
  for (const index of expectedAmounts.keys())
    await createAirtimePurchase(user, (100 + index) * 100);
  await openApp(page, user, "/transactions");
  await getTransactionRows(page).first().hover();

  // The list is virtualized, so each scroll step records the rows that are mounted.
  const snapshots: string[][] = [];
  await expect(async () => {
    const amounts = await getTransactionRows(page)
      .getByText(/^−₦1\d\d\.00$/)
      .allTextContents();
    snapshots.push(amounts);
    await createAirtimePurchase(user, 5000);
    await page.mouse.wheel(0, 300);
    expect(amounts).toContain("−₦100.00");
  }).toPass({ intervals: [200] });

  expect([...new Set(snapshots.flat())].sort()).toEqual(expectedAmounts);
  expect(snapshots.filter((amounts) => new Set(amounts).size < amounts.length)).toEqual([]);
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
