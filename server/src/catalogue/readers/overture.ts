import { asArray, asObject, type Feature } from "./json-features";

/** Overture's map and GDAL write a nested value as JSON text. */
function nested(value: unknown): unknown {
  try {
    return typeof value === "string" ? JSON.parse(value) : value;
  } catch {
    return undefined;
  }
}

const isOverture = (properties: Feature["properties"]): boolean =>
  !("name" in properties) &&
  ["names", "sources", "confidence", "categories", "taxonomy"].filter((key) => key in properties)
    .length > 1;

const KITCHEN = /^(?!bar_).+_restaurant$/;
/** Those who supply restaurants often call themselves one. */
const TRADE = /wholesale|(?:management|professional)_services|advertising|real_estate/;

const texts = (list: unknown): string[] => asArray(list).filter((item) => typeof item === "string");

/** Owners choose their own categories, and the further ones show when the first is a loose fit. */
function mainCategory({
  hierarchy,
  primary,
  alternates,
  alternate,
}: Record<string, unknown>): unknown {
  const others = texts(alternates ?? alternate);
  const isLoose = (primary === "bar" || primary === "restaurant") && KITCHEN.test(others[0] ?? "");
  const main = isLoose ? others[0] : texts(hierarchy).join(" > ") || primary;
  return others.find((other) => TRADE.test(other)) ?? main;
}

/** An Overture place's values under the headings of a sheet. Any other feature's stay as they are. */
export function flatProperties({ id, properties }: Feature): Feature["properties"] {
  if (!isOverture(properties)) return properties;
  const { confidence, operating_status } = properties;
  const object = (key: string) => asObject(nested(properties[key]));
  const first = (key: string) => asArray(nested(properties[key]))[0];
  const ownId = properties.id ?? id;
  return {
    source_id: typeof ownId === "string" ? `overture:${ownId}` : undefined,
    name: object("names").primary,
    overture_category:
      mainCategory(object("taxonomy")) || mainCategory(object("categories")) || "unknown",
    address: asObject(first("addresses")).freeform,
    website: first("websites"),
    confidence,
    operating_status,
  };
}
