import {
  API_URL,
  captureScreen,
  createUser,
  enterPin,
  openApp,
  pressButton,
  signInSeededUser,
  test,
} from "../helpers";
import { fillField, openConfirmation, selectOption } from "../helpers/payments";

const CATALOGUES = [
  { name: "data", path: "/data/plans" },
  { name: "bills", path: "/billers" },
];

test("airtime", async ({ page, context }) => {
  await openApp(page, await signInSeededUser("customer"), "/airtime");
  await selectOption(page, "₦500");
  await captureScreen(page, "airtime");

  await context.setOffline(true);
  await captureScreen(page, "airtime-offline");

  await context.setOffline(false);
  await fillField(page, "Phone number", "+44 7700 900123");
  await fillField(page, "Amount", "20");
  await page.getByText("The minimum is").waitFor();
  await captureScreen(page, "airtime-invalid");
});

test("a data plan whose price has changed", async ({ page }) => {
  const user = await createUser({ balanceKobo: 500_000 });
  await page.route(`${API_URL}/data/plans*`, async (route) => {
    const response = await route.fetch();
    await route.fulfill({ response, body: (await response.text()).replace("350000", "300000") });
  });
  await openApp(page, user, "/data");
  await page.getByRole("radio", { name: "110MB" }).waitFor();
  await captureScreen(page, "data");

  await pressButton(page, "Monthly");
  await selectOption(page, /^20GB/);
  await captureScreen(page, "data-insufficient");

  await selectOption(page, /^7GB/);
  await openConfirmation(page);
  await captureScreen(page, "data-confirmation");

  await page.unrouteAll();
  await enterPin(page, user.transactionPin);
  await page.getByText("The price is now").waitFor();
  await captureScreen(page, "confirmation-price-changed");

  await pressButton(page, "Go back");
  await captureScreen(page, "data-price-changed");

  await pressButton(page, "Clear the number");
  await captureScreen(page, "data-no-network");
});

test("an electricity bill", async ({ page }) => {
  await openApp(page, await signInSeededUser("customer"), "/bills");
  await page.getByRole("heading", { name: "Recent" }).waitFor();
  await captureScreen(page, "bills");

  await page.getByRole("searchbox").fill("Water");
  await captureScreen(page, "bills-no-match");

  await pressButton(page, "Clear search");
  await pressButton(page, "Eko Electricity");
  await fillField(page, "Meter number", "45012340000");
  await page.getByRole("alert").waitFor();
  await captureScreen(page, "bills-customer-not-found");

  await fillField(page, "Meter number", "45012345678");
  await selectOption(page, "₦3,000");
  await page.getByText("Adaeze Etim", { exact: true }).filter({ visible: true }).waitFor();
  await captureScreen(page, "bills-electricity");

  await openConfirmation(page);
  await captureScreen(page, "bills-confirmation");
});

test("a TV subscription", async ({ page }) => {
  await openApp(page, await createUser({ balanceKobo: 2_435_000 }), "/bills");
  await selectOption(page, "TV");
  await pressButton(page, "DStv");
  await fillField(page, "Smartcard number", "7023456781");
  await selectOption(page, /^DStv Yanga/);
  await page.getByRole("button", { name: "Continue", disabled: false }).waitFor();
  await captureScreen(page, "bills-tv");
});

for (const { name, path } of CATALOGUES) {
  test(`the ${name} catalogue without content`, async ({ page }) => {
    const url = `${API_URL}${path}*`;
    await page.route(url, () => undefined);
    await openApp(page, await createUser(), `/${name}`);
    await page.getByRole("progressbar", { name: "Loading" }).waitFor();
    await captureScreen(page, `${name}-loading`);

    await page.route(url, (route) => route.abort());
    await page.reload();
    await page.getByText("We couldn’t load").waitFor();
    await captureScreen(page, `${name}-error`);

    await page.route(url, (route) => route.fulfill({ json: { items: [] } }));
    await pressButton(page, "Try again");
    await page.getByText("right now.").waitFor();
    await captureScreen(page, `${name}-empty`);
  });
}
