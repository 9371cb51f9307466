import { API_URL, captureScreen, enterPin, pressButton, test } from "../support";
import { enterWrongCodes, generatePhone, requestOtpCode } from "../support/sign-in";

test.beforeEach(async ({ page }) => {
  await page.goto("/");
  await page.getByLabel("Phone number").waitFor();
});

test("welcome", async ({ page }) => {
  await captureScreen(page, "sign-in-welcome");

  await page.route(`${API_URL}/auth/otp`, (route) => route.abort());
  await page.getByLabel("Phone number").fill("08030000001");
  await pressButton(page, "Continue");
  await page.getByRole("button", { name: "Try again" }).waitFor();
  await captureScreen(page, "sign-in-welcome-error");
});

test("SMS code", async ({ page }) => {
  const otpCode = await requestOtpCode(page, generatePhone());
  await page.getByLabel("SMS code").fill("482");
  await captureScreen(page, "sign-in-code");

  await enterWrongCodes(page, otpCode, ["4 attempts"]);
  await captureScreen(page, "sign-in-code-wrong");

  await enterWrongCodes(page, otpCode, ["3 attempts", "2 attempts", "1 attempt", "Too many"]);
  await captureScreen(page, "sign-in-code-locked");
});

test("name and PIN", async ({ page }) => {
  await page.getByLabel("SMS code").fill(await requestOtpCode(page, generatePhone()));
  await page.getByLabel("Full name").fill("Sa'adatu Ɗanjuma");
  await captureScreen(page, "sign-in-name");

  await pressButton(page, "Continue");
  await enterPin(page, "25");
  await captureScreen(page, "sign-in-pin");

  await enterPin(page, "80");
  await enterPin(page, "2581");
  await captureScreen(page, "sign-in-pin-mismatch");
});

test("unknown link", async ({ page }) => {
  await page.goto("/unknown");
  await page.getByRole("button", { name: "Go to Home" }).waitFor();
  await captureScreen(page, "not-found");
});
