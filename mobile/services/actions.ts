import { isoTime } from "@pulse/domain/rules/time";
import type { VoteKind } from "@pulse/domain/rules/votes";
import type { ProfileAnswer } from "@pulse/domain/schemas/profile";
import type { Venue } from "@pulse/domain/schemas/venues";
import type { Result } from "@/api/client";
import { postDuel } from "@/api/duels";
import { deleteSaved } from "@/api/saved";
import { deleteVote, putVote } from "@/api/votes";

export type VenueIntent = { venue: Venue } & (
  | { type: "vote"; kind: VoteKind; isOverLimit: boolean }
  | { type: "undo"; undoes: string }
  | { type: "unsave" }
);

export interface DuelIntent {
  type: "duel";
  offerId: string;
  winnerId: string | null;
}

export interface Stamp {
  id: string;
  at: number;
  /** What the action should add to the user's points, shown until the server has answered. */
  points: number;
}

/** Something the user did, as it waits in the outbox. */
export type Action = (VenueIntent | DuelIntent) & Stamp;

export function sendAction(action: Action): Promise<Result<ProfileAnswer>> {
  const stamp = { action_id: action.id, acted_at: isoTime(action.at) };
  switch (action.type) {
    case "vote":
      return putVote({ ...stamp, venue_id: action.venue.id, kind: action.kind });
    case "undo":
      return deleteVote(action.venue.id, { ...stamp, undoes: action.undoes });
    case "unsave":
      return deleteSaved(action.venue.id, stamp);
    case "duel":
      return postDuel({ ...stamp, offer_id: action.offerId, winner_id: action.winnerId });
  }
}
