import { readFileSync } from "node:fs";
import fc from "fast-check";
import Papa from "papaparse";
import { describe, expect, test } from "vitest";
import { emptyCatalogue } from "./catalogue";
import { csv, fileWith, geoJson, newPath, plainCsv, point, polygon, ring } from "./files";

test("each bad row is reported with its number and reason, and the good one goes in", async () => {
  const bad = [
    [",izmir,cafe,,38.43,27.14", "no name"],
    ["A,izmir,cafe,,38.43,27.14", "2 to 80 characters"],
    [`${"a".repeat(81)},izmir,cafe,,38.43,27.14`, "2 to 80 characters"],
    ["Zil\u0007,izmir,cafe,,38.43,27.14", "control characters"],
    ["K\uFFFDfteci,izmir,kofte,,38.43,27.14", "lost letters"],
    [`Mola,izmir,cafe,${"a".repeat(61)},38.43,27.14`, "district must be"],
    ["Mola,Paris,cafe,,38.43,27.14", 'unknown city "Paris"'],
    ["Mola,izmir,füzyon,,38.43,27.14", 'unknown category "füzyon"'],
    ["Mola,izmir,,,38.43,27.14", "fill in the category"],
    ["Mola İnternet Kafe,izmir,,,38.43,27.14", "not a place to eat or drink"],
    ["Mola,izmir,cafe,,,27.14", "missing coordinates"],
    ["Mola,izmir,cafe,,384.311,271.402", "are not degrees"],
    ["Mola,izmir,cafe,,0x26,27.14", "are not degrees"],
    ["Mola,izmir,cafe,,27.14,38.43", "swapped"],
    ["Mola,,cafe,,27.14,38.43", "swapped"],
    ["Mola,izmir,cafe,,0,0", "far outside İzmir"],
    ["Mola,izmir,cafe,,38.282,26.375", "in the city of Alaçatı"],
    ["Mola,,cafe,,40.76,29.92", "do not tell the city"],
    ["Mola,izmir,cafe,,38.43,27.14,javascript:alert(1)", "http(s)"],
    ["Mola,izmir,cafe,,38.43,27.14,https://me:secret@example.com/a.jpg", "http(s)"],
    ["Mola,izmir,cafe,,38,43,27,14,,x", "more cells than the header"],
    ["VAPUR,izmir,cafe,,38.4301,27.14", "same name and place as row 2"],
    ["Mola,izmir,cafe,,38.45,27.14,,v1", "same id as row 2"],
  ];
  const catalogue = await emptyCatalogue();
  const path = plainCsv("Vapur,izmir,cafe,,38.43,27.14,,v1", ...bad.map(([line]) => line));
  expect((await catalogue.run(path)).skipped).toEqual(
    bad.map(([line, reason], at) => ({
      row: at + 3,
      name: line.split(",")[0].replace(/\p{Cc}/u, "\uFFFD"),
      reason: expect.stringContaining(reason),
    }))
  );
  expect(await catalogue.venues()).toMatchObject([{ name: "Vapur" }]);
});

test("the city is the row's, else the option's, else the one that the point is surely in", async () => {
  const catalogue = await emptyCatalogue();
  const path = plainCsv(
    "Taş Ev,,cafe,,38.282,26.375",
    "Çeşme Kale,,cafe,,38.323,26.303",
    "Kuğulu,ankara,cafe,,39.902,32.86"
  );
  expect((await catalogue.run(path)).skipped).toMatchObject([{ name: "Çeşme Kale" }]);
  await catalogue.run(path, { city: "alacati" });
  expect((await catalogue.venues()).map(({ city }) => city)).toEqual([
    "alacati",
    "ankara",
    "alacati",
  ]);
});

test("boundaries give the district, and the column is used outside them", async () => {
  const catalogue = await emptyCatalogue();
  const districts = geoJson(polygon({ name: "Konak" }, ring(38.4, 27.1, 38.44, 27.15)));
  const path = plainCsv("Vapur,,cafe,Alsancak,38.43,27.14", "Mola,,cafe,Bornova,38.46,27.21");
  await catalogue.run(path, { districts });
  expect(await catalogue.venues()).toMatchObject([{ district: "Konak" }, { district: "Bornova" }]);
});

test("photo addresses are parted, keep their own commas, and become https", async () => {
  const catalogue = await emptyCatalogue();
  const urls = [
    "https://example.com/w_1,h_2/a.jpg",
    "http://example.com/b",
    "https://example.com/c",
  ];
  await catalogue.run(plainCsv(`Vapur,,cafe,,38.43,27.14,"${urls[0]},${urls[1]} | ${urls[2]}"`));
  expect(JSON.parse((await catalogue.venues())[0].photo_urls)).toEqual(
    urls.with(1, "https://example.com/b")
  );
});

test.each([
  ["Vapur Kafe 0232 000 00 00", "Vapur Kafe"],
  ["Vapur Kafe - Tel: +90 (532) 000-00-00", "Vapur Kafe"],
  ["Vapur Kafe (05320000000)", "Vapur Kafe"],
  ["Vapur Kafe 444 0 000", "Vapur Kafe"],
  ["Vapur Kafe / siparis@example.com", "Vapur Kafe"],
  ["Kafe 1453 No 35", "Kafe 1453 No 35"],
  ["Kafe@Kordon", "Kafe@Kordon"],
])("%s is stored as %s, and no contact column is", async (typed, name) => {
  const catalogue = await emptyCatalogue();
  await catalogue.run(
    csv(
      "name,category,lat,lng,Telefon,email",
      `${typed},cafe,38.43,27.14,02321112233,a@example.com`
    )
  );
  const [{ id: _id, created_at: _at, ...venue }] = await catalogue.venues();
  expect(venue.name).toBe(name);
  expect(JSON.stringify(venue)).not.toMatch(/1112233|0000000|example/);
});

