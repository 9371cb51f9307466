import { type InfiniteData, type QueryClient, useInfiniteQuery } from "@tanstack/react-query";

import type { Photos } from "@/device/device-services";
import { ApiError } from "@/lib/api/api-error";
import { apiClient, callApi, createApiFetch } from "@/lib/api/client";
import type { Schemas } from "@/lib/api/types";
import { queryKeys } from "@/lib/queries/keys";

import type { OutboxMessage, SupportMessage } from "./types";

type MessagePages = InfiniteData<Schemas["SupportMessagePage"]>;

const EMPTY_PAGES: MessagePages = { pages: [{ items: [], nextCursor: null }], pageParams: [null] };
const UPLOAD_TIMEOUT_MS = 180_000;

export function useSupportMessages() {
  return useInfiniteQuery({
    queryKey: queryKeys.supportMessages,
    queryFn: ({ pageParam, signal }: { pageParam: string | null; signal: AbortSignal }) =>
      callApi(
        apiClient.GET("/support/messages", { params: { query: { cursor: pageParam } }, signal }),
      ),
    initialPageParam: null,
    getNextPageParam: (page) => page.nextCursor,
  });
}

export type SupportMessagesQuery = ReturnType<typeof useSupportMessages>;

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

function createFormData(fields: Record<string, string | Blob>): FormData {
  const formData = new FormData();
  for (const [name, value] of Object.entries(fields)) formData.append(name, value);
  return formData;
}

/** Reads the photo of `message`, and returns the function that sends the request. */
export async function prepareMessageRequest(
  { reference, topic, body, area, transaction, photo }: OutboxMessage,
  photos: Photos,
): Promise<() => Promise<SupportMessage>> {
  const fields = { reference, topic, body, area, transactionId: transaction?.id };
  if (!photo) return () => callApi(apiClient.POST("/support/messages", { body: fields }));

  const file = await photos.readPhoto(photo.uri);
  if (!file) throw new ApiError("IMAGE_INVALID", { message: "The photo file was deleted" }, true);
  return () =>
    callApi(
      apiClient.POST("/support/photo-messages", {
        body: { message: JSON.stringify(fields), photo: photo.uri },
        bodySerializer: ({ message }) => createFormData({ message, photo: file }),
        fetch: createApiFetch(UPLOAD_TIMEOUT_MS),
      }),
    );
}
