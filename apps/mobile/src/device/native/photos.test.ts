import { File, Paths } from "expo-file-system";
import { launchImageLibraryAsync } from "expo-image-picker";

import { photos } from "./photos";

jest.mock("expo-image-picker", () => ({
  ...jest.requireActual("expo-image-picker"),
  launchImageLibraryAsync: jest.fn(),
}));

async function createPhotoFile() {
  const file = new File(Paths.cache, "photo.jpg");
  await file.write(new Uint8Array([1, 2, 3]));
  return file;
}

test("returns the picked photo with the size of its compressed file", async () => {
  const { uri } = await createPhotoFile();
  const assets = [{ uri, width: 800, height: 600, fileSize: 9_000_000 }];
  jest.mocked(launchImageLibraryAsync).mockResolvedValue({ canceled: false, assets });

  expect(await photos.pickPhoto()).toEqual({ uri, width: 800, height: 600, sizeBytes: 3 });
});

test("returns null when the user cancels", async () => {
  jest.mocked(launchImageLibraryAsync).mockResolvedValue({ canceled: true, assets: null });

  expect(await photos.pickPhoto()).toBeNull();
});

test("reads a photo as a multipart value", async () => {
  const { uri } = await createPhotoFile();

  const photo = await photos.readPhoto(uri);

  expect(await photo?.bytes()).toEqual(new Uint8Array([1, 2, 3]));
});

test("returns null for a photo that the system has deleted", async () => {
  expect(await photos.readPhoto(new File(Paths.cache, "deleted.jpg").uri)).toBeNull();
});
