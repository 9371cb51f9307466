import { getInitials, getMonogram } from "./monogram";
import { monogramColors } from "./theme";

test.each([
  ["Amaka Obi", "AO"],
  ["  musa  ibrahim bello ", "MB"],
  ["GTBank", "G"],
  ["9mobile", "9"],
  ["Ikeja Electric (Prepaid)", "IP"],
  ["Sa'adatu Ɗanjuma", "SƊ"],
  ["O\u0323lá Adébáyọ̀", "O\u0323A"],
  ["", ""],
])("the initials of %j are %j", (name, expectedInitials) => {
  expect(getInitials(name)).toBe(expectedInitials);
});

test.each([
  ["GTBank", "GT", "orange"],
  ["Access Bank", "AB", "orange"],
  ["OPay", "OP", "green"],
  ["UBA", "UBA", "red"],
  ["Zenith Bank", "ZB", "red"],
  ["Kuda", "K", "purple"],
  ["PalmPay", "PP", "purple"],
  ["Moniepoint", "M", "blue"],
  ["First Bank", "FB", "navy"],
  ["Fidelity Bank", "FD", "navy"],
  ["DSTV Subscription", "DS", "blue"],
  ["Accion Microfinance Bank", "AB", "slate"],
] as const)("the monogram of %s is %s on %s", (name, initials, colorName) => {
  expect(getMonogram(name)).toEqual({ initials, color: monogramColors[colorName] });
});

/** Relative luminance, as WCAG 2 defines it. */
function getLuminance(color: string): number {
  const [red, green, blue] = [1, 3, 5]
    .map((index) => parseInt(color.slice(index, index + 2), 16) / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

test.each(Object.entries(monogramColors))("white on %s has a contrast of 4.5", (_, color) => {
  expect(1.05 / (getLuminance(color) + 0.05)).toBeGreaterThanOrEqual(4.5);
});
