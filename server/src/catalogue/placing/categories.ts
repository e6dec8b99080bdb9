import { foldName, foldWords } from "@pulse/domain/rules/names";
import type { Category } from "@pulse/domain/schemas/categories";
import type { Fields } from "../rows/fields";
import { findChain } from "./chains";
import { foodKinds, type FoodKinds } from "./kinds";
import * as known from "./known-words";
import { Lexicon, type Mention } from "./lexicon";

export interface PlacingCategory extends Pick<Category, "slug" | "name_tr" | "name_en" | "words"> {
  key: number;
}
export interface Placed {
  category: PlacingCategory;
  /** Nothing said more than that it serves meals. */
  isGuess: boolean;
}
export type Refused = "unknown_category" | "not_food" | "not_public" | "no_own_name";

type Meaning = PlacingCategory | "business" | "shop" | "club" | "not_public" | "nothing";
type Sign = Mention<PlacingCategory>;

/** What joins the items of a list on a shop sign. */
const LIST_JOINS = /[&,+/|]|\s(?:ve|and|[-–])\s/i;
/** A longer list is a menu, and says little about what the place is. */
const MAX_TELLING_CUISINES = 3;
/** "customers" and "visitors" are not among them: any café is for those. */
const CLOSED_TO_PUBLIC = /^(?:private|no|staff|employees|members|students|military|permit)$/i;
const CANTEEN_OR_LOUNGE = /^(?:cafeteria|canteen|lounge)$/i;

export const namesOf = ({ slug, name_tr, name_en }: PlacingCategory): string[] => [
  slug,
  name_tr,
  name_en,
];
const isSign = (mention: Mention<Meaning>): mention is Sign => typeof mention.meaning === "object";
const vagueness = ({ stem }: Sign): number => known.VAGUE_WORDS.indexOf(stem);
const isVague = (sign: Sign): boolean => vagueness(sign) >= 0;
const isPremises = ({ stem }: Sign): boolean => known.PREMISES_WORDS.has(stem);
const isOrigin = ({ stem }: Sign): boolean => known.ORIGIN_WORDS.has(stem);
const isDish = (sign: Sign): boolean => !isVague(sign) && !isPremises(sign) && !isOrigin(sign);

function theOnly(signs: Sign[]): Sign | undefined {
  return new Set(signs.map(({ meaning }) => meaning)).size === 1 ? signs[0] : undefined;
}

/** A sign lists its main trade first (Kebap & Künefe), but a compound ends in it (Balıkçı Kahvesi). */
function mainDish(parts: Sign[][]): Sign | undefined {
  const dishes = parts.map((signs) => signs.filter(isDish)).find((signs) => signs.length > 0);
  return dishes?.findLast(({ isHead }) => isHead) ?? dishes?.[0];
}

const asInRestaurant = (text: string): string =>
  known.IN_A_RESTAURANT.reduce((read, [written, meant]) => read.replace(written, meant), text);

/** Places venues among the given categories, by their words alone. */
export class CategoryPlacer {
  private readonly lexicon: Lexicon<Meaning>;

  constructor(categories: readonly PlacingCategory[]) {
    const each = (words: string[], meaning: Meaning) =>
      words.map((word) => [word, meaning] as const);
    this.lexicon = new Lexicon([
      ...each(known.FALSE_FRIENDS, "nothing"),
      ...each(known.OTHER_BUSINESSES, "business"),
      ...each(known.SHOPS, "shop"),
      ...each(known.CLUBS, "club"),
      ...each(known.NOT_PUBLIC, "not_public"),
      ...categories.flatMap((category) => each(category.words, category)),
      // Last, so that a new category named Simit takes the word from the bakeries.
      ...categories.flatMap((category) => each(namesOf(category), category)),
    ]);
  }

  /** Nothing when no sign tells the category, or that this is a place to eat or drink at all. */
  place(fields: Fields): Placed | Refused | undefined {
    const stated = fields.category ? this.stated(fields.category) : undefined;
    if (fields.category && !stated) return "unknown_category";
    // "Restoran" is what people write for anything, so the name may still tell better.
    if (stated && stated.meaning.slug !== "restaurant") {
      return { category: stated.meaning, isGuess: false };
    }

    const kinds = foodKinds(fields);
    const read = kinds.eatery === "restaurant" && !kinds.premises ? asInRestaurant : String;
    const chain = findChain(fields.name ?? "");
    const name = read(chain?.rest ?? fields.name ?? "");
    const mentions = name.split(LIST_JOINS).map((part) => this.lexicon.mentions(part));
    const parts = mentions.map((part) => part.filter(isSign));
    const ofChain = chain && (this.signOf(chain.name) ?? this.signOf(chain.word));

    const refused = stated ? undefined : this.refusal(fields, kinds, mentions.flat(), ofChain);
    if (refused) return refused;
    const served = this.served(read(fields.cuisine ?? ""));
    const sign = mainDish(parts) ?? ofChain ?? this.byPremises(parts.flat(), served, kinds, stated);
    if (!sign) return undefined;
    const isGuess = known.GUESSES.has(sign.stem) && sign !== stated && sign !== ofChain;
    return { category: sign.meaning, isGuess };
  }

