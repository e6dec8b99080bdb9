import { foldWords } from "@pulse/domain/rules/names";
import { foodKinds } from "../placing/kinds";
import { quoted } from "../quoting";
import type { Fields } from "./fields";
import { saysYes } from "./tags";

/** These mean one thing wherever they stand. */
const GONE =
  "kapandi|kapanmis(?:tir)?|kapatildi|tasindi|yikildi|permanently closed|closed permanently";
/** These only when they stand alone, unlike in Kapalı Çarşı or Never Closed. */
const SHUT = new RegExp(
  `^(?:kalici(?: olarak)? |artik |now )?(?:${GONE}|kapali|closed(?: down)?|faal degil|disused|abandoned)(?: \\d+)*$`
);
const GONE_AT_AN_END = new RegExp(`^(?:${GONE}) | (?:${GONE})$`);
const FOR_A_WHILE = /\b(?:gecici|temporar|tadilat|renovation|sezon|season|kisin\b|winter)/;
/** What sets a remark off from a name. */
const REMARK_MARKS = /[()[\]*!:,/|–—-]/;

const spaced = (text: string): string => foldWords(text).join(" ");
const saysShut = (text: string): boolean => SHUT.test(spaced(text));

function saysPaused(text = ""): boolean {
  const words = spaced(text);
  return FOR_A_WHILE.test(words) && /\b(?:kapa[lnt]|closed)/.test(words);
}

/** The name without a remark such as "(geçici olarak kapalı)". */
export function nameBeforePause(name: string): string {
  const remark = name.split(REMARK_MARKS).find(saysPaused);
  if (!remark) return name;
  return (
    name
      .replace(remark, "")
      .replace(/\(\)|\[]/, "")
      .replace(/^[ *!:,/|–—-]+|[ *!:,/|–—-]+$/g, "") || name
  );
}

/** The name without a remark that the place has closed, or nothing if it has no such remark. */
export function nameBeforeClosing(name = ""): string | undefined {
  const parts = name.split(REMARK_MARKS);
  if (parts.some(saysPaused)) return undefined;
  if (parts.some(saysShut)) return parts.filter((part) => !saysShut(part)).join(" ");
  const words = spaced(name);
  if (GONE_AT_AN_END.test(words)) return words.replace(GONE_AT_AN_END, "");
  const shouted = /^(.*\p{Ll}.*) (?:KAPALI|CLOSED)$/u.exec(name);
  return shouted?.[1];
}

/** A year or a month counts once it is over. */
function isPast(date: string, now: number): boolean {
  const today = new Date(now).toISOString().slice(0, 10);
  return /^\d{4}(?:-\d\d){0,2}$/.test(date) && date < today.slice(0, date.length);
}

/** What says that the place has closed, if anything does. */
export function closure(fields: Fields, now: number): string | undefined {
  const { closed, status, hours, endDate, closedOn, formerly, shop } = fields;
  // Any way of writing a date will do, but not NaT or 0000-00-00.
  if (closedOn && /[1-9]/.test(closedOn)) return `it closed on ${quoted(closedOn)}`;
  if (saysPaused(status)) return undefined;
  if (saysYes(closed)) return "it is marked so";
  if (status && saysShut(status)) return `its status is ${quoted(status)}`;
  if (hours && (/^off$/i.test(hours) || saysShut(hours))) return `its hours are ${quoted(hours)}`;
  if (endDate && isPast(endDate, now)) return `it ended in ${endDate}`;
  if (nameBeforeClosing(fields.name) !== undefined) return "its name says so";
  // A café may well be a former clothes shop.
  if ((!formerly && shop !== "vacant") || foodKinds(fields).isFood) return undefined;
  return formerly ? `it is a former ${quoted(formerly)}` : "the shop is vacant";
}
