import {
  API_URL,
  blockLiveUpdates,
  captureScreen,
  createUser,
  dropNextResponse,
  enterPin,
  expireUnresolvedRequests,
  isLookupByReference,
  openApp,
  pressButton,
  setProviderMode,
  test,
} from "../helpers";
import { confirmPayment, fillField, openConfirmation } from "../helpers/payments";
import { createDeposit } from "../helpers/transactions";

test("a payment whose request is lost", async ({ page }) => {
  const user = await createUser({ balanceKobo: 1_935_000 });
  await page.route(`${API_URL}/airtime`, () => undefined);
  await openApp(page, user, "/airtime");
  await fillField(page, "Amount", "600");
  await confirmPayment(page, user);
  await captureScreen(page, "confirmation-submitting");

  await page.goto("/");
  await page.getByText("We’re checking if your last payment").waitFor();
  await captureScreen(page, "home-payment-unknown");

  await pressButton(page, "Airtime");
  await fillField(page, "Amount", "500");
  await openConfirmation(page);
  await captureScreen(page, "confirmation-earlier-unknown");

  await expireUnresolvedRequests(page);
  await page.getByRole("heading", { name: "Your last payment wasn’t sent" }).waitFor();
  await captureScreen(page, "confirmation-earlier-not-sent");

  await page.goto("/");
  await page.getByText("Your last payment wasn’t sent").waitFor();
  await captureScreen(page, "home-payment-not-sent");
});

test("a payment whose response is lost", async ({ page }) => {
  const user = await createUser({ balanceKobo: 1_935_000 });
  await blockLiveUpdates(page);
  await page.route(isLookupByReference, (route) => route.abort());
  await page.route(`${API_URL}/airtime`, (route) =>
    route.fulfill({ status: 503, json: { code: "SERVICE_UNAVAILABLE" } }),
  );
  await dropNextResponse(page, "/airtime");
  await openApp(page, user, "/airtime");
  await fillField(page, "Amount", "600");
  await confirmPayment(page, user);
  await pressButton(page, "Try again");
  await enterPin(page, user.transactionPin);
  await page.getByText("Kaadi is busy").waitFor();
  await captureScreen(page, "confirmation-unknown");

  await page.keyboard.press("Escape");
  await fillField(page, "Phone number", "08030000002");
  await captureScreen(page, "form-earlier-unknown");

  await page.unrouteAll();
  await page.getByRole("button", { name: "View" }).waitFor();
  await captureScreen(page, "form-earlier-accepted");

  await openConfirmation(page);
  await captureScreen(page, "confirmation-earlier-accepted");
});

test("a payment that failed unseen", async ({ page }) => {
  const user = await createUser();
  await setProviderMode(user, "failed");
  await createDeposit(user, 500_000);
  await openApp(page, user);
  await page.getByText("The money is in your wallet").waitFor();
  await captureScreen(page, "home-failed-deposit");
});
