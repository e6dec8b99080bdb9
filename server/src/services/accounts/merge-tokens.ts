import { MERGE_TOKEN_LIFETIME } from "@pulse/domain/rules/merge";
import type { SessionAnswer } from "@pulse/domain/schemas/profile";
import type { Database, Queries } from "../../infrastructure/database/database";
import { rehearsal, type Derive } from "../../infrastructure/database/derived";
import { hashToken, keyedHash, randomToken } from "../../infrastructure/secrets";
import { restAfter } from "../../infrastructure/turns";
import { perContext, type Context } from "../context";
import { dropStaleOffers } from "../deck/stored-offers";
import { reweigh } from "../ranking/reweigh";
import { Refusal, unauthorized } from "../refusal";
import { handOverAhead } from "./handover";
import { findClashes, type SideKeys } from "./merge-clashes";
import { refuseIfTooMuch } from "./merge-limits";
import { openSession, type Caller } from "./sessions";
import { lockUsers, presentProfile, readUser, type User } from "./users";
import { mergeUsers, type Sides } from "./merge";

export async function issueMergeToken(
  tx: Queries,
  guest: Caller,
  account: User,
  now: number
): Promise<string> {
  const token = randomToken();
  await tx
    .insertInto("merge_tokens")
    .values({
      token_hash: hashToken(token),
      user_key: account.key,
      guest_key: guest.key,
      guest_session: guest.tokenHash,
      expires_at: now + MERGE_TOKEN_LIFETIME,
    })
    .execute();
  return token;
}

const tokensOf = (db: Queries, sessionHash: string, now: number) =>
  db
    .selectFrom("merge_tokens")
    .selectAll()
    .where("guest_session", "=", sessionHash)
    .where("expires_at", ">=", now);

export async function wasEndedByMerge(ctx: Context, sessionHash: string): Promise<boolean> {
  const merged = tokensOf(ctx.db.read, sessionHash, ctx.clock.now()).where("guest_key", "is", null);
  return (await merged.executeTakeFirst()) !== undefined;
}

const expired = () =>
  new Refusal(422, "merge_expired", "This merge token is old or not yours. Ask for a new code.");

function sidesAmong(users: Map<number, User>, keys: SideKeys): Sides {
  const [guest, account] = [users.get(keys.guest), users.get(keys.account)];
  if (!guest?.isAnonymous || !account) throw expired();
  return { account, guest };
}

/** Does what it can outside the merge's transaction, which on SQLite holds up every other write. */
async function prepare(db: Database, keys: SideKeys, derive: Derive): Promise<void> {
  const started = performance.now();
  await refuseIfTooMuch(db.read, keys);
  await handOverAhead(db, keys, async (tx) => {
    const users = await lockUsers(tx, [keys.guest, keys.account]);
    // A guest who has gone may have been merged by a retry, and then this request succeeds too.
    if (users.has(keys.guest)) sidesAmong(users, keys);
  });
  for (const key of [keys.account, keys.guest]) await dropStaleOffers(db, key);
  await findClashes(derive, keys);
  await restAfter(started);
}

async function redeem(
  ctx: Context,
  sessionHash: string,
  mergeToken: string
): Promise<SessionAnswer> {
  // Derived from the random merge token, so that a retry gets the same answer with none stored.
  const token = keyedHash(ctx.secret, `session ${mergeToken}`);
  const thisToken = ["token_hash", "=", hashToken(mergeToken)] as const;
  const now = ctx.clock.now();
  const offerIn = (db: Queries) => tokensOf(db, sessionHash, now).where(...thisToken);
  const deriveIn = rehearsal();

  const seen = await offerIn(ctx.db.read).executeTakeFirst();
  if (seen?.guest_key) {
    await prepare(ctx.db, { account: seen.user_key, guest: seen.guest_key }, deriveIn(ctx.db.read));
  }

  const account = await ctx.db.write(async (tx) => {
    const offer = await offerIn(tx).forUpdate().executeTakeFirst();
    if (!offer) throw expired();

    if (offer.guest_key === null) {
      const session = await tx
        .selectFrom("sessions")
        .select("user_key")
        .where("token_hash", "=", hashToken(token))
        .executeTakeFirst();
      if (!session) throw unauthorized();
    } else {
      const keys = { account: offer.user_key, guest: offer.guest_key };
      const sides = sidesAmong(await lockUsers(tx, [keys.guest, keys.account]), keys);
      await refuseIfTooMuch(tx, keys);
      await tx
        .updateTable("merge_tokens")
        .set({ guest_key: null, expires_at: now + MERGE_TOKEN_LIFETIME })
        .where(...thisToken)
        .execute();
      await mergeUsers(tx, sides, now, deriveIn(tx));
      await openSession(tx, sides.account, now, token);
    }
    return readUser(tx, offer.user_key);
  });
  if (seen?.guest_key) await reweigh(ctx.db, [[account.key]], now);
  return { token, profile: presentProfile(account) };
}

const underWay = perContext(() => new Map<string, Promise<SessionAnswer>>());

/** A large merge can outlast its request. The retry then waits for it, and starts no second one. */
export function redeemMergeToken(
  ctx: Context,
  sessionHash: string,
  mergeToken: string
): Promise<SessionAnswer> {
  const [merges, name] = [underWay(ctx), `${sessionHash} ${mergeToken}`];
  const merge =
    merges.get(name) ?? redeem(ctx, sessionHash, mergeToken).finally(() => merges.delete(name));
  merges.set(name, merge);
  return merge;
}
