import { act, fireEvent, screen } from "@testing-library/react-native";

import { Input } from "@/components/ui/input";
import { Sheet } from "@/components/ui/sheet";
import { renderWithDevice } from "@test/helpers/render-with-device";

jest.useFakeTimers();

test("defers an input's autoFocus until the sheet's window is shown", async () => {
  await renderWithDevice(
    <Sheet isOpen title="Add a note" onClose={jest.fn()}>
      <Input autoFocus aria-label="Note" />
    </Sheet>,
  );
  expect(screen.getByLabelText("Note")).toHaveProp("autoFocus", false);

  await fireEvent(screen.getByLabelText("Add a note"), "show");
  await act(() => jest.runOnlyPendingTimersAsync());

  expect(screen.getByLabelText("Note")).toHaveProp("autoFocus", true);
});
