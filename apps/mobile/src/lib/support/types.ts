import type { Photo } from "@/device/device-services";
import type { ApiErrorCode } from "@/lib/api/api-error";
import type { Schemas } from "@/lib/api/types";

export type SupportMessage = Schemas["SupportMessageResponse"];

/** Only the ID is known for a transaction that is not in the query cache. */
export type AttachedTransaction = Schemas["AttachedTransaction"] | { id: string };

export interface MessageSubject {
  topic: SupportMessage["topic"];
  area: string | null;
  transaction: AttachedTransaction | null;
}

export interface MessageContent extends MessageSubject {
  body: string;
  photo: Photo | null;
}

export interface Draft extends MessageContent {
  /** The draft that this one interrupted. It returns when this one is sent. */
  savedDraft?: Draft;
}

export interface OutboxMessage extends MessageContent {
  reference: string;
  createdAt: string;
  /** False once a request had an unknown outcome. Editing could then store the message twice. */
  isCertainlyUnsent?: boolean;
  /** Set when the server refused the message, which is then not sent again. */
  refusalCode?: ApiErrorCode;
}
