import { createScanFilter } from "./scan-filter";

beforeEach(() => jest.useFakeTimers());

test("a barcode that stays in view is accepted once", () => {
  const isNewScan = createScanFilter();

  const results = Array.from({ length: 5 }, () => {
    jest.advanceTimersByTime(2000);
    return isNewScan("A", false);
  });

  expect(results).toEqual([true, false, false, false, false]);
});

test("two barcodes in view are each accepted once", () => {
  const isNewScan = createScanFilter();

  const results = ["A", "B", "A", "B"].map((barcode) => isNewScan(barcode, false));

  expect(results).toEqual([true, true, false, false]);
});

test("a barcode is accepted again after three seconds out of view", () => {
  const isNewScan = createScanFilter();
  isNewScan("A", false);

  jest.advanceTimersByTime(3000);

  expect(isNewScan("A", false)).toBe(true);
});

test("a barcode that enters during a pause is accepted after it", () => {
  const isNewScan = createScanFilter();

  expect([isNewScan("A", true), isNewScan("A", false)]).toEqual([false, true]);
});

test("a barcode that stays in view during a pause is not accepted again", () => {
  const isNewScan = createScanFilter();
  isNewScan("A", false);
  jest.advanceTimersByTime(2000);
  isNewScan("A", true);
  jest.advanceTimersByTime(2000);

  expect(isNewScan("A", false)).toBe(false);
});
