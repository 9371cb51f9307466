import type { InfiniteData, QueryClient } from "@tanstack/react-query";

import type { Schemas } from "@/lib/api/types";
import { queryKeys } from "@/lib/queries/keys";

import type { SupportMessage } from "./types";

type MessagePages = InfiniteData<Schemas["SupportMessagePage"]>;

const EMPTY_PAGES: MessagePages = { pages: [{ items: [], nextCursor: null }], pageParams: [null] };

/** Writes a message from a response or a live event into the thread. */
export function storeSupportMessage(queryClient: QueryClient, message: SupportMessage): void {
  const queryKey = queryKeys.supportMessages;
  const state = queryClient.getQueryState<MessagePages>(queryKey);
  const { pages, pageParams } = state?.data ?? EMPTY_PAGES;
  if (pages.some((page) => page.items.some(({ id }) => id === message.id))) return;

  const [newestPage, ...olderPages] = pages;
  queryClient.setQueryData<MessagePages>(queryKey, {
    pages: [{ ...newestPage, items: [message, ...newestPage.items] }, ...olderPages],
    pageParams,
  });
  // A fetch that started before the message existed would remove it, so that fetch is restarted.
  const isLoaded = state?.status === "success" && state.fetchStatus === "idle";
  void queryClient.invalidateQueries({ queryKey, refetchType: isLoaded ? "none" : "active" });
  if (message.fromStaff) void queryClient.invalidateQueries({ queryKey: queryKeys.home });
}
