import { randomUUID } from "node:crypto";
import { isSwappedCentre } from "@pulse/domain/rules/cities";
import { foldName } from "@pulse/domain/rules/names";
import type { CityEdit, NewCity } from "@pulse/domain/schemas/review-catalogue";
import type { CityRow } from "../guide/catalogue";
import { Refusal } from "../refusal";
import { writeCatalogue, type CatalogueWrite } from "./catalogue-write";
import type { Desk } from "./desk";
import { changesOf } from "./edits";

function checkCity(others: readonly CityRow[], city: NewCity): void {
  const holder = others.find(
    ({ slug, name }) => slug === city.slug || foldName(name) === foldName(city.name)
  );
  if (holder) {
    throw new Refusal(409, "name_taken", `${holder.name} has that name or slug.`, {
      field: holder.slug === city.slug ? "slug" : "name",
    });
  }
  if (isSwappedCentre({ lat: city.center_lat, lng: city.center_lng })) {
    const message = "Latitude and longitude are swapped.";
    throw new Refusal(422, "swapped_center", message, { field: "center_lat" });
  }
}

export async function addCity(desk: Desk, city: NewCity): Promise<void> {
  await writeCatalogue(desk, async ({ tx, directory }) => {
    checkCity(directory.cities, city);
    const id = randomUUID();
    await tx
      .insertInto("cities")
      .values({ ...city, id, status: "soon" })
      .execute();
    return { ids: [id], changes: changesOf({}, city) };
  });
}

export async function changeCity(
  desk: Desk,
  slug: string,
  { base, ...edit }: CityEdit & { status?: "live" }
): Promise<void> {
  await writeCatalogue(desk, async ({ tx, directory }) => {
    const city = directory.city(slug);
    const changes = changesOf(city, edit, base);
    if (changes.length === 0) return { isRepeat: true };
    const others = directory.cities.filter((other) => other !== city);
    checkCity(others, { ...city, ...edit });
    await tx.updateTable("cities").set(edit).where("key", "=", city.key).execute();
    return { ids: [city.id], changes };
  });
}

async function isInUse({ tx }: CatalogueWrite, { key }: CityRow): Promise<boolean> {
  for (const table of ["venues", "suggestions", "curator_lists"] as const) {
    const rows = tx.selectFrom(table).select("id").where("city_key", "=", key);
    if (await rows.limit(1).executeTakeFirst()) return true;
  }
  return false;
}

/** For a city that was added by mistake. */
export async function removeCity(desk: Desk, slug: string): Promise<void> {
  await writeCatalogue(desk, async (write) => {
    const city = write.directory.city(slug);
    if (write.directory.cities.length === 1 || (await isInUse(write, city))) {
      const message = "The last city stays, as does one with venues, suggestions or curator lists.";
      throw new Refusal(409, "city_in_use", message);
    }
    await write.tx.deleteFrom("district_outlines").where("city_key", "=", city.key).execute();
    await write.tx.deleteFrom("cities").where("key", "=", city.key).execute();
    return { ids: [city.id], changes: changesOf(city, { name: null }) };
  });
}
