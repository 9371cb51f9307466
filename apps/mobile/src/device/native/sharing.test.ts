import { File } from "expo-file-system";
import { printToFileAsync } from "expo-print";
import { shareAsync } from "expo-sharing";

import { sharing } from "./sharing";

jest.mock("expo-print", () => ({ printToFileAsync: jest.fn() }));
jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));

jest.mocked(printToFileAsync).mockImplementation(async (options) => ({
  uri: "file:///unreadable/print-output.pdf",
  numberOfPages: 1,
  base64: options?.base64 ? btoa(`PDF of ${options.html}`) : undefined,
}));

test("shares a PDF under the given file name", async () => {
  await sharing.shareFile(await sharing.printPdf("receipt", "<p>"));

  expect(shareAsync).toHaveBeenCalledWith(expect.stringMatching(/\/receipt\.pdf$/), {
    mimeType: "application/pdf",
    UTI: "com.adobe.pdf",
  });
});

test("replaces the file when a PDF is printed again", async () => {
  await sharing.printPdf("receipt", "pending");
  const { uri } = await sharing.printPdf("receipt", "successful");

  expect(await new File(uri).text()).toBe("PDF of successful");
});

test("a saved file holds its bytes", async () => {
  const bytes = new Uint8Array([137, 80]);

  const { uri } = await sharing.saveFile({ baseName: "receipt", format: "png" }, bytes);

  expect(await new File(uri).bytes()).toEqual(bytes);
});

test("deleteFiles deletes only the files saved before it", async () => {
  const oldFile = await sharing.printPdf("statement", "<p>");

  await sharing.deleteFiles();
  const newFile = await sharing.printPdf("receipt", "<p>");

  expect([oldFile, newFile].map(({ uri }) => new File(uri).exists)).toEqual([false, true]);
});
