import { buildConfig } from "@test/helpers/fixtures";

import { parseCustomerRef } from "./use-bill-customer-form";

const { inputLimits } = buildConfig();

test.each([
  ["4501 2345 678\n", "45012345678"],
  ["\u202A4501-2345–678\u202C", "45012345678"],
  ["24/38/08/0123", "24/38/08/0123"],
  [" ade-ola@my-shop.ng\n", "ade-ola@my-shop.ng"],
  ["ade+shop@example.com", "ade+shop@example.com"],
  ["SM-20431", "SM-20431"],
])("%p is the reference %p", (text, expectedRef) => {
  expect(parseCustomerRef(text, inputLimits)).toEqual({ value: expectedRef });
});

test.each([
  ["123", "customerRefLength"],
  ["1".repeat(51), "customerRefLength"],
  ["ade ola@my-shop.ng", "customerRefCharacters"],
  ["Meter: 45012345678", "customerRefCharacters"],
])("%p has the validation error %s", (text, expectedValidationError) => {
  expect(parseCustomerRef(text, inputLimits)).toEqual({ validationError: expectedValidationError });
});
