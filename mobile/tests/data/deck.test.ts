import { ACTION_LIFETIME, DUELS_PER_DAY } from "@pulse/domain/rules/limits";
import { someVenues } from "../support/fixtures";
import { restartApp, settle } from "../support/restart";
import { createStandIn } from "../support/standIn";

const ALL = { city: "izmir", category: null };
const BURGERS = { city: "izmir", category: "burger" };

async function start(count, change = () => {}) {
  const server = createStandIn({ venues: someVenues(count) });
  const app = await restartApp(server);
  change(server);
  await app.user.refresh();
  await app.user.deck.supply(ALL);
  await settle();
  return { server, app };
}

async function swipeTop(app, count, filter = ALL) {
  const swiped = [];
  while (swiped.length < count) {
    const [top] = app.user.deck.hands.cardsOf(filter);
    expect(await app.user.deck.swipe(filter, top, "like")).not.toBeNull();
    swiped.push(top.name);
    await settle();
  }
  return swiped;
}

const dueOf = (app) => app.user.deck.duels.round.getState().due;
const namesOf = (venues) => venues.map(({ name }) => name);

describe("the hand", () => {
  it("deals every venue once, though no vote reaches the server", async () => {
    const { server, app } = await start(95);
    server.fate = ({ method }) => (method === "PUT" ? "lost" : "delivered");
    expect(await swipeTop(app, 95)).toEqual(namesOf(server.venues));
    expect(app.user.deck.hands.cardsOf(ALL)).toEqual([]);
  });

  it("always holds 40 cards and more for a loss of signal", async () => {
    const { app } = await start(200);
    for (let swipes = 0; swipes < 60; swipes++) {
      await swipeTop(app, 1);
      expect(app.user.deck.hands.cardsOf(ALL).length).toBeGreaterThan(40);
    }
  });

  it("opens offline after a restart, for a chip that was never opened too", async () => {
    const { server, app: first } = await start(20);
    await swipeTop(first, 2);
    server.fate = () => "lost";
    const app = await restartApp(server);
    await app.user.deck.supply(BURGERS);
    expect(app.user.deck.hands.cardsOf(ALL)[0].name).toBe("Venue 3");
    expect(namesOf(app.user.deck.hands.cardsOf(BURGERS)).slice(0, 2)).toEqual([
      "Venue 3",
      "Venue 5",
    ]);
  });

  it("is dealt afresh after a restart, without moving the cards in view", async () => {
    const { server } = await start(8);
    server.venues[0].ranks = { trend: 1, all_time: null };
    server.venues[5].status = "hidden";
    server.venues.reverse();
    const app = await restartApp(server);
    await app.user.deck.supply(ALL);
    expect(namesOf(app.user.deck.hands.cardsOf(ALL))).toEqual(
      [1, 2, 3, 8, 7, 5, 4].map((n) => `Venue ${n}`)
    );
    expect(app.user.deck.hands.cardsOf(ALL)[0].ranks.trend).toBe(1);
  });

  it.each([4, 200])("loses a hidden venue from cards and duels, among %i", async (count) => {
    const { server, app: before } = await start(count);
    for (let swipes = 0; swipes < 8; swipes++) before.user.deck.duels.countSwipe(ALL);
    const hidden = [server.venues[0].id, dueOf(before).right.id];
    for (const venue of server.venues) if (hidden.includes(venue.id)) venue.status = "hidden";
    await settle();
    const { deck } = (await restartApp(server)).user;
    await deck.supply(ALL);
    const shown = [...deck.hands.cardsOf(ALL), ...deck.duels.venues()];
    expect(shown.length).toBeGreaterThan(0);
    expect(shown.filter(({ id }) => hidden.includes(id))).toEqual([]);
  });

  it("does not take back a card whose venue was hidden before or after the swipe", async () => {
    const { server, app } = await start(200);
    await swipeTop(app, 1);
    server.venues[0].status = server.venues[1].status = "hidden";
    await swipeTop(app, 1);
    await app.user.refresh();
    expect(app.user.deck.hands.cardsOf(ALL)[0].name).toBe("Venue 3");
  });
});

describe("duels", () => {
  it("fall due after every 8th swipe, offline, for as long as the hand lasts", async () => {
    const { server, app } = await start(200);
    server.fate = () => "lost";
    const offers = new Set();
    for (let round = 0; round < 5; round++) {
      await swipeTop(app, 7);
      expect(dueOf(app)).toBeNull();
      await swipeTop(app, 1);
      offers.add(dueOf(app).id);
      await app.user.deck.answerDuel(dueOf(app), null);
    }
    expect(offers.size).toBe(5);
  });

  it("offer the pair that the user knows first", async () => {
    const { server, app } = await start(40);
    const { id, left, right } = server.user.offers[3];
    await Promise.all([app.user.vote(left, "like"), app.user.vote(right, "save")]);
    for (let swipes = 0; swipes < 8; swipes++) app.user.deck.duels.countSwipe(ALL);
    expect(dueOf(app).id).toBe(id);
  });

  it("bring two liked places together before any others", async () => {
    const { app } = await start(40);
    for (let swipes = 1; swipes <= 8; swipes++) {
      const [top] = app.user.deck.hands.cardsOf(ALL);
      await app.user.deck.swipe(ALL, top, [3, 7].includes(swipes) ? "like" : "skip");
      await settle();
    }
    expect(namesOf([dueOf(app).left, dueOf(app).right]).sort()).toEqual(["Venue 3", "Venue 7"]);
  });

  it("take one answer, however often it is given", async () => {
    const { server, app } = await start(20);
    await swipeTop(app, 8);
    const offer = dueOf(app);
    await Promise.all([
      app.user.deck.answerDuel(offer, offer.left),
      app.user.deck.answerDuel(offer, offer.right),
    ]);
    await app.flush();
    expect(server.user.duels).toEqual([{ winner_id: offer.left.id, loser_id: offer.right.id }]);
    expect(app.device.notices.getState()).toEqual([]);
  });

  it("go away with the swipe that brought them, and return with the next", async () => {
    const { app } = await start(20);
    await swipeTop(app, 8);
    await app.user.deck.undo(ALL, app.user.deck.run.getState().at(-1));
    expect(dueOf(app)).toBeNull();
    expect(await swipeTop(app, 1)).toEqual(["Venue 8"]);
    expect(dueOf(app)).not.toBeNull();
  });

  it("show the day's 30th, and no 31st", async () => {
    const { app } = await start(40, ({ user }) => (user.duels.length = DUELS_PER_DAY - 1));
    await swipeTop(app, 8);
    await app.user.deck.answerDuel(dueOf(app), dueOf(app).left);
    await swipeTop(app, 8);
    expect(dueOf(app)).toBeNull();
  });

  it("do not appear with an offer that ran out while the device was offline", async () => {
    const { server, app } = await start(20);
    server.fate = () => "lost";
    const clock = jest.spyOn(Date, "now").mockReturnValue(Date.now() + 2 * ACTION_LIFETIME);
    await swipeTop(app, 8);
    clock.mockRestore();
    expect(dueOf(app)).toBeNull();
  });

  it("do not appear without a pair to offer", async () => {
    const { app } = await start(20, ({ routes }) => {
      routes["GET /duels/next"] = () => ({ offers: [], duels_left: DUELS_PER_DAY });
    });
    await swipeTop(app, 8);
    expect(dueOf(app)).toBeNull();
  });
});
