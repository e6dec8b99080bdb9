import { foldName, foldWords } from "@pulse/domain/rules/names";
import { Namesakes, type NamedPoint } from "@pulse/domain/rules/namesakes";
import leven from "leven";
import type { CategoryPlacer } from "./placing/categories";

/** One map adds these to a name, and the next leaves them out. */
const VAGUEST = new Set("cafe kafe caffe coffee restoran restaurant ve and the".split(" "));
/** A respelling may change one letter in so many. */
const LETTERS_PER_SLIP = 6;
/** The ending of Ali'nin. */
const ENDING = /['’]\p{L}{1,3}(?!\p{L})/gu;

const isTelling = (word: string): boolean => !VAGUEST.has(word);
const tellingWords = (name: string): string[] => foldWords(name).filter(isTelling);

/** In the order written too, since spacing does not count: Espresso Lab, Espressolab Coffee. */
function formsOf(name: string): string[] {
  const words = tellingWords(name);
  return [...new Set([foldName(name), words.join(""), words.sort().join(" ")])].filter(Boolean);
}

export interface Lookalike<T> {
  item: T;
  distance: number;
  /** As against the same words only. */
  isSameName: boolean;
}

/** Finds things near a point whose names have the same words in any order, the vaguest aside. */
export class Lookalikes<T> {
  private readonly namesakes = new Namesakes<{ item: T; name: string; form: string }>();

  add({ name, lat, lng }: NamedPoint, item: T): void {
    for (const form of formsOf(name))
      this.namesakes.add({ name: form, lat, lng }, { item, name, form });
  }

  /** One thing may be found several times. */
  within(metres: number, { name, lat, lng }: NamedPoint): Lookalike<T>[] {
    return formsOf(name)
      .flatMap((form) =>
        this.namesakes
          .within(metres, { name: form, lat, lng })
          .filter(({ item }) => item.form === form)
      )
      .map(({ item: named, distance }) => ({
        item: named.item,
        distance,
        isSameName: foldName(named.name) === foldName(name),
      }));
  }
}

/** Pairs of neighbours in which the long one's name is the short one's, and then more words. */
export function continuations<Short extends NamedPoint, Long extends NamedPoint>(
  shorts: readonly Short[],
  longs: readonly Long[],
  metres: number
): { short: Short; long: Long; distance: number }[] {
  const namesakes = new Namesakes<Short>();
  for (const short of shorts) {
    namesakes.add(
      { name: tellingWords(short.name).join(""), lat: short.lat, lng: short.lng },
      short
    );
  }
  return longs.flatMap((long) => {
    const { lat, lng } = long;
    const words = tellingWords(long.name).slice(0, -1);
    return words
      .flatMap((_, last) =>
        namesakes.within(metres, { name: words.slice(0, last + 1).join(""), lat, lng })
      )
      .map(({ item, distance }) => ({ short: item, long, distance }));
  });
}

const isRespelling = (a: string, b: string): boolean =>
  leven(a, b) <= Math.max(a.length, b.length) / LETTERS_PER_SLIP;

/** Kahve Dünyası is in Kahvedünyası Moda, but Deniz is not in Denizli Kebap. */
function isPartOf(part: string, name: string): boolean {
  const [wanted, words] = [tellingWords(part).join(""), tellingWords(name)];
  return words.some((_, first) =>
    words.some((__, last) => last >= first && words.slice(first, last + 1).join("") === wanted)
  );
}

export type IsSameBusiness = (before: string, now: string) => boolean;

/** Whether a new name on one door is the old business's: a respelling, or one with a word in common. */
export function sameBusinessTest(placer: CategoryPlacer): IsSameBusiness {
  function ownForms(name: string): string[] {
    const words = placer.ownWords(name.replace(ENDING, "")).filter(isTelling);
    return words.length > 0 ? [...words, words.join("")] : [foldName(name)];
  }
  return (before, now) =>
    before === now ||
    formsOf(before).some((form) => formsOf(now).includes(form)) ||
    isPartOf(before, now) ||
    isPartOf(now, before) ||
    ownForms(before).some((old) => ownForms(now).some((form) => isRespelling(old, form)));
}
