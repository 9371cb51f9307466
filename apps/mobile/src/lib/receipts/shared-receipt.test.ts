import { buildTransaction } from "@test/helpers/fixtures";

import { buildReceiptHtml, buildReceiptText } from "./shared-receipt";

test("the text of a bank transfer names both parties", () => {
  const transfer = buildTransaction({
    type: "transfer_bank",
    feeKobo: 1000,
    narration: "100% of rent",
    createdAt: "2027-01-07T18:05:00Z",
  });

  expect(buildReceiptText(transfer, "Amaka Obi").split("\n")).toEqual([
    "Kaadi receipt",
    "Bank transfer: ₦1,000.00",
    "Status: Successful",
    "From: Amaka Obi",
    "To: Musa Bello",
    "Bank: GTBank",
    "Account: 0123456785",
    "Narration: 100% of rent",
    "Fee: ₦10.00",
    "Date: 7 Jan 2027, 19:05",
    "Receipt no.: KD-7Q4M-X2PA",
  ]);
});

test("a received transfer names the owner as the recipient", () => {
  const transfer = buildTransaction({ type: "transfer_wallet", direction: "credit" });

  expect(buildReceiptText(transfer, "Amaka Obi")).toContain("To: Amaka Obi\nFrom: Tunde Adeyemi");
});

test("markup in a narration stays text in the PDF", () => {
  const transfer = buildTransaction({ type: "transfer_bank", narration: "<b>rent</b> &amp;" });

  expect(buildReceiptHtml(transfer, "Amaka Obi")).toContain("&lt;b&gt;rent&lt;/b&gt; &amp;amp;");
});

describe.each([
  ["text", buildReceiptText],
  ["PDF", buildReceiptHtml],
])("the %s", (_format, buildReceipt) => {
  test.each(["Ọláolúwa Adébáyọ̀", "Sa'adatu Ɗanjuma"])("keeps %s intact", (name) => {
    expect(buildReceipt(buildTransaction({ type: "airtime" }), name)).toContain(name);
  });

  test.each([
    ["pending", "Pending — not confirmed yet"],
    ["failed", "Failed — not paid"],
    ["reversed", "Reversed — not paid"],
  ] as const)("states a %s status plainly", (status, expectedText) => {
    expect(buildReceipt(buildTransaction({ type: "bill", status }), null)).toContain(expectedText);
  });

  test.each(["successful", "reversed"] as const)("omits the balance when %s", (status) => {
    const bill = buildTransaction({ type: "bill", status, balanceAfterKobo: 2_435_000 });

    expect(buildReceipt(bill, "Amaka Obi")).not.toMatch(/balance|24,350/i);
  });
});
