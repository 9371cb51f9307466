import type { Href } from "expo-router";

import { apiClient, callApi } from "@/lib/api/client";
import type { Schemas } from "@/lib/api/types";
import { formatNaira } from "@/lib/formats/money";
import { formatCardCount } from "@/lib/stock/presentation";
import { i18n } from "@/lib/text/i18n";

import type { AgentDetail } from "./types";

export interface PinFields {
  reference: string;
  transactionPin: string;
}

export function updateAgent(id: string, body: Schemas["AgentUpdateRequest"]): Promise<AgentDetail> {
  return callApi(apiClient.PATCH("/superagent/agents/{id}", { params: { path: { id } }, body }));
}

export function removeAgent(id: string, body: PinFields): Promise<unknown> {
  const params = { path: { id } };
  return callApi(apiClient.POST("/superagent/agents/{id}/removal", { params, body }));
}

export interface RemovalStep {
  message: string;
  /** The screen on which the step is done. */
  link?: { label: string; href: Href };
}

/** Lists what the super agent must do before `agent` can be removed. */
export function listRemovalSteps({ id, stock, debtKobo }: AgentDetail): RemovalStep[] {
  const cardCount = formatCardCount(stock.cardCount);
  const amount = formatNaira(Math.abs(debtKobo));
  const steps: RemovalStep[] = [];
  if (stock.cardCount > 0) {
    steps.push({
      message: i18n.t("agents.removalSteps.stock", { cardCount }),
      link: { label: i18n.t("stock.recall.title"), href: `/recall?agentId=${id}` },
    });
  }
  if (debtKobo > 0) {
    steps.push({
      message: i18n.t("agents.removalSteps.debt", { amount }),
      link: { label: i18n.t("debts.remittance.title"), href: `/record-payment?agentId=${id}` },
    });
  }
  if (debtKobo < 0) steps.push({ message: i18n.t("agents.removalSteps.prepayment", { amount }) });
  return steps;
}
