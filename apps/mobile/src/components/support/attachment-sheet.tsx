import { router } from "expo-router";
import { useRef } from "react";
import { useTranslation } from "react-i18next";

import { ListRow } from "@/components/ui/list-row";
import { GroupedSection } from "@/components/ui/section";
import { Sheet } from "@/components/ui/sheet";
import type { Composer } from "@/lib/support/use-composer";

import { AreaForm } from "./area-form";
import { TransactionPicker } from "./transaction-picker";

const TITLE_KEYS = {
  menu: "support.composer.add",
  no_cards: "support.topics.no_cards",
  state: "support.area.statePlaceholder",
  transaction: "support.topics.transaction",
} as const;

/** Every step uses the same sheet, because iOS cannot present a modal while another one closes. */
export function AttachmentSheet({ composer }: { composer: Composer }) {
  const { t } = useTranslation();
  const { attachmentStep: step, setAttachmentStep: setStep } = composer;
  const isPhotoRequestedRef = useRef(false);

  function requestPhoto() {
    isPhotoRequestedRef.current = true;
    setStep(null);
  }

  function openRequestedPicker() {
    if (isPhotoRequestedRef.current) void composer.attachPhoto();
    isPhotoRequestedRef.current = false;
  }

  return (
    <Sheet
      isOpen={step !== null}
      title={t(TITLE_KEYS[step ?? "menu"])}
      onClose={() => setStep(null)}
      onBack={step === "state" ? () => setStep("no_cards") : undefined}
      onDismiss={openRequestedPicker}
    >
      {step === "menu" && (
        <GroupedSection>
          <ListRow
            hasChevron
            hasDivider
            icon="image"
            title={t("support.photo.add")}
            onPress={requestPhoto}
          />
          <TopicRows onSelectTopic={setStep} />
        </GroupedSection>
      )}
      {(step === "no_cards" || step === "state") && <AreaForm composer={composer} />}
      {step === "transaction" && <TransactionPicker onSelect={composer.attachTransaction} />}
    </Sheet>
  );
}

export interface TopicRowsProps {
  /** Null for a topic that has its own screen. */
  onSelectTopic: (topic: "transaction" | null) => void;
}

export function TopicRows({ onSelectTopic }: TopicRowsProps) {
  const { t } = useTranslation();

  function openFindCards() {
    onSelectTopic(null);
    router.navigate("/find-cards");
  }

  return (
    <>
      <ListRow
        hasChevron
        hasDivider
        icon="location"
        title={t("support.topics.no_cards")}
        onPress={openFindCards}
      />
      <ListRow
        hasChevron
        icon="bill"
        title={t("support.topics.transaction")}
        onPress={() => onSelectTopic("transaction")}
      />
    </>
  );
}
