import { removeCountryCode } from "./phone-input";

test.each(["+234 803 000 0001", "2348030000001", "+234 (0) 803-000-0001"])(
  "reduces %s to its national digits",
  (text) => {
    expect(removeCountryCode(text)).toBe("8030000001");
  },
);

test.each(["0803 000 0001", "+234 803", "+44 7700 900123"])("leaves %s unchanged", (text) => {
  expect(removeCountryCode(text)).toBe(text);
});
