import { isoTime, MINUTE } from "@pulse/domain/rules/time";
import { CategoriesAnswer } from "@pulse/domain/schemas/categories";
import { CitiesAnswer, City } from "@pulse/domain/schemas/cities";
import { DistrictsAnswer } from "@pulse/domain/schemas/districts";
import { UserList } from "@pulse/domain/schemas/lists";
import { Top10Answer } from "@pulse/domain/schemas/top10";
import { Venue, VenueDetail } from "@pulse/domain/schemas/venues";
import { PicksAnswer } from "@pulse/domain/schemas/votes";
import { ROOT } from "@/platform/storage";
import { setOnline, shown, stored } from "../lists/support";
import { device, kill } from "../support/device";
import { someVenues } from "../support/fixtures";
import { killApp, restartApp } from "../support/restart";
import { createStandIn } from "../support/standIn";
import { hasPassed } from "../support/standIn/passes";
import { newUser } from "../support/standIn/state";
import { cast } from "../support/standIn/voting";
import first from "./release-0.1.0.json";
import second from "./release-0.2.0.json";
import third from "./release-0.3.0.json";

/** Each file has what a release's own code wrote to a device, and what its server then held. */
const RELEASES = {
  // Online, its user had put Venue 1 in "Kahvaltı" and made "Eski". Offline they liked Venue 2, skipped
  // Venue 3 and undid that, answered a duel, put Venue 4 in a new "Burger turu" and deleted "Eski".
  "0.1.0": {
    ...first,
    votesBefore: ["save"],
    answersAfter: ["save", "like", null, "save"],
    points: 7,
    cards: ["Venue 3"],
    copies: ["categories", "cities"],
    lists: [
      ["Kahvaltı", "Venue 1"],
      ["Burger turu", "Venue 4"],
    ],
  },
  // Online: Venues 1 to 3 in "Kahvaltı", a shared "Eski", "Meze", and a like of Venue 8. Offline they
  // passed 6, liked 5, undid a pass and a skip of 7, withdrew the like and answered a duel. They renamed
  // "Kahvaltı", removed 1, unsaved 3 and undid that, added 4 and reordered it, made "Burger turu" and
  // deleted "Eski". Last, while requests timed out, they put 2 in "Meze".
  "0.2.0": {
    ...second,
    votesBefore: ["save", "save", "save", null, null, null, null, "like"],
    answersAfter: ["save", "save", "save", "save", "like", "pass", null, null],
    points: 12,
    cards: ["Venue 7"],
    copies: ["categories", "cities", "districts", "picks", "top10", "top10", "venue"],
    lists: [
      ["Pazar kahvaltısı", "Venue 3", "Venue 4", "Venue 2"],
      ["Meze", "Venue 2"],
      ["Burger turu", "Venue 4", "Venue 1"],
    ],
  },
  // Online: Venues 1 and 2 in "Kahvaltı", "Eski", and a like of Venue 8. Offline they skipped 3, liked 5,
  // answered a duel, passed 6, renamed and reordered "Kahvaltı", made "Burger turu" and deleted "Eski".
  "0.3.0": {
    ...third,
    votesBefore: ["save", "save", null, null, null, null, null, "like"],
    answersAfter: ["save", "save", "skip", "save", "like", "pass", null, "like"],
    points: 11,
    cards: ["Venue 7"],
    copies: ["cities"],
    lists: [
      ["Pazar kahvaltısı", "Venue 2", "Venue 1"],
      ["Burger turu", "Venue 4"],
    ],
  },
};

const SCHEMAS = {
  categories: CategoriesAnswer,
  // 0.1.0 kept no count of a city's venues, and a 0 in its place would mark the city as empty.
  cities: CitiesAnswer.extend({ cities: City.array() }),
  districts: DistrictsAnswer,
  picks: PicksAnswer,
  top10: Top10Answer,
  venue: VenueDetail,
};

