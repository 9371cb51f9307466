import { act, renderHook } from "@testing-library/react-native";

import { formatCountdown, useCountdown } from "./countdown";
import { synchronizeServerClock } from "./server-clock";

describe("useCountdown with a device clock 10 minutes fast", () => {
  beforeEach(() => {
    jest.useFakeTimers({ now: new Date("2027-01-08T09:10:00Z") });
    synchronizeServerClock("Fri, 08 Jan 2027 09:00:00 GMT");
  });
  afterEach(() => jest.useRealTimers());

  test("starts from the server's time", async () => {
    const { result } = await renderHook(() => useCountdown("2027-01-08T09:30:00.750Z"));

    expect(result.current).toBe(1800);
  });

  test("stops at zero when the deadline passes", async () => {
    const { result } = await renderHook(() => useCountdown("2027-01-08T09:00:05Z"));

    await act(() => jest.advanceTimersByTime(6000));

    expect(result.current).toBe(0);
  });
});

test.each([
  [1799, "29:59"],
  [5, "00:05"],
  [3600, "60:00"],
])("formatCountdown formats %d seconds as %s", (totalSeconds, expected) => {
  expect(formatCountdown(totalSeconds)).toBe(expected);
});
