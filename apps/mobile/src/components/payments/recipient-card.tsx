import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/ui/button";
import { ListRow } from "@/components/ui/list-row";
import { GroupedSection } from "@/components/ui/section";
import { useIsLargeText } from "@/components/ui/use-is-large-text";

interface RecipientCardProps {
  name: string;
  details?: string;
  avatar: ReactNode;
  onChange?: () => void;
}

export function RecipientCard({ name, details, avatar, onChange }: RecipientCardProps) {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  return (
    <GroupedSection>
      <ListRow
        title={name}
        subtitle={details}
        leading={!isLargeText && avatar}
        trailing={
          onChange && <Button variant="link" label={t("common.change")} onPress={onChange} />
        }
      />
    </GroupedSection>
  );
}
