import { extname } from "node:path";
import { text } from "node:stream/consumers";
import { ImportError } from "../import-error";
import { IMPORT_LIMITS } from "../limits";
import { coordinateTexts } from "../rows/coordinates";
import type { SourceRow } from "../rows/fields";
import { withLabelsAsTags } from "../rows/labels";
import { naming, readBytes, readUtf8 } from "./bytes";
import { readDelimited } from "./delimited";
import { isMapFile, readMap } from "./features";
import { readWorkbook } from "./workbook";

export interface VenueFile {
  rows: SourceRow[];
  /** The rows that Overture or Foursquare call no place to eat or drink: too many to keep. */
  otherPlaces?: { first: SourceRow; count: number };
  /** Saved where the comma is the decimal mark, as Turkish Excel does. */
  usesSemicolons: boolean;
}

/** What to do about the formats that people bring and that are not read. */
const ADVICE: readonly [RegExp, string][] = [
  [/^\.(?:xls|xlsb|ods|numbers)$/, "save it as .xlsx or as CSV UTF-8"],
  [/^\.(?:shp|dbf|gpkg|gml|fgb|topojson)$/, "export the layer as GeoJSON in EPSG:4326"],
  [/^\.(?:geo)?parquet$/, "download Overture as GeoJSONSeq, and Foursquare as CSV"],
  [/^\.(?:osm|pbf|xml)$/, "export it as GeoJSON or KML, or ask Overpass for [out:json]"],
  [/^\.(?:zip|tgz|gz)$/, "unpack it and import the file inside"],
];
const METRES = /^-?\d{5,}(?:[.,]\d+)?$/;
const GOOGLE_LINK = /google\.[a-z.]+\/maps|maps\.google\.|goo\.gl\//;

/** A fault that every row has is the file's, and is said once. */
function checkCoordinates(rows: readonly SourceRow[]): void {
  let example: string | undefined;
  for (const { fields } of rows) {
    const written = coordinateTexts(fields);
    if (written.includes("")) continue;
    if (!written.every((value) => METRES.test(value))) return;
    example ??= written.join(" and ");
  }
  if (example) {
    throw new ImportError(
      `coordinates such as ${example} are metres, or have lost their decimal mark; export them again as degrees, in EPSG:4326 (WGS 84)`
    );
  }
  if (rows.some(({ fields }) => GOOGLE_LINK.test(fields.position ?? ""))) {
    throw new ImportError(
      "Google gives this list's places as links, without coordinates; put them on a map in My Maps and export it as KML, or add lat and lng columns"
    );
  }
}

/** Reads all of a file or refuses it. Its extension tells the format. */
export function readVenueFile(path: string, sheet?: string): Promise<VenueFile> {
  return naming(path, async () => {
    const rows: SourceRow[] = [];
    let otherPlaces: VenueFile["otherPlaces"];
    const keep = (row: SourceRow): void => {
      const fields = withLabelsAsTags(row.fields);
      if (!fields) {
        (otherPlaces ??= { first: row, count: 0 }).count++;
      } else if (rows.push({ ...row, fields }) > IMPORT_LIMITS.rows) {
        throw new ImportError(`the file has more than the limit of ${IMPORT_LIMITS.rows} rows`);
      }
    };

    const extension = extname(path).toLowerCase();
    const advice = ADVICE.find(([extensions]) => extensions.test(extension))?.[1];
    if (advice) throw new ImportError(`${extension} files are not read; ${advice}`);
    let delimiter: string | undefined;
    if ([".xlsx", ".xlsm"].includes(extension)) {
      await readWorkbook(await readBytes(path), sheet, keep);
    } else if (isMapFile(extension)) {
      await readMap(path, keep);
    } else {
      delimiter = readDelimited(await text(readUtf8(path)), keep);
    }
    checkCoordinates(rows);
    return { rows, otherPlaces, usesSemicolons: delimiter === ";" };
  });
}
