import type { Language } from "./languages";

/** The few facts that help a person recognise a venue or choose it, most telling first. */
export const VENUE_TAGS = [
  "turkish_coffee",
  "tea",
  "hookah",
  "live_music",
  "breakfast",
  "vegan",
  "vegetarian",
  "terrace",
  "outdoor_seating",
  "wifi",
  "takeaway",
  "wheelchair",
] as const;

export type VenueTag = (typeof VENUE_TAGS)[number];

/** What the app shows, and search finds. */
export const TAG_NAMES: Record<Language, Record<VenueTag, string>> = {
  en: {
    turkish_coffee: "Turkish coffee",
    tea: "Tea",
    hookah: "Hookah",
    live_music: "Live music",
    breakfast: "Breakfast",
    vegan: "Vegan",
    vegetarian: "Vegetarian",
    terrace: "Terrace",
    outdoor_seating: "Tables outside",
    wifi: "Wi-Fi",
    takeaway: "Takeaway",
    wheelchair: "Wheelchair access",
  },
  tr: {
    turkish_coffee: "Türk kahvesi",
    tea: "Çay",
    hookah: "Nargile",
    live_music: "Canlı müzik",
    breakfast: "Kahvaltı",
    vegan: "Vegan",
    vegetarian: "Vejetaryen",
    terrace: "Teras",
    outdoor_seating: "Dışarıda masa",
    wifi: "Wi-Fi",
    takeaway: "Gel al",
    wheelchair: "Engelli erişimi",
  },
};
