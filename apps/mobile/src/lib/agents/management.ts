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

/** Lists what the super agent must do before `agent` can be removed. */
export function listRemovalSteps({ stock, debtKobo }: AgentDetail): string[] {
  const cardCount = formatCardCount(stock.cardCount);
  const amount = formatNaira(Math.abs(debtKobo));
  return [
    stock.cardCount > 0 && i18n.t("agents.removalSteps.stock", { cardCount }),
    debtKobo > 0 && i18n.t("agents.removalSteps.debt", { amount }),
    debtKobo < 0 && i18n.t("agents.removalSteps.prepayment", { amount }),
  ].filter((step) => step !== false);
}
