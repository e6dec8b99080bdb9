import { writeFile } from "node:fs/promises";
import Papa from "papaparse";
import { ImportError } from "./import-error";
import { statedCategory } from "./judge";
import { coordinateTexts } from "./rows/coordinates";
import { firstHeading, type Field } from "./rows/fields";
import { NEEDS_ESCAPE } from "./rows/formulas";
import { sourceIdOf } from "./rows/source-ids";
import { printable } from "./quoting";
import { type Skip } from "./skips";

const PLAIN_HEADER = "name,city,category,district,lat,lng,photo_urls,source_id".split(",");
const WITH_OWN_COLUMNS: readonly Field[] = [
  "name",
  "city",
  "category",
  "district",
  "lat",
  "lng",
  "position",
  "photos",
  "sourceId",
  "foursquareId",
  "id",
  "type",
  "leftOutAs",
];
/** Without it Excel reads the file in a legacy encoding. */
const BYTE_ORDER_MARK = "\uFEFF";

export interface SkippedFormat {
  /** With decimal commas, for the Excel that saved the imported file. */
  usesSemicolons: boolean;
  /** For rows that named none. */
  city: string | undefined;
}

function cellsOf(
  { source, reason }: Skip,
  others: readonly Field[],
  format: SkippedFormat
): string[] {
  const { fields } = source;
  const coordinates = coordinateTexts(fields).map((text) =>
    format.usesSemicolons ? text.replace(/^(\d{1,2})\.(\d+)$/, "$1,$2") : text
  );
  return [
    fields.name,
    fields.city ?? format.city,
    statedCategory(fields),
    fields.district,
    ...coordinates,
    fields.photos,
    sourceIdOf(fields),
    ...others.map((field) => fields[field]),
    source.row,
    reason,
  ].map((cell) => printable(String(cell ?? "")));
}

export async function writeSkipped(
  path: string,
  skips: readonly Skip[],
  format: SkippedFormat
): Promise<void> {
  // With its tags and details, a row left as it is gets the same verdict, and a corrected one loses nothing.
  const filled = new Set(skips.flatMap(({ source }) => Object.keys(source.fields) as Field[]));
  const others = [...filled].filter((field) => !WITH_OWN_COLUMNS.includes(field));
  const header = [...PLAIN_HEADER, ...others.map(firstHeading), "row", "reason"];
  const csv = Papa.unparse([header, ...skips.map((skip) => cellsOf(skip, others, format))], {
    delimiter: format.usesSemicolons ? ";" : ",",
    escapeFormulae: NEEDS_ESCAPE,
    // A spreadsheet set to the other delimiter must not find a formula after one.
    quotes: (cell) => /[,;]/.test(String(cell)),
  });
  await writeFile(path, `${BYTE_ORDER_MARK}${csv}\r\n`).catch((error: NodeJS.ErrnoException) => {
    throw new ImportError(`${path}: the skipped rows cannot be written there (${error.code})`);
  });
}
