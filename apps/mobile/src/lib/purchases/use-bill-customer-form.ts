import { skipToken, useQuery, type UseQueryResult } from "@tanstack/react-query";
import { useState } from "react";

import { apiClient, callApi } from "@/lib/api/client";
import type { InputLimits, Schemas } from "@/lib/api/types";
import type { ParseResult } from "@/lib/formats/parse-result";
import { normalizeLine } from "@/lib/formats/text";
import { useInputLimits } from "@/lib/queries/config";
import { queryKeys } from "@/lib/queries/keys";
import { getValidationMessage } from "@/lib/text/error-messages";
import { useDebouncedValue } from "@/lib/time/use-debounced-value";

import type { Biller } from "./catalogue";

/** Parses a meter number, a smartcard number or an account ID, which can be an email address. */
export function parseCustomerRef(
  text: string,
  limits: InputLimits,
): ParseResult<string, "customerRefCharacters" | "customerRefLength"> {
  const trimmedText = normalizeLine(text);
  // A hyphen separates the digits of a number, but is part of any other ID.
  const digits = trimmedText.replace(/[\s\p{Pd}]/gu, "");
  const customerRef = /^\d+$/.test(digits) ? digits : trimmedText;
  if (/[^0-9A-Za-z@._/+-]/.test(customerRef)) return { validationError: "customerRefCharacters" };
  if (
    customerRef.length < limits.minCustomerRefLength ||
    customerRef.length > limits.maxCustomerRefLength
  ) {
    return { validationError: "customerRefLength" };
  }
  return { value: customerRef };
}

// Lengths differ by biller. A shorter reference is looked up when its field loses focus.
const TYPICAL_MIN_LENGTH = 10;
const TYPING_DELAY_MS = 900;

type CustomerDetails = Schemas["BillCustomerResponse"];

export interface BillCustomer extends CustomerDetails {
  biller: Biller;
  customerRef: string;
}

export interface BillCustomerForm {
  text: string;
  error: string | undefined;
  lookup: UseQueryResult<CustomerDetails>;
  /** Defined only while the current text has a confirmed name. */
  customer: BillCustomer | undefined;
  setText: (text: string) => void;
  validate: () => void;
}

function useCustomerLookup(
  body: Schemas["BillAccount"] | undefined,
): UseQueryResult<CustomerDetails> {
  return useQuery({
    queryKey: queryKeys.lookup("billCustomer", { ...body }),
    queryFn: body
      ? ({ signal }) => callApi(apiClient.POST("/lookups/bill-customer", { body, signal }))
      : skipToken,
  });
}

export function useBillCustomerForm(
  biller: Biller,
  planCode: string | undefined,
  initialText = "",
): BillCustomerForm {
  const [text, setText] = useState(initialText);
  const [isEditing, setIsEditing] = useState(false);
  const isTyping = useDebouncedValue(text, TYPING_DELAY_MS) !== text;
  const limits = useInputLimits();
  const { value: customerRef, validationError } = parseCustomerRef(text, limits);
  const isComplete = !isEditing || (!isTyping && text.length >= TYPICAL_MIN_LENGTH);
  const lookup = useCustomerLookup(
    isComplete && customerRef && planCode
      ? { billerCode: biller.code, planCode, customerRef }
      : undefined,
  );

  return {
    text,
    error: isComplete && text !== "" ? getValidationMessage(validationError) : undefined,
    lookup,
    customer: lookup.data && customerRef ? { ...lookup.data, biller, customerRef } : undefined,
    setText: (newText) => {
      setText(newText);
      setIsEditing(true);
    },
    validate: () => setIsEditing(false),
  };
}
