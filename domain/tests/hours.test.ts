import fc from "fast-check";
import { expect, test } from "vitest";
import { hoursInWords, readHours } from "../rules/hours";

test.each([
  ["Mo-Su 12:00-01:00", ["Every day 12:00–01:00"]],
  ["Su-Sa 9.30 – 00:00", ["Every day 09:30–24:00"]],
  ["08:00 - 23:00", ["Every day 08:00–23:00"]],
  ["PH,Mo-SU 10:00-23:00;", ["Every day 10:00–23:00"]],
  ["24/7", ["Every day 24 hours"]],
  ["Tu-Su 09-19:30; Mo off", ["Tue–Sun 09:00–19:30"]],
  ["Mo-Fr 12:00-15:00,18:00-23:00", ["Mon–Fri 12:00–15:00, 18:00–23:00"]],
  ["Fr, Sa 12:00-23:00; Mo-Th, Su 12:00-22:00", ["Sun–Thu 12:00–22:00", "Fri–Sat 12:00–23:00"]],
  ["Mo-Su 08:00-20:00; Su 10:00-18:00", ["Mon–Sat 08:00–20:00", "Sun 10:00–18:00"]],
  ["Mo-Tu 08:00-12:00, Tu 14:00-18:00", ["Mon 08:00–12:00", "Tue 08:00–12:00, 14:00–18:00"]],
  ["12:00-22:00,09:00-14:00,10:00-11:00", ["Every day 09:00–22:00"]],
  ["Mo 09:00-18:00, Mo 18:00-02:00,23:00-01:00", ["Mon 09:00–02:00"]],
  ["08:00-20:00,19:00-09:00", ["Every day 24 hours"]],
  ["Fr 20:00-03:00; Sa 01:00-04:00,12:00-15:00", ["Fri 20:00–04:00", "Sat 12:00–15:00"]],
  ["Fr 20:00-03:00; Sa 00:00-24:00", ["Fri 20:00–24:00", "Sat 24 hours"]],
])("%s is simple", (text, lines) => {
  expect(hoursInWords(text, "en")).toEqual(lines);
});

test("the words are Turkish too", () => {
  expect(hoursInWords("24/7", "tr")).toEqual(["Her gün 24 saat"]);
  expect(hoursInWords("Mo-Fr 08:00-22:00; Su 10:00-22:00", "tr")).toEqual([
    "Pzt–Cum 08:00–22:00",
    "Paz 10:00–22:00",
  ]);
});

test.each([
  "Mo-Su 11:00-18:00+",
  "Mo-Su 08:30-23:00; PH closed",
  "May-Oct 10:00-02:00",
  "Mo-Su ? - 23:00",
  "Mo-Fr 09:00-25:70",
  "9-5",
  "off",
  "Pazar hariç her gün",
  "",
])("%j stays as it was written", (text) => {
  expect(hoursInWords(text, "en")).toEqual([text]);
});

test("the English words, read back, give the same week", () => {
  const span = fc.constantFrom("08:00-12:00", "12:00-01:00", "09:00-11:00,17:30-24:00", "off");
  const days = ["Mo", "Tu", "We", "Th", "Fr", "Sa", "Su"];
  fc.assert(
    fc.property(fc.array(span, { minLength: 7, maxLength: 7 }), (spans) => {
      const text = spans.map((times, day) => `${days[day]} ${times}`).join("; ");
      const words = hoursInWords(text, "en").join("; ");
      const notation = words.replace("Every day", "").replace(/([A-Z][a-z])[a-z]/g, "$1");
      expect(readHours(notation)).toEqual(readHours(text));
    }),
    { seed: 14, numRuns: 300 }
  );
});
