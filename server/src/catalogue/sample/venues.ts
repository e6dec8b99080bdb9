import { randomUUID } from "node:crypto";
import { changeCatalogue } from "../../services/guide/catalogue-changes";
import type { Context } from "../../services/context";
import type { Dice } from "./dice";
import { ANNOUNCED_CITIES, DISTRICTS, FIRST_WORDS, SECOND_WORDS } from "./words";

const VENUES_PER_BOARD = { least: 17, most: 22 };
const SCATTER_DEGREES = 0.004;

export async function inventVenues(ctx: Context, dice: Dice): Promise<void> {
  const { catalogue } = await ctx.guide.current();
  const venues = catalogue.cities.flatMap((city) =>
    catalogue.categories.flatMap((category) => {
      const { least, most } = VENUES_PER_BOARD;
      const names = dice
        .draw(FIRST_WORDS, least + Math.floor(dice.roll() * (most - least + 1)))
        .map((word) => `${word} ${dice.pick(SECOND_WORDS[category.slug]!)}`);
      if (city.slug === "izmir" && category.slug === "meyhane") names[0] = "Kordon Meze";
      return names.map((name) => {
        const districts = DISTRICTS[city.slug]!;
        const [district, lat, lng] = name === "Kordon Meze" ? districts[0]! : dice.pick(districts);
        const near = (degrees: number) =>
          Number((degrees + (dice.roll() - 0.5) * SCATTER_DEGREES).toFixed(6));
        const board = { city_key: city.key, category_key: category.key };
        return { id: randomUUID(), ...board, name, district, lat: near(lat), lng: near(lng) };
      });
    })
  );

  await changeCatalogue(ctx.db, async (tx, revision) => {
    await tx
      .insertInto("cities")
      .values(ANNOUNCED_CITIES.map((city) => ({ ...city, id: randomUUID(), status: "soon" })))
      .execute();
    await tx
      .insertInto("venues")
      .values(venues.map((venue) => ({ ...venue, revision, created_at: ctx.clock.now() })))
      .execute();
  });
}
