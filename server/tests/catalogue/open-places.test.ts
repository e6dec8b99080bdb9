import { describe, expect, test } from "vitest";
import { CategoryPlacer } from "../../src/catalogue/placing/categories";
import { readVenueFile } from "../../src/catalogue/readers/venue-file";
import { withLabelsAsTags } from "../../src/catalogue/rows/labels";
import { emptyCatalogue, startingCategories } from "./catalogue";
import { csv, fileWith, geoJson, newPath, point } from "./files";

const DINING = "Dining and Drinking";
const TURKISH = `${DINING} > Restaurant > Turkish Restaurant`;
const CAFE = `${DINING} > Cafe, Coffee, and Tea House > Café`;
const HOTEL = "Travel and Transportation > Lodging > Hotel";
const placer = new CategoryPlacer(await startingCategories());

test.each([
  [`[${TURKISH} > Meyhane]`, "meyhane"],
  [`[${TURKISH} > Cigkofte Place]`, "street-food"],
  [`[${TURKISH} > Borek Place]`, "bakery"],
  [`[${TURKISH} > Turkish Home Cooking Restaurant]`, "lokanta"],
  [`[${TURKISH}]`, "restaurant"],
  [`[${TURKISH}, ${DINING} > Restaurant > Kebab Restaurant]`, "kebab"],
  [`['${CAFE}' 'Retail > Bookstore']`, "cafe"],
  [`["${DINING} > Bar > Hookah Bar"]`, "cafe"],
  [`[${DINING} > Bar > Wine Bar]`, "pub"],
  [`[${HOTEL}, ${CAFE}]`, undefined],
  [`[${DINING} > Cafeteria]`, undefined],
  ["[Arts and Entertainment > Gaming Cafe]", undefined],
  ["food_and_drink > casual_eatery > dessert_shop > a_new_kind", "dessert"],
  ["food_and_drink > casual_eatery > cafe > internet_cafe", undefined],
  ["ethiopian_restaurant", "world"],
  ["breakfast_and_brunch_restaurant", "breakfast"],
  ["bed_and_breakfast", undefined],
  ["restaurant_equipment_and_supply", undefined],
  ["seafood_market", undefined],
])("%s is %s", (labels, slug) => {
  const fields = withLabelsAsTags({ name: "Lodos", labels });
  expect(fields && placer.place(fields).category.slug).toBe(slug);
});

describe("Overture", () => {
  const place = (id, primary, more) =>
    point(
      {
        id: `id-${id}`,
        names: { primary },
        confidence: 0.5,
        categories: { primary: "cafe" },
        ...more,
      },
      38.43 + id / 100,
      27.14
    );
  const places = [
    place(1, "Lodos", {
      categories: undefined,
      taxonomy: { hierarchy: ["food_and_drink", "restaurant", "seafood_restaurant"] },
      addresses: [{ freeform: "Kale Sk. No:3" }],
      websites: ["https://lodos.example"],
    }),
    place(2, "Kahve Kuaför", { categories: { primary: "hair_salon", alternate: ["cafe"] } }),
    place(3, "Eski Liman", { operating_status: "permanently_closed" }),
    place(4, "Serap", { confidence: 0.49 }),
    place(5, "Balık Av", { categories: null }),
    place(6, "", { names: '{"primary":"Telve"}', categories: '{"primary":"coffee_shop"}' }),
  ];
  const lines = places.map((one) => JSON.stringify(one));

  test.each([
    ["GeoJSON", geoJson(...places)],
    ["GeoJSONSeq", fileWith(lines.join("\n"), "geojsonseq")],
    ["RFC 8142", fileWith(lines.map((line) => `\u001E${line}\r\n`).join(""), "geojsons")],
  ])("as %s gives the open places to eat, and sums up other businesses", async (_, path) => {
    const catalogue = await emptyCatalogue();
    const skipped = newPath("csv");
    expect((await catalogue.run(path, { skipped })).skipped).toMatchObject([
      { row: 2, reason: "not a place to eat or drink by the map's category, like 1 more" },
      { row: 3, reason: expect.stringMatching(/^closed/) },
      { row: 4, reason: expect.stringMatching(/^unlikely to exist/) },
    ]);
    expect((await catalogue.run(skipped)).skipped).toHaveLength(2);
    expect(await catalogue.venues()).toMatchObject([
      {
        name: "Lodos",
        category: "seafood",
        address: "Kale Sokağı 3",
        website: "https://lodos.example",
      },
      { name: "Telve", category: "cafe", source_id: "overture:id-6", from_osm: 0 },
    ]);
  });

  test("a further category sharpens a loose one, or gives a supplier away", async () => {
    const catalogue = await emptyCatalogue();
    const also = (other) => ({ categories: { primary: "restaurant", alternate: [other] } });
    await catalogue.run(
      geoJson(
        place(1, "Lodos", also("seafood_restaurant")),
        place(2, "Telve", also("wholesale_store"))
      )
    );
    expect(await catalogue.venues()).toMatchObject([{ name: "Lodos", category: "seafood" }]);
  });

  test.each([
    ["line 3 is not valid JSON", `${lines[0]}\n\n${lines[1].slice(0, 40)}`, "geojsonseq"],
    ["line 2 is not a GeoJSON feature", `${lines[0]}\n[]`, "geojsonseq"],
    ["line 2 is longer than", `${lines[0]}\n${"a".repeat(9_000_000)}`, "geojsonseq"],
    ["give it the extension .geojsonseq", lines.join("\n"), "geojson"],
  ])("a file is refused: %s", async (message, content, extension) => {
    await expect(readVenueFile(fileWith(content, extension))).rejects.toThrow(message);
  });
});

describe("Foursquare", () => {
  const places = (...rows) =>
    csv("fsq_place_id,name,latitude,longitude,date_closed,fsq_category_labels", ...rows);

  test("gives the open places to eat with its credit, and later hides those that have closed", async () => {
    const catalogue = await emptyCatalogue();
    await catalogue.run(
      places(
        `a,Lodos,38.43,27.14,NaT,"[${CAFE}]"`,
        `b,Eski Kebapçı,38.44,27.14,02.03.2019,[${TURKISH}]`,
        `c,Kahve Otel,38.45,27.14,,[${HOTEL}]`,
        "d,Kahve Keyfim,38.46,27.14,,"
      )
    );
    const { venues } = (await catalogue.nobody.get("/venues/search", { city: "izmir" })).body;
    expect(venues).toMatchObject([
      { name: "Lodos", category: "cafe", from_foursquare: true, from_osm: false },
    ]);
    expect((await catalogue.nobody.get("/credits")).body).toMatch(
      /Foursquare Labs.*LICENSE-2.0.*NOTICE/s
    );
    const later = await catalogue.run(places(`a,Lodos,38.43,27.14,2026-05-01,"[${CAFE}]"`));
    expect(later.hidden).toMatchObject([{ name: "Lodos" }]);
  });

  test("without its categories is refused", async () => {
    const path = csv("fsq_place_id,name,latitude,longitude", "a,Kahve Otel,38.43,27.14");
    await expect(readVenueFile(path)).rejects.toThrow("no column headed fsq_category_labels");
  });
});
