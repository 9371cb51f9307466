import { useQueryClient } from "@tanstack/react-query";
import { useLocalSearchParams, useNavigation } from "expo-router";
import { useEffect, useEffectEvent, useRef, useState } from "react";
import { useStore } from "zustand";

import { useDevice } from "@/device/device-services";
import { i18n } from "@/lib/text/i18n";

import {
  addLinkedContent,
  EMPTY_DRAFT,
  getContent,
  normalizeBody,
  openSavedDraft,
  startDraft,
} from "./draft";
import { createLinkedContent, type SupportLink } from "./support-link";
import { useSupportStores } from "./support-provider";
import type { AttachedTransaction, Draft, OutboxMessage } from "./types";

type AttachmentStep = "menu" | "no_cards" | "state" | "transaction";

const EMPTY_LINK: Record<keyof SupportLink, undefined> = {
  topic: undefined,
  transactionId: undefined,
  draft: undefined,
  serial: undefined,
  state: undefined,
  town: undefined,
};

/** Calls `onLink` once per link, and clears the route's parameters. */
function useSupportLink(onLink: (link: SupportLink) => void): void {
  const navigation = useNavigation<{ setParams: (params: SupportLink) => void }>();
  const link = useLocalSearchParams<SupportLink>();
  const linkKey = [link.topic, link.transactionId, link.draft].join("");
  const handleLink = useEffectEvent(() => onLink(link));

  useEffect(() => {
    if (!linkKey) return;
    handleLink();
    navigation.setParams(EMPTY_LINK);
  }, [linkKey, navigation]);
}

/** The message being written, and the sheet that adds a photo or a subject to it. */
export function useComposer() {
  const { photos } = useDevice();
  const { outbox, draftStore } = useSupportStores();
  const queryClient = useQueryClient();
  const draft = useStore(draftStore).value;
  const [attachmentStep, setAttachmentStep] = useState<AttachmentStep | null>(null);
  const [linkedArea, setLinkedArea] = useState<Pick<SupportLink, "state" | "town">>({});
  const [photoError, setPhotoError] = useState<string>();
  const sentDraftRef = useRef<Draft>(null);

  function setDraft(update: (currentDraft: Draft) => Draft): void {
    draftStore.setState(({ value }) => ({ value: update(value) }));
    setPhotoError(undefined);
    setAttachmentStep(null);
  }

  useSupportLink(async (link) => {
    await draftStore.restoration;
    const content = createLinkedContent(link, queryClient);
    if (content) setDraft((currentDraft) => addLinkedContent(currentDraft, content));
    setLinkedArea(link);
    if (link.topic === "no_cards") setAttachmentStep("no_cards");
  });

  function updateDraft(changes: Partial<Draft>): void {
    setDraft((currentDraft) => ({ ...currentDraft, ...changes }));
  }

  async function attachPhoto(): Promise<void> {
    const photo = await photos
      .pickPhoto()
      .catch(() => setPhotoError(i18n.t("support.photo.pickerFailed")));
    if (photo) updateDraft({ photo });
  }

  function sendDraft(): void {
    // Two presses in one frame see the same draft.
    if (sentDraftRef.current === draft) return;
    sentDraftRef.current = draft;
    void outbox.enqueueMessage({ ...getContent(draft), body: normalizeBody(draft.body) });
    setDraft(({ savedDraft }) => savedDraft ?? EMPTY_DRAFT);
  }

  function attachArea(area: string): void {
    const body = normalizeBody(draft.body) || i18n.t("support.drafts.no_cards");
    updateDraft({ topic: "no_cards", area, transaction: null, body });
  }

  function attachTransaction(transaction: AttachedTransaction): void {
    updateDraft({ topic: "transaction", area: null, transaction });
  }

  function editMessage(message: OutboxMessage): void {
    setDraft((currentDraft) => startDraft(currentDraft, getContent(message)));
    void outbox.removeMessage(message.reference);
  }

  return {
    draft,
    photoError,
    linkedArea,
    attachmentStep,
    setAttachmentStep,
    updateDraft,
    switchDraft: () => setDraft(openSavedDraft),
    attachPhoto,
    attachArea,
    attachTransaction,
    editMessage,
    sendDraft,
  };
}

export type Composer = ReturnType<typeof useComposer>;
