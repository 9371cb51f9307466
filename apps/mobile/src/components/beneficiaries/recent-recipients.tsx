import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { SectionHeader } from "@/components/ui/section";
import type { Beneficiary, BeneficiaryKind, RecipientPickerProps } from "@/lib/beneficiaries/types";

import { BeneficiaryRow } from "./beneficiary-row";
import { BeneficiarySheet } from "./beneficiary-sheet";

/** The rows of `beneficiaries` under a link to the whole list. Renders no section without rows. */
export function RecentRecipients<Kind extends BeneficiaryKind>({
  kind,
  beneficiaries,
  onSelect,
}: RecipientPickerProps<Kind> & { beneficiaries: Beneficiary<Kind>[] }) {
  const { t } = useTranslation();
  const [sheetProps, setSheetProps] = useState<{ initialBeneficiary?: Beneficiary }>();

  return (
    <>
      {beneficiaries.length > 0 && (
        <View>
          <SectionHeader
            title={t("beneficiaries.recent")}
            action={{ label: t("common.seeAll"), onPress: () => setSheetProps({}) }}
          />
          {beneficiaries.map((beneficiary) => (
            <BeneficiaryRow
              key={beneficiary.id}
              beneficiary={beneficiary}
              onSelect={() => onSelect(beneficiary.recipient)}
              onEdit={() => setSheetProps({ initialBeneficiary: beneficiary })}
            />
          ))}
        </View>
      )}
      {sheetProps && (
        <BeneficiarySheet
          {...sheetProps}
          kind={kind}
          onSelect={onSelect}
          onClose={() => setSheetProps(undefined)}
        />
      )}
    </>
  );
}
