import { screen } from "@testing-library/react-native";

import { failWithNetworkError, failWithServerError } from "@test/helpers/fake-api";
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

test("a PDF shared offline has the link and says that its status may have changed", async () => {
  const { device } = await renderReceipt({ type: "transfer_bank" });
  await setOnline(false);

  await shareReceipt("Share as PDF");

  const [[, html]] = device.sharing.printPdf.mock.calls;
  expect(html).toContain("Successful (offline copy, may have changed)");
  expect(html).toContain("/r/KD-7Q4M-X2PA-signature");
});

test("a stale receipt is read again before it is shared", async () => {
  const { api, device, transaction } = await renderReceipt({ type: "transfer_bank" });
  api.on("GET /transactions/{id}", () => ({ ...transaction, status: "reversed", version: 2 }));
  await advanceTime(60_000);

  await shareReceipt("Share as text");

  expect(device.sharing.shareText).toHaveBeenCalledWith(
    expect.stringContaining("Status: Reversed"),
  );
});

test("a PDF has the owner’s name at the time of the payment", async () => {
  const { api, device, transaction } = await renderReceipt({ type: "transfer_bank" });
  api.on("GET /transactions/{id}", () => ({ ...transaction, ownerName: "Amaka Eze" }));
  await advanceTime(60_000);

  await shareReceipt("Share as PDF");

  const [[, html]] = device.sharing.printPdf.mock.calls;
  expect(html).toContain("Amaka Eze");
});

test("a receipt that cannot be refreshed is not shared", async () => {
  const { api, device } = await renderReceipt({ type: "transfer_bank" });
  api.on("GET /transactions/{id}", failWithServerError);
  await advanceTime(60_000);

  await shareReceipt("Share as text");
  await advanceTime(2000);

  expect(screen.getByRole("alert")).toHaveTextContent(/We couldn’t share the receipt/);
  expect(device.sharing.shareText).not.toHaveBeenCalled();
});

test("shares the image from the server", async () => {
  const { api, device } = await renderReceipt({ type: "transfer_bank" });
  api.on("GET /transactions/{id}/receipt", () => new Response(new Uint8Array([137, 80, 78, 71])));

  await shareReceipt("Share as image");

  expect(device.sharing.saveFile.mock.calls[0][1]).toEqual(new Uint8Array([137, 80, 78, 71]));
  expect(device.sharing.shareFile.mock.calls).toMatchObject([
    [{ uri: "file:///Kaadi-KD-7Q4M-X2PA.png" }],
  ]);
});

test("a share dialog that never settles does not block the next share", async () => {
  const { device } = await renderReceipt({ type: "transfer_bank" });
  device.sharing.shareFile.mockReturnValue(Promise.withResolvers<void>().promise);
  await shareReceipt("Share as PDF");
  expect(screen.queryByText("Share receipt")).toBeNull();

  await shareReceipt("Share as PDF");

  expect(device.sharing.shareFile).toHaveBeenCalledTimes(2);
});

test("a share dialog that fails to open is reported", async () => {
  const { device } = await renderReceipt({ type: "transfer_bank" });
  device.sharing.shareFile.mockRejectedValue(new Error("Another share request is in progress"));

  await shareReceipt("Share as PDF");

  expect(await screen.findByRole("alert")).toHaveTextContent(/We couldn’t share the receipt/);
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
