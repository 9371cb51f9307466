import AsyncStorage from "@react-native-async-storage/async-storage";
import type { QueryClient } from "@tanstack/react-query";
import {
  persistQueryClientRestore,
  persistQueryClientSave,
} from "@tanstack/react-query-persist-client";

import { queryKeys } from "./keys";
import { createPersistOptions } from "./persistence";
import { createQueryClient } from "./query-provider";

function saveCache(queryClient: QueryClient, isSignedIn = true) {
  return persistQueryClientSave({
    queryClient,
    ...createPersistOptions("user-1", () => isSignedIn),
  });
}

async function restoreCache(userId = "user-1") {
  const queryClient = createQueryClient();
  await persistQueryClientRestore({ queryClient, ...createPersistOptions(userId, () => true) });
  return queryClient.getQueriesData({});
}

beforeEach(async () => {
  jest.useFakeTimers();
  await AsyncStorage.clear();
});

test("only allowlisted queries are saved", async () => {
  const queryClient = createQueryClient();
  queryClient.setQueryData(queryKeys.home, "home data");
  queryClient.setQueryData(queryKeys.lookup("wallet", {}), "lookup data");

  await saveCache(queryClient);

  expect(await restoreCache()).toEqual([[["home"], "home data"]]);
});

test("a list is saved with its first three pages", async () => {
  const queryClient = createQueryClient();
  queryClient.setQueryData(queryKeys.transactionList(), {
    pages: [1, 2, 3, 4],
    pageParams: [null, "b", "c", "d"],
  });

  await saveCache(queryClient);

  expect((await restoreCache())[0][1]).toEqual({ pages: [1, 2, 3], pageParams: [null, "b", "c"] });
});

test("at most ten queries of one root are saved", async () => {
  const queryClient = createQueryClient();
  for (const id of "abcdefghijkl") queryClient.setQueryData(queryKeys.transaction(id), { id });

  await saveCache(queryClient);

  expect(await restoreCache()).toHaveLength(10);
});

test("another user restores nothing", async () => {
  const queryClient = createQueryClient();
  queryClient.setQueryData(queryKeys.home, "home data");

  await saveCache(queryClient);

  expect(await restoreCache("user-2")).toEqual([]);
});

test("nothing is written after sign-out", async () => {
  const queryClient = createQueryClient();
  queryClient.setQueryData(queryKeys.home, "home data");

  await saveCache(queryClient, false);

  expect(await AsyncStorage.getAllKeys()).toEqual([]);
});
