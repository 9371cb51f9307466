import { useQueryClient } from "@tanstack/react-query";
import { router } from "expo-router";
import { useState } from "react";
import { Keyboard } from "react-native";

import { type ApiError, hasErrorCode } from "@/lib/api/api-error";
import type { Transaction, Wallet } from "@/lib/api/types";
import { useWallet } from "@/lib/queries/home";
import { queryKeys } from "@/lib/queries/keys";
import { type RequestController, useTrackedRequest } from "@/lib/requests/use-tracked-request";

import type { PaymentOrder } from "./orders";
import { isSameRequest, paymentRequestKind, sendPayment } from "./payment-request";

export interface Payment {
  /** A copy, so that a catalogue refresh cannot change the price while the PIN is being entered. */
  order: PaymentOrder | undefined;
  /** The balance before the first attempt, which a later balance may already include. */
  balanceBeforeKobo: number | undefined;
  isOpen: boolean;
  request: RequestController<Transaction>;
  /** Opens the confirmation. An unchanged order resumes its unresolved request. */
  open(order: PaymentOrder): void;
  close(): void;
  confirm(transactionPin: string): void;
}

function showReceipt({ id, type }: Transaction): void {
  // Removes every screen of the form, so that Back cannot return to it.
  if (router.canDismiss()) router.dismissAll();
  router.push(
    type === "card_fund"
      ? { pathname: "/fund/success", params: { id } }
      : { pathname: "/transaction/[id]", params: { id, isNew: "true" } },
  );
}

/** Connects a form to `ConfirmationSheet`. A payment accepted in the sheet opens its receipt. */
export function usePayment(onRefused?: (error: ApiError) => void): Payment {
  const queryClient = useQueryClient();
  const wallet = useWallet();
  const [order, setOrder] = useState<PaymentOrder>();
  const [walletAtFirstAttempt, setWalletAtFirstAttempt] = useState<Wallet>();
  const [isOpen, setIsOpen] = useState(false);
  const walletBeforePayment = walletAtFirstAttempt ?? wallet;

  function handleRefusal(error: ApiError): void {
    onRefused?.(error);
    if (hasErrorCode(error, "RESEND_UNAVAILABLE")) {
      void queryClient.invalidateQueries({ queryKey: queryKeys.freeResends });
    }
    const isPlanOutdated = hasErrorCode(error, "PRICE_CHANGED", "PLAN_NOT_FOUND");
    if (isPlanOutdated) void queryClient.invalidateQueries({ queryKey: queryKeys.plans });
    if (hasErrorCode(error, "INSUFFICIENT_BALANCE", "DAILY_LIMIT_EXCEEDED", "WALLET_FROZEN")) {
      void queryClient.invalidateQueries({ queryKey: queryKeys.home });
    }
  }

  const request = useTrackedRequest(paymentRequestKind, {
    isShown: isOpen,
    onAccepted: showReceipt,
    onRefused: handleRefusal,
  });

  function open(newOrder: PaymentOrder): void {
    const isUnchanged = isSameRequest(newOrder.request, order?.request);
    const isResumable = request.trackedRequest !== undefined && request.step !== "earlier";
    if (!isUnchanged || !isResumable) {
      request.reset();
      setOrder(newOrder);
      setWalletAtFirstAttempt(undefined);
    }
    Keyboard.dismiss();
    setIsOpen(true);
  }

  function close(): void {
    request.acknowledge();
    setIsOpen(false);
  }

  function confirm(transactionPin: string): void {
    if (!order) return;
    setWalletAtFirstAttempt(walletBeforePayment);
    void request.submit((attempt) => sendPayment(order.request, attempt, transactionPin));
  }

  return {
    order,
    balanceBeforeKobo: walletBeforePayment?.balanceKobo,
    isOpen: isOpen && request.step !== "accepted",
    request,
    open,
    close,
    confirm,
  };
}
