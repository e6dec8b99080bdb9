import { readFileSync } from "node:fs";
import fc from "fast-check";
import { describe, expect, test } from "vitest";
import { emptyCatalogue } from "./catalogue";
import { fileWith, geoJson, plainCsv, point } from "./files";

/** A latitude this many metres north of the first venue. */
const north = (metres) => (38.43 + metres / 111_195).toFixed(7);
const branch = (metres, id = "") => `Vapur Kafe,izmir,,,${north(metres)},27.14,,${id}`;
const counts = ({ added, updated, unchanged, skipped }) => [
  added,
  updated,
  unchanged,
  skipped.length,
];

test("a row with an id updates its venue, and its empty cells erase nothing", async () => {
  const catalogue = await emptyCatalogue();
  await catalogue.run(plainCsv("Vapur,izmir,cafe,Konak,38.43,27.14,https://example.com/a.jpg,v1"));
  const [before] = await catalogue.venues();

  expect(
    counts(await catalogue.run(plainCsv("Yeni Vapur,izmir,meyhane,,38.45,27.15,,v1")))
  ).toEqual([0, 1, 0, 0]);
  const [after] = await catalogue.venues();
  const changed = { name: "Yeni Vapur", category: "meyhane", lat: 38.45, lng: 27.15 };
  expect(after).toEqual({ ...before, ...changed });
});

test("an id that another city's venue holds does not overwrite it", async () => {
  const catalogue = await emptyCatalogue();
  await catalogue.run(plainCsv("Vapur,izmir,cafe,,38.43,27.14,,1"));
  const { skipped } = await catalogue.run(plainCsv("Kuğulu,ankara,cafe,,39.9,32.86,,1"));
  expect(skipped[0].reason).toContain('belongs to "Vapur"');
  expect(await catalogue.venues()).toMatchObject([{ name: "Vapur", city: "izmir" }]);
});

test("the file of skipped rows does not overwrite a venue with its repeat, unless corrected", async () => {
  const catalogue = await emptyCatalogue();
  const skipped = fileWith("");
  const rows = ["Vapur,izmir,cafe,,38.43,27.14,,node/1", "VAPUR,izmir,pub,,38.4301,27.14,,way/2"];
  await catalogue.run(plainCsv(...rows), { skipped });
  const [before, left] = [await catalogue.venues(), readFileSync(skipped, "utf8")];

  const again = fileWith("");
  expect(counts(await catalogue.run(skipped, { skipped: again }))).toEqual([0, 0, 0, 1]);
  expect(counts(await catalogue.run(again))).toEqual([0, 0, 0, 1]);
  expect(await catalogue.venues()).toEqual(before);

  expect(counts(await catalogue.run(fileWith(left.replace("VAPUR", "Güverte"))))).toEqual([
    1, 0, 0, 0,
  ]);
  const cleared = left.replace(/duplicate.*/, "").replace("way/2", "node/1");
  expect(counts(await catalogue.run(fileWith(cleared)))).toEqual([0, 1, 0, 0]);
});

describe("without ids", () => {
  test.each([
    [49, [0, 1, 0, 0]],
    [51, [1, 0, 0, 0]],
  ])("a row moved by %i m", async (metres, expected) => {
    const catalogue = await emptyCatalogue();
    await catalogue.run(plainCsv(branch(0)));
    expect(counts(await catalogue.run(plainCsv(branch(metres))))).toEqual(expected);
  });

  test("neighbouring branches each keep their own venue, in any order", async () => {
    const catalogue = await emptyCatalogue();
    await catalogue.run(plainCsv(branch(0), branch(40)));
    await catalogue.run(plainCsv(branch(35), branch(5)));
    expect((await catalogue.venues()).map(({ lat }) => lat)).toEqual([+north(5), +north(35)]);
  });

  test("a venue takes the id that its row gains", async () => {
    const catalogue = await emptyCatalogue();
    await catalogue.run(plainCsv(branch(0)));
    await catalogue.run(plainCsv(branch(10, "v1")));
    expect(await catalogue.venues()).toMatchObject([{ source_id: "v1" }]);
  });
});

describe("namesakes a few steps apart", () => {
  const mapped = (id, metres) =>
    point({ id, name: "Vapur", amenity: "cafe" }, +north(metres), 27.14);

  test("are one venue when mapped twice, in one file or two", async () => {
    const catalogue = await emptyCatalogue();
    const both = geoJson(mapped("node/1", 0), mapped("way/2", 24), mapped("node/3", -26));
    expect(counts(await catalogue.run(both))).toEqual([2, 0, 0, 1]);
    expect(counts(await catalogue.run(geoJson(mapped("way/2", 24))))).toEqual([0, 0, 1, 0]);
  });

  test("are two when their author numbered them", async () => {
    const catalogue = await emptyCatalogue();
    await catalogue.run(plainCsv(branch(0, "a"), branch(5, "b")));
    await catalogue.run(plainCsv(branch(10, "c")));
    expect(await catalogue.venues()).toHaveLength(3);
  });
});

