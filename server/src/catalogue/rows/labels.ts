// Overture's and Foursquare's categories, put as the tags that OpenStreetMap would give the place.
import { foldWords } from "@pulse/domain/rules/names";
import type { Fields } from "./fields";

type Tags = Pick<Fields, "amenity" | "shop" | "cuisine">;

/** Each takes whole folded labels, and the first to fit decides. Null rules the place out. */
const KINDS: readonly [labels: string, tags: Tags | null][] = [
  [
    `(internet|gaming) cafe, airport lounge, cafeteria, canteen, food court, night market, distillery,
     vineyard, (oxygen|cigar) bar, (bar )?tabac, deli(catessen)?`,
    null,
  ],
  ["hookah bar", { amenity: "cafe", cuisine: "hookah" }],
  ["tea room", { amenity: "cafe", cuisine: "tea" }],
  [
    `(.* )?cafe, coffee (shop|roastery), turkish coffeehouse, bubble tea( shop)?, smoothie shop,
     (.*juice|kombucha|milk|milkshake) bar`,
    { amenity: "cafe" },
  ],
  [
    `desserts, donuts, gelato, macarons, chocolatier, candy store, creperie, (ice cream|frozen yogh?urt).*,
     (dessert|donut|cupcake|gelato|pie|shaved ice|.* cakes?) shop`,
    { shop: "pastry" },
  ],
  ["bakery, bagel shop, pretzels", { shop: "bakery" }],
  ["(irish |gastro)?pub, (beer|wine|sports|dive) bar, beer garden, brewery", { amenity: "pub" }],
  ["tapas bar, poke", { amenity: "restaurant", cuisine: "international" }],
  ["(?!salad)(.* )?bar, speakeasy, lounge", { amenity: "bar" }],
  ["breakfast.*, pancake house", { amenity: "restaurant", cuisine: "breakfast" }],
  ["turkish home cooking restaurant", { amenity: "restaurant", cuisine: "ev yemekleri" }],
  ["kofta restaurant", { amenity: "restaurant", cuisine: "köfte" }],
  ["doner kebab", { amenity: "restaurant", cuisine: "kebab" }],
  [
    "food (stand|truck.*), street vendor, snack place, sandwich (shop|spot), kumru restaurant, friterie",
    { amenity: "fast_food", cuisine: "street food" },
  ],
  ["fast food restaurant", { amenity: "fast_food" }],
  ["steakhouse", { amenity: "restaurant", cuisine: "steak" }],
  [
    `restaurant, bistro, brasserie, diner, salad bar, soul food, supper club, casual eatery,
     (eat|food) and drink, dining and drinking,
     (turkish|kurdish|mediterranean|middle eastern|bar and grill|barbecue|buffet|meat|salad) restaurant,
     (.*chicken.*|.* foods?|veg.*|halal|gluten free|theme|pop up|haute cuisine|molecular.*) restaurant`,
    { amenity: "restaurant" },
  ],
];
const PATTERNS = KINDS.map(
  ([labels, tags]) => [new RegExp(`^(?:${labels.split(/,\s+/).join("|")})$`), tags] as const
);
const FOOD_ROOT = /^(?:(?:eat|food) and drink|dining and drinking)$/;

function tagsOfLabel(label: string): Tags | null | undefined {
  const known = PATTERNS.find(([pattern]) => pattern.test(label));
  if (known) return known[1];
  // Any other restaurant is named for a dish, which placing knows and prefers, or else for a country.
  const kitchen = /^(.+) restaurant$/.exec(label)?.[1];
  return kitchen ? { amenity: "restaurant", cuisine: `${kitchen};international` } : undefined;
}

/** Of "Dining and Drinking > Restaurant > Pide Place", the last label that is known. */
function tagsOfPath(path: string): Tags | undefined {
  const labels = path.split(">").map((label) => foldWords(label).join(" "));
  if (labels.length > 1 && !FOOD_ROOT.test(labels[0]!)) return undefined;
  const known = labels.map(tagsOfLabel);
  const tags = known.findLast((one) => one !== undefined);
  if (!tags) return undefined;
  return known.at(-1) ? tags : { cuisine: labels.at(-1), ...tags };
}

/** Exporters write a list in many ways, some without quotes, although this label has commas. */
const pathsOf = (list: string): string[] =>
  list
    .replaceAll(/Cafe, Coffee, and Tea House/gi, "Cafe")
    .split(/[[\]{}'",;|]/)
    .filter((path) => path.trim());

/** The row with tags in place of its labels. Nothing if they say that it is no place to eat or drink. */
export function withLabelsAsTags({ labels, ...fields }: Fields): Fields | undefined {
  if (labels === undefined && !fields.foursquareId) return fields;
  const paths = pathsOf(labels ?? "");
  const [main, ...others] = paths.map(tagsOfPath);
  if (main) {
    const closer = others.find((tags) => tags?.cuisine && tags.amenity === main.amenity);
    return { ...closer, ...main, ...fields };
  }
  // A bookshop that is also a café is left to its name. Hotels are often named like one.
  const isSideline = others.some(Boolean) && !/lodging/i.test(paths[0]!);
  return fields.category || isSideline ? fields : undefined;
}
