import fc from "fast-check";
import { describe, expect, test } from "vitest";
import { neighbourhoodName, parseAddress } from "../../src/catalogue/rows/addresses";
import { tagsOf } from "../../src/catalogue/rows/tags";
import { emptyCatalogue } from "./catalogue";
import { csv, geoJson, point } from "./files";

describe("addresses", () => {
  test.each([
    ["Moda Caddesi 42", "Moda Caddesi 42", undefined],
    ["moda cd. no:42/a", "Moda Caddesi 42/A", undefined],
    ["ILICA CAD.NO 7", "Ilıca Caddesi 7", undefined],
    ["istasyon sk", "İstasyon Sokağı", undefined],
    ["1453.sk No: 5 Kat 2", "1453. Sokak 5", undefined],
    ["Dr. Esat Işık Blv., No:12", "Dr. Esat Işık Bulvarı 12", undefined],
    ["Caferağa Mah. Moda Cd. 42, Kadıköy", "Moda Caddesi 42", "Caferağa"],
    ["Alsancak, 1482. Sk. No:9, 35220 Konak/İzmir, Türkiye", "1482. Sokak 9", "Alsancak"],
    ["Forum AVM, Sahil Yolu 3, 35040 Bornova", "Sahil Yolu 3", undefined],
    ["Atatürk Caddesi, 48400 Bodrum", "Atatürk Caddesi", undefined],
    ["Yeni Mahalle Caddesi 4", "Yeni Mahalle Caddesi 4", undefined],
    ["Çarşı içi, 48400 Bodrum", "Çarşı İçi", undefined],
    ["Tepecik Mh.", undefined, "Tepecik"],
  ])("%s is %s, in %s", (typed, address, neighbourhood) => {
    expect(parseAddress(typed)).toEqual({ address, neighbourhood });
  });

  test.each([
    ["caferağa mahallesi", "Caferağa"],
    ["19 MAYIS MH.", "19 Mayıs"],
    ["Yeni Mahalle", "Yeni Mahalle"],
    ["Moda", "Moda"],
    ["Sakız Sok. No: 10", undefined],
    ["Forum AVM", undefined],
  ])("the neighbourhood %s is %s", (typed, name) => expect(neighbourhoodName(typed)).toBe(name));

  test("every way to write one address gives the same", () => {
    const ways = fc.tuple(
      fc.constantFrom("", "Işıklar Mah. ", "Işıklar Mahallesi, "),
      fc.constantFrom("İnönü Cd.", "İnönü Cad", "İnönü Caddesi", "İnönü cadde"),
      fc.constantFrom(" 8/B", " No:8/B", ", No: 8 / B", " No.8/B"),
      fc.constantFrom("", " Konak", ", 35220 Konak/İzmir"),
      fc.constantFrom("toString", "toLocaleUpperCase", "toLocaleLowerCase")
    );
    fc.assert(
      fc.property(ways, (way) => {
        const typed = way.slice(0, 4).join("")[way[4]]("tr");
        expect(parseAddress(typed)).toEqual({
          address: "İnönü Caddesi 8/B",
          neighbourhood: way[0] ? "Işıklar" : undefined,
        });
      }),
      { seed: 14, numRuns: 300 }
    );
  });
});

test.each([
  [{ name: "Çınar Çay Bahçesi", seating: "garden", wifi: "no" }, ["tea", "outdoor_seating"]],
  [{ name: "Çayırova Kafe", cuisine: "bubble_tea", wheelchair: "limited" }, []],
  [{ name: "Teras Nargile", takeaway: "Evet" }, ["hookah", "terrace", "takeaway"]],
  [
    { name: "Vapur", tags: "Wi-Fi, Türk kahvesi; live_music, ucuz" },
    ["turkish_coffee", "live_music", "wifi"],
  ],
])("%j is tagged %j", (fields, tags) => expect(tagsOf(fields)).toEqual(tags));

