import {
  captureScreen,
  expect,
  openApp,
  pressButton,
  signInSeededUser,
  suspendRequests,
  test,
} from "../helpers";
import { createGroup, scanBarcode } from "../helpers/agents";
import { overrideWallet } from "../helpers/payments";
import { captureRequestStates } from "../helpers/request-states";

test("agent Home and stock", async ({ page, context }) => {
  await openApp(page, await signInSeededUser("agent"));
  await expect(page.getByTestId("sales-today")).toBeVisible();
  await captureScreen(page, "agent-home");

  await context.setOffline(true);
  await expect(page.getByText("Offline — last updated")).toBeVisible();
  await captureScreen(page, "agent-home-offline");
  await context.setOffline(false);

  await pressButton(page, "See serials");
  await expect(page.getByText("Allocations, recalls and losses")).toBeVisible();
  await captureScreen(page, "agent-stock");

  await pressButton(page, /^Stock movements/);
  await expect(page.getByText("Received").first()).toBeVisible();
  await captureScreen(page, "agent-stock-movements");
});

test("agent without cards", async ({ page }) => {
  await openApp(page, (await createGroup()).agent);
  await expect(page.getByText("No sales yet")).toBeVisible();
  await captureScreen(page, "agent-home-empty");

  await pressButton(page, "See serials");
  await expect(page.getByText("Allocations, recalls and losses")).toBeVisible();
  await captureScreen(page, "agent-stock-empty");

  await pressButton(page, /^Stock movements/);
  await expect(page.getByText("You haven’t received any cards")).toBeVisible();
  await captureScreen(page, "agent-stock-movements-empty");
});

test("Home of a frozen agent", async ({ page }) => {
  await overrideWallet(page, { status: "frozen" });
  await openApp(page, await signInSeededUser("agent"));
  await expect(page.getByText("Your account is frozen")).toBeVisible();
  await expect(page.getByTestId("sales-today")).toBeVisible();
  await captureScreen(page, "agent-home-frozen");
});

test("agent Home while loading and after a failure", async ({ page }) => {
  const failRequests = await suspendRequests(page, "/agent/home");
  await openApp(page, (await createGroup()).agent);
  await expect(page.getByText("Recent sales")).toBeVisible();
  await captureScreen(page, "agent-home-loading");

  failRequests();
  await expect(page.getByText("We couldn’t load your sales")).toBeVisible();
  await captureScreen(page, "agent-home-error");
});

test("stock without data", ({ page }) =>
  captureRequestStates(page, {
    name: "stock",
    screenPath: "/stock",
    apiPath: "/stock",
    role: "agent",
  }));

test("recording sales", async ({ page }) => {
  const { agent, addCards } = await createGroup();
  const [firstCard, secondCard] = await addCards("allocated", 2, 100_000);
  await openApp(page, agent, "/record-sale");
  await expect(page.getByLabel("Simulated barcode")).toBeVisible();
  await captureScreen(page, "sale-idle");

  await scanBarcode(page, firstCard.serial);
  await expect(page.getByText("in your stock")).toBeVisible();
  await captureScreen(page, "sale-ready");

  const failRequests = await suspendRequests(page, "/agent/sales", { times: 1 });
  await pressButton(page, "Record sale");
  await captureScreen(page, "sale-submitting");

  failRequests();
  await expect(page.getByText("We couldn’t confirm this sale")).toBeVisible();
  await captureScreen(page, "sale-unconfirmed");

  await pressButton(page, "Try again");
  await expect(page.getByText("₦1,000 card sold")).toBeVisible();
  await scanBarcode(page, secondCard.serial);
  await pressButton(page, "Record sale");
  await expect(page.getByText("2 cards sold so far")).toBeVisible();
  await captureScreen(page, "sale-success");
});

test("sales that cannot be recorded", async ({ page, context }) => {
  const { agent, addCards } = await createGroup();
  const [soldCard] = await addCards("sold", 1);
  await openApp(page, agent, "/record-sale");
  await scanBarcode(page, "PARCEL-4471");
  await pressButton(page, "Turn on the torch");
  await captureScreen(page, "sale-unknown-barcode");

  await scanBarcode(page, "270100000008,270100000016");
  await captureScreen(page, "sale-two-cards");

  await scanBarcode(page, soldCard.serial);
  await expect(page.getByText("You sold this card at")).toBeVisible();
  await captureScreen(page, "sale-refused");

  await pressButton(page, "Type the serial");
  await page.getByLabel("Serial number").fill("270100000018");
  await captureScreen(page, "sale-mistyped");

  await context.setOffline(true);
  await expect(page.getByText("You’re offline")).toBeVisible();
  await page.getByLabel("Serial number").fill(soldCard.serial);
  await captureScreen(page, "sale-offline");
});

test("typing a serial", async ({ page }) => {
  const { agent, addCards } = await createGroup();
  await addCards("allocated", 1);
  await openApp(page, agent, "/record-sale");
  await pressButton(page, "Type the serial");
  await pressButton(page, /^\d{4} \d{4} …$/);
  await expect(page.getByLabel("Serial number")).toBeFocused();
  await captureScreen(page, "sale-typing");
});

test("camera permission not yet requested", async ({ page }) => {
  await page.addInitScript(() => localStorage.setItem("preview.cameraPermission", "requestable"));
  await openApp(page, (await createGroup()).agent, "/record-sale");
  await expect(page.getByRole("button", { name: "Turn on the camera" })).toBeVisible();
  await captureScreen(page, "sale-permission-prompt");
});

test("camera permission denied", async ({ page }) => {
  await page.addInitScript(() => localStorage.setItem("preview.cameraPermission", "blocked"));
  await openApp(page, (await createGroup()).agent, "/record-sale");
  await expect(page.getByRole("button", { name: "Open Settings" })).toBeVisible();
  await captureScreen(page, "sale-permission-denied");
});

test("a camera that fails to start", async ({ page }) => {
  await openApp(page, (await createGroup()).agent, "/record-sale");
  await scanBarcode(page, "error");
  await expect(page.getByRole("button", { name: "Restart the camera" })).toBeVisible();
  await captureScreen(page, "sale-camera-error");
});
