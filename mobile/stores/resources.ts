import { create } from "zustand";
import type { Failure, Result } from "@/api/client";
import { now } from "@/services/clock";
import { persistedStore } from "@/services/persistedStore";
import { ownerChanged, scopePrefix } from "@/services/scope";
import { readIfPossible, removeValues, writeValue } from "@/services/storage";

export type ResourceScope = "public" | "identity";

export interface Resource<T> {
  /** Null until the device or the server has given it. */
  data: T | null;
  fetchedAt: number | null;
  /** Why the latest refresh failed. The data, if any, is then the cached copy. */
  failure: Failure | null;
  isRefreshing: boolean;
}

export const UNLOADED: Resource<never> = {
  data: null,
  fetchedAt: null,
  failure: null,
  isRefreshing: true,
};

/** Android gives an app 6 MB of this storage in all, and the outbox must always find room. */
const MOST_KEPT = 150;

/** By storage key. */
export const useResources = create<Record<string, Resource<unknown>>>(() => ({}));

const kept = {
  public: persistedStore("cache-keys", "public", { keys: [] as string[] }),
  identity: persistedStore("cache-keys", "identity", { keys: [] as string[] }),
};

export const resourceKey = (prefix: string, name: string): string => `${prefix}cache/${name}`;

ownerChanged.listen(async () => {
  const prefixes = [scopePrefix("public"), scopePrefix("identity")];
  const isOwn = ([key]: [string, unknown]) => prefixes.some((own) => own && key.startsWith(own));
  const own = Object.entries(useResources.getState()).filter(isOwn);
  useResources.setState(Object.fromEntries(own), true);
});

function patch(key: string, change: Partial<Resource<unknown>>): void {
  useResources.setState((all) => ({ [key]: { ...(all[key] ?? UNLOADED), ...change } }));
}

async function keep(scope: ResourceScope, key: string, copy: Partial<Resource<unknown>>) {
  const written = writeValue(key, copy);
  const keys = [key, ...kept[scope].getState().keys.filter((other) => other !== key)];
  void kept[scope].update(() => ({ keys: keys.slice(0, MOST_KEPT) }));
  await Promise.all([written, removeValues(keys.slice(MOST_KEPT))]);
}

const latestRequest = new Map<string, Promise<unknown>>();

/** Shows the stored copy at once, and replaces it with the server's answer. */
export async function refreshResource<T>(
  scope: ResourceScope,
  name: string,
  load: () => Promise<Result<T>>
): Promise<void> {
  const prefix = scopePrefix(scope);
  if (!prefix) return;
  const key = resourceKey(prefix, name);
  const isInMemory = key in useResources.getState();
  const answer = load();
  latestRequest.set(key, answer);
  patch(key, { isRefreshing: true });
  if (!isInMemory) {
    const copy = await readIfPossible<Partial<Resource<T>>>(key);
    if (copy && useResources.getState()[key]?.data === null) patch(key, copy);
  }

  const result = await answer;
  if (latestRequest.get(key) !== answer) return;
  latestRequest.delete(key);
  if (scopePrefix(scope) !== prefix) return;
  if (!result.ok) return patch(key, { failure: result.failure, isRefreshing: false });
  const copy = { data: result.data, fetchedAt: now() };
  patch(key, { ...copy, failure: null, isRefreshing: false });
  await keep(scope, key, copy);
}
