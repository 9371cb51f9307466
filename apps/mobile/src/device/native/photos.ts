import { File } from "expo-file-system";
import {
  launchImageLibraryAsync,
  UIImagePickerPreferredAssetRepresentationMode,
} from "expo-image-picker";
import { Platform } from "react-native";

import type { Photos } from "@/device/device-services";

const JPEG_QUALITY = 0.6;
const IOS_DISMISSAL_DURATION_MS = 700;

// iOS settles the picker's promise before its dismissal animation. A sheet that closes during that
// animation stays presented, and blocks every touch.
async function waitForPickerDismissal(): Promise<void> {
  if (Platform.OS !== "ios") return;
  await new Promise((resolve) => setTimeout(resolve, IOS_DISMISSAL_DURATION_MS));
}

export const photos: Photos = {
  // The system picker runs in another process and needs no permission.
  async pickPhoto() {
    const result = await launchImageLibraryAsync({
      mediaTypes: "images",
      quality: JPEG_QUALITY,
      // Makes iOS transcode HEIC, which the server cannot decode, to JPEG.
      preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Compatible,
    }).finally(waitForPickerDismissal);
    if (result.canceled) return null;
    const [{ uri, width, height }] = result.assets;
    return { uri, width, height, sizeBytes: new File(uri).size };
  },

  // Expo's fetch encodes a File as a multipart part; it rejects React Native's { uri } objects.
  async readPhoto(uri) {
    const file = new File(uri);
    return file.exists ? file : null;
  },
};
