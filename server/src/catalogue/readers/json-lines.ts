import { ImportError } from "../import-error";
import { IMPORT_LIMITS, MEGABYTE } from "../limits";
import { asObject, fromFeature, type OnFeature } from "./json-features";

/** RFC 8142 puts it before each feature; most tools leave it out. */
const RECORD_SEPARATOR = "\u001E";

function parseLine(text: string, line: number): unknown {
  try {
    return JSON.parse(text);
  } catch (error) {
    throw new ImportError(`line ${line} is not valid JSON: ${(error as Error).message}`);
  }
}

/** GeoJSONSeq: one feature to a line. */
export async function readJsonLines(
  text: AsyncIterable<string>,
  onFeature: OnFeature
): Promise<void> {
  let line = 0;
  const read = (written: string): void => {
    line++;
    const json = written.replace(RECORD_SEPARATOR, "").trim();
    if (!json) return;
    const value = parseLine(json, line);
    if (!("geometry" in asObject(value))) {
      throw new ImportError(
        `line ${line} is not a GeoJSON feature; a whole collection needs the extension .geojson`
      );
    }
    onFeature(fromFeature(value), line);
  };

  // Not `readline`, which would gather a line of any length.
  let unfinished = "";
  for await (const piece of text) {
    const lines = piece.split("\n");
    lines[0] = unfinished + lines[0];
    unfinished = lines.pop()!;
    lines.forEach(read);
    if (unfinished.length > IMPORT_LIMITS.recordLength) {
      throw new ImportError(
        `line ${line + 1} is longer than the limit of ${IMPORT_LIMITS.recordLength / MEGABYTE} MB`
      );
    }
  }
  read(unfinished);
}
