import { buildBeneficiary } from "@test/helpers/payment-fixtures";
import {
  BANK_COUNTERPARTY,
  BILLER_COUNTERPARTY,
  PHONE_COUNTERPARTY,
  WALLET_COUNTERPARTY,
} from "@test/helpers/fixtures";

import { describeBeneficiary, searchBeneficiaries } from "./presentation";

test.each([
  [BANK_COUNTERPARTY, "GTBank · 0123456785"],
  [WALLET_COUNTERPARTY, "0803 000 0002"],
  [PHONE_COUNTERPARTY, "MTN · 0803 000 0001"],
  [BILLER_COUNTERPARTY, "Ikeja Electric · 45012345678"],
])("a renamed recipient keeps its number in the details (%#)", (recipient, expectedDetails) => {
  expect(describeBeneficiary(buildBeneficiary(recipient, "Mum"))).toEqual({
    name: "Mum",
    details: expectedDetails,
  });
});

test.each([
  ["olaoluwa", ["Mum"]],
  ["MUM", ["Mum"]],
  ["+234 803 000", ["Mum"]],
  ["Sa’adatu", ["Shop"]],
  ["bello gtbank 6785", ["Shop"]],
  ["0805", []],
])("the search %p finds %p", (searchText, expectedLabels) => {
  const beneficiaries = [
    buildBeneficiary({ ...WALLET_COUNTERPARTY, fullName: "Ọláolúwa Adébáyọ̀" }, "Mum"),
    buildBeneficiary({ ...BANK_COUNTERPARTY, accountName: "SA'ADATU BELLO" }, "Shop"),
  ];

  const matches = searchBeneficiaries(beneficiaries, searchText);

  expect(matches.map(({ label }) => label)).toEqual(expectedLabels);
});
