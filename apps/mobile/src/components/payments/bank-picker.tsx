import { useState } from "react";
import { useTranslation } from "react-i18next";
import { SectionList, StyleSheet, View } from "react-native";

import { Avatar } from "@/components/ui/avatar";
import { EmptyState } from "@/components/ui/empty-state";
import { Icon } from "@/components/ui/icon";
import { ListRow } from "@/components/ui/list-row";
import { SearchField } from "@/components/ui/search-field";
import { Text } from "@/components/ui/text";
import { type Bank, searchBanks } from "@/lib/formats/banks";
import { spacing } from "@/lib/ui/theme";

// The default of 21 keeps about 100 rows mounted, which each search keystroke replaces.
const RENDERED_VIEWPORT_COUNT = 5;
// Ten rows, and the header and footer of each section.
const INITIAL_ITEM_COUNT = 14;

interface BankPickerProps {
  selectedBank: Bank | undefined;
  suggestedBanks: Bank[];
  onSelect: (bank: Bank) => void;
}

export function BankPicker({ selectedBank, suggestedBanks, onSelect }: BankPickerProps) {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState("");
  const banks = searchBanks(searchText, suggestedBanks);
  const sections = [
    {
      title: t("payments.account.suggestedBanks"),
      data: banks.filter((bank) => suggestedBanks.includes(bank)),
    },
    {
      title: t("payments.account.otherBanks"),
      data: banks.filter((bank) => !suggestedBanks.includes(bank)),
    },
  ].filter(({ data }) => data.length > 0);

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
        <SectionList
          sections={sections}
          stickySectionHeadersEnabled={false}
          initialNumToRender={INITIAL_ITEM_COUNT}
          windowSize={RENDERED_VIEWPORT_COUNT}
          keyExtractor={(bank) => bank.code}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.list}
          renderSectionHeader={({ section }) =>
            sections.length > 1 ? (
              <Text
                role="heading"
                variant="label"
                color="textSecondary"
                style={styles.sectionTitle}
              >
                {section.title}
              </Text>
            ) : null
          }
          renderItem={({ item: bank }) => (
            <ListRow
              title={bank.name}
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
  sectionTitle: { paddingTop: spacing.md },
  list: { paddingHorizontal: spacing.screen },
});
