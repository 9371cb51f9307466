import { useTranslation } from "react-i18next";

import { ListRow } from "@/components/ui/list-row";

export interface TopicRowsProps {
  onSelectTopic: (topic: "no_cards" | "transaction") => void;
}

export function TopicRows({ onSelectTopic }: TopicRowsProps) {
  const { t } = useTranslation();
  return (
    <>
      <ListRow
        hasChevron
        hasDivider
        icon="location"
        title={t("support.topics.no_cards")}
        onPress={() => onSelectTopic("no_cards")}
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
