import { formatNaira } from "@/lib/formats/money";
import type { ParseResult } from "@/lib/formats/parse-result";
import { normalizeLine, normalizeText } from "@/lib/formats/text";
import { i18n } from "@/lib/text/i18n";
import type { IconName } from "@/lib/ui/icons";

import type { Draft, MessageContent, MessageSubject } from "./types";

const MAX_LOCALITY_LENGTH = 60;

export const NO_SUBJECT: MessageSubject = { topic: "other", area: null, transaction: null };
export const EMPTY_DRAFT: Draft = { ...NO_SUBJECT, body: "", photo: null };

/** Returns `text` as the server stores it, without the control characters that it refuses. */
export function normalizeBody(text: string): string {
  return normalizeText(text)
    .replace(/\r\n?/g, "\n")
    .replace(/(?![\n\t])\p{Cc}/gu, " ")
    .trim();
}

/** Counts code points, as the server does. */
export function countCharacters(text: string): number {
  return [...normalizeBody(text)].length;
}

export function isDraftEmpty({ topic, body, photo }: Draft): boolean {
  return topic === "other" && body === "" && photo === null;
}

export function canSendDraft({ body, photo }: Draft, maxLength: number): boolean {
  const characterCount = countCharacters(body);
  return characterCount <= maxLength && (characterCount > 0 || photo !== null);
}

export function getContent({ topic, area, transaction, body, photo }: Draft): MessageContent {
  return { topic, area, transaction, body, photo };
}

function hasUserInput({ body, photo }: Draft): boolean {
  return normalizeBody(body) !== "" || photo !== null;
}

/** Starts a message with `content`. Anything that the user wrote in `draft` is saved for later. */
export function startDraft(draft: Draft, content: MessageContent): Draft {
  return { ...content, savedDraft: hasUserInput(draft) ? draft : draft.savedDraft };
}

/** Like `startDraft`, except that a subject alone labels a draft that has no other subject. */
export function addLinkedContent(draft: Draft, content: MessageContent): Draft {
  const hasSameSubject =
    draft.topic === content.topic && draft.transaction?.id === content.transaction?.id;
  if (hasSameSubject && draft.body.includes(content.body)) return draft;
  if (draft.topic === "other" && content.body === "") {
    return { ...draft, topic: content.topic, transaction: content.transaction };
  }
  return startDraft(draft, content);
}

/** Swaps `draft` with its saved draft. */
export function openSavedDraft(draft: Draft): Draft {
  const { savedDraft } = draft;
  if (!savedDraft) return draft;
  return startDraft({ ...draft, savedDraft: savedDraft.savedDraft }, getContent(savedDraft));
}

export function parseLocality(
  text: string,
): ParseResult<string, "localityRequired" | "localityTooLong"> {
  const locality = normalizeLine(text);
  if (locality === "") return { validationError: "localityRequired" };
  if (countCharacters(locality) > MAX_LOCALITY_LENGTH)
    return { validationError: "localityTooLong" };
  return { value: locality };
}

/** Returns null for a general message. */
export function describeSubject({
  topic,
  area,
  transaction,
}: MessageSubject): { icon: IconName; label: string; detail: string | null } | null {
  if (topic === "no_cards") {
    return { icon: "location", label: i18n.t("support.topics.no_cards"), detail: area };
  }
  if (topic === "other" && !transaction) return null;
  const detail =
    transaction && "receiptNumber" in transaction
      ? `${formatNaira(transaction.amountKobo)} · ${transaction.receiptNumber}`
      : null;
  return { icon: "bill", label: i18n.t("support.topics.transaction"), detail };
}
