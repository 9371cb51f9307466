import { ApiError } from "@/lib/api/api-error";
import { formatNaira } from "@/lib/formats/money";
import { formatDateTime } from "@/lib/time/dates";
import type { errors } from "@/locales/en/errors";

import { i18n } from "./i18n";

export type ValidationError = keyof typeof errors.validation;

/** Returns the text to show for any thrown value. The compiler requires a message per API code. */
export function getErrorMessage(error: unknown): string {
  if (!(error instanceof ApiError)) return i18n.t("errors.unexpected");
  const { code, details } = error;
  if (code === "RATE_LIMITED" && details.retryAfterSeconds) {
    return i18n.t("errors.retryAfterMinutes", { count: Math.ceil(details.retryAfterSeconds / 60) });
  }
  const remaining = formatNaira(details.remainingKobo ?? 0);
  const limit = formatNaira(details.limitKobo ?? 0);
  if (code === "DAILY_LIMIT_EXCEEDED" && details.cappedUntil) {
    return i18n.t("errors.pinResetCap", {
      limit,
      remaining,
      time: formatDateTime(details.cappedUntil),
    });
  }
  if (code === "DAILY_LIMIT_EXCEEDED" && details.remainingKobo === 0) {
    return i18n.t("errors.dailyLimitReached", { limit });
  }
  // The attempts run out at a freeze instead of a lock.
  if (details.attemptsUntilFreeze && details.attemptsUntilFreeze === details.attemptsRemaining) {
    return i18n.t("errors.freezeWarning", { count: details.attemptsUntilFreeze });
  }
  // A newer server can send a code that this version of the app has no message for.
  if (!i18n.exists(`errors.codes.${code}`)) return i18n.t("errors.unexpected");

  const message = i18n.t(`errors.codes.${code}`, {
    limit,
    remaining,
    price: formatNaira(details.priceKobo ?? 0),
    availableCount: details.availableCount ?? 0,
  });
  const count = details.attemptsRemaining;
  return count ? i18n.t("errors.attemptsRemaining", { message, count }) : message;
}

export function getValidationMessage(
  validationError: ValidationError | undefined,
  maxLength = 0,
): string | undefined {
  return validationError && i18n.t(`errors.validation.${validationError}`, { maxLength });
}
