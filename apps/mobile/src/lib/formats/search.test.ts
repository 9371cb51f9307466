import { searchItems } from "./search";

test.each([
  ["Sa’adatu", "SA'ADATU BELLO"],
  ["Saadatu", "SA'ADATU BELLO"],
  ["Sa\u02BCadatu", "SA'ADATU BELLO"],
  ["Chinedu Okafor", "OKAFOR CHINEDU EMEKA"],
  ["ngozi,eze", "EZE,NGOZI ADA"],
  ["danjuma", "Ɗanjuma"],
  ["Ƙabiru", "KABIRU"],
  ["+234 803 000", "0803 000 0002"],
  ["+234 (0) 803-000", "0803 000 0002"],
  ["2348030000002", "0803 000 0002"],
  ["\u200E0803\u202F555 1234", "8035551234"],
  ["12750", "₦12,750.00"],
  ["₦12,750.00", "₦12,750.00"],
  ["NGN 500", "Owed N500"],
  ["N12,750", "₦12,750.00"],
  ["12,750 naira", "₦12,750.00"],
  [" \u200E", "Musa Bello"],
])("%j finds %j", (searchText, text) => {
  expect(searchItems([text], searchText, (item) => [item])).toEqual([text]);
});

test.each([
  ["Chinedu Bello", "OKAFOR CHINEDU EMEKA"],
  ["0803 000 0002", "0803 000 2111"],
  ["5000", "₦50.00"],
  ["₦500", "₦1,500.00"],
  ["N500", "₦5,000.00"],
  ["M.*a", "Musa"],
  ["🎂", "Musa"],
])("%j does not find %j", (searchText, text) => {
  expect(searchItems([text], searchText, (item) => [item])).toEqual([]);
});
