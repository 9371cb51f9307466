import type { QueryClient } from "@tanstack/react-query";
import { router } from "expo-router";

import { parseSerial } from "@/lib/formats/card-numbers";
import { groupDigits } from "@/lib/formats/digits";
import { findCachedTransaction } from "@/lib/queries/cache-updates";
import { i18n } from "@/lib/text/i18n";

import { EMPTY_DRAFT } from "./draft";
import type { MessageContent, SupportMessage } from "./types";

/** The route parameters of /support. */
export type SupportLink = {
  topic?: SupportMessage["topic"];
  transactionId?: string;
  draft?: "forgot_pin" | "close_account" | "damaged_card";
  serial?: string;
  /** With `town`, the initial values of the area form. */
  state?: string;
  town?: string;
};

export function openSupport(params: SupportLink): void {
  const href = { pathname: "/support", params } as const;
  // From a pushed screen, `navigate` would push a second copy of the tabs.
  if (router.canDismiss()) router.dismissTo(href);
  else router.navigate(href);
}

/** Returns the message that `link` starts. A link from outside the app cannot supply its body. */
export function createLinkedContent(
  link: SupportLink,
  queryClient: QueryClient,
): MessageContent | null {
  const { topic, transactionId, draft } = link;
  if (transactionId) {
    const transaction = findCachedTransaction(queryClient, transactionId) ?? { id: transactionId };
    return { ...EMPTY_DRAFT, topic: "transaction", transaction };
  }
  if (draft === "forgot_pin" || draft === "close_account") {
    return { ...EMPTY_DRAFT, body: i18n.t(`support.drafts.${draft}`) };
  }
  const serial = parseSerial(String(link.serial)).value;
  if (draft === "damaged_card" && serial) {
    const body = i18n.t("support.drafts.damaged_card", { serial: groupDigits(serial) });
    return { ...EMPTY_DRAFT, body };
  }
  return topic === "transaction" ? { ...EMPTY_DRAFT, topic } : null;
}
