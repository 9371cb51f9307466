import { parseFullName } from "./full-name";

test.each(["Ọláolúwa Adébáyọ̀", "Sa'adatu Ɗanjuma", "Ngozi Okonjo-Eze"])(
  "keeps %s intact",
  (name) => {
    expect(parseFullName(name, 80)).toEqual({ value: name });
  },
);

test("collapses whitespace", () => {
  expect(parseFullName("  Amaka \u00A0 Obi\n", 80)).toEqual({ value: "Amaka Obi" });
});

test("removes a direction override", () => {
  expect(parseFullName("Amaka \u202EObi", 80)).toEqual({ value: "Amaka Obi" });
});

test("replaces a pasted control character, which the server refuses", () => {
  expect(parseFullName("Amaka\u0085Obi", 80)).toEqual({ value: "Amaka Obi" });
});

test.each(["", "   ", "A", "08030000001", "\u3164\u3164\u200B"])(
  "rejects %j as missing",
  (text) => {
    expect(parseFullName(text, 80)).toEqual({ validationError: "nameMissing" });
  },
);

test("rejects a name of 81 characters", () => {
  expect(parseFullName("a".repeat(81), 80)).toEqual({ validationError: "nameTooLong" });
});
