import { MINUTE } from "@pulse/domain/rules/time";
import fc from "fast-check";
import { beforeEach, expect, it, vi } from "vitest";
import { startWorld } from "../../../server/tests/support";
import { setOnline, shown } from "../lists/support";
import { device, kill, wipeDevice } from "../support/device";
import { killApp, restartApp, serverOf } from "./realApp";

let world, venues;
beforeEach(async () => {
  world = await startWorld();
  venues = await world.addVenues(4);
  vi.spyOn(Date, "now").mockImplementation(world.clock.now);
});

/** Two phones of one user, who has the lists "Tour" and "Trip", both holding Venue 1. */
async function twoPhones() {
  await killApp();
  wipeDevice();
  const server = serverOf(world);
  const first = await restartApp(server);
  const ids = [await first.user.lists.create("Tour"), await first.user.lists.create("Trip")];
  for (const id of ids) await first.user.lists.add(id, venues[0]);
  await first.flush();
  const copy = () => ({ disk: new Map(device.disk), keychain: new Map(device.keychain) });
  const phones = { A: copy(), B: copy() };

  /** Kills whichever app is running, and a minute later starts this phone's. */
  async function open(phone, fate = () => "delivered") {
    await killApp();
    world.clock.advance(MINUTE);
    Object.assign(device, phones[phone], { beforeAccess: null });
    server.fate = fate;
    const app = await restartApp(server);
    await app.flush();
    return app;
  }

  /** What B shows and says once it is online, and then what A shows. */
  async function outcome() {
    const b = await open("B");
    return { b: shown(b), said: b.said, a: shown(await open("A")) };
  }
  return { server, ids, open, outcome };
}

it.each(["lost", "timeout", "answer_lost"])(
  "keeps one phone's work when the other, whose requests are %s, adds a venue",
  async (fate) => {
    const { ids, open, outcome } = await twoPhones();
    const a = await open("A");
    await a.user.lists.rename(ids[0], "Renamed");
    for (const venue of venues.slice(1, 3)) await a.user.lists.add(ids[0], venue);
    await a.flush();
    const b = await open("B", () => fate);
    await b.user.lists.add(ids[0], venues[3]);
    await b.flush();
    const lists = [
      ["Renamed", "Venue 1", "Venue 2", "Venue 3", "Venue 4"],
      ["Trip", "Venue 1"],
    ];
    expect(await outcome()).toEqual({ a: lists, b: lists, said: [] });
  }
);

it("brings no unsaved venue back with a list that was renamed offline", async () => {
  const { ids, open, outcome } = await twoPhones();
  await (await open("B", () => "lost")).user.lists.rename(ids[0], "Renamed");
  const a = await open("A");
  await a.user.unsave(venues[0]);
  await a.flush();
  const lists = [["Renamed"], ["Trip"]];
  expect(await outcome()).toEqual({ a: lists, b: lists, said: [] });
  expect((await open("B")).mine.saved).toEqual([]);
});

it("names every list whose edit was not kept, and keeps the save that came with one", async () => {
  const { ids, open, outcome } = await twoPhones();
  const b = await open("B", () => "lost");
  await b.user.lists.rename(ids[0], "Offline");
  await b.user.lists.add(ids[1], venues[1]);
  const a = await open("A");
  await a.user.lists.rename(ids[0], "Later");
  await a.user.lists.delete(ids[1]);
  await a.flush();
  expect(await outcome()).toMatchObject({
    b: [["Later", "Venue 1"]],
    said: [
      "Your change to “Tour”, “Trip” was not kept.\nA later change was made on another device. That no longer exists.",
    ],
  });
  expect((await open("B")).mine.saved).toHaveLength(2);
});

const EDITS = {
  create: ({ lists }, _, { title }) => lists.create(title),
  rename: ({ lists }, { id }, { title }) => lists.rename(id, title),
  add: ({ lists }, { id }, { venue }) => lists.add(id, venue),
  remove: ({ lists }, { id }, { venue }) => lists.remove(id, venue),
  reverse: ({ lists }, { id, venue_ids }) => lists.reorder(id, venue_ids.toReversed()),
  delete: ({ lists }, { id }) => lists.delete(id),
  unsave: (user, _, { venue }) => user.unsave(venue),
};

/** A phone is opened and makes some edits. It dies after `writes` more writes to its disk. */
const sitting = fc.record({
  phone: fc.constantFrom("A", "B"),
  fates: fc.array(fc.constantFrom("delivered", "lost", "timeout", "answer_lost"), {
    minLength: 1,
    maxLength: 4,
  }),
  edits: fc.array(fc.tuple(fc.constantFrom("add", ...Object.keys(EDITS)), fc.nat(9), fc.nat(3)), {
    minLength: 2,
    maxLength: 5,
  }),
  writes: fc.nat(6),
});

