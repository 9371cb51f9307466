import AsyncStorage from "@react-native-async-storage/async-storage";

import { ApiError } from "@/lib/api/api-error";
import { apiClient, callApi } from "@/lib/api/client";
import type { Transaction } from "@/lib/api/types";
import { createQueryClient } from "@/lib/queries/query-provider";
import { synchronizeServerClock } from "@/lib/time/server-clock";
import {
  createFakeApi,
  failWithNetworkError,
  type FakeApi,
  neverRespond,
} from "@test/helpers/fake-api";
import { buildTransaction } from "@test/helpers/fixtures";

import { type RequestKind, RequestTracker, type Submission } from "./tracker";

const TRANSACTION = buildTransaction({ type: "airtime", reference: "reference-1" });
const FIRST_ATTEMPT = { reference: "reference-1", expiresAt: "2027-01-08T09:02:00.000Z" };
const UNKNOWN_REQUEST = { ...FIRST_ATTEMPT, kind: "payment", status: "unknown" };
const EMPTY_PAGE = { items: [], nextCursor: null };

const KIND: RequestKind<Transaction> = {
  name: "payment",
  liveEvent: "transaction.updated",
  lookUp: (reference) =>
    callApi(apiClient.GET("/transactions", { params: { query: { reference } } })),
  storeResult: () => undefined,
  describeResult: () => ({ message: "Paid", href: "/" }),
};

const acceptRequest = async () => TRANSACTION;
const timeOutRequest = () => Promise.reject(new ApiError("NETWORK_FAILED"));
const refuseRequest = () => Promise.reject(new ApiError("INSUFFICIENT_BALANCE", {}, true));

let api: FakeApi;
let tracker: RequestTracker;

async function launchTracker(userId = "user-1") {
  const launchedTracker = new RequestTracker(userId, createQueryClient(), [KIND]);
  await launchedTracker.restoreRequests();
  return launchedTracker;
}

async function readSavedRequests(userId?: string) {
  return (await launchTracker(userId)).store.getState().requests;
}

/** Returns the error that the submission rejects with, if any. */
function submitRequest(
  send: Submission<Transaction>["send"],
  overrides: Partial<Submission<Transaction>> = {},
) {
  return tracker
    .submitRequest(KIND, { reference: "reference-1", send, ...overrides })
    .catch((error: Error) => error);
}

function getStatus() {
  return tracker.getRequest("reference-1")?.status;
}

beforeEach(async () => {
  jest.useFakeTimers({ now: new Date("2027-01-08T09:00:00Z") });
  synchronizeServerClock("Fri, 08 Jan 2027 09:00:00 GMT");
  await AsyncStorage.clear();
  api = createFakeApi();
  tracker = await launchTracker();
});

describe("submitRequest", () => {
  test("saves the kind, the reference and its expiry before sending", async () => {
    let savedRequests;

    await submitRequest(async () => {
      savedRequests = await readSavedRequests();
      return TRANSACTION;
    });

    expect(savedRequests).toEqual([UNKNOWN_REQUEST]);
  });

  test("sets expiresAt by the server's clock", async () => {
    synchronizeServerClock("Fri, 08 Jan 2027 08:50:00 GMT");
    const send = jest.fn(acceptRequest);

    await submitRequest(send);

    expect(send).toHaveBeenCalledWith({
      reference: "reference-1",
      expiresAt: "2027-01-08T08:52:00.000Z",
    });
  });

  test("reads the server's time again after the device clock is set", async () => {
    jest.setSystemTime(new Date("2028-01-08T09:00:00Z"));
    const headers = { Date: "Fri, 08 Jan 2027 09:00:00 GMT" };
    api.on("GET /health", () => new Response("{}", { headers }));

    await submitRequest(timeOutRequest);

    expect(await readSavedRequests()).toEqual([UNKNOWN_REQUEST]);
  });

  test("sends nothing if the server's time cannot be read", async () => {
    jest.setSystemTime(new Date("2028-01-08T09:00:00Z"));
    api.on("GET /health", failWithNetworkError);
    const send = jest.fn(acceptRequest);

    expect(await submitRequest(send)).toMatchObject({ code: "NETWORK_FAILED" });
    expect(send).not.toHaveBeenCalled();
    expect(getStatus()).toBe("notSent");
  });

  test("sends nothing if the expiry cannot be saved", async () => {
    jest
      .mocked(AsyncStorage.setItem)
      .mockResolvedValueOnce()
      .mockRejectedValueOnce(new Error("disk is full"));
    const send = jest.fn(acceptRequest);

    expect(await submitRequest(send)).toEqual(new Error("disk is full"));
    expect(send).not.toHaveBeenCalled();
    expect(getStatus()).toBe("notSent");
  });

  test("sends once when called twice in one frame", async () => {
    const send = jest.fn(acceptRequest);

    await Promise.all([submitRequest(send), submitRequest(send)]);

    expect(send).toHaveBeenCalledTimes(1);
  });

  test("forgets a request whose result a screen has received", async () => {
    const resultListener = jest.fn();

    await submitRequest(acceptRequest, { resultListener });

    expect(resultListener.mock.calls).toEqual([[TRANSACTION]]);
    expect(await readSavedRequests()).toEqual([]);
  });

  test("reports a refusal that arrives after the screen was closed as not sent", async () => {
    await submitRequest(refuseRequest);

    expect(getStatus()).toBe("notSent");
  });

  test("forgets a first request whose refusal a screen shows", async () => {
    const error = await submitRequest(refuseRequest, { resultListener: jest.fn() });

    expect(error).toMatchObject({ code: "INSUFFICIENT_BALANCE" });
    expect(await readSavedRequests()).toEqual([]);
  });

  test("keeps a result that a live event delivered before the request failed", async () => {
    await submitRequest(() => {
      tracker.acceptResult(KIND, TRANSACTION);
      return timeOutRequest();
    });

    expect(getStatus()).toBe("accepted");
  });
});

