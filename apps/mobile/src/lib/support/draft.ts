import type { Photo } from "@/device/device-services";
import { formatNaira } from "@/lib/formats/money";
import type { ParseResult } from "@/lib/formats/parse-result";
import { i18n } from "@/lib/text/i18n";
import type { IconName } from "@/lib/ui/icons";

import type { Draft, MessageSubject } from "./types";

export const MAX_BODY_LENGTH = 1000;
const MAX_LOCALITY_LENGTH = 60;
const MAX_PHOTO_BYTES = 10 * 1024 * 1024;
// Cameras sold as 50-megapixel produce up to this size.
const MAX_PHOTO_PIXEL_COUNT = 8192 * 6144;

export const NO_SUBJECT: MessageSubject = { topic: "other", area: null, transaction: null };
export const EMPTY_DRAFT: Draft = { ...NO_SUBJECT, body: "", photo: null };

/** Returns `text` as the server stores it, without the control characters that it refuses. */
export function normalizeBody(text: string): string {
  return text
    .replace(/\r\n?/g, "\n")
    .replace(/(?![\n\t])\p{Cc}/gu, " ")
    .normalize("NFC")
    .trim();
}

/** Counts code points, as the server does. */
export function countCharacters(text: string): number {
  return [...normalizeBody(text)].length;
}

export function isDraftEmpty({ topic, body, photo }: Draft): boolean {
  return topic === "other" && body === "" && photo === null;
}

export function canSendDraft({ body, photo }: Draft): boolean {
  const characterCount = countCharacters(body);
  return characterCount <= MAX_BODY_LENGTH && (characterCount > 0 || photo !== null);
}

/** Adds `addition` to `draft` without discarding text that the user has typed. */
export function mergeDrafts(draft: Draft, addition: Partial<Draft>): Draft {
  const addedBody = addition.body ?? "";
  const body = draft.body.includes(addedBody) ? draft.body : `${draft.body}\n${addedBody}`.trim();
  return { ...draft, ...addition, body, photo: addition.photo ?? draft.photo };
}

export function parseLocality(
  text: string,
): ParseResult<string, "localityRequired" | "localityTooLong"> {
  const locality = normalizeBody(text).replace(/\s+/g, " ");
  if (locality === "") return { validationError: "localityRequired" };
  if (countCharacters(locality) > MAX_LOCALITY_LENGTH)
    return { validationError: "localityTooLong" };
  return { value: locality };
}

export function validatePhoto(photo: Photo): "tooLarge" | "tooManyPixels" | undefined {
  if (photo.sizeBytes > MAX_PHOTO_BYTES) return "tooLarge";
  return photo.width * photo.height > MAX_PHOTO_PIXEL_COUNT ? "tooManyPixels" : undefined;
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
