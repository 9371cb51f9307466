import { extractDigits, groupDigits } from "./digits";

test("extractDigits selects the number of the requested length", () => {
  expect(extractDigits("Pay N5,000 to 012 345 6785 by 4pm", 10)).toBe("0123456785");
});

test("extractDigits keeps every digit when two numbers have the requested length", () => {
  expect(extractDigits("1111 or 2222", 4)).toBe("11112222");
});

test("extractDigits reads a number across invisible characters and any space or dash", () => {
  expect(extractDigits("N5,000 to 012\u202F345\u200B67\u201385", 10)).toBe("0123456785");
});

test("groupDigits leaves no trailing space", () => {
  expect(groupDigits("12345678")).toBe("1234 5678");
});
