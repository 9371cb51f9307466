import { fireEvent, render, screen } from "@testing-library/react-native";

import { DateField } from "./date-field";

test("reports the chosen day as a calendar date", async () => {
  const onChange = jest.fn();
  await render(<DateField label="From" value="2027-01-05" onChange={onChange} />);
  const timestamp = new Date(2027, 0, 7, 0, 1).getTime();

  await fireEvent(screen.getByLabelText("From"), "change", { nativeEvent: { timestamp } });

  expect(onChange).toHaveBeenCalledWith("2027-01-07");
});

test("limits the picker to maximumDate", async () => {
  await render(
    <DateField label="From" value="2027-01-05" maximumDate="2027-01-08" onChange={jest.fn()} />,
  );

  expect(screen.getByLabelText("From")).toHaveProp(
    "maximumDate",
    new Date(2027, 0, 8, 12).getTime(),
  );
});