describe("the file of skipped rows", () => {
  const read = (path) =>
    Papa.parse(readFileSync(path, "utf8"), { header: true, skipEmptyLines: true });
  const filledIn = (path, categoryOf) => {
    const { data, meta } = read(path);
    const rows = data.map((row) => ({ ...row, category: categoryOf(row) }));
    return fileWith(Papa.unparse(rows, { delimiter: meta.delimiter }));
  };

  test("once filled in, adds its venues, which keep their category when a later export only says restaurant", async () => {
    const catalogue = await emptyCatalogue();
    const skipped = newPath("csv");
    const source = geoJson(
      point(
        {
          "@id": "node/1",
          name: "Müjgan",
          amenity: "restaurant",
          access: "private",
          "addr:street": "Kale Sk.",
        },
        38.323,
        26.303
      ),
      point({ "@id": "node/2", name: "Kaptan Balık", shop: "seafood" }, 38.44, 27.14)
    );
    await catalogue.run(source, { city: "izmir", skipped });

    const second = await catalogue.run(
      filledIn(skipped, ({ row }) => (row === "1" ? "Meyhane" : ""))
    );
    expect(second).toMatchObject({ added: 1, skipped: [{ name: "Kaptan Balık" }] });
    expect(await catalogue.venues()).toMatchObject([
      {
        name: "Müjgan",
        city: "izmir",
        category: "meyhane",
        source_id: "node/1",
        from_osm: 1,
        address: "Kale Sokağı",
      },
    ]);
    const opened = geoJson(
      point({ "@id": "node/1", name: "Müjgan", amenity: "restaurant" }, 38.323, 26.303)
    );
    expect(await catalogue.run(opened, { city: "izmir" })).toMatchObject({
      added: 0,
      unchanged: 1,
    });
  });

  test("opens in the Excel that saved the imported file", async () => {
    const skipped = newPath("csv");
    await (await emptyCatalogue()).run(csv("Ad;Enlem;Boylam", "Müjgan;38.43;27,14"), { skipped });
    expect(readFileSync(skipped, "utf8")).toMatch(
      /^\uFEFFname;city;.*\r\nMüjgan;;;;"38,43";"27,14";/
    );
  });

  test("holds no formula, and every name comes back as it was", async () => {
    const starts = fc.constantFrom("=", "+", "-", "@", "'", '"', ",", ";", "(1)");
    const names = fc
      .sample(fc.string({ unit: starts, minLength: 1, maxLength: 3 }), { seed: 3, numRuns: 150 })
      .map((start, at) => `${start}Yer ${at}`);
    const catalogue = await emptyCatalogue();
    const skipped = newPath("csv");
    await catalogue.run(geoJson(...names.map((name) => point({ name }, 38.43, 27.14))), {
      skipped,
    });

    const cells = read(skipped).data.flatMap(Object.values);
    expect(cells.filter((cell) => /^[=+\-@\t\r]/.test(cell))).toEqual([]);
    await catalogue.run(filledIn(skipped, () => "cafe"));
    expect((await catalogue.venues()).map(({ name }) => name)).toEqual(names);
  });
});

describe("nothing is written", () => {
  const good = "Vapur,izmir,cafe,,38.43,27.14";
  const path = plainCsv(good);

  test.each([
    ["unclosed quote", plainCsv(good, '"Mola,izmir,cafe,,38.44,27.14'), {}],
    ["the cities are istanbul, ankara", path, { city: "paris" }],
    ["no such file", path, { districts: newPath("geojson") }],
    ["cannot be written there", path, { skipped: `${newPath("none")}/skipped.csv` }],
    ["give --skipped another file", path, { skipped: path }],
  ])("after the refusal: %s", async (message, file, options) => {
    const catalogue = await emptyCatalogue();
    await expect(catalogue.run(file, options)).rejects.toThrow(message);
    expect(await catalogue.venues()).toEqual([]);
  });

  test("by a dry run, which foretells the real one", async () => {
    const catalogue = await emptyCatalogue();
    const foretold = await catalogue.run(path, { dryRun: true });
    expect(await catalogue.venues()).toEqual([]);
    expect(await catalogue.run(path)).toEqual(foretold);
  });
});

test("nothing that a terminal obeys, or that turns text around, gets out of a file", async () => {
  const catalogue = await emptyCatalogue();
  const skipped = newPath("csv");
  const path = plainCsv(
    "Vapur\u202E Kafe,izmir,cafe,Ko\uFFFFnak,38.43,27.14",
    "Zil\u001B[2J\u009B,izmir,cafe,\u0007,38.43,27.14",
    "Mola,izmir,\u001B]0;x,,38.43,27.14"
  );
  const summary = await catalogue.run(path, { skipped });
  expect(await catalogue.venues()).toMatchObject([{ name: "Vapur Kafe", district: "Konak" }]);
  expect(summary.skipped).toHaveLength(2);
  const { message } = await catalogue
    .run(fileWith("\u001B[2J", "geojsonl"))
    .catch((error) => error);
  const shown = [readFileSync(skipped, "utf8"), message, summary.skipped.map(Object.values)].join();
  expect(shown).not.toMatch(/(?![\r\n])\p{Cc}/u);
});
