import { File, Paths } from "expo-file-system";
import { printToFileAsync } from "expo-print";
import { shareAsync } from "expo-sharing";
import { Share } from "react-native";

import type { Sharing } from "@/device/device-services";

const A4_SIZE_POINTS = { width: 595, height: 842 };

// Shared files stay in the cache directory: on Android, the receiving app may read them after
// shareAsync resolves.
export const sharing: Sharing = {
  async shareText(text) {
    await Share.share({ message: text });
  },

  async sharePdf({ html, fileName }) {
    // In Expo Go on Android, the printed file is outside the directories that File may read.
    const { base64 } = await printToFileAsync({ html, base64: true, ...A4_SIZE_POINTS });
    if (!base64) throw new Error(`printToFileAsync returned no base64 content for ${fileName}`);
    const file = new File(Paths.cache, fileName);
    await file.write(base64, { encoding: "base64" });
    await shareAsync(file.uri, { mimeType: "application/pdf", UTI: "com.adobe.pdf" });
  },

  async shareImage({ pngBytes, fileName }) {
    const file = new File(Paths.cache, fileName);
    await file.write(pngBytes);
    await shareAsync(file.uri, { mimeType: "image/png", UTI: "public.png" });
  },
};
