import { randomUUID } from "node:crypto";
import { calendarDay, HOUR } from "@pulse/domain/rules/time";
import { expect, test } from "vitest";
import { startWorld, times } from "../support";
import { everyTable, outcome } from "./support";

const view = (client, screen, more = {}) =>
  client.post("/events", { screen, session_id: randomUUID(), ...more });

test("views become counts per screen and Istanbul day, from two servers at once", async () => {
  const world = await startWorld();
  const servers = [world, await startWorld({ beside: world })];
  const day = calendarDay(world.clock.now());
  await times(30, (n) => view(servers[n % 2].nobody, n % 3 ? "Discover" : "Top10"));
  world.clock.advance(12 * HOUR);
  await view(world.nobody, "Discover");
  expect(new Set(await world.rows("screen_counts"))).toEqual(
    new Set([
      { day, screen: "Discover", views: 20 },
      { day, screen: "Top10", views: 10 },
      { day: day + 1, screen: "Discover", views: 1 },
    ])
  );
});

test("only known screens are taken, and nothing else of an event is kept", async () => {
  const world = await startWorld();
  expect(outcome(await view(world.nobody, "Venue: Kordon Meze"))).toBe("400 invalid_request");
  const more = { session_id: "a-session", venue: "Kordon Meze" };
  expect(outcome(await view(world.as("no-such-token"), "Venue", more))).toBe("200 ok");
  expect(JSON.stringify([await everyTable(world), world.logs])).not.toMatch(/a-session|Kordon/);
});