  /** The name is a trade as anyone would call it (Çay Ocağı), or only such as "Cafe & Restaurant". */
  isCategoryWord(name: string): boolean {
    const whole = this.signOf(name);
    if (whole) return whole.isCommon && !isOrigin(whole);
    const isFiller = (word: string): boolean => known.VAGUE_WORDS.includes(word) || word === "ve";
    return known.NAMELESS.has(foldName(name)) || foldWords(name).every(isFiller);
  }

  /** The folded words of a name that are no category's, alone or with a neighbour (Kebap Salonu). */
  ownWords(name: string): string[] {
    return foldWords(name).filter((word, at, words) => {
      const phrases = [word, (words[at - 1] ?? "") + word, word + (words[at + 1] ?? "")];
      return !phrases.some((phrase) => this.signOf(phrase));
    });
  }

  private signOf(word = ""): Sign | undefined {
    const mention = this.lexicon.whole(word);
    return mention && isSign(mention) ? mention : undefined;
  }

  private stated(text: string): Sign | undefined {
    const mentions = this.lexicon.mentions(text);
    const signs = mentions.filter(isSign);
    if (signs.length < mentions.length) return undefined;
    const telling = [isDish, isPremises, isOrigin].map((test) => signs.filter(test));
    const isBare =
      signs.length === foldWords(text).length || signs[0]?.meaning.slug !== "restaurant";
    return (
      this.signOf(text) ??
      theOnly(telling.find((some) => some.length > 0) ?? (isBare ? signs.slice(0, 1) : []))
    );
  }

  private refusal(
    { name = "", amenity = "", access = "", service = "" }: Fields,
    kinds: FoodKinds,
    inName: Mention<Meaning>[],
    ofChain: Sign | undefined
  ): Refused | undefined {
    const says = (meaning: Meaning): boolean =>
      inName.some((mention) => mention.meaning === meaning && !mention.isJoined);
    const isCanteen = [amenity, service].some((tag) => CANTEEN_OR_LOUNGE.test(tag));
    if (isCanteen || CLOSED_TO_PUBLIC.test(access) || says("not_public")) return "not_public";
    if (says("business") || (kinds.isOther && !kinds.isFood)) return "not_food";
    if (ofChain) return undefined;

    const signs = inName.filter(isSign);
    const isCafeByTagAlone = kinds.isOther && kinds.premises === "cafe" && !kinds.eatery;
    if ((says("club") || isCafeByTagAlone) && signs.length === 0) return "not_food";
    const isMoreThanCafe = (sign: Sign): boolean => !isVague(sign) || sign.meaning.slug !== "cafe";
    if (says("shop") && !signs.some(isMoreThanCafe)) return "not_food";
    return this.isCategoryWord(name) ? "no_own_name" : undefined;
  }

  private served(cuisine: string): Sign[] {
    const values = cuisine.split(/[;,]/);
    if (values.length > MAX_TELLING_CUISINES) return [];
    const signs = values.flatMap((value) => this.lexicon.mentions(value).filter(isSign));
    return /\bturkish\b/i.test(cuisine) ? signs.filter((sign) => !isOrigin(sign)) : signs;
  }

  /** For a name without a dish: its kind of premises, weighed against the tags. */
  private byPremises(inName: Sign[], served: Sign[], kinds: FoodKinds, stated: Sign | undefined) {
    const tagged = stated ? undefined : this.signOf(kinds.premises);
    const vague = inName.filter(isVague).sort((a, b) => vagueness(a) - vagueness(b));
    const agreed = vague.some(({ meaning }) => meaning === tagged?.meaning) ? tagged : undefined;
    const told =
      inName.find(isPremises) ?? agreed ?? theOnly(served.filter((sign) => !isOrigin(sign)));
    if (told) return told;
    // A pub's or a pastry shop's tag is not vague, and so no word goes before it.
    if (tagged) return vague.find((sign) => vagueness(sign) < vagueness(tagged)) ?? tagged;
    return [...inName, ...served].find(isOrigin) ?? stated ?? vague[0] ?? this.signOf(kinds.eatery);
  }
}
