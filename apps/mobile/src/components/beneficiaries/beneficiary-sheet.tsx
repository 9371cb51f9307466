import { useIsMutating } from "@tanstack/react-query";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { Sheet } from "@/components/ui/sheet";
import { describeBeneficiary } from "@/lib/beneficiaries/presentation";
import type { Beneficiary, BeneficiaryKind, RecipientPickerProps } from "@/lib/beneficiaries/types";
import { queryKeys } from "@/lib/queries/keys";

import { BeneficiaryEditor } from "./beneficiary-editor";
import { BeneficiaryList } from "./beneficiary-list";

interface BeneficiarySheetProps<Kind extends BeneficiaryKind> extends RecipientPickerProps<Kind> {
  /** Opens this recipient's editor instead of the list. */
  initialBeneficiary?: Beneficiary;
  onClose: () => void;
}

/** Shows the list and the editor in one sheet, because iOS presents one modal at a time. */
export function BeneficiarySheet<Kind extends BeneficiaryKind>({
  kind,
  initialBeneficiary,
  onSelect,
  onClose,
}: BeneficiarySheetProps<Kind>) {
  const { t } = useTranslation();
  const [editedBeneficiary, setEditedBeneficiary] = useState(initialBeneficiary);
  const [isRemoving, setIsRemoving] = useState(false);
  const isSaving = useIsMutating({ mutationKey: queryKeys.beneficiaries }) > 0;

  function getTitle() {
    if (!editedBeneficiary) return t("beneficiaries.title");
    if (!isRemoving) return t("beneficiaries.editTitle");
    return t("beneficiaries.removalTitle", { name: describeBeneficiary(editedBeneficiary).name });
  }

  function showList() {
    setEditedBeneficiary(undefined);
    setIsRemoving(false);
  }

  return (
    <Sheet
      isOpen
      isDismissable={!isSaving}
      isFullHeight={!editedBeneficiary}
      title={getTitle()}
      onClose={onClose}
    >
      {editedBeneficiary ? (
        <BeneficiaryEditor
          beneficiary={editedBeneficiary}
          isRemoving={isRemoving}
          onRemovingChange={setIsRemoving}
          onDone={initialBeneficiary ? onClose : showList}
        />
      ) : (
        <BeneficiaryList
          kind={kind}
          onEdit={setEditedBeneficiary}
          onSelect={(recipient) => {
            onClose();
            onSelect(recipient);
          }}
        />
      )}
    </Sheet>
  );
}
