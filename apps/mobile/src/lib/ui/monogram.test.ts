import { getInitials } from "./monogram";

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
