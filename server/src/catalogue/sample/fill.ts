import { DAY } from "@pulse/domain/rules/time";
import { addReviewer } from "../../services/accounts/accounts";
import { createContext, type Surroundings } from "../../services/context";
import { recompute } from "../../services/ranking/recompute";
import { inventCurators } from "./curators";
import { seededDice } from "./dice";
import { inventVisit, type Town } from "./people";
import { inventVenues } from "./venues";

const SEED = 35;
const REVIEWER = "reviewer@example.com";
const DAYS = 16;
const VISITS_PER_DAY = 12;

/** The ranking is first computed this many days before the end, so that the last run has arrows. */
const DAYS_OF_MOVEMENT = 2;

export async function fillSample(
  surroundings: Omit<Surroundings, "clock" | "isSample">,
  end: number
): Promise<void> {
  let now = end - DAYS * DAY;
  const ctx = await createContext({ ...surroundings, clock: { now: () => now }, isSample: true });
  const dice = seededDice(SEED);
  await inventVenues(ctx, dice);

  const { catalogue } = await ctx.guide.current();
  const towns = catalogue.cities
    .filter((city) => city.status === "live")
    .map((city): Town => {
      const venues = catalogue.venuesIn(city);
      const qualityOf = (name: string) => (name === "Kordon Meze" ? 3 : dice.spread());
      return { city, venues, quality: new Map(venues.map((v) => [v.id, qualityOf(v.name)])) };
    });

  let people = 0;
  for (let daysLeft = DAYS; daysLeft > 0; daysLeft--) {
    if (daysLeft === DAYS_OF_MOVEMENT) await recompute(ctx);
    for (let visit = 0; visit < VISITS_PER_DAY; visit++) {
      for (const town of towns) await inventVisit(ctx, dice, town, ++people);
      now += DAY / VISITS_PER_DAY;
    }
  }
  await recompute(ctx);

  await inventCurators(ctx, towns);
  await addReviewer(ctx, REVIEWER);
  await ctx.db.write((tx) => tx.updateTable("meta").set({ sample_dated_at: now }).execute());
}
