import type { UseQueryResult } from "@tanstack/react-query";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Banner } from "@/components/ui/banner";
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
  const { query, beneficiaries } = useBeneficiaries(pickerProps.kind);
  const matches = searchBeneficiaries(beneficiaries, searchText);

  return (
    <>
      <RecentRecipients {...pickerProps} beneficiaries={matches.slice(0, MAX_RECENT_COUNT)} />
      {beneficiaries.length === 0 && searchText === "" && <RecipientsPlaceholder query={query} />}
    </>
  );
}

/** The form works without the list, so a failure is a neutral banner and not an error state. */
function RecipientsPlaceholder({ query }: { query: UseQueryResult<unknown> }) {
  const { t } = useTranslation();
  if (query.data || query.isPaused)
    return <EmptyState icon="people" message={t("beneficiaries.empty")} />;
  if (!query.error) return <SkeletonRows count={3} />;
  const retryAction = { label: t("common.tryAgain"), onPress: query.refetch };
  return <Banner icon="people" message={t("beneficiaries.loadFailed")} action={retryAction} />;
}
