import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { QueryFallback } from "@/components/queries/query-state";
import { EmptyState } from "@/components/ui/empty-state";
import { SectionHeader } from "@/components/ui/section";
import { SkeletonRows } from "@/components/ui/skeleton";
import { searchBeneficiaries } from "@/lib/beneficiaries/presentation";
import { useBeneficiaries } from "@/lib/beneficiaries/queries";
import type { Beneficiary, BeneficiaryKind, RecipientPickerProps } from "@/lib/beneficiaries/types";

import { BeneficiaryRow } from "./beneficiary-row";
import { BeneficiarySheet } from "./beneficiary-sheet";

const MAX_RECENT_COUNT = 6;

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

/** The recent recipients whose number contains what has been typed so far. */
export function MatchingRecipients<Kind extends BeneficiaryKind>({
  searchText,
  ...pickerProps
}: RecipientPickerProps<Kind> & { searchText: string }) {
  const { t } = useTranslation();
  const { query, beneficiaries } = useBeneficiaries(pickerProps.kind);
  const matches = searchBeneficiaries(beneficiaries, searchText);
  const placeholder = query.data ? (
    <EmptyState icon="people" message={t("beneficiaries.empty")} />
  ) : (
    <QueryFallback
      query={query}
      errorTitle={t("beneficiaries.loadFailed")}
      skeleton={<SkeletonRows count={3} />}
    />
  );

  return (
    <>
      <RecentRecipients {...pickerProps} beneficiaries={matches.slice(0, MAX_RECENT_COUNT)} />
      {beneficiaries.length === 0 && searchText === "" && placeholder}
    </>
  );
}
