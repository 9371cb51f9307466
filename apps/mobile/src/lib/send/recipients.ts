import { skipToken, useQuery, type UseQueryResult } from "@tanstack/react-query";

import { apiClient, callApi } from "@/lib/api/client";
import type { Schemas } from "@/lib/api/types";
import type { Recipient } from "@/lib/beneficiaries/types";
import { formatPhone } from "@/lib/formats/phone";
import { useBankAccountLookup } from "@/lib/payments/use-bank-account-form";
import { queryKeys } from "@/lib/queries/keys";

/** Where a transfer goes. It carries no name, so a link cannot pair an account with a false one. */
export type TransferAddress = Schemas["TransferRequest"]["recipient"];

/** The amount step's input, which is kept while the user changes the recipient. */
export type TransferDraft = {
  amountText?: string;
  narrationText?: string;
  /** The failed deposit whose refund is being sent. */
  failedDepositId?: string;
};

export const TRANSFER_TYPES = { wallet: "transfer_wallet", bank: "transfer_bank" } as const;

export function getTransferAddress(recipient: TransferAddress): TransferAddress {
  return recipient.kind === "wallet"
    ? { kind: "wallet", phone: recipient.phone }
    : { kind: "bank", bankCode: recipient.bankCode, accountNumber: recipient.accountNumber };
}

export function formatTransferAddress(address: TransferAddress): string {
  return address.kind === "wallet" ? formatPhone(address.phone) : address.accountNumber;
}

export function useWalletLookup(phone: string | undefined): UseQueryResult<Recipient<"wallet">> {
  return useQuery({
    queryKey: queryKeys.lookup("wallet", { phone }),
    queryFn: phone
      ? ({ signal }) => callApi(apiClient.POST("/lookups/wallet", { body: { phone }, signal }))
      : skipToken,
  });
}

export function useRecipientLookup(
  address: TransferAddress,
): UseQueryResult<Recipient<"wallet" | "bank">> {
  const isWallet = address.kind === "wallet";
  const walletLookup = useWalletLookup(isWallet ? address.phone : undefined);
  const bankLookup = useBankAccountLookup(
    isWallet ? undefined : { bankCode: address.bankCode, accountNumber: address.accountNumber },
  );
  return isWallet ? walletLookup : bankLookup;
}

/** Reads how much of the failed deposit `id` can be sent without a fee; 0 once it has been. */
export function useFreeResend(id: string | undefined): UseQueryResult<number> {
  return useQuery({
    queryKey: [...queryKeys.freeResends, id],
    queryFn: id
      ? ({ signal }) =>
          callApi(apiClient.GET("/deposits/{id}/resend", { params: { path: { id } }, signal }))
      : skipToken,
    select: ({ amountKobo }) => amountKobo,
    // A resend or its reversal changes the answer, so each form reads it again.
    gcTime: 0,
  });
}
