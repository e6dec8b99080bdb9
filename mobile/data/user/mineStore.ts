import { ballotFrom } from "@pulse/domain/schemas/my-ballot";
import { createStore } from "zustand";
import { fetchProfile } from "@/api/accounts";
import type { Client } from "@/api/client";
import { fetchLists } from "@/api/lists";
import { fetchPasses } from "@/api/passes";
import { dataOf } from "@/api/result";
import { fetchSaved, fetchVotes } from "@/api/votes";
import type { Copies } from "../copies";
import type { Action, Answer } from "./actions";
import { after, NOTHING_YET, type Mine } from "./mine";

const READS: { [Part in keyof Mine]: (api: Client) => Promise<Mine[Part]> } = {
  profile: (api) => fetchProfile(api).then(dataOf),
  saved: async (api) => dataOf(await fetchSaved(api)).venues,
  lists: async (api) => dataOf(await fetchLists(api)).lists,
  async passes(api) {
    const { passes } = dataOf(await fetchPasses(api));
    return Object.fromEntries(
      passes.map(({ venue_id, city, category }) => [venue_id, { city, category }])
    );
  },
  async votes(api) {
    const { votes, today } = dataOf(await fetchVotes(api));
    const ballots = votes.map(({ venue_id, city, category, ...sent }) => [
      venue_id,
      { ...ballotFrom(sent), city, category },
    ]);
    return { ballots: Object.fromEntries(ballots), today };
  },
};
const PARTS = Object.keys(READS) as (keyof Mine)[];

/** What screens show of the user: the server's copy, with the waiting actions on top. */
export function createMineStore(
  api: Client,
  copies: Copies,
  prefix: string,
  waiting: () => Action[]
) {
  const { queries } = copies;
  const keyOf = (part: keyof Mine) => [prefix, "mine", part];
  const shown = createStore<Mine>(() => NOTHING_YET);

  function copy(): Mine {
    const parts = PARTS.map((part) => [
      part,
      queries.getQueryData(keyOf(part)) ?? NOTHING_YET[part],
    ]);
    return Object.fromEntries(parts) as Mine;
  }

  function store(changed: Partial<Mine>): Promise<unknown> {
    const before = copy();
    for (const part of PARTS.filter((one) => changed[one] && changed[one] !== before[one])) {
      queries.setQueryData(keyOf(part), changed[part]);
    }
    return copies.stored();
  }

  const show = (): void => shown.setState(after(copy(), waiting()));

  return {
    ...shown,
    show,

    /** Takes an answer that went around the outbox, such as a link's. No older read replaces it. */
    take: (changed: Partial<Mine>) =>
      queries
        .cancelQueries({ queryKey: [prefix, "mine"] })
        .then(() => store(changed))
        .then(show),

    /** Brings the copy in line with an action that the server has taken, without reading it again. */
    accept(action: Action, { profile, list, lists }: Answer): Promise<unknown> {
      const next = after(copy(), [action]);
      lists ??= list ? next.lists.map((one) => (one.id === list.id ? list : one)) : next.lists;
      return store({ ...next, profile, lists });
    },

    /** Never run it beside the outbox: an answer could then be older than an accepted action. */
    async read(): Promise<boolean> {
      const reads = PARTS.map((part) =>
        queries.fetchQuery<unknown>({ queryKey: keyOf(part), queryFn: () => READS[part](api) })
      );
      const results = await Promise.allSettled(reads);
      show();
      return results.every(({ status }) => status === "fulfilled");
    },
  };
}
