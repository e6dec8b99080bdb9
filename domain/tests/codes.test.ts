import { expect, it } from "vitest";
import { CODE, CODE_PATTERN, EMAIL_PATTERN, MAX_EMAIL_LENGTH } from "../rules/codes";

it("gives a code ten minutes and five tries, and an address 254 characters", () => {
  expect([CODE.lifetime, CODE.tries, MAX_EMAIL_LENGTH]).toEqual([600_000, 5, 254]);
});

it("takes exactly six digits as a code", () => {
  const typed = ["12345", "012345", "1234567", "12345a", "123456\n"];
  expect(typed.filter((code) => CODE_PATTERN.test(code))).toEqual(["012345"]);
});

it.each(["a@example.com", "first.o'last+tag@mail.example.org"])("takes the address %s", (email) => {
  expect(email).toMatch(EMAIL_PATTERN);
});

it.each([
  "a@example",
  "a..b@example.com",
  "a@example.com,b@example.com",
  "Name <a@example.com>",
  "a@example.com\nBcc: b@example.com",
])("refuses the address %j", (email) => {
  expect(email).not.toMatch(EMAIL_PATTERN);
});
