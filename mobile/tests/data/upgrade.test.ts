import { Venue } from "@pulse/domain/schemas/venues";
import { stored } from "../lists/support";
import { device, kill } from "../support/device";
import { someVenues } from "../support/fixtures";
import { killApp, restartApp } from "../support/restart";
import { createStandIn } from "../support/standIn";
import { newUser } from "../support/standIn/state";
import { cast } from "../support/standIn/voting";
// What release 0.1.0 wrote to a device, and what its server then held. Online, its user had put
// Venue 1 in "Kahvaltı" and made "Eski". Offline they liked Venue 2, skipped Venue 3 and undid that,
// answered a duel, put Venue 4 in a new "Burger turu" and deleted "Eski".
import release from "./release-0.1.0.json";

const ALL = { city: "izmir", category: null };

async function installRelease() {
  await killApp();
  device.disk = new Map(Object.entries(release.disk));
  device.keychain = new Map(Object.entries(release.keychain));
  const { databaseId, venueIds, user } = structuredClone(release.server);
  const venues = someVenues(4).map((venue, index) => ({ ...venue, id: venueIds[index] }));
  const server = createStandIn({ databaseId, venues, now: () => user.createdAt + 60_000 });
  const byId = (id) => venues.find((venue) => venue.id === id);
  const offers = user.offers.map((one) => ({
    ...one,
    left: byId(one.left),
    right: byId(one.right),
  }));
  server.user = { ...newUser(0), ...user, offers };
  cast(server, venueIds[0], "save", user.createdAt);
  return server;
}

async function expectAllSent(server, app) {
  server.fate = () => "delivered";
  expect(await app.flush()).toBe(0);
  const kinds = server.venues.map(({ id }) => server.user.ballots.get(id).vote?.kind);
  expect(kinds).toEqual(["save", "like", undefined, "save"]);
  expect(server.user.duels).toHaveLength(1);
  expect(stored(server)).toEqual([
    ["Kahvaltı", "Venue 1"],
    ["Burger turu", "Venue 4"],
  ]);
  expect(app.said).toEqual([]);
  expect([...device.disk.keys()].filter((key) => !key.startsWith("pulse/v2/"))).toEqual([]);
}

it("opens what release 0.1.0 stored without a connection, and then sends all that waited", async () => {
  const server = await installRelease();
  server.fate = () => "lost";
  const app = await restartApp(server);
  const { profile, saved, lists } = app.mine;
  expect(app.device.preferences.getState()).toMatchObject({ city: "izmir", language: "tr" });
  expect([app.status, profile.points]).toEqual(["ready", 7]);
  expect(lists.map(({ title }) => title)).toEqual(["Kahvaltı", "Burger turu"]);
  expect(
    app.queries.getQueryData([app.user.prefixes.public, "categories", "izmir"]).categories
  ).toHaveLength(3);
  const venues = [...saved, ...app.user.deck.hands.cardsOf(ALL)];
  expect(venues.map((venue) => Venue.parse(venue).name)).toEqual(["Venue 4", "Venue 1", "Venue 3"]);
  await expectAllSent(server, app);
});

it("loses nothing, wherever the upgrade is cut short", async () => {
  for (let lastWrite = 0; lastWrite < 40; lastWrite++) {
    const server = await installRelease();
    server.fate = () => "lost";
    await new Promise((resolve) => {
      let writes = 0;
      device.beforeAccess = (kind) => kind === "write" && writes++ === lastWrite && resolve(kill());
      void restartApp(server).then(resolve);
    });
    device.beforeAccess = null;
    await expectAllSent(server, await restartApp(server));
  }
});
