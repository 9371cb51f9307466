import { useTranslation } from "react-i18next";

import { ListRow } from "@/components/ui/list-row";
import { Text } from "@/components/ui/text";
import { useIsLargeText } from "@/components/ui/use-is-large-text";
import { type ContactKind, SUPPORT_CONTACTS, useSupportContacts } from "@/lib/support/contacts";
import { MAX_FIXED_AREA_FONT_SCALE } from "@/lib/ui/theme";

export function ContactRow({ kind, hasDivider }: { kind: ContactKind; hasDivider?: boolean }) {
  const { t } = useTranslation();
  const { notice, openContact } = useSupportContacts();
  const isLargeText = useIsLargeText();
  const { icon, address } = SUPPORT_CONTACTS[kind];
  return (
    <ListRow
      // The email address needs the whole line at large font scales.
      hasChevron={!isLargeText}
      hasDivider={hasDivider}
      icon={icon}
      title={t(`support.contact.${kind}`)}
      subtitle={notice ?? address}
      onPress={() => openContact(kind)}
    />
  );
}

export function ContactDetails({ prompt }: { prompt?: string }) {
  return (
    <Text
      selectable
      variant="caption"
      color="textSecondary"
      align="center"
      maxFontSizeMultiplier={MAX_FIXED_AREA_FONT_SCALE}
    >
      {prompt && `${prompt}\n`}
      {`${SUPPORT_CONTACTS.phone.address} · ${SUPPORT_CONTACTS.email.address}`}
    </Text>
  );
}
