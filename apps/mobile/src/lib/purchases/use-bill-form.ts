import type { UseQueryResult } from "@tanstack/react-query";
import { useState } from "react";

import type { ApiError } from "@/lib/api/api-error";
import { type AmountCheck, useAmountCheck } from "@/lib/payments/use-amount-check";
import { type AmountForm, formatAmountText, useAmountForm } from "@/lib/payments/use-amount-form";

import { type Biller, useBillerPlans } from "./catalogue";
import { listMeterTypes, type MeterType, type Plan } from "./plans";
import {
  type BillCustomer,
  type BillCustomerForm,
  useBillCustomerForm,
} from "./use-bill-customer-form";
import { type PlanSelection, usePlanSelection } from "./use-plan-selection";

/** The values that a saved recipient or an earlier payment fills in. */
export interface BillDraft {
  customerRef?: string;
  planCode?: string;
  amountKobo?: number;
}

export interface BillForm {
  plansQuery: UseQueryResult<Plan[]>;
  /** The plans of the selected meter type. */
  plans: Plan[];
  meterTypes: MeterType[];
  meterType: MeterType | undefined;
  selection: PlanSelection;
  customerForm: BillCustomerForm;
  /** Defined if the selected plan has no fixed price. */
  amountForm: AmountForm | undefined;
  check: AmountCheck;
  selectMeterType: (meterType: MeterType) => void;
  /** Takes the price from a PRICE_CHANGED refusal. */
  applyRefusal: (error: ApiError) => void;
}

/** The price in a PRICE_CHANGED refusal. If it is the customer's own, no catalogue has it. */
interface PriceQuote {
  customerRef: string;
  planCode: string;
  priceKobo: number;
}

function applyCustomerTerms(plan: Plan, customer: BillCustomer): Plan {
  return {
    ...plan,
    priceKobo: customer.priceKobo ?? plan.priceKobo,
    minimumKobo: Math.max(plan.minimumKobo ?? 0, customer.minimumKobo ?? 0),
    maximumKobo: Math.min(plan.maximumKobo ?? Infinity, customer.maximumKobo ?? Infinity),
  };
}

export function useBillForm(biller: Biller, draft: BillDraft): BillForm {
  const plansQuery = useBillerPlans(biller.code);
  const allPlans = plansQuery.data ?? [];
  const meterTypes = listMeterTypes(allPlans);
  const [selectedMeterType, setSelectedMeterType] = useState<MeterType>();
  const draftPlan = allPlans.find(({ code }) => code === draft.planCode);
  const meterType = selectedMeterType ?? draftPlan?.meterType ?? meterTypes.at(0);
  const listedPlans = allPlans.filter(
    (plan) => plan.meterType === null || plan.meterType === meterType,
  );

  // Any plan of the meter type identifies the customer, so choosing another repeats no lookup.
  const lookupPlan = listedPlans.find((plan) => plan === draftPlan) ?? listedPlans.at(0);
  const lookupPlanCode = plansQuery.data ? lookupPlan?.code : draft.planCode;
  const customerForm = useBillCustomerForm(biller, lookupPlanCode, draft.customerRef);
  const { customer } = customerForm;
  const [quote, setQuote] = useState<PriceQuote>();
  const plans = listedPlans.map((listedPlan) => {
    const plan =
      customer && listedPlan === lookupPlan ? applyCustomerTerms(listedPlan, customer) : listedPlan;
    const isQuoted = quote?.planCode === plan.code && quote.customerRef === customer?.customerRef;
    return isQuoted ? { ...plan, priceKobo: quote.priceKobo } : plan;
  });

  const selection = usePlanSelection(
    plansQuery.data && plans,
    draft.planCode ? { code: draft.planCode, priceKobo: draft.amountKobo ?? null } : undefined,
  );
  const { plan } = selection;
  const draftAmountText = draft.amountKobo ? formatAmountText(draft.amountKobo) : "";
  const amountForm = useAmountForm("bill", draftAmountText, plan);
  const priceCheck = useAmountCheck("bill", plan?.priceKobo ?? undefined);
  const hasOpenAmount = plan?.priceKobo === null;

  return {
    plansQuery,
    plans,
    meterTypes,
    meterType,
    selection,
    customerForm,
    amountForm: hasOpenAmount ? amountForm : undefined,
    check: hasOpenAmount ? amountForm : priceCheck,
    selectMeterType: (newMeterType) => {
      setSelectedMeterType(newMeterType);
      selection.select(undefined);
    },
    applyRefusal: ({ details: { priceKobo } }) => {
      if (!priceKobo || !customer || !plan) return;
      setQuote({ customerRef: customer.customerRef, planCode: plan.code, priceKobo });
    },
  };
}
