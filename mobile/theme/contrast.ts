const CHANNEL_WEIGHTS = [0.2126, 0.7152, 0.0722];

function luminance(color: string): number {
  return CHANNEL_WEIGHTS.reduce((sum, weight, index) => {
    const level = parseInt(color.slice(1 + 2 * index, 3 + 2 * index), 16) / 255;
    return sum + weight * (level <= 0.04045 ? level / 12.92 : ((level + 0.055) / 1.055) ** 2.4);
  }, 0);
}

/** The WCAG contrast ratio of two `#rrggbb` colours, from 1 to 21. */
export function contrastRatio(a: string, b: string): number {
  const levels = [luminance(a) + 0.05, luminance(b) + 0.05];
  return Math.max(...levels) / Math.min(...levels);
}

export const AA_CONTRAST = 4.5;

/** White where it meets AA, otherwise black, which then always does. */
export function readableOn(background: string): string {
  return contrastRatio("#ffffff", background) >= AA_CONTRAST ? "#ffffff" : "#000000";
}

/** Moves a colour by `share` of the way to white, or by a negative share towards black. */
export function tinted(color: string, share: number): string {
  return color.replace(/[0-9a-f]{2}/gi, (pair) => {
    const level = parseInt(pair, 16);
    const moved = level + share * (share > 0 ? 255 - level : level);
    return Math.floor(moved).toString(16).padStart(2, "0");
  });
}

/** A fill that can carry text. A colour that nearly takes white is deepened until it does. */
export function labelColors(color: string): { fill: string; ink: string } {
  const shades = [0, -0.05, -0.1, -0.15].map((share) => tinted(color, share));
  const fill = shades.find((shade) => readableOn(shade) === "#ffffff") ?? color;
  return { fill, ink: readableOn(fill) };
}
