import { hasErrorCode } from "@/lib/api/api-error";

import type { PaymentState } from "./payment-store";

/** `blocked`: an earlier payment's outcome is unknown, so this one could pay a second time. */
export type PaymentStep =
  "confirming" | "submitting" | "accepted" | "refused" | "unknown" | "notSent" | "blocked";

interface PaymentStepInput {
  state: PaymentState;
  reference: string;
  isRetrying: boolean;
  error: unknown;
}

/** Returns what the confirmation sheet shows for the payment with `reference`. */
export function getPaymentStep({
  state,
  reference,
  isRetrying,
  error,
}: PaymentStepInput): PaymentStep {
  const isOwnAttempt = state.attempt?.reference === reference;
  if (state.status === "sending") return "submitting";
  if (state.status === "unknown") {
    if (!isOwnAttempt) return "blocked";
    return isRetrying ? "confirming" : "unknown";
  }
  if (state.status === "accepted" && isOwnAttempt) return "accepted";
  if (state.status === "notSent" && isOwnAttempt && !isRetrying) return "notSent";
  // The keypad shows PIN errors itself.
  return error && !hasErrorCode(error, "PIN_INVALID", "PIN_LOCKED") ? "refused" : "confirming";
}
