import fc from "fast-check";
import { describe, expect, test } from "vitest";
import { CategoryPlacer } from "../../src/catalogue/placing/categories";
import { startingCategories } from "./catalogue";

const starting = await startingCategories();

function placerOf(categories) {
  const placer = new CategoryPlacer(categories);
  return (fields) => {
    const placed = placer.place(fields) ?? "unplaced";
    return placed.category?.slug ?? placed;
  };
}
const place = placerOf(starting);

describe("by name", () => {
  test.each([
    ["Hisarönü Köftecisi", "kofte"],
    ["Köftem", "kofte"],
    ["DÜRÜMCÜ İLYAS", "kebab"],
    ["Tire Kebabı", "kebab"],
    ["Kale Ocak Başı", "kebab"],
    ["Egedöner", "kebab"],
    ["Alsancak Böreği", "bakery"],
    ["Gevrek ve Boyozcu Dükkanı", "bakery"],
    ["Gümüşlük Balıkçısı", "seafood"],
    ["Yalı Balığı", "seafood"],
    ["Hacı Arif Etliekmek", "pide"],
    ["Ulus Muhallebicisi", "dessert"],
    ["Çınaraltı Kahvehanesi", "cafe"],
    ["Kumru Çayevi", "cafe"],
    ["Tunalı Meyhanesi", "meyhane"],
    ["Annemin Ev Yemekleri", "lokanta"],
    ["Sakarya Birahanesi", "pub"],
    ["Bağ Şarap Evi", "pub"],
    ["Mahalle Fırını", "bakery"],
    ["Çiğ Köfteci Sait", "street-food"],
    ["Ege Çiğköfte", "street-food"],
    ["Midyeci Yasin", "street-food"],
    ["İskele Büfesi", "street-food"],
    ["Sinop Mantıcısı", "manti"],
    ["Hanedan Çin Lokantası", "world"],
    ["Buhara Özbek Sofrası", "world"],
    ["Sakız Et Lokantası", "restaurant"],
    ["Balıkesir Sofrası", "lokanta"],
    ["İskenderun Mutfağı", "lokanta"],
    ["Lale Pasta & Cafe", "dessert"],
    ["Konak Sütiş", "dessert"],
    ["Domino's Çankaya", "pizza"],
    ["Mc Donalds", "burger"],
    ["Mado Cafe", "dessert"],
  ])("%s is %s", (name, category) => expect(place({ name })).toBe(category));

  test.each([
    ["Liman Balık Lokantası", "seafood"],
    ["Cafe Sabah Kahvaltı", "breakfast"],
    ["Urfa Kebap & Künefe Salonu", "kebab"],
    ["Urfa Kebap Künefe Salonu", "kebab"],
    ["Balıkçı Kahvesi", "cafe"],
    ["Kayseri Mantı & Cafe", "manti"],
    ["Marina Restaurant & Bar", "restaurant"],
    ["Asma Wine Bar", "pub"],
    ["Usta Pide Fırını", "pide"],
    ["Roma İtalyan Dondurması", "dessert"],
  ])("of two signs, %s is %s", (name, category) => expect(place({ name })).toBe(category));

  test.each([
    "Balıkesir",
    "İskenderun",
    "Kalabalık",
    "Barış'ın Yeri",
    "Dream Team",
    "Menemen Yolu",
    "Madonna",
  ])("%s is not guessed at", (name) => expect(place({ name })).toBe("unplaced"));

  test("case, missing diacritics and decomposed letters change nothing", () => {
    const words = starting.flatMap(({ slug, words }) => words.map((word) => [word, slug]));
    const spellings = [
      (text) => text.toLocaleUpperCase("tr"),
      (text) => text.toUpperCase(),
      (text) => text.normalize("NFD"),
      (text) => text.normalize("NFD").replace(/\p{M}/gu, "").replaceAll("ı", "i"),
    ];
    fc.assert(
      fc.property(
        fc.constantFrom(...words),
        fc.constantFrom("Yıldız", "Öz Ege", "Kaptan'ın"),
        fc.constantFrom(...spellings),
        ([word, slug], owner, spell) => {
          expect(place({ name: spell(`${owner} ${word}`) })).toBe(slug);
        }
      ),
      { seed: 5, numRuns: 600 }
    );
  });
});

