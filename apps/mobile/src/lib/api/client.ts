import createClient from "openapi-fetch";
import { create } from "zustand";

import { synchronizeServerClock } from "@/lib/time/server-clock";

import { ApiError } from "./api-error";
import { appConfig } from "./app-config";
import type { paths } from "./generated/schema";
import type { ErrorBody } from "./types";

const REQUEST_TIMEOUT_MS = 15_000;

interface ApiSession {
  accessToken: string;
  onRefusal: (error: ApiError) => void;
}

interface ApiResult<Data> {
  response: Response;
  data?: Data;
  error?: unknown;
}

let currentSession: ApiSession | null = null;

/** True once the server has refused this version of the app. */
export const useIsUpdateRequired = create(() => false);

export function setApiSession(session: ApiSession | null): void {
  currentSession = session;
}

export function getAuthorizationHeaders(): Record<string, string> {
  return currentSession ? { Authorization: `Bearer ${currentSession.accessToken}` } : {};
}

/** Returns a `fetch` that adds the bearer token. `timeoutMs` also covers reading the body. */
export function createApiFetch(timeoutMs: number): (request: Request) => Promise<Response> {
  return (request) => {
    for (const [name, value] of Object.entries(getAuthorizationHeaders())) {
      request.headers.set(name, value);
    }
    const signal = AbortSignal.any([request.signal, AbortSignal.timeout(timeoutMs)]);
    return fetch(request, { signal });
  };
}

export const apiClient = createClient<paths>({
  baseUrl: appConfig.apiUrl,
  headers: { "X-App-Version": appConfig.version },
  fetch: createApiFetch(REQUEST_TIMEOUT_MS),
});

/** Returns the body of an `apiClient` call, or throws an `ApiError`. */
export async function callApi<Data>(pendingResult: Promise<ApiResult<Data>>): Promise<Data> {
  const requestSession = currentSession;
  const { response, data, error } = await pendingResult.catch((cause: unknown) => {
    throw new ApiError("NETWORK_FAILED", { message: String(cause) });
  });
  synchronizeServerClock(response.headers.get("Date"));
  // openapi-fetch sets `data` for every 2xx status, which its result type cannot express.
  if (response.ok) return data as Data;

  const apiError = isErrorBody(error)
    ? new ApiError(error.code, error, response.status < 500)
    : new ApiError("UNEXPECTED_RESPONSE", { message: `HTTP ${response.status} without a code` });
  if (apiError.code === "UPDATE_REQUIRED") useIsUpdateRequired.setState(true);
  // A late response to an earlier session's request must not sign the current user out.
  if (apiError.isRefusal && requestSession === currentSession) requestSession?.onRefusal(apiError);
  throw apiError;
}

function isErrorBody(body: unknown): body is ErrorBody {
  return (
    typeof body === "object" && body !== null && "code" in body && typeof body.code === "string"
  );
}
