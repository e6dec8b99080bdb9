import { words } from "../first-release/categories";

// Words are bare stems, because import adds the Turkish endings (börek finds Börekçisi).

export const ADDED_CATEGORIES = [
  {
    slug: "pub",
    name_tr: "Pub",
    name_en: "Pub",
    description_tr: "Fıçıdan bira ya da bir kadeh şarapla uzun uzun oturulan yerler.",
    description_en: "Beer halls and wine houses, for a long evening over a pint or a glass.",
    color: "#1C4A3A",
    words: words(
      "pub, gastropub, bira, beer, şarap, wine, winery, brewery, taproom, irish bar, biergarten"
    ),
  },
  {
    slug: "manti",
    name_tr: "Mantı",
    name_en: "Mantı",
    description_tr: "Sarımsaklı yoğurt ve kızgın tereyağıyla gelen el açması mantı.",
    description_en: "Tiny hand-folded dumplings under garlic yoghurt and sizzling butter.",
    color: "#7D6491",
    words: words("mantı, hingel"),
  },
  {
    slug: "bakery",
    name_tr: "Börek & Fırın",
    name_en: "Bakery",
    description_tr: "Sabah erkenden açılan börekçiler, simitçiler ve mahalle fırınları.",
    description_en: "Early-opening shops for flaky börek, sesame simit and fresh bread.",
    color: "#5E3F0C",
    words: words(
      `börek, simit, gevrek, boyoz, poğaça, çörek, fırın, unlu mamul, unlu mamüller, bakery, bakehouse,
       boulangerie, kruvasan, croissant, bagel`
    ),
  },
  {
    slug: "street-food",
    name_tr: "Sokak Lezzetleri",
    name_en: "Street food",
    description_tr: "Kokoreç, midye dolma, çiğ köfte, kumpir; ayaküstü yenen ne varsa.",
    description_en: "Kokoreç, stuffed mussels, çiğ köfte and whatever else is eaten standing up.",
    color: "#272F6E",
    words: words(
      `kokoreç, kokereç, midye, çiğ köfte, içli köfte, kumpir, gözleme, kumrucu, söğüş, balık ekmek, tavuk pilav,
       tavuklu pilav, nohut pilav, tost, sandviç, sosisli, hot dog, patso, büfe, sokak lezzeti`
    ),
  },
  {
    slug: "world",
    name_tr: "Dünya Mutfağı",
    name_en: "World",
    description_tr: "Suşiden makarnaya, tacodan falafele, başka ülkelerin yemekleri.",
    description_en: "The cooking of other countries, from sushi and pasta to tacos and falafel.",
    color: "#93289B",
    words: words(
      `sushi, suşi, ramen, noodle, wok, dim sum, dumpling, taco, burrito, falafel, makarna, lasagna, tapas, schnitzel,
       curry, trattoria, osteria, ristorante, cucina, çin lokantası, çin mutfağı, çin restoranı, chinese,
       japon, japanese, kore, korean, thai, vietnamese, indonesian, asian, uzak doğu, hint, indian, meksika,
       mexican, peruvian, italyan, italian, fransız, french, spanish, russian, gürcü, georgian, lübnan,
       lebanese, suriye, syrian, persian, uygur, uyghur, özbek, uzbek, turkmen, international`
    ),
  },
  {
    slug: "restaurant",
    name_tr: "Restoran",
    name_en: "Restaurant",
    description_tr: "Tek bir yemekle anılmayan, oturup menüden seçtiğiniz restoranlar.",
    description_en: "Sit-down restaurants with a menu that no single dish sums up.",
    color: "#4D5B66",
    words: words(
      `restoran, restorant, restaurant, restaurante, bistro, brasserie, steak, steakhouse, et lokantası,
       piliç, fried chicken`
    ),
  },
];

/** Words that the first release's categories gain. */
export const ADDED_WORDS: Record<string, string[]> = {
  breakfast: words("bazlama, mıhlama, muhlama"),
  kebab: words("kanatçı, büryan"),
  pizza: words("pizzaria, pizzetta, pinsa"),
  meyhane: words("ouzo, uzo, tavern"),
  cafe: words("cafeteria, kaffee, caffee, kurukahve, roasting, nargile, hookah, shisha"),
  dessert: words(
    "pasta, lokum, şekerleme, kurabiye, trileçe, tulumbacı, boza, pastry, chocolatier, cookie, churros"
  ),
  cocktail: words("coctail"),
  pide: words("cantık"),
  lokanta: words("paça, sofrası, mutfağı"),
};

/** For the categories whose sentence named what has moved out of them. */
export const NEW_DESCRIPTIONS: Record<string, { description_tr: string; description_en: string }> =
  {
    cocktail: {
      description_tr: "Akşam bir kokteyl, müzik ya da manzara için gidilen barlar.",
      description_en: "Bars for an evening cocktail, with music or a view.",
    },
    seafood: {
      description_tr: "Mevsimin balığı, kalamar ve karides; deniz kenarında ya da çarşı içinde.",
      description_en: "The season's fish, squid and prawns, by the sea or in the market.",
    },
  };

/** What most people look for comes first, kin stand together, and the catch-all is last. */
export const ORDER = words(
  `cafe, breakfast, burger, kebab, pizza, meyhane, dessert, cocktail, pub, seafood, kofte, pide, lokanta,
   manti, bakery, street-food, world, restaurant`
);
