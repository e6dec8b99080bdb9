// What release 0.1.0 stored.
import { isoTime } from "@pulse/domain/rules/time";
import type { UserList } from "@pulse/domain/schemas/lists";
import { readValue } from "@/platform/storage";
import { storageKeyOf } from "../copies";
import { mendEach, rootOf, type Convert, type Old, type Write } from "./formats";

/** What is read from the server again, or goes into the catalogue's copy. */
const NOT_CARRIED = /^(cache|allowance$|database$)/;
const NO_DETAILS = {
  address: null,
  neighbourhood: null,
  near_neighbourhood: null,
  branch: null,
  opening_hours: null,
  website: null,
  tags: [],
};

type OldList = Pick<UserList, "id" | "venues"> & { updatedAt: number; isShared?: boolean };

const copy = (data: unknown, ...key: string[]): Write => [
  storageKeyOf(key),
  { key, data, updatedAt: 1 },
];

function listFrom({ updatedAt, isShared, ...list }: OldList) {
  const venue_ids = list.venues.map(({ id }) => id);
  // Only whether there is a token is ever read from the device's copy.
  const share_token = isShared ? "shared" : null;
  return { ...list, venue_ids, share_token, updated_at: isoTime(updatedAt) };
}

export const fromFormat1: Convert = async (owner, name, stored) => {
  if (NOT_CARRIED.test(name)) return [];
  const prefix = rootOf(2) + owner;
  const old = mendEach(stored, (value) => (value.ranks ? { ...NO_DETAILS, ...value } : value));
  if (name.startsWith("outbox/")) return [[prefix + name, { ...old, order: old.place }]];
  switch (name) {
    case "catalogue": {
      const database = await readValue<Old>(`${rootOf(1)}device/database`);
      const { id: database_id, isSample: is_sample } = database ?? {};
      const cities = { cities: old.cities, database_id, is_sample };
      const own = Object.entries(old.categories ?? {}).map(([city, categories]) =>
        copy({ categories }, prefix, "categories", city)
      );
      return prefix.includes(`${database_id}`)
        ? [...own, copy(cities, `${rootOf(2)}device/`, "cities")]
        : own;
    }
    case "profile":
      return [copy(old.profile, prefix, "mine", "profile")];
    case "votes": {
      const votes = { ballots: old.ballots, today: { day: 0, swipes: 0, duels: 0 } };
      return [copy(votes, prefix, "mine", "votes"), copy(old.saved, prefix, "mine", "saved")];
    }
    case "lists":
      return [copy(Object.values<OldList>(old.lists ?? []).map(listFrom), prefix, "mine", "lists")];
    case "list-edits":
      // They were sent after the outbox, and deletions first, since those make room.
      return Object.values<OldList & { deleted: boolean }>(old.edits ?? {}).map(
        ({ deleted, ...edit }) => {
          const order = edit.updatedAt - (deleted ? 1e11 : 0);
          const stamp = { id: edit.id, at: edit.updatedAt, order };
          const action = { type: "whole-list", list: listFrom(edit), deleted, ...stamp };
          return [`${prefix}outbox/${edit.id}`, action];
        }
      );
    default:
      return [[prefix + name.replace("duel-turn", "round"), old]];
  }
};
