import AsyncStorage from "@react-native-async-storage/async-storage";

import { ApiError } from "@/lib/api/api-error";
import { synchronizeServerClock } from "@/lib/time/server-clock";
import { createFakeApi, failWithNetworkError, neverRespond } from "@test/helpers/fake-api";
import { buildTransaction } from "@test/helpers/fixtures";

import { createPaymentStore } from "./payment-store";
import { loadUnresolvedPayment } from "./unresolved-payment-storage";

const TRANSACTION = buildTransaction({ type: "airtime", reference: "reference-1" });
const FIRST_ATTEMPT = { reference: "reference-1", expiresAt: "2027-01-08T09:02:00.000Z" };
const EMPTY_PAGE = { items: [], nextCursor: null };

const acceptRequest = async () => TRANSACTION;
const timeOutRequest = () => Promise.reject(new ApiError("NETWORK_FAILED"));
const refuseRequest = () => Promise.reject(new ApiError("INSUFFICIENT_BALANCE", {}, true));

async function launchStore(userId = "user-1") {
  const onAccepted = jest.fn();
  const store = createPaymentStore(userId, onAccepted);
  await store.restore();
  return { store, onAccepted, api: createFakeApi() };
}

async function launchStoreWithUnknownOutcome() {
  const context = await launchStore();
  await context.store.submit("reference-1", timeOutRequest);
  return context;
}

beforeEach(async () => {
  jest.useFakeTimers({ now: new Date("2027-01-08T09:00:00Z") });
  synchronizeServerClock("Fri, 08 Jan 2027 09:00:00 GMT");
  await AsyncStorage.clear();
});

describe("submit", () => {
  test("saves the reference and its expiry before sending", async () => {
    const { store } = await launchStore();
    let savedAttempt;

    await store.submit("reference-1", async () => {
      savedAttempt = await loadUnresolvedPayment("user-1");
      return TRANSACTION;
    });

    expect(savedAttempt).toEqual(FIRST_ATTEMPT);
  });

  test("sets expiresAt by the server's clock", async () => {
    const { store } = await launchStore();
    synchronizeServerClock("Fri, 08 Jan 2027 08:50:00 GMT");
    const send = jest.fn(acceptRequest);

    await store.submit("reference-1", send);

    expect(send).toHaveBeenCalledWith({
      reference: "reference-1",
      expiresAt: "2027-01-08T08:52:00.000Z",
    });
  });

  test("reads the server's time again after the device clock is set", async () => {
    const { store, api } = await launchStore();
    jest.setSystemTime(new Date("2028-01-08T09:00:00Z"));
    const headers = { Date: "Fri, 08 Jan 2027 09:00:00 GMT" };
    api.on("GET /health", () => new Response("{}", { headers }));

    await store.submit("reference-1", timeOutRequest);

    expect(store.getState().attempt).toEqual(FIRST_ATTEMPT);
  });

  test("sends nothing if the server's time cannot be read", async () => {
    const { store, api } = await launchStore();
    jest.setSystemTime(new Date("2028-01-08T09:00:00Z"));
    api.on("GET /health", failWithNetworkError);
    const send = jest.fn(acceptRequest);

    await expect(store.submit("reference-1", send)).rejects.toThrow("Network request failed");

    expect(send).not.toHaveBeenCalled();
  });

  test("sends nothing if the reference cannot be saved", async () => {
    const { store } = await launchStore();
    jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(new Error("disk is full"));
    const send = jest.fn(acceptRequest);

    await expect(store.submit("reference-1", send)).rejects.toThrow("disk is full");

    expect(send).not.toHaveBeenCalled();
    expect(store.getState().status).toBe("idle");
  });

  test("sends once when called twice in one frame", async () => {
    const { store } = await launchStore();
    const send = jest.fn(acceptRequest);

    await Promise.all([store.submit("reference-1", send), store.submit("reference-1", send)]);

    expect(send).toHaveBeenCalledTimes(1);
  });

  test("reports an accepted payment and deletes its reference", async () => {
    const { store, onAccepted } = await launchStore();

    await store.submit("reference-1", acceptRequest);

    expect(onAccepted.mock.calls).toEqual([[TRANSACTION]]);
    expect(await loadUnresolvedPayment("user-1")).toBeNull();
  });

  test("deletes the reference of a refused first request", async () => {
    const { store } = await launchStore();

    await expect(store.submit("reference-1", refuseRequest)).rejects.toThrow(
      "INSUFFICIENT_BALANCE",
    );

    expect(await loadUnresolvedPayment("user-1")).toBeNull();
  });

  test("keeps the outcome unknown after a refused retry", async () => {
    const { store } = await launchStoreWithUnknownOutcome();

    await expect(store.submit("reference-1", refuseRequest)).rejects.toThrow(
      "INSUFFICIENT_BALANCE",
    );

    expect(store.getState()).toEqual({ status: "unknown", attempt: FIRST_ATTEMPT });
    expect(await loadUnresolvedPayment("user-1")).toEqual(FIRST_ATTEMPT);
  });

  test("extends the expiry when a retry also times out", async () => {
    const { store } = await launchStoreWithUnknownOutcome();
    jest.advanceTimersByTime(60_000);

    await store.submit("reference-1", timeOutRequest);

    expect(store.getState().attempt?.expiresAt).toBe("2027-01-08T09:03:00.000Z");
  });

  test("does not send another reference while one is unresolved", async () => {
    const { store } = await launchStoreWithUnknownOutcome();
    const send = jest.fn(acceptRequest);

    await store.submit("reference-2", send);

    expect(send).not.toHaveBeenCalled();
  });
});

