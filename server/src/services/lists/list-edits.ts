import { MAX_LIST_VENUES } from "@pulse/domain/rules/limits";
import { editList, editLoses, type ListEdit } from "@pulse/domain/rules/lists";
import type { ListAnswer, ListEditRequest } from "@pulse/domain/schemas/lists";
import type { Network } from "../../infrastructure/network";
import type { Caller } from "../accounts/sessions";
import type { Context } from "../context";
import type { Catalogue } from "../guide/catalogue";
import { Refusal } from "../refusal";
import { actedAt, performOnce } from "../voting/actions";
import { saveListed, type ListWrite } from "./implied-saves";
import { keysIn, replaceItems, venuesById } from "./list-items";
import { ownList, presentList } from "./lists";
import { endLinks } from "./sharing";
import { isTakenDown } from "./take-downs";

/** A queued edit may name a venue that has since been merged into another. */
function withPresentIds(catalogue: Catalogue, edit: ListEdit): ListEdit {
  const presentId = (id: string) => catalogue.findVenue(id)?.id ?? id;
  if (edit.type === "rename") return edit;
  if (edit.type === "reorder") return { ...edit, venue_ids: edit.venue_ids.map(presentId) };
  return { ...edit, venue_id: presentId(edit.venue_id) };
}

async function storeEdit(
  write: ListWrite,
  id: string,
  edit: ListEdit,
  at: number
): Promise<{ hasLost?: true }> {
  const { tx, catalogue, user, now } = write;
  const copy = await ownList(tx, user.key, id);
  if (editLoses(edit, at, copy.updated_at, now)) return { hasLost: true };
  const held = keysIn(copy.venue_keys).map((key) => catalogue.venueAt(key)!.id);
  const { title, venue_ids } = editList({ title: copy.title, venue_ids: held }, edit);
  if (venue_ids.length > MAX_LIST_VENUES) {
    throw new Refusal(422, "list_full", `A list holds up to ${MAX_LIST_VENUES} venues.`);
  }

  const updated_at = Math.min(Math.max(copy.updated_at, at), now);
  await tx.updateTable("user_lists").set({ title, updated_at }).where("id", "=", id).execute();
  if (isTakenDown({ ...copy, title })) await endLinks(tx, [id]);
  const venues = venuesById(catalogue, venue_ids);
  await replaceItems(tx, "list_items", [{ id, venues }]);
  await saveListed(write, new Map(venues.map((venue) => [venue, at])));
  return {};
}

/** Applies one edit to the present copy, so that it undoes nothing that another device has done. */
export async function applyListEdit(
  ctx: Context,
  caller: Caller,
  id: string,
  { edit, action_id, acted_at }: ListEditRequest,
  network: Network
): Promise<ListAnswer> {
  const { catalogue } = await ctx.guide.current();
  const action = { kind: "list", actionId: action_id } as const;
  const { hasLost } = await performOnce(ctx, caller, action, (tx, user, now) => {
    const write = { ctx, tx, catalogue, user, network, now };
    return storeEdit(write, id, withPresentIds(catalogue, edit), actedAt(acted_at, user, now));
  });
  const row = await ownList(ctx.db.read, caller.key, id);
  return { list: presentList(await ctx.guide.current(), row), applied: !hasLost };
}