/** Gives the release's server, which cannot be reached. */
async function install(release) {
  await killApp();
  device.disk = new Map(Object.entries(release.disk));
  device.keychain = new Map(Object.entries(release.keychain));
  const { databaseId, venueIds, user } = structuredClone(release.server);
  const venues = someVenues(venueIds.length).map((venue, at) => ({ ...venue, id: venueIds[at] }));
  const server = createStandIn({ databaseId, venues, now: () => user.createdAt + MINUTE });
  const byId = (id) => venues.find((venue) => venue.id === id);
  const offers = user.offers.map((one) => ({
    ...one,
    left: byId(one.left),
    right: byId(one.right),
  }));
  server.user = { ...newUser(0), ...user, offers };
  release.votesBefore.forEach(
    (kind, at) => kind && cast(server, venueIds[at], kind, user.createdAt)
  );
  setOnline(server, false);
  return server;
}

async function expectAllSent(release, server, app) {
  setOnline(server, true);
  expect(await app.flush()).toBe(0);
  const answers = server.venues.map(({ id }) =>
    hasPassed(server.user, id) ? "pass" : (server.user.ballots.get(id)?.vote?.kind ?? null)
  );
  expect(answers).toEqual(release.answersAfter);
  expect(server.user.duels).toHaveLength(1);
  expect(stored(server)).toEqual(release.lists);
  expect(app.said).toEqual([]);
  expect([...device.disk.keys()].filter((key) => !key.startsWith(ROOT))).toEqual([]);
}

describe.each(Object.entries(RELEASES))("what release %s stored", (_, release) => {
  it("opens without a connection, in today's shapes, and then all that waited is sent", async () => {
    const server = await install(release);
    const app = await restartApp(server);
    expect(app.device.preferences.getState().city).toBe("izmir");
    expect([app.status, app.mine.profile.points]).toEqual(["ready", release.points]);
    expect(shown(app)).toEqual(release.lists);
    const cards = app.user.deck.hands.cardsOf({ city: "izmir", category: null });
    expect(cards.map((venue) => Venue.parse(venue).name)).toEqual(release.cards);
    expect(UserList.array().safeParse(app.mine.lists).error).toBeUndefined();
    expect(Venue.array().safeParse(app.mine.saved).error).toBeUndefined();
    const copies = app.queries.getQueriesData({}).filter(([[, name]]) => name in SCHEMAS);
    expect(copies.map(([[, name]]) => name).sort()).toEqual(release.copies);
    for (const [[, name], data] of copies)
      expect(SCHEMAS[name].safeParse(data).error).toBeUndefined();
    await expectAllSent(release, server, app);
  });

  it("loses nothing, wherever the upgrade is cut short", async () => {
    for (let lastWrite = 0, isCut = true; isCut; lastWrite++) {
      const server = await install(release);
      isCut = await new Promise((resolve) => {
        let writes = 0;
        device.beforeAccess = (kind) =>
          kind === "write" && writes++ === lastWrite && (kill(), resolve(true));
        void restartApp(server).then(() => resolve(false));
      });
      device.beforeAccess = null;
      await expectAllSent(release, server, await restartApp(server));
    }
  });

  it("gives up cached answers, and nothing else, on a device that is full", async () => {
    const server = await install(release);
    device.beforeAccess = () => {
      device.isDiskFull = [...device.disk.keys()].some((key) => key.includes("top10"));
    };
    await expectAllSent(release, server, await restartApp(server));
  });
});

it("keeps what another device did to a list that 0.2.0 was about to send whole", async () => {
  const server = await install(RELEASES["0.2.0"]);
  const [list] = server.user.lists;
  const headers = { Authorization: `Bearer ${server.user.token}` };
  const acted_at = isoTime(Date.parse(list.updated_at) + 1);
  const body = { edit: { type: "add", venue_id: server.venues[6].id }, acted_at };
  server.handle({ method: "PATCH", path: `/lists/${list.id}`, body, headers });
  server.handle({ method: "DELETE", path: `/saved/${server.venues[1].id}`, headers });
  setOnline(server, true);
  await (await restartApp(server)).flush();
  expect(stored(server)[0]).toEqual(["Pazar kahvaltısı", "Venue 3", "Venue 4", "Venue 7"]);
});
