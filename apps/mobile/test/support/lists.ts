import { fireEvent, screen } from "@testing-library/react-native";

/** LegendList renders rows only after a layout event. */
export async function layOutList(testID: string): Promise<void> {
  const layout = { x: 0, y: 0, width: 360, height: 640 };
  await fireEvent(await screen.findByTestId(testID), "layout", { nativeEvent: { layout } });
}
