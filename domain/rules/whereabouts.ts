import type { Point } from "./geo";
import type { Language } from "./languages";
import { foldName } from "./names";

export interface Whereabouts {
  address: string | null;
  branch: string | null;
  neighbourhood: string | null;
  near_neighbourhood: string | null;
  district: string;
}

const NEAR: Record<Language, (neighbourhood: string) => string> = {
  en: (neighbourhood) => `near ${neighbourhood}`,
  tr: (neighbourhood) => `${neighbourhood} civarı`,
};

/** What is known below the district, most telling first. No name is said twice. */
function landmarksOf(venue: Whereabouts, language: Language): string[] {
  const said = new Set(["", foldName(venue.district)]);
  const isNew = (name: string | null): name is string => {
    const folded = foldName(name ?? "");
    return !said.has(folded) && Boolean(said.add(folded));
  };
  const known = [venue.address, venue.branch, venue.neighbourhood].filter(isNew);
  const near = venue.neighbourhood ? null : venue.near_neighbourhood;
  return isNew(near) ? [...known, NEAR[language](near)] : known;
}

/** For rows and duels: "Moda Caddesi 42 · Kadıköy", "near Caferağa · Kadıköy", or "Kadıköy". */
export function shortWhereabouts(venue: Whereabouts, language: Language): string {
  return [landmarksOf(venue, language)[0], venue.district].filter(Boolean).join(" · ");
}

/** For where the district has a line of its own: "Moda Caddesi 42 · Caferağa", or "". */
export function whereaboutsInDistrict(venue: Whereabouts, language: Language): string {
  return landmarksOf(venue, language).join(" · ");
}

/** All that is known: "Moda Caddesi 42, Caferağa, Kadıköy". */
export function longWhereabouts(venue: Whereabouts, language: Language): string {
  return [...landmarksOf(venue, language), venue.district].filter(Boolean).join(", ");
}

/** For a browser. The phone app hands the place to the device's own map app. */
export const directionsUrl = ({ lat, lng }: Point): string =>
  `https://www.openstreetmap.org/directions?to=${lat},${lng}`;
