import { SWIPES_PER_DAY } from "@pulse/domain/rules/limits";
import { DAY, HOUR, SECOND } from "@pulse/domain/rules/time";
import { passOf } from "@/data/user/actions";
import { announceNetwork, device } from "../support/device";
import { someVenues } from "../support/fixtures";
import { restartApp, settle } from "../support/restart";
import { createStandIn, profileOf, Refused } from "../support/standIn";
import { cast } from "../support/standIn/voting";

async function start(options) {
  const server = createStandIn(options);
  return { server, app: await restartApp(server), venues: server.venues };
}

const kindOf = (server, venue) => server.user.ballots.get(venue.id)?.vote?.kind;
const pointsOf = (app) => app.mine.profile.points;
const noticesOf = (app) => app.device.notices.getState().map(({ key }) => key);

afterEach(() => jest.useRealTimers());

it("shows a vote only once the device has stored it", async () => {
  const { app, venues } = await start();
  let finishWriting;
  device.beforeAccess = () => new Promise((resolve) => (finishWriting = resolve));
  const voted = app.user.vote(venues[0], "like");
  await settle();
  expect(app.mine.votes.ballots).toEqual({});
  device.beforeAccess = null;
  finishWriting();
  await voted;
  expect(app.mine.votes.ballots[venues[0].id].vote.kind).toBe("like");
});

it("says so when the device has no room for a vote, and shows no vote", async () => {
  const { app, venues } = await start();
  device.isDiskFull = true;
  expect(await app.user.vote(venues[0], "like")).toBeNull();
  expect(noticesOf(app)).toEqual(["sync.storageFull"]);
  expect(pointsOf(app)).toBe(0);
});

it("drops a refused action with a notice, and sends the rest", async () => {
  const { server, app, venues } = await start();
  venues[1].status = "hidden";
  await Promise.all(venues.slice(0, 3).map((venue) => app.user.vote(venue, "save")));
  expect(await app.flush()).toBe(0);
  expect(app.said).toEqual([
    "Your change to Venue 2 was not recorded.\nThat venue is no longer listed.",
  ]);
  expect(app.mine.saved).toEqual([venues[2], venues[0]]);
  expect([pointsOf(app), profileOf(server.user).points]).toEqual([4, 4]);
});

it.each([
  [429, "rate_limited"],
  [500, "internal_error"],
  [503, "unavailable"],
])("waits after a %i, and goes on within 30 seconds", async (status, reason) => {
  jest.useFakeTimers({ doNotFake: ["setImmediate", "nextTick"] });
  const { server, app, venues } = await start();
  const working = server.routes["PUT /votes"];
  server.routes["PUT /votes"] = () => {
    throw new Refused(status, reason);
  };
  await app.user.vote(venues[0], "like");
  await jest.advanceTimersByTimeAsync(200 * SECOND);
  expect(app.user.outbox.waiting.getState().length).toBe(1);
  server.routes["PUT /votes"] = working;
  await jest.advanceTimersByTimeAsync(30 * SECOND);
  expect(kindOf(server, venues[0])).toBe("like");
  expect(noticesOf(app)).toEqual([]);
});

it("keeps an action that keeps getting 500, and lets only unrelated ones go ahead", async () => {
  const { server, app, venues } = await start();
  const working = server.routes["PUT /votes"];
  server.routes["PUT /votes"] = (call) => {
    if (call.body.kind === "save") throw new Refused(500, "internal_error");
    return working(call);
  };
  for (const [index, kind] of [
    [0, "save"],
    [0, "skip"],
    [1, "like"],
  ])
    await app.user.vote(venues[index], kind);
  for (let tries = 0; tries < 3; tries++) await app.flush();
  expect(venues.slice(0, 2).map((venue) => kindOf(server, venue))).toEqual([undefined, "like"]);
  server.routes["PUT /votes"] = working;
  expect(await app.flush()).toBe(0);
  expect(server.user.ballots.get(venues[0].id)).toMatchObject({
    saved: true,
    vote: { kind: "skip" },
  });
});

it("tries again every 30 seconds once the quick tries are over", async () => {
  jest.useFakeTimers({ doNotFake: ["setImmediate", "nextTick"] });
  const { server, app, venues } = await start();
  const tries = [];
  server.fate = ({ method }) => {
    if (method === "PUT") tries.push(Date.now());
    return "lost";
  };
  await app.user.vote(venues[0], "like");
  await jest.advanceTimersByTimeAsync(200 * SECOND);
  expect(tries.at(-1) - tries.at(-2)).toBe(30 * SECOND);
});

it.each([
  [200, "<html>Welcome, guest</html>"],
  [204, ""],
  [403, "Forbidden"],
])("keeps a vote that a hotel's sign-in page answered with %i", async (status, body) => {
  const { server, app, venues } = await start();
  server.handle = () => ({ status, headers: {}, body });
  await app.user.vote(venues[0], "like");
  expect(await app.flush()).toBe(1);
});

it("sends as soon as the network returns", async () => {
  const { server, app, venues } = await start();
  server.fate = () => "lost";
  announceNetwork(false);
  await app.user.vote(venues[0], "like");
  await settle();
  server.fate = () => "delivered";
  announceNetwork(true);
  await settle();
  expect(kindOf(server, venues[0])).toBe("like");
});

