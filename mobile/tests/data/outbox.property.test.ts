import fc from "fast-check";
import { device, kill, wipeDevice } from "../support/device";
import { someVenues } from "../support/fixtures";
import { killApp, restartApp, settle } from "../support/restart";
import { createStandIn, profileOf } from "../support/standIn";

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
  { weight: 2, arbitrary: fc.record({ type: fc.constant("unsave"), venue }) },
  { weight: 2, arbitrary: fc.constant({ type: "undo" }) },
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
    venues,
    vote(id, kind) {
      const { kind: was, before, saved, points } = entryOf(id);
      found = entryOf(id);
      venues.set(id, {
        kind,
        before: was === "save" ? before : was,
        saved: saved || kind === "save",
        points: Math.max(points, kind === "save" ? 2 : 1),
      });
    },
    undo: (id) => venues.set(id, found),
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

async function play(steps, luck) {
  await killApp();
  wipeDevice();
  const server = createStandIn({ venues: someVenues(30) });
  const diary = createDiary();
  let app = await restartApp(server);
  await app.user.deck.prepare(FILTER);
  let requests = 0;
  server.fate = () => luck[requests++ % luck.length];
  let last = null;

  for (const { type, kind, isDecided, writes, ...rest } of steps) {
    const target = server.venues[rest.venue];
    if (type === "vote") {
      last = { venue: target, actionId: (await app.user.vote(target, kind)).id };
      diary.actions.push(last.actionId);
      diary.vote(target.id, kind);
    } else if (type === "undo" && last) {
      diary.actions.push((await app.user.deck.undo(FILTER, last)).id);
      diary.undo(last.venue.id);
      last = null;
    } else if (type === "unsave") {
      diary.actions.push((await app.user.unsave(target)).id);
      diary.unsave(target.id);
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
    const shown = Object.entries(app.mine.votes.ballots);
    expect(summaryOf(shown)).toEqual(summaryOf(diary.venues));
  }

  server.fate = () => "delivered";
  expect(await app.flush()).toBe(0);
  const points = [...diary.venues.values()].reduce((sum, entry) => sum + entry.points, 0);
  expect([...server.user.answers.keys()]).toEqual(diary.actions);
  expect(summaryOf(server.user.ballots)).toEqual(summaryOf(diary.venues));
  expect(server.user.duels).toEqual(diary.duels);
  expect(profileOf(server.user).points).toBe(points + 2 * diary.duels.length);
  expect(app.mine.profile).toEqual(profileOf(server.user));
  expect(app.device.notices.getState()).toEqual([]);
}

it("ends with exactly what the user did, through lost requests, lost answers and restarts", () =>
  fc.assert(fc.asyncProperty(fc.array(step, { minLength: 10, maxLength: 40 }), fates, play), {
    seed: 20270106,
    numRuns: Number(process.env.PROPERTY_RUNS ?? 40),
  }));
