import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { IconButton } from "@/components/ui/icon-button";
import { ListRow } from "@/components/ui/list-row";
import { describeBeneficiary } from "@/lib/beneficiaries/presentation";
import type { Beneficiary } from "@/lib/beneficiaries/types";
import { spacing } from "@/lib/ui/theme";

import { RecipientAvatar } from "./recipient-avatar";

interface BeneficiaryRowProps {
  beneficiary: Beneficiary;
  onSelect: () => void;
  onEdit: () => void;
}

export function BeneficiaryRow({ beneficiary, onSelect, onEdit }: BeneficiaryRowProps) {
  const { t } = useTranslation();
  const { name, details } = describeBeneficiary(beneficiary);
  // The two buttons are siblings, because VoiceOver cannot reach a button inside another.
  return (
    <View style={styles.row}>
      <View style={styles.recipient}>
        <ListRow
          title={name}
          subtitle={details}
          leading={<RecipientAvatar recipient={beneficiary.recipient} label={beneficiary.label} />}
          onPress={onSelect}
          onLongPress={onEdit}
        />
      </View>
      <IconButton
        icon="more"
        variant="plain"
        label={t("beneficiaries.edit", { name })}
        onPress={onEdit}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", marginRight: -spacing.sm },
  recipient: { flex: 1 },
});
