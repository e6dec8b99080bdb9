import { openToAction, removeBookmark } from "@pulse/domain/rules/votes";
import type { ProfileAnswer } from "@pulse/domain/schemas/profile";
import type { VenuesAnswer } from "@pulse/domain/schemas/venues";
import { actedAt, performOnce } from "../voting/actions";
import type { Context } from "../context";
import type { Caller } from "../accounts/sessions";
import { amendBallot } from "../voting/votes";

export async function listSaved(ctx: Context, caller: Caller): Promise<VenuesAnswer> {
  const rows = await ctx.db.read
    .selectFrom("votes")
    .select("venue_key")
    .where("user_key", "=", caller.key)
    .where("saved_at", "is not", null)
    .orderBy("saved_at", "desc")
    .orderBy("venue_key", "desc")
    .execute();
  const guide = await ctx.guide.current();
  return { venues: guide.presentAll(rows.map((row) => row.venue_key)) };
}

export async function unsave(
  ctx: Context,
  caller: Caller,
  venueId: string,
  { action_id, acted_at }: { action_id?: string; acted_at?: string }
): Promise<VenuesAnswer & ProfileAnswer> {
  const venueKey = (await ctx.guide.current()).catalogue.findVenue(venueId)?.key;
  const { profile } = await performOnce(
    ctx,
    caller,
    { kind: "unsave", actionId: action_id },
    (tx, user, now) =>
      amendBallot(tx, { user, venueKey, now }, (ballot) => {
        const at = actedAt(acted_at, user, now);
        return removeBookmark(openToAction(ballot, at, now), at);
      })
  );
  return { ...(await listSaved(ctx, caller)), profile };
}
