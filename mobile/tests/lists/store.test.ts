import { MAX_LIST_VENUES, MAX_LISTS } from "@pulse/domain/rules/limits";
import { HOUR, isoTime } from "@pulse/domain/rules/time";
import { device } from "../support/device";
import { someVenues } from "../support/fixtures";
import { restartApp, settle } from "../support/restart";
import { createStandIn, Refused } from "../support/standIn";
import { setOnline, shown, stored } from "./support";

const noticesOf = (app) => app.useNotices.getState().notices.map(({ key }) => key);
const TOUR = [["Tour", "Venue 1"]];

async function withUnsentList(fields) {
  const server = createStandIn(fields);
  const app = await restartApp(server);
  setOnline(server, false);
  const id = await app.createList("Tour");
  await app.addToList(id, server.venues[0]);
  await settle();
  return { server, app, id };
}

async function reconnect(server, app) {
  setOnline(server, true);
  await app.refreshLists();
}

it("keeps offline edits through a restart, and then sends the save and the list", async () => {
  const { server } = await withUnsentList();
  const app = await restartApp(server);
  expect(shown(app)).toEqual(TOUR);
  expect(app.useSession.getState().profile.points).toBe(2);
  await reconnect(server, app);
  const writes = server.requests.filter(({ method }) => method === "PUT");
  expect(writes.map(({ path }) => path)).toEqual(["/votes", "/lists"]);
  expect([stored(server), app.useLists.getState().unsent]).toEqual([TOUR, 0]);
});

it("keeps an edit that is made while the one before it is on its way", async () => {
  const { server, app, id } = await withUnsentList();
  server.fate = async ({ body }) => {
    if (body?.lists?.[0].title === "Tour") await app.renameList(id, "Renamed");
    return "delivered";
  };
  await app.syncNow();
  await settle();
  expect([shown(app), stored(server)]).toEqual(Array(2).fill([["Renamed", "Venue 1"]]));
});

it("edits a list that a device with a faster clock wrote", async () => {
  const { server, app, id } = await withUnsentList();
  await reconnect(server, app);
  server.user.lists[0].updated_at = isoTime(Date.now() + HOUR);
  await app.refreshLists();
  await app.renameList(id, "Renamed");
  await app.syncNow();
  expect(stored(server)).toEqual([["Renamed", "Venue 1"]]);
});

it.each([
  ["drops a refused list with a notice", 422, ["saved.refusedAtLimit"], [["Other"]]],
  ["keeps a list that the server fails on", 500, [], [...TOUR, ["Other"]]],
])("%s, and sends the others", async (_, status, notices, left) => {
  const { server, app, id } = await withUnsentList();
  await app.createList("Other");
  const take = server.routes["PUT /lists"];
  server.routes["PUT /lists"] = (call) => {
    if (call.body.lists.some((list) => list.id === id)) throw new Refused(status, "list_limit");
    return take(call);
  };
  await reconnect(server, app);
  expect([stored(server), shown(app), noticesOf(app)]).toEqual([[["Other"]], left, notices]);
});

describe("changing identity", () => {
  const merge = (app) => app.mergeSession(() => app.request("POST", "/auth/merge"));
  const takeOnlyMerge = ({ path }) => (path === "/auth/merge" ? "delivered" : "lost");

  it("hands unsent edits to the merged account", async () => {
    const { server, app } = await withUnsentList({ takenEmail: "ada@example.com" });
    server.fate = takeOnlyMerge;
    expect((await merge(app)).ok).toBe(true);
    expect(shown(app)).toEqual(TOUR);
    await reconnect(server, app);
    expect(stored(server)).toEqual(TOUR);
  });

  it("hands them over when the app is killed in the middle", async () => {
    const { server, app } = await withUnsentList({ takenEmail: "ada@example.com" });
    server.fate = takeOnlyMerge;
    await new Promise((resolve) => {
      device.beforeAccess = (kind, key) => {
        if (kind === "write" && String(key).endsWith("list-edits")) resolve(app.kill());
      };
      void merge(app);
    });
    device.beforeAccess = null;
    await reconnect(server, await restartApp(server));
    expect(stored(server)).toEqual(TOUR);
  });

  it("leaves nothing for the next identity after a sign-out", async () => {
    const { server, app } = await withUnsentList();
    await app.startAfresh();
    setOnline(server, true);
    await app.retry();
    await app.refreshLists();
    expect([shown(app), stored(server)]).toEqual([[], []]);
    expect([...device.disk.values()].join()).not.toContain("Tour");
  });
});

it("takes a venue out of every list when its bookmark goes", async () => {
  const { server, app } = await withUnsentList();
  const other = await app.createList("Other");
  for (const venue of server.venues.slice(0, 2)) await app.addToList(other, venue);
  await app.unsaveEverywhere(server.venues[0]);
  await reconnect(server, app);
  expect(stored(server)).toEqual([["Tour"], ["Other", "Venue 2"]]);
  expect(app.useVotes.getState().saved).toEqual([server.venues[1]]);
});

it("adds a venue once on a double tap, and none to a full list", async () => {
  const venues = someVenues(MAX_LIST_VENUES + 1);
  const { app, id } = await withUnsentList({ venues });
  await Promise.all([app.addToList(id, venues[1]), app.addToList(id, venues[1])]);
  expect(shown(app)).toEqual([["Tour", "Venue 1", "Venue 2"]]);
  for (const venue of venues) await app.addToList(id, venue);
  expect(app.useLists.getState().lists[0].venues).toEqual(venues.slice(0, -1));
  expect(noticesOf(app)).toContain("saved.listFull");
});

it("warns when the device will not store an edit, and still sends it", async () => {
  const server = createStandIn();
  const app = await restartApp(server);
  device.isDiskFull = true;
  await app.createList("Tour");
  await app.syncNow();
  expect([noticesOf(app), stored(server)]).toEqual([["saved.notStored"], [["Tour"]]]);
});

it("shares only once the server has the list, and says when it could not stop", async () => {
  const { server, app, id } = await withUnsentList();
  const isShared = () => app.useLists.getState().lists[0].isShared;
  expect(await app.shareList(id)).toBeNull();
  setOnline(server, true);
  expect(await app.shareList(id)).toContain(server.user.lists[0].share_token);
  setOnline(server, false);
  await app.renameList(id, "Renamed");
  expect([await app.stopSharing(id), isShared()]).toEqual([false, true]);
  setOnline(server, true);
  expect([await app.stopSharing(id), isShared()]).toEqual([true, false]);
});

it("has room for the last list allowed, and says so when there is none", async () => {
  const { app } = await withUnsentList();
  for (let count = 1; count < MAX_LISTS - 1; count++) await app.createList(`List ${count}`);
  expect(app.checkRoomForList()).toBe(true);
  await app.createList("The last");
  expect(app.checkRoomForList()).toBe(false);
  expect(noticesOf(app)).toEqual(["saved.tooManyLists"]);
});
