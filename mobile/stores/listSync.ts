import { isoTime } from "@pulse/domain/rules/time";
import type { ListChange, ListsAnswer } from "@pulse/domain/schemas/lists";
import type { Result } from "@/api/client";
import { deleteShare, fetchLists, postShare, putLists } from "@/api/lists";
import { createQueue } from "@/services/serial";
import { onSync, onWake, syncNow } from "@/services/sync";
import { confirmedLists, listFrom, unsentEdits, type ListEdit } from "./listState";
import { notify } from "./notices";

/** One request about lists at a time, so that an old answer never replaces a newer one. */
const inTurn = createQueue();
let isStale = true;

function changeOf({ id, title, position, venues, updatedAt, deleted }: ListEdit): ListChange {
  const venue_ids = venues.map((venue) => venue.id);
  return { id, title, position, venue_ids, updated_at: isoTime(updatedAt), deleted };
}

function confirm({ lists }: ListsAnswer): Promise<boolean> {
  isStale = false;
  return confirmedLists.update(() => ({ lists: lists.map(listFrom) }));
}

/** An edit made while this one was on its way stays, to be sent next. */
function forget(sent: ListEdit): Promise<boolean> {
  return unsentEdits.update(({ edits }) => {
    const { [sent.id]: latest, ...others } = edits;
    return { edits: latest === sent ? others : edits };
  });
}

/** A request for each list, so that one that the server will not take holds up no other. */
async function sendEdits(): Promise<void> {
  const waiting = Object.values(unsentEdits.getState().edits);
  // Deletions make room for new lists.
  waiting.sort((a, b) => Number(b.deleted) - Number(a.deleted));
  for (const { id } of waiting) {
    // Read afresh: the list may have been edited again, or the user may have signed out.
    const edit = unsentEdits.getState().edits[id];
    if (!edit) continue;
    const result = await putLists([changeOf(edit)]);
    if (result.ok) await confirm(result.data);
    else if (result.failure.kind === "server_error") continue;
    else if (result.failure.kind !== "refused") return;
    else {
      const isFull = result.failure.refusal.reason === "list_limit";
      const key = isFull ? "saved.refusedAtLimit" : "saved.refused";
      notify({ key, values: { title: edit.title }, tone: "error" });
    }
    await forget(edit);
  }
}

onWake(() => void (isStale = true));
onSync(() =>
  inTurn(async () => {
    await Promise.all([confirmedLists.loaded(), unsentEdits.loaded()]);
    await sendEdits();
    if (!isStale) return;
    const result = await fetchLists();
    if (result.ok) await confirm(result.data);
  })
);

/** Sends this device's edits and reads what other devices have changed. */
export function refreshLists(): Promise<void> {
  isStale = true;
  return syncNow();
}

function changeSharing<T>(id: string, isShared: boolean, send: () => Promise<Result<T>>) {
  return inTurn(async () => {
    const result = await send();
    // Without an answer there is no telling whether the server made the change.
    if (!result.ok) isStale = true;
    else {
      await confirmedLists.update(({ lists }) => ({
        lists: lists.map((list) => (list.id === id ? { ...list, isShared } : list)),
      }));
    }
    return result;
  });
}

/** The list's link, or null if the server could not be given the list as it is now. */
export async function shareList(id: string): Promise<string | null> {
  await syncNow();
  if (unsentEdits.getState().edits[id]) return null;
  const result = await changeSharing(id, true, () => postShare(id));
  return result.ok ? result.data.url : null;
}

export async function stopSharing(id: string): Promise<boolean> {
  return (await changeSharing(id, false, () => deleteShare(id))).ok;
}
