import fc from "fast-check";
import { expect, test } from "vitest";
import { DETAIL_LENGTHS, websiteLink } from "../rules/venue-details";

test.each([
  ["https://turna.example/menü?dil=tr", "https://turna.example/menü?dil=tr"],
  ["HTTP://turna.example", "http://turna.example"],
  [" www.çınar.example ", "https://www.çınar.example"],
  ["social.example/@turna", "https://social.example/@turna"],
])("%s is the website %s", (typed, link) => expect(websiteLink(typed)).toBe(link));

test.each([
  "",
  "yok",
  "javascript:alert(1)",
  "javascript://turna.example/%0Aalert(1)",
  "ftp://turna.example",
  "mailto:a@turna.example",
  "a@turna.example",
  "https://me:secret@turna.example",
  "//turna.example",
  "https://turna.example/a b",
  "0232.000.00.00",
])("%j is no website", (typed) => expect(websiteLink(typed)).toBeUndefined());

test("a website may be as long as the limit, and no longer", () => {
  const link = "https://turna.example/".padEnd(DETAIL_LENGTHS.website.max, "a");
  expect(websiteLink(link)).toBe(link);
  expect(websiteLink(`${link}a`)).toBeUndefined();
});

test("any web address that is accepted is http(s), and is accepted again unchanged", () => {
  fc.assert(
    fc.property(fc.oneof(fc.webUrl(), fc.domain(), fc.string()), (typed) => {
      const link = websiteLink(typed);
      fc.pre(link !== undefined);
      expect(new URL(link).protocol).toMatch(/^https?:$/);
      expect(websiteLink(link)).toBe(link);
    }),
    { seed: 14 }
  );
});
