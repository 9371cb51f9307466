import { useTranslation } from "react-i18next";

import { ListRow } from "@/components/ui/list-row";
import { GroupedSection } from "@/components/ui/section";
import { Sheet } from "@/components/ui/sheet";
import type { Composer } from "@/lib/support/use-composer";

import { AreaForm } from "./area-form";
import { TopicRows } from "./topic-rows";
import { TransactionPicker } from "./transaction-picker";

/** Every step uses the same sheet, because iOS cannot present a modal while another one closes. */
export function AttachmentSheet({ composer }: { composer: Composer }) {
  const { t } = useTranslation();
  const step = composer.attachmentStep;
  if (step === null) return null;

  return (
    <Sheet
      isOpen
      title={t(step === "menu" ? "support.composer.add" : `support.topics.${step}`)}
      onClose={() => composer.setAttachmentStep(null)}
    >
      {step === "menu" && (
        <GroupedSection>
          <ListRow
            hasChevron
            hasDivider
            icon="image"
            title={t("support.photo.add")}
            onPress={composer.attachPhoto}
          />
          <TopicRows onSelectTopic={composer.setAttachmentStep} />
        </GroupedSection>
      )}
      {step === "no_cards" && <AreaForm onSubmit={composer.attachArea} />}
      {step === "transaction" && <TransactionPicker onSelect={composer.attachTransaction} />}
    </Sheet>
  );
}
