import type { Profile } from "@pulse/domain/schemas/profile";
import { create } from "zustand";
import { sendAction, type Action } from "./actions";
import { handOver, ownerChanged, scopePrefix } from "./scope";
import { coalesced, createQueue } from "./serial";
import { createSignal } from "./signal";
import { keysUnder, readValue, removeValues, writeValue } from "./storage";

/** Each action has a key of its own, so that no write can ever replace another. */
type Entry = Action & { place: number };

/** The present identity's actions that the server has not answered yet, oldest first. */
export const useOutbox = create<{ actions: Entry[] }>(() => ({ actions: [] }));

/** An action leaves the device only after every listener has stored what followed from it. */
export const actionAccepted = createSignal<[Action, Profile], Promise<unknown>>();
export const actionRefused = createSignal<[Action, reason: string]>();
export const actionQueued = createSignal<[Action]>();

const FOLDER = "outbox/";
const keyOf = (prefix: string, action: Action): string => prefix + FOLDER + action.id;
const placeAfter = (entries: Entry[]): number => (entries.at(-1)?.place ?? 0) + 1;
const inTurn = createQueue();

async function readEntries(prefix: string): Promise<Entry[]> {
  const entries = await Promise.all((await keysUnder(prefix + FOLDER)).map(readValue<Entry>));
  return entries.filter((entry) => entry !== null).sort((a, b) => a.place - b.place);
}

let openPrefix: string | null = null;
let isRead = false;

/** Until the stored actions have been read, none can be put behind them or sent before them. */
async function readOutbox(prefix: string): Promise<boolean> {
  const actions = await readEntries(prefix).catch(() => null);
  if (!actions || prefix !== openPrefix) return false;
  isRead = true;
  useOutbox.setState({ actions });
  return true;
}

ownerChanged.listen(async () => {
  const prefix = scopePrefix("identity");
  if (prefix !== openPrefix) useOutbox.setState({ actions: [] });
  openPrefix = prefix;
  isRead = false;
  if (prefix) await inTurn(() => readOutbox(prefix));
});

/**
 * Stores an action, and only then shows it. `describe` runs when all earlier actions are in, so it
 * sees their effects; it returns null for nothing to do. The answer is null if nothing was stored.
 */
export function enqueue<A extends Action>(describe: () => A | null): Promise<A | null> {
  const prefix = openPrefix;
  return inTurn(async () => {
    if (!prefix) return null;
    const isOpen = isRead || (await readOutbox(prefix));
    const action = prefix === openPrefix ? describe() : null;
    if (!action) return null;
    const entry = { ...action, place: placeAfter(useOutbox.getState().actions) };
    if (!isOpen || !(await writeValue(keyOf(prefix, entry), entry))) {
      actionRefused.emit(action, "storage_full");
      return null;
    }
    if (prefix !== openPrefix) return null;
    useOutbox.setState(({ actions }) => ({ actions: [...actions, entry] }));
    actionQueued.emit(action);
    return action;
  });
}

let isHeld = true;

/** Nothing is sent while the outbox is held: before it has loaded, after a 401, during a merge. */
export function holdOutbox(hold: boolean): void {
  isHeld = hold;
}

/** Sends in order until an action has to wait. Resolves to whether the outbox is empty. */
export const drainOutbox = coalesced(async (): Promise<boolean> => {
  for (;;) {
    const prefix = openPrefix;
    if (!prefix || !(isRead || (await inTurn(() => readOutbox(prefix))))) return false;
    if (isHeld || prefix !== openPrefix) return false;
    const [action] = useOutbox.getState().actions;
    if (!action) return true;

    const result = await sendAction(action);
    if (prefix !== openPrefix) return false;
    if (result.ok) await Promise.all(actionAccepted.emit(action, result.data.profile));
    else if (result.failure.kind !== "refused") return false;
    else actionRefused.emit(action, result.failure.refusal.reason);

    await inTurn(async () => {
      await removeValues([keyOf(prefix, action)]);
      useOutbox.setState(({ actions }) => ({
        actions: actions.filter(({ id }) => id !== action.id),
      }));
    });
  }
});

// The inherited actions go behind the heir's own, each of them once.
handOver.listen((from, to) =>
  inTurn(async () => {
    const present = await readEntries(to);
    let place = placeAfter(present);
    for (const entry of await readEntries(from)) {
      if (present.some(({ id }) => id === entry.id)) continue;
      if (!(await writeValue(keyOf(to, entry), { ...entry, place: place++ }))) return false;
    }
    return true;
  })
);
