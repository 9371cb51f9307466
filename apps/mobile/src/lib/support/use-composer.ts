import { useQueryClient } from "@tanstack/react-query";
import { useLocalSearchParams, useNavigation } from "expo-router";
import { useEffect, useRef, useState } from "react";
import { useTranslation } from "react-i18next";

import { useDevice } from "@/device/device-services";

import { EMPTY_DRAFT, validatePhoto, mergeDrafts, normalizeBody } from "./draft";
import { useOutbox } from "./outbox-provider";
import { createLinkedDraft, type SupportLink } from "./support-link";
import type { AttachedTransaction, Draft, OutboxMessage } from "./types";
import { usePersistedDraft } from "./use-persisted-draft";

export type AttachmentStep = "menu" | "no_cards" | "transaction";

const EMPTY_LINK: Record<keyof SupportLink, undefined> = {
  topic: undefined,
  transactionId: undefined,
  draft: undefined,
  serial: undefined,
};

/** Calls `onLink` during render, once per link, and then clears the route's parameters. */
function useSupportLink(onLink: (link: SupportLink) => void): void {
  const navigation = useNavigation<{ setParams: (params: SupportLink) => void }>();
  const link = useLocalSearchParams<SupportLink>();
  const linkKey = [link.topic, link.transactionId, link.draft, link.serial].join("");
  const [appliedLinkKey, setAppliedLinkKey] = useState("");
  if (linkKey !== appliedLinkKey) {
    setAppliedLinkKey(linkKey);
    if (linkKey) onLink(link);
  }

  useEffect(() => {
    if (linkKey) navigation.setParams(EMPTY_LINK);
  }, [linkKey, navigation]);
}

/** The message being written, and the sheet that adds a photo or a subject to it. */
export function useComposer() {
  const { t } = useTranslation();
  const { photos } = useDevice();
  const { outbox } = useOutbox();
  const queryClient = useQueryClient();
  const [draft, setDraft] = usePersistedDraft();
  const [attachmentStep, setAttachmentStep] = useState<AttachmentStep | null>(null);
  const [photoError, setPhotoError] = useState<string>();
  const sentDraftRef = useRef<Draft>(null);

  useSupportLink((link) => {
    setDraft(mergeDrafts(draft, createLinkedDraft(link, queryClient)));
    setAttachmentStep(link.topic === "no_cards" ? "no_cards" : null);
  });

  function updateDraft(changes: Partial<Draft>): void {
    setDraft((currentDraft) => ({ ...currentDraft, ...changes }));
    setPhotoError(undefined);
    setAttachmentStep(null);
  }

  async function attachPhoto(): Promise<void> {
    // The sheet closes last, because iOS cannot present the picker from a closing modal.
    const photo = await photos
      .pickPhoto()
      .catch(() => setPhotoError(t("support.photo.pickerFailed")));
    setAttachmentStep(null);
    if (!photo) return;
    const validationError = validatePhoto(photo);
    if (validationError) setPhotoError(t(`support.photo.${validationError}`));
    else updateDraft({ photo });
  }

  function sendDraft(): void {
    // Two presses in one frame see the same draft.
    if (sentDraftRef.current === draft) return;
    sentDraftRef.current = draft;
    outbox.enqueueMessage({ ...draft, body: normalizeBody(draft.body) });
    updateDraft(EMPTY_DRAFT);
  }

  function attachArea(area: string): void {
    const body = draft.body.trim() || t("support.drafts.no_cards");
    updateDraft({ topic: "no_cards", area, transaction: null, body });
  }

  function attachTransaction(transaction: AttachedTransaction): void {
    updateDraft({ topic: "transaction", area: null, transaction });
  }

  function editMessage(message: OutboxMessage): void {
    const { topic, area, transaction, body, photo } = message;
    outbox.removeMessage(message.reference);
    setDraft((currentDraft) =>
      mergeDrafts(currentDraft, { topic, area, transaction, body, photo }),
    );
  }

  return {
    draft,
    photoError,
    attachmentStep,
    setAttachmentStep,
    updateDraft,
    attachPhoto,
    attachArea,
    attachTransaction,
    editMessage,
    sendDraft,
  };
}

export type Composer = ReturnType<typeof useComposer>;
