import type { Language } from "@pulse/domain/rules/languages";
import type { Venue } from "@pulse/domain/schemas/venues";
import type { Context } from "../services/context";
import { districtsOf } from "../services/guide/districts";
import type { Guide } from "../services/guide/guide";
import { drawScene, isMap, type Scene } from "./map";

const PAGE_PICTURE = { width: 720, height: 400 };

/** What a page about venues of one city and category, and its preview, say of where they are. */
export async function settingOf(
  ctx: Context,
  { catalogue }: Guide,
  slugs: { city: string; category: string },
  pinned: readonly (Venue & { rank?: number })[],
  language: Language
) {
  const category = catalogue.category(slugs.category);
  const { districts, etag } = await districtsOf(ctx, catalogue, slugs.city);
  const scene: Scene = {
    color: category.color,
    districts,
    districtsVersion: etag,
    caption: pinned[0]?.district ?? "",
    pins: pinned.map(({ lat, lng, district, rank }) => ({ lat, lng, district, rank })),
  };
  return {
    cityName: catalogue.city(slugs.city).name,
    categoryName: category[`name_${language}`],
    scene,
    // Outlines do not say where they came from, and but for the sample's it is OpenStreetMap.
    credited: [...pinned, { from_osm: isMap(scene) && !ctx.isSample }],
  };
}

export const pagePicture = (scene: Scene): string => drawScene(scene, PAGE_PICTURE);
