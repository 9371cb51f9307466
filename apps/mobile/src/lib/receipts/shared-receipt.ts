import type { Transaction } from "@/lib/api/types";
import { formatNaira } from "@/lib/formats/money";
import { i18n } from "@/lib/text/i18n";

import { getSharedRows } from "./rows";

// Printing may omit backgrounds, so the document uses only borders and text colours.
const PRINT_STYLES = `
  body { margin: 0; background: white; color: #161816; font: 17px/1.45 -apple-system, Roboto, sans-serif; }
  main { max-width: 520px; margin: 0 auto; padding: 56px 24px; text-align: center; }
  h1 { margin: 0 0 36px; padding-bottom: 20px; border-bottom: 3px solid; color: #0A6B4A; font-size: 26px; }
  p { margin: 0; }
  table { width: 100%; margin: 36px 0 24px; border-collapse: collapse; table-layout: fixed; }
  th, td { padding: 12px 0; border: solid #E0DFD9; border-width: 1px 0; vertical-align: top; }
  th { width: 32%; font-weight: 400; text-align: left; }
  td { font-weight: 500; text-align: right; overflow-wrap: break-word; }
  th, footer, .type { color: #62655F; }
  footer { font-size: 12px; }
  .amount { margin-bottom: 8px; font-size: 46px; font-weight: 600; letter-spacing: -1px; }
  .status { display: inline-block; padding: 4px 18px; border: 2px solid; border-radius: 99px; font-weight: 600; }
  .successful { color: #0A6B4A; }
  .pending { color: #8A5300; }
  .failed, .reversed { color: #B3301B; }
`;

function escapeHtml(text: string): string {
  return text.replaceAll("&", "&amp;").replaceAll("<", "&lt;").replaceAll(">", "&gt;");
}

export function buildReceiptText(transaction: Transaction, ownerName: string | null): string {
  const { type, status, amountKobo } = transaction;
  const rows = [
    { label: i18n.t(`receipts.shared.types.${type}`), value: formatNaira(amountKobo) },
    { label: i18n.t("receipts.rows.status"), value: i18n.t(`receipts.shared.statuses.${status}`) },
    ...getSharedRows(transaction, ownerName),
  ];
  const lines = rows.map(({ label, value }) => `${label}: ${value}`);
  return [i18n.t("receipts.shared.heading"), ...lines].join("\n");
}

export function buildReceiptHtml(transaction: Transaction, ownerName: string | null): string {
  const { type, status, amountKobo, receiptNumber } = transaction;
  const rows = getSharedRows(transaction, ownerName).map(
    ({ label, value }) => `<tr><th>${label}</th><td>${escapeHtml(value)}</td></tr>`,
  );
  return `<!doctype html>
<html lang="${i18n.language}">
  <head>
    <meta charset="utf-8">
    <title>${escapeHtml(receiptNumber)}</title>
    <style>${PRINT_STYLES}</style>
  </head>
  <body>
    <main>
      <h1>${i18n.t("receipts.shared.heading")}</h1>
      <p class="type">${i18n.t(`receipts.shared.types.${type}`)}</p>
      <p class="amount">${formatNaira(amountKobo)}</p>
      <p class="status ${status}">${i18n.t(`receipts.shared.statuses.${status}`)}</p>
      <table>${rows.join("")}</table>
      <footer>${i18n.t("receipts.shared.footer")}</footer>
    </main>
  </body>
</html>`;
}
