import type { Page } from "@playwright/test";

import type { ErrorBody } from "@/lib/api/types";

import { API_URL } from "./environment";

/** Lets the next request to `path` reach the server, and fails its response. */
export async function dropNextResponse(page: Page, path: string): Promise<void> {
  await page.route(`${API_URL}${path}`, (route) => route.fetch().then(() => route.abort()), {
    times: 1,
  });
}

/** Leaves the requests to `path` pending. Returns the function that fails them and later ones. */
export async function suspendRequests(
  page: Page,
  path: string,
  options?: { times: number },
): Promise<() => void> {
  const { promise, resolve } = Promise.withResolvers<void>();
  await page.route(`${API_URL}${path}`, (route) => promise.then(() => route.abort()), options);
  return resolve;
}

/** Answers the requests to `path` with `error`, without reaching the server. */
export async function refuseRequests(
  page: Page,
  path: string,
  error: Partial<ErrorBody>,
): Promise<void> {
  await page.route(`${API_URL}${path}`, (route) => route.fulfill({ status: 422, json: error }));
}