it.each([5, -5])(
  "stamps an action by a server's clock %i hours off, also offline",
  async (hours) => {
    const { server, venues } = await start({ now: () => Date.now() + hours * HOUR });
    server.fate = () => "lost";
    const { at } = await (await restartApp(server)).user.vote(venues[0], "like");
    expect(Math.abs(at - server.now())).toBeLessThan(HOUR);
  }
);

it("lets the later vote win though the clock was set back between the two", async () => {
  jest.useFakeTimers({ doNotFake: ["setImmediate", "nextTick"] });
  const { server, app, venues } = await start();
  server.fate = () => "lost";
  const started = Date.now();
  jest.setSystemTime(started + 2 * HOUR);
  await app.user.vote(venues[0], "like");
  jest.setSystemTime(started + HOUR);
  await app.user.vote(venues[0], "skip");
  jest.setSystemTime(started + 3 * HOUR);
  server.fate = () => "delivered";
  await app.flush();
  expect(kindOf(server, venues[0])).toBe("skip");
});

it("promises points for the day's 300th swipe, none for the next, and again tomorrow", async () => {
  jest.useFakeTimers({ doNotFake: ["setImmediate", "nextTick"] });
  const { server, app, venues } = await start({ venues: someVenues(SWIPES_PER_DAY + 2) });
  server.fate = () => "lost";
  for (const venue of venues.slice(0, -1)) await app.user.vote(venue, "like");
  expect(pointsOf(app)).toBe(SWIPES_PER_DAY);
  expect(app.said).toEqual([
    "New level: District Regular",
    expect.stringMatching(/^Today's 300 votes are used/),
  ]);
  jest.setSystemTime(Date.now() + DAY);
  await app.user.vote(venues.at(-1), "like");
  expect(pointsOf(app)).toBe(SWIPES_PER_DAY + 1);
});

it("never counts a vote's points twice while it is being sent", async () => {
  const { app, venues } = await start();
  const shown = new Set();
  app.user.mine.subscribe(({ profile }) => shown.add(profile.points));
  await app.user.vote(venues[0], "save");
  await app.flush();
  expect([...shown]).toEqual([2]);
});

it("keeps a vote that is cast while the server's list of votes is on its way", async () => {
  const { server, app, venues } = await start();
  let deliver;
  const late = new Promise((resolve) => (deliver = resolve));
  server.fate = ({ path }) => (path === "/saved" ? late : "delivered");
  const refreshed = app.user.refresh();
  await settle();
  await app.user.vote(venues[0], "like");
  await settle();
  const shown = new Set();
  app.user.mine.subscribe(({ votes }) => shown.add(votes.ballots[venues[0].id]?.vote.kind));
  deliver("delivered");
  await refreshed;
  await settle();
  expect([...shown]).toEqual(["like"]);
});

it("removes the bookmark of a venue that is no longer listed", async () => {
  const { server, app, venues } = await start();
  await app.user.vote(venues[0], "save");
  await app.flush();
  venues[0].status = "hidden";
  await app.user.refresh();
  expect(app.mine.saved).toMatchObject([{ status: "hidden" }]);
  server.fate = () => "lost";
  await app.user.unsave(venues[0]);
  expect(app.mine.saved).toEqual([]);
});

describe("waiting passes", () => {
  const sentOf = (server) =>
    server.requests
      .filter(({ method }) => method === "PUT")
      .map(({ body }) => body.venue_ids?.length ?? body.kind);

  it("go a hundred to a request, ahead of votes on other venues, and earn nothing", async () => {
    const { server, app, venues } = await start({ venues: someVenues(140) });
    server.fate = () => "lost";
    for (const [index, venue] of venues.entries()) {
      await (index % 70 === 0 ? app.user.vote(venue, "like") : app.user.act(() => passOf([venue])));
    }
    server.fate = () => "delivered";
    expect(await app.flush()).toBe(0);
    expect(sentOf(server)).toEqual(["like", 100, "like", 38]);
    expect([server.user.passes.size, pointsOf(app), app.mine.votes.today.swipes]).toEqual([
      138, 2, 2,
    ]);
  });

  it("join no batch that has been sent, after a restart either", async () => {
    const { server, app, venues } = await start();
    server.fate = () => "answer_lost";
    await app.user.act(() => passOf([venues[0]]));
    await app.flush();
    await app.user.act(() => passOf([venues[1]]));
    await app.flush();
    server.fate = () => "delivered";
    await restartApp(server);
    expect(server.user.passes.size).toBe(2);
  });
});

it("stores an answered action without the earlier votes, until they are all read again", async () => {
  const { server, app, venues } = await start();
  const [earlier, passed, latest] = venues;
  await app.user.vote(earlier, "like");
  await app.user.act(() => passOf([passed]));
  await app.user.refresh();
  const before = new Set(device.disk.values());
  await app.user.vote(latest, "like");
  await app.user.act(() => ({ type: "unpass", venue: passed }));
  await app.flush();
  const written = [...device.disk.values()].filter((value) => !before.has(value));
  expect(written.join()).not.toContain(earlier.id);

  async function openOffline() {
    server.fate = () => "lost";
    const { votes, passes } = (await restartApp(server)).mine;
    return [passes, ...[earlier, latest].map(({ id }) => votes.ballots[id].vote.kind)];
  }
  expect(await openOffline()).toEqual([{}, "like", "like"]);
  cast(server, latest.id, "skip", Date.now() + SECOND);
  server.fate = () => "delivered";
  await (await restartApp(server)).flush();
  expect(await openOffline()).toEqual([{}, "like", "skip"]);
});
