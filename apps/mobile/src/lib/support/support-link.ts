import type { QueryClient } from "@tanstack/react-query";
import { router } from "expo-router";

import { parseSerial } from "@/lib/formats/card-numbers";
import { groupDigits } from "@/lib/formats/digits";
import { findCachedTransaction } from "@/lib/queries/cache-updates";
import { i18n } from "@/lib/text/i18n";

import { NO_SUBJECT } from "./draft";
import type { Draft, SupportMessage } from "./types";

/** The route parameters of /support. */
export type SupportLink = {
  topic?: SupportMessage["topic"];
  transactionId?: string;
  draft?: "forgot_pin" | "close_account" | "damaged_card";
  serial?: string;
};

export function openSupport(params: SupportLink): void {
  const href = { pathname: "/support", params } as const;
  // From a pushed screen, `navigate` would push a second copy of the tabs.
  if (router.canDismiss()) router.dismissTo(href);
  else router.navigate(href);
}

/** Returns what `link` adds to the draft. A link from outside the app cannot supply free text. */
export function createLinkedDraft(link: SupportLink, queryClient: QueryClient): Partial<Draft> {
  const { topic, transactionId, draft } = link;
  if (transactionId) {
    const transaction = findCachedTransaction(queryClient, transactionId) ?? { id: transactionId };
    return { topic: "transaction", area: null, transaction };
  }
  if (draft === "forgot_pin" || draft === "close_account") {
    return { ...NO_SUBJECT, body: i18n.t(`support.drafts.${draft}`) };
  }
  const serial = parseSerial(String(link.serial)).value;
  if (draft === "damaged_card" && serial) {
    const body = i18n.t("support.drafts.damaged_card", { serial: groupDigits(serial) });
    return { ...NO_SUBJECT, body };
  }
  return topic === "transaction" ? { ...NO_SUBJECT, topic } : {};
}
