import { MAX_LIST_VENUES, MAX_LISTS } from "@pulse/domain/rules/limits";
import { editTime, impliedSaves, type ListEdit } from "@pulse/domain/rules/lists";
import { isoTime } from "@pulse/domain/rules/time";
import type { UserList } from "@pulse/domain/schemas/lists";
import type { Venue } from "@pulse/domain/schemas/venues";
import { deleteShare, postShare } from "@/api/lists";
import { newId } from "@/platform/ids";
import type { Action, Answer } from "./actions";
import type { Core } from "./core";
import { holds } from "./mine";

const contentOf = (list?: UserList) => JSON.stringify(list && [list.title, list.venue_ids]);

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

  const reorder = (id: string, venue_ids: string[]) => change(id, { type: "reorder", venue_ids });
  const remove = (id: string, venue: Venue) =>
    change(id, { type: "remove", venue_id: venue.id }, venue);

  /** Puts a saved venue back where it stood in these copies of the lists. */
  async function restore(venue: Venue, copies: UserList[]): Promise<void> {
    for (const { id, venue_ids } of copies) {
      await change(id, { type: "add", venue_id: venue.id }, venue);
      await reorder(id, venue_ids);
    }
  }

  return {
    restore,
    rename: (id: string, title: string) => change(id, { type: "rename", title }),
    reorder,
    remove,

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
      const empty = { venue_ids: [], venues: [], share_token: null };
      const list = { id: newId(), title, position, updated_at: isoTime(device.now()), ...empty };
      return (await act(() => ({ type: "whole-list", list }))) && list.id;
    },

    delete: (id: string) =>
      act(() => {
        const list = find(id);
        if (!list) return null;
        const updated_at = isoTime(editTime(Date.parse(list.updated_at), device.now()));
        return { type: "whole-list", list: { ...list, updated_at }, deleted: true };
      }),

    /** An edit that finds no connection is offline, and its list will be sent whole. */
    async goOffline(): Promise<void> {
      const edits = outbox.waiting.getState().filter((action) => action.type === "list-edit");
      for (const id of new Set(edits.map(({ list }) => list.id))) {
        await outbox.combine((waiting) => {
          const dropped = waiting.filter(isAbout(id));
          const [list, last] = [find(id), dropped.pop()];
          if (!list || !last) return null;
          return {
            kept: { type: "whole-list", list, id: last.id, at: last.at, order: last.order },
            dropped,
          };
        });
      }
    },

    /** Says so, when a list that was sent whole has lost to a later one. */
    checkAnswer(action: Action, { lists }: Answer): void {
      if (action.type !== "whole-list") return;
      const kept = lists?.find(({ id }) => id === action.list.id);
      if (contentOf(kept) === contentOf(action.deleted ? undefined : action.list)) return;
      refuse("saved.lostToLater", { title: action.list.title });
    },

    /** The list's link, or null if the server could not be given the list as it is now. */
    async share(id: string): Promise<string | null> {
      await sync();
      if (outbox.waiting.getState().some(isAbout(id))) return null;
      const result = await postShare(api, id);
      await refresh();
      return result.ok ? result.data.url : null;
    },

    /** Resolves to whether the link is known to be dead. Without an answer, the lists tell. */
    async stopSharing(id: string): Promise<boolean> {
      const { ok } = await deleteShare(api, id);
      await refresh();
      return ok || find(id)?.share_token === null;
    },
  };
}
