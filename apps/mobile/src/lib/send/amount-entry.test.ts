import { appendKey, applyTextEdit, deleteLastKey } from "./amount-entry";

test.each([
  ["12000", "12,000"],
  ["007", "7"],
  [".5", "0.5"],
  ["1024.", "1,024."],
  ["1..2.3", "1.23"],
  ["1.005", "1.00"],
  ["99999999.99", "9,999,999.99"],
])("the keys %s give %s", (keys, expectedText) => {
  expect([...keys].reduce(appendKey, "")).toBe(expectedText);
});

test("a key replaces invalid pasted text", () => {
  expect(appendKey("99,99", "5")).toBe("5");
});

test.each([
  ["1,000", "100"],
  ["1,000.5", "1,000."],
  ["5", ""],
  ["", ""],
  ["99,99", ""],
])("deleting from %p gives %p", (text, expectedText) => {
  expect(deleteLastKey(text)).toBe(expectedText);
});

test.each([
  ["a hardware digit", "1,200", "₦1,2005", "12,005"],
  ["a hardware backspace", "1,200", "₦1,20", "120"],
  ["a hardware digit over the selection", "1,200", "7", "7"],
  ["a paste over the selection", "1,200", "N500", "500"],
  ["a paste after the amount", "1,200", "₦1,200₦5,000", "5,000"],
  ["an invalid paste", "", "1.005", "1.005"],
  ["a cut", "1,200", "", ""],
])("%s edits the amount", (_description, text, editedText, expectedText) => {
  expect(applyTextEdit(text, editedText)).toBe(expectedText);
});
