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

/** Accepts the live updates socket and delivers nothing. Call it before the app is opened. */
export async function blockLiveUpdates(page: Page): Promise<void> {
  await page.routeWebSocket(/socket\.io/, () => undefined);
}

/** Matches the request with which the app asks for the outcome of a write. */
export function isLookupByReference(url: URL): boolean {
  return url.searchParams.has("reference");
}

/** Dates each lookup by reference after the request's expiry, so an empty one means "not sent". */
export async function expireUnresolvedRequests(page: Page): Promise<void> {
  await page.route(isLookupByReference, async (route) => {
    const response = await route.fetch();
    const date = new Date(Date.now() + 600_000).toUTCString();
    await route.fulfill({ response, headers: { ...response.headers(), date } });
  });
}
