import { skipToken, useQuery, type UseQueryResult } from "@tanstack/react-query";
import { randomUUID } from "expo-crypto";
import { useState } from "react";

import { useRefreshAgentQueries } from "@/lib/agents/queries";
import { hasErrorCode, isFinalRefusal } from "@/lib/api/api-error";
import { apiClient, callApi } from "@/lib/api/client";
import type { Schemas, Transaction } from "@/lib/api/types";
import { parseSerial } from "@/lib/formats/card-numbers";
import { queryKeys } from "@/lib/queries/keys";
import { isUnresolved } from "@/lib/requests/request-store";
import { type RequestController, useTrackedRequest } from "@/lib/requests/use-tracked-request";
import { i18n } from "@/lib/text/i18n";

import { getSaleErrorMessage, saleRequestKind } from "./sale-request";

export type SaleStep =
  | { name: "idle" }
  /** `earlier`: an earlier sale of this card has an unknown outcome. */
  | { name: "checking" | "offline" | "earlier"; serial: string }
  /** `failed` can be retried. `refused` lasts until the card or the agent's limit changes. */
  | { name: "failed" | "refused"; serial: string; message: string }
  | { name: "ready" | "submitting" | "unknown" | "sold"; serial: string; valueKobo: number };

/** Each selection has its own ID, so that it never shows the check of an earlier one. */
interface CardSelection {
  id: string;
  serial: string;
}

function useCardCheck(selection: CardSelection | undefined, request: RequestController) {
  const { result, trackedRequest } = request;
  return useQuery({
    queryKey: queryKeys.cardCheck({ ...selection }),
    queryFn: selection
      ? ({ signal }) => {
          const params = { path: { serial: selection.serial } };
          return callApi(apiClient.GET("/agent/cards/{serial}", { params, signal }));
        }
      : skipToken,
    // A check during or after the card's own sale would report it as already sold.
    enabled: !result && !(trackedRequest && isUnresolved(trackedRequest)),
    retry: false,
  });
}

function getSaleStep(
  serial: string | undefined,
  check: UseQueryResult<Schemas["SellableCardResponse"]>,
  { step, result, error, trackedRequest }: RequestController<Transaction>,
): SaleStep {
  if (serial === undefined) return { name: "idle" };
  if (result) return { name: "sold", serial, valueKobo: result.amountKobo };
  if (trackedRequest && isUnresolved(trackedRequest)) {
    if (step === "earlier" || !check.data) return { name: "earlier", serial };
    return { name: step === "submitting" ? "submitting" : "unknown", ...check.data };
  }
  if (isFinalRefusal(check.error)) {
    return { name: "refused", serial, message: getSaleErrorMessage(check.error) };
  }
  if (step === "notSent") return { name: "failed", serial, message: i18n.t("sales.notSent") };
  if (step === "refused" && !hasErrorCode(error, "PIN_REQUIRED")) {
    return { name: "failed", serial, message: getSaleErrorMessage(error) };
  }
  if (check.data) return { name: "ready", ...check.data };
  if (check.error) return { name: "failed", serial, message: getSaleErrorMessage(check.error) };
  return { name: check.isPaused ? "offline" : "checking", serial };
}

/** Sells one card after another. A card keeps its reference for as long as it stays selected. */
export function useCardSale() {
  const refreshAgentQueries = useRefreshAgentQueries();
  const [selection, setSelection] = useState<CardSelection>();
  const [serialText, setSerialText] = useState("");
  const [sales, setSales] = useState<Transaction[]>([]);
  const [pinPrompt, setPinPrompt] = useState<"none" | "open" | "closed">("none");
  const request = useTrackedRequest(saleRequestKind, {
    subject: selection?.serial,
    onAccepted: (sale) => {
      setSales([...sales, sale]);
      setSerialText("");
    },
    onRefused: ({ code }) => {
      if (code === "PIN_REQUIRED") setPinPrompt("open");
      else void refreshAgentQueries();
    },
  });
  const check = useCardCheck(selection, request);
  const step = getSaleStep(selection?.serial, check, request);
  const isRetryingUnknown = step.name === "unknown" && request.step === "confirming";
  const isPinPromptOpen =
    pinPrompt === "open" &&
    (step.name === "ready" || step.name === "submitting" || isRetryingUnknown);
  const isSelectionLocked = step.name === "submitting" || isPinPromptOpen;

  function selectSerial(serial: string | undefined) {
    request.reset();
    setPinPrompt("none");
    setSelection(serial === undefined ? undefined : { id: randomUUID(), serial });
  }

  function scanSerial(serial: string) {
    const hasFailed = step.name === "refused" || step.name === "failed";
    if (serial !== selection?.serial || hasFailed) selectSerial(serial);
  }

  function typeSerial(text: string) {
    if (isSelectionLocked) return;
    setSerialText(text);
    selectSerial(parseSerial(text).value);
  }

  function repeatCheck() {
    request.acknowledge();
    selectSerial(selection?.serial);
  }

  function sendSale(transactionPin?: string) {
    if (!selection) return;
    const fields = { serial: selection.serial, transactionPin };
    void request.submit((attempt) =>
      callApi(apiClient.POST("/agent/sales", { body: { ...attempt, ...fields } })),
    );
  }

  function startSale() {
    if (pinPrompt === "none" && !check.data?.requiresPin) return sendSale();
    request.retry();
    setPinPrompt("open");
  }

  return {
    step,
    request,
    serialText,
    sales,
    isPinPromptOpen,
    isSelectionLocked,
    scanSerial,
    typeSerial,
    repeatCheck,
    startSale,
    sendSale,
    clearSelection: () => typeSerial(""),
    closePinPrompt: () => setPinPrompt("closed"),
  };
}

export type CardSale = ReturnType<typeof useCardSale>;
