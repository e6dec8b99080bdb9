import type { Language } from "./index";

const LOCALES = { en: "en-GB", tr: "tr-TR" } as const;

export function formatNumber(value: number, language: Language, decimals = 0): string {
  return value.toLocaleString(LOCALES[language], {
    minimumFractionDigits: decimals,
    maximumFractionDigits: decimals,
  });
}

/** "+1.5" or "−0.3", with a true minus sign. */
export function formatSigned(value: number, language: Language, decimals = 1): string {
  const sign = value === 0 ? "" : value < 0 ? "−" : "+";
  return sign + formatNumber(Math.abs(value), language, decimals);
}

export function formatDistance(metres: number, language: Language): string {
  if (Math.round(metres) < 1000) return `${formatNumber(metres, language)} m`;
  return `${formatNumber(metres / 1000, language, metres < 10_000 ? 1 : 0)} km`;
}

/** "14:15" for today, "5 Jan, 14:15" for any other day. */
export function formatMoment(time: number | string, language: Language, now = Date.now()): string {
  const moment = new Date(time);
  const isToday = moment.toDateString() === new Date(now).toDateString();
  return moment.toLocaleString(LOCALES[language], {
    ...(isToday ? {} : { day: "numeric", month: "short" }),
    hour: "2-digit",
    minute: "2-digit",
  });
}

/** Follows the language, so that "İzmir" becomes "İZMİR" in Turkish. */
export function upperCase(text: string, language: Language): string {
  return text.toLocaleUpperCase(LOCALES[language]);
}
