import { createStore } from "zustand";
import type { Failure, Result } from "@/api/result";
import { removeValues, valuesUnder, writeValue } from "@/platform/storage";
import { createQueue } from "../serial";
import type { Folder } from "../storedState";
import { subjectsOf, type Action, type Answer } from "./actions";
import { passBatch } from "./passBatch";

/** Each action has a key of its own, so that no write can ever replace another. */
export type Entry = Action & { order: number };

/** After this many answers of 500, an action lets unrelated ones go ahead of it. */
const FAULTS_BEFORE_SET_ASIDE = 3;

const outboxKey = (prefix: string, id = ""): string => `${prefix}outbox/${id}`;
const orderAfter = (entries: Entry[]): number => (entries.at(-1)?.order ?? 0) + 1;
const readEntries = async (prefix: string): Promise<Entry[]> =>
  (await valuesUnder<Entry>(outboxKey(prefix))).sort((a, b) => a.order - b.order);

/** Puts one identity's actions behind another's, each once. Rejects when the device fails. */
export async function handOverOutbox(from: string, to: string): Promise<void> {
  const own = await readEntries(to);
  let order = orderAfter(own);
  for (const entry of await readEntries(from)) {
    if (own.some(({ id }) => id === entry.id)) continue;
    const isStored = await writeValue(outboxKey(to, entry.id), { ...entry, order: order++ });
    if (!isStored) throw new Error("The device would not store the action.");
  }
}

interface Handlers {
  send: (action: Action) => Promise<Result<Answer>>;
  /** Takes the answer at once, and resolves when what follows from it is on the device. */
  onAccepted: (action: Action, answer: Answer) => Promise<unknown>;
  onRefused: (action: Action, failure: Failure) => void;
  onNotStored: () => void;
}

/** One identity's actions that the server has not answered yet, oldest first. */
export function createOutbox(folder: Folder, handlers: Handlers) {
  const waiting = createStore<Entry[]>(() => []);
  const queue = createQueue();
  const faults = new Map<string, number>();
  let isRead = false;

  /** Until the stored actions have been read, none can be put behind them or sent before them. */
  async function read(): Promise<boolean> {
    const entries = isRead ? null : await readEntries(folder.prefix).catch(() => null);
    if (entries) waiting.setState(entries, true);
    return (isRead ||= entries !== null) && folder.isOpen;
  }

  const write = (entry: Entry) => writeValue(outboxKey(folder.prefix, entry.id), entry);
  const erase = (ids: string[]) => removeValues(ids.map((id) => outboxKey(folder.prefix, id)));

  /** Makes a pass stand for those behind it too. Resolves to the entry to send. */
  const batched = (first: Entry) =>
    queue(async (): Promise<Entry> => {
      const { kept, dropped } = (folder.isOpen && passBatch(first, waiting.getState())) || {};
      if (!kept || !dropped || !(await write(kept))) return first;
      const left = waiting.getState().filter((entry) => !dropped.includes(entry));
      waiting.setState(
        left.map((entry) => (entry.id === kept.id ? kept : entry)),
        true
      );
      await erase(dropped.map(({ id }) => id));
      return kept;
    });

  /** Resolves to the failure that the action must wait for, if any. */
  async function deliver(entry: Entry): Promise<Failure | null> {
    const action = await batched(entry);
    const result = await handlers.send(action);
    if (!folder.isOpen) return { kind: "superseded" };
    if (!result.ok && result.failure.kind !== "refused") return result.failure;
    const stored = result.ok
      ? handlers.onAccepted(action, result.data)
      : handlers.onRefused(action, result.failure);
    waiting.setState((entries) => entries.filter(({ id }) => id !== action.id), true);
    await stored;
    await erase([action.id]);
    return null;
  }

  return {
    waiting,
    load: () => queue(read),

    /**
     * Stores an action, and only then shows it. `describe` runs when all earlier actions are in, so
     * it sees their effects, and returns null for nothing to do. `onStored` runs as it shows.
     */
    add: (describe: () => Action | null, onStored?: (action: Action) => void) =>
      queue(async (): Promise<Action | null> => {
        const canStore = await read();
        const action = folder.isOpen && describe();
        if (!action) return null;
        const entry = { ...action, order: orderAfter(waiting.getState()) };
        if (!canStore || !(await write(entry))) return (handlers.onNotStored(), null);
        waiting.setState((entries) => [...entries, entry], true);
        onStored?.(action);
        return action;
      }),

    /** Sends in order until an action has to wait, and resolves to why. Run one drain at a time. */
    async drain(): Promise<Failure | null> {
      if (!(await queue(read))) return null;
      const setAside = new Set<string>();
      for (let index = 0, action; (action = waiting.getState()[index]);) {
        const subjects = subjectsOf(action);
        if (!subjects.some((id) => setAside.has(id))) {
          const failure = await deliver(action);
          if (!failure) continue;
          if (failure.kind !== "server_error" || failure.refusal?.reason !== "internal_error")
            return failure;
          faults.set(action.id, (faults.get(action.id) ?? 0) + 1);
          if (faults.get(action.id)! < FAULTS_BEFORE_SET_ASIDE) return failure;
        }
        subjects.forEach((id) => setAside.add(id));
        index++;
      }
      return null;
    },
  };
}
