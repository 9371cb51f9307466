import type { UseQueryResult } from "@tanstack/react-query";
import { useState } from "react";

import { type AmountCheck, useAmountCheck } from "@/lib/payments/use-amount-check";
import { type AmountForm, formatAmountText, useAmountForm } from "@/lib/payments/use-amount-form";

import { type Biller, useBillerPlans } from "./catalogue";
import { listMeterTypes, type MeterType, type Plan } from "./plans";
import { type BillCustomerForm, useBillCustomerForm } from "./use-bill-customer-form";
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
}

export function useBillForm(biller: Biller, draft: BillDraft): BillForm {
  const plansQuery = useBillerPlans(biller.code);
  const allPlans = plansQuery.data ?? [];
  const meterTypes = listMeterTypes(allPlans);
  const [selectedMeterType, setSelectedMeterType] = useState<MeterType>();
  const draftPlan = allPlans.find(({ code }) => code === draft.planCode);
  const meterType = selectedMeterType ?? draftPlan?.meterType ?? meterTypes.at(0);
  const plans = allPlans.filter((plan) => plan.meterType === null || plan.meterType === meterType);

  const selection = usePlanSelection(
    plansQuery.data && plans,
    draft.planCode ? { code: draft.planCode, priceKobo: draft.amountKobo ?? null } : undefined,
  );
  // Any plan of the meter type identifies the customer, so choosing another repeats no lookup.
  const customerForm = useBillCustomerForm(biller, plans.at(0)?.code, draft.customerRef);
  const { plan } = selection;
  const range = {
    minimumKobo: Math.max(plan?.minimumKobo ?? 0, customerForm.customer?.minimumKobo ?? 0),
    maximumKobo: plan?.maximumKobo,
  };
  const draftAmountText = draft.amountKobo ? formatAmountText(draft.amountKobo) : "";
  const amountForm = useAmountForm("bill", draftAmountText, range);
  const priceCheck = useAmountCheck("bill", plan?.priceKobo ?? undefined, range);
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
  };
}
