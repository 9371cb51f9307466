import { formatPhone, parsePhone } from "./phone";

test.each([
  "0803 000 0001",
  "8030000001",
  "+234 803 000 0001",
  "2348030000001",
  "+234 (0) 803-000-0001",
  "\u202A+234\u00A0803\u00A0000\u00A00001\u202C",
  "0803\u202F000\u202F0001",
  "0803\u2060000\u20110001",
  "Tel: 08030000001\n",
])("parsePhone normalizes %j to E.164", (text) => {
  expect(parsePhone(text)).toEqual({ value: "+2348030000001" });
});

test.each(["", "0803000000", "080300000012", "+44 7700 900123", "02012345678"])(
  "parsePhone rejects %j",
  (text) => {
    expect(parsePhone(text)).toEqual({ validationError: "phoneInvalid" });
  },
);

test("formatPhone uses the national notation", () => {
  expect(formatPhone("+2348030000001")).toBe("0803 000 0001");
});
