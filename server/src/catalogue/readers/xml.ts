import { gpxGen, kmlWithFolders, type Folder } from "@tmcw/togeojson";
import { DOMParser } from "@xmldom/xmldom";
import { ImportError } from "../import-error";
import { IMPORT_LIMITS, MEGABYTE } from "../limits";
import { quoted } from "../quoting";
import { decodeUtf8 } from "./bytes";
import { fromFeature, type OnFeature } from "./json-features";
import { unpack } from "./zip";

/** Skips over text that only looks like markup, as the HTML of a description does. */
const MARKUP = /<!\[CDATA\[[^]*?(?:\]\]>|$)|<!--[^]*?(?:-->|$)|<[/?!]|\/>|<|=\s*["']/g;

/** Before parsing, since the tree takes over a kilobyte for each tag or attribute. */
function checkMarkup(xml: string): void {
  if (xml.length > IMPORT_LIMITS.xmlLength) {
    throw new ImportError(
      `the XML is larger than the limit of ${IMPORT_LIMITS.xmlLength / MEGABYTE} MB; split it`
    );
  }
  let [nodes, depth] = [0, 0];
  for (const [mark] of xml.matchAll(MARKUP)) {
    if (mark === "</" || mark === "/>") depth--;
    else if (++nodes > IMPORT_LIMITS.xmlNodes) {
      throw new ImportError(
        `the file has more than the limit of ${IMPORT_LIMITS.xmlNodes} tags and attributes; split it`
      );
    }
    if (mark === "<" && ++depth > IMPORT_LIMITS.xmlDepth) {
      throw new ImportError(
        `the XML is nested deeper than the limit of ${IMPORT_LIMITS.xmlDepth} levels`
      );
    }
  }
  if (depth > 0) throw new ImportError("the XML stops halfway; export the file again");
}

function parse(xml: string, root: string): Document {
  checkMarkup(xml);
  let fault: string | undefined;
  // The parser carries on past a fault, and would drop places without a word.
  const errorHandler = (_level: string, message: string): void => {
    fault ??= message;
    throw new ImportError("the XML is broken");
  };
  try {
    const document = new DOMParser({ errorHandler }).parseFromString(xml.trim(), "text/xml");
    if (document.documentElement?.localName === root) return document;
  } catch (error) {
    const cause = (fault ?? String(error)).replace(/^\[.*?\]\s*/, "").split("\n")[0]!;
    throw new ImportError(`the file is not valid XML: ${quoted(cause)}`);
  }
  throw new ImportError(`the file is not ${root.toUpperCase()}, whatever its name says`);
}

function readFolder(children: Folder["children"], layer: unknown, onFeature: OnFeature): void {
  for (const child of children) {
    if (child.type === "folder") {
      readFolder(child.children, child.meta.name, onFeature);
    } else {
      // A layer's name, such as Kahvaltı, tells what is served.
      const feature = fromFeature(child);
      onFeature({ ...feature, properties: { cuisine: layer, ...feature.properties } });
    }
  }
}

export function readKml(xml: string, onFeature: OnFeature): void {
  const document = parse(xml, "kml");
  const has = (tag: string): boolean => document.getElementsByTagName(tag).length > 0;
  if (has("NetworkLink") && !has("Placemark")) {
    throw new ImportError(
      'the file only links to a map online; export it again without "Keep data up to date"'
    );
  }
  readFolder(kmlWithFolders(document).children, undefined, onFeature);
}

export function readKmz(bytes: Uint8Array, onFeature: OnFeature): void {
  let maps: Uint8Array[];
  try {
    maps = Object.values(unpack(bytes, /^(?!__MACOSX\/).*\.kml$/i));
  } catch (error) {
    if (error instanceof ImportError) throw error;
    throw new ImportError(
      `the KMZ cannot be unpacked (${(error as Error).message}); export it again`
    );
  }
  // Organic Maps packs a file for each list, and an index of links to them.
  const texts = maps.map(decodeUtf8);
  const withPlaces = texts.filter((xml) => xml.includes("<Placemark"));
  for (const xml of withPlaces.length > 0 ? withPlaces : texts) readKml(xml, onFeature);
}

/** Only the waypoints, and only their names: what a device calls their type is no category. */
export function readGpx(xml: string, onFeature: OnFeature): void {
  for (const { geometry, properties } of gpxGen(parse(xml, "gpx"))) {
    if (geometry.type !== "Point") continue;
    onFeature({ properties: { name: properties?.name }, geometry: { ...geometry } });
  }
}
