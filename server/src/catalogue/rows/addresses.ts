import { foldName } from "@pulse/domain/rules/names";
import { asProperName } from "./casing";

export interface Address {
  /** Street and number. */
  address?: string;
  neighbourhood?: string;
}

/** The words that end a street's name, each with the ways in which it is shortened. */
const STREET_WORDS = new Map(
  [
    "Caddesi Cadde Cad Cd",
    "Sokağı Sok Sk",
    "Sokak",
    "Bulvarı Bulvar Bulv Blv",
    "Yokuşu Ykş",
    "Çıkmazı Çk",
    "Meydanı Myd",
    ..."Yolu Geçidi Aralığı Asfaltı Street Avenue Road".split(" "),
  ].flatMap((line) => {
    const spellings = line.split(" ");
    return spellings.map((spelling) => [foldName(spelling), spellings[0]!] as const);
  })
);
/** A numbered street takes no ending: Moda Caddesi, but 3. Cadde. */
const AFTER_NUMBER: Record<string, string> = { Caddesi: "Cadde", Sokağı: "Sokak" };
const NEIGHBOURHOOD_WORDS = new Set(["mahallesi", "mahalle", "mah", "mh"]);
/** Typed where a neighbourhood belongs, and none. */
const PREMISES = /\b(?:avm|kampus|kampusu|sitesi|plaza|no)\b/;
const HOUSE_NUMBER =
  /^(?:no[:. ]*)?(\d{1,4}(?!\d)\p{L}{0,2}(?: ?[/-] ?[\p{L}\d]{1,3})*(?: \p{L}$)?)(?![\p{L}\d.])/iu;
const POSTCODE = /\b\d{5}\b/;

const wordsOf = (text: string): string[] =>
  text
    .replace(/\.(?=\p{L}{2})/gu, ". ")
    .split(" ")
    .filter(Boolean);
const streetWord = (word: string): string | undefined => STREET_WORDS.get(foldName(word));

/** What follows "No" is the building and directions to it, which may name other streets. */
function endOfStreet(words: string[]): number {
  const numberAt = words.findIndex((word) => /^no\b/i.test(word));
  return words
    .slice(0, numberAt > 0 ? numberAt : undefined)
    .findLastIndex((word, at) => at > 0 && streetWord(word));
}

function houseNumber(text = ""): string | undefined {
  return HOUSE_NUMBER.exec(text)?.[1]?.replaceAll(" ", "").toLocaleUpperCase("tr");
}

function streetName(words: string[]): string {
  const spelt = words.map((word, at) => {
    const full = at > 0 ? streetWord(word) : undefined;
    if (!full) return asProperName(word);
    return (/\d\.?$/.test(words[at - 1]!) && AFTER_NUMBER[full]) || full;
  });
  return spelt.join(" ");
}

/** Parts "Caferağa Mah. Moda Cd." at the word for a neighbourhood, if it has one. */
function splitNeighbourhood(words: string[]): { neighbourhood?: string; rest: string[] } {
  const end = words.findIndex((word, at) => at > 0 && NEIGHBOURHOOD_WORDS.has(foldName(word)));
  if (end < 0 || streetWord(words[end + 1] ?? "")) return { rest: words };
  // In Yeni Mahalle the word is part of the name.
  const length = foldName(words[end]!) === "mahalle" ? end + 1 : end;
  return {
    neighbourhood: asProperName(words.slice(0, length).join(" ")),
    rest: words.slice(end + 1),
  };
}

/** As people say it: Caferağa for "caferağa mah.". Nothing for a street or a building. */
export function neighbourhoodName(text: string): string | undefined {
  const words = wordsOf(text.split(/[,;]/)[0]!);
  const { neighbourhood } = splitNeighbourhood(words);
  if (neighbourhood) return neighbourhood;
  const isElse = endOfStreet(words) >= 0 || PREMISES.test(words.map(foldName).join(" "));
  return isElse ? undefined : asProperName(words.join(" ")) || undefined;
}

/**
 * Finds street, number and neighbourhood in a street's name or a whole postal address:
 * "Caferağa Mah. moda cd. No:42, 34710 Kadıköy" is Moda Caddesi 42, in Caferağa.
 */
export function parseAddress(text: string, givenNumber?: string): Address {
  const parts = text.split(/[,;]/).map((part) => splitNeighbourhood(wordsOf(part)));
  const lines = parts.map(({ rest }) => rest.join(" "));
  const neighbourhood = parts.find((part) => part.neighbourhood)?.neighbourhood;
  const withNumber = (street: string, number = houseNumber(givenNumber)): string =>
    number ? `${street} ${number}` : street;

  const at = parts.findIndex(({ rest }) => endOfStreet(rest) >= 0);
  const words = parts[at]?.rest;
  if (!words) {
    const postal = lines.findIndex((line) => POSTCODE.test(line));
    const local = lines
      .slice(0, postal < 0 ? undefined : postal)
      .filter(Boolean)
      .join(", ");
    const hasNumber = /\d$/.test(local);
    const address = hasNumber ? asProperName(local) : local && withNumber(asProperName(local));
    return { address: address || undefined, neighbourhood };
  }
  const end = endOfStreet(words) + 1;
  const number = houseNumber(words.slice(end).join(" ") || lines[at + 1]);
  // Google writes the neighbourhood before the street, without a word for it.
  const unmarked = at === 1 && POSTCODE.test(text) ? neighbourhoodName(lines[0]!) : undefined;
  return {
    address: withNumber(streetName(words.slice(0, end)), number),
    neighbourhood: neighbourhood ?? unmarked,
  };
}
