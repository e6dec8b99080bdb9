import fc from "fast-check";
import { describe, expect, test } from "vitest";
import { CategoryPlacer } from "../../src/catalogue/placing/categories";
import { STARTING_CATEGORIES } from "../../src/infrastructure/database/starting-categories";

const starting = STARTING_CATEGORIES;

function placerOf(categories) {
  const placer = new CategoryPlacer(categories);
  return (signs) => {
    const placed = placer.place(signs);
    return placed.slug ?? placed;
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
    ["Alsancak Böreği", "breakfast"],
    ["Gevrek ve Boyozcu Dükkanı", "breakfast"],
    ["Gümüşlük Balıkçısı", "seafood"],
    ["Yalı Balığı", "seafood"],
    ["Hacı Arif Etliekmek", "pide"],
    ["Ulus Muhallebicisi", "dessert"],
    ["Çınaraltı Kahvehanesi", "cafe"],
    ["Kumru Çayevi", "cafe"],
    ["Tunalı Meyhanesi", "meyhane"],
    ["Annemin Ev Yemekleri", "lokanta"],
    ["Sakarya Birahanesi", "cocktail"],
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
  ])("of two signs, %s is %s", (name, category) => expect(place({ name })).toBe(category));

  test.each([
    "Balıkesir Sofrası",
    "İskenderun Mutfağı",
    "Kalabalık",
    "Barış'ın Yeri",
    "Dream Team",
    "Menemen Sofrası",
    "Çiğ Köfteci Sait",
    "Ege Çiğköfte",
    "Sakız Et Lokantası",
    "Kayseri Mantı & Cafe",
    "Marina Restaurant & Bar",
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
    [{ name: "Kıvılcım", amenity: "pub" }, "cocktail"],
    [{ name: "Kıvılcım", shop: "pastry" }, "dessert"],
    [{ name: "Kıvılcım", amenity: "restaurant", cuisine: "turkish;Balık" }, "seafood"],
    [{ name: "Kıvılcım", amenity: "restaurant", cuisine: "turkish" }, "unplaced"],
    [{ name: "Kıvılcım", amenity: "restaurant", cuisine: "pizza,kebab" }, "unplaced"],
    [{ name: "Kıvılcım", amenity: "cafe", cuisine: "toast;burger;salad;juice" }, "cafe"],
    [{ name: "Kıvılcım Cafe", amenity: "cafe", cuisine: "burger" }, "cafe"],
    [{ name: "Kıvılcım Cafe", amenity: "bar" }, "cocktail"],
    [{ name: "Kıvılcım Pidecisi", amenity: "restaurant", cuisine: "pizza" }, "pide"],
    [{ name: "Kıvılcım Kokoreç", amenity: "cafe" }, "unplaced"],
    [{ name: "Kıvılcım İnternet Kafe", amenity: "cafe" }, "not_food"],
    [{ name: "Kıvılcım Tekel", amenity: "bar" }, "not_food"],
    [{ name: "Kıvılcım Gıda Pastanesi", amenity: "cafe" }, "dessert"],
    [{ name: "Kıvılcım Balıkçısı", shop: "seafood" }, "not_food"],
    [{ name: "Kahveler", amenity: "bus_stop" }, "not_food"],
    [{ name: "Kıvılcım Kebap", disused: "restaurant" }, "not_food"],
  ])("%j is %s", (signs, category) => expect(place(signs)).toBe(category));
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
    ["Çin restoranı", "unknown_category"],
    ["Sushi", "unknown_category"],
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

  test("a new one takes its own name from another's words", () => {
    expect(placerOf([added("borek"), ...starting])({ name: "Kordon Börekçisi" })).toBe("borek");
  });

  test("one that is gone places nothing, by column, name, chain or tag", () => {
    const placeWith = placerOf(starting.filter(({ slug }) => slug !== "pizza"));
    expect(placeWith({ name: "Roma", category: "pizza" })).toBe("unknown_category");
    expect(placeWith({ name: "Roma Pizzacısı" })).toBe("unplaced");
    expect(placeWith({ name: "Domino's" })).toBe("unplaced");
    expect(placeWith({ name: "Roma", amenity: "restaurant", cuisine: "pizza" })).toBe("unplaced");
  });
});
