import { randomUUID } from "node:crypto";
import { foldName } from "@pulse/domain/rules/names";
import type { Context } from "../../services/context";
import { changeCatalogue } from "../../services/guide/catalogue-changes";
import { storeOutlines } from "../districts/store";
import type { Dice } from "./dice";
import { sampleOutlines } from "./outlines";
import * as words from "./words";

const VENUES_PER_BOARD = { least: 12, most: 15 };
const SCATTER_DEGREES = 0.004;
/** As in a real catalogue, not every venue has every detail. */
const SHARE_WITH = { address: 0.85, hours: 0.75, website: 0.5 };
const HIGHEST_HOUSE_NUMBER = 90;
const MOST_TAGS = 3;

const between = (dice: Dice, least: number, most: number): number =>
  least + Math.floor(dice.roll() * (most - least + 1));

function inventVenue(dice: Dice, name: string, category: string, where: words.Neighbourhood) {
  const [neighbourhood, district, lat, lng, mainStreet] = where;
  const near = (degrees: number): number =>
    Number((degrees + (dice.roll() - 0.5) * SCATTER_DEGREES).toFixed(6));
  const perhaps = (share: number, value: string): string | null =>
    dice.roll() < share ? value : null;
  const street = dice.pick([mainStreet, dice.pick(words.SIDE_STREETS)]);
  const habits = words.HABITS[category] ?? words.MEALTIMES;
  const tags = dice.draw(habits.tags, between(dice, 0, MOST_TAGS));
  return {
    id: randomUUID(),
    name,
    district,
    neighbourhood,
    lat: near(lat),
    lng: near(lng),
    address: perhaps(SHARE_WITH.address, `${street} ${between(dice, 1, HIGHEST_HOUSE_NUMBER)}`),
    branch: name === words.CHAIN.name ? neighbourhood : null,
    opening_hours: perhaps(SHARE_WITH.hours, dice.pick(habits.hours)),
    website: perhaps(SHARE_WITH.website, `https://${foldName(name)}.example`),
    tags: JSON.stringify(habits.tags.filter((tag) => tags.includes(tag))),
  };
}

function inventBoard(dice: Dice, city: string, category: string) {
  const around = words.NEIGHBOURHOODS[city]!;
  const venues = dice
    .draw(words.FIRST_WORDS, between(dice, VENUES_PER_BOARD.least, VENUES_PER_BOARD.most))
    .map((word) => `${word} ${dice.pick(words.SECOND_WORDS[category]!)}`)
    .map((name) => inventVenue(dice, name, category, dice.pick(around)));
  if (city === "izmir" && category === "meyhane") {
    venues[0] = inventVenue(dice, "Kordon Meze", category, around[0]!);
  }
  const branches = category === words.CHAIN.category ? dice.draw(around, words.CHAIN.branches) : [];
  return [
    ...venues,
    ...branches.map((where) => inventVenue(dice, words.CHAIN.name, category, where)),
  ];
}

export async function inventVenues(ctx: Context, dice: Dice): Promise<void> {
  const { catalogue } = await ctx.guide.current();
  await changeCatalogue(ctx.db, async (tx, revision) => {
    for (const city of catalogue.cities) {
      const stamp = { city_key: city.key, revision, created_at: ctx.clock.now() };
      const venues = catalogue.categories.flatMap(({ key, slug }) =>
        inventBoard(dice, city.slug, slug).map((venue) => ({
          ...venue,
          ...stamp,
          category_key: key,
        }))
      );
      await tx.insertInto("venues").values(venues).execute();
      await storeOutlines(tx, city.key, sampleOutlines(city.slug));
    }
    await tx
      .insertInto("cities")
      .values(words.ANNOUNCED_CITIES.map((city) => ({ ...city, id: randomUUID(), status: "soon" })))
      .execute();
  });
}
