import type { Schemas } from "@/lib/api/types";
import { i18n } from "@/lib/text/i18n";

export type Plan = Schemas["PlanResponse"];
export type MeterType = Schemas["MeterType"];

const METER_TYPES = ["prepaid", "postpaid"] as const;
const PLAN_GROUP_NAMES = ["daily", "weekly", "monthly", "longer", "other"] as const;

export interface PlanGroup {
  name: (typeof PLAN_GROUP_NAMES)[number];
  plans: Plan[];
}

function getGroupName({ validityDays }: Plan): PlanGroup["name"] {
  if (validityDays === null) return "other";
  if (validityDays < 7) return "daily";
  if (validityDays < 28) return "weekly";
  return validityDays <= 31 ? "monthly" : "longer";
}

/** Returns the non-empty groups from the shortest validity, each with its cheapest plan first. */
export function groupPlansByValidity(plans: Plan[]): PlanGroup[] {
  const sortedPlans = [...plans].sort(
    (first, second) => (first.priceKobo ?? 0) - (second.priceKobo ?? 0),
  );
  return PLAN_GROUP_NAMES.map((name) => ({
    name,
    plans: sortedPlans.filter((plan) => getGroupName(plan) === name),
  })).filter((group) => group.plans.length > 0);
}

export function listMeterTypes(plans: Plan[]): MeterType[] {
  return METER_TYPES.filter((meterType) => plans.some((plan) => plan.meterType === meterType));
}

export function formatValidity({ validityDays }: Plan): string | null {
  return validityDays === null ? null : i18n.t("purchases.plans.validity", { count: validityDays });
}

export function describePlan(plan: Plan): string {
  return [plan.name, formatValidity(plan)].filter(Boolean).join(" · ");
}
