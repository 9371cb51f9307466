import { fireEvent, screen } from "@testing-library/react-native";

function buildLayoutEvent(height: number) {
  return { nativeEvent: { layout: { x: 0, y: 0, width: 360, height } } };
}

/** LegendList renders rows only after a layout event. */
export async function layOutList(testID: string): Promise<void> {
  await fireEvent(await screen.findByTestId(testID), "layout", buildLayoutEvent(640));
}

/** LegendList accepts presses and reports its end only after each visible row's layout event. */
export async function layOutRows(testID: string): Promise<void> {
  const measuredViews = screen.getByTestId(testID).queryAll(({ props }) => Boolean(props.onLayout));
  for (const view of measuredViews) await fireEvent(view, "layout", buildLayoutEvent(64));
}

export async function pressListRow(testID: string, name: string | RegExp): Promise<void> {
  await layOutList(testID);
  const row = await screen.findByRole("button", { name });
  await layOutRows(testID);
  await fireEvent.press(row);
}

export async function scrollList(testID: string, offset: number): Promise<void> {
  await fireEvent.scroll(screen.getByTestId(testID), {
    nativeEvent: {
      contentOffset: { x: 0, y: offset },
      contentSize: { width: 360, height: 10_000 },
      layoutMeasurement: { width: 360, height: 640 },
    },
  });
}

export async function scrollToListEnd(testID: string): Promise<void> {
  await scrollList(testID, 2000);
  await fireEvent(screen.getByTestId(testID), "endReached");
}
