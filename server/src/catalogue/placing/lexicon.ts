import { foldName, foldWords } from "@pulse/domain/rules/names";
import { wordForms } from "./word-forms";

export interface Mention<Meaning> {
  meaning: Meaning;
  /** The folded word without its endings. */
  stem: string;
  isHead: boolean;
  isCommon: boolean;
  /** Found at the end of a longer word, which is weaker evidence. */
  isJoined?: true;
}

/** Shorter words turn up by chance at the end of others: rakı in sonraki. */
const MIN_JOINED_STEM = 5;
const MIN_JOINED_PREFIX = 3;
const MAX_PHRASE_WORDS = 4;

/** Finds known words and phrases in a name, with Turkish endings, written apart or run together. */
export class Lexicon<Meaning> {
  private readonly forms = new Map<string, Mention<Meaning>>();

  /** Of two entries for one word the later wins, and a listed word beats a form of another. */
  constructor(entries: readonly (readonly [word: string, meaning: Meaning])[]) {
    const stems = entries
      .map(([word, meaning]) => ({ stem: foldName(word), meaning }))
      .filter(({ stem }) => stem !== "");
    for (const { stem, meaning } of stems) {
      for (const { form, ...use } of wordForms(stem))
        this.forms.set(form, { meaning, stem, ...use });
    }
    for (const { stem, meaning } of stems)
      this.forms.set(stem, { meaning, stem, isHead: false, isCommon: true });
  }

  /** The word or phrase that the text is, with nothing beside it. */
  whole(text: string): Mention<Meaning> | undefined {
    return this.forms.get(foldName(text));
  }

  /** In reading order. The longest phrase wins, so "çiğ köfte" hides "köfte". */
  mentions(text: string): Mention<Meaning>[] {
    const words = foldWords(text);
    const found: Mention<Meaning>[] = [];
    for (let at = 0; at < words.length;) {
      let length = Math.min(MAX_PHRASE_WORDS, words.length - at);
      let mention = this.forms.get(words.slice(at, at + length).join(""));
      while (!mention && length > 1)
        mention = this.forms.get(words.slice(at, at + --length).join(""));
      mention ??= this.endOf(words[at] ?? "");
      if (mention) found.push(mention);
      at += length;
    }
    return found;
  }

  /** The döner of Baydöner. */
  private endOf(word: string): Mention<Meaning> | undefined {
    for (let start = MIN_JOINED_PREFIX; start <= word.length - MIN_JOINED_STEM; start++) {
      const mention = this.forms.get(word.slice(start));
      if (mention && mention.stem.length >= MIN_JOINED_STEM) return { ...mention, isJoined: true };
    }
    return undefined;
  }
}
