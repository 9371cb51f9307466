import { detectNetwork } from "./networks";

test.each([
  ["+2348030000001", "mtn"],
  ["+2347025000001", "mtn"],
  ["+2349120000001", "airtel"],
  ["+2348150000001", "glo"],
  ["+2349090000001", "9mobile"],
])("detectNetwork maps %s to %s", (phone, expected) => {
  expect(detectNetwork(phone)).toBe(expected);
});

test.each(["+2347020000001", "+2348040000001"])(
  "detectNetwork returns null for %s, which belongs to an unsupported carrier",
  (phone) => {
    expect(detectNetwork(phone)).toBeNull();
  },
);
