import { randomUUID } from "node:crypto";
import { randomToken } from "../../../secrets";
import type { Queries } from "../../database";
import { FIRST_CATEGORIES } from "./categories";

const CITIES = [
  { slug: "istanbul", name: "İstanbul", center_lat: 41.0082, center_lng: 28.9784 },
  { slug: "ankara", name: "Ankara", center_lat: 39.9208, center_lng: 32.8541 },
  { slug: "izmir", name: "İzmir", center_lat: 38.4237, center_lng: 27.1428 },
  { slug: "alacati", name: "Alaçatı", center_lat: 38.2822, center_lng: 26.3745 },
  { slug: "bodrum", name: "Bodrum", center_lat: 37.0344, center_lng: 27.4305 },
];

const BADGES = [
  { id: "first_checkin", title: "First check-in", rule: "Check in at a venue" },
  { id: "ten_duels", title: "Duellist", rule: "Decide 10 duels" },
  { id: "five_categories", title: "Broad taste", rule: "Like venues in 5 categories" },
  { id: "first_suggestion", title: "Scout", rule: "Have a suggestion accepted" },
];

export async function addStartingRows(db: Queries): Promise<void> {
  await db
    .insertInto("meta")
    .values({ database_id: randomUUID(), secret: randomToken() })
    .execute();
  await db.insertInto("badges").values(BADGES).execute();
  await db
    .insertInto("cities")
    .values(CITIES.map((city) => ({ ...city, id: randomUUID(), status: "live" })))
    .execute();
  await db
    .insertInto("categories")
    .values(
      FIRST_CATEGORIES.map((category, sort) => ({
        ...category,
        id: randomUUID(),
        words: JSON.stringify(category.words),
        sort,
      }))
    )
    .execute();
}
