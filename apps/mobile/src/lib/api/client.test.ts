import { getServerTime } from "@/lib/time/server-clock";
import { createFakeApi, failWithServerError, neverRespond, refuse } from "@test/helpers/fake-api";

import { apiClient, callApi, setApiSession } from "./client";

function fetchHomeError() {
  return callApi(apiClient.GET("/home")).catch((error) => error);
}

beforeEach(() => jest.useFakeTimers({ now: new Date("2027-01-08T09:10:00Z") }));

test("a request carries the session's bearer token", async () => {
  const api = createFakeApi();
  setApiSession({ accessToken: "token-1", onRefusal: jest.fn() });

  await callApi(apiClient.GET("/home"));

  expect(api.getRequests("GET /home")[0].headers.get("Authorization")).toBe("Bearer token-1");
});

test("a coded 4xx response is a refusal with its details", async () => {
  createFakeApi().on("GET /home", () => refuse("PIN_INVALID", { attemptsRemaining: 2 }));

  expect(await fetchHomeError()).toMatchObject({
    code: "PIN_INVALID",
    details: { attemptsRemaining: 2 },
    isRefusal: true,
  });
});

test("a coded 5xx response is not a refusal", async () => {
  createFakeApi().on("GET /home", failWithServerError);

  expect(await fetchHomeError()).toMatchObject({ code: "INTERNAL_ERROR", isRefusal: false });
});

test("a proxy's 4xx page is not a refusal", async () => {
  createFakeApi().on("GET /home", () => new Response("<html>", { status: 408 }));

  expect(await fetchHomeError()).toMatchObject({ code: "UNEXPECTED_RESPONSE", isRefusal: false });
});

test("a request without a response fails after 15 seconds", async () => {
  createFakeApi().on("GET /home", neverRespond);
  const onSettled = jest.fn();
  void fetchHomeError().then(onSettled);

  await jest.advanceTimersByTimeAsync(14_999);
  expect(onSettled).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);

  expect(onSettled).toHaveBeenCalledWith(expect.objectContaining({ code: "NETWORK_FAILED" }));
});

test("the timeout also aborts a body that stalls after the headers", async () => {
  createFakeApi();
  globalThis.fetch = async (_request, init) =>
    Object.assign(new Response(), {
      text: () =>
        new Promise<string>((_resolve, reject) => init?.signal?.addEventListener("abort", reject)),
    });
  const pendingError = fetchHomeError();

  await jest.advanceTimersByTimeAsync(15_000);

  expect(await pendingError).toMatchObject({ code: "NETWORK_FAILED", isRefusal: false });
});

test("the Date header sets the server clock", async () => {
  const headers = { Date: "Fri, 08 Jan 2027 09:00:00 GMT" };
  createFakeApi().on("GET /home", () => new Response("{}", { headers }));

  await callApi(apiClient.GET("/home"));

  expect(new Date(getServerTime()).toISOString()).toBe("2027-01-08T09:00:00.000Z");
});

test("a refusal of an earlier session's request does not reach the current session", async () => {
  createFakeApi().on("GET /home", () => refuse("UNAUTHENTICATED", {}, 401));
  const onRefusal = jest.fn();
  setApiSession({ accessToken: "token-1", onRefusal });
  const pendingError = fetchHomeError();

  setApiSession({ accessToken: "token-2", onRefusal });
  await pendingError;

  expect(onRefusal).not.toHaveBeenCalled();
});
