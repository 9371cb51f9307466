import { randomUUID } from "expo-crypto";
import { useIsFocused } from "expo-router";
import { useEffect, useEffectEvent, useState } from "react";

import { type ApiError, hasErrorCode, isRefusal } from "@/lib/api/api-error";

import type { RequestResult, TrackedRequest } from "./request-store";
import { findRequest, type RequestKind, type Submission } from "./tracker";
import { useRequestTracker, useTrackedRequests } from "./tracker-provider";

/** In the step "earlier", another request's outcome must be known and seen before this one starts. */
export type RequestStep =
  "confirming" | "submitting" | "accepted" | "refused" | "unknown" | "notSent" | "earlier";

interface RequestOptions<Result> {
  /** What the request acts on, such as a serial. Another subject starts another request. */
  subject?: string;
  /** Whether the screen shows the request now. If it does not, `RequestBanner` reports it. */
  isShown?: boolean;
  /** Called after the render in which the step becomes "accepted". */
  onAccepted?(result: Result): void;
  /** Called when the server has refused the request and nothing has changed. */
  onRefused?(error: ApiError): void;
}

export interface RequestController<Result extends RequestResult = RequestResult> {
  kind: RequestKind<Result>;
  reference: string;
  step: RequestStep;
  result: Result | undefined;
  /** Why the last attempt failed, or null. */
  error: unknown;
  /** This request, or the earlier one in the step "earlier". */
  trackedRequest: TrackedRequest | undefined;
  /** Every call sends the same reference, until `reset`. */
  submit(send: Submission<Result>["send"]): Promise<void>;
  /** Marks a known outcome as seen, and returns to "confirming" with the same reference. */
  retry(): void;
  /** Marks a known outcome as seen. */
  acknowledge(): void;
  /** Starts another request. An unresolved one stays tracked as an earlier request. */
  reset(): void;
}

interface LocalState<Result> {
  reference: string;
  subject: string | undefined;
  isRetrying: boolean;
  error: unknown;
  result?: Result;
}

function createLocalState<Result>(subject: string | undefined): LocalState<Result> {
  return { reference: randomUUID(), subject, isRetrying: false, error: null };
}

function getRequestStep(
  { reference, isRetrying, error, result }: LocalState<RequestResult>,
  trackedRequest: TrackedRequest | undefined,
): RequestStep {
  if (result) return "accepted";
  if (!trackedRequest) {
    // The keypad shows PIN errors itself.
    return error && !hasErrorCode(error, "PIN_REQUIRED", "PIN_INVALID", "PIN_LOCKED")
      ? "refused"
      : "confirming";
  }
  const { status } = trackedRequest;
  if (status === "accepted" || trackedRequest.reference !== reference) return "earlier";
  if (status === "sending") return "submitting";
  return isRetrying ? "confirming" : status;
}

/** Connects a screen to the tracker, for one request at a time. */
export function useTrackedRequest<Result extends RequestResult>(
  kind: RequestKind<Result>,
  { subject, isShown = true, onAccepted, onRefused }: RequestOptions<Result> = {},
): RequestController<Result> {
  const tracker = useRequestTracker();
  const trackedRequest = findRequest(useTrackedRequests(), kind.name, subject);
  const isVisible = useIsFocused() && isShown;
  const [state, setState] = useState(() => createLocalState<Result>(subject));
  if (state.subject !== subject) setState(createLocalState(subject));
  const { reference, error, result } = state;

  /** Ignores a change that arrives after `reset`. */
  function updateState(changes: Partial<LocalState<Result>>): void {
    setState((current) => (current.reference === reference ? { ...current, ...changes } : current));
  }

  const resultListener = (acceptedResult: Result) => updateState({ result: acceptedResult });
  const listenForResult = useEffectEvent(() =>
    tracker.setResultListener(reference, resultListener),
  );
  useEffect(() => {
    if (!isVisible) return;
    listenForResult();
    return () => tracker.setResultListener(reference, undefined);
  }, [tracker, reference, isVisible]);

  const notifyAccepted = useEffectEvent((acceptedResult: Result) => onAccepted?.(acceptedResult));
  useEffect(() => {
    if (result) notifyAccepted(result);
  }, [result]);

  function handleFailure(failure: unknown): void {
    updateState({
      error: failure,
      isRetrying: hasErrorCode(failure, "PIN_REQUIRED", "PIN_INVALID"),
    });
    if (isRefusal(failure) && !tracker.getRequest(reference)) onRefused?.(failure);
  }

  function submit(send: Submission<Result>["send"]): Promise<void> {
    updateState({ error: null, isRetrying: false });
    return tracker
      .submitRequest(kind, { reference, subject, send, resultListener })
      .catch(handleFailure);
  }

  function acknowledge(): void {
    if (trackedRequest) tracker.acknowledgeOutcome(trackedRequest.reference);
  }

  function retry(): void {
    acknowledge();
    updateState({ error: null, isRetrying: true });
  }

  return {
    kind,
    reference,
    step: getRequestStep(state, trackedRequest),
    result,
    error,
    trackedRequest,
    submit,
    retry,
    acknowledge,
    reset: () => setState(createLocalState(subject)),
  };
}
