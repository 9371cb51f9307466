import type { InfiniteData, QueryClient } from "@tanstack/react-query";

import type { Schemas } from "@/lib/api/types";
import { queryKeys } from "@/lib/queries/keys";

import type { SupportMessage } from "./types";

type MessagePages = InfiniteData<Schemas["SupportMessagePage"]>;

const EMPTY_PAGES: MessagePages = { pages: [{ items: [], nextCursor: null }], pageParams: [null] };

/** Writes a message from a response or a live event into the thread. */
export function storeSupportMessage(queryClient: QueryClient, message: SupportMessage): void {
  const queryKey = queryKeys.supportMessages;
  const { pages, pageParams } = queryClient.getQueryData<MessagePages>(queryKey) ?? EMPTY_PAGES;
  if (pages.some((page) => page.items.some(({ id }) => id === message.id))) return;

  const [newestPage, ...olderPages] = pages;
  queryClient.setQueryData<MessagePages>(queryKey, {
    pages: [{ ...newestPage, items: [message, ...newestPage.items] }, ...olderPages],
    pageParams,
  });
  // Also cancels a fetch that started before the message existed, whose result would remove it.
  void queryClient.invalidateQueries({ queryKey });
  if (message.fromStaff) void queryClient.invalidateQueries({ queryKey: queryKeys.home });
}
