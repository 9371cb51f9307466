import { buildBeneficiary } from "@test/helpers/payment-fixtures";
import {
  BANK_COUNTERPARTY,
  BILLER_COUNTERPARTY,
  PHONE_COUNTERPARTY,
  WALLET_COUNTERPARTY,
} from "@test/helpers/fixtures";

import { describeBeneficiary, matchesSearch } from "./presentation";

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
  ["olaoluwa", true],
  ["MUM", true],
  ["08030", true],
  ["+234 803 000 0002", true],
  ["0805", false],
  [".*", false],
])("the search %p matches: %p", (searchText, isMatchExpected) => {
  const recipient = { ...WALLET_COUNTERPARTY, fullName: "Ọláolúwa Adébáyọ̀" };

  expect(matchesSearch(buildBeneficiary(recipient, "Mum"), searchText)).toBe(isMatchExpected);
});
