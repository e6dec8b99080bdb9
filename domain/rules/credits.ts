import type { Language } from "./languages";

/** A venue's marks for the maps that its data came from. */
export const CREDITS = ["from_osm", "from_overture", "from_foursquare"] as const;
export type Credit = (typeof CREDITS)[number];
export type Credited = Partial<Record<Credit, boolean>>;

const OWNERS = { from_overture: "Overture Maps", from_foursquare: "Foursquare" };
const WORDS = {
  en: { data: "Data", from_osm: "OpenStreetMap contributors", ...OWNERS },
  tr: { data: "Veriler", from_osm: "OpenStreetMap katkıcıları", ...OWNERS },
} satisfies Record<Language, unknown>;

/** What must stand wherever these venues show. Null if none of them came from a map. */
export function creditLine(venues: readonly Credited[], language: Language): string | null {
  const words = WORDS[language];
  const owed = CREDITS.filter((credit) => venues.some((venue) => venue[credit]));
  if (owed.length === 0) return null;
  return `${words.data} © ${owed.map((credit) => words[credit]).join(", ")}`;
}