describe("checkOutcome", () => {
  test("accepts the transaction that has the reference", async () => {
    const { store, api, onAccepted } = await launchStoreWithUnknownOutcome();
    api.on("GET /transactions", () => ({ items: [TRANSACTION], nextCursor: null }));

    await store.checkOutcome();

    expect(api.getRequests("GET /transactions")[0].query).toEqual({ reference: "reference-1" });
    expect(onAccepted.mock.calls).toEqual([[TRANSACTION]]);
  });

  test.each([
    [119, "unknown"],
    [121, "unknown"],
    [136, "notSent"],
  ])("an empty lookup after %d seconds gives %s", async (elapsedSeconds, expected) => {
    const { store } = await launchStoreWithUnknownOutcome();
    jest.advanceTimersByTime(elapsedSeconds * 1000);

    await store.checkOutcome();

    expect(store.getState().status).toBe(expected);
  });

  test("an empty lookup that started before the deadline proves nothing", async () => {
    const { store, api } = await launchStoreWithUnknownOutcome();
    jest.advanceTimersByTime(130_000);
    api.on("GET /transactions", () => {
      jest.advanceTimersByTime(14_000);
      return EMPTY_PAGE;
    });

    await store.checkOutcome();

    expect(store.getState().status).toBe("unknown");
  });

  test("a fast device clock does not expire the request", async () => {
    const { store, api } = await launchStoreWithUnknownOutcome();
    jest.setSystemTime(new Date("2027-01-08T09:10:00Z"));
    const headers = { Date: "Fri, 08 Jan 2027 09:00:20 GMT" };
    api.on("GET /transactions", () => new Response(JSON.stringify(EMPTY_PAGE), { headers }));

    await store.checkOutcome();

    expect(store.getState().status).toBe("unknown");
  });

  test("a failed lookup after the deadline proves nothing", async () => {
    const { store, api } = await launchStoreWithUnknownOutcome();
    jest.advanceTimersByTime(600_000);
    api.on("GET /transactions", failWithNetworkError);

    await expect(store.checkOutcome()).rejects.toThrow("Network request failed");

    expect(store.getState().status).toBe("unknown");
  });

  test("an expired lookup does not discard a retry that started during it", async () => {
    const { store, api } = await launchStoreWithUnknownOutcome();
    jest.advanceTimersByTime(600_000);
    api.on("GET /transactions", async () => {
      await store.submit("reference-1", timeOutRequest);
      return EMPTY_PAGE;
    });

    await store.checkOutcome();

    expect(store.getState().status).toBe("unknown");
  });
});

describe("an unsent payment", () => {
  async function expirePayment() {
    const { store } = await launchStoreWithUnknownOutcome();
    jest.advanceTimersByTime(600_000);
    await store.checkOutcome();
    return store;
  }

  test("stays saved for the next launch until the user has seen it", async () => {
    await expirePayment();

    expect(await loadUnresolvedPayment("user-1")).toEqual(FIRST_ATTEMPT);
  });

  test("is deleted once it is acknowledged", async () => {
    const store = await expirePayment();

    store.acknowledgeNotSent();

    expect(await loadUnresolvedPayment("user-1")).toBeNull();
  });
});

describe("after sign-out", () => {
  test("a late response is left for the next sign-in", async () => {
    const { store, onAccepted } = await launchStore();

    await store.submit("reference-1", async () => {
      store.deactivate();
      return TRANSACTION;
    });

    expect(onAccepted).not.toHaveBeenCalled();
    expect(await loadUnresolvedPayment("user-1")).toEqual(FIRST_ATTEMPT);
  });

  test("a late lookup is left for the next sign-in", async () => {
    const { store, api, onAccepted } = await launchStoreWithUnknownOutcome();
    api.on("GET /transactions", () => {
      store.deactivate();
      return { items: [TRANSACTION], nextCursor: null };
    });

    await store.checkOutcome();

    expect(onAccepted).not.toHaveBeenCalled();
    expect(await loadUnresolvedPayment("user-1")).toEqual(FIRST_ATTEMPT);
  });
});

describe("after the app is terminated during a request", () => {
  beforeEach(async () => {
    const { store } = await launchStore("user-1");
    void store.submit("reference-1", neverRespond);
    await jest.advanceTimersByTimeAsync(0);
  });

  test("the same user's outcome is unknown", async () => {
    const { store } = await launchStore("user-1");

    expect(store.getState()).toEqual({ status: "unknown", attempt: FIRST_ATTEMPT });
  });

  test("another user has no unresolved payment", async () => {
    const { store } = await launchStore("user-2");

    expect(store.getState()).toEqual({ status: "idle" });
  });
});
