import type { paths } from "@/lib/api/generated/schema";
import type { ErrorBody } from "@/lib/api/types";

import { buildConfig, buildHome } from "./fixtures";

type Method = "get" | "post" | "put" | "patch" | "delete";

/** Every operation of the API, such as "GET /transactions/{id}". */
export type Route = {
  [Path in keyof paths]: {
    [Name in Method]: paths[Path][Name] extends object ? `${Uppercase<Name>} ${Path}` : never;
  }[Method];
}[keyof paths];

export interface RecordedRequest {
  /** The parsed JSON body; empty for other content types. */
  body: Record<string, unknown>;
  query: Record<string, string>;
  pathParameters: Record<string, string>;
  headers: Headers;
}

/** Returns the JSON body of a 200 response, undefined for a 204, or a whole `Response`. */
type Handler = (request: RecordedRequest) => unknown;

function createResponse(body: unknown, status: number): Response {
  return new Response(JSON.stringify(body), {
    status,
    headers: { Date: new Date().toUTCString() },
  });
}

export function refuse(code: ErrorBody["code"], details: Partial<ErrorBody> = {}, status = 422) {
  return createResponse({ code, message: code, ...details }, status);
}

export function failWithServerError(): Response {
  return refuse("INTERNAL_ERROR", {}, 500);
}

export function failWithNetworkError(): never {
  throw new TypeError("Network request failed");
}

/** Leaves the request open until the client's timeout aborts it. */
export function neverRespond(): Promise<never> {
  return new Promise(() => undefined);
}

function matchRoute(route: Route, request: Request): RegExpExecArray | null {
  const pattern = new RegExp(`^${route.replace(/\{(\w+)\}/g, "(?<$1>[^/]+)")}$`);
  return pattern.exec(`${request.method} ${new URL(request.url).pathname}`);
}

async function recordRequest(route: Route, request: Request): Promise<RecordedRequest> {
  const isJson = request.headers.get("Content-Type") === "application/json";
  return {
    body: isJson ? JSON.parse(await request.text()) : {},
    query: parseQuery(new URL(request.url)),
    pathParameters: { ...matchRoute(route, request)?.groups },
    headers: request.headers,
  };
}

/** Implements `AbortSignal.timeout` with `setTimeout`, as React Native does, for fake timers. */
function createTimeoutSignal(timeoutMs: number): AbortSignal {
  const controller = new AbortController();
  pendingTimeouts.push(setTimeout(() => controller.abort(), timeoutMs));
  return controller.signal;
}

const pendingTimeouts: ReturnType<typeof setTimeout>[] = [];
afterEach(() => pendingTimeouts.splice(0).forEach((timeout) => clearTimeout(timeout)));

/** Replaces the global `fetch`. A route without a handler answers NOT_FOUND. */
export function createFakeApi() {
  const handlers = new Map<Route, Handler>();
  const requests = new Map<Route, RecordedRequest[]>();
  const api = {
    /** The default response of GET /home. */
    home: buildHome(),
    /** Delays every response, so that a test can count round trips on the fake clock. */
    latencyMs: 0,
    on: (route: Route, handler: Handler) => void handlers.set(route, handler),
    getRequests: (route: Route) => requests.get(route) ?? [],
  };

  async function handleRequest(request: Request): Promise<Response> {
    const route = [...handlers.keys()].find((candidate) => matchRoute(candidate, request));
    if (!route) return refuse("NOT_FOUND", {}, 404);
    const recordedRequest = await recordRequest(route, request);
    requests.set(route, [...api.getRequests(route), recordedRequest]);
    if (api.latencyMs > 0) await new Promise((resolve) => setTimeout(resolve, api.latencyMs));
    const result = await handlers.get(route)?.(recordedRequest);
    if (result instanceof Response) return result;
    return createResponse(result, result === undefined ? 204 : 200);
  }

  AbortSignal.timeout = createTimeoutSignal;
  globalThis.fetch = (input, init) =>
    new Promise((resolve, reject) => {
      init?.signal?.addEventListener("abort", () => reject(init.signal?.reason));
      handleRequest(new Request(input)).then(resolve, reject);
    });

  api.on("GET /health", () => ({ status: "ok" }));
  api.on("GET /home", () => api.home);
  api.on("GET /config", () => buildConfig());
  api.on("GET /transactions", () => ({ items: [], nextCursor: null }));
  api.on("GET /beneficiaries", () => ({ items: [], nextCursor: null }));
  api.on("POST /auth/sign-out", () => undefined);
  return api;
}

export type FakeApi = ReturnType<typeof createFakeApi>;

/** Joins the values of a repeated parameter with commas. */
function parseQuery({ searchParams }: URL): Record<string, string> {
  return Object.fromEntries(
    [...searchParams.keys()].map((name) => [name, searchParams.getAll(name).join()]),
  );
}