describe("by tags", () => {
  test.each([
    [{ name: "Kıvılcım", amenity: "cafe" }, "cafe"],
    [{ name: "Kıvılcım", amenity: "pub" }, "pub"],
    [{ name: "Kıvılcım", amenity: "bar" }, "cocktail"],
    [{ name: "Kıvılcım Pub", amenity: "bar" }, "pub"],
    [{ name: "Kıvılcım", shop: "bakery" }, "bakery"],
    [{ name: "Kıvılcım", amenity: "fast_food" }, "street-food"],
    [{ name: "Kıvılcım", amenity: "restaurant", cuisine: "japanese" }, "world"],
    [{ name: "Kıvılcım", amenity: "restaurant", cuisine: "italian;pizza" }, "pizza"],
    [{ name: "Kıvılcım", amenity: "restaurant", cuisine: "turkish;international" }, "restaurant"],
    [{ name: "French Corner", amenity: "cafe" }, "cafe"],
    [{ name: "Kıvılcım Pasta", amenity: "cafe" }, "dessert"],
    [{ name: "Kıvılcım Pasta", amenity: "restaurant" }, "world"],
    [{ name: "Kıvılcım Taş Fırın", shop: "bakery" }, "bakery"],
    [{ name: "Kıvılcım Taş Fırın", amenity: "restaurant" }, "pide"],
    [{ name: "Kıvılcım Lokantası", amenity: "cafe" }, "lokanta"],
    [{ name: "Kıvılcım", shop: "pastry" }, "dessert"],
    [{ name: "Kıvılcım", amenity: "restaurant", cuisine: "turkish;Balık" }, "seafood"],
    [{ name: "Kıvılcım", amenity: "restaurant", cuisine: "turkish" }, "restaurant"],
    [{ name: "Kıvılcım", amenity: "restaurant", cuisine: "pizza,kebab" }, "restaurant"],
    [{ name: "Kıvılcım", amenity: "cafe", cuisine: "toast;burger;salad;juice" }, "cafe"],
    [{ name: "Kıvılcım Cafe", amenity: "cafe", cuisine: "burger" }, "cafe"],
    [{ name: "Kıvılcım Cafe", amenity: "bar" }, "cocktail"],
    [{ name: "Kıvılcım Pidecisi", amenity: "restaurant", cuisine: "pizza" }, "pide"],
    [{ name: "Kıvılcım Kokoreç", amenity: "cafe" }, "street-food"],
    [{ name: "Kıvılcım İnternet Kafe", amenity: "cafe" }, "not_food"],
    [{ name: "Kıvılcım Tekel", amenity: "bar" }, "not_food"],
    [{ name: "Kıvılcım Gıda Pastanesi", amenity: "cafe" }, "dessert"],
    [{ name: "Kıvılcım Balıkçısı", shop: "seafood" }, "not_food"],
    [{ name: "Kahveler", amenity: "bus_stop" }, "not_food"],
    [{ name: "Kıvılcım Market & Cafe", amenity: "cafe" }, "not_food"],
    [{ name: "Kıvılcım", amenity: "cafe", shop: "convenience" }, "not_food"],
    [{ name: "Kıvılcım", amenity: "fuel;cafe" }, "not_food"],
    [{ name: "Kıvılcım Kitap Kafe", amenity: "cafe", shop: "books" }, "cafe"],
    [{ name: "Kıvılcım", amenity: "cafe", shop: "coffee" }, "cafe"],
    [{ name: "Kıvılcım", amenity: "cafe", access: "private" }, "not_public"],
    [{ name: "Kıvılcım", amenity: "cafe", access: "customers" }, "cafe"],
    [{ name: "Kıvılcım", amenity: "fast_food", service: "cafeteria" }, "not_public"],
    [{ name: "Atatürk Lisesi Kantini", amenity: "cafe" }, "not_public"],
    [{ name: "Havalimanı CIP Lounge", amenity: "bar" }, "not_public"],
    [{ name: "Kıvılcım Lounge", amenity: "bar" }, "cocktail"],
  ])("%j is %s", (signs, category) => expect(place(signs)).toBe(category));
});

