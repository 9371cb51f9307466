import { useMutation, useQueryClient } from "@tanstack/react-query";
import { randomUUID } from "expo-crypto";
import { useIsFocused } from "expo-router";
import { useEffect, useState } from "react";

import { apiClient, callApi } from "@/lib/api/client";
import type { Home, Schemas } from "@/lib/api/types";
import { useIsInForeground, useIsOnline } from "@/lib/queries/connectivity";
import { useHome } from "@/lib/queries/home";
import { queryKeys } from "@/lib/queries/keys";

import type { SupportMessage } from "./types";

const READ_RECEIPT_RETRY_COUNT = 3;

function useSendReadReceipt() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (body: Schemas["ReadReceiptRequest"]) =>
      callApi(apiClient.POST("/support/read-receipts", { body })),
    retry: READ_RECEIPT_RETRY_COUNT,
    onSuccess: ({ unreadCount }) =>
      queryClient.setQueryData<Home>(
        queryKeys.home,
        (home) => home && { ...home, unreadSupportCount: unreadCount },
      ),
  }).mutate;
}

/**
 * Marks as read the replies that have been in view while the calling screen was visible.
 * `messages` is newest first. The list reports its rows through `setVisibleReferences`.
 */
export function useReadReceipts(messages: SupportMessage[]) {
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();
  const isInForeground = useIsInForeground();
  const isScreenVisible = useIsFocused() && isInForeground;
  const sendReadReceipt = useSendReadReceipt();
  const unreadCount = useHome().data?.unreadSupportCount ?? 0;
  const [visibleReferences, setVisibleReferences] = useState<string[]>([]);
  const [shownReferences, setShownReferences] = useState(new Set<string>());
  if (isScreenVisible && visibleReferences.some((reference) => !shownReferences.has(reference))) {
    setShownReferences(new Set([...shownReferences, ...visibleReferences]));
  }

  // A receipt covers every earlier reply, so it stops before the first one that was not shown.
  const unreadReplies = messages
    .filter(({ fromStaff }) => fromStaff)
    .slice(0, unreadCount)
    .reverse();
  const shownFlags = unreadReplies.map(({ reference }) => shownReferences.has(reference));
  const readCount = [...shownFlags, false].indexOf(false);
  const lastMessageId = unreadReplies.slice(0, readCount).at(-1)?.id;

  useEffect(() => {
    if (isOnline && lastMessageId) sendReadReceipt({ reference: randomUUID(), lastMessageId });
  }, [isOnline, lastMessageId, sendReadReceipt]);

  // The thread lacks an unread reply if its live event was missed.
  const needsRefresh = isScreenVisible && unreadCount > 0;
  useEffect(() => {
    const queryKey = queryKeys.supportMessages;
    if (needsRefresh) void queryClient.invalidateQueries({ queryKey }, { cancelRefetch: false });
  }, [needsRefresh, queryClient]);

  return { setVisibleReferences, hasUnreadReplyAbove: shownFlags.includes(true, readCount) };
}
