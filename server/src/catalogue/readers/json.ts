import { JSONParser, TokenType } from "@streamparser/json";
import { ImportError } from "../import-error";
import { IMPORT_LIMITS, MEGABYTE } from "../limits";
import { centreOf } from "../rows/geometry";
import { quoted } from "../quoting";
import { asObject, fromElement, fromFeature, type OnFeature } from "./json-features";

const PATHS = [
  "$.features.*",
  "$.elements.*",
  "$.crs",
  "$.spatialReference",
  "$.remark",
  "$.exceededTransferLimit",
  "$.properties.exceededTransferLimit",
];
/** WGS 84, and the European and Turkish frames that lie within a metre of it. */
const DEGREES = /\b(?:CRS:?84|4326|4979|4258|5252)$/i;

const CUT_SHORT =
  "ArcGIS has cut this answer short (exceededTransferLimit); export the whole layer, or query it in parts that each fit";

function checkReferenceSystem(value: unknown): void {
  const { properties, latestWkid, wkid } = asObject(value);
  const { name, code } = asObject(properties);
  const system = String(name ?? code ?? latestWkid ?? wkid ?? "CRS84");
  if (DEGREES.test(system)) return;
  const shown = system.replace(/^(?:.*EPSG:.*:|EPSG:)?(\d+)$/, "EPSG:$1");
  throw new ImportError(
    `the coordinates are in the reference system ${quoted(shown)}; export the layer again in EPSG:4326 (WGS 84)`
  );
}

function parserWithinDepth(): JSONParser {
  const parser = new JSONParser({ paths: PATHS, keepStack: false });
  let depth = 0;
  parser.onToken = ({ token }) => {
    if (token === TokenType.RIGHT_BRACE || token === TokenType.RIGHT_BRACKET) depth--;
    if (token !== TokenType.LEFT_BRACE && token !== TokenType.LEFT_BRACKET) return;
    if (++depth > IMPORT_LIMITS.jsonDepth) {
      throw new ImportError(
        `the JSON is nested deeper than the limit of ${IMPORT_LIMITS.jsonDepth} levels`
      );
    }
  };
  return parser;
}

function readElement(value: unknown, onFeature: OnFeature): void {
  const feature = fromElement(value);
  if (!feature) return;
  if (asObject(value).type !== "node" && !centreOf(feature.geometry.coordinates)) {
    throw new ImportError(
      `${quoted(String(feature.id))} has no position; end the query with "out center;"`
    );
  }
  onFeature(feature);
}

/** One feature at a time: the parsed tree of a whole export is many times the size of its file. */
export async function readJson(text: AsyncIterable<string>, onFeature: OnFeature): Promise<void> {
  const parser = parserWithinDepth();
  let count = 0;
  let unparsed = 0;
  parser.onValue = ({ value, key, stack }) => {
    unparsed = 0;
    if (typeof key === "number") {
      count++;
      if (stack.at(-1)?.key === "elements") readElement(value, onFeature);
      else onFeature(fromFeature(value));
    } else if (key === "exceededTransferLimit") {
      if (value === true) throw new ImportError(CUT_SHORT);
    } else if (key !== "remark") {
      checkReferenceSystem(value);
    } else if (String(value).includes("error")) {
      throw new ImportError(
        `Overpass stopped early, with ${quoted(String(value))}; run the query again`
      );
    }
  };

  for await (const piece of text) {
    unparsed += piece.length;
    if (unparsed > IMPORT_LIMITS.recordLength) {
      throw new ImportError(
        `feature ${count + 1} is larger than the limit of ${IMPORT_LIMITS.recordLength / MEGABYTE} MB`
      );
    }
    try {
      parser.write(piece);
    } catch (error) {
      if (error instanceof ImportError) throw error;
      if (parser.isEnded && count === 0) {
        throw new ImportError(
          "the file holds several JSON values; if it is GeoJSONSeq, give it the extension .geojsonseq"
        );
      }
      const where = `near feature ${count + 1}`;
      throw new ImportError(`the file is not valid JSON ${where}: ${(error as Error).message}`);
    }
  }
  if (!parser.isEnded) throw new ImportError("the JSON stops halfway; export the file again");
  if (count === 0) {
    throw new ImportError("the file holds no features; export it as a GeoJSON FeatureCollection");
  }
}
