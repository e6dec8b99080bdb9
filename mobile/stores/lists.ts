import { MAX_LIST_VENUES, MAX_LISTS } from "@pulse/domain/rules/limits";
import type { Venue } from "@pulse/domain/schemas/venues";
import { now } from "@/services/clock";
import { newId } from "@/services/ids";
import { syncNow } from "@/services/sync";
import { unsentEdits, useLists, type List, type ListEdit } from "./listState";
import { notify } from "./notices";
import { unsave, useVotes, vote } from "./votes";

export { useLists, type List } from "./listState";
export { refreshLists, shareList, stopSharing } from "./listSync";

export const holds = (list: Pick<List, "venues">, venue: Venue): boolean =>
  list.venues.some(({ id }) => id === venue.id);

const without = (venues: Venue[], venue: Venue): Venue[] =>
  venues.filter(({ id }) => id !== venue.id);

const findList = (id: string): List | undefined =>
  useLists.getState().lists.find((list) => list.id === id);

export const useList = (id: string | undefined): List | undefined =>
  useLists(({ lists }) => lists.find((list) => list.id === id));

async function store(edit: ListEdit): Promise<void> {
  const isStored = await unsentEdits.update(({ edits }) => ({
    edits: { ...edits, [edit.id]: edit },
  }));
  if (!isStored) notify({ key: "saved.notStored", tone: "error" });
  void syncNow();
}

async function change(id: string, changed: (list: List) => Partial<ListEdit>): Promise<void> {
  const list = findList(id);
  if (!list) return;
  const { title, position, venues } = list;
  // An edit must beat the copy that it was made on, even when this clock is behind that one's.
  const updatedAt = Math.max(now(), list.updatedAt + 1);
  await store({ id, title, position, venues, updatedAt, deleted: false, ...changed(list) });
}

/** Says so, when the user has as many lists as they can. */
export function checkRoomForList(): boolean {
  const hasRoom = useLists.getState().lists.length < MAX_LISTS;
  if (!hasRoom) notify({ key: "saved.tooManyLists", values: { max: MAX_LISTS }, tone: "error" });
  return hasRoom;
}

/** Resolves to the new list's id. */
export async function createList(title: string): Promise<string> {
  const id = newId();
  const position = (useLists.getState().lists.at(-1)?.position ?? -1) + 1;
  await store({ id, title, position, venues: [], updatedAt: now(), deleted: false });
  return id;
}

export function renameList(id: string, title: string): Promise<void> {
  return change(id, () => ({ title }));
}

export function deleteList(id: string): Promise<void> {
  return change(id, () => ({ deleted: true, venues: [] }));
}

/** Takes ids, since the list may have changed under a drag. Venues not named go to the end. */
export function reorderList(id: string, order: readonly string[]): Promise<void> {
  const placeOf = (venue: Venue) =>
    order.includes(venue.id) ? order.indexOf(venue.id) : order.length;
  return change(id, ({ venues }) => ({
    venues: [...venues].sort((a, b) => placeOf(a) - placeOf(b)),
  }));
}

/** The server would save the venue by itself; doing it here shows the bookmark and points offline. */
export async function addToList(id: string, venue: Venue): Promise<void> {
  const list = findList(id);
  if (!list || holds(list, venue)) return;
  if (list.venues.length >= MAX_LIST_VENUES) {
    return notify({ key: "saved.listFull", values: { max: MAX_LIST_VENUES }, tone: "error" });
  }
  const isSaved = holds({ venues: useVotes.getState().saved }, venue);
  // The save is queued first, so that it reaches the server before the list does.
  if (!isSaved && !(await vote(venue, "save"))) return;
  await change(id, ({ venues }) => ({ venues: [...without(venues, venue), venue] }));
}

export function removeFromList(id: string, venue: Venue): Promise<void> {
  return change(id, ({ venues }) => ({ venues: without(venues, venue) }));
}

export function listsHolding(venue: Venue): List[] {
  return useLists.getState().lists.filter((list) => holds(list, venue));
}

/** The server leaves lists alone when a bookmark goes, so the device takes the venue out of them. */
export async function unsaveEverywhere(venue: Venue): Promise<void> {
  if (!(await unsave(venue))) return;
  await Promise.all(listsHolding(venue).map(({ id }) => removeFromList(id, venue)));
}
