import { useOutlinedDistricts, type OutlinedDistrict } from "@/data/reads/districts";
import type { MapColors } from "@/theme/mapColors";
import { useTheme } from "@/theme/useTheme";
import { isOutlined } from "./districtShapes";
import type { PinMapProps } from "./types";

interface Ground {
  districts: OutlinedDistrict[];
  colors: MapColors;
  /** False if a pin would seem to lie in the sea, as one of another city would. */
  hasSea: boolean;
}

/** What lies under the pins of a map without streets. */
export function useGround({ city, pins }: PinMapProps): Ground {
  const { sea, well, card, muted } = useTheme().colors;
  const districts = useOutlinedDistricts(city);
  const hasSea = pins.every((pin) => isOutlined(districts, pin));
  const colors = { sea: hasSea ? sea : well, land: card, lit: card, ink: muted, litInk: muted };
  return { districts, colors, hasSea };
}
