import fc from "fast-check";
import { describe, expect, it } from "vitest";
import { castVote, EMPTY_BALLOT, isApproval, removeBookmark } from "../rules/votes";
import { stateOf, undoVote, VOTE_KINDS, withdrawVote } from "../rules/votes";
import { Standing } from "../rules/weight";
import { ballotFrom, presentBallot } from "../schemas/my-ballot";

const vote = (kind, at, standing = Standing.counted) => ({ kind, at, standing });

/** Casts the votes at times 10, 20, …, as the actions "a10", "a20", … */
const after = (...kinds) =>
  kinds.reduce((ballot, kind, index) => {
    const at = 10 * (index + 1);
    return castVote(ballot, vote(kind, at), `a${at}`);
  }, EMPTY_BALLOT);

it("counts likes and saves as approval", () => {
  expect(VOTE_KINDS.filter(isApproval)).toEqual(["like", "save"]);
});

it("starts with no points and no action", () => {
  expect(EMPTY_BALLOT).toMatchObject({ vote: null, saved: false, points: 0, actedAt: 0 });
});

it("tells a device which votes of a ballot never count", () => {
  const swipe = fc.tuple(
    fc.constantFrom(...VOTE_KINDS),
    fc.constantFrom(Standing.counted, Standing.void)
  );
  fc.assert(
    fc.property(fc.array(swipe, { maxLength: 4 }), (swipes) => {
      const ballot = swipes.reduce(
        (last, [kind, standing]) => castVote(last, vote(kind, 0, standing), null),
        EMPTY_BALLOT
      );
      expect(ballotFrom(presentBallot(ballot))).toEqual(ballot);
    }),
    { seed: 23 }
  );
});

describe("castVote", () => {
  it("takes a first vote whatever its time", () => {
    expect(castVote(EMPTY_BALLOT, vote("like", 0), "a")).toEqual({
      vote: vote("like", 0),
      beforeSave: null,
      saved: false,
      points: 1,
      actedAt: 0,
      actionId: "a",
      beforeSwipe: null,
    });
  });

  it("ignores an older action, and lets the later arrival win a tie", () => {
    const liked = after("like");
    expect(castVote(liked, vote("skip", 9), "b")).toBe(liked);
    expect(castVote(liked, vote("skip", 10), "b").vote.kind).toBe("skip");
  });

  it.each([
    [["skip"], 1],
    [["save"], 2],
    [["like", "save"], 2],
    [["save", "skip"], 2],
    [["like", "skip", "like"], 1],
  ])("pays %j once, at the highest kind: %d", (kinds, points) => {
    expect(after(...kinds).points).toBe(points);
  });

  it("pays for a held vote but not for a void one, which still bookmarks", () => {
    const saveAs = (standing) => castVote(EMPTY_BALLOT, vote("save", 1, standing), null);
    expect(saveAs(Standing.held)).toMatchObject({ points: 2, saved: true });
    expect(saveAs(Standing.void)).toMatchObject({ points: 0, saved: true });
  });

  it("keeps the bookmark through a later skip", () => {
    expect(after("save", "skip")).toMatchObject({ saved: true, vote: { kind: "skip" } });
  });

  it("ends on the latest vote in whatever order the votes arrive", () => {
    const arrivals = fc.uniqueArray(fc.tuple(fc.constantFrom(...VOTE_KINDS), fc.nat(50)), {
      minLength: 1,
      selector: ([, at]) => at,
    });
    const property = fc.property(arrivals, (votes) => {
      const cast = (ballot, [kind, at]) => castVote(ballot, vote(kind, at), null);
      const latest = votes.toSorted((a, b) => a[1] - b[1]).at(-1);
      expect(votes.reduce(cast, EMPTY_BALLOT).vote).toEqual(vote(...latest));
    });
    fc.assert(property, { seed: 1 });
  });
});

describe("undoVote", () => {
  it.each(VOTE_KINDS)("removes a %s with its bookmark and points", (kind) => {
    expect(undoVote(after(kind), "a10")).toEqual({ ...EMPTY_BALLOT, actedAt: 10 });
  });

  it("undoes the present vote when no action is named", () => {
    expect(undoVote(after("like"), undefined).vote).toBeNull();
  });

  it("does nothing once another action has replaced the named one", () => {
    const replaced = after("like", "skip");
    expect(undoVote(replaced, "a10")).toBe(replaced);
  });

  it("does nothing without a vote", () => {
    expect(undoVote(EMPTY_BALLOT, undefined)).toBe(EMPTY_BALLOT);
  });

  it("leaves exactly what any earlier swipes had made", () => {
    const kinds = fc.array(fc.constantFrom(...VOTE_KINDS), { minLength: 1 });
    const property = fc.property(kinds, (swipes) => {
      const undone = undoVote(after(...swipes), `a${10 * swipes.length}`);
      expect(stateOf(undone)).toEqual(stateOf(after(...swipes.slice(0, -1))));
    });
    fc.assert(property, { seed: 1 });
  });

  it("does not bring back a bookmark that was removed after the swipe", () => {
    const undone = undoVote(removeBookmark(after("save", "like"), 30), "a20");
    expect(undone).toMatchObject({ vote: null, saved: false, points: 2 });
  });
});

describe("withdrawVote", () => {
  it.each([
    ["like", "save"],
    ["save", "like"],
    ["save", "skip"],
  ])("leaves a save of %s and %s, with the points and no vote to come back", (...kinds) => {
    const withdrawn = withdrawVote(after(...kinds), 20);
    expect(withdrawn).toMatchObject({ vote: vote("save", 20), saved: true, points: 2 });
    expect(withdrawVote(withdrawn, 30)).toBe(withdrawn);
    expect(removeBookmark(withdrawn, 30).vote).toBeNull();
    expect(undoVote(withdrawn, "a20")).toBe(withdrawn);
  });

  it("turns no vote past the limit into a save that counts", () => {
    const late = castVote(after("save"), vote("like", 20, Standing.void), "a20");
    expect(withdrawVote(late, 30).vote.standing).toBe(Standing.void);
  });

  it("does not touch a later vote", () => {
    const liked = after("like");
    expect(withdrawVote(liked, 9)).toBe(liked);
  });
});

describe("removeBookmark", () => {
  it.each([
    [["save"], null],
    [["like", "save"], vote("like", 10)],
    [["skip", "save", "save"], vote("skip", 10)],
    [["like", "save", "skip", "save"], vote("skip", 30)],
  ])("turns the save of %j back into %j, and keeps the points", (kinds, restored) => {
    expect(removeBookmark(after(...kinds), 99)).toEqual({
      vote: restored,
      beforeSave: null,
      saved: false,
      points: 2,
      actedAt: 99,
      actionId: null,
      beforeSwipe: null,
    });
  });

  it("leaves a vote that came after the save", () => {
    const ballot = after("save", "like");
    const { vote: like, actionId } = ballot;
    expect(removeBookmark(ballot, 99)).toMatchObject({ vote: like, actionId, saved: false });
  });

  it("ignores a removal from before the latest action, but not one at the same time", () => {
    const saved = after("save");
    expect(removeBookmark(saved, 9)).toBe(saved);
    expect(removeBookmark(saved, 10).saved).toBe(false);
  });

  it("does nothing without a bookmark", () => {
    const liked = after("like");
    expect(removeBookmark(liked, 99)).toBe(liked);
  });
});
