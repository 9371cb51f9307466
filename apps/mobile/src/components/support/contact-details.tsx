import { Text } from "@/components/ui/text";
import { SUPPORT_CONTACTS } from "@/lib/support/contacts";

export function ContactDetails() {
  return (
    <Text selectable variant="caption" color="textSecondary" align="center">
      {`${SUPPORT_CONTACTS.phone.address} · ${SUPPORT_CONTACTS.email.address}`}
    </Text>
  );
}
