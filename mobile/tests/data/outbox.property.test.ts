import fc from "fast-check";
import { device, kill, wipeDevice } from "../support/device";
import { someVenues } from "../support/fixtures";
import { killApp, restartApp, settle } from "../support/restart";
import { createStandIn, profileOf } from "../support/standIn";
import { hasPassed } from "../support/standIn/passes";

const FILTER = { city: "izmir", category: null };
const venue = fc.nat(5);
const step = fc.oneof(
  {
    weight: 8,
    arbitrary: fc.record({
      type: fc.constant("vote"),
      venue,
      kind: fc.constantFrom("like", "skip", "save"),
    }),
  },
  { weight: 10, arbitrary: fc.record({ type: fc.constant("pass"), venue: fc.nat(11) }) },
  { weight: 2, arbitrary: fc.record({ type: fc.constantFrom("unsave", "withdraw"), venue }) },
  { weight: 5, arbitrary: fc.constant({ type: "undo" }) },
  { weight: 2, arbitrary: fc.record({ type: fc.constant("duel"), isDecided: fc.boolean() }) },
  { weight: 3, arbitrary: fc.constant({ type: "sync" }) },
  // The app dies after this many more writes: between any two steps of sending an action.
  { weight: 2, arbitrary: fc.record({ type: fc.constant("restart"), writes: fc.nat(4) }) }
);
const fates = fc.array(fc.constantFrom("delivered", "lost", "timeout", "answer_lost"), {
  minLength: 1,
  maxLength: 30,
});

/** What the user meant, worked out without the app's rules. */
function createDiary() {
  const venues = new Map();
  const entryOf = (id) => venues.get(id) ?? { kind: null, before: null, saved: false, points: 0 };
  let found;
  return {
    actions: [],
    duels: [],
    passes: new Set(),
    venues,
    vote(id, kind) {
      const { kind: was, before, saved, points } = entryOf(id);
      found = entryOf(id);
      this.passes.delete(id);
      venues.set(id, {
        kind,
        before: was === "save" ? before : was,
        saved: saved || kind === "save",
        points: Math.max(points, kind === "save" ? 2 : 1),
      });
    },
    undo: (id) => venues.set(id, found),
    withdraw: (id) =>
      venues.set(id, { ...entryOf(id), kind: entryOf(id).saved ? "save" : null, before: null }),
    unsave(id) {
      const entry = entryOf(id);
      const kind = entry.kind === "save" ? entry.before : entry.kind;
      venues.set(id, { ...entry, kind, saved: false });
    },
  };
}

const summaryOf = (entries) =>
  Object.fromEntries(
    [...entries]
      .map(([id, { kind, vote, saved }]) => [id, { kind: kind ?? vote?.kind ?? null, saved }])
      .filter(([, { kind, saved }]) => kind || saved)
  );

let time = Date.now();
beforeEach(() => jest.spyOn(Date, "now").mockImplementation(() => time));
afterEach(() => jest.restoreAllMocks());

async function play(steps, luck) {
  await killApp();
  wipeDevice();
  const server = createStandIn({ venues: someVenues(30) });
  const diary = createDiary();
  let app = await restartApp(server);
  await app.user.deck.supply(FILTER);
  let requests = 0;
  server.fate = () => luck[requests++ % luck.length];
  let last = null;

  for (const { type, kind, isDecided, writes, ...rest } of steps) {
    time += 1000;
    const target = server.venues[rest.venue];
    if (type === "vote") {
      last = { venue: target, actionId: (await app.user.vote(target, kind)).id };
      diary.actions.push(last.actionId);
      diary.vote(target.id, kind);
    } else if (type === "pass") {
      const isAnswered = diary.passes.has(target.id) || Boolean(diary.venues.get(target.id)?.kind);
      expect((await app.user.deck.swipe(FILTER, target, "pass")) === null).toBe(isAnswered);
      if (isAnswered) continue;
      last = { venue: target, kind: "pass" };
      diary.passes.add(target.id);
    } else if (type === "undo" && last?.kind === "pass") {
      diary.actions.push((await app.user.deck.undo(FILTER, last)).id);
      diary.passes.delete(last.venue.id);
      last = null;
    } else if (type === "undo" && last) {
      diary.actions.push((await app.user.deck.undo(FILTER, last)).id);
      diary.undo(last.venue.id);
      last = null;
    } else if (type === "unsave" || type === "withdraw") {
      diary.actions.push((await app.user[type](target)).id);
      diary[type](target.id);
      last = null;
    } else if (type === "duel") {
      for (let swipes = 0; swipes < 8; swipes++) app.user.deck.duels.countSwipe(FILTER);
      const { due } = app.user.deck.duels.round.getState();
      if (!due) continue;
      diary.actions.push((await app.user.deck.answerDuel(due, isDecided ? due.right : null)).id);
      if (isDecided) diary.duels.push({ winner_id: due.right.id, loser_id: due.left.id });
    } else if (type === "sync") {
      await app.flush();
    } else if (type === "restart") {
      let left = writes;
      device.beforeAccess = (access) => access === "write" && left-- === 0 && kill();
      void app.flush();
      await settle();
      device.beforeAccess = null;
      app = await restartApp(server);
    }
    expect(new Set(Object.keys(app.mine.passes))).toEqual(diary.passes);
    const shown = Object.entries(app.mine.votes.ballots);
    expect(summaryOf(shown)).toEqual(summaryOf(diary.venues));
  }

  server.fate = () => "delivered";
  expect(await app.flush()).toBe(0);
  const points = [...diary.venues.values()].reduce((sum, entry) => sum + entry.points, 0);
  const batches = server.requests.flatMap(
    ({ path, body }) => (path === "/passes" && body?.action_id) || []
  );
  expect([...server.user.answers.keys()].filter((id) => !batches.includes(id))).toEqual(
    diary.actions
  );
  const passed = server.venues.map(({ id }) => id).filter((id) => hasPassed(server.user, id));
  expect(new Set(passed)).toEqual(diary.passes);
  expect(summaryOf(server.user.ballots)).toEqual(summaryOf(diary.venues));
  expect(server.user.duels).toEqual(diary.duels);
  expect(profileOf(server.user).points).toBe(points + 2 * diary.duels.length);
  expect(app.mine.profile).toEqual(profileOf(server.user));
  expect(app.device.notices.getState().filter(({ key }) => key !== "saved.removed")).toEqual([]);
}

it("ends with exactly what the user did, through lost requests, lost answers and restarts", () =>
  fc.assert(fc.asyncProperty(fc.array(step, { minLength: 10, maxLength: 40 }), fates, play), {
    seed: 20270106,
    numRuns: Number(process.env.PROPERTY_RUNS ?? 40),
  }));
