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
