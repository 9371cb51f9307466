import { type PropsWithChildren, useState } from "react";
import { useTranslation } from "react-i18next";

import { Chip, ChipRow } from "@/components/ui/chip";
import { describeBeneficiary } from "@/lib/beneficiaries/presentation";
import { useBeneficiaries } from "@/lib/beneficiaries/queries";
import type {
  Beneficiary,
  BeneficiaryKind,
  Recipient,
  RecipientPickerProps,
} from "@/lib/beneficiaries/types";

import { BeneficiarySheet } from "./beneficiary-sheet";

const MAX_CHIP_COUNT = 5;

interface RecipientChipsProps<Kind extends BeneficiaryKind>
  extends RecipientPickerProps<Kind>, PropsWithChildren {
  isSelected: (recipient: Recipient<Kind>) => boolean;
  filter?: (beneficiary: Beneficiary<Kind>) => boolean;
}

/** One line of recent recipients for a form. `children` are chips to show before them. */
export function RecipientChips<Kind extends BeneficiaryKind>({
  kind,
  onSelect,
  isSelected,
  filter = () => true,
  children,
}: RecipientChipsProps<Kind>) {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { beneficiaries } = useBeneficiaries(kind);
  const hasBeneficiaries = beneficiaries.length > 0;

  function renderChip(beneficiary: Beneficiary<Kind>) {
    const { name, details } = describeBeneficiary(beneficiary);
    return (
      <Chip
        key={beneficiary.id}
        label={name}
        accessibilityLabel={`${name}, ${details}`}
        isSelected={isSelected(beneficiary.recipient)}
        onPress={() => onSelect(beneficiary.recipient)}
      />
    );
  }

  return (
    <>
      {(hasBeneficiaries || children !== undefined) && (
        <ChipRow>
          {hasBeneficiaries && (
            <Chip
              icon="people"
              label={t("beneficiaries.saved")}
              accessibilityLabel={t("beneficiaries.title")}
              onPress={() => setIsSheetOpen(true)}
            />
          )}
          {children}
          {beneficiaries.filter(filter).slice(0, MAX_CHIP_COUNT).map(renderChip)}
        </ChipRow>
      )}
      {isSheetOpen && (
        <BeneficiarySheet kind={kind} onSelect={onSelect} onClose={() => setIsSheetOpen(false)} />
      )}
    </>
  );
}
