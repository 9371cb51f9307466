import { useState } from "react";

import { formatNaira } from "@/lib/formats/money";
import { i18n } from "@/lib/text/i18n";

import type { Plan } from "./plans";

/** A plan, and the price that the user saw when choosing it or last paid for it. */
export type PlanChoice = Pick<Plan, "code" | "priceKobo">;

export interface PlanSelection {
  plan: Plan | undefined;
  /** Says that the chosen plan's price has changed, or that it has left the catalogue. */
  notice: string | undefined;
  select: (choice: PlanChoice | undefined) => void;
}

function getChangeNotice(choice: PlanChoice, plan: Plan | undefined): string | undefined {
  if (!plan) return i18n.t("errors.codes.PLAN_NOT_FOUND");
  if (!choice.priceKobo || !plan.priceKobo || choice.priceKobo === plan.priceKobo) return undefined;
  return i18n.t("purchases.plans.priceChanged", {
    name: plan.name,
    oldPrice: formatNaira(choice.priceKobo),
    newPrice: formatNaira(plan.priceKobo),
  });
}

/** Follows the chosen plan through catalogue refreshes. `plans` is undefined until it has loaded. */
export function usePlanSelection(
  plans: Plan[] | undefined,
  initialChoice: PlanChoice | undefined,
): PlanSelection {
  const [choice, select] = useState(initialChoice);
  if (!plans || !choice) {
    return { plan: plans?.length === 1 ? plans[0] : undefined, notice: undefined, select };
  }
  const plan = plans.find(({ code }) => code === choice.code);
  return { plan, notice: getChangeNotice(choice, plan), select };
}
