import { parseCardPin, parseSerial } from "./card-numbers";

describe("parseCardPin", () => {
  test.each([
    "1234-5678-9012-3456",
    "1234 5678 9012 3456\n",
    "1234 5678\n9012 3456",
    "N1000 card PIN: 1234 5678 9012 3456",
    "N1000\n1234567890123456",
    "Serial 2701 0004 4191, PIN 1234.5678.9012.3456.",
  ])("extracts the 16 digits from %j", (text) => {
    expect(parseCardPin(text)).toEqual({ value: "1234567890123456" });
  });

  test.each([
    ["1234 5678 9012 345", "cardPinTooShort"],
    ["1234 5678 9012 34567", "cardPinTooLong"],
    ["1234567890123456 and 6543210987654321", "cardPinTooLong"],
  ])("rejects %j as %s", (text, expected) => {
    expect(parseCardPin(text)).toEqual({ validationError: expected });
  });
});

describe("parseSerial", () => {
  test.each(["079927398713", "0799 2739 8713\n", "S/N: 0799-2739-8713"])("accepts %j", (text) => {
    expect(parseSerial(text)).toEqual({ value: "079927398713" });
  });

  test.each([
    ["07992739871", "serialLength"],
    ["0799273987130", "serialLength"],
    ["079927398723", "serialCheckDigit"],
    ["079927389713", "serialCheckDigit"],
  ])("rejects %j as %s", (text, expected) => {
    expect(parseSerial(text)).toEqual({ validationError: expected });
  });
});
