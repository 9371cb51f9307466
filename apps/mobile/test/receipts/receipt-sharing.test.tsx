import { screen } from "@testing-library/react-native";

import { failWithNetworkError } from "@test/helpers/fake-api";
import { renderReceipt } from "@test/helpers/receipts";
import { advanceTime, pressButton, setOnline } from "@test/helpers/render-app";

async function shareReceipt(methodLabel: string) {
  await pressButton("Share");
  await pressButton(methodLabel);
  await advanceTime(100);
}

test("shares the receipt as text", async () => {
  const { device } = await renderReceipt({ type: "transfer_bank" });

  await shareReceipt("Share as text");

  expect(device.sharing.shareText).toHaveBeenCalledWith(expect.stringContaining("From: Amaka Obi"));
});

test("copies the receipt and confirms it", async () => {
  const { device } = await renderReceipt({ type: "transfer_bank" });

  await shareReceipt("Copy as text");

  expect(device.clipboard.setText).toHaveBeenCalledWith(expect.stringContaining("To: Musa Bello"));
  expect(screen.getByText(/Receipt copied/)).toBeOnTheScreen();
});

test("shares a PDF while offline", async () => {
  const { device } = await renderReceipt({ type: "transfer_bank" });
  await setOnline(false);

  await shareReceipt("Share as PDF");

  expect(device.sharing.sharePdf).toHaveBeenCalledWith({
    html: expect.stringContaining("<td>Musa Bello</td>"),
    fileName: "Kaadi-KD-7Q4M-X2PA.pdf",
  });
});

test("shares the image from the server", async () => {
  const { api, device } = await renderReceipt({ type: "transfer_bank" });
  api.on("GET /transactions/{id}/receipt", () => new Response(new Uint8Array([137, 80, 78, 71])));

  await shareReceipt("Share as image");

  expect(device.sharing.shareImage).toHaveBeenCalledWith({
    pngBytes: new Uint8Array([137, 80, 78, 71]),
    fileName: "Kaadi-KD-7Q4M-X2PA.png",
  });
});

test("the sheet cannot be dismissed while the system's share dialog is open", async () => {
  const { device } = await renderReceipt({ type: "transfer_bank" });
  device.sharing.sharePdf.mockReturnValue(Promise.withResolvers<void>().promise);

  await shareReceipt("Share as PDF");

  expect(screen.getByLabelText("Close", { includeHiddenElements: true })).toBeDisabled();
});

test("a failed image download is reported in the sheet", async () => {
  const { api } = await renderReceipt({ type: "transfer_bank" });
  api.on("GET /transactions/{id}/receipt", failWithNetworkError);

  await shareReceipt("Share as image");

  expect(screen.getByRole("alert")).toHaveTextContent(/We couldn’t share the receipt/);
});

test("the image is disabled offline", async () => {
  await renderReceipt({ type: "transfer_bank" });
  await setOnline(false);

  await pressButton("Share");

  expect(screen.getByRole("button", { name: /Share as image/ })).toBeDisabled();
});

test("a super agent is not offered the image of an agent's sale", async () => {
  await renderReceipt({ type: "card_sale" }, { role: "super_agent" });

  await pressButton("Share");

  expect(screen.getByText("Share as PDF")).toBeOnTheScreen();
  expect(screen.queryByText("Share as image")).toBeNull();
});
