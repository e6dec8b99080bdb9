import { randomUUID } from "node:crypto";
import { isSwappedCentre, leavesVenuesBehind } from "@pulse/domain/rules/cities";
import { foldName } from "@pulse/domain/rules/names";
import type { CityEdit, NewCity } from "@pulse/domain/schemas/review-catalogue";
import type { Queries } from "../../infrastructure/database/database";
import type { CityRow } from "../guide/catalogue";
import { Refusal } from "../refusal";
import { writeCatalogue, type CatalogueWrite } from "./catalogue-write";
import type { ReviewContext } from "./review-context";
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

export async function addCity(review: ReviewContext, city: NewCity): Promise<void> {
  await writeCatalogue(review, async ({ tx, directory }) => {
    checkCity(directory.cities, city);
    const id = randomUUID();
    await tx
      .insertInto("cities")
      .values({ ...city, id, status: "soon" })
      .execute();
    return { ids: [id], changes: changesOf({}, city) };
  });
}

async function hasSignals(tx: Queries, { key }: CityRow): Promise<boolean> {
  const venues = tx.selectFrom("venues").select("key").where("city_key", "=", key);
  const signals = tx
    .selectFrom("votes")
    .select("user_key")
    .where("venue_key", "in", venues)
    .where("kind", "is not", null)
    .unionAll(tx.selectFrom("duels").select("user_key").where("winner_key", "in", venues))
    .unionAll(tx.selectFrom("check_ins").select("user_key").where("venue_key", "in", venues));
  return Boolean(await signals.limit(1).executeTakeFirst());
}

export async function changeCity(
  review: ReviewContext,
  slug: string,
  { base, ...edit }: CityEdit & Partial<Pick<CityRow, "status">>
): Promise<void> {
  const { catalogue } = await review.guide.current();
  await writeCatalogue(review, async ({ tx, directory }) => {
    const city = directory.city(slug);
    const changes = changesOf(city, edit, base);
    if (changes.length === 0) return { isRepeat: true };
    const others = directory.cities.filter((other) => other !== city);
    checkCity(others, { ...city, ...edit });
    if (leavesVenuesBehind(city, { ...city, ...edit }, catalogue.venuesIn(city))) {
      const { field } = changes.find((change) => change.field.startsWith("center"))!;
      const message = `This centre is far from the venues of ${city.name}.`;
      throw new Refusal(422, "center_too_far", message, { field });
    }
    if (edit.status === "soon" && (await hasSignals(tx, city))) {
      throw new Refusal(409, "city_has_votes", `People have voted in ${city.name}.`);
    }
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
export async function removeCity(review: ReviewContext, slug: string): Promise<void> {
  await writeCatalogue(review, async (write) => {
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
