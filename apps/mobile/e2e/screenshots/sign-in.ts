import {
  API_URL,
  captureScreen,
  createApiClient,
  createUser,
  enterPin,
  openApp,
  pressButton,
  refuseRequests,
  test,
} from "../helpers";
import {
  enterWrongCodes,
  enterWrongPins,
  generatePhone,
  openPinStep,
  requestOtpCode,
} from "../helpers/sign-in";
import { LONG_NAME } from "../helpers/transactions";

test.beforeEach(async ({ page }) => {
  await page.goto("/");
  await page.getByLabel("Phone number").waitFor();
});

test("welcome", async ({ page }) => {
  await captureScreen(page, "sign-in-welcome");

  await page.getByLabel("Phone number").fill("0803000000");
  await pressButton(page, "Continue");
  await captureScreen(page, "sign-in-welcome-invalid");

  await page.route(`${API_URL}/auth/otp`, (route) => route.abort());
  await page.getByLabel("Phone number").fill("08030000001");
  await pressButton(page, "Continue");
  await page.getByRole("button", { name: "Try again" }).waitFor();
  await captureScreen(page, "sign-in-welcome-error");

  await page.route(`${API_URL}/auth/otp`, () => undefined);
  await pressButton(page, "Try again");
  await captureScreen(page, "sign-in-welcome-submitting");
});

test("offline", async ({ page, context }) => {
  await requestOtpCode(page, generatePhone());
  await context.setOffline(true);
  await page.getByLabel("SMS code").fill("482913");
  await page.getByRole("button", { name: "Try again" }).waitFor();
  await captureScreen(page, "sign-in-code-offline");

  await pressButton(page, "Change number");
  await captureScreen(page, "sign-in-welcome-offline");
});

test("revoked session", async ({ page }) => {
  const customer = await createUser();
  await openApp(page, customer);
  await page.getByText("₦0.00").waitFor();
  await createApiClient(customer).POST("/auth/sign-out");
  await page.reload();
  await page.getByText(/^Your sign-in expired/).waitFor();
  await captureScreen(page, "sign-in-welcome-revoked");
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
  await page.getByLabel("Full name").press("Enter");
  await captureScreen(page, "sign-in-name-error");

  await page.getByLabel("Full name").fill(LONG_NAME);
  await captureScreen(page, "sign-in-name");

  await pressButton(page, "Continue");
  await enterPin(page, "25");
  await captureScreen(page, "sign-in-pin");

  await enterPin(page, "80");
  await captureScreen(page, "sign-in-pin-confirm");

  await enterPin(page, "2581");
  await captureScreen(page, "sign-in-pin-mismatch");

  await page.route(`${API_URL}/me/profile`, (route) => route.abort());
  await enterPin(page, "25802580");
  await page.getByRole("button", { name: "Try again" }).waitFor();
  await captureScreen(page, "sign-in-pin-error");
});

test("new phone", async ({ page, context }) => {
  await openPinStep(page, await createUser());
  await captureScreen(page, "sign-in-new-phone");

  await enterWrongPins(page, ["4 attempts"]);
  await context.setOffline(true);
  await captureScreen(page, "sign-in-new-phone-wrong-offline");

  await context.setOffline(false);
  await enterWrongPins(page, ["3 attempts", "2 attempts", "1 attempt", "Too many"]);
  await captureScreen(page, "sign-in-new-phone-locked");

  await pressButton(page, "Reset my PIN");
  await captureScreen(page, "sign-in-new-phone-reset");
});

test("SMS code notices", async ({ page }) => {
  await refuseRequests(page, "/auth/otp", {
    code: "RATE_LIMITED",
    retryAfterSeconds: 600,
    codeExpiresInSeconds: 200,
  });
  await page.getByLabel("Phone number").fill("08030000001");
  await pressButton(page, "Continue");
  await page.getByLabel("SMS code").waitFor();
  await captureScreen(page, "sign-in-code-send-limit");

  await refuseRequests(page, "/auth/verify", { code: "OTP_INVALID", isCodeUsed: true });
  await page.getByLabel("SMS code").fill("482913");
  await page.getByText(/^That code was right/).waitFor();
  await captureScreen(page, "sign-in-code-used");
});

test("sign-up pause", async ({ page }) => {
  await page.route("**/auth/otp", async (route) => {
    const json = { expiresInSeconds: 300, signUpPauseSeconds: 1500 };
    await route.fulfill({ response: await route.fetch(), json });
  });
  await page.goto("/");
  await page.getByLabel("Phone number").fill((await createUser()).phone);
  await pressButton(page, "Continue");
  await page.getByText(/^New to Kaadi/).waitFor();
  await captureScreen(page, "sign-in-code-sign-up-paused");
});

test("update required", async ({ page }) => {
  await refuseRequests(page, "/home", { code: "UPDATE_REQUIRED" });
  await openApp(page, await createUser());
  await page.getByText("Update Kaadi to continue").waitFor();
  await captureScreen(page, "update-required");
});

test("unknown link", async ({ page }) => {
  await page.goto("/unknown");
  await page.getByRole("button", { name: "Go to Home" }).waitFor();
  await captureScreen(page, "not-found");
});
