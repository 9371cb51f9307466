import { toQR } from "toqr";

import { i18n } from "@/lib/text/i18n";

import type { SharedReceipt } from "./shared-receipt";

const QR_QUIET_ZONE_MODULES = 4;
const LOGO = `<svg class="logo" viewBox="0 0 48 48"><path d="M8 22 21 9 11 35 35 11 23 39 40 25"/></svg>`;

// The layout of the server's receipt image, with every length halved.
const STYLES = `
  * { box-sizing: border-box; margin: 0; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
  body { max-width: 420px; margin: 0 auto; padding: 0 20px; background: white; color: #161816; font: 13.5px/20px Inter, -apple-system, Roboto, sans-serif; }
  header { display: flex; align-items: center; gap: 8px; padding: 22px 0 16px; }
  h1 { flex: 1; font-size: 22px; font-weight: 600; }
  .logo { width: 28px; fill: none; stroke: #0A6B4A; stroke-width: 7; stroke-linecap: round; stroke-linejoin: round; }
  .card { position: relative; overflow: hidden; padding: 16px; border-radius: 22px; color: #D9DEDB; font-size: 15px; }
  .card .logo { position: absolute; top: -23px; right: -35px; width: 200px; stroke: white; opacity: 0.09; }
  .successful { background: #0D5A40; }
  .pending { background: #7A4A00; }
  .failed, .reversed { background: #8F2615; }
  .amount { margin: 4px 0 6px; font-size: 26px; font-weight: 600; }
  .amount b { font-size: 44px; line-height: 54px; }
  b { color: white; font-weight: 600; }
  dl { margin: 12px 0; padding: 7px 16px; border-radius: 22px; background: #F1F0EC; }
  dl div { display: flex; gap: 4px; padding: 7px 0; }
  dd { flex: 1; font-weight: 500; text-align: right; overflow-wrap: anywhere; }
  a { display: flex; align-items: center; gap: 8px; color: inherit; text-decoration: none; break-inside: avoid; }
  a svg { flex: none; width: 144px; fill: currentColor; }
  h2 { margin-bottom: 6px; font-size: 17px; font-weight: 600; }
  footer { padding: 14px 0; border-top: 1px solid #E0DFD9; font-size: 11px; text-align: center; }
  header span, dt, a p, footer { color: #62655F; }
`;

function escapeHtml(text: string): string {
  return text.replaceAll("&", "&amp;").replaceAll("<", "&lt;").replaceAll(">", "&gt;");
}

function buildQrCodeSvg(url: string): string {
  const modules = toQR(url);
  const width = Math.sqrt(modules.length);
  const squares = Array.from(modules, (isDark, index) =>
    isDark ? `M${index % width} ${Math.floor(index / width)}h1v1h-1z` : "",
  );
  const origin = -QR_QUIET_ZONE_MODULES;
  const size = width + 2 * QR_QUIET_ZONE_MODULES;
  return `<svg viewBox="${origin} ${origin} ${size} ${size}"><path d="${squares.join("")}"/></svg>`;
}

function buildVerificationLink(url: string): string {
  return `<a href="${url}">
    ${buildQrCodeSvg(url)}
    <div><h2>${i18n.t("receipts.shared.qrTitle")}</h2><p>${i18n.t("receipts.shared.qrText")}</p></div>
  </a>`;
}

/** Returns the document that the phone prints as a PDF. */
export function buildReceiptHtml(receipt: SharedReceipt): string {
  const [naira, kobo] = receipt.amount.split(".");
  const rows = receipt.rows.map(
    ({ label, value }) => `<div><dt>${label}</dt><dd>${escapeHtml(value)}</dd></div>`,
  );
  return `<!doctype html>
<html lang="${i18n.language}">
  <head>
    <meta charset="utf-8">
    <title>${i18n.t("receipts.shared.heading")}</title>
    <style>${STYLES}</style>
  </head>
  <body>
    <header>${LOGO}<h1>${i18n.t("receipts.operator")}</h1><span>${i18n.t("receipts.title")}</span></header>
    <main>
      <section class="card ${receipt.status}">
        ${LOGO}
        <p>${receipt.title}</p>
        <p class="amount"><b>${naira}</b>.${kobo}</p>
        <p><b>${receipt.statusLabel}</b></p>
      </section>
      <dl>${rows.join("")}</dl>
      ${receipt.verificationUrl ? buildVerificationLink(receipt.verificationUrl) : ""}
    </main>
    <footer>${i18n.t("receipts.shared.footer")}</footer>
  </body>
</html>`;
}
