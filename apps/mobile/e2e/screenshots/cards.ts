import {
  captureScreen,
  createCard,
  createUser,
  enterPin,
  openApp,
  pressButton,
  test,
} from "../helpers";
import { fillCardPin, submitCardPin } from "../helpers/cards";

const WRONG_PIN = "0001";

test("Fund wallet", async ({ page, context }) => {
  const user = await createUser({ balanceKobo: 1_935_000 });
  const { cardPin } = await createCard({ valueKobo: 500_000 });
  await openApp(page, user, "/fund");
  await page.getByRole("textbox", { name: "Card PIN" }).fill(cardPin.slice(0, 10));
  await captureScreen(page, "fund");

  await pressButton(page, "Back");
  await captureScreen(page, "fund-discard");

  await pressButton(page, "Cancel");
  await context.setOffline(true);
  await captureScreen(page, "fund-offline");

  await context.setOffline(false);
  await fillCardPin(page, cardPin);
  await page.getByText("Where should it go?").waitFor();
  await captureScreen(page, "fund-destination");

  await pressButton(page, "Continue");
  await enterPin(page, user.transactionPin.slice(0, 2));
  await captureScreen(page, "fund-confirmation");

  await enterPin(page, user.transactionPin.slice(2));
  await page.getByText("Added to your wallet").waitFor();
  await captureScreen(page, "fund-success");
});

test("Fund wallet with wrong card PINs", async ({ page }) => {
  await openApp(page, await createUser(), "/fund");
  for (const digit of "1234") {
    await fillCardPin(page, `482109375512660${digit}`);
    await page.getByRole("alert").waitFor();
  }
  await captureScreen(page, "fund-wrong-card");

  await fillCardPin(page, "4821093755126605");
  await page.getByText("Too many wrong card PINs").waitFor();
  await captureScreen(page, "fund-card-entry-locked");
});

test("the confirmation sheet before a payment", async ({ page, context }) => {
  await openApp(page, await createUser(), "/fund");
  await submitCardPin(page, (await createCard({ valueKobo: 500_000 })).cardPin);
  await page.getByText("Enter your transaction PIN").waitFor();
  await context.setOffline(true);
  await captureScreen(page, "confirmation-offline");

  await context.setOffline(false);
  await enterPin(page, WRONG_PIN);
  await page.getByText("Wrong PIN").waitFor();
  await captureScreen(page, "confirmation-wrong-pin");

  await enterPin(page, WRONG_PIN.repeat(2));
  await page.getByRole("timer").waitFor();
  await captureScreen(page, "confirmation-locked");
});
