import { remittanceRequestKind } from "@/lib/debts/requests";
import { paymentKind } from "@/lib/payments/payment-request";
import type { RequestKind } from "@/lib/requests/tracker";
import { saleRequestKind } from "@/lib/sales/sale-request";
import { movementRequestKind } from "@/lib/stock/use-movement";

/** Every kind of write that moves value. */
export const REQUEST_KINDS: readonly RequestKind[] = [
  paymentKind,
  saleRequestKind,
  movementRequestKind,
  remittanceRequestKind,
];
