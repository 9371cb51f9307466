import type { Page } from "@playwright/test";

import { API_URL } from "./environment";

/** Lets the next request to `path` reach the server, and fails its response. */
export async function dropNextResponse(page: Page, path: string): Promise<void> {
  await page.route(`${API_URL}${path}`, (route) => route.fetch().then(() => route.abort()), {
    times: 1,
  });
}
