import { Directory, File, Paths } from "expo-file-system";
import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import {
  getPendingResultAsync,
  type ImagePickerResult,
  launchImageLibraryAsync,
} from "expo-image-picker";

import { type Photo, PHOTO_BOUNDS, type Photos } from "@/device/device-services";

const JPEG_QUALITY = 0.7;
// Where expo-image-picker and expo-image-manipulator write their files.
const CACHE_DIRECTORY_NAMES = ["ImagePicker", "ImageManipulator"];

// Load options make the decoder downsample; `resize` would decode the whole photo first.
async function downsamplePhoto(result: ImagePickerResult): Promise<Photo | null> {
  if (result.canceled) return null;
  const image = await ImageManipulator.manipulate(result.assets[0].uri, PHOTO_BOUNDS).renderAsync();
  return image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
}

export const photos: Photos = {
  // The system picker runs in another process and needs no permission. At its default quality,
  // Android copies the file without decoding it.
  async pickPhoto() {
    return downsamplePhoto(await launchImageLibraryAsync({ mediaTypes: "images" }));
  },

  async getPendingPhoto() {
    const result = await getPendingResultAsync();
    return result && "assets" in result ? downsamplePhoto(result) : null;
  },

  // Expo's fetch encodes a File as a multipart part; it rejects React Native's { uri } objects.
  async readPhoto(uri) {
    const file = new File(uri);
    return file.exists ? file : null;
  },

  async deletePhotos() {
    for (const name of CACHE_DIRECTORY_NAMES) {
      const directory = new Directory(Paths.cache, name);
      if (directory.exists) directory.delete();
    }
  },
};
