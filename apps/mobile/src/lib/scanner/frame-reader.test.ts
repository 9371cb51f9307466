import { createFrameReader } from "./frame-reader";

const FRAME = { width: 0.8, height: 0.4 };
const CENTER = { x: 0.5, y: 0.5 };

beforeEach(() => jest.useFakeTimers());

/** Returns a function that scans each text at the center, and returns the changes. */
function createScanner() {
  const readBarcode = createFrameReader(FRAME);
  return (...texts: string[]) =>
    texts.flatMap((text) => readBarcode({ text, center: CENTER }) ?? []);
}

test.each([
  ["above", { x: 0.5, y: 0.29 }],
  ["below", { x: 0.5, y: 0.71 }],
  ["left of", { x: 0.09, y: 0.5 }],
  ["right of", { x: 0.91, y: 0.5 }],
])("a barcode %s the frame is ignored", (_position, center) => {
  expect(createFrameReader(FRAME)({ text: "A", center })).toBeUndefined();
});

test("a barcode that stays in the frame is reported once", () => {
  const scanTexts = createScanner();

  expect(scanTexts("A", "A", "A")).toEqual([{ kind: "single", text: "A" }]);
});

test("a barcode is reported again after a second out of view", () => {
  const scanTexts = createScanner();
  scanTexts("A");

  jest.advanceTimersByTime(1000);

  expect(scanTexts("A")).toEqual([{ kind: "single", text: "A" }]);
});

test("a barcode is reported again after another passes through the frame", () => {
  const scanTexts = createScanner();
  scanTexts("A", "B");

  expect(scanTexts("A", "A")).toEqual([{ kind: "single", text: "A" }]);
});

test("two alternating barcodes are reported once as multiple", () => {
  const scanTexts = createScanner();
  scanTexts("A", "B", "A");

  expect(scanTexts("B", "A", "B")).toEqual([{ kind: "multiple" }]);
});

test("the barcode that remains of two is reported", () => {
  const scanTexts = createScanner();
  scanTexts("A", "B", "A", "B");
  jest.advanceTimersByTime(500);
  scanTexts("A");
  jest.advanceTimersByTime(500);

  expect(scanTexts("A")).toEqual([{ kind: "single", text: "A" }]);
});