/** Each action once, in the order in which it first reached the server. */
function inOrderOfArrival(actions, requests) {
  const arrived = requests.map(({ body, query }) => {
    const madeAt = Date.parse(body?.lists?.[0].updated_at);
    return actions.find(({ id, at }) => id === (body ?? query).action_id || at === madeAt);
  });
  return [...new Set(arrived)].filter(Boolean);
}

/** The lists that these actions must leave, and the ones that must lose, without the app's rules. */
function judge(ids, actions) {
  const start = (title) => ({ title, venue_ids: [venues[0].id], at: 0 });
  const lists = { [ids[0]]: start("Tour"), [ids[1]]: start("Trip") };
  const bookmarks = { [venues[0].id]: { isSaved: true, at: 0 } };
  const without = (list, venue) =>
    (list.venue_ids = list.venue_ids.filter((id) => id !== venue.id));

  const lost = actions.filter(({ type, at, venue, edit, ...action }) => {
    const bookmark = venue && (bookmarks[venue.id] ??= { isSaved: false, at: 0 });
    if (type === "vote" || type === "unsave") {
      if (at < bookmark.at || (type === "unsave" && !bookmark.isSaved)) return false;
      Object.assign(bookmark, { isSaved: type === "vote", at });
      if (type === "unsave") Object.values(lists).forEach((list) => without(list, venue));
      return false;
    }
    const { id, title } = action.list;
    if (type === "list-create") lists[id] = { title, venue_ids: [], at };
    const list = lists[id];
    if (!list || (!venue && at < list.at)) return true;
    list.at = Math.max(list.at, at);
    if (type === "list-delete") delete lists[id];
    if (edit?.type === "rename") list.title = edit.title;
    if (edit?.type === "remove") without(list, venue);
    if (edit?.type === "add" && !list.venue_ids.includes(venue.id)) {
      list.venue_ids.push(venue.id);
      if (!bookmark.isSaved)
        Object.assign(bookmark, { isSaved: true, at: Math.max(at, bookmark.at) });
    }
    if (edit?.type === "reorder") {
      const placeOf = (one) => [...edit.venue_ids, one].indexOf(one);
      list.venue_ids.sort((x, y) => placeOf(x) - placeOf(y));
    }
    return false;
  });
  return { lists, lost };
}

async function play(sittings) {
  const { server, ids, open } = await twoPhones();
  const made = new Map();
  const reported = new Set();

  /** The app starts offline, so that nothing is sent or said before it is watched. */
  async function watch(phone) {
    const app = await open(phone, () => "lost");
    const { waiting } = app.user.outbox;
    waiting.subscribe((actions) => actions.forEach((action) => made.set(action.id, action)));
    app.device.notices.subscribe(() => {
      const [{ id, list }] = waiting.getState();
      if (app.said.at(-1).includes(`“${list?.title}”`)) reported.add(id);
    });
    return app;
  }

  for (let { phone, fates, edits, writes } of sittings) {
    const app = await watch(phone);
    let requests = 0;
    server.fate = () => fates[requests++ % fates.length];
    for (const [kind, listIndex, venueIndex] of edits) {
      await app.flush();
      world.clock.advance(MINUTE);
      const list = app.mine.lists[listIndex % app.mine.lists.length];
      const given = { title: `At ${Date.now()}`, venue: venues[venueIndex] };
      await EDITS[list ? kind : "create"](app.user, list, given);
    }
    await new Promise((resolve) => {
      device.beforeAccess = (access) => access === "write" && writes-- === 0 && resolve(kill());
      void app.flush().then(resolve);
    });
  }

  const seen = {};
  for (const phone of ["A", "B", "A"]) {
    const app = await watch(phone);
    setOnline(server, true);
    expect(await app.flush()).toBe(0);
    seen[phone] = app.mine.lists;
  }
  expect(seen.A).toEqual(seen.B);

  const arrived = inOrderOfArrival([...made.values()], server.requests);
  expect(arrived).toHaveLength(made.size);
  const { lists, lost } = judge(ids, arrived);
  const contentOf = ({ title, venue_ids }) => [title, ...venue_ids];
  expect(seen.A.map(contentOf).sort()).toEqual(Object.values(lists).map(contentOf).sort());
  for (const action of arrived.filter((one) => one.list)) {
    // Once a list is gone, a deletion has had its way, and a repeated edit is refused like any other.
    const isMoot = !lists[action.list.id] && (!action.edit || !lost.includes(action));
    if (!isMoot) expect(reported.has(action.id)).toBe(lost.includes(action));
  }
}

it("brings two phones to the same lists, with every edit applied or reported as lost", () =>
  fc.assert(fc.asyncProperty(fc.array(sitting, { minLength: 3, maxLength: 6 }), play), {
    seed: 7,
    numRuns: Number(process.env.PROPERTY_RUNS ?? 25),
  }));
