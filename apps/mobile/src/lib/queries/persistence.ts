import AsyncStorage from "@react-native-async-storage/async-storage";
import { createAsyncStoragePersister } from "@tanstack/query-async-storage-persister";
import type { DehydratedState, InfiniteData } from "@tanstack/react-query";
import type {
  PersistedClient,
  PersistQueryClientOptions,
} from "@tanstack/react-query-persist-client";

import { appConfig } from "@/lib/api/app-config";
import { getUserStorageKey } from "@/lib/session/user-storage";

import { migrateQueries } from "./cache-migration";
import { PERSISTED_QUERY_ROOTS } from "./keys";

// The cache is one AsyncStorage value, and Android cannot read a value larger than 2 MB.
const MAX_PERSISTED_PAGE_COUNT = 3;
const MAX_PERSISTED_QUERIES_PER_ROOT = 10;
// A cache with another buster is discarded, because its responses may lack fields.
const CACHE_BUSTER = `kaadi@${appConfig.version}`;
const MIGRATED_BUSTER = "1.0.0";

type DehydratedQuery = DehydratedState["queries"][number];

function isInfiniteData(data: unknown): data is InfiniteData<unknown> {
  return typeof data === "object" && data !== null && "pages" in data && "pageParams" in data;
}

function limitPages(data: unknown): unknown {
  if (!isInfiniteData(data)) return data;
  return {
    pages: data.pages.slice(0, MAX_PERSISTED_PAGE_COUNT),
    pageParams: data.pageParams.slice(0, MAX_PERSISTED_PAGE_COUNT),
  };
}

/** A failed refresh keeps its query's last data, which is saved without the error. */
function toPersistedQuery(query: DehydratedQuery): DehydratedQuery {
  const data = limitPages(query.state.data);
  return {
    ...query,
    state: { ...query.state, data, status: "success", error: null, fetchFailureReason: null },
  };
}

function serializeCache(client: PersistedClient): string {
  const queries = PERSISTED_QUERY_ROOTS.flatMap((root) =>
    client.clientState.queries
      .filter((query) => query.queryKey[0] === root)
      .sort((first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt)
      .slice(0, MAX_PERSISTED_QUERIES_PER_ROOT)
      .map(toPersistedQuery),
  );
  // Mutations are never saved, because their variables contain PINs.
  return JSON.stringify({ ...client, clientState: { queries, mutations: [] } });
}

function deserializeCache(text: string): PersistedClient {
  const client: PersistedClient = JSON.parse(text);
  if (client.buster !== MIGRATED_BUSTER) return client;
  const queries = migrateQueries(client.clientState.queries);
  return { ...client, buster: CACHE_BUSTER, clientState: { queries, mutations: [] } };
}

export function createPersistOptions(
  userId: string,
  isSignedIn: () => boolean,
): Omit<PersistQueryClientOptions, "queryClient"> {
  return {
    persister: createAsyncStoragePersister({
      key: getUserStorageKey(userId, "queryCache"),
      serialize: serializeCache,
      deserialize: deserializeCache,
      storage: {
        ...AsyncStorage,
        // A throttled write can run after sign-out has cleared the storage.
        setItem: (key, value) => (isSignedIn() ? AsyncStorage.setItem(key, value) : undefined),
      },
    }),
    buster: CACHE_BUSTER,
    maxAge: Infinity,
    dehydrateOptions: { shouldDehydrateQuery: (query) => query.state.data !== undefined },
  };
}
