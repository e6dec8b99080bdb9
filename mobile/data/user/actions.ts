import type { ListEdit } from "@pulse/domain/rules/lists";
import { isoTime } from "@pulse/domain/rules/time";
import type { VoteKind } from "@pulse/domain/rules/votes";
import type { ListAnswer, ListsAnswer, UserList } from "@pulse/domain/schemas/lists";
import type { ProfileAnswer } from "@pulse/domain/schemas/profile";
import type { Venue } from "@pulse/domain/schemas/venues";
import type { Client } from "@/api/client";
import { postDuel } from "@/api/duels";
import { patchList, putList } from "@/api/lists";
import { deletePass, putPasses } from "@/api/passes";
import type { Result } from "@/api/result";
import { deleteSaved, deleteVote, putVote, withdrawPick } from "@/api/votes";

export type VenueRef = Pick<Venue, "id" | "city" | "category">;

export type Intent =
  | { type: "vote"; venue: Venue; kind: VoteKind }
  | { type: "undo"; venue: Venue; undoes: string }
  | { type: "unsave" | "withdraw" | "unpass"; venue: Venue }
  | { type: "pass"; venues: VenueRef[]; batchId?: string }
  | { type: "duel"; offerId: string; winnerId: string | null; venueIds: string[] }
  /** Applied to the server's present copy. `venue` is the one that it adds or removes. */
  | { type: "list-edit"; list: Pick<UserList, "id" | "title">; edit: ListEdit; venue?: Venue }
  | { type: "list-create"; list: Pick<UserList, "id" | "title" | "position"> }
  | { type: "list-delete"; list: Pick<UserList, "id" | "title" | "share_token"> };

/** Something the user did, as it waits in the outbox. */
export type Action = Intent & { id: string; at: number };

export const passOf = (venues: VenueRef[]): Intent => ({
  type: "pass",
  venues: venues.map(({ id, city, category }) => ({ id, city, category })),
});

export type Answer = Partial<ProfileAnswer & ListAnswer & ListsAnswer>;

export function sendAction(api: Client, action: Action): Promise<Result<Answer>> {
  const stamp = { action_id: action.id, acted_at: isoTime(action.at) };
  switch (action.type) {
    case "vote":
      return putVote(api, { ...stamp, venue_id: action.venue.id, kind: action.kind });
    case "undo":
      return deleteVote(api, action.venue.id, { ...stamp, undoes: action.undoes });
    case "unsave":
      return deleteSaved(api, action.venue.id, stamp);
    case "withdraw":
      return withdrawPick(api, action.venue.id, stamp);
    case "pass":
      return putPasses(api, {
        ...stamp,
        action_id: action.batchId ?? action.id,
        venue_ids: subjectsOf(action),
      });
    case "unpass":
      return deletePass(api, action.venue.id, stamp);
    case "duel":
      return postDuel(api, { ...stamp, offer_id: action.offerId, winner_id: action.winnerId });
    case "list-edit":
      return patchList(api, action.list.id, { ...stamp, edit: action.edit });
    case "list-create":
      return putList(api, { ...action.list, venue_ids: [], updated_at: stamp.acted_at });
    case "list-delete":
      return putList(api, { id: action.list.id, deleted: true, updated_at: stamp.acted_at });
  }
}

/** The ids of what an action is about. Actions that share one must arrive in their order. */
export function subjectsOf(action: Intent): string[] {
  if (action.type === "duel") return [action.offerId, ...action.venueIds];
  if (action.type === "pass") return action.venues.map(({ id }) => id);
  if (action.type === "list-edit" && action.venue) return [action.list.id, action.venue.id];
  if ("list" in action) return [action.list.id];
  return [action.venue.id];
}
