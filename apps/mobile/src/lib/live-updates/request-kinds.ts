import { paymentKind } from "@/lib/payments/payment-request";
import type { RequestKind } from "@/lib/requests/tracker";

/** Every kind of write that moves value. */
export const REQUEST_KINDS: readonly RequestKind[] = [paymentKind];
