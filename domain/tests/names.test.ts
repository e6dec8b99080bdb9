import fc from "fast-check";
import { describe, expect, it, vi } from "vitest";
import { TEXT_LENGTHS } from "../rules/limits";
import { fitsLength, foldName, foldWords, tidyText } from "../rules/names";

describe("foldName", () => {
  it.each([
    ["İskele", "iskele"],
    ["ISKELE", "iskele"],
    ["Kırçiçeği", "kircicegi"],
    ["PIZZA", "pizza"],
    ["Şükrü'nün Köşkü", "sukrununkosku"],
    ["  Kordon - Meze!  ", "kordonmeze"],
    ["Cafe\u0301 Nº 7", "cafeno7"],
    ["Кафе 42", "кафе42"],
    ["☕ …", ""],
  ])("folds %s to %s", (name, folded) => {
    expect(foldName(name)).toBe(folded);
  });

  it("ignores Turkish and English upper-casing alike, and folds only once", () => {
    const name = fc.string({ unit: fc.constantFrom(..."abcçdgğhıiIİoöşuüâé '’-.&19") });
    const property = fc.property(name, (text) => {
      const folded = foldName(text);
      expect(foldName(text.toLocaleUpperCase("tr"))).toBe(folded);
      expect(foldName(text.toUpperCase())).toBe(folded);
      expect(foldName(text.normalize("NFD"))).toBe(folded);
      expect(foldName(folded)).toBe(folded);
    });
    fc.assert(property, { seed: 1 });
  });
});

describe("foldWords", () => {
  it.each([..."'’‘ʼ`"])("keeps a word whole across the apostrophe %s", (apostrophe) => {
    expect(foldWords(`Ali${apostrophe}nin Yeri`)).toEqual(["alinin", "yeri"]);
  });

  it("splits at spaces and other punctuation", () => {
    expect(foldWords(" Balık-Ekmek & Çay, No.5 ")).toEqual(["balik", "ekmek", "cay", "no", "5"]);
  });
});

it("stores text trimmed and composed, with its case and diacritics", () => {
  expect(tidyText("  S\u0327ile I\u0307skelesi ½\n")).toBe("Şile İskelesi ½");
});

it.each([
  "\u200B",
  "\u200D\u2060 \uFEFF",
  "\u3164",
  "\u2800",
  "\u00AD",
  "\u0301\uFE0F",
  "\u202E",
  "\u{E0020}",
])("takes %j, which shows nothing, for empty", (text) => {
  expect(tidyText(text)).toBe("");
  expect(fitsLength(text, TEXT_LENGTHS.listTitle)).toBe(false);
});

it("keeps the invisible characters that join an emoji", () => {
  expect(tidyText("👩\u200D🍳❤\uFE0F")).toBe("👩\u200D🍳❤\uFE0F");
});

it("never hands the normalizer a run of over 30 accents, which it sorts in quadratic time", () => {
  const normalize = vi.spyOn(String.prototype, "normalize");
  const text = `a${"\u0301\u0323\uFF9E".repeat(1000)}`;
  expect(fitsLength(text, TEXT_LENGTHS.listTitle)).toBe(false);
  expect(foldWords(text)).toEqual(["a"]);
  const runs = normalize.mock.contexts.flatMap((given) => given.slice(1).split("\u034F"));
  normalize.mockRestore();
  expect(Math.max(...runs.map((run) => run.length))).toBe(30);
});

describe("fitsLength", () => {
  it.each([
    ["venueName", 2, 80],
    ["district", 1, 60],
    ["listTitle", 1, 40],
    ["curatorTitle", 1, 60],
    ["curatorIntro", 0, 300],
    ["displayName", 1, 40],
    ["search", 0, 80],
  ])("takes a %s of %d to %d characters", (field, min, max) => {
    const fits = (length) => fitsLength("a".repeat(length), TEXT_LENGTHS[field]);
    expect([fits(min), fits(max), fits(max + 1)]).toEqual([true, true, false]);
    if (min > 0) expect(fits(min - 1)).toBe(false);
  });

  it.each(["🍔🍕", "s\u0327g\u0306", "  ab  "])("counts %j as two characters", (text) => {
    expect(fitsLength(text, { min: 2, max: 2 })).toBe(true);
  });
});

it("text loses direction marks and non-characters, and keeps the joiners of an emoji", () => {
  expect(tidyText("\u202EVa\u2066pur\uFFFF \u200F")).toBe("Vapur");
  expect(tidyText("👩‍🍳 Vapur")).toBe("👩‍🍳 Vapur");
});
