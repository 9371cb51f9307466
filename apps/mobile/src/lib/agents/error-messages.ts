import { hasErrorCode } from "@/lib/api/api-error";
import { getErrorMessage } from "@/lib/text/error-messages";
import { i18n } from "@/lib/text/i18n";

import type { MovementKind } from "./types";

// These functions replace the shared messages that address a customer.

export function getSaleErrorMessage(error: unknown): string {
  if (hasErrorCode(error, "CARD_VOID")) return i18n.t("sales.cardVoid");
  if (hasErrorCode(error, "WALLET_FROZEN")) return i18n.t("agents.home.frozen");
  return getErrorMessage(error);
}

export function getMovementErrorMessage(error: unknown, kind: MovementKind): string {
  if (hasErrorCode(error, "CARD_NOT_IN_STOCK")) return i18n.t(`stock.${kind}.serialNotInStock`);
  if (hasErrorCode(error, "STOCK_CHANGED")) return i18n.t("stock.movement.stockChanged");
  if (hasErrorCode(error, "RECIPIENT_FROZEN")) return i18n.t("agents.detail.frozen");
  if (hasErrorCode(error, "NOT_FOUND")) return i18n.t("agents.detail.notFound");
  if (hasErrorCode(error, "WALLET_FROZEN")) return i18n.t("agents.home.frozen");
  return getErrorMessage(error);
}
