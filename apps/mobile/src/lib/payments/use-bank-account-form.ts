import { skipToken, useQuery, type UseQueryResult } from "@tanstack/react-query";
import { useState } from "react";

import { apiClient, callApi } from "@/lib/api/client";
import type { Schemas } from "@/lib/api/types";
import {
  ACCOUNT_NUMBER_LENGTH,
  type Bank,
  parseAccountNumber,
  suggestBanks,
} from "@/lib/formats/banks";
import { extractDigits } from "@/lib/formats/digits";
import { queryKeys } from "@/lib/queries/keys";
import { getValidationMessage } from "@/lib/text/error-messages";

export interface BankAccount {
  bankCode: string;
  accountNumber: string;
}

export type VerifiedBankAccount = Schemas["BankCounterparty"];

export interface BankAccountForm {
  accountNumberText: string;
  accountNumberError: string | undefined;
  bank: Bank | undefined;
  suggestedBanks: Bank[];
  lookup: UseQueryResult<VerifiedBankAccount>;
  /** Defined only while the current number and bank have a confirmed name. */
  verifiedAccount: VerifiedBankAccount | undefined;
  setAccountNumberText: (text: string) => void;
  validateAccountNumber: () => void;
  selectBank: (bank: Bank) => void;
}

export function useBankAccountLookup(
  body: BankAccount | undefined,
): UseQueryResult<VerifiedBankAccount> {
  return useQuery({
    queryKey: queryKeys.lookup("bankAccount", { ...body }),
    queryFn: body
      ? ({ signal }) => callApi(apiClient.POST("/lookups/bank-account", { body, signal }))
      : skipToken,
  });
}

export function useBankAccountForm(): BankAccountForm {
  const [digits, setDigits] = useState("");
  const [bank, setBank] = useState<Bank>();
  const [isEditing, setIsEditing] = useState(false);
  const { value: accountNumber, validationError } = parseAccountNumber(digits);
  const lookup = useBankAccountLookup(
    bank && accountNumber ? { bankCode: bank.code, accountNumber } : undefined,
  );
  const isIncomplete = digits === "" || (isEditing && digits.length < ACCOUNT_NUMBER_LENGTH);

  return {
    accountNumberText: digits,
    accountNumberError: isIncomplete ? undefined : getValidationMessage(validationError),
    bank,
    suggestedBanks: accountNumber ? suggestBanks(accountNumber) : [],
    lookup,
    verifiedAccount: lookup.data,
    setAccountNumberText: (text) => {
      setDigits(extractDigits(text, ACCOUNT_NUMBER_LENGTH));
      setIsEditing(true);
    },
    validateAccountNumber: () => setIsEditing(false),
    selectBank: setBank,
  };
}
