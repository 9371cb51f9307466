import { act, fireEvent, screen, userEvent } from "@testing-library/react-native";
import { useState } from "react";
import { AccessibilityInfo, Text } from "react-native";

import { OptionSheet } from "@/components/ui/option-sheet";
import { Sheet, type SheetProps } from "@/components/ui/sheet";
import { createFakeDevice } from "@test/helpers/fake-device";
import { renderWithDevice } from "@test/helpers/render-with-device";

async function renderSheet(props: Partial<SheetProps> = {}, device = createFakeDevice()) {
  const onClose = jest.fn();
  await renderWithDevice(
    <Sheet isOpen title="Confirm" onClose={onClose} {...props}>
      <Text>Content</Text>
    </Sheet>,
    device,
  );
  return onClose;
}

const dismissals = [
  ["the scrim", () => userEvent.press(screen.getByRole("button", { name: "Close" }))],
  ["the back button", () => fireEvent(screen.getByLabelText("Confirm"), "requestClose")],
] as const;

test("mounts no content while closed", async () => {
  await renderSheet({ isOpen: false });

  expect(screen.queryByText("Content")).toBeNull();
});

test.each(dismissals)("%s closes the sheet", async (_name, dismissSheet) => {
  const onClose = await renderSheet();

  await dismissSheet();

  expect(onClose).toHaveBeenCalledTimes(1);
});

test.each(dismissals)("%s does not close a non-dismissable sheet", async (_name, dismissSheet) => {
  const onClose = await renderSheet({ isDismissable: false });

  await dismissSheet();

  expect(onClose).not.toHaveBeenCalled();
});

test.each(dismissals)("%s goes back a step instead of closing", async (_name, dismissSheet) => {
  const onBack = jest.fn();
  const onClose = await renderSheet({ onBack });

  await dismissSheet();

  expect(onBack).toHaveBeenCalledTimes(1);
  expect(onClose).not.toHaveBeenCalled();
});

test("reports its dismissal once, after it closes", async () => {
  const onDismiss = jest.fn();
  function ClosableSheet() {
    const [isOpen, setIsOpen] = useState(true);
    return <Sheet isOpen={isOpen} onClose={() => setIsOpen(false)} onDismiss={onDismiss} />;
  }
  await renderWithDevice(<ClosableSheet />);
  expect(onDismiss).not.toHaveBeenCalled();

  await userEvent.press(screen.getByRole("button", { name: "Close" }));

  expect(onDismiss).toHaveBeenCalledTimes(1);
});

test("announces its name to a screen reader", async () => {
  await renderSheet();

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith("Confirm");
});

test("a secure sheet has a close button with an icon", async () => {
  const onClose = await renderSheet({ isSecure: true });
  const closeButton = screen.getByRole("button", { name: "Close" });

  await userEvent.press(closeButton);

  expect(closeButton).not.toBeEmptyElement();
  expect(onClose).toHaveBeenCalledTimes(1);
});

test("a secure sheet opens only after screen capture is blocked", async () => {
  const device = createFakeDevice();
  const block = Promise.withResolvers<void>();
  device.screenCapture.block.mockReturnValue(block.promise);
  await renderSheet({ isSecure: true }, device);
  expect(screen.queryByText("Content")).toBeNull();

  await act(async () => block.resolve());

  expect(screen.getByText("Content")).toBeOnTheScreen();
});

test("choosing an option reports its value and closes the sheet", async () => {
  const callbacks = { onSelect: jest.fn(), onClose: jest.fn() };
  const options = [{ value: "pending", label: "Pending" }];
  await renderWithDevice(<OptionSheet isOpen title="Status" options={options} {...callbacks} />);

  await fireEvent.press(screen.getByRole("radio", { name: "Pending" }));

  expect(callbacks.onSelect).toHaveBeenCalledWith("pending");
  expect(callbacks.onClose).toHaveBeenCalledTimes(1);
});
