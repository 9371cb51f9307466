import { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { fireEvent, render, screen } from "@testing-library/react-native";

import { DateField } from "./date-field";

jest.mock("@react-native-community/datetimepicker", () => ({
  DateTimePickerAndroid: { open: jest.fn() },
}));

async function openDialog(onChange = jest.fn()) {
  await render(<DateField label="From" value="2027-01-05" onChange={onChange} />);
  await fireEvent.press(screen.getByRole("button", { name: "From, 5 Jan 2027" }));
  return jest.mocked(DateTimePickerAndroid.open).mock.calls[0][0];
}

test("opens the dialog on the current value", async () => {
  const dialog = await openDialog();

  expect(dialog.value).toEqual(new Date(2027, 0, 5, 12));
});

test("reports the chosen day as a calendar date", async () => {
  const onChange = jest.fn();
  const dialog = await openDialog(onChange);
  const date = new Date(2027, 0, 7, 23, 59);

  dialog.onValueChange?.({ nativeEvent: { timestamp: date.getTime(), utcOffset: 0 } }, date);

  expect(onChange).toHaveBeenCalledWith("2027-01-07");
});

test("a re-render does not reopen the dialog", async () => {
  await openDialog();

  await screen.rerender(<DateField label="From" value="2027-01-05" onChange={jest.fn()} />);

  expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
});
