import {
  blockLiveUpdates,
  createApiClient,
  createUser,
  dropNextResponse,
  enterPin,
  expect,
  openApp,
  pressButton,
  readOtpCode,
  test,
} from "./helpers";
import {
  enterWrongCodes,
  enterWrongPins,
  generatePhone,
  openPinStep,
  requestOtpCode,
  resetPin,
  signInWithPin,
} from "./helpers/sign-in";

const LOCKOUT_MESSAGES = ["4 attempts", "3 attempts", "2 attempts", "1 attempt", "Too many"];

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
  await signInWithPin(page, user);
  await expect(page.getByText("Amaka Obi")).toBeVisible();

  await page.reload();

  await expect(page.getByText("₦1,000.00", { exact: true })).toBeVisible();
});

test("five wrong codes lock the number, also after a restart", async ({ page }) => {
  const phone = generatePhone();
  const otpCode = await requestOtpCode(page, phone);
  await enterWrongCodes(page, otpCode, LOCKOUT_MESSAGES);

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
  await blockLiveUpdates(secondPage);
  await openApp(secondPage, user);
  await secondPage.getByText("No transactions yet").waitFor();
  await signInWithPin(page, user);
  await expect(page.getByText("Amaka Obi")).toBeVisible();

  await secondPage.reload();

  await expect(secondPage.getByText(/opened on another phone/)).toBeVisible();
});

test("the SMS code alone reveals nothing and leaves the owner signed in", async ({
  page,
  secondPage,
}) => {
  const owner = await createUser({ balanceKobo: 100_000 });
  await openApp(secondPage, owner);

  await openPinStep(page, owner);
  await secondPage.reload();

  await expect(page.getByText(/Amaka|1,000/)).toHaveCount(0);
  await expect(secondPage.getByText("₦1,000.00", { exact: true })).toBeVisible();
});

test("a known phone signs in again without the PIN", async ({ page }) => {
  const user = await createUser();
  await signInWithPin(page, user);
  await page.getByRole("tab", { name: "Profile" }).click();
  await pressButton(page, "Sign out");
  await pressButton(page, "Yes, sign out");

  await page.getByLabel("SMS code").fill(await requestOtpCode(page, user.phone));

  await expect(page.getByRole("tab", { name: "Home" })).toBeVisible();
});

test("after five wrong PINs, a reset code signs in with a capped limit", async ({ page }) => {
  const user = await createUser();
  await openPinStep(page, user);
  await enterWrongPins(page, LOCKOUT_MESSAGES);
  await pressButton(page, "Reset my PIN");

  await resetPin(page, user, "7391");
  await page.getByRole("tab", { name: "Profile" }).click();
  await pressButton(page, /^Limits and fees/);

  await expect(page.getByText("₦0.00 of ₦20,000.00 used.")).toBeVisible();
});

test("a lost sign-in response is explained, and a new code works", async ({ page }) => {
  const phone = generatePhone();
  await dropNextResponse(page, "/auth/verify");
  await page.getByLabel("SMS code").fill(await requestOtpCode(page, phone));
  await pressButton(page, "Try again");
  await expect(page.getByText(/^That code was right/)).toBeVisible();

  await pressButton(page, "Send a new code");
  await page.getByText("We sent you a new code.").waitFor();
  await page.getByLabel("SMS code").fill(await readOtpCode(phone));

  await expect(page.getByLabel("Full name")).toBeVisible();
});

test("the last of five codes still signs in", async ({ page }) => {
  const phone = generatePhone();
  for (let index = 0; index < 5; index++)
    await createApiClient().POST("/auth/otp", { body: { phone } });

  await page.getByLabel("SMS code").fill(await requestOtpCode(page, phone));

  await expect(page.getByLabel("Full name")).toBeVisible();
});
