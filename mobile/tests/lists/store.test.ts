import { MAX_LIST_VENUES, MAX_LISTS } from "@pulse/domain/rules/limits";
import { HOUR, isoTime } from "@pulse/domain/rules/time";
import { device, kill } from "../support/device";
import { someVenues } from "../support/fixtures";
import { restartApp, settle } from "../support/restart";
import { createStandIn, Refused } from "../support/standIn";
import { setOnline, shown, stored } from "./support";

const noticesOf = (app) => app.device.notices.getState().map(({ key }) => key);
const TOUR = [["Tour", "Venue 1"]];

async function withUnsentList(fields) {
  const server = createStandIn(fields);
  const app = await restartApp(server);
  setOnline(server, false);
  const id = await app.user.lists.create("Tour");
  await app.user.lists.add(id, server.venues[0]);
  await settle();
  return { server, app, id };
}

async function reconnect(server, app) {
  setOnline(server, true);
  await app.user.refresh();
}

it("keeps offline edits through a restart, and then sends them as they were made", async () => {
  const { server, id } = await withUnsentList();
  const app = await restartApp(server);
  expect(shown(app)).toEqual(TOUR);
  expect(app.mine.profile.points).toBe(2);
  await reconnect(server, app);
  const writes = server.requests.filter(({ method }) => ["PUT", "PATCH"].includes(method));
  expect(writes.map(({ path }) => path)).toEqual(["/lists", "/votes", `/lists/${id}`]);
  expect([stored(server), await app.flush()]).toEqual([TOUR, 0]);
});

it("keeps an edit that is made while the one before it is on its way", async () => {
  const { server, app, id } = await withUnsentList();
  server.fate = async ({ body }) => {
    if (body?.lists?.[0].title === "Tour") await app.user.lists.rename(id, "Renamed");
    return "delivered";
  };
  await app.flush();
  await settle();
  expect([shown(app), stored(server)]).toEqual(Array(2).fill([["Renamed", "Venue 1"]]));
});

it("edits a list that a device with a faster clock wrote", async () => {
  const { server, app, id } = await withUnsentList();
  await reconnect(server, app);
  server.user.lists[0].updated_at = isoTime(Date.now() + HOUR);
  await app.user.refresh();
  await app.user.lists.rename(id, "Renamed");
  await app.flush();
  expect(stored(server)).toEqual([["Renamed", "Venue 1"]]);
});

it.each([
  ["drops a refused list with a notice", 422, ["sync.listNotKept"], [["Other"]]],
  ["keeps a list that the server fails on", 500, [], [...TOUR, ["Other"]]],
])("%s, and sends the others", async (_, status, notices, left) => {
  const { server, app, id } = await withUnsentList();
  await app.user.lists.create("Other");
  const take = server.routes["PUT /lists"];
  server.routes["PUT /lists"] = (call) => {
    if (call.body.lists.some((list) => list.id === id))
      throw new Refused(status, status === 500 ? "internal_error" : "list_limit");
    return take(call);
  };
  for (let tries = 0; tries < 3; tries++) await reconnect(server, app);
  expect([stored(server), shown(app), noticesOf(app)]).toEqual([[["Other"]], left, notices]);
});

describe("changing identity", () => {
  const merge = (app) => app.account.merge("token");
  const takeOnlyMerge = ({ path }) => (path === "/auth/merge" ? "delivered" : "lost");

  it("hands unsent edits to the merged account", async () => {
    const { server, app } = await withUnsentList({ takenEmail: "ada@example.com" });
    server.fate = takeOnlyMerge;
    expect(await merge(app)).toBeNull();
    expect(shown(app)).toEqual(TOUR);
    await reconnect(server, app);
    expect(stored(server)).toEqual(TOUR);
  });

  it("hands them over when the app is killed in the middle", async () => {
    const { server, app } = await withUnsentList({ takenEmail: "ada@example.com" });
    server.fate = takeOnlyMerge;
    await new Promise((resolve) => {
      device.beforeAccess = (kind, key) => {
        if (kind === "write" && String(key).includes("outbox/")) resolve(kill());
      };
      void merge(app);
    });
    device.beforeAccess = null;
    await reconnect(server, await restartApp(server));
    expect(stored(server)).toEqual(TOUR);
  });

  it("leaves nothing for the next identity after a sign-out", async () => {
    const { server, app } = await withUnsentList();
    await app.session.startAfresh();
    setOnline(server, true);
    await app.session.retry();
    await app.user.refresh();
    expect([shown(app), stored(server)]).toEqual([[], []]);
    expect([...device.disk.values()].join()).not.toContain("Tour");
  });
});

