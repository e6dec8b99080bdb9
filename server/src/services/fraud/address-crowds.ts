import { ADDRESS_CROWD } from "@pulse/domain/rules/limits";
import { groupBy } from "../../infrastructure/collections";
import type { Queries } from "../../infrastructure/database/database";
import { given } from "../../infrastructure/database/values";
import type { Network } from "../../infrastructure/network";
import { keyedHash } from "../../infrastructure/secrets";
import type { Context } from "../context";
import type { User } from "../accounts/users";

/** A like, a save or a check-in, and where it came from. */
export interface Backing {
  user: User;
  venue: { key: number };
  network: Network;
}

const crowdName = (mark: { address_hash: string; venue_key: number }): string =>
  `${mark.address_hash} ${mark.venue_key}`;

/** Records the backings and returns those that come after too many others from the same network. */
export async function holdAddressCrowds<B extends Backing>(
  ctx: Context,
  tx: Queries,
  backings: readonly B[],
  now: number
): Promise<Set<B>> {
  const held = new Set<B>();
  const watched = backings
    .filter(({ user, network }) => user.isAnonymous && !network.isLocal)
    .map((backing) => ({
      backing,
      address_hash: keyedHash(ctx.secret, backing.network.name),
      venue_key: backing.venue.key,
    }));
  if (watched.length === 0) return held;

  await ctx.db.lock(tx, watched.map(crowdName));
  const targets = [...groupBy(watched, crowdName).values()].map(([first]) => ({
    address_hash: first!.address_hash,
    venue_key: first!.venue_key,
  }));
  const recent = await tx
    .selectFrom(given({ address_hash: "text", venue_key: "bigint" }, targets))
    .innerJoin("address_marks as marks", (join) =>
      join
        .onRef("marks.address_hash", "=", "given.address_hash")
        .onRef("marks.venue_key", "=", "given.venue_key")
    )
    .selectAll("marks")
    .where("created_at", ">=", now - ADDRESS_CROWD.window)
    .execute();

  const crowds = groupBy(recent, crowdName);
  const added: typeof recent = [];
  for (const { backing, ...target } of watched) {
    const crowd = crowds.get(crowdName(target)) ?? [];
    let mark = crowd.find(({ user_key }) => user_key === backing.user.key);
    if (!mark) {
      const isOneTooMany = crowd.length >= ADDRESS_CROWD.identities;
      mark = { ...target, user_key: backing.user.key, held: Number(isOneTooMany), created_at: now };
      crowds.set(crowdName(target), [...crowd, mark]);
      added.push(mark);
    }
    if (mark.held) held.add(backing);
  }
  if (added.length > 0) {
    await tx
      .insertInto("address_marks")
      .values(added)
      .onConflict((conflict) =>
        conflict
          .columns(["address_hash", "venue_key", "user_key"])
          .doUpdateSet((eb) => ({ held: eb.ref("excluded.held"), created_at: now }))
      )
      .execute();
  }
  return held;
}
