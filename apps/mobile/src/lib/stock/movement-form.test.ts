import { STOCK_ITEMS } from "@test/helpers/agent-fixtures";

import { listQuantityPresets, parseQuantity, validateMovementForm } from "./movement-form";

const MAX_QUANTITY = 10_000;
const VALID_VALUES = { denominationKobo: 50_000, quantityText: "10", serialText: "" };

test.each([
  ["50", 50],
  [" 50\n", 50],
  ["1,000", 1000],
  ["1 000", 1000],
])("parseQuantity reads %j as %d", (text, expectedQuantity) => {
  expect(parseQuantity(text)).toBe(expectedQuantity);
});

test.each(["", "0", "-5", "1.5", "1,5", "ten"])("parseQuantity rejects %j", (text) => {
  expect(parseQuantity(text)).toBeUndefined();
});

test.each([
  [undefined, [10, 20, 50, 100]],
  [3, [3]],
  [50, [10, 20, 50]],
  [10_001, [10, 20, 50, 100]],
])("the presets for %s available cards are %j", (availableCount, expectedPresets) => {
  expect(listQuantityPresets(MAX_QUANTITY, availableCount)).toEqual(expectedPresets);
});

test("the only denomination in stock needs no choice", () => {
  const values = { ...VALID_VALUES, denominationKobo: undefined };

  const { selection } = validateMovementForm(values, STOCK_ITEMS.slice(0, 1), MAX_QUANTITY);

  expect(selection).toEqual({ denominationKobo: 50_000, quantity: 10 });
});

test("one of several denominations must be chosen", () => {
  const values = { ...VALID_VALUES, denominationKobo: undefined };

  const { errors } = validateMovementForm(values, STOCK_ITEMS, MAX_QUANTITY);

  expect(errors).toEqual({ denomination: "Choose a card value." });
});

test("a quantity above the API's maximum names that maximum", () => {
  const items = [{ ...STOCK_ITEMS[0], cardCount: 50_000 }];

  const { errors } = validateMovementForm(
    { ...VALID_VALUES, quantityText: "10001" },
    items,
    MAX_QUANTITY,
  );

  expect(errors).toEqual({ quantity: "You can move up to 10,000 cards at a time." });
});

test.each([
  ["2701", "A serial number has 12 digits."],
  ["270100000018", "That serial number isn’t right. Check each digit."],
])("first serial %s is refused with %j", (serialText, expectedMessage) => {
  const result = validateMovementForm({ ...VALID_VALUES, serialText }, STOCK_ITEMS, MAX_QUANTITY);

  expect(result).toMatchObject({ errors: { serial: expectedMessage }, selection: undefined });
});
