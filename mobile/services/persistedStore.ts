import { create, type StoreApi, type UseBoundStore } from "zustand";
import { ownerChanged, scopePrefix, type Scope } from "./scope";
import { coalesced } from "./serial";
import { readValue, writeValue } from "./storage";

type Change<T> = (state: T) => Partial<T>;

export type PersistedStore<T> = UseBoundStore<StoreApi<T>> & {
  /** Changes the state at once, and resolves to whether the device stored it. */
  update: (change: Change<T>) => Promise<boolean>;
  /** Resolves to whether the present owner's state has been read. A failed read is tried again. */
  loaded: () => Promise<boolean>;
};

/**
 * A zustand store kept on the device, which empties and reloads when its database or identity
 * changes. A change made before loading is applied again on top of what was stored, so it must be
 * a pure function of the state. Nothing is written until what was stored has been read.
 */
export function persistedStore<T extends object>(
  name: string,
  scope: Scope,
  initial: T
): PersistedStore<T> {
  const store = create<T>(() => initial);

  function open(prefix: string | null) {
    const isCurrent = () => scopePrefix(scope) === prefix;
    let early: Change<T>[] | null = [];
    const replay = (state: T, change: Change<T>): T => ({ ...state, ...change(state) });
    const loaded = coalesced(async (): Promise<boolean> => {
      if (!early) return true;
      try {
        const stored = prefix === null ? null : await readValue<T>(prefix + name);
        if (stored && isCurrent()) store.setState(early.reduce(replay, { ...initial, ...stored }));
      } catch {
        return false;
      }
      early = null;
      return true;
    });
    const save = coalesced(async () => {
      if (prefix === null || !(await loaded()) || !isCurrent()) return false;
      return writeValue(prefix + name, store.getState());
    });
    const update = (change: Change<T>) => {
      early?.push(change);
      store.setState(change);
      return save();
    };
    return { prefix, loaded, update };
  }

  let opened = open(scopePrefix(scope));
  void opened.loaded();
  ownerChanged.listen(() => {
    if (scopePrefix(scope) !== opened.prefix) {
      opened = open(scopePrefix(scope));
      store.setState(initial, true);
    }
    return opened.loaded();
  });

  return Object.assign(store, {
    update: (change: Change<T>) => opened.update(change),
    loaded: () => opened.loaded(),
  });
}