const DETAILS = {
  address: "Kordon Caddesi 12",
  neighbourhood: "Alsancak",
  branch: "Liman",
  opening_hours: "Mo-Su 09:00-22:00",
  website: "https://vapur.example",
  tags: '["wifi"]',
};
const VAPUR = { "@id": "node/1", name: "Vapur", amenity: "cafe" };
const MAPPED = geoJson(
  point(
    {
      ...VAPUR,
      "addr:street": "kordon cd",
      "addr:housenumber": "no:12",
      "addr:neighbourhood": "Alsancak Mahallesi",
      branch: "liman",
      opening_hours: "Mo-Su 09:00-22:00",
      "contact:website": "vapur.example",
      internet_access: "wlan",
    },
    38.43,
    27.14
  )
);
const row =
  "Vapur,cafe,38.43,27.14,Kordon Cad. 12,Alsancak,Liman,Mo-Su 09:00-22:00,vapur.example,wifi";

test.each([
  ["OpenStreetMap's tags", MAPPED],
  [
    "English columns",
    csv("name,category,lat,lng,address,neighbourhood,branch,opening_hours,website,tags", row),
  ],
  [
    "Turkish columns",
    csv("Ad,Tür,Enlem,Boylam,Adres,Mahalle,Şube,Çalışma Saatleri,Web Sitesi,Özellikler", row),
  ],
])("details come from %s", async (_, path) => {
  const catalogue = await emptyCatalogue();
  await catalogue.run(path);
  expect(await catalogue.venues()).toMatchObject([DETAILS]);
});

test("a second import fills details in, erases none, and leaves what a reviewer set or cleared", async () => {
  const catalogue = await emptyCatalogue();
  const bare = geoJson(point(VAPUR, 38.43, 27.14));
  await catalogue.run(bare);
  await catalogue.review("Vapur", { address: "İskele Sokağı 1", website: null });
  expect(await catalogue.run(MAPPED)).toMatchObject({ updated: 1 });
  expect(await catalogue.run(bare)).toMatchObject({ unchanged: 1 });
  expect(await catalogue.venues()).toMatchObject([
    { ...DETAILS, address: "İskele Sokağı 1", website: null },
  ]);
});

test("an unusable detail is reported, and its venue still goes in", async () => {
  const catalogue = await emptyCatalogue();
  const path = csv(
    "name,lat,lng,website,hours",
    `Vapur Kafe,38.43,27.14,javascript:alert(1),${"x".repeat(256)}`
  );
  const { incomplete } = await catalogue.run(path);
  expect(incomplete).toMatchObject([
    { row: 2, reason: expect.stringMatching(/no http\(s\) link.*1 to 255/) },
  ]);
  expect(await catalogue.venues()).toMatchObject([{ website: null, opening_hours: null }]);
});

describe("neighbourhoods", () => {
  const sheet = (...rows) =>
    csv(
      "name,district,neighbourhood,lat,lng",
      ...rows.map(
        ([name, district, own, metres]) =>
          `${name} Kafe,${district},${own},${38.43 + metres / 111_195},27.14`
      )
    );

  test("a venue without one is near the nearest in its district, within a kilometre", async () => {
    const catalogue = await emptyCatalogue();
    const near = async () => (await catalogue.venues()).map((venue) => venue.near_neighbourhood);
    await catalogue.run(
      sheet(
        ["A", "Konak", "", 100],
        ["B", "Konak", "", -995],
        ["C", "Konak", "", -1005],
        ["D", "Buca", "", 10]
      )
    );
    await catalogue.run(sheet(["E", "Konak", "Kültür", 0], ["F", "Konak", "Alsancak", 150]));
    expect(await near()).toEqual(["Alsancak", "Kültür", null, null, null, null]);

    await catalogue.run(sheet(["A", "Konak", "Kahramanlar", 100]));
    expect((await near())[0]).toBeNull();
  });

  test("one is spelt in one way, and the district is none", async () => {
    const catalogue = await emptyCatalogue();
    await catalogue.run(
      sheet(
        ...["Goztepe", "Goztepe", "GÖZTEPE MAH.", "konak"].map((own, at) => [at, "Konak", own, at])
      )
    );
    expect((await catalogue.venues()).map((venue) => venue.neighbourhood)).toEqual([
      ...Array(3).fill("Göztepe"),
      null,
    ]);
  });
});
