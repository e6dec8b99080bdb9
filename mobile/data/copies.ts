import { hashKey, QueryClient, type Query, type QueryKey } from "@tanstack/react-query";
import { removeUnder, valuesUnder, writeText } from "@/platform/storage";

/** Android gives an app 6 MB of this storage in all, and the outbox must always find room. */
export const MOST_CHARACTERS = 2_500_000;

/** Without these the app does not open offline. */
const ESSENTIAL: unknown[] = ["mine", "cities", "categories"];

export interface Copy {
  /** A query's key begins with the prefix of its owner, under which its copy is stored. */
  key: QueryKey;
  data: unknown;
  updatedAt: number;
}

export const storageKeyOf = ([prefix, ...name]: QueryKey): string =>
  `${prefix as string}copies/${encodeURIComponent(hashKey(name))}`;

/** TanStack Query's cache, with each answer of an open owner mirrored on the device. */
export function createCopies() {
  const queries = new QueryClient({
    defaultOptions: {
      // The app wakes its reads itself, and the client has already tried again.
      queries: {
        networkMode: "always",
        retry: false,
        refetchOnWindowFocus: false,
        gcTime: Infinity,
      },
      mutations: { networkMode: "always", gcTime: 0 },
    },
  });
  const cache = queries.getQueryCache();
  const owners = new Set<unknown>();
  const sizes = new Map<Query, number>();
  let writing: Promise<unknown> = Promise.resolve();

  /** Drops the copies fetched longest ago, but none that is on screen or essential. */
  function makeRoom(): boolean {
    let total = [...sizes.values()].reduce((sum, size) => sum + size, 0);
    const spare = [...sizes.keys()].filter(
      (one) => !one.getObserversCount() && !ESSENTIAL.includes(one.queryKey[1])
    );
    for (const query of spare.sort((a, b) => a.state.dataUpdatedAt - b.state.dataUpdatedAt)) {
      if (total <= MOST_CHARACTERS) break;
      total -= sizes.get(query)!;
      cache.remove(query);
      removeUnder(storageKeyOf(query.queryKey)).catch(() => undefined);
    }
    return total <= MOST_CHARACTERS;
  }

  cache.subscribe(({ query, ...event }) => {
    if (event.type === "removed") sizes.delete(query);
    if (!("action" in event) || event.action.type !== "success") return;
    const { queryKey: key, state } = query;
    if (!owners.has(key[0])) return;
    const text = JSON.stringify({ key, data: state.data, updatedAt: state.dataUpdatedAt });
    sizes.set(query, text.length);
    if (text.length > MOST_CHARACTERS || !makeRoom()) sizes.delete(query);
    else writing = Promise.all([writing, writeText(storageKeyOf(key), text)]).then(() => null);
  });

  return {
    queries,
    /** Resolves once every answer so far is on the device, or could not be put there. */
    stored: () => writing,

    async open(prefix: string): Promise<void> {
      if (owners.has(prefix)) return;
      for (const copy of await valuesUnder<Copy>(`${prefix}copies/`).catch(() => [])) {
        queries.setQueryData(copy.key, copy.data, { updatedAt: copy.updatedAt });
        sizes.set(cache.get(hashKey(copy.key))!, JSON.stringify(copy).length);
      }
      owners.add(prefix);
    },

    close(prefix: string): void {
      owners.delete(prefix);
      queries.removeQueries({ queryKey: [prefix] });
    },
  };
}

export type Copies = ReturnType<typeof createCopies>;
