import fc from "fast-check";
import { AA_CONTRAST, contrastRatio, labelColors, readableOn } from "@/theme/contrast";
import { mapColors } from "@/theme/mapColors";
import { palettes } from "@/theme/tokens";
import { fillOf, inkOf, softOf } from "@/theme/tones";

const TONES = ["primary", "success", "danger", "warning", "neutral"];
const anyColor = fc.nat(0xffffff).map((value) => `#${value.toString(16).padStart(6, "0")}`);

it("measures contrast as WCAG does", () => {
  expect(contrastRatio("#000000", "#ffffff")).toBeCloseTo(21);
  expect(contrastRatio("#767676", "#ffffff")).toBeCloseTo(4.54);
  expect(contrastRatio("#ffffff", "#FF0000")).toBeCloseTo(4.0);
});

it("finds readable text for any colour that a reviewer gives a category", () => {
  fc.assert(
    fc.property(anyColor, (color) => {
      const { fill, ink } = labelColors(color);
      expect(contrastRatio(fill, ink)).toBeGreaterThanOrEqual(AA_CONTRAST);
      expect(contrastRatio(color, readableOn(color))).toBeGreaterThanOrEqual(AA_CONTRAST);
    }),
    { seed: 1, numRuns: 2000 }
  );
});

it("keeps text on a venue's map readable in any such colour", () => {
  fc.assert(
    fc.property(anyColor, (color) => {
      const { sea, land, lit, ink, litInk } = mapColors(color);
      const ratios = [
        contrastRatio(sea, ink),
        contrastRatio(land, ink),
        contrastRatio(lit, litInk),
      ];
      expect(Math.min(...ratios)).toBeGreaterThanOrEqual(AA_CONTRAST);
    }),
    { seed: 1, numRuns: 2000, examples: [["#ffffff"], ["#000000"], ["#FFE066"]] }
  );
});

it("deepens a colour that nearly takes white, and leaves a pale one alone", () => {
  expect(labelColors("#B87D0A").ink).toBe("#ffffff");
  expect(labelColors("#ffe066")).toEqual({ fill: "#ffe066", ink: "#000000" });
});

it.each(Object.entries(palettes))("meets AA with every pairing of the %s theme", (_, colors) => {
  const pairs = [
    ...[...TONES, "muted"].flatMap((tone) =>
      [colors.page, colors.card, colors.well].map((ground) => [inkOf(colors, tone), ground])
    ),
    ...TONES.map((tone) => [inkOf(colors, tone), softOf(colors, tone)]),
    ...TONES.map((tone) => Object.values(fillOf(colors, tone))),
    [colors.text, colors.raised],
    [colors.muted, colors.sea],
  ];
  expect(pairs.filter(([a, b]) => contrastRatio(a, b) < AA_CONTRAST)).toEqual([]);
});
