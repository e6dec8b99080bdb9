import { readdirSync, readFileSync } from "node:fs";
import { join } from "node:path";
import { i18n, spokenLanguage } from "@/i18n";
import { features } from "@/i18n/features";
import { formatDistance, formatMoment, formatSigned, upperCase } from "@/i18n/format";

const ROOT = join(__dirname, "../..");
const SOURCES = ["components", "data", "navigation", "screens"];

const flatten = (strings, prefix = "") =>
  Object.entries(strings).flatMap(([key, value]) =>
    typeof value === "string" ? [[prefix + key, value]] : flatten(value, `${prefix}${key}.`)
  );
const placeholders = (strings) =>
  Object.fromEntries(
    flatten(strings)
      .filter(([, text]) => text.trim())
      // A sentence about one thing may leave its count out.
      .map(([key, text]) => [key, [...new Set(text.match(/(?<={{)(?!count\b)\w+/g))].sort()])
  );

it.each(Object.entries(features))("says all of %s in both languages", (_, { en, tr }) => {
  expect(placeholders(tr)).toEqual(placeholders(en));
});

it("loads every file of strings", () => {
  const files = readdirSync(join(ROOT, "i18n/strings")).map((file) => file.replace(".ts", ""));
  expect(Object.keys(features).sort()).toEqual(files.sort());
});

it("has a string for every key that the code names", () => {
  const known = Object.entries(features).flatMap(([name, { en }]) =>
    flatten(en, `${name}.`).map(([key]) => key.replace(/_(one|other|zero)$/, ""))
  );
  const usage = new RegExp(`["\`]((?:${Object.keys(features).join("|")})\\.[\\w.]*)(["$])`, "g");
  const used = SOURCES.flatMap((folder) =>
    readdirSync(join(ROOT, folder), { recursive: true })
      .filter((file) => /\.tsx?$/.test(file))
      .flatMap((file) => [...readFileSync(join(ROOT, folder, file), "utf8").matchAll(usage)])
  );
  // Of a key that is put together at run time, only the start can be checked.
  const isKnown = ([, key, end]) =>
    known.some((k) => (end === "$" ? k.startsWith(key) : k === key));
  expect(used.length).toBeGreaterThan(100);
  expect(used.filter((use) => !isKnown(use)).map(([, key]) => key)).toEqual([]);
});

it("follows the first device language that it speaks", () => {
  const of = (...codes) => spokenLanguage(codes.map((languageCode) => ({ languageCode })));
  expect([of("de", "tr", "en"), of("en", "tr"), of("de")]).toEqual(["tr", "en", "en"]);
});

it("leaves a name as it was written", () => {
  const name = "Köz & Ekmek <3";
  expect(i18n.t("venue.map", { name })).toBe(`Map of ${name}`);
});

it("writes figures as each language does", () => {
  expect([formatSigned(1.5, "tr"), formatSigned(-0.3, "en")]).toEqual(["+1,5", "−0.3"]);
  expect([400.2, 999.6, 12_400].map((metres) => formatDistance(metres, "en"))).toEqual([
    "400 m",
    "1.0 km",
    "12 km",
  ]);
  expect(upperCase("İzmir", "tr")).toBe("İZMİR");
});

it("names the day only when it is not today", () => {
  const moment = new Date(2027, 2, 1, 14, 15).getTime();
  expect(formatMoment(moment, "en", moment + 1000)).toBe("14:15");
  expect(formatMoment(moment, "en", new Date(2027, 2, 2).getTime())).toBe("1 Mar, 14:15");
});
