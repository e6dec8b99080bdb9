import { foldName } from "@pulse/domain/rules/names";
import { perContext, type Context } from "../context";
import { Refusal } from "../refusal";
import { perBoard, type Catalogue } from "./catalogue";
import { districtsOf } from "./districts";

const spellingsOf = perContext(() =>
  perBoard((board) => [...new Set([...board.venues.values()].map(({ district }) => district))])
);

/** The area that a query's districts name, in every spelling that the city's venues have for them. */
export async function areaOfDistricts(
  ctx: Context,
  catalogue: Catalogue,
  citySlug: string,
  names: readonly string[] = []
): Promise<{ districts: string[] } | undefined> {
  if (names.length === 0) return undefined;
  const { districts } = await districtsOf(ctx, catalogue, citySlug);
  const known = new Set(districts.map(({ name }) => foldName(name)));
  const unknown = names.find((name) => !known.has(foldName(name)));
  if (unknown !== undefined) {
    const message = `This city has no district "${unknown}".`;
    throw new Refusal(404, "unknown_district", message, { field: "districts" });
  }
  const spellings = new Set(catalogue.boardsIn(citySlug, undefined).flatMap(spellingsOf(ctx)));
  const wanted = names.map(foldName);
  return { districts: [...spellings].filter((name) => wanted.includes(foldName(name))) };
}
