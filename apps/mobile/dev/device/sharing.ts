import type { Sharing } from "@/device/device-services";

async function downloadFile(content: BlobPart, fileName: string): Promise<void> {
  const link = document.createElement("a");
  link.href = URL.createObjectURL(new Blob([content]));
  link.download = fileName;
  link.click();
}

/** Downloads what a phone would share. A browser cannot write a PDF, so it saves the HTML. */
export const sharing: Sharing = {
  shareText: (text) => downloadFile(text, "shared.txt"),
  sharePdf: ({ html, fileName }) => downloadFile(html, `${fileName}.html`),
  shareImage: ({ pngBytes, fileName }) => downloadFile(pngBytes, fileName),
};
