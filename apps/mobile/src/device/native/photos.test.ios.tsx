import { launchImageLibraryAsync } from "expo-image-picker";

import { photos } from "./photos";

jest.mock("expo-image-picker");
jest.useFakeTimers();

test("resolves only after the picker's dismissal animation", async () => {
  jest.mocked(launchImageLibraryAsync).mockResolvedValue({ canceled: true, assets: null });
  const onResolved = jest.fn();
  void photos.pickPhoto().then(onResolved);
  await jest.advanceTimersByTimeAsync(500);
  expect(onResolved).not.toHaveBeenCalled();

  await jest.runAllTimersAsync();

  expect(onResolved).toHaveBeenCalledWith(null);
});
