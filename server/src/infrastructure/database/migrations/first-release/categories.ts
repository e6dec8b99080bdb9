export const words = (list: string): string[] => list.split(",").map((word) => word.trim());

/** The categories of release 0.1.0, in its order. Later migrations tell a reviewer's edits by them. */
export const FIRST_CATEGORIES = [
  {
    slug: "burger",
    name_tr: "Burger",
    name_en: "Burger",
    description_tr: "El yapımı köftelisinden gece yenen ıslak hamburgere, her türlü burger.",
    description_en:
      "Burgers of every kind, from hand-pressed patties to the late-night wet burger.",
    color: "#C9541B",
    words: words("burger, hamburger, cheeseburger"),
  },
  {
    slug: "breakfast",
    name_tr: "Kahvaltı",
    name_en: "Breakfast",
    description_tr: "Peynir, zeytin, yumurta, reçel ve bitmeyen çayla kurulan uzun sabah sofrası.",
    description_en: "A long morning table of cheeses, olives, eggs and jams, with endless tea.",
    color: "#B87D0A",
    words: words(
      "kahvaltı, breakfast, brunch, menemenci, kuymak, börek, simit, gevrek, boyoz, poğaça"
    ),
  },
  {
    slug: "kebab",
    name_tr: "Kebap",
    name_en: "Kebab",
    description_tr: "Közde ya da dönerde pişen et; tabakta, dürümde veya ocağın başında yenir.",
    description_en:
      "Meat cooked over coals or on a spit, served on a plate or rolled in flatbread.",
    color: "#B92F2A",
    words: words(
      `kebap, kebab, ocakbaşı, döner, dürüm, iskender, tantuni, ciğer, çöp şiş, mangal,
       aspava, shawarma, şavurma`
    ),
  },
  {
    slug: "pizza",
    name_tr: "Pizza",
    name_en: "Pizza",
    description_tr: "Odun fırınından bütün ya da ayaküstü dilimle, İtalyan usulü pizza.",
    description_en: "Italian-style pizza, whole from a wood oven or by the slice.",
    color: "#2E7D4F",
    words: words("pizza, pizzeria"),
  },
  {
    slug: "cafe",
    name_tr: "Kafe",
    name_en: "Café",
    description_tr: "Türk kahvesi, espresso ya da ince belli bardakta çay eşliğinde oturulan yer.",
    description_en: "A place to linger over Turkish coffee, an espresso or a small glass of tea.",
    color: "#8A5A3C",
    words: words(
      `kafe, cafe, caffe, kahve, coffee, coffe, espresso, roastery, roasters, çay, tea, kıraathane,
       kafeterya`
    ),
  },
  {
    slug: "meyhane",
    name_tr: "Meyhane",
    name_en: "Meyhane",
    description_tr: "Rakının, paylaşılan mezelerin ve sohbetin bütün akşama yayıldığı sofra.",
    description_en:
      "A tavern where friends share small plates called meze and sip rakı all evening.",
    color: "#1E5FA8",
    words: words("meyhane, meze, mezze, rakı, taverna, fasıl"),
  },
  {
    slug: "dessert",
    name_tr: "Tatlı",
    name_en: "Dessert",
    description_tr: "Baklava, künefe, sütlü tatlı, pasta ve dondurma için uğranan dükkânlar.",
    description_en: "Shops for baklava, hot cheese künefe, milk puddings, cakes and ice cream.",
    color: "#C2457E",
    words: words(
      `tatlı, dessert, baklava, künefe, muhallebi, dondurma, pastane, pastahane, pastacı, helva, patisserie, çikolata, waffle,
       kadayıf, katmer, lokmacı, profiterol, sütlaç, ice cream, gelato, gelateria, chocolate, cake, cheesecake,
       donut`
    ),
  },
  {
    slug: "cocktail",
    name_tr: "Kokteyl",
    name_en: "Cocktail",
    description_tr: "Akşam bir kokteyl, bira ya da bir kadeh şarap için gidilen barlar.",
    description_en: "Bars for an evening cocktail, a beer or a glass of wine.",
    color: "#5B3FB5",
    words: words("kokteyl, cocktail, bar, pub, gastropub, bira, beer, şarap, wine"),
  },
  {
    slug: "seafood",
    name_tr: "Balık",
    name_en: "Seafood",
    description_tr: "Mevsimin balığı, midye ve kalamar; deniz kenarında ya da ekmek arasında.",
    description_en: "The season's fish, mussels and squid, at a seaside table or in half a loaf.",
    color: "#0F7C86",
    words: words("balık, seafood, fish, deniz ürünleri, midye, hamsi, alabalık, kalamar, lüfer"),
  },
  {
    slug: "pide",
    name_tr: "Pide",
    name_en: "Pide",
    description_tr: "Taş fırından çıkan peynirli ya da kıymalı pide ile çıtır lahmacun.",
    description_en:
      "Boat-shaped flatbread baked with cheese or meat, and its thin cousin lahmacun.",
    color: "#A8501E",
    words: words("pide, lahmacun, etli ekmek"),
  },
  {
    slug: "kofte",
    name_tr: "Köfte",
    name_en: "Köfte",
    description_tr: "Her yörenin kendi tarifiyle yoğurduğu, piyazla gelen ızgara köfte.",
    description_en: "Grilled meatballs, made to each town's own recipe and served with bean salad.",
    color: "#7A2E3B",
    words: words("köfte, meatball"),
  },
  {
    slug: "lokanta",
    name_tr: "Lokanta",
    name_en: "Lokanta",
    description_tr: "Günün çorbasını ve tencere yemeklerini tezgâhtan seçtiğiniz esnaf mutfağı.",
    description_en: "An everyday eatery where you pick the day's soups and stews from the counter.",
    color: "#5B6B1F",
    words: words(
      "lokanta, ev yemekleri, ev yemeği, sulu yemek, çorba, işkembe, kelle paça, beyran, kuru fasulye, pilav, soup"
    ),
  },
];
