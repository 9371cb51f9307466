import type { Transaction } from "@/lib/api/types";
import { formatAccountName } from "@/lib/formats/account-name";
import { STATUSES } from "@/lib/transactions/filters";
import { buildTransaction } from "@test/helpers/fixtures";

import { buildReceiptHtml } from "./receipt-html";
import { buildReceiptText, buildSharedReceipt } from "./shared-receipt";
// The server's tests read these too, which keeps its receipts equal to the app's.
import cases from "../../../../../server/tests/receipts/cases.json";

describe.each(STATUSES)("when %s", (status) => {
  test.each(cases.receipts)("a $name has the server's text", ({ fields, title, rows }) => {
    const overrides = { ...cases.commonFields, ...fields, status } as Partial<Transaction>;

    const receipt = buildSharedReceipt(buildTransaction(overrides), cases.ownerName);

    const statusLabel = cases.statusLabels[status];
    expect(receipt).toMatchObject({ title, amount: cases.amount, statusLabel });
    expect(receipt.rows.map(({ label, value }) => `${label}: ${value}`)).toEqual(rows);
  });
});

test.each(Object.entries(cases.accountNames))("%s is shown as %s", (name, expectedName) => {
  expect(formatAccountName(name)).toBe(expectedName);
});

test("the text has a line for each row and ends with the link", () => {
  const airtime = buildTransaction({ type: "airtime", createdAt: "2027-01-07T18:05:00Z" });

  expect(buildReceiptText(buildSharedReceipt(airtime, "Amaka Obi")).split("\n")).toEqual([
    "Kaadi receipt",
    "Airtime: ₦1,000.00",
    "Status: Successful",
    "From: Amaka Obi",
    "Phone: MTN · 0803 000 0001",
    "Date: 7 Jan 2027, 19:05",
    "Receipt no.: KD-7Q4M-X2PA",
    expect.stringMatching(/^Verify: https?:\/\/[^/]+\/r\/KD-7Q4M-X2PA-signature$/),
  ]);
});

test("a transaction saved by release 1.0.0 has no link until it is refreshed", () => {
  const receipt = buildSharedReceipt(buildTransaction({ verificationPath: "" }), "Amaka Obi");

  expect(buildReceiptText(receipt)).not.toContain("Verify");
});

test("markup in a narration stays text in the PDF", () => {
  const transfer = buildTransaction({ type: "transfer_bank", narration: "<b>rent</b> &amp;" });

  const html = buildReceiptHtml(buildSharedReceipt(transfer, "Amaka Obi"));

  expect(html).toContain("&lt;b&gt;rent&lt;/b&gt; &amp;amp;");
});
