import { foldName, foldWords } from "@pulse/domain/rules/names";

/** Names that mean more than their words, under a word of the category that they belong to. */
const CHAINS: Record<string, string> = {
  burger: `McDonald's, Burger King, Shake Shack, Carl's Jr, Arby's, Wendy's, Five Guys, Burgerlab,
    Burgerillas`,
  kebap: "Köşebaşı, Tike, Dürümle, Hamdi Restaurant, HD İskender",
  pizza: "Domino's, Papa John's, Little Caesars, Sbarro, Pizzabulls, Pizza Hut, Pasaport Pizza",
  kahve: `Starbucks, Espressolab, Gloria Jean's, Tchibo, Caribou, Lavazza, Kronotrop, Coffy, Coffeemania,
    Tim Hortons, Juan Valdez, Kahve Dünyası, Kahve Diyarı, Kahve Durağı, Kahve Deryası, Gönül Kahvesi,
    Caffè Nero`,
  tatlı: `Mado, Özsüt, Sütiş, Hafız Mustafa, Güllüoğlu, Seyidoğlu, Pelit, Krispy Kreme, Dunkin,
    Baskin Robbins, Häagen-Dazs, Godiva, Bolulu Hasan Usta, Cinnabon, Baylan, Koska, Chocolabs, Ekleristan`,
  pide: "Sampi, Nelipide",
  simit: "Simit Sarayı, Simitçi Dünyası",
  "çiğ köfte": "Komagene",
  sandviç: "Subway",
  sushi: "SushiCo",
  bar: "Hayal Kahvesi",
  meyhane: "Çilingir Sofrası",
  restaurant: `KFC, Popeyes, Tavuk Dünyası, Nusr-Et, Big Chefs, Midpoint, Cookshop, Happy Moon's`,
};

const BY_NAME = new Map(
  Object.entries(CHAINS).flatMap(([word, names]) =>
    names.split(",").map((name) => [foldName(name), word] as const)
  )
);
const MAX_WORDS = 3;

export interface ChainMatch {
  name: string;
  word: string;
  /** The other words of the venue's name, such as a branch's district. */
  rest: string;
}

export function findChain(venueName: string): ChainMatch | undefined {
  const words = foldWords(venueName);
  for (let at = 0; at < words.length; at++) {
    for (let length = 1; length <= MAX_WORDS; length++) {
      const name = words.slice(at, at + length).join("");
      const word = BY_NAME.get(name);
      if (word) return { name, word, rest: words.toSpliced(at, length).join(" ") };
    }
  }
  return undefined;
}
