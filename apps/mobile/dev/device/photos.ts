import { ImageManipulator } from "expo-image-manipulator";
import { launchImageLibraryAsync } from "expo-image-picker";

import { PHOTO_BOUNDS, type Photos } from "@/device/device-services";

export const photos: Photos = {
  // Returns a data URL because, like a file on a phone, it is still readable after a restart.
  async pickPhoto() {
    const result = await launchImageLibraryAsync({ mediaTypes: "images" });
    if (result.canceled) return null;
    const image = await ImageManipulator.manipulate(
      result.assets[0].uri,
      PHOTO_BOUNDS,
    ).renderAsync();
    const { base64, width, height } = await image.saveAsync({ base64: true });
    return { uri: `data:image/jpeg;base64,${base64}`, width, height };
  },

  getPendingPhoto: async () => null,

  async readPhoto(uri) {
    const response = await fetch(uri);
    return response.blob();
  },

  // A data URL has no file.
  deletePhotos: async () => undefined,
};
