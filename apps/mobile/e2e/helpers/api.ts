import createClient from "openapi-fetch";

import type { paths } from "@/lib/api/generated/schema";

import { API_URL } from "./environment";

/** Returns a typed client that calls the real API as `user`, and throws unless the status is 2xx. */
export function createApiClient(user?: { accessToken: string }) {
  return createClient<paths>({
    baseUrl: API_URL,
    headers: user && { Authorization: `Bearer ${user.accessToken}` },
    fetch: fetchOrThrow,
  });
}

/** Returns the response body of a call made with `createApiClient`. */
export async function readBody<Body>(call: Promise<{ data?: Body }>): Promise<Body> {
  const { data } = await call;
  if (data === undefined) throw new Error("The response has no body");
  return data;
}

export async function fetchOrThrow(request: Request): Promise<Response> {
  const response = await fetch(request);
  if (response.ok) return response;
  throw new Error(`${request.method} ${request.url}: ${response.status} ${await response.text()}`);
}
