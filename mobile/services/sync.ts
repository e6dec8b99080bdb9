import { SECOND } from "@pulse/domain/rules/time";
import { AppState } from "react-native";
import { reportReachable, useConnectivity } from "./connectivity";
import { watchNetwork } from "./network";
import { actionQueued, drainOutbox } from "./outbox";
import { coalesced } from "./serial";
import { createSignal } from "./signal";

const SYNC_INTERVAL = 30 * SECOND;
const SHORTEST_RECOVERY_GAP = 5 * SECOND;

const wake = createSignal();
const pulse = createSignal();
const drained = createSignal<[], Promise<unknown>>();

/** Called when what is shown may be old: at start, on a new identity, foreground or reconnection. */
export const onWake = wake.listen;

/** Called at least every 30 seconds while the app is open, whatever the outbox holds. */
export const onInterval = pulse.listen;

/**
 * Runs a task whenever the outbox is found empty: after a swipe has been sent, after each wake, and
 * every 30 seconds. It never overlaps itself, and should return at once when it has nothing to do.
 */
export function onSync(task: () => Promise<unknown>): () => void {
  return drained.listen(coalesced(task));
}

let stopWatching: (() => void)[] = [];
let retry: ReturnType<typeof setTimeout> | undefined;
let failures = 0;

/** Sends what is queued, then runs the sync tasks. Resolves when all of that is over. */
export async function syncNow(): Promise<void> {
  const isEmpty = await drainOutbox();
  clearTimeout(retry);
  failures = isEmpty ? 0 : failures + 1;
  if (isEmpty) await Promise.all(drained.emit());
  // A few quick tries cover a tunnel or a restart of the server; after that the interval takes over.
  else if (failures <= 4 && stopWatching.length > 0) {
    retry = setTimeout(syncNow, SECOND * 2 ** (failures - 1));
  }
}

let wokeAt = 0;

export function wakeUp(): Promise<void> {
  wokeAt = Date.now();
  failures = 0;
  wake.emit();
  return syncNow();
}

export function stopSync(): void {
  clearTimeout(retry);
  stopWatching.forEach((stop) => stop());
  stopWatching = [];
}

export function startSync(): void {
  stopSync();
  const interval = setInterval(() => {
    if (AppState.currentState === "background") return;
    pulse.emit();
    void syncNow();
  }, SYNC_INTERVAL);
  const foreground = AppState.addEventListener("change", (state) => {
    if (state === "active") void wakeUp();
  });
  stopWatching = [
    () => clearInterval(interval),
    () => foreground.remove(),
    actionQueued.listen(() => syncNow()),
    watchNetwork((isConnected) => (isConnected ? void wakeUp() : reportReachable(false))),
    // The gap keeps one failing route beside a working one from waking the app without end.
    useConnectivity.subscribe(({ isOnline }) => {
      if (isOnline && Date.now() - wokeAt > SHORTEST_RECOVERY_GAP) void wakeUp();
    }),
  ];
}
