import type { Sharing } from "@/device/device-services";

function createBlobUrl(content: BlobPart): string {
  return URL.createObjectURL(new Blob([content]));
}

async function downloadFile(uri: string, fileName: string): Promise<void> {
  const link = document.createElement("a");
  link.href = uri;
  link.download = fileName;
  link.click();
}

const htmlUris = new Set<string>();

/** Downloads what a phone would share. A browser cannot print to a file, so it saves the HTML. */
export const sharing: Sharing = {
  saveFile: async (name, bytes) => ({ ...name, uri: createBlobUrl(bytes) }),
  async printPdf(baseName, html) {
    const uri = createBlobUrl(html);
    htmlUris.add(uri);
    return { baseName, format: "pdf", uri };
  },
  shareFile: ({ uri, baseName, format }) =>
    downloadFile(uri, `${baseName}.${htmlUris.has(uri) ? "html" : format}`),
  shareText: (text) => downloadFile(createBlobUrl(text), "shared.txt"),
  deleteFiles: async () => htmlUris.clear(),
};
