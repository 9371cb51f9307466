import { useTranslation } from "react-i18next";

import { ListRow } from "@/components/ui/list-row";
import { Text } from "@/components/ui/text";
import { useIsLargeText } from "@/components/ui/use-is-large-text";
import { type ContactKind, SUPPORT_CONTACTS, useSupportContacts } from "@/lib/support/contacts";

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
      maxFontSizeMultiplier={1.4}
    >
      {prompt && `${prompt}\n`}
      {`${SUPPORT_CONTACTS.phone.address} · ${SUPPORT_CONTACTS.email.address}`}
    </Text>
  );
}
