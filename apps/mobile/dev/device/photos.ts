import { launchImageLibraryAsync } from "expo-image-picker";

import type { Photos } from "@/device/device-services";

export const photos: Photos = {
  // Returns a data URL because, like a file on a phone, it is still readable after a restart.
  async pickPhoto() {
    const result = await launchImageLibraryAsync({ mediaTypes: "images", base64: true });
    if (result.canceled) return null;
    const [{ base64, mimeType, width, height, fileSize = 0 }] = result.assets;
    return { uri: `data:${mimeType};base64,${base64}`, width, height, sizeBytes: fileSize };
  },

  async readPhoto(uri) {
    const response = await fetch(uri);
    return response.blob();
  },
};
