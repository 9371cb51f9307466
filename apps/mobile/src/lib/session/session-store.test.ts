import AsyncStorage from "@react-native-async-storage/async-storage";
import { createFakeApi, neverRespond, refuse } from "@test/helpers/fake-api";
import { createFakeDevice } from "@test/helpers/fake-device";
import { buildUser } from "@test/helpers/fixtures";

import { apiClient, callApi } from "@/lib/api/client";

import { createSessionStore } from "./session-store";
import { getUserStorageKey } from "./user-storage";

async function createSignedInStore() {
  const { secureStorage, photos } = createFakeDevice();
  const store = createSessionStore(secureStorage, photos);
  await store.signIn({ accessToken: "token-1", user: buildUser({ id: "user-1" }) });

  async function restoreSession() {
    await jest.advanceTimersByTimeAsync(0);
    const restartedStore = createSessionStore(secureStorage, photos);
    await restartedStore.restore();
    return restartedStore.getState();
  }

  return { store, secureStorage, photos, restoreSession, api: createFakeApi() };
}

async function receiveResponse(response: Response) {
  createFakeApi().on("GET /home", () => response);
  await callApi(apiClient.GET("/home")).catch(() => undefined);
}

beforeEach(async () => {
  jest.useFakeTimers();
  await AsyncStorage.clear();
});

test("a session is restored without a request", async () => {
  const { restoreSession } = await createSignedInStore();
  globalThis.fetch = neverRespond;

  expect(await restoreSession()).toMatchObject({ accessToken: "token-1", user: { id: "user-1" } });
});

test("a secure storage error deletes nothing", async () => {
  const { secureStorage, restoreSession } = await createSignedInStore();
  await AsyncStorage.setItem(getUserStorageKey("user-1", "queryCache"), "{}");
  secureStorage.getItem.mockRejectedValueOnce(new Error("Could not decrypt the value"));
  expect(await restoreSession()).toBeNull();

  expect(await restoreSession()).toMatchObject({ accessToken: "token-1" });
  expect(await AsyncStorage.getItem(getUserStorageKey("user-1", "queryCache"))).toBe("{}");
});

test("a session that outlived an uninstallation is deleted", async () => {
  const { secureStorage, restoreSession } = await createSignedInStore();
  secureStorage.registerInstallation.mockResolvedValueOnce(true);

  expect([await restoreSession(), await restoreSession()]).toEqual([null, null]);
});

test("a rejected token deletes cached data and keeps unsent text", async () => {
  await createSignedInStore();
  const keys = ["queryCache", "supportOutbox", "supportDraft"].map((name) =>
    getUserStorageKey("user-1", name),
  );
  await AsyncStorage.multiSet(keys.map((key) => [key, "saved"]));

  await receiveResponse(refuse("UNAUTHENTICATED", {}, 401));
  await jest.advanceTimersByTimeAsync(0);

  const values = (await AsyncStorage.multiGet(keys)).map(([, value]) => value);
  expect(values).toEqual([null, "saved", "saved"]);
});

test("a rejected token is reported until the next sign-in", async () => {
  const { store } = await createSignedInStore();

  await receiveResponse(refuse("UNAUTHENTICATED", {}, 401));
  expect(store.signOutReasonStore.getState()).toBe("tokenRejected");
  await store.signIn({ accessToken: "token-2", user: buildUser() });

  expect(store.signOutReasonStore.getState()).toBeNull();
});

test("a 401 with another code keeps the session", async () => {
  const { store } = await createSignedInStore();

  await receiveResponse(refuse("OTP_INVALID", {}, 401));

  expect(store.getState()?.accessToken).toBe("token-1");
});

test.each([
  ["PIN_LOCKED", "pinLockedUntil"],
  ["CARD_ENTRY_LOCKED", "cardEntryLockedUntil"],
] as const)("%s is saved as %s for the next launch", async (code, field) => {
  const { restoreSession } = await createSignedInStore();

  await receiveResponse(refuse(code, { lockedUntil: "2027-01-08T09:30:00Z" }));

  expect((await restoreSession())?.user[field]).toBe("2027-01-08T09:30:00Z");
});

test("updateUser ignores another user's late response", async () => {
  const { store } = await createSignedInStore();

  store.updateUser(buildUser({ id: "user-2" }));

  expect(store.getState()?.user.id).toBe("user-1");
});

describe("signOut", () => {
  test.each([
    ["user-1", true],
    ["user-2", false],
  ])("with biometric unlock on, %s signs in to a locked balance: %s", async (id, expected) => {
    const { store } = await createSignedInStore();
    store.updateBalancePrivacy({ isBiometricUnlockEnabled: true });
    await store.signOut();

    await store.signIn({ accessToken: "token-2", user: buildUser({ id }) });

    expect(store.getState()).toMatchObject({
      isBiometricUnlockEnabled: expected,
      isBalanceHidden: expected,
    });
  });

  test("leaves a disabled biometric unlock off", async () => {
    const { store } = await createSignedInStore();
    store.updateBalancePrivacy({ isBiometricUnlockEnabled: true });
    store.updateBalancePrivacy({ isBiometricUnlockEnabled: false });
    await store.signOut();

    await store.signIn({ accessToken: "token-2", user: buildUser({ id: "user-1" }) });

    expect(store.getState()?.isBiometricUnlockEnabled).toBe(false);
  });

  test("asks the server to revoke the token", async () => {
    const { store, api } = await createSignedInStore();

    await store.signOut();
    await jest.advanceTimersByTimeAsync(0);

    const [request] = api.getRequests("POST /auth/sign-out");
    expect(request.headers.get("Authorization")).toBe("Bearer token-1");
  });

  test("deletes the session when the server does not answer", async () => {
    const { store, api, restoreSession } = await createSignedInStore();
    api.on("POST /auth/sign-out", neverRespond);

    await store.signOut();

    expect(await restoreSession()).toBeNull();
  });

  test("deletes the user's unsent text, and not another user's", async () => {
    const { store } = await createSignedInStore();
    const keys = ["user-1", "user-2"].map((userId) => getUserStorageKey(userId, "supportOutbox"));
    await AsyncStorage.multiSet(keys.map((key) => [key, "saved"]));

    await store.signOut();

    expect((await AsyncStorage.multiGet(keys)).map(([, value]) => value)).toEqual([null, "saved"]);
  });
});

test("signing out deletes the picked photos", async () => {
  const { store, photos } = await createSignedInStore();

  await store.signOut();

  expect(photos.deletePhotos).toHaveBeenCalledTimes(1);
});

test("a rejected token signs out without deleting the picked photos", async () => {
  const { store, photos } = await createSignedInStore();

  await receiveResponse(refuse("UNAUTHENTICATED", {}, 401));

  expect(store.getState()).toBeNull();
  expect(photos.deletePhotos).not.toHaveBeenCalled();
});