describe("a reviewer's work stays", () => {
  test.each([["v1"], [""]])("renamed, moved and hidden, with the id %j", async (id) => {
    const catalogue = await emptyCatalogue();
    await catalogue.run(plainCsv(`Vapur,izmir,cafe,Konak,38.43,27.14,,${id}`));
    const edits = { name: "İskele", lat: 38.46, district: "Karşıyaka", status: "hidden" };
    await catalogue.review("Vapur", edits);

    await catalogue.run(plainCsv(`Vapur,izmir,meyhane,Konak,38.4301,27.1401,,${id}`));
    expect(await catalogue.venues()).toMatchObject([{ ...edits, lng: 27.14, category: "meyhane" }]);
  });

  test("an edit made while the import is writing", async () => {
    const catalogue = await emptyCatalogue();
    const file = (district) =>
      plainCsv(
        ...Array.from({ length: 1000 }, (_, at) => `Yer ${at},,cafe,${district},38.43,27.14`)
      );
    await catalogue.run(file("Konak"));

    let edit;
    const onWritten = () => (edit ??= catalogue.review("Yer 999", { district: "Buca" }));
    await catalogue.run(file("Bornova"), { onWritten });
    await edit;
    const districts = (await catalogue.venues()).map(({ district }) => district);
    expect(districts).toEqual([...Array(999).fill("Bornova"), "Buca"]);
  });

  test("a venue that a reviewer created only gains what it lacks", async () => {
    const catalogue = await emptyCatalogue();
    await catalogue.run(plainCsv("Vapur,izmir,cafe,,38.43,27.14"));
    await catalogue.db.write((tx) => tx.updateTable("venues").set({ source_id: null }).execute());

    const path = plainCsv("VAPUR,izmir,pide,Konak,38.4301,27.14,,v1");
    await catalogue.run(path);
    expect(counts(await catalogue.run(path))).toEqual([0, 0, 1, 0]);
    expect(await catalogue.venues()).toMatchObject([
      { name: "Vapur", category: "cafe", lat: 38.43, district: "Konak" },
    ]);
  });

  test("the categories as they are now decide the placing", async () => {
    const catalogue = await emptyCatalogue();
    await catalogue.db.write(async (tx) => {
      await tx.updateTable("categories").set({ retired: 1 }).where("slug", "=", "pizza").execute();
      await tx
        .updateTable("categories")
        .set({ words: '["keşkek"]' })
        .where("slug", "=", "lokanta")
        .execute();
    });
    await catalogue.run(plainCsv("Roma Pizza,,,,38.43,27.14", "Aydın Keşkekçisi,,,,38.43,27.14"));
    expect(await catalogue.venues()).toMatchObject([
      { name: "Aydın Keşkekçisi", category: "lokanta" },
    ]);
  });
});

test("whatever was imported before, every row is accounted for and a repeat changes nothing", async () => {
  const catalogue = await emptyCatalogue();
  const row = fc
    .tuple(
      fc.constantFrom("Vapur Kafe", "VAPUR KAFE", "Mola Pide", "Müjgan"),
      fc.constantFrom("", "meyhane"),
      fc.constantFrom("", "Konak", "Buca"),
      fc.integer({ min: 0, max: 150 }),
      fc.constantFrom("", "", "", "a", "b", "node/1", "node/2", "way/1")
    )
    .map(
      ([name, kind, district, metres, id]) =>
        `${name},izmir,${kind},${district},${north(metres)},27.14,,${id}`
    );
  const file = fc.array(row, { minLength: 1, maxLength: 8 });

  await fc.assert(
    fc.asyncProperty(file, file, async (earlier, rows) => {
      await catalogue.db.write((tx) => tx.deleteFrom("venues").execute());
      await catalogue.run(plainCsv(...earlier));
      const first = await catalogue.run(plainCsv(...rows));
      expect(counts(first).reduce((sum, count) => sum + count)).toBe(rows.length);

      const venues = await catalogue.venues();
      expect(new Set(venues.map(({ source_id, name }) => `${source_id} ${name}`)).size).toBe(
        venues.length
      );
      expect(await catalogue.run(plainCsv(...rows))).toMatchObject({ added: 0, updated: 0 });
      expect(await catalogue.venues()).toEqual(venues);
    }),
    { seed: 7, numRuns: 80 }
  );
});

test("a category retired during an import gets no venues from it", async () => {
  const catalogue = await emptyCatalogue();
  const reviewer = await catalogue.reviewer();
  const write = catalogue.db.write;
  catalogue.db.write = async (work) => {
    catalogue.db.write = write;
    await reviewer.post("/review/categories/cafe/retire");
    return write(work);
  };
  await expect(catalogue.run(plainCsv(branch(0)))).rejects.toThrow("cafe was retired");
  expect(await catalogue.venues()).toEqual([]);
});
