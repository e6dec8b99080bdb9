import type { UserList } from "@pulse/domain/schemas/lists";
import type { Venue } from "@pulse/domain/schemas/venues";
import { create } from "zustand";
import { persistedStore } from "@/services/persistedStore";
import { handOver } from "@/services/scope";
import { readValue, writeValue } from "@/services/storage";

export interface List {
  id: string;
  title: string;
  position: number;
  venues: Venue[];
  updatedAt: number;
  isShared: boolean;
}

/** A list as this device last left it. */
export interface ListEdit extends Omit<List, "isShared"> {
  deleted: boolean;
}

interface Unsent {
  /** By list id. A list syncs whole, so only its latest edit matters. */
  edits: Record<string, ListEdit>;
}

const UNSENT = "list-edits";

export const confirmedLists = persistedStore("lists", "identity", { lists: [] as List[] });
export const unsentEdits = persistedStore<Unsent>(UNSENT, "identity", { edits: {} });

/** The user's lists: what the server has confirmed, with this device's unsent edits on top. */
export const useLists = create(() => ({ lists: [] as List[], unsent: 0 }));

function project(): void {
  const confirmed = confirmedLists.getState().lists;
  const edits = Object.values(unsentEdits.getState().edits);
  const byId = new Map(confirmed.map((list) => [list.id, list]));
  for (const { deleted, ...edit } of edits) {
    if (deleted) byId.delete(edit.id);
    else byId.set(edit.id, { ...edit, isShared: byId.get(edit.id)?.isShared ?? false });
  }
  const lists = [...byId.values()].sort(
    (a, b) => a.position - b.position || (a.id < b.id ? -1 : 1)
  );
  useLists.setState({ lists, unsent: edits.length });
}
confirmedLists.subscribe(project);
unsentEdits.subscribe(project);

export function listFrom({ id, title, position, venues, ...list }: UserList): List {
  const updatedAt = Date.parse(list.updated_at);
  return { id, title, position, venues, updatedAt, isShared: list.share_token !== null };
}

handOver.listen(async (from, to) => {
  const inherited = await readValue<Unsent>(from + UNSENT);
  if (!inherited) return true;
  const own = await readValue<Unsent>(to + UNSENT);
  return writeValue(to + UNSENT, { edits: { ...inherited.edits, ...own?.edits } });
});
