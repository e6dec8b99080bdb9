import { MAX_LIST_VENUES, MAX_LISTS } from "@pulse/domain/rules/limits";
import { impliedSaves, type ListEdit } from "@pulse/domain/rules/lists";
import type { UserList } from "@pulse/domain/schemas/lists";
import type { Venue } from "@pulse/domain/schemas/venues";
import { deleteShare, postShare } from "@/api/lists";
import { dataOf } from "@/api/result";
import { newId } from "@/platform/ids";
import type { Action } from "./actions";
import type { Core } from "./core";
import { holds } from "./mine";

export function createLists({ device, api, mine, outbox, act, sync, refresh }: Core) {
  const all = () => mine.getState().lists;
  const find = (id: string) => all().find((list) => list.id === id);
  const isAbout = (id: string) => (action: Action) => "list" in action && action.list.id === id;
  const refuse = (key: string, values: Record<string, string | number>) =>
    device.notify({ key, values, tone: "error" });

  const change = (id: string, edit: ListEdit, venue?: Venue) =>
    act(() => {
      const title = find(id)?.title;
      return title ? { type: "list-edit", list: { id, title }, edit, venue } : null;
    });

  return {
    rename: (id: string, title: string) => change(id, { type: "rename", title }),
    reorder: (id: string, venue_ids: string[]) => change(id, { type: "reorder", venue_ids }),
    remove: (id: string, venue: Venue) => change(id, { type: "remove", venue_id: venue.id }, venue),

    /** Puts a saved venue back where it stood in these copies of the lists, and moves no other. */
    async restore(venue: Venue, copies: UserList[]): Promise<void> {
      for (const { id, venue_ids } of copies) {
        const index = venue_ids.indexOf(venue.id);
        if (index >= 0) await change(id, { type: "add", venue_id: venue.id, index }, venue);
      }
    },

    /** The save is queued by itself, so that it stands whatever becomes of the list. */
    async add(id: string, venue: Venue): Promise<void> {
      const isFull = (find(id)?.venues.length ?? 0) >= MAX_LIST_VENUES;
      if (isFull) return refuse("refusals.list_full", { listVenues: MAX_LIST_VENUES });
      const unsaved = () => impliedSaves([venue], (one) => holds(mine.getState().saved, one))[0];
      await act(() => (unsaved() ? { type: "vote", venue, kind: "save" } : null));
      if (!unsaved()) await change(id, { type: "add", venue_id: venue.id }, venue);
    },

    /** Says so, when the user has as many lists as they can. */
    checkRoom(): boolean {
      if (all().length >= MAX_LISTS) refuse("refusals.list_limit", { lists: MAX_LISTS });
      return all().length < MAX_LISTS;
    },

    /** Resolves to the new list's id, or to null if the device would not store it. */
    async create(title: string): Promise<string | null> {
      const position = (all().at(-1)?.position ?? -1) + 1;
      const list = { id: newId(), title, position };
      return (await act(() => ({ type: "list-create", list }))) && list.id;
    },

    delete: (id: string) =>
      act(() => {
        const { title, share_token = null } = find(id) ?? {};
        return title ? { type: "list-delete", list: { id, title, share_token } } : null;
      }),

    /** The list's link, or null while an edit of it waits. Rejects if the server gives none. */
    async share(id: string): Promise<string | null> {
      await sync();
      if (outbox.waiting.getState().some(isAbout(id))) return null;
      const result = await postShare(api, id);
      await refresh();
      return dataOf(result).url;
    },

    /** Resolves to whether the link is known to be dead. Without an answer, the lists tell. */
    async stopSharing(id: string): Promise<boolean> {
      const { ok } = await deleteShare(api, id);
      await refresh();
      return ok || find(id)?.share_token === null;
    },
  };
}
