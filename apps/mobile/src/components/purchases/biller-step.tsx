import { useQueryClient, type UseQueryResult } from "@tanstack/react-query";
import { router } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { RecentRecipients } from "@/components/beneficiaries/recent-recipients";
import { QueryFallback, StaleDataBanner } from "@/components/queries/query-state";
import { Avatar } from "@/components/ui/avatar";
import { EmptyState } from "@/components/ui/empty-state";
import { Icon } from "@/components/ui/icon";
import { ListRow } from "@/components/ui/list-row";
import { OptionGrid, OptionTile } from "@/components/ui/option-tile";
import { Screen } from "@/components/ui/screen";
import { SearchField } from "@/components/ui/search-field";
import { SectionHeader } from "@/components/ui/section";
import { SkeletonRows } from "@/components/ui/skeleton";
import { Text } from "@/components/ui/text";
import { useBeneficiaries } from "@/lib/beneficiaries/queries";
import type { Recipient } from "@/lib/beneficiaries/types";
import { searchItems } from "@/lib/formats/search";
import { filterPayments } from "@/lib/payments/duplicates";
import {
  BILL_CATEGORIES,
  type BillCategory,
  type Biller,
  useBillers,
} from "@/lib/purchases/catalogue";
import { getCachedTransactions } from "@/lib/queries/cache-updates";
import { MAX_COMPACT_FONT_SCALE, spacing } from "@/lib/ui/theme";

const MAX_RECENT_COUNT = 3;
const MIN_SEARCHABLE_COUNT = 6;

export type BillParameters = Pick<Recipient<"biller">, "category" | "billerCode"> &
  Partial<Pick<Recipient<"biller">, "customerRef" | "planCode">> & { amountKobo?: string };

function openBill(params: BillParameters): void {
  router.navigate({ pathname: "/bills/[billerCode]", params });
}

export function BillerStep() {
  const { t } = useTranslation();
  const [category, setCategory] = useState<BillCategory>("electricity");
  const billersQuery = useBillers(category);

  return (
    <Screen onRefresh={billersQuery.refetch}>
      <StaleDataBanner query={billersQuery} />
      <RecentBills />
      <OptionGrid label={t("purchases.bills.category")}>
        {BILL_CATEGORIES.map((option) => (
          <OptionTile
            key={option}
            label={t(`purchases.bills.categories.${option}`)}
            isSelected={option === category}
            columnCount={BILL_CATEGORIES.length}
            style={{ paddingVertical: spacing.md }}
            onSelect={() => setCategory(option)}
          >
            <Icon name={option} size={26} />
            <Text
              variant="label"
              numberOfLines={1}
              maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
              adjustsFontSizeToFit
            >
              {t(`purchases.bills.categories.${option}`)}
            </Text>
          </OptionTile>
        ))}
      </OptionGrid>
      <BillerList key={category} category={category} />
    </Screen>
  );
}

/** The latest saved bills of every category. Each opens with the amount last paid, if cached. */
function RecentBills() {
  const queryClient = useQueryClient();
  const { beneficiaries } = useBeneficiaries("biller");

  function openSavedBill(recipient: Recipient<"biller">) {
    const { category, billerCode, customerRef, planCode } = recipient;
    const lastPayment = filterPayments(getCachedTransactions(queryClient), recipient).find(
      ({ counterparty }) => counterparty.kind === "biller" && counterparty.planCode === planCode,
    );
    const amountKobo = lastPayment?.amountKobo.toString();
    openBill({ category, billerCode, customerRef, planCode, amountKobo });
  }

  return (
    <RecentRecipients
      kind="biller"
      beneficiaries={beneficiaries.slice(0, MAX_RECENT_COUNT)}
      onSelect={openSavedBill}
    />
  );
}

function BillerList({ category }: { category: BillCategory }) {
  const { t } = useTranslation();
  const query = useBillers(category);
  const [searchText, setSearchText] = useState("");
  const billers = query.data;

  if (!billers) return <BillersFallback query={query} />;
  if (billers.length === 0) {
    return (
      <EmptyState
        icon={category}
        message={t("purchases.bills.noBillers")}
        action={{ label: t("common.tryAgain"), onPress: query.refetch }}
      />
    );
  }
  // A code is often the abbreviation that people know, such as IKEDC.
  const matches = searchItems(billers, searchText, ({ code, name }) => [name, code]);
  return (
    <View>
      <SectionHeader title={t("purchases.bills.billers")} />
      {billers.length >= MIN_SEARCHABLE_COUNT && (
        <View style={{ marginBottom: spacing.xs }}>
          <SearchField
            value={searchText}
            placeholder={t("purchases.bills.search")}
            onChangeText={setSearchText}
          />
        </View>
      )}
      {matches.length === 0 && <EmptyState icon="search" message={t("purchases.bills.noMatch")} />}
      {matches.map(({ code, name }, index) => (
        <ListRow
          key={code}
          title={name}
          leading={<Avatar name={name} tone="monogram" />}
          hasChevron
          hasDivider={index < matches.length - 1}
          onPress={() => openBill({ category, billerCode: code })}
        />
      ))}
    </View>
  );
}

export function BillersFallback({ query }: { query: UseQueryResult<Biller[]> }) {
  const { t } = useTranslation();
  return (
    <QueryFallback
      query={query}
      errorTitle={t("purchases.bills.loadFailed")}
      skeleton={<SkeletonRows />}
    />
  );
}
