// Carries what release 0.1.0 stored (format 1) over to the present format.
import { isoTime } from "@pulse/domain/rules/time";
import type { UserList } from "@pulse/domain/schemas/lists";
import * as storage from "@/platform/storage";
import { storageKeyOf } from "./copies";

const OLD_ROOT = "pulse/v1/";
/** Parts of long values, and what is read from the server again. */
const NOT_CARRIED = /#|\/(cache|database$|allowance$)/;
const NO_DETAILS = {
  address: null,
  neighbourhood: null,
  near_neighbourhood: null,
  branch: null,
  opening_hours: null,
  website: null,
  tags: [],
};

/** Values of a shape that no longer has types. */
type Old = Record<string, never>;
type OldList = Pick<UserList, "id" | "venues"> & { updatedAt: number; isShared?: boolean };
type Write = [key: string, value: unknown];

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

/** `database` is the device's record of the last one. */
function convert(prefix: string, name: string, old: Old, database: Old | null): Write[] {
  if (name.startsWith("outbox/")) return [[prefix + name, { ...old, order: old.place }]];
  switch (name) {
    case "catalogue": {
      const { id: database_id, isSample: is_sample } = database ?? {};
      const cities = { cities: old.cities, database_id, is_sample };
      const own = Object.entries(old.categories ?? {}).map(([city, categories]) =>
        copy({ categories }, prefix, "categories", city)
      );
      return prefix.includes(`${database_id}`)
        ? [...own, copy(cities, storage.DEVICE_PREFIX, "cities")]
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
}

/** Each value is removed once it is carried over. What the device fails on waits for the next start. */
export async function upgradeStorage(): Promise<void> {
  const keys = await storage.keysUnder(OLD_ROOT).catch(() => []);
  const databaseKey = `${OLD_ROOT}device/database`;
  try {
    for (const key of keys.filter((one) => !NOT_CARRIED.test(one))) {
      const [, owner, name] = /^pulse\/v1\/(device\/|[^/]+\/[^/]+\/)(.*)$/.exec(key)!;
      const old: Old | null = JSON.parse(
        JSON.stringify(await storage.readValue(key)),
        (_, value) => (value?.ranks ? { ...NO_DETAILS, ...value } : value)
      );
      const writes = old
        ? convert(storage.ROOT + owner, name!, old, await storage.readValue(databaseKey))
        : [];
      for (const write of writes) if (!(await storage.writeValue(...write))) return;
      await storage.removeUnder(key);
    }
    if (keys.length > 0) await storage.removeUnder(OLD_ROOT);
  } catch {
    return;
  }
}
