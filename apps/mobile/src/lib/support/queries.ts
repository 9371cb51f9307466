import { useInfiniteQuery, useMutation, useQueryClient } from "@tanstack/react-query";
import { randomUUID } from "expo-crypto";
import { useIsFocused } from "expo-router";
import { useEffect } from "react";

import { apiClient, callApi } from "@/lib/api/client";
import type { Home, Schemas } from "@/lib/api/types";
import { useIsOnline } from "@/lib/queries/connectivity";
import { useHome } from "@/lib/queries/home";
import { queryKeys } from "@/lib/queries/keys";

const READ_RECEIPT_RETRY_COUNT = 3;

export function useSupportMessages() {
  return useInfiniteQuery({
    queryKey: queryKeys.supportMessages,
    queryFn: ({ pageParam, signal }: { pageParam: string | null; signal: AbortSignal }) =>
      callApi(
        apiClient.GET("/support/messages", { params: { query: { cursor: pageParam } }, signal }),
      ),
    initialPageParam: null,
    getNextPageParam: (page) => page.nextCursor,
    select: ({ pages }) => pages.flatMap((page) => page.items),
  });
}

export type SupportMessagesQuery = ReturnType<typeof useSupportMessages>;

/** While the calling screen is focused, marks the replies up to `lastMessageId` as read. */
export function useMarkRepliesRead(lastMessageId: string | undefined): void {
  const queryClient = useQueryClient();
  const isFocused = useIsFocused();
  const isOnline = useIsOnline();
  const unreadCount = useHome().data?.unreadSupportCount;
  const { mutate: sendReadReceipt } = useMutation({
    mutationFn: (body: Schemas["ReadReceiptRequest"]) =>
      callApi(apiClient.POST("/support/read-receipts", { body })),
    retry: READ_RECEIPT_RETRY_COUNT,
    onSuccess: (receipt) => {
      queryClient.setQueryData<Home>(
        queryKeys.home,
        (home) => home && { ...home, unreadSupportCount: receipt.unreadCount },
      );
      // A reply that is still unread is newer than the loaded thread.
      if (receipt.unreadCount > 0) {
        void queryClient.invalidateQueries({ queryKey: queryKeys.supportMessages });
      }
    },
  });

  useEffect(() => {
    if (isFocused && isOnline && unreadCount && lastMessageId) {
      sendReadReceipt({ reference: randomUUID(), lastMessageId });
    }
  }, [isFocused, isOnline, unreadCount, lastMessageId, sendReadReceipt]);
}
