import { foldName, foldWords } from "@pulse/domain/rules/names";
import type { Category } from "@pulse/domain/schemas/categories";
import type { Fields } from "../rows/fields";
import * as known from "./known-words";
import { Lexicon, type Mention } from "./lexicon";

export interface PlacingCategory extends Pick<Category, "slug" | "name_tr" | "name_en" | "words"> {
  key: number;
}
export type Signs = Pick<Fields, "name" | "category" | "amenity" | "shop" | "cuisine" | "disused">;
export type Unplaced = "unknown_category" | "not_food" | "unplaced";

type Meaning = PlacingCategory | "restaurant" | "other_trade" | "business" | "doubtful" | "nothing";
type Sign = Mention<Meaning>;

/** What joins the items of a list on a shop sign. */
const LIST_JOINS = /[&,+/|]|\s(?:ve|and|[-–])\s/i;

/** A longer list is a menu, and says little about what the place is. */
const MAX_TELLING_CUISINES = 3;

const isCategory = (meaning: Meaning | undefined): meaning is PlacingCategory =>
  typeof meaning === "object";
const namesOf = ({ slug, name_tr, name_en }: PlacingCategory): string[] => [slug, name_tr, name_en];
const isTrade = ({ meaning }: Sign): boolean => isCategory(meaning) || meaning === "other_trade";
const isDish = (sign: Sign): boolean =>
  isTrade(sign) && !known.PREMISES_WORDS.has(sign.stem) && !known.VAGUE_WORDS.has(sign.stem);
const tagValues = (tag = ""): string[] => tag.split(/[;,]/).map(foldName).filter(Boolean);

function theOnly(signs: Sign[]): Meaning | undefined {
  const meanings = new Set(signs.map(({ meaning }) => meaning));
  return meanings.size === 1 ? signs[0]?.meaning : undefined;
}

/** A sign lists its main trade first (Kebap & Künefe), but a compound ends in it (Balıkçı Kahvesi). */
function mainDish(parts: Sign[][]): Meaning | undefined {
  const dishes = parts.map((signs) => signs.filter(isDish)).find((signs) => signs.length > 0);
  return (dishes?.findLast(({ isHead }) => isHead) ?? dishes?.[0])?.meaning;
}

/** Places venues among the given categories, by their words alone. */
export class CategoryPlacer {
  private readonly lexicon: Lexicon<Meaning>;
  private readonly byName: Map<string, PlacingCategory>;
  private readonly chains = new Map(
    Object.entries(known.CHAINS).flatMap(([word, names]) =>
      names.map((name) => [foldName(name), word] as const)
    )
  );

  constructor(categories: readonly PlacingCategory[]) {
    const each = (words: string[], meaning: Meaning) =>
      words.map((word) => [word, meaning] as const);
    this.lexicon = new Lexicon([
      ...each(known.FALSE_FRIENDS, "nothing"),
      ...each(known.RESTAURANT_WORDS, "restaurant"),
      ...each(known.OTHER_TRADES, "other_trade"),
      ...each(known.OTHER_BUSINESSES, "business"),
      ...each(known.DOUBTFUL_BUSINESSES, "doubtful"),
      ...categories.flatMap((category) => each(category.words, category)),
      // Last, so that a new category named Börek takes the word from breakfast.
      ...categories.flatMap((category) => each(namesOf(category), category)),
    ]);
    this.byName = new Map(
      categories.flatMap((category) => namesOf(category).map((name) => [foldName(name), category]))
    );
  }

  place(signs: Signs): PlacingCategory | Unplaced {
    const stated = signs.category ? this.stated(signs.category) : undefined;
    if (stated) return stated;

    const tagWords = this.tagWords(signs);
    const parts = (signs.name ?? "").split(LIST_JOINS).map((part) => this.lexicon.mentions(part));
    const inName = parts.flat().filter((sign) => isTrade(sign) || !sign.isJoined);
    const says = (meaning: Meaning): boolean => inName.some((sign) => sign.meaning === meaning);
    if (!tagWords || says("business")) return "not_food";
    if (says("doubtful") && !inName.some(isTrade)) return "not_food";

    const meaning =
      mainDish(parts) ??
      this.chain(signs.name ?? "") ??
      this.byPremises(inName, this.meaningOf(tagWords), signs.cuisine ?? "");
    return isCategory(meaning) ? meaning : "unplaced";
  }

  /** Nothing when the column only says "restaurant", which leaves it to the name. */
  private stated(text: string): PlacingCategory | "unknown_category" | undefined {
    const named = this.byName.get(foldName(text));
    if (named) return named;
    const signs = this.lexicon.mentions(text);
    if (signs[0]?.meaning === "restaurant" && signs[0].stem === foldName(text)) return undefined;
    const telling = signs.filter(({ meaning }) => meaning !== "restaurant");
    const isPlain = telling.every(isTrade) && telling.some(isDish);
    const meaning = theOnly(isPlain ? telling.filter(isDish) : telling);
    return isCategory(meaning) ? meaning : "unknown_category";
  }

  /** The words for the tagged kind of place, or nothing when it is no place to eat or drink. */
  private tagWords({ amenity, shop, disused }: Signs): string[] | undefined {
    const kinds = [
      ...tagValues(shop).map((value) => known.FOOD_SHOPS.get(value)),
      ...tagValues(amenity).map((value) => known.FOOD_AMENITIES.get(value)),
    ];
    const words = kinds.filter((word) => word !== undefined);
    return words.length === 0 && (kinds.length > 0 || disused) ? undefined : words;
  }

  private meaningOf(words: string[]): Meaning | undefined {
    return words.flatMap((word) => this.lexicon.mentions(word))[0]?.meaning;
  }

  /** A branch puts its district after the chain's name. */
  private chain(name: string): Meaning | undefined {
    let start = "";
    for (const word of foldWords(name)) {
      const trade = this.chains.get((start += word));
      if (trade) return this.meaningOf([trade]) ?? "other_trade";
    }
    return undefined;
  }

  /** For a name without a dish: its kind of premises, weighed against the tags. */
  private byPremises(inName: Sign[], tagged: Meaning | undefined, cuisine: string) {
    const premises = inName.filter(isTrade);
    if (premises.some(({ meaning }) => meaning === tagged)) return tagged;

    const cuisines = cuisine.split(/[;,]/);
    const served = theOnly(
      cuisines.flatMap((value) => this.lexicon.mentions(value).filter(isTrade))
    );
    if (served && cuisines.length <= MAX_TELLING_CUISINES) return served;

    const named = premises.find(({ stem }) => !known.VAGUE_WORDS.has(stem));
    // "Restaurant & Bar" is a restaurant of unknown kind, whatever else it offers.
    if (inName.some(({ meaning }) => meaning === "restaurant")) return undefined;
    return named?.meaning ?? tagged ?? premises[0]?.meaning;
  }
}
