import { describe, expect, it } from "vitest";
import { MERGE_TOKEN_LIFETIME, mergeBallots } from "../rules/merge";
import { extraCheckIns, surplusCheckIns, surplusDuels, surplusOffers } from "../rules/merge";
import { DAY, HOUR } from "../rules/time";
import { castVote, EMPTY_BALLOT, removeBookmark, undoVote } from "../rules/votes";
import { Standing } from "../rules/weight";

const MIDNIGHT = Date.parse("2027-03-10T00:00:00+03:00");
const account = (after, fields) => ({ isJoining: false, at: MIDNIGHT + after, ...fields });
const guest = (after, fields) => ({ ...account(after, fields), isJoining: true });

it("keeps a merge token for ten minutes", () => {
  expect(MERGE_TOKEN_LIFETIME).toBe(600_000);
});

describe("mergeBallots", () => {
  const ballotOf = (times) =>
    Object.entries(times).reduce(
      (ballot, [kind, at]) => castVote(ballot, { kind, at, standing: Standing.counted }, kind),
      EMPTY_BALLOT
    );

  it.each([
    [9, "like"],
    [10, "skip"],
    [11, "skip"],
  ])("of the account's like at 10 and the guest's skip at %d keeps the %s", (at, kind) => {
    expect(mergeBallots(ballotOf({ like: 10 }), ballotOf({ skip: at }))).toMatchObject({
      vote: { kind },
      actionId: kind,
      actedAt: Math.max(10, at),
    });
  });

  it("keeps a ballot that only one side has", () => {
    const saved = ballotOf({ like: 1, save: 2 });
    expect(mergeBallots(saved, EMPTY_BALLOT)).toEqual(saved);
    expect(mergeBallots(EMPTY_BALLOT, saved)).toEqual(saved);
  });

  it("keeps an older save's bookmark, and pays for the venue once", () => {
    const merged = mergeBallots(ballotOf({ save: 1 }), ballotOf({ like: 2 }));
    expect(merged).toMatchObject({ saved: true, points: 2, beforeSave: null });
  });

  it("leaves the other side's vote and points when the newer vote is undone", () => {
    const merged = mergeBallots(ballotOf({ like: 1 }), ballotOf({ save: 2 }));
    expect(undoVote(merged, "save")).toMatchObject({
      vote: { kind: "like" },
      saved: false,
      points: 1,
    });
  });

  it("returns to the newer earlier vote when the bookmark is removed", () => {
    const merged = mergeBallots(ballotOf({ like: 1, save: 3 }), ballotOf({ skip: 2 }));
    expect(removeBookmark(merged, 4).vote.kind).toBe("skip");
  });
});

describe("surplusCheckIns", () => {
  const here = { venue: 1 };

  it("drops the later of two less than 12 hours apart at one venue", () => {
    const tooSoon = guest(12 * HOUR - 1, here);
    expect(surplusCheckIns([tooSoon, account(0, here)])).toEqual([tooSoon]);
    expect(surplusCheckIns([guest(12 * HOUR, here), account(0, here)])).toEqual([]);
    expect(surplusCheckIns([guest(1, { venue: 2 }), account(0, here)])).toEqual([]);
  });

  it("keeps the account's on a tie, and starts no cooldown from a dropped one", () => {
    const dropped = [guest(0, here), guest(11 * HOUR, here)];
    expect(surplusCheckIns([...dropped, account(0, here), account(13 * HOUR, here)])).toEqual(
      dropped
    );
  });
});

it("finds the sixth check-in at a venue within 30 days extra", () => {
  const five = [0, 1, 2, 3, 4].map((day) => account(day * DAY, { venue: 1 }));
  const sixth = guest(30 * DAY - 1, { venue: 1 });
  const others = [guest(30 * DAY, { venue: 1 }), guest(5 * DAY, { venue: 2 })];
  expect(extraCheckIns([sixth, ...five, ...others])).toEqual([sixth]);
});

describe("surplusDuels", () => {
  const duelsBy = (side, count) =>
    Array.from({ length: count }, (_, index) => side(index, { pair: [100 + index, index + 200] }));

  it("drops the other side's repeat of a pair within seven days", () => {
    const first = account(0, { pair: [1, 2] });
    const repeat = guest(7 * DAY - 1, { pair: [2, 1] });
    expect(surplusDuels([repeat, first])).toEqual([repeat]);
    expect(surplusDuels([guest(7 * DAY, { pair: [2, 1] }), first])).toEqual([]);
  });

  it("drops a venue's fourth duel within seven days, won or lost", () => {
    const three = [2, 3, 4].map((rival) => account(0, { pair: [1, rival] }));
    const fourth = guest(7 * DAY - 1, { pair: [5, 1] });
    expect(surplusDuels([fourth, ...three])).toEqual([fourth]);
    expect(surplusDuels([fourth, ...three.slice(1)])).toEqual([]);
    expect(surplusDuels([guest(7 * DAY, { pair: [5, 1] }), ...three])).toEqual([]);
  });

  it("drops the 31st duel of a day that both sides used", () => {
    const late = guest(DAY - 1, { pair: [1, 2] });
    expect(surplusDuels([late, ...duelsBy(account, 29)])).toEqual([]);
    expect(surplusDuels([late, ...duelsBy(account, 30)])).toEqual([late]);
    expect(surplusDuels([guest(DAY, { pair: [1, 2] }), ...duelsBy(account, 30)])).toEqual([]);
  });

  it("leaves alone what one side did by itself", () => {
    expect(surplusDuels([...duelsBy(guest, 31), ...duelsBy(guest, 1)])).toEqual([]);
  });
});

describe("surplusOffers", () => {
  it.each([
    [true, true, ["account"]],
    [true, false, ["account"]],
    [false, true, ["guest"]],
    [false, false, []],
  ])("with the account's open: %s and the guest's: %s, closes %j", (accounts, guests, closed) => {
    const offers = [
      account(0, { id: "account", pair: [1, 2], isOpen: accounts }),
      guest(1, { id: "guest", pair: [2, 1], isOpen: guests }),
      account(2, { id: "another pair", pair: [1, 3], isOpen: true }),
    ];
    expect(surplusOffers(offers).map(({ id }) => id)).toEqual(closed);
  });
});
