import { createUser, enterPin, expect, openApp, pressButton, test } from "./helpers";
import { enterWrongCodes, generatePhone, requestOtpCode } from "./helpers/sign-in";

test.beforeEach(({ page }) => page.goto("/"));

test("acceptance check 1: a new account signs in, sets a PIN and sees an empty wallet", async ({
  page,
}) => {
  await page.getByLabel("SMS code").fill(await requestOtpCode(page, generatePhone()));
  await page.getByLabel("Full name").fill("Ọláolúwa Adébáyọ̀");
  await pressButton(page, "Continue");
  await enterPin(page, "2580");
  await enterPin(page, "2580");

  await expect(page.getByText("Ọláolúwa Adébáyọ̀")).toBeVisible();
  await expect(page.getByText("₦0.00")).toBeVisible();
  await expect(
    page.getByText("No transactions yet — fund your wallet with a scratch card"),
  ).toBeVisible();
});

test("a returning user skips set-up and stays signed in after a restart", async ({ page }) => {
  const user = await createUser({ balanceKobo: 100_000 });
  await page.getByLabel("SMS code").fill(await requestOtpCode(page, user.phone));
  await expect(page.getByText("Amaka Obi")).toBeVisible();

  await page.reload();

  await expect(page.getByText("₦1,000.00", { exact: true })).toBeVisible();
});

test("five wrong codes lock the number, also after a restart", async ({ page }) => {
  const phone = generatePhone();
  const otpCode = await requestOtpCode(page, phone);
  await enterWrongCodes(page, otpCode, [
    "4 attempts",
    "3 attempts",
    "2 attempts",
    "1 attempt",
    "Too many",
  ]);

  await page.goto("/");
  await page.getByLabel("Phone number").fill(phone);
  await pressButton(page, "Continue");

  await expect(page.getByRole("button", { name: /Try again in 14:\d\d/ })).toBeDisabled();
});

test("signing in on a second phone signs the first out and tells it why", async ({
  page,
  secondPage,
}) => {
  const user = await createUser();
  await openApp(secondPage, user);
  await page.getByLabel("SMS code").fill(await requestOtpCode(page, user.phone));
  await expect(page.getByText("Amaka Obi")).toBeVisible();

  await secondPage.reload();

  await expect(secondPage.getByText(/opened on another phone/)).toBeVisible();
});
