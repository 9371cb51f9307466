import {
  type Bank,
  hasValidCheckDigit,
  parseAccountNumber,
  searchBanks,
  suggestBanks,
} from "./banks";

function getNames(banks: Bank[]) {
  return banks.map((bank) => bank.name);
}

describe("parseAccountNumber", () => {
  test.each(["0123456785", "012 345 6785\n", "GTBank 0123456785 Musa, N5,000"])(
    "accepts %j",
    (text) => {
      expect(parseAccountNumber(text)).toEqual({ value: "0123456785" });
    },
  );

  test.each([
    ["012345678", "accountNumberLength"],
    ["01234567850", "accountNumberLength"],
    ["08030000001", "accountNumberIsPhone"],
  ])("rejects %j as %s", (text, expected) => {
    expect(parseAccountNumber(text)).toEqual({ validationError: expected });
  });
});

test.each([
  ["0000014579", "011", true],
  ["0000000220", "011", true],
  ["0000214579", "50547", true],
  ["0000014578", "011", false],
  ["0000214570", "50547", false],
])("hasValidCheckDigit(%s, %s) is %s", (accountNumber, nubanCode, expected) => {
  expect(hasValidCheckDigit(accountNumber, nubanCode)).toBe(expected);
});

describe("suggestBanks", () => {
  test("lists the banks with a matching check digit, popular ones first", () => {
    expect(getNames(suggestBanks("0123456785").slice(0, 2))).toEqual(["Moniepoint", "GTBank"]);
  });

  test("lists phone-number banks first for a mobile number", () => {
    expect(getNames(suggestBanks("8030000001").slice(0, 3))).toEqual([
      "OPay",
      "PalmPay",
      "Moniepoint",
    ]);
  });
});

describe("searchBanks", () => {
  test.each([
    ["gt bank", "GTBank"],
    ["Guaranty", "GTBank"],
    [" kuda bank", "Kuda"],
    ["O-Pay", "OPay"],
  ])("finds %j", (searchText, expected) => {
    expect(getNames(searchBanks(searchText))).toEqual([expected]);
  });

  test("lists the given banks first, once", () => {
    const banks = searchBanks("", searchBanks("PalmPay"));

    expect(getNames(banks.slice(0, 3))).toEqual(["PalmPay", "OPay", "Moniepoint"]);
  });
});
