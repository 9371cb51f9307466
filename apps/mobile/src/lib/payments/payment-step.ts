import { hasErrorCode } from "@/lib/api/api-error";

import type { PaymentState } from "./payment-store";

/** The `previous` steps report an earlier payment, whose outcome must be seen before paying again. */
export type PaymentStep =
  | "confirming"
  | "submitting"
  | "accepted"
  | "refused"
  | "unknown"
  | "notSent"
  | "previousUnknown"
  | "previousNotSent";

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
  if (state.status === "unknown" && !isOwnAttempt) return "previousUnknown";
  if (state.status === "notSent" && !isOwnAttempt) return "previousNotSent";
  if (state.status === "unknown" || state.status === "notSent") {
    return isRetrying ? "confirming" : state.status;
  }
  if (state.status === "accepted" && isOwnAttempt) return "accepted";
  // The keypad shows PIN errors itself.
  return error && !hasErrorCode(error, "PIN_INVALID", "PIN_LOCKED") ? "refused" : "confirming";
}
