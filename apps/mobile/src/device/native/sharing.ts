import { Directory, File, Paths } from "expo-file-system";
import { printToFileAsync } from "expo-print";
import { shareAsync } from "expo-sharing";
import { Share } from "react-native";

import type { FileName, Sharing } from "@/device/device-services";

const A4_SIZE_POINTS = { width: 595, height: 842 };
const SHARE_OPTIONS = {
  csv: { mimeType: "text/csv", UTI: "public.comma-separated-values-text" },
  pdf: { mimeType: "application/pdf", UTI: "com.adobe.pdf" },
  png: { mimeType: "image/png", UTI: "public.png" },
};

// A file outlives its share, because on Android the receiver may read it after shareAsync resolves.
const sharedDirectory = new Directory(Paths.cache, "shared");

function prepareFile({ baseName, format }: FileName): File {
  sharedDirectory.create({ idempotent: true });
  return new File(sharedDirectory, `${baseName}.${format}`);
}

export const sharing: Sharing = {
  async saveFile(name, bytes) {
    const file = prepareFile(name);
    await file.write(bytes);
    return { ...name, uri: file.uri };
  },

  async printPdf(baseName, html) {
    // In Expo Go on Android, the printed file is outside the directories that File may read.
    const { base64 } = await printToFileAsync({ html, base64: true, ...A4_SIZE_POINTS });
    if (!base64) throw new Error(`printToFileAsync returned no base64 content for ${baseName}`);
    const name: FileName = { baseName, format: "pdf" };
    const file = prepareFile(name);
    await file.write(base64, { encoding: "base64" });
    return { ...name, uri: file.uri };
  },

  shareFile: ({ uri, format }) => shareAsync(uri, SHARE_OPTIONS[format]),

  async shareText(text) {
    await Share.share({ message: text });
  },

  async deleteFiles() {
    if (sharedDirectory.exists) sharedDirectory.delete();
  },
};
