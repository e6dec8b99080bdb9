import { ballotFrom } from "@pulse/domain/schemas/my-ballot";
import { createStore } from "zustand";
import { fetchProfile } from "@/api/accounts";
import type { Client } from "@/api/client";
import { fetchLists } from "@/api/lists";
import { dataOf } from "@/api/result";
import { fetchSaved, fetchVotes } from "@/api/votes";
import type { Copies } from "../copies";
import type { Action, Answer } from "./actions";
import { after, NOTHING_YET, type Mine } from "./mine";

const READS: { [Part in keyof Mine]: (api: Client) => Promise<Mine[Part]> } = {
  profile: (api) => fetchProfile(api).then(dataOf),
  saved: async (api) => dataOf(await fetchSaved(api)).venues,
  lists: async (api) => dataOf(await fetchLists(api)).lists,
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

export const mineKey = (prefix: string, part: keyof Mine) => [prefix, "mine", part];

/** What screens show of the user: the server's copy, with the waiting actions on top. */
export function createMineStore(
  api: Client,
  copies: Copies,
  prefix: string,
  waiting: () => Action[]
) {
  const { queries } = copies;
  const shown = createStore<Mine>(() => NOTHING_YET);

  function copy(): Mine {
    const dataOfPart = (part: keyof Mine) => queries.getQueryData(mineKey(prefix, part));
    return Object.fromEntries(
      PARTS.map((part) => [part, dataOfPart(part) ?? NOTHING_YET[part]])
    ) as never;
  }

  function store(changed: Partial<Mine>): Promise<unknown> {
    const before = copy();
    for (const part of PARTS.filter((one) => changed[one] && changed[one] !== before[one])) {
      queries.setQueryData(mineKey(prefix, part), changed[part]);
    }
    return copies.stored();
  }

  const show = (): void => shown.setState(waiting().reduce(after, copy()));

  return {
    ...shown,
    show,

    /** Takes parts of an answer to a request that went around the outbox, such as a check-in. */
    take: (changed: Partial<Mine>) => store(changed).then(show),

    /** Brings the copy in line with an action that the server has taken, without reading it again. */
    accept(action: Action, answer: Answer): Promise<unknown> {
      const next = after(copy(), action);
      const lists =
        answer.list && next.lists.map((l) => (l.id === answer.list?.id ? answer.list : l));
      // An action repeated after a merge gets its first answer, with the former identity's profile.
      const isOwn = answer.profile && prefix.includes(answer.profile.user_id);
      const profile = isOwn ? answer.profile : undefined;
      return store({ ...next, profile, lists: answer.lists ?? lists ?? next.lists });
    },

    /** Never run it beside the outbox: an answer could then be older than an accepted action. */
    async read(): Promise<boolean> {
      const reads = PARTS.map((part) =>
        queries.fetchQuery<unknown>({
          queryKey: mineKey(prefix, part),
          queryFn: () => READS[part](api),
        })
      );
      const results = await Promise.allSettled(reads);
      show();
      return results.every(({ status }) => status === "fulfilled");
    },
  };
}

export type MineStore = ReturnType<typeof createMineStore>;