describe("a name of its own", () => {
  test.each([
    "Cafe",
    "ÇAY OCAĞI",
    "Çay Evi",
    "Pastanesi",
    "Köfteci",
    "Cafe & Restaurant",
    "Kantin",
  ])("%s is none", (name) => expect(place({ name, amenity: "cafe" })).toBe("no_own_name"));

  test.each(["Kahvem", "Kahve Sarayı", "Kafe 35", "Beer's", "Kahve Dünyası"])(
    "%s is one",
    (name) => {
      expect(place({ name, amenity: "cafe" })).not.toBe("no_own_name");
    }
  );
});

describe("by the category column", () => {
  test.each([
    ["kebab", "kebab"],
    ["KAHVALTI", "breakfast"],
    ["Café", "cafe"],
    ["Tatlıcı", "dessert"],
    ["Balık restoranı", "seafood"],
    ["Esnaf lokantası", "lokanta"],
    ["Bar", "cocktail"],
    ["Restoran", "pizza"],
    ["Çin restoranı", "world"],
    ["Sushi", "world"],
    ["street-food", "street-food"],
    ["Börek & Fırın", "bakery"],
    ["Füzyon restoranı", "unknown_category"],
    ["İnternet kafe", "unknown_category"],
    ["Kebap, pide", "unknown_category"],
  ])("%s gives %s to a place named for pizza", (category, slug) => {
    expect(place({ name: "Napoli Pizza", category })).toBe(slug);
  });
});

describe("categories are data", () => {
  const added = (name, ...words) => ({ slug: name, name_tr: name, name_en: name, words });

  test("a new one places venues by its words, with their endings", () => {
    const placeWith = placerOf([...starting, added("street", "kokoreç", "kumru")]);
    expect(placeWith({ name: "Şampiyon Kokoreççi" })).toBe("street");
    expect(placeWith({ name: "Çeşme Kumrucusu" })).toBe("street");
  });

  test("a word inside a chain's name places nothing", () => {
    const placeWith = placerOf([...starting, added("global", "dünya", "king", "hayal")]);
    const names = [
      "Kahve Dünyası",
      "Moda Kahve Dünyası",
      "Burger King",
      "Tavuk Dünyası",
      "Pide Dünyası",
    ];
    expect(names.map((name) => placeWith({ name })).join()).toBe(
      "cafe,cafe,burger,restaurant,pide"
    );
    expect(placeWith({ name: "Hayal Kahvesi" })).toBe("cocktail");
    expect(placeWith({ name: "Küçük Dünya" })).toBe("global");
  });

  test("but its whole name does", () => {
    expect(placerOf([...starting, added("chains", "Starbucks")])({ name: "Starbucks" })).toBe(
      "chains"
    );
  });

  test("a new one takes its own name from another's words", () => {
    expect(placerOf([added("borek"), ...starting])({ name: "Kordon Börekçisi" })).toBe("borek");
  });

  test("one that is gone places nothing, by column, name, chain or tag", () => {
    const placeWith = placerOf(starting.filter(({ slug }) => slug !== "pizza"));
    expect(placeWith({ name: "Roma", category: "pizza" })).toBe("unknown_category");
    expect(placeWith({ name: "Roma Pizzacısı" })).toBe("unplaced");
    expect(placeWith({ name: "Domino's" })).toBe("unplaced");
    expect(placeWith({ name: "Roma", amenity: "restaurant", cuisine: "pizza" })).toBe("restaurant");
  });
});
