import { formatPhone } from "@/lib/formats/phone";
import { i18n } from "@/lib/text/i18n";
import type { ColorName } from "@/lib/ui/theme";

import type { AgentSummary, Contact } from "./types";

/** Uses no-break spaces, so that a sentence never wraps inside the number. */
export function formatUnbrokenPhone(phone: string): string {
  return formatPhone(phone).replaceAll(" ", "\u00A0");
}

/** Includes the phone number, because two agents can have the same name. */
export function formatContact({ name, phone }: Contact): string {
  return `${name} · ${formatUnbrokenPhone(phone)}`;
}

export interface AgentStatus {
  label: string;
  color: ColorName;
}

/** Returns the most urgent reason for a super agent to look at `agent`. */
export function getAgentStatus({
  isFrozen,
  isSuspended,
  stock,
}: AgentSummary): AgentStatus | undefined {
  if (isFrozen) return { label: i18n.t("agents.statuses.frozen"), color: "danger" };
  if (isSuspended) return { label: i18n.t("agents.statuses.suspended"), color: "danger" };
  if (stock.cardCount === 0) return { label: i18n.t("agents.statuses.noStock"), color: "warning" };
  if (stock.isLow) return { label: i18n.t("stock.low"), color: "warning" };
  return undefined;
}
