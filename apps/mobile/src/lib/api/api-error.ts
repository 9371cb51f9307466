import type { ErrorBody } from "./types";

/** A server error code, or one of the two failures that carry no answer from the server. */
export type ApiErrorCode = ErrorBody["code"] | "NETWORK_FAILED" | "UNEXPECTED_RESPONSE";

export type ApiErrorDetails = Partial<Omit<ErrorBody, "code">>;

export class ApiError extends Error {
  override readonly name = "ApiError";
  readonly code: ApiErrorCode;
  readonly details: ApiErrorDetails;
  /** True only for a coded 4xx response. After any other error a write may have been applied. */
  readonly isRefusal: boolean;

  constructor(code: ApiErrorCode, details: ApiErrorDetails = {}, isRefusal = false) {
    super(details.message ?? code);
    this.code = code;
    this.details = details;
    this.isRefusal = isRefusal;
  }
}

export function hasErrorCode<Code extends ApiErrorCode>(
  error: unknown,
  ...codes: Code[]
): error is ApiError & { code: Code } {
  return error instanceof ApiError && codes.some((code) => code === error.code);
}

export function isRefusal(error: unknown): error is ApiError & { isRefusal: true } {
  return error instanceof ApiError && error.isRefusal;
}

/** Whether repeating the same read would be refused again. */
export function isFinalRefusal(error: unknown): boolean {
  return isRefusal(error) && error.code !== "RATE_LIMITED";
}

/** Whether `error` says more than that the request got no answer. */
export function hasSpecificReason(error: unknown): boolean {
  return error !== null && !hasErrorCode(error, "NETWORK_FAILED", "INTERNAL_ERROR");
}