describe("with an unknown outcome", () => {
  beforeEach(async () => {
    await submitRequest(timeOutRequest);
  });

  test("a refused retry leaves it unknown, with its first expiry", async () => {
    jest.advanceTimersByTime(60_000);

    await submitRequest(refuseRequest);

    expect(tracker.getRequest("reference-1")).toEqual(UNKNOWN_REQUEST);
  });

  test("a retry that also times out extends the expiry", async () => {
    jest.advanceTimersByTime(60_000);

    await submitRequest(timeOutRequest);

    expect(tracker.getRequest("reference-1")?.expiresAt).toBe("2027-01-08T09:03:00.000Z");
  });

  test.each([
    [undefined, 0],
    ["270100044191", 1],
  ])("another reference with the subject %s is sent %d times", async (subject, expectedCount) => {
    const send = jest.fn(acceptRequest);

    await submitRequest(send, { reference: "reference-2", subject });

    expect(send).toHaveBeenCalledTimes(expectedCount);
  });

  test("a live event with another reference does not resolve it", () => {
    tracker.acceptResult(KIND, buildTransaction());

    expect(getStatus()).toBe("unknown");
  });

  test.each([
    [119, "unknown"],
    [121, "unknown"],
    [136, "notSent"],
  ])("an empty lookup after %d seconds gives %s", async (elapsedSeconds, expected) => {
    jest.advanceTimersByTime(elapsedSeconds * 1000);

    await tracker.checkOutcomes();

    expect(getStatus()).toBe(expected);
  });

  test("an empty lookup that started before the deadline proves nothing", async () => {
    jest.advanceTimersByTime(130_000);
    api.on("GET /transactions", () => {
      jest.advanceTimersByTime(14_000);
      return EMPTY_PAGE;
    });

    await tracker.checkOutcomes();

    expect(getStatus()).toBe("unknown");
  });

  test("a fast device clock does not expire the request", async () => {
    jest.setSystemTime(new Date("2027-01-08T09:10:00Z"));
    const headers = { Date: "Fri, 08 Jan 2027 09:00:20 GMT" };
    api.on("GET /transactions", () => new Response(JSON.stringify(EMPTY_PAGE), { headers }));

    await tracker.checkOutcomes();

    expect(getStatus()).toBe("unknown");
  });

  test("a failed lookup after the deadline proves nothing", async () => {
    jest.advanceTimersByTime(600_000);
    api.on("GET /transactions", failWithNetworkError);

    await tracker.checkOutcomes();

    expect(getStatus()).toBe("unknown");
  });

  test("an expired lookup does not discard a retry that started during it", async () => {
    jest.advanceTimersByTime(600_000);
    api.on("GET /transactions", async () => {
      await submitRequest(timeOutRequest);
      return EMPTY_PAGE;
    });

    await tracker.checkOutcomes();

    expect(getStatus()).toBe("unknown");
  });

  test("it cannot be acknowledged", () => {
    tracker.acknowledgeOutcome("reference-1");

    expect(getStatus()).toBe("unknown");
  });
});

describe("an outcome that no screen has shown", () => {
  beforeEach(async () => {
    await submitRequest(acceptRequest);
  });

  test("is looked up again at the next launch", async () => {
    expect(await readSavedRequests()).toEqual([UNKNOWN_REQUEST]);
  });

  test("is deleted once it is acknowledged", async () => {
    tracker.acknowledgeOutcome("reference-1");

    expect(await readSavedRequests()).toEqual([]);
  });
});

test("another user does not inherit a request in flight", async () => {
  void submitRequest(neverRespond);
  await jest.advanceTimersByTimeAsync(0);

  expect(await readSavedRequests("user-2")).toEqual([]);
});

test("a payment saved by release 1.0.0 is tracked once, at every launch", async () => {
  await AsyncStorage.setItem(
    "kaadi.unresolvedPayment|https://api.kaadi.test|user-1",
    '{"reference":"reference-1","expiresAt":"2027-01-08T09:02:00.000Z"}',
  );

  expect(await readSavedRequests()).toEqual([UNKNOWN_REQUEST]);
  expect(await readSavedRequests()).toEqual([UNKNOWN_REQUEST]);
});
