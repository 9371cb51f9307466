import {
  captureScreen,
  createUser,
  enterPin,
  expect,
  openApp,
  pressButton,
  test,
} from "../helpers";
import { enterPartialCardPin, submitSerial } from "../helpers/card-recovery";

const SERIAL = "270100044196";

test("entering a damaged card", async ({ page, context }) => {
  await openApp(page, await createUser(), "/fund/recover");
  await expect(page.getByText("Enter the serial number")).toBeVisible();
  await captureScreen(page, "recovery-serial");

  await submitSerial(page, "270100044192");
  await captureScreen(page, "recovery-serial-error");

  await submitSerial(page, SERIAL);
  await enterPartialCardPin(page, "48210??755");
  await captureScreen(page, "recovery-digits");

  await context.setOffline(true);
  await captureScreen(page, "recovery-offline");

  await context.setOffline(false);
  await enterPartialCardPin(page, "???");
  await captureScreen(page, "recovery-too-many");
});

test("wrong digits", async ({ page }) => {
  const customer = await createUser();
  await openApp(page, customer, "/fund/recover");
  await submitSerial(page, SERIAL);
  await enterPartialCardPin(page, "48210??7551266?4");
  await pressButton(page, "Continue");
  await captureScreen(page, "recovery-confirm");

  await enterPin(page, customer.transactionPin);
  await expect(page.getByText(/4 attempts left/)).toBeVisible();
  await captureScreen(page, "recovery-refused");

  await pressButton(page, "Go back");
  await captureScreen(page, "recovery-mismatch");

  for (const lastDigit of "5678") {
    await pressButton(page, "Delete");
    await enterPartialCardPin(page, lastDigit);
    await pressButton(page, "Continue");
    await enterPin(page, customer.transactionPin);
    await pressButton(page, "Go back");
  }
  await captureScreen(page, "recovery-locked");
});
