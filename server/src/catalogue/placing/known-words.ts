import { foldName } from "@pulse/domain/rules/names";

// What placing knows beside the categories' own words, which override the lists of words here.

const list = (words: string): string[] => words.split(",").map((word) => word.trim());
const foldedSet = (words: string): ReadonlySet<string> => new Set(list(words).map(foldName));

/** Kinds of premises, which any dish outranks: a Balık Lokantası serves fish. */
export const PREMISES_WORDS = foldedSet("lokanta, bar, pub, gastropub, bira, beer, şarap, wine");

/** Added to the name of almost anything, so they count last of all. */
export const VAGUE_WORDS = foldedSet("cafe, kafe, caffe, kafeterya");

/** They say that meals are served, and not which. */
export const RESTAURANT_WORDS = list(
  "restaurant, restoran, restorant, restaurante, ristorante, fast food"
);

/** Trades that no starting category covers. They stop a weaker sign from placing the venue. */
export const OTHER_TRADES = list(
  `çiğ köfte, içli köfte, kokoreç, mantı, gözleme, kumpir, kumrucu, söğüş, sushi, suşi, steak, steakhouse, et lokantası, makarna,
   noodle, ramen, wok, taco, falafel, chinese, japanese, thai, indian, mexican, korean, asian, turşu`
);

/** They hold a category's word, or look like a form of one, and mean something else. */
export const FALSE_FRIENDS = list(
  `kalabalık, babalık, balık pazarı, balıkçı barınağı, tatlı su, iskender paşa, kahve rengi, team,
   rakım, barbaros, barbas, barım, juice bar, salad bar, salata bar, snack bar, vitamin bar, matcha bar,
   oyster bar, hookah bar, nargile bar, brew bar`
);

/** No place to eat or drink, even with "cafe" in the name. */
export const OTHER_BUSINESSES = list(
  `internet, cyber, net cafe, playstation, ps cafe, game cafe, gaming, oyun salonu, kuaför, eczane,
   emlak, nail bar, beauty bar, oto yıkama, makineleri, ekipmanları, malzemeleri, ambalaj, toptancı`
);

/** No place to eat or drink, unless the name also says that it is one. */
export const DOUBTFUL_BUSINESSES = list(
  `market, bakkal, tekel, gıda, kuruyemiş, şarküteri, berber, kırtasiye, derneği, düğün salonu,
   bilardo, ganyan, iddaa, spor kulübü`
);

/** Chains whose names do not say what they sell, under a word of the category they belong to. */
export const CHAINS: Record<string, string[]> = {
  burger: list(
    "McDonald's, Shake Shack, Carl's Jr, Arby's, Wendy's, Five Guys, Burgerlab, Burgerillas"
  ),
  kebap: list("Köşebaşı, Tike, Dürümle, Hamdi Restaurant"),
  pizza: list("Domino's, Papa John's, Little Caesars, Sbarro, Pizzabulls"),
  kahve: list(
    `Starbucks, Espressolab, Gloria Jean's, Tchibo, Caribou, Lavazza, Kronotrop, Coffy, Coffeemania,
     Tim Hortons, Juan Valdez`
  ),
  tatlı: list(
    `Mado, Özsüt, Sütiş, Hafız Mustafa, Güllüoğlu, Pelit, Krispy Kreme, Dunkin, Baskin Robbins,
     Häagen-Dazs, Godiva, Bolulu Hasan Usta, Cinnabon, Baylan`
  ),
  pide: list("Sampi, Nelipide"),
};

/** OpenStreetMap's kinds of places to eat or drink, each with the word that places it, if any. */
export const FOOD_AMENITIES: ReadonlyMap<string, string> = new Map([
  ["cafe", "cafe"],
  ["bar", "bar"],
  ["pub", "pub"],
  ["biergarten", "beer"],
  ["icecream", "ice cream"],
  ["restaurant", ""],
  ["fastfood", ""],
  ["foodcourt", ""],
]);

export const FOOD_SHOPS: ReadonlyMap<string, string> = new Map([
  ["pastry", "pastane"],
  ["confectionery", "tatlı"],
  ["chocolate", "chocolate"],
  ["icecream", "ice cream"],
  ["bakery", ""],
]);
