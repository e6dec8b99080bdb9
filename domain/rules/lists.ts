/** One change to a list. It names only what it changes, so it can be applied to any copy. */
export type ListEdit =
  | { type: "rename"; title: string }
  /** At the end, or behind `index` others. A venue that the list holds stays where it is. */
  | { type: "add"; venue_id: string; index?: number }
  | { type: "remove"; venue_id: string }
  /** Venues that it does not name go to the end: another device may have added them. */
  | { type: "reorder"; venue_ids: string[] };

interface ListContent {
  title: string;
  venue_ids: string[];
}

export function editList<List extends ListContent>(list: List, edit: ListEdit): List {
  const held = list.venue_ids;
  switch (edit.type) {
    case "rename":
      return { ...list, title: edit.title };
    case "add": {
      const { venue_id, index = held.length } = edit;
      if (held.includes(venue_id)) return list;
      return { ...list, venue_ids: [...held.slice(0, index), venue_id, ...held.slice(index)] };
    }
    case "remove":
      return { ...list, venue_ids: held.filter((id) => id !== edit.venue_id) };
    case "reorder": {
      const named = edit.venue_ids.filter((id) => held.includes(id));
      return { ...list, venue_ids: [...new Set([...named, ...held])] };
    }
  }
}

/**
 * Adding and removing always apply. A rename or reorder loses if it was made before the list's
 * last change, unless that is dated after `now`, from before the clock was set back.
 */
export function editLoses(edit: ListEdit, actedAt: number, storedAt: number, now: number): boolean {
  return (
    (edit.type === "rename" || edit.type === "reorder") && actedAt < storedAt && storedAt <= now
  );
}

/**
 * Of two whole copies the later stays, and on a tie the stored one. One dated after `now` is from
 * before the clock was set back, and must not freeze the list.
 */
export function replacesCopy(storedAt: number, sentAt: number, now: number): boolean {
  return storedAt < Math.min(sentAt, now) || storedAt > now;
}

/** Whatever is in a list is saved: these are the venues that putting them in one saves. */
export function impliedSaves<Venue>(
  inList: readonly Venue[],
  isSaved: (venue: Venue) => boolean
): Venue[] {
  return [...new Set(inList)].filter((venue) => !isSaved(venue));
}

/** Whatever is in a list is saved: a venue whose bookmark goes leaves them all. */
export function afterUnsaving<List extends ListContent>(lists: List[], venue_id: string): List[] {
  if (!lists.some((list) => list.venue_ids.includes(venue_id))) return lists;
  return lists.map((list) => editList(list, { type: "remove", venue_id }));
}
