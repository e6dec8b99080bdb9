import { foldName } from "@pulse/domain/rules/names";
import type { Fields } from "../rows/fields";

// OpenStreetMap's kinds of places to eat or drink, each with the word that places it.

const SHOPS = new Map([
  ["pastry", "pastane"],
  ["confectionery", "tatlı"],
  ["chocolate", "chocolate"],
  ["icecream", "ice cream"],
  ["bakery", "bakery"],
]);
const AMENITIES = new Map([
  ["cafe", "cafe"],
  ["bar", "bar"],
  ["pub", "pub"],
  ["biergarten", "beer"],
  ["icecream", "ice cream"],
]);
/** These say that meals are served, and not which. */
const EATERIES = new Map([
  ["restaurant", "restaurant"],
  ["foodcourt", "restaurant"],
  ["fastfood", "büfe"],
]);
/** A café that also sells these is still a café. */
const SIDELINES = new Set(["coffee", "tea", "deli", "yes"]);

export interface FoodKinds {
  isFood: boolean;
  /** The word for a café, a pub or another kind that is a category. */
  premises: string | undefined;
  /** The word for a restaurant of which nothing more is known. */
  eatery: string | undefined;
  /** It is also, or only, something else: a bank, a filling station, a bookshop. */
  isOther: boolean;
}

const values = (tag = ""): string[] => tag.split(/[;,]/).map(foldName).filter(Boolean);

export function foodKinds({ amenity, shop }: Pick<Fields, "amenity" | "shop">): FoodKinds {
  const [amenities, shops] = [values(amenity), values(shop)];
  const premises = [
    ...shops.map((value) => SHOPS.get(value)),
    ...amenities.map((value) => AMENITIES.get(value)),
  ].find(Boolean);
  const eatery = amenities.map((value) => EATERIES.get(value)).find(Boolean);
  const isFood = Boolean(premises ?? eatery);
  const isOther =
    amenities.some((value) => !AMENITIES.has(value) && !EATERIES.has(value)) ||
    shops.some((value) => !SHOPS.has(value) && !(isFood && SIDELINES.has(value)));
  return { isFood, premises, eatery, isOther };
}
