import { screen } from "@testing-library/react-native";

import { PinEntry } from "@/components/ui/pin-entry";
import { enterPin, pressButton } from "@test/helpers/render-app";
import { renderWithDevice } from "@test/helpers/render-with-device";

const onComplete = jest.fn();

test("submits on the fourth digit", async () => {
  await renderWithDevice(<PinEntry onComplete={onComplete} />);

  await enterPin("2580");

  expect(onComplete.mock.calls).toEqual([["2580"]]);
});

test("Delete removes the last digit", async () => {
  await renderWithDevice(<PinEntry onComplete={onComplete} />);

  await enterPin("259");
  await pressButton("Delete");
  await enterPin("80");

  expect(onComplete.mock.calls).toEqual([["2580"]]);
});

test("tells a screen reader how many digits are entered", async () => {
  await renderWithDevice(<PinEntry onComplete={onComplete} />);

  await enterPin("25");

  expect(screen.getByLabelText("2 of 4 digits entered")).toBeOnTheScreen();
});

test("disables the keypad while submitting", async () => {
  await renderWithDevice(<PinEntry isSubmitting onComplete={onComplete} />);

  expect(screen.getByRole("button", { name: "5" })).toBeDisabled();
});

test("hides the error once the next attempt starts", async () => {
  await renderWithDevice(<PinEntry error="Wrong PIN." onComplete={onComplete} />);

  await enterPin("2");

  expect(screen.queryByText("Wrong PIN.")).toBeNull();
});

test("blocks screen capture until it unmounts", async () => {
  const { screenCapture } = await renderWithDevice(<PinEntry onComplete={onComplete} />);
  expect(screenCapture.block).toHaveBeenCalledTimes(1);
  expect(screenCapture.allow).not.toHaveBeenCalled();

  await screen.unmount();

  expect(screenCapture.allow.mock.calls).toEqual(screenCapture.block.mock.calls);
});
