import type { Page } from "@playwright/test";

import { openApp } from "./app";
import { captureScreen } from "./capture-screen";
import { createUser } from "./dev-routes";
import { API_URL } from "./environment";

interface RequestStateOptions {
  name: string;
  screenPath: string;
  apiPath: string;
}

/** Captures a screen without cached data: loading, failed and offline. */
export async function captureRequestStates(
  page: Page,
  { name, screenPath, apiPath }: RequestStateOptions,
): Promise<void> {
  const loadingCapture = Promise.withResolvers<void>();
  await page.route(`${API_URL}${apiPath}*`, async (route) => {
    await loadingCapture.promise;
    await route.abort();
  });
  await openApp(page, await createUser(), screenPath);
  await page.getByRole("progressbar").waitFor();
  await captureScreen(page, `${name}-loading`);

  loadingCapture.resolve();
  await page.getByRole("button", { name: "Try again" }).waitFor();
  await captureScreen(page, `${name}-error`);

  await page.context().setOffline(true);
  await page.getByRole("button", { name: "Try again" }).click();
  await page.getByText("isn’t saved on your phone").waitFor();
  await captureScreen(page, `${name}-offline-without-cache`);
}
