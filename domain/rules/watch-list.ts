// What a reviewer should look at. Nothing here changes a score. Tuned on bench/watch-list.ts.
import {
  EVENT_POINTS,
  shareInView,
  TREND,
  weighEvents,
  type UserSignals,
  type View,
} from "./pulse";
import { MIN_VOTERS, TOP_SIZE } from "./ranking";
import { DAY } from "./time";
import { isApproval } from "./votes";
import { rounded, VISIT_BONUS } from "./weight";

export const WATCH_REASONS = ["unconfirmed_score", "skip_burst", "dominant_identity"] as const;
type WatchReason = (typeof WATCH_REASONS)[number];

/**
 * The deck is an audit: a venue that people love is also liked when it is dealt. Each such like,
 * by an identity with `leastVotes` in all, confirms some points, and `slack` needs no confirming.
 */
export const AUDIT = { leastVotes: 5, pointsPerLike: 3, slack: 1 } as const;

/** Enough identities to get a venue ranked, made within the window, while they can count in Trend. */
export const BURST = { identities: 5, window: DAY, age: TREND.windowDays * DAY } as const;

/** Two check-ins, and the save that they double. In a quiet list that is often over half a score. */
const MOST_FROM_TWO_VISITS = 2 * EVENT_POINTS.checkin + VISIT_BONUS.factor * EVENT_POINTS.save;

/** An identity, with its signals at one venue only. Held ones are judged as if released. */
export interface Giver extends Omit<UserSignals, "heldAt"> {
  createdAt: number;
  wasDealt: boolean;
  /** At all venues. It need not be counted past `AUDIT.leastVotes`. */
  voteCount: number;
  /** A reviewer has looked at it here. */
  isChecked: boolean;
}

export interface VenueRecord<G extends Giver> {
  venue: number;
  givers: readonly G[];
  /** The scores of the ten best others in its list. */
  rivals: Record<View, readonly number[]>;
}

/** What one identity adds to the score, in one view. */
export interface Share<G> {
  giver: G;
  points: number;
}

export interface Finding<G> {
  reason: WatchReason;
  view: View;
  score: number;
  suspects: Share<G>[];
  /** Null is outside the Top 10. */
  rankWith: number | null;
  rankWithout: number | null;
}

const total = (shares: readonly Share<Giver>[]): number =>
  rounded(shares.reduce((sum, { points }) => sum + points, 0));

/** One keen regular is no campaign, and is left to the rule for a dominant identity. */
const totalButLargest = (shares: readonly Share<Giver>[]): number =>
  rounded(total(shares) - shares.reduce((most, { points }) => Math.max(most, points), 0));

function topRank(shares: readonly Share<Giver>[], rivals: readonly number[]): number | null {
  const score = total(shares);
  const rank = 1 + rivals.filter((rival) => rival > score).length;
  return shares.length >= MIN_VOTERS && score > 0 && rank <= TOP_SIZE ? rank : null;
}

function sharesIn<G extends Giver>(
  { venue, givers }: VenueRecord<G>,
  view: View,
  now: number
): Share<G>[] {
  return givers.flatMap((giver) => {
    let [points, isInView] = [0, false];
    weighEvents(giver, now, (where, kind, weight, at) => {
      const kept = where === venue ? shareInView(view, now - at) : 0;
      points += EVENT_POINTS[kind] * weight * kept;
      isInView ||= kept > 0;
    });
    return isInView ? { giver, points: rounded(points) } : [];
  });
}

/** A script can ask for cards until its venue is dealt, so that alone proves nothing. */
export const isAuditor = ({ wasDealt, voteCount }: Giver): boolean =>
  wasDealt && voteCount >= AUDIT.leastVotes;

export function pointsConfirmed(giver: Giver, view: View, now: number): number {
  const [vote] = giver.votes;
  if (!vote || !isApproval(vote.kind) || !isAuditor(giver)) return 0;
  return AUDIT.pointsPerLike * shareInView(view, now - vote.at);
}

/** Gives the suspects, if there are any. */
type Rule = <G extends Giver>(shares: Share<G>[], view: View, now: number) => Share<G>[];

const unconfirmedScore: Rule = (shares, view, now) => {
  const confirmed = shares.reduce((sum, { giver }) => sum + pointsConfirmed(giver, view, now), 0);
  if (totalButLargest(shares) <= rounded(AUDIT.slack + confirmed)) return [];
  const suspects = shares.filter(
    ({ giver, points }) => !giver.isChecked && points > pointsConfirmed(giver, view, now)
  );
  return totalButLargest(suspects) > AUDIT.slack ? suspects : [];
};

const dominantIdentity: Rule = (shares) => {
  const least = Math.max(total(shares) / 2, MOST_FROM_TWO_VISITS);
  return shares.filter(({ giver, points }) => !giver.isChecked && points > least);
};

/** Honest people who look a ranked venue up mostly like it, so the skips must outnumber them. */
const skipBurst: Rule = (shares, _view, now) => {
  const seekers = shares.filter(
    ({ giver }) => !isAuditor(giver) && !giver.isChecked && now - giver.createdAt <= BURST.age
  );
  const skippers = seekers
    .filter(({ giver, points }) => giver.votes[0]?.kind === "skip" && points < 0)
    .sort((a, b) => a.giver.createdAt - b.giver.createdAt);
  const inBursts = skippers.flatMap(({ giver: first }, index) => {
    const run = skippers.slice(index, index + BURST.identities);
    const last = run[BURST.identities - 1]?.giver;
    return last && last.createdAt - first.createdAt <= BURST.window ? run : [];
  });
  const suspects = [...new Set(inBursts)];
  const since = suspects[0]?.giver.createdAt ?? now;
  const until = suspects.at(-1)?.giver.createdAt ?? now;
  const backers = seekers.filter(
    ({ giver, points }) => points > 0 && giver.createdAt >= since && giver.createdAt <= until
  );
  return suspects.length > backers.length ? suspects : [];
};

/** At most one finding that lifts the venue and one that sinks it, each in All Time if it holds there. */
export function findingsOf<G extends Giver>(record: VenueRecord<G>, now: number): Finding<G>[] {
  const views = (["all_time", "trend"] as const).map((view) => ({
    view,
    shares: sharesIn(record, view, now),
  }));
  const apply = (reason: WatchReason, rule: Rule): Finding<G>[] =>
    views.flatMap(({ view, shares }) => {
      const suspects = rule(shares, view, now);
      if (suspects.length === 0) return [];
      const named = new Set(suspects);
      const others = shares.filter((share) => !named.has(share));
      const rivals = record.rivals[view];
      const ranks = { rankWith: topRank(shares, rivals), rankWithout: topRank(others, rivals) };
      return { reason, view, score: total(shares), suspects, ...ranks };
    });
  const changesRank = ({ rankWith, rankWithout }: Finding<G>) => rankWith !== rankWithout;
  return [
    apply("unconfirmed_score", unconfirmedScore).find(({ rankWith }) => rankWith !== null) ??
      apply("dominant_identity", dominantIdentity).find(changesRank),
    apply("skip_burst", skipBurst).find(changesRank),
  ].filter((finding) => finding !== undefined);
}
