import type { Page } from "@playwright/test";

import type { User } from "@/lib/api/types";

import { openApp } from "./app";
import { captureScreen } from "./capture-screen";
import { createUser } from "./dev-routes";
import { suspendRequests } from "./network";

interface RequestStateOptions {
  name: string;
  screenPath: string;
  apiPath: string;
  role?: User["role"];
  /** Runs on the opened screen, if the request needs a choice first. */
  startRequest?(): Promise<void>;
}

/** Captures a screen without cached data: loading, failed and offline. */
export async function captureRequestStates(
  page: Page,
  { name, screenPath, apiPath, role = "customer", startRequest }: RequestStateOptions,
): Promise<void> {
  const failRequests = await suspendRequests(page, `${apiPath}*`);
  await openApp(page, await createUser({ role }), screenPath);
  await startRequest?.();
  await page.getByRole("progressbar").waitFor();
  await captureScreen(page, `${name}-loading`);

  failRequests();
  await page.getByRole("button", { name: "Try again" }).waitFor();
  await captureScreen(page, `${name}-error`);

  await page.context().setOffline(true);
  await page.getByRole("button", { name: "Try again" }).click();
  await page.getByText("isn’t saved on your phone").waitFor();
  await captureScreen(page, `${name}-offline-without-cache`);
}
