import { SWIPES_PER_DAY } from "@pulse/domain/rules/limits";
import { EMPTY_BALLOT, type VoteKind } from "@pulse/domain/rules/votes";
import type { Venue } from "@pulse/domain/schemas/venues";
import { create } from "zustand";
import { useShallow } from "zustand/react/shallow";
import { fetchProfile } from "@/api/me";
import { fetchSaved } from "@/api/saved";
import { fetchVotes } from "@/api/votes";
import type { Stamp, VenueIntent } from "@/services/actions";
import { now } from "@/services/clock";
import { newId } from "@/services/ids";
import { actionAccepted, actionRefused, enqueue, useOutbox } from "@/services/outbox";
import { persistedStore } from "@/services/persistedStore";
import { onSync, onWake, syncNow } from "@/services/sync";
import { recordUse, usedToday } from "./allowance";
import { ballotAfter, ballotsFrom, votesAfter, type Votes } from "./ballots";
import { confirmedProfile, setProfile } from "./profile";

const confirmed = persistedStore<Votes>("votes", "identity", { ballots: {}, saved: [] });

/** The user's votes and bookmarks: what the server has confirmed, with the outbox on top. */
export const useVotes = create<Votes>(() => confirmed.getState());

const project = (): void =>
  useVotes.setState(votesAfter(confirmed.getState(), useOutbox.getState().actions));
confirmed.subscribe(project);
useOutbox.subscribe(project);

export function useMyVote(venueId: string): VoteKind | null {
  return useVotes(({ ballots }) => ballots[venueId]?.vote?.kind ?? null);
}

export function useIsSaved(venueId: string): boolean {
  return useVotes(({ saved }) => saved.some(({ id }) => id === venueId));
}

/** How many of a city's venues the user has voted on, by category slug. */
export function useVotedCounts(city: string | null): Record<string, number> {
  return useVotes(
    useShallow(({ ballots }) => {
      const counts: Record<string, number> = {};
      for (const ballot of Object.values(ballots)) {
        if (ballot.vote && ballot.city === city) {
          counts[ballot.category] = (counts[ballot.category] ?? 0) + 1;
        }
      }
      return counts;
    })
  );
}

function stamped(intent: VenueIntent): VenueIntent & Stamp {
  const ballot = useVotes.getState().ballots[intent.venue.id] ?? EMPTY_BALLOT;
  // A clock that was set back must not make this action look older than the one it replaces.
  const action = { ...intent, id: newId(), at: Math.max(now(), ballot.actedAt), points: 0 };
  return { ...action, points: ballotAfter(ballot, action).points - ballot.points };
}

/** Resolves once the vote is stored on the device, or to null if it could not be. */
export async function vote(venue: Venue, kind: VoteKind): Promise<Stamp | null> {
  const action = await enqueue(() =>
    stamped({ type: "vote", venue, kind, isOverLimit: usedToday().swipes >= SWIPES_PER_DAY })
  );
  if (action) recordUse({ swipes: usedToday().swipes + 1 });
  return action;
}

/** Reverses the vote that `vote` answered with this id. Does nothing once another has replaced it. */
export function undo(venue: Venue, actionId: string): Promise<Stamp | null> {
  return enqueue(() =>
    useVotes.getState().ballots[venue.id]?.actionId === actionId
      ? stamped({ type: "undo", venue, undoes: actionId })
      : null
  );
}

export function unsave(venue: Venue): Promise<Stamp | null> {
  return enqueue(() => stamped({ type: "unsave", venue }));
}

let isStale = true;
const markStale = (): void => void (isStale = true);

/** Reads the votes, the saved venues and the profile again, once the outbox is empty. */
export function refreshVotes(): Promise<void> {
  markStale();
  return syncNow();
}

onWake(markStale);
actionRefused.listen(markStale);
actionAccepted.listen(async (action) => {
  if (action.type !== "duel") await confirmed.update((votes) => votesAfter(votes, [action]));
});

onSync(async () => {
  if (!isStale) return;
  isStale = false;
  const before = { outbox: useOutbox.getState(), profile: confirmedProfile.getState() };
  const [votes, saved, profile] = await Promise.all([fetchVotes(), fetchSaved(), fetchProfile()]);
  // With an action under way, there is no telling whether these answers include it.
  const wasQuiet = useOutbox.getState() === before.outbox && before.outbox.actions.length === 0;
  if (!wasQuiet || !votes.ok || !saved.ok || !profile.ok) return markStale();
  if (confirmedProfile.getState() === before.profile) setProfile(profile.data);
  await confirmed.update(({ ballots }) => ({
    ballots: ballotsFrom(votes.data.votes, ballots),
    saved: saved.data.venues,
  }));
});
