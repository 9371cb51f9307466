import { Directory, File, Paths } from "expo-file-system";
import { ImageManipulator } from "expo-image-manipulator";
import { getPendingResultAsync, launchImageLibraryAsync } from "expo-image-picker";

import { photos } from "./photos";

jest.mock("expo-image-picker");
jest.mock("expo-image-manipulator", () => {
  const image = { saveAsync: async () => ({ uri: "file:///small.jpg" }) };
  return {
    SaveFormat: { JPEG: "jpeg" },
    ImageManipulator: { manipulate: jest.fn(() => ({ renderAsync: async () => image })) },
  };
});

const assets = [{ uri: "file:///large.jpg", width: 8160, height: 6144 }];

async function createPhotoFile() {
  const file = new File(Paths.cache, "photo.jpg");
  await file.write(new Uint8Array([1, 2, 3]));
  return file;
}

test("decodes the picked photo at no more than 1,600 pixels", async () => {
  jest.mocked(launchImageLibraryAsync).mockResolvedValue({ canceled: false, assets });

  await photos.pickPhoto();

  expect(launchImageLibraryAsync).toHaveBeenCalledWith({ mediaTypes: "images" });
  expect(ImageManipulator.manipulate).toHaveBeenCalledWith("file:///large.jpg", {
    maxWidth: 1600,
    maxHeight: 1600,
  });
});

test("downsamples a photo that was picked after the app was terminated", async () => {
  jest.mocked(getPendingResultAsync).mockResolvedValue({ canceled: false, assets });

  expect(await photos.getPendingPhoto()).toEqual({ uri: "file:///small.jpg" });
});

test.each([null, { code: "E_FAILED", message: "Failed" }])(
  "a pending result of %j is no photo",
  async (result) => {
    jest.mocked(getPendingResultAsync).mockResolvedValue(result);

    expect(await photos.getPendingPhoto()).toBeNull();
  },
);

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

test.each(["ImagePicker", "ImageManipulator"])("deletes the photos cached by %s", async (name) => {
  const directory = new Directory(Paths.cache, name);
  directory.create();
  const file = new File(directory, "photo.jpg");
  await file.write(new Uint8Array([1, 2, 3]));

  await photos.deletePhotos();

  expect(file.exists).toBe(false);
});
