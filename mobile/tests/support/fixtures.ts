import { randomUUID } from "node:crypto";

export const CITIES = [
  ["istanbul", "İstanbul", "live", 41.01, 28.98],
  ["izmir", "İzmir", "live", 38.42, 27.14],
  ["antalya", "Antalya", "soon", 36.89, 30.71],
].map(([slug, name, status, center_lat, center_lng]) => ({
  id: randomUUID(),
  slug,
  name,
  status,
  center_lat,
  center_lng,
}));

export const CATEGORIES = [
  ["burger", "Burger", "Burger", "#C2410C"],
  ["breakfast", "Breakfast", "Kahvaltı", "#B7791F"],
  ["meyhane", "Meyhane", "Meyhane", "#1E5FA8"],
].map(([slug, name_en, name_tr, color], sort) => ({
  id: randomUUID(),
  slug,
  name_en,
  name_tr,
  description_en: `About ${name_en}.`,
  description_tr: `${name_tr} hakkında.`,
  color,
  words: [slug, name_tr],
  sort,
}));

export function aVenue(fields = {}) {
  return {
    id: randomUUID(),
    name: "Kordon Meze",
    city: "izmir",
    category: "meyhane",
    district: "Alsancak",
    address: null,
    neighbourhood: null,
    near_neighbourhood: null,
    branch: null,
    opening_hours: null,
    website: null,
    tags: [],
    lat: 38.43,
    lng: 27.14,
    photo_urls: [],
    ranks: { trend: null, all_time: null },
    likes: 0,
    skips: 0,
    status: "active",
    from_osm: false,
    from_overture: false,
    from_foursquare: false,
    ...fields,
  };
}

/** "Venue 1" and on, burgers and meyhanes in turn. */
export function someVenues(count, fields = {}) {
  return Array.from({ length: count }, (_, index) =>
    aVenue({ name: `Venue ${index + 1}`, category: index % 2 ? "meyhane" : "burger", ...fields })
  );
}
