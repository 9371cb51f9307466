import {
  API_URL,
  captureScreen,
  createUser,
  openApp,
  pressButton,
  signInSeededUser,
  test,
} from "../helpers";
import { fillField } from "../helpers/payments";

test("saved recipients", async ({ page }) => {
  await openApp(page, await signInSeededUser("customer"), "/deposit");
  await page.getByRole("button", { name: "See all" }).waitFor();
  await captureScreen(page, "beneficiaries-deposit");

  await pressButton(page, "See all");
  await captureScreen(page, "beneficiaries-list");

  await page.getByRole("searchbox").fill("Nobody");
  await captureScreen(page, "beneficiaries-no-match");

  await pressButton(page, "Clear search");
  await page.getByRole("dialog").getByRole("button", { name: "Rename or remove" }).first().click();
  await fillField(page, "Nickname", "Landlord");
  await captureScreen(page, "beneficiaries-rename");

  await pressButton(page, "Remove");
  await captureScreen(page, "beneficiaries-remove");
});

test("saved recipients that fail to load", async ({ page }) => {
  await page.route(`${API_URL}/beneficiaries*`, (route) => route.abort());
  await openApp(page, await createUser(), "/send");
  await page.getByText("We couldn’t load your saved recipients").waitFor();
  await captureScreen(page, "beneficiaries-error");
});
