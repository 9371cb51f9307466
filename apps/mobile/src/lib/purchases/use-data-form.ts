import type { UseQueryResult } from "@tanstack/react-query";
import { useState } from "react";

import type { Transaction } from "@/lib/api/types";
import { type AmountCheck, useAmountCheck } from "@/lib/payments/use-amount-check";

import { useDataPlans } from "./catalogue";
import type { Plan } from "./plans";
import { type PlanSelection, usePlanSelection } from "./use-plan-selection";
import { type TopUpForm, useTopUpForm } from "./use-top-up-form";

export interface DataForm {
  topUpForm: TopUpForm;
  plansQuery: UseQueryResult<Plan[]>;
  selection: PlanSelection;
  check: AmountCheck;
}

/** `payment` is an earlier purchase, whose number and plan fill the form. */
export function useDataForm(payment: Transaction | undefined): DataForm {
  const recipient = payment?.counterparty.kind === "phone" ? payment.counterparty : undefined;
  const topUpForm = useTopUpForm(recipient);
  const { network } = topUpForm;
  const plansQuery = useDataPlans(network);
  const selection = usePlanSelection(
    plansQuery.data,
    payment && recipient?.planCode
      ? { code: recipient.planCode, priceKobo: payment.amountKobo }
      : undefined,
  );
  const check = useAmountCheck("data", selection.plan?.priceKobo ?? undefined);

  // A plan belongs to one network.
  const [selectionNetwork, setSelectionNetwork] = useState(network);
  if (network && network !== selectionNetwork) {
    setSelectionNetwork(network);
    selection.select(undefined);
  }

  return { topUpForm, plansQuery, selection, check };
}
