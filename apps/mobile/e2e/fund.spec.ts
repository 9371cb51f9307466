import {
  createApiClient,
  createCard,
  createUser,
  enterPin,
  expect,
  openApp,
  pressButton,
  readBody,
  test,
} from "./helpers";
import { fillCardPin, getBalanceButton, submitCardPin } from "./helpers/cards";
import { readBalanceKobo } from "./helpers/payments";

test("acceptance check 2: redeeming a sold ₦1,000 card funds the wallet", async ({ page }) => {
  const user = await createUser();
  const { cardPin } = await createCard({ valueKobo: 100_000 });
  await openApp(page, user);
  await expect(getBalanceButton(page)).toContainText("₦0.00");

  await pressButton(page, "Fund wallet");
  await submitCardPin(page, cardPin);
  await enterPin(page, user.transactionPin);
  await expect(page.getByText("Added to your wallet")).toBeVisible();
  await pressButton(page, "Done");

  await expect(getBalanceButton(page)).toContainText("₦1,000.00");
  await expect(page.getByRole("button", { name: /^Scratch card/ })).toContainText("+₦1,000.00");
  const { items } = await readBody(createApiClient(user).GET("/transactions"));
  expect(items).toMatchObject([{ type: "card_fund", status: "successful" }]);
});

test("acceptance check 3: a reused card is refused and the balance does not change", async ({
  page,
}) => {
  const user = await createUser();
  const { cardPin } = await createCard({ valueKobo: 100_000 });
  await createApiClient(user).POST("/cards/redeem", {
    body: { reference: crypto.randomUUID(), cardPin, transactionPin: user.transactionPin },
  });
  await openApp(page, user, "/fund");

  await fillCardPin(page, cardPin);

  await expect(page.getByRole("alert")).toHaveText("This card has already been used");
  expect(await readBalanceKobo(user)).toBe(100_000);
});

test("acceptance check 4: an allocated but unsold card is not activated", async ({ page }) => {
  const { cardPin } = await createCard({ valueKobo: 100_000, status: "allocated" });
  await openApp(page, await createUser(), "/fund");

  await fillCardPin(page, cardPin);

  await expect(page.getByRole("alert")).toHaveText("Card not activated; ask your agent");
});
