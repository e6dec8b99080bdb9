import { AA_CONTRAST, contrastRatio, readableOn, tinted } from "./contrast";

export interface MapColors {
  sea: string;
  land: string;
  /** A district that the map is about. */
  lit: string;
  /** For text on the sea or the land. */
  ink: string;
  litInk: string;
}

const INK = "#ffffff";
const LAND_TINT = 0.14;
const LIT_TINT = 0.4;

/** A map's shades of one colour, which is deepened until the land can carry white text. */
export function mapColors(color: string): MapColors {
  let sea = color;
  while (contrastRatio(tinted(sea, LAND_TINT), INK) < AA_CONTRAST) sea = tinted(sea, -0.03);
  const [land, lit] = [tinted(sea, LAND_TINT), tinted(sea, LIT_TINT)];
  return { sea, land, lit, ink: INK, litInk: readableOn(lit) };
}
