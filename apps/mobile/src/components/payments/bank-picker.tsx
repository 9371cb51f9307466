import { useState } from "react";
import { useTranslation } from "react-i18next";
import { FlatList, StyleSheet, View } from "react-native";

import { Avatar } from "@/components/ui/avatar";
import { EmptyState } from "@/components/ui/empty-state";
import { Icon } from "@/components/ui/icon";
import { ListRow } from "@/components/ui/list-row";
import { SearchField } from "@/components/ui/search-field";
import { type Bank, searchBanks } from "@/lib/formats/banks";
import { spacing } from "@/lib/ui/theme";

// The default of 21 keeps about 100 rows mounted, which each search keystroke replaces.
const RENDERED_VIEWPORT_COUNT = 5;

interface BankPickerProps {
  selectedBank: Bank | undefined;
  suggestedBanks: Bank[];
  onSelect: (bank: Bank) => void;
}

export function BankPicker({ selectedBank, suggestedBanks, onSelect }: BankPickerProps) {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState("");
  const banks = searchBanks(searchText, suggestedBanks);

  return (
    <>
      <View style={styles.search}>
        <SearchField
          value={searchText}
          placeholder={t("payments.account.searchBanks")}
          onChangeText={setSearchText}
        />
      </View>
      {banks.length === 0 ? (
        <EmptyState icon="search" message={t("payments.account.noBankFound")} />
      ) : (
        <FlatList
          data={banks}
          windowSize={RENDERED_VIEWPORT_COUNT}
          keyExtractor={(bank) => bank.code}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.list}
          renderItem={({ item: bank }) => (
            <ListRow
              title={bank.name}
              subtitle={
                suggestedBanks.includes(bank) ? t("payments.account.suggestedBank") : undefined
              }
              leading={<Avatar name={bank.name} tone="monogram" size={40} />}
              trailing={bank === selectedBank && <Icon name="check" color="accent" />}
              hasDivider
              onPress={() => onSelect(bank)}
            />
          )}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: spacing.screen, paddingBottom: spacing.sm },
  list: { paddingHorizontal: spacing.screen },
});
