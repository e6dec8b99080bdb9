import type { Outline } from "@pulse/domain/schemas/districts";
import type { Queries } from "../../infrastructure/database/database";

/**
 * Replaces a city's outlines, but for those of other districts that hold venues. Call it under a
 * catalogue revision, by which servers notice.
 */
export async function storeOutlines(
  tx: Queries,
  city_key: number,
  outlines: ReadonlyMap<string, Outline>
): Promise<void> {
  const inUse = tx.selectFrom("venues").select("district").where("city_key", "=", city_key);
  await tx
    .deleteFrom("district_outlines")
    .where("city_key", "=", city_key)
    .where("name", "not in", inUse)
    .execute();
  for (const [name, shape] of outlines) {
    const outline = JSON.stringify(shape);
    await tx
      .insertInto("district_outlines")
      .values({ city_key, name, outline })
      .onConflict((conflict) => conflict.columns(["city_key", "name"]).doUpdateSet({ outline }))
      .execute();
  }
}
