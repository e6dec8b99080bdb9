export interface WordForm {
  form: string;
  /** It ends a Turkish compound, and so says what the place is: a Balıkçı Kahvesi is a kahve. */
  isHead: boolean;
  /** Anyone would call the trade so (Kahveci, Kahve Evi), where Kahvem and Kahve Sarayı are names. */
  isCommon: boolean;
}

// Folded, so vowel harmony leaves two vowels of four: ı and i are i, u and ü are u.
const SOFTENED: Record<string, string> = { p: "b", k: "g", t: "d" };
const TRADE = ["ci", "cu", "cilik", "culuk"];
const PREMISES = ["hane", "ocak", "bahce", "bas"];
/** These close a whole list, as in Kebap Künefe Salonu, and single out none of it. */
const SHARED_PREMISES = ["ev", "salon"];
/** These too, and they make a name of a trade. */
const GRAND_PREMISES = ["saray", "dunya", "diyar", "durak", "dukkan"];

const endsInVowel = (word: string): boolean => /[aeiou]$/.test(word);

/** The word as it is written before a vowel: kebap stays, or softens to kebab. */
function beforeVowel(word: string): string[] {
  const soft = SOFTENED[word.slice(-1)];
  return soft ? [word, word.slice(0, -1) + soft] : [word];
}

function possessives(word: string): string[] {
  const singular = endsInVowel(word)
    ? [`${word}si`, `${word}su`]
    : beforeVowel(word).flatMap((stem) => [`${stem}i`, `${stem}u`]);
  return [...singular, `${word}lari`, `${word}leri`];
}

/** Plurals, English ones too, and the "my" of Köftem and Dönerim. */
function namingEndings(word: string): string[] {
  const mine = endsInVowel(word)
    ? [`${word}m`]
    : beforeVowel(word).flatMap((stem) => [`${stem}im`, `${stem}um`]);
  return [`${word}lar`, `${word}ler`, `${word}s`, ...mine];
}

/**
 * The forms that a folded word takes on a shop sign: köfte, köfteci, köftecisi, köftehane.
 * Listing them, where a stemmer would cut, keeps Balıkesir, Tatlıses and Barış from matching.
 */
export function wordForms(word: string): WordForm[] {
  const derived = [...TRADE, ...PREMISES].map((ending) => word + ending);
  const bases = [word, ...derived, ...beforeVowel(word).slice(1)];
  const closedBy = (endings: string[]) => endings.flatMap((ending) => possessives(word + ending));
  const named = [...bases.flatMap(namingEndings), ...closedBy(GRAND_PREMISES)];
  return [
    ...named.map((form) => ({ form, isHead: false, isCommon: false })),
    ...[...bases, ...closedBy(SHARED_PREMISES)].map((form) => ({
      form,
      isHead: false,
      isCommon: true,
    })),
    ...bases.flatMap(possessives).map((form) => ({ form, isHead: true, isCommon: true })),
  ];
}
