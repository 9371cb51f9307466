import type { errors } from "@/locales/en/errors";

import { ApiError } from "./api/api-error";
import { i18n } from "./i18n";
import { formatNaira } from "./money";

export type InputProblem = keyof typeof errors.problems;

/** Returns the text to show for any thrown value. The compiler requires a message per API code. */
export function getErrorMessage(error: unknown): string {
  if (!(error instanceof ApiError)) return i18n.t("errors.unexpected");
  const { code, details } = error;
  if (code === "RATE_LIMITED" && details.retryAfterSeconds) {
    return i18n.t("errors.retryAfterMinutes", { count: Math.ceil(details.retryAfterSeconds / 60) });
  }
  // A newer server can send a code that this version of the app has no message for.
  if (!i18n.exists(`errors.codes.${code}`)) return i18n.t("errors.unexpected");

  const message = i18n.t(`errors.codes.${code}`, {
    limit: formatNaira(details.limitKobo ?? 0),
    remaining: formatNaira(details.remainingKobo ?? 0),
    price: formatNaira(details.priceKobo ?? 0),
    availableCount: details.availableCount ?? 0,
  });
  const count = details.attemptsRemaining;
  return count ? i18n.t("errors.attemptsRemaining", { message, count }) : message;
}

export function getProblemMessage(problem: InputProblem | undefined): string | undefined {
  return problem && i18n.t(`errors.problems.${problem}`);
}
