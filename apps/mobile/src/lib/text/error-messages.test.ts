import { ApiError } from "@/lib/api/api-error";

import { getErrorMessage } from "./error-messages";

test.each([
  ["CARD_USED", {}, "This card has already been used"],
  ["CARD_NOT_ACTIVE", {}, "Card not activated; ask your agent"],
  ["INSUFFICIENT_BALANCE", {}, "Insufficient balance"],
  ["PIN_INVALID", { attemptsRemaining: 2 }, "Wrong PIN. 2 attempts left."],
  ["PIN_INVALID", { attemptsRemaining: 1 }, "Wrong PIN. 1 attempt left."],
  ["AMOUNT_BELOW_MINIMUM", { limitKobo: 5000 }, "The minimum is ₦50.00"],
  ["RATE_LIMITED", { retryAfterSeconds: 61 }, "Too many tries. Try again in 2 minutes."],
] as const)("%s with %j reads %j", (code, details, expected) => {
  expect(getErrorMessage(new ApiError(code, details))).toBe(expected);
});

test("an unknown code from a newer server gets the general message", () => {
  const error = Object.assign(new ApiError("NOT_FOUND"), { code: "ADDED_LATER" });

  expect(getErrorMessage(error)).toBe("Something went wrong. Please try again.");
});

test("an exception's technical message is not shown", () => {
  expect(getErrorMessage(new TypeError("x is undefined"))).toBe(
    "Something went wrong. Please try again.",
  );
});
