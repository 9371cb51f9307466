import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/ui/button";
import { ErrorText } from "@/components/ui/error-text";
import { SheetNotice } from "@/components/ui/sheet-notice";
import { hasSpecificReason } from "@/lib/api/api-error";
import { useIsOnline } from "@/lib/queries/connectivity";
import type { RequestResult, TrackedRequest } from "@/lib/requests/request-store";
import { getResolutionDeadline } from "@/lib/requests/tracker";
import type { RequestController } from "@/lib/requests/use-tracked-request";
import { getErrorMessage } from "@/lib/text/error-messages";
import { formatCountdown, useCountdown } from "@/lib/time/countdown";
import { MAX_FIXED_AREA_FONT_SCALE } from "@/lib/ui/theme";

import { PinAuthorization } from "./pin-authorization";

interface OutcomeProps {
  request: RequestController;
  onClose(): void;
  describeError?(error: unknown): string;
}

interface RequestFooterProps extends OutcomeProps {
  /** Replaces the keypad with a button, for a request that takes no PIN. */
  confirmLabel?: string;
  onConfirm(transactionPin: string): void;
}

/** A confirmation sheet's footer, for every step of a tracked request except "accepted". */
export function RequestFooter({ confirmLabel, onConfirm, ...props }: RequestFooterProps) {
  const { step, error, trackedRequest } = props.request;
  if (step === "accepted") return null;
  if (step === "confirming" || step === "submitting") {
    return (
      <PinAuthorization
        error={error}
        isSubmitting={step === "submitting"}
        confirmLabel={confirmLabel}
        onSubmit={onConfirm}
        onLeave={props.onClose}
      />
    );
  }
  if (!trackedRequest) return <RefusedOutcome {...props} />;
  if (trackedRequest.result) return <EarlierResult {...props} result={trackedRequest.result} />;
  if (trackedRequest.status === "notSent") return <NotSentOutcome {...props} />;
  return <UnknownOutcome {...props} trackedRequest={trackedRequest} />;
}

function useKindTexts({ kind }: RequestController) {
  return useTranslation().t(`requests.kinds.${kind.name}`, { returnObjects: true });
}

function RefusedOutcome({ request, onClose, describeError = getErrorMessage }: OutcomeProps) {
  const { t } = useTranslation();
  const { unchanged } = useKindTexts(request);
  const message = describeError(request.error);
  return (
    <>
      <SheetNotice
        icon="error"
        tone="danger"
        title={unchanged}
        message={message}
        announcement={message}
      />
      <Button label={t("requests.goBack")} onPress={onClose} />
    </>
  );
}

function NotSentOutcome({ request }: OutcomeProps) {
  const { t } = useTranslation();
  const texts = useKindTexts(request);
  const isEarlier = request.step === "earlier";
  const key = isEarlier ? "earlierNotSent" : "notSent";
  return (
    <>
      <SheetNotice
        icon="undo"
        tone="neutral"
        title={t(`requests.${key}.title`, texts)}
        message={t(`requests.${key}.message`, texts)}
      />
      <Button
        label={t(isEarlier ? "common.continue" : "common.tryAgain")}
        onPress={request.retry}
      />
    </>
  );
}

function EarlierResult({ request, result, onClose }: OutcomeProps & { result: RequestResult }) {
  const { t } = useTranslation();
  const texts = useKindTexts(request);
  const { message: outcome, href, tone = "accent" } = request.kind.describeResult(result);

  function openResult() {
    request.acknowledge();
    onClose();
    router.push(href);
  }

  return (
    <>
      <SheetNotice
        icon="info"
        tone={tone}
        title={t("requests.earlierAccepted.title", texts)}
        message={t("requests.earlierAccepted.message", { ...texts, outcome })}
        announcement={outcome}
      >
        <Button
          variant="link"
          label={t("requests.earlierAccepted.view", texts)}
          onPress={openResult}
        />
      </SheetNotice>
      <Button label={t("common.continue")} onPress={request.retry} />
    </>
  );
}

function UnknownOutcome({
  request,
  trackedRequest,
  onClose,
  describeError = getErrorMessage,
}: OutcomeProps & { trackedRequest: TrackedRequest }) {
  const { t } = useTranslation();
  const texts = useKindTexts(request);
  const isOnline = useIsOnline();
  const remainingSeconds = useCountdown(getResolutionDeadline(trackedRequest));
  const { step, error } = request;
  const key = step === "earlier" ? "earlierUnknown" : "unknown";
  const message =
    isOnline && !trackedRequest.hasLookupFailed && remainingSeconds > 0
      ? t(`requests.${key}.message`, { ...texts, time: formatCountdown(remainingSeconds) })
      : t(`requests.${key}.unreachableMessage`, texts);

  return (
    <>
      <SheetNotice
        icon={isOnline ? "clock" : "offline"}
        tone="warning"
        title={t(`requests.${key}.title`, texts)}
        message={message}
      >
        {hasSpecificReason(error) && (
          <ErrorText
            message={describeError(error)}
            align="center"
            maxFontSizeMultiplier={MAX_FIXED_AREA_FONT_SCALE}
          />
        )}
      </SheetNotice>
      {step === "unknown" && isOnline ? (
        <Button label={t("common.tryAgain")} onPress={request.retry} />
      ) : (
        <Button variant="secondary" label={t("requests.goBack")} onPress={onClose} />
      )}
    </>
  );
}
