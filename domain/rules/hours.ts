import type { Language } from "./languages";

/** Times of day as "09:00". A span that closes at or before its opening runs past midnight. */
export interface Span {
  opens: string;
  closes: string;
}

/** Seven days from Monday, each with its spans. A day without any is closed, or not mentioned. */
export type Week = Span[][];

const DAYS = ["mo", "tu", "we", "th", "fr", "sa", "su"];
const EVERY_DAY = DAYS.map((_, day) => day);
const WHOLE_DAY: Span = { opens: "00:00", closes: "24:00" };

const DAY_RANGE = `(?:${DAYS.join("|")})(?:-(?:${DAYS.join("|")}))?`;
const TIME = String.raw`\d{1,2}(?:[:.]\d\d)?`;
const listOf = (item: string) => `(?:${item})(?:,(?:${item}))*`;
/** Public holidays may be named beside weekdays. Hours of their own are not simple. */
const RULE = new RegExp(
  `^(${listOf(`${DAY_RANGE}|ph`)})?(${listOf(`${TIME}-${TIME}`)}|off|closed)$`
);

function readDays(list: string): number[] {
  return list.split(",").flatMap((range) => {
    if (range === "ph") return [];
    const [first, last = first] = range.split("-").map((day) => DAYS.indexOf(day));
    return EVERY_DAY.slice(0, ((last! - first! + 7) % 7) + 1).map((step) => (first! + step) % 7);
  });
}

function readSpan(text: string): Span | null {
  const [opens, closes] = text.split("-").map((time) => {
    const [hour, minute = "00"] = time.split(/[:.]/);
    return `${hour!.padStart(2, "0")}:${minute}`;
  }) as [string, string];
  const isTime = (time: string) => /^(([01]\d|2[0-3]):[0-5]\d|24:00)$/.test(time);
  // "9-5" is as likely to mean the afternoon as the next dawn.
  const isAmbiguous = closes < opens && /-\d$|-1[0-2]$/.test(text);
  if (!isTime(opens) || !isTime(closes) || isAmbiguous) return null;
  return { opens, closes: closes === "00:00" ? "24:00" : closes };
}

/** As text that sorts: a closing past midnight comes after any time of the day itself. */
const endOf = ({ opens, closes }: Span): string => (closes <= opens ? `next ${closes}` : closes);

/** In order, with spans that overlap or touch as one. */
function joinSpans(spans: readonly Span[]): Span[] {
  const joined: Span[] = [];
  for (const span of [...spans].sort((a, b) => a.opens.localeCompare(b.opens))) {
    const last = joined.at(-1);
    if (!last || span.opens > endOf(last)) joined.push({ ...span });
    else if (endOf(span) >= `next ${last.opens}`) return [WHOLE_DAY];
    else if (endOf(span) > endOf(last)) last.closes = span.closes;
  }
  return joined;
}

/** A night that runs on into a span of the next morning takes it in, or ends where a long one begins. */
function joinNights(week: Week): Week {
  week.forEach((spans, day) => {
    const [night, morning] = [week.at(day - 1)!.at(-1), spans[0]];
    if (!night || !morning || endOf(night) <= `next ${morning.opens}`) return;
    if (endOf(morning) >= night.opens) night.closes = morning.opens.replace("00:00", "24:00");
    else night.closes = [night.closes, spans.shift()!.closes].sort()[1]!;
  });
  return week;
}

/** Reads weekdays and times in OpenStreetMap's notation. Null for seasons, open ends or prose. */
export function readHours(text: string): Week | null {
  const tidied = text.toLowerCase().replace(/[–—]/g, "-").replace(/\s+/g, "").replace(/;$/, "");
  if (tidied === "24/7") return DAYS.map(() => [WHOLE_DAY]);

  const week: Week = DAYS.map(() => []);
  for (const group of tidied.split(";")) {
    for (const [index, rule] of group
      .replace(/(\d|off|closed),(?=[a-z])/g, "$1|")
      .split("|")
      .entries()) {
      const [, dayList, times] = RULE.exec(rule) ?? [];
      if (!times) return null;
      const days = dayList ? readDays(dayList) : EVERY_DAY;
      const spans = /^\d/.test(times) ? times.split(",").map(readSpan) : [];
      if (days.length === 0 || !spans.every((span) => span !== null)) return null;
      // A rule after a semicolon replaces its days' hours, and one after a comma adds to them.
      const adds = index > 0 && spans.length > 0;
      for (const day of new Set(days)) week[day] = adds ? [...week[day]!, ...spans] : spans;
    }
  }
  return week.some((spans) => spans.length > 0) ? joinNights(week.map(joinSpans)) : null;
}

const WORDS = {
  en: {
    days: ["Mon", "Tue", "Wed", "Thu", "Fri", "Sat", "Sun"],
    everyDay: "Every day",
    wholeDay: "24 hours",
  },
  tr: {
    days: ["Pzt", "Sal", "Çar", "Per", "Cum", "Cmt", "Paz"],
    everyDay: "Her gün",
    wholeDay: "24 saat",
  },
} satisfies Record<Language, unknown>;

function wordWeek(week: Week, language: Language): string[] {
  const { days, everyDay, wholeDay } = WORDS[language];
  const wordSpan = ({ opens, closes }: Span) =>
    opens === WHOLE_DAY.opens && closes === WHOLE_DAY.closes ? wholeDay : `${opens}–${closes}`;
  const times = week.map((spans) => spans.map(wordSpan).join(", "));
  if (new Set(times).size === 1) return [`${everyDay} ${times[0]}`];

  // A run of like days may go on over the weekend, as in Sun–Thu.
  const firsts = EVERY_DAY.filter((day) => times[day] !== times.at(day - 1));
  const lines = firsts.map((first, index) => {
    const last = (firsts[(index + 1) % firsts.length]! + 6) % 7;
    const run = first === last ? days[first] : `${days[first]}–${days[last]}`;
    return times[first] && `${run} ${times[first]}`;
  });
  const mondayFirst = firsts[0] === 0 ? lines : [lines.at(-1), ...lines.slice(0, -1)];
  return mondayFirst.filter((line): line is string => Boolean(line));
}

/**
 * A line for each run of like days, such as "Every day 12:00–01:00", or else the text as it is.
 * Never whether a venue is open now: the hours are too often out of date to promise that.
 */
export function hoursInWords(text: string, language: Language): string[] {
  const week = readHours(text);
  return week ? wordWeek(week, language) : [text];
}
