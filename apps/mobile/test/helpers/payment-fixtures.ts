import { randomUUID } from "node:crypto";

import type { Beneficiary, Recipient } from "@/lib/beneficiaries/types";
import type { Plan } from "@/lib/purchases/plans";

export function buildPlan(overrides: Partial<Plan> = {}): Plan {
  return {
    code: "mtn-3gb",
    name: "3 GB",
    priceKobo: 150_000,
    minimumKobo: null,
    maximumKobo: null,
    validityDays: 30,
    meterType: null,
    ...overrides,
  };
}

export function buildBeneficiary(recipient: Recipient, label: string | null = null): Beneficiary {
  return {
    id: randomUUID(),
    kind: recipient.kind,
    label,
    recipient,
    lastUsedAt: "2027-01-05T09:00:00Z",
  };
}

const METER_PLAN = buildPlan({ priceKobo: null, minimumKobo: 50_000, validityDays: null });

export const BILLERS = [
  { code: "ikeja-electric", name: "Ikeja Electric", category: "electricity" },
  { code: "dstv", name: "DStv", category: "tv" },
];

/** By network or biller code. */
export const PLANS: Record<string, Plan[]> = {
  mtn: [
    buildPlan({ code: "mtn-1gb", name: "1 GB", priceKobo: 50_000, validityDays: 1 }),
    buildPlan(),
  ],
  airtel: [
    buildPlan({ code: "airtel-4gb", name: "4 GB", priceKobo: 200_000 }),
    buildPlan({ code: "airtel-9gb", name: "9 GB", priceKobo: 400_000 }),
  ],
  glo: [],
  dstv: [
    buildPlan({ code: "dstv-padi", name: "Padi", priceKobo: 440_000 }),
    buildPlan({ code: "dstv-yanga", name: "Yanga", priceKobo: 600_000 }),
  ],
  "ikeja-electric": [
    { ...METER_PLAN, code: "ikeja-prepaid", name: "Prepaid", meterType: "prepaid" },
    { ...METER_PLAN, code: "ikeja-postpaid", name: "Postpaid", meterType: "postpaid" },
  ],
};
