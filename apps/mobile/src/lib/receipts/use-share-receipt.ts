import { useMutation } from "@tanstack/react-query";

import { useDevice } from "@/device/device-services";
import { apiClient, callApi } from "@/lib/api/client";
import type { Transaction } from "@/lib/api/types";
import { useCurrentUser } from "@/lib/session/session";

import { buildReceiptHtml, buildReceiptText } from "./shared-receipt";

const SHARE_METHODS = ["image", "pdf", "text", "clipboard"] as const;

export type ShareMethod = (typeof SHARE_METHODS)[number];

async function downloadReceiptImage(id: string): Promise<Uint8Array<ArrayBuffer>> {
  const buffer = await callApi(
    apiClient.GET("/transactions/{id}/receipt", {
      params: { path: { id } },
      parseAs: "arrayBuffer",
    }),
  );
  return new Uint8Array(buffer);
}

export function useShareReceipt(transaction: Transaction) {
  const { sharing, clipboard } = useDevice();
  const { fullName, role } = useCurrentUser();
  const baseName = `Kaadi-${transaction.receiptNumber}`;

  async function shareReceipt(method: ShareMethod): Promise<unknown> {
    switch (method) {
      case "image":
        return sharing.shareImage({
          pngBytes: await downloadReceiptImage(transaction.id),
          fileName: `${baseName}.png`,
        });
      case "pdf":
        return sharing.sharePdf({
          html: buildReceiptHtml(transaction, fullName),
          fileName: `${baseName}.pdf`,
        });
      case "text":
        return sharing.shareText(buildReceiptText(transaction, fullName));
      case "clipboard":
        return clipboard.setText(buildReceiptText(transaction, fullName));
    }
  }

  // The server draws an image only for the owner, which for a sale is the agent.
  const isOwner = !(role === "super_agent" && transaction.type === "card_sale");
  const methods = SHARE_METHODS.filter((method) => isOwner || method !== "image");
  return { methods, mutation: useMutation({ mutationFn: shareReceipt }) };
}
