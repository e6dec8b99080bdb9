import { PHOTO } from "@pulse/domain/rules/review";

export type Prepared = { webp: Buffer } | { problem: "not_an_image" | "too_many_pixels" };

const DECODERS = ["Jpeg", "Png", "Webp"].map((format) => `VipsForeignLoad${format}Buffer`);

/** Imported on first use, since it is large and most runs never see a photo. */
async function loadSharp() {
  const { default: sharp } = await import("sharp");
  // An upload must never reach the library's other decoders, such as those for SVG and TIFF.
  sharp.block({ operation: ["VipsForeignLoad"] });
  sharp.unblock({ operation: DECODERS });
  return sharp;
}

let loading: ReturnType<typeof loadSharp> | undefined;

/** Upright, no larger than a phone needs, and encoded afresh, which leaves all metadata behind. */
export async function prepareForPhones(file: Buffer): Promise<Prepared> {
  const sharp = await (loading ??= loadSharp());
  try {
    // The header alone is read here, so an oversized picture is never decoded.
    const { width, height } = await sharp(file, { limitInputPixels: false }).metadata();
    if (width * height > PHOTO.maxMegapixels * 1e6) return { problem: "too_many_pixels" };
    const webp = await sharp(file, { autoOrient: true, failOn: "error" })
      .resize(PHOTO.storedSide, PHOTO.storedSide, { fit: "inside", withoutEnlargement: true })
      .webp()
      .toBuffer();
    return { webp };
  } catch {
    return { problem: "not_an_image" };
  }
}
