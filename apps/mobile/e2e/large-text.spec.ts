import type { Page } from "@playwright/test";

import {
  createUser,
  expect,
  openApp,
  pressButton,
  setFontScale,
  SMALL_VIEWPORT,
  test,
} from "./helpers";
import { createGroup, scanBarcode } from "./helpers/agents";

function enlargeText(page: Page): Promise<void> {
  return setFontScale(page, 2, SMALL_VIEWPORT);
}

test("at 200% text, an allocation scrolls to its quantity error", async ({ page }) => {
  const { superAgent, agent, addCards } = await createGroup();
  for (const denominationKobo of [50_000, 100_000, 200_000]) {
    await addCards("issued", 1, denominationKobo);
  }
  await openApp(page, superAgent, `/allocate?agentId=${agent.id}`);
  await page.getByRole("radio").first().click();
  await page.getByLabel("Number of cards").fill("9999");
  await enlargeText(page);
  await expect(page.getByText("Start from serial")).not.toBeInViewport();

  await pressButton(page, "Review serials");

  await expect(page.getByText("Not enough cards")).toBeInViewport({ ratio: 1 });
});

test("at 200% text, the PIN scanner's warning is above its frame", async ({ page }) => {
  await openApp(page, await createUser(), "/fund");
  await pressButton(page, /^Scan/);
  await enlargeText(page);

  await scanBarcode(page, "PARCEL-4471");

  const warningBottom = await page
    .getByTestId("scanner-warning")
    .evaluate((element) => element.getBoundingClientRect().bottom);
  const frameTop = await page
    .getByTestId("scanner-frame")
    .evaluate((element) => element.getBoundingClientRect().top);
  expect(warningBottom).toBeLessThan(frameTop);
});
