import { foldName } from "@pulse/domain/rules/names";

// What placing knows beside the categories' own words. A word that a category holds means that
// category; the first lists only say how much it weighs. Any other word of a category is a dish.

const list = (words: string): string[] => words.split(",").map((word) => word.trim());
const foldedSet = (words: string): ReadonlySet<string> => new Set(list(words).map(foldName));

/** Kinds of premises, which any dish outranks: a Pide Fırını serves pide. */
export const PREMISES_WORDS = foldedSet(
  `pub, gastropub, bira, beer, şarap, wine, winery, brewery, taproom, irish bar, biergarten, fırın,
   bakery, bakehouse, unlu mamul, unlu mamüller, büfe, nargile, hookah, shisha, street food, sokak lezzeti`
);

/** They tell a restaurant's kitchen, but not a café's: French Corner. */
export const ORIGIN_WORDS = foldedSet(
  `trattoria, osteria, ristorante, cucina, chinese, japon, japanese, kore, korean, thai, vietnamese,
   indonesian, asian, uzak doğu, hint, indian, meksika, mexican, peruvian, italyan, italian, fransız,
   french, spanish, russian, gürcü, georgian, lübnan, lebanese, suriye, syrian, persian, uygur, uyghur,
   özbek, uzbek, turkmen, international, world, dünya mutfağı`
);

/** Added to the name of almost anything, so they count last of all, and in this order. */
export const VAGUE_WORDS = [
  ...foldedSet(
    `lokanta, sofrası, mutfağı, restaurant, restoran, restorant, restaurante, bar, cafe, kafe, caffe,
     kafeterya, cafeteria, brasserie, bistro`
  ),
];

/** Enough to list a new venue by, and too little to move one that somebody has placed. */
export const GUESSES = foldedSet(
  "sofrası, mutfağı, restaurant, restoran, restorant, restaurante, brasserie, bistro, büfe"
);

/** Pasta is cake and a stone oven bakes bread, but not in a restaurant. */
export const IN_A_RESTAURANT: readonly [RegExp, string][] = [
  [/\bpasta\b/gi, "makarna"],
  [/\bta[sş] ?f[iıİ]r[iıİ]n[iı]?$/giu, "$& pide"],
];

/** They hold a category's word, or look like a form of one, and mean something else. */
export const FALSE_FRIENDS = list(
  `kalabalık, babalık, balık pazarı, balıkçı barınağı, tatlı su, iskender paşa, kahve rengi, team,
   rakım, barbaros, barbas, barım, juice bar, salad bar, salata bar, snack bar, vitamin bar, matcha bar,
   oyster bar, hookah bar, nargile bar, brew bar, mantis, açık büfe`
);

/** They name no venue by themselves, though no category holds them. */
export const NAMELESS = foldedSet(
  "kantin, yemekhane, sosyal tesis, sosyal tesisleri, fast food, lounge"
);

/** No place to eat or drink, even with "kahve" in the name. */
export const OTHER_BUSINESSES = list(
  `internet, cyber, net cafe, playstation, ps cafe, game cafe, gaming, oyun salonu, kuaför, eczane,
   emlak, nail bar, beauty bar, oto yıkama, makineleri, ekipmanları, malzemeleri, ambalaj, toptancı,
   otomat, vending, on the go`
);

/** Shops, which a coffee machine and "Cafe" on the sign do not make a café. */
export const SHOPS = list(
  `market, süpermarket, ultramarket, bakkal, tekel, gıda, kuruyemiş, şarküteri, berber, kırtasiye,
   ganyan, iddaa, şans oyunları, akaryakıt, benzinlik, opet, petrol ofisi`
);

/** No place to eat or drink, unless the name also says that it is one. */
export const CLUBS = list("derneği, düğün salonu, bilardo, spor kulübü");

/** Canteens and airport lounges. */
export const NOT_PUBLIC = list(
  `personel, staff canteen, staff cafeteria, staff only, kantini, yemekhanesi, okul kantin, fak kantin,
   fakülte kantin, fakültesi kantin, öğrenci kantin, öğrenci yemekhane, orduevi, cip lounge, cip salonu,
   business lounge, airport lounge, airlines lounge, thy lounge, iga lounge, primeclass, miles smiles,
   executive lounge, dış hatlar lounge, iç hatlar lounge`
);
