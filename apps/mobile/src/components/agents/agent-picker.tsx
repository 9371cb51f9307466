import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { OfflineBanner } from "@/components/queries/offline-banner";
import { RequestBanner } from "@/components/requests/request-banner";
import { Heading } from "@/components/ui/heading";
import { Screen } from "@/components/ui/screen";
import { SearchField } from "@/components/ui/search-field";
import { useAgentSearch } from "@/lib/agents/queries";
import type { AgentSummary } from "@/lib/agents/types";
import { formatPhone } from "@/lib/formats/phone";
import { spacing } from "@/lib/ui/theme";

import { AgentList, AgentRow } from "./agent-list";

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
      <RequestBanner />
      <Heading title={t("stock.form.chooseAgent")} />
      <View style={{ marginBottom: spacing.sm }}>
        <SearchField
          value={search.text}
          placeholder={t("agents.group.search")}
          onChangeText={search.setText}
        />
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
            subtitle={formatPhone(agent.phone)}
            value={t("agents.group.stockCount", { quantity: agent.stock.cardCount })}
            isSupplied={isSupplied(agent)}
            disabled={agent.isFrozen}
            onPress={() => onSelect(agent)}
          />
        )}
      />
    </Screen>
  );
}