it("takes a venue out of every list when its bookmark goes", async () => {
  const { server, app } = await withUnsentList();
  const other = await app.user.lists.create("Other");
  for (const venue of server.venues.slice(0, 2)) await app.user.lists.add(other, venue);
  await app.user.unsave(server.venues[0]);
  await reconnect(server, app);
  expect(stored(server)).toEqual([["Tour"], ["Other", "Venue 2"]]);
  expect(app.mine.saved).toEqual([server.venues[1]]);
});

it("adds a venue once on a double tap, and none to a full list", async () => {
  const venues = someVenues(MAX_LIST_VENUES + 1);
  const { app, id } = await withUnsentList({ venues });
  await Promise.all([app.user.lists.add(id, venues[1]), app.user.lists.add(id, venues[1])]);
  expect(shown(app)).toEqual([["Tour", "Venue 1", "Venue 2"]]);
  for (const venue of venues) await app.user.lists.add(id, venue);
  expect(app.mine.lists[0].venues).toEqual(venues.slice(0, -1));
  expect(noticesOf(app)).toContain("refusals.list_full");
});

it("says so when the device will not store a list, and shows none", async () => {
  const server = createStandIn();
  const app = await restartApp(server);
  device.isDiskFull = true;
  expect(await app.user.lists.create("Tour")).toBeNull();
  expect([noticesOf(app), shown(app)]).toEqual([["sync.storageFull"], []]);
});

it("takes a venue out of its list when its save is undone, offline and on the server", async () => {
  const { server, app, id } = await withUnsentList();
  const [filter, venue] = [{ city: "izmir", category: null }, server.venues[1]];
  const { deck, lists } = app.user;
  await deck.swipe(filter, venue, "save");
  await lists.add(id, venue);
  await deck.undo(filter, deck.run.getState().at(-1));
  expect(shown(app)).toEqual(TOUR);
  await reconnect(server, app);
  expect([stored(server), app.mine.saved]).toEqual([TOUR, [server.venues[0]]]);
});

it.each(["removeFromList", "unsave"])(
  "leaves a later drag alone when %s is undone",
  async (way) => {
    const { server, app, id } = await withUnsentList();
    const [a, b, c, d] = server.venues;
    for (const venue of [b, c, d]) await app.user.lists.add(id, venue);
    await (way === "unsave" ? app.user.unsave(b) : app.user.removeFromList(app.mine.lists[0], b));
    await app.user.lists.reorder(id, [a.id, d.id, c.id]);
    await app.device.notices.getState().at(-1).undo();
    const expected = [["Tour", "Venue 1", "Venue 2", "Venue 4", "Venue 3"]];
    expect(shown(app)).toEqual(expected);
    await reconnect(server, app);
    expect(stored(server)).toEqual(expected);
  }
);

it("finds that sharing is off when the answer to turning it off was lost", async () => {
  const { server, app, id } = await withUnsentList();
  await reconnect(server, app);
  await app.user.lists.share(id);
  server.fate = ({ method }) => (method === "DELETE" ? "answer_lost" : "delivered");
  expect(await app.user.lists.stopSharing(id)).toBe(true);
  expect(app.mine.lists[0].share_token).toBeNull();
});

it("shares only once the server has the list, and says when it could not stop", async () => {
  const { server, app, id } = await withUnsentList();
  const isShared = () => app.mine.lists[0].share_token !== null;
  expect(await app.user.lists.share(id)).toBeNull();
  setOnline(server, true);
  expect(await app.user.lists.share(id)).toContain(server.user.lists[0].share_token);
  setOnline(server, false);
  await app.user.lists.rename(id, "Renamed");
  expect([await app.user.lists.stopSharing(id), isShared()]).toEqual([false, true]);
  setOnline(server, true);
  expect([await app.user.lists.stopSharing(id), isShared()]).toEqual([true, false]);
});

it("has room for the last list allowed, and says so when there is none", async () => {
  const { app } = await withUnsentList();
  for (let count = 1; count < MAX_LISTS - 1; count++) await app.user.lists.create(`List ${count}`);
  expect(app.user.lists.checkRoom()).toBe(true);
  await app.user.lists.create("The last");
  expect(app.user.lists.checkRoom()).toBe(false);
  expect(noticesOf(app)).toEqual(["refusals.list_limit"]);
});
