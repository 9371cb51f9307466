import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { OfflineBanner } from "@/components/queries/offline-banner";
import { Screen } from "@/components/ui/screen";
import { SearchField } from "@/components/ui/search-field";
import { Text } from "@/components/ui/text";
import type { AgentSummary } from "@/lib/agents/types";
import { useAgentSearch } from "@/lib/agents/use-agent-search";

import { AgentList } from "./agent-list";
import { AgentRow } from "./agent-row";

interface AgentPickerProps {
  suppliedAgentIds: readonly string[];
  onSelect(agent: AgentSummary): void;
}

export function AgentPicker({ suppliedAgentIds, onSelect }: AgentPickerProps) {
  const { t } = useTranslation();
  const search = useAgentSearch();
  const isSupplied = ({ id }: AgentSummary) => suppliedAgentIds.includes(id);
  const header = (
    <>
      <OfflineBanner />
      <SearchField
        value={search.text}
        placeholder={t("agents.group.search")}
        onChangeText={search.setText}
      />
      <View style={styles.columnHeadings}>
        <Text role="heading" variant="headline">
          {t("stock.form.chooseAgent")}
        </Text>
        <Text variant="label" color="textSecondary">
          {t("agents.group.salesToday")}
        </Text>
      </View>
    </>
  );
  return (
    <Screen isScrollable={false}>
      <AgentList
        search={search}
        header={header}
        compareItems={(first, second) => Number(isSupplied(first)) - Number(isSupplied(second))}
        renderRow={(agent) => (
          <AgentRow
            agent={agent}
            isSupplied={isSupplied(agent)}
            disabled={agent.isFrozen}
            onPress={() => onSelect(agent)}
          />
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  columnHeadings: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "baseline",
    justifyContent: "space-between",
  },
});
