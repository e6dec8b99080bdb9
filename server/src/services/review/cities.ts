import { randomUUID } from "node:crypto";
import { foldName } from "@pulse/domain/rules/names";
import type { CityFields, NewCity } from "@pulse/domain/schemas/review-catalogue";
import type { CityRow } from "../guide/catalogue";
import { Refusal } from "../refusal";
import { writeCatalogue } from "./catalogue-write";
import type { Desk } from "./desk";

function checkNameIsFree(
  others: readonly CityRow[],
  { slug, name }: Pick<NewCity, "slug" | "name">
) {
  const holder = others.find((one) => one.slug === slug || foldName(one.name) === foldName(name));
  if (holder) throw new Refusal(409, "name_taken", `${holder.name} has that name or slug.`);
}

export async function addCity(desk: Desk, city: NewCity): Promise<void> {
  await writeCatalogue(desk, async ({ tx, directory }) => {
    checkNameIsFree(directory.cities, city);
    const id = randomUUID();
    await tx
      .insertInto("cities")
      .values({ ...city, id, status: "soon" })
      .execute();
    return { ids: [id] };
  });
}

export async function changeCity(
  desk: Desk,
  slug: string,
  changes: CityFields | { status: "live" }
): Promise<void> {
  await writeCatalogue(desk, async ({ tx, directory }) => {
    const city = directory.city(slug);
    const others = directory.cities.filter((other) => other !== city);
    checkNameIsFree(others, { ...city, ...changes });
    await tx.updateTable("cities").set(changes).where("key", "=", city.key).execute();
    return { ids: [city.id] };
  });
}
