import { useMutation, type UseQueryResult } from "@tanstack/react-query";
import { useState } from "react";

import { useDevice } from "@/device/device-services";
import { apiClient, callApi } from "@/lib/api/client";
import type { Transaction } from "@/lib/api/types";
import { useIsOnline } from "@/lib/queries/connectivity";
import { useCurrentUser } from "@/lib/session/session";

import { buildReceiptHtml } from "./receipt-html";
import {
  buildReceiptText,
  buildSharedReceipt,
  markAsCached,
  type SharedReceipt,
} from "./shared-receipt";

const SHARE_METHODS = ["image", "pdf", "text", "clipboard"] as const;

export type ShareMethod = (typeof SHARE_METHODS)[number];
export type ReceiptSharing = ReturnType<typeof useShareReceipt>;

type DialogOpener = () => Promise<void>;

async function downloadReceiptImage(id: string): Promise<Uint8Array<ArrayBuffer>> {
  const buffer = await callApi(
    apiClient.GET("/transactions/{id}/receipt", {
      params: { path: { id } },
      parseAs: "arrayBuffer",
    }),
  );
  return new Uint8Array(buffer);
}

/**
 * Prepares the content while the sheet is open, and opens the system's dialog once it is gone.
 * Nothing waits for that dialog, so a cancelled share cannot block the screen.
 */
export function useShareReceipt(transaction: Transaction, query: UseQueryResult<Transaction>) {
  const { sharing, clipboard } = useDevice();
  const { fullName, role } = useCurrentUser();
  const isOnline = useIsOnline();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const baseName = `Kaadi-${transaction.receiptNumber}`;

  async function loadReceipt(): Promise<SharedReceipt> {
    if (!isOnline) return markAsCached(buildSharedReceipt(transaction, fullName));
    const isCurrent = !query.isStale && !query.isError;
    const { data = transaction } = isCurrent ? query : await query.refetch({ throwOnError: true });
    return buildSharedReceipt(data, fullName);
  }

  async function prepareContent(method: ShareMethod): Promise<DialogOpener | null> {
    switch (method) {
      case "image": {
        const bytes = await downloadReceiptImage(transaction.id);
        const file = await sharing.saveFile({ baseName, format: "png" }, bytes);
        return () => sharing.shareFile(file);
      }
      case "pdf": {
        const file = await sharing.printPdf(baseName, buildReceiptHtml(await loadReceipt()));
        return () => sharing.shareFile(file);
      }
      case "text": {
        const text = buildReceiptText(await loadReceipt());
        return () => sharing.shareText(text);
      }
      case "clipboard":
        await clipboard.setText(buildReceiptText(await loadReceipt()));
        return null;
    }
  }

  const preparation = useMutation({ mutationFn: prepareContent });
  const dialog = useMutation({
    mutationFn: (openDialog: DialogOpener) => openDialog(),
    onError: () => setIsSheetOpen(true),
  });

  // The server draws an image only for the owner, which for a sale is the agent.
  const isOwner = !(role === "super_agent" && transaction.type === "card_sale");
  return {
    methods: SHARE_METHODS.filter((method) => isOwner || method !== "image"),
    isSheetOpen,
    pendingMethod: preparation.isPending ? preparation.variables : null,
    isCopied: preparation.data === null,
    hasFailed: preparation.isIdle ? dialog.isError : preparation.isError,
    // Unlike the hook's own onSuccess, this one runs after `preparation.data` is set.
    selectMethod: (method: ShareMethod) =>
      preparation.mutate(method, {
        onSuccess: (openDialog) => setIsSheetOpen(openDialog === null),
      }),
    openSheet() {
      dialog.reset();
      setIsSheetOpen(true);
    },
    closeSheet: () => setIsSheetOpen(false),
    finishDismissal() {
      if (preparation.data) dialog.mutate(preparation.data);
      preparation.reset();
    },
  };
}
