import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { FlatList, StyleSheet, View } from "react-native";

import { NextPageStatus, StaleDataBanner } from "@/components/queries/query-state";
import { EmptyState } from "@/components/ui/empty-state";
import { SearchField } from "@/components/ui/search-field";
import { useRefreshControl } from "@/components/ui/use-refresh-control";
import { searchBeneficiaries } from "@/lib/beneficiaries/presentation";
import { useBeneficiaries } from "@/lib/beneficiaries/queries";
import type { Beneficiary, BeneficiaryKind, RecipientPickerProps } from "@/lib/beneficiaries/types";
import { spacing } from "@/lib/ui/theme";

import { BeneficiaryRow } from "./beneficiary-row";

export function BeneficiaryList<Kind extends BeneficiaryKind>({
  kind,
  onSelect,
  onEdit,
}: RecipientPickerProps<Kind> & { onEdit: (beneficiary: Beneficiary) => void }) {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState("");
  const { query, beneficiaries } = useBeneficiaries(kind);
  const refreshControl = useRefreshControl(query.refetch);
  const { fetchNextPage } = query;
  const canLoadMore = query.hasNextPage && query.fetchStatus === "idle" && !query.isError;

  // The search runs on the phone, so it needs every page.
  useEffect(() => {
    if (searchText !== "" && canLoadMore) void fetchNextPage();
  }, [searchText, canLoadMore, beneficiaries.length, fetchNextPage]);

  const emptyState =
    searchText === "" ? (
      <EmptyState icon="people" message={t("beneficiaries.empty")} />
    ) : (
      <EmptyState icon="search" message={t("beneficiaries.noMatch")} />
    );

  return (
    <>
      <View style={styles.header}>
        <SearchField
          value={searchText}
          placeholder={t("beneficiaries.search")}
          onChangeText={setSearchText}
        />
        <StaleDataBanner query={query} />
      </View>
      <FlatList
        data={searchBeneficiaries(beneficiaries, searchText)}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => (
          <BeneficiaryRow
            beneficiary={item}
            onSelect={() => onSelect(item.recipient)}
            onEdit={() => onEdit(item)}
          />
        )}
        ListEmptyComponent={query.hasNextPage ? undefined : emptyState}
        ListFooterComponent={<NextPageStatus query={query} />}
        onEndReached={() => canLoadMore && fetchNextPage()}
        refreshControl={refreshControl}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.list}
      />
    </>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.sm, paddingHorizontal: spacing.screen, paddingBottom: spacing.sm },
  list: { flexGrow: 1, paddingHorizontal: spacing.screen },
});
