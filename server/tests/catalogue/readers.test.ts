import { readFileSync, truncateSync } from "node:fs";
import { strFromU8, strToU8, unzipSync, zipSync } from "fflate";
import { describe, expect, test } from "vitest";
import { IMPORT_LIMITS } from "../../src/catalogue/limits";
import { readVenueFile } from "../../src/catalogue/readers/venue-file";
import { csv, fileWith, geoJson, newPath, point, polygon, ring, workbook } from "./files";

const rowsOf = async (path, sheet) => (await readVenueFile(path, sheet)).rows;
const numbered = async (path) => (await rowsOf(path)).map(({ row, fields }) => [row, fields.name]);
const HEADER = ["Ad", "Enlem", "Boylam"];

async function workbookWith(change) {
  const parts = unzipSync(readFileSync(await workbook({ A: [HEADER, ["Vapur", 38.4, 27.1]] })));
  const sheet = "xl/worksheets/sheet1.xml";
  return zipSync({ ...parts, [sheet]: strToU8(change(strFromU8(parts[sheet]))) });
}

describe("row numbers are those that a spreadsheet shows", () => {
  test("in a CSV with a hint, a title, blanks, a cell of two lines and a repeated header", async () => {
    const header = HEADER.join(";");
    const path = csv("sep=;", "Liste", "", header, '"Vapur\nKafe";1;2', ";;", header, "Mola;1;2");
    expect(await numbered(path)).toEqual([
      [4, "Vapur Kafe"],
      [7, "Mola"],
    ]);
  });

  test("in a workbook, where a name may be a number", async () => {
    const path = await workbook({ A: [[], ["Liste"], HEADER, [], [1924, 38.4, 27.1]] });
    expect(await numbered(path)).toEqual([[5, "1924"]]);
  });
});

describe("workbooks", () => {
  const sheet = (name) => [HEADER, [name, 38.4, 27.1]];

  test("the sheet with venues is found behind a cover", async () => {
    const path = await workbook({ Kapak: [["Notlar"]], Liste: sheet("Vapur") });
    expect(await numbered(path)).toEqual([[2, "Vapur"]]);
  });

  test("of two such sheets, one must be named", async () => {
    const path = await workbook({ İzmir: sheet("Vapur"), Bodrum: sheet("Gulet") });
    await expect(rowsOf(path)).rejects.toThrow('"İzmir", "Bodrum" all hold venues');
    await expect(rowsOf(path, "Ankara")).rejects.toThrow("no such sheet");
    expect((await rowsOf(path, "Bodrum"))[0].fields.name).toBe("Gulet");
  });

  test("one that unpacks past the limit is refused, however small it is", async () => {
    const bytes = await workbookWith((xml) => xml + " ".repeat(IMPORT_LIMITS.unpackedBytes));
    expect(bytes.length).toBeLessThan(200_000);
    await expect(rowsOf(fileWith(bytes, "xlsx"))).rejects.toThrow("unpacks to more than");
  });

  test("one that understates its size is not unpacked past it", async () => {
    const padding = " ".repeat(1_000_000);
    const bytes = Buffer.from(await workbookWith((xml) => xml.replace("<row", `${padding}<row`)));
    const directoryEntry = bytes.lastIndexOf("xl/worksheets/sheet1.xml") - 46;
    bytes.writeUInt32LE(1000, directoryEntry + 24);
    await expect(rowsOf(fileWith(bytes, "xlsx"))).rejects.toThrow("workbook cannot be read");
  });

  test.each([
    '<row r="1048576"><c r="XFD1048576"><v>1</v></c></row>',
    '<row r="2000000000"></row>',
  ])("the gap up to %s is not filled", async (stray) => {
    const bytes = await workbookWith((xml) => xml.replace("</sheetData>", `${stray}</sheetData>`));
    await expect(rowsOf(fileWith(bytes, "xlsx"))).rejects.toThrow("delete stray cells");
  });
});

describe("GeoJSON", () => {
  test("a building is read as its centre, and contact tags are not read", async () => {
    const tags = { name: "Vapur", phone: "+90 232 000 00 00", email: "a@example.com", shop: null };
    const [{ fields }] = await rowsOf(geoJson(polygon(tags, ring(38, 27, 38.5, 27.5))));
    expect(fields).toEqual({ name: "Vapur", lat: "38.25", lng: "27.25" });
  });

  test("names come whole across the parser's chunks", async () => {
    const name = `Çay ${"🍵".repeat(70)}`;
    const rows = await rowsOf(geoJson(...Array(3000).fill(point({ name }, 38.4, 27.1))));
    expect(rows.map(({ fields }) => fields.name)).toEqual(Array(3000).fill(name));
  });

  test("a feature that is none still takes its number", async () => {
    const path = geoJson(null, { properties: { name: "Mola" }, geometry: null });
    expect(await rowsOf(path)).toEqual([
      { row: 1, fields: {} },
      { row: 2, fields: { name: "Mola" } },
    ]);
  });
});

describe("a file is refused whole", () => {
  const windows1254 = Buffer.from("Ad;Enlem;Boylam\nK\xF6fteci \xDEakir;38,4;27,1", "latin1");
  const cutShort = readFileSync(geoJson(point({}, 1, 2), point({}, 1, 2))).subarray(0, -20);

  test.each([
    ["no such file", newPath("csv")],
    ["is empty", fileWith("")],
    ["CSV UTF-8", fileWith(windows1254)],
    ["CSV UTF-8", fileWith(Buffer.from("\uFEFFAd\tEnlem\tBoylam", "utf16le"), "txt")],
    ["no column headed lng (Boylam)", csv("Ad;Enlem", "Vapur;38,4")],
    ["two name columns", csv("name,name,lat,lng")],
    ["row 2 has a misplaced or unclosed quote", csv("name,lat,lng", '"Vapur,1,2', "Mola,1,2")],
    ["stops halfway", fileWith(cutShort, "geojson")],
    ["not valid JSON", fileWith("<osm/>", "geojson")],
    ["no features", fileWith('{"elements":[]}', "json")],
    ["workbook cannot be read", fileWith("name,lat,lng", "xlsx")],
    ["save it as .xlsx", fileWith("x", "xls")],
  ])("with: %s", async (message, path) => {
    const error = await rowsOf(path).catch((refusal) => refusal);
    expect(error.message).toContain(`${path}: `);
    expect(error.message).toContain(message);
  });

  test("past the size limit", async () => {
    const path = csv("name,lat,lng");
    truncateSync(path, IMPORT_LIMITS.fileBytes + 1);
    await expect(rowsOf(path)).rejects.toThrow("limit of 50 MB");
  });

  test("past the row limit, and not at it", async () => {
    const withRows = (count) => fileWith(`name,lat,lng\n${"a,1,2\n".repeat(count)}`);
    expect(await rowsOf(withRows(IMPORT_LIMITS.rows))).toHaveLength(IMPORT_LIMITS.rows);
    await expect(rowsOf(withRows(IMPORT_LIMITS.rows + 1))).rejects.toThrow("limit of 100000 rows");
  });
});
