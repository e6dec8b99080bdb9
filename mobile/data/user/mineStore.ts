import { ballotFrom } from "@pulse/domain/schemas/my-ballot";
import type { ProfileAnswer } from "@pulse/domain/schemas/profile";
import { createStore } from "zustand";
import { fetchProfile } from "@/api/accounts";
import type { Client } from "@/api/client";
import { fetchLists } from "@/api/lists";
import { fetchPasses } from "@/api/passes";
import { dataOf } from "@/api/result";
import { fetchSaved, fetchVotes } from "@/api/votes";
import type { Copies } from "../copies";
import { subjectsOf, type Action, type Answer } from "./actions";
import { after, NOTHING_YET, type Mine } from "./mine";
import { noteRecent, withRecent, type Recent } from "./recent";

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
  const keyOf = (part: keyof Mine | "recent") => [prefix, "mine", part];
  const recent = (): Recent => queries.getQueryData(keyOf("recent")) ?? {};
  const shown = createStore<Mine>(() => NOTHING_YET);
  /** The stored parts, put together. */
  let joined: Mine | undefined;

  function copy(): Mine {
    const parts = PARTS.map((part) => [
      part,
      queries.getQueryData(keyOf(part)) ?? NOTHING_YET[part],
    ]);
    return (joined ??= withRecent(Object.fromEntries(parts) as Mine, recent()));
  }

  async function readPart(part: keyof Mine): Promise<void> {
    await queries.fetchQuery<unknown>({ queryKey: keyOf(part), queryFn: () => READS[part](api) });
    if (part in recent()) queries.setQueryData(keyOf("recent"), { ...recent(), [part]: undefined });
    joined = undefined;
  }

  const show = (): void => shown.setState(after(copy(), waiting()));

  return {
    ...shown,
    show,

    /** Takes an answer that went around the outbox, such as a link's. No older read replaces it. */
    async take({ profile }: ProfileAnswer): Promise<void> {
      await queries.cancelQueries({ queryKey: keyOf("profile") });
      queries.setQueryData(keyOf("profile"), profile);
      joined = undefined;
      await copies.stored();
      show();
    },

    /** Brings the copy in line with an action that the server has taken, without reading it again. */
    accept(action: Action, { profile, list, lists }: Answer): Promise<unknown> {
      const before = copy();
      const next = after(before, [action]);
      lists ??= list ? next.lists.map((one) => (one.id === list.id ? list : one)) : next.lists;
      joined = { ...next, profile: profile ?? before.profile, lists };
      for (const part of ["profile", "saved", "lists"] as const) {
        if (joined[part] !== before[part]) queries.setQueryData(keyOf(part), joined[part]);
      }
      queries.setQueryData(keyOf("recent"), noteRecent(recent(), joined, subjectsOf(action)));
      return copies.stored();
    },

    /** Never run it beside the outbox: an answer could then be older than an accepted action. */
    async read(): Promise<boolean> {
      const results = await Promise.allSettled(PARTS.map(readPart));
      show();
      return results.every(({ status }) => status === "fulfilled");
    },
  };
}
