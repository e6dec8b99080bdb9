import { HOUR } from "@pulse/domain/rules/time";
import type { Role, SessionAnswer } from "@pulse/domain/schemas/profile";
import { batched } from "../../infrastructure/batching";
import type { Queries } from "../../infrastructure/database/database";
import type { Network } from "../../infrastructure/network";
import { hashToken, randomToken } from "../../infrastructure/secrets";
import { perContext, type Context } from "../context";
import { makeRoomOnInstall } from "../fraud/install-crowds";
import { spendRate } from "../fraud/rate-limits";
import { unauthorized } from "../refusal";
import { createUser, presentProfile, profileOf, type User } from "./users";

/** Who sent a request. */
export interface Caller {
  key: number;
  role: Role;
  tokenHash: string;
  signedInAt: number;
}

const callerLookup = perContext((ctx) =>
  batched(async (hashes: readonly string[]) => {
    const rows = await ctx.db.read
      .selectFrom("sessions")
      .select((eb) => [
        "user_key as key",
        "token_hash as tokenHash",
        "created_at as signedInAt",
        // A join would take PostgreSQL longer to plan than to run.
        eb
          .selectFrom("profiles")
          .select("role")
          .whereRef("key", "=", "user_key")
          .$asScalar()
          .$notNull()
          .as("role"),
      ])
      .where("token_hash", "in", hashes)
      .execute();
    const callers = new Map(rows.map((row) => [row.tokenHash, row]));
    return hashes.map((tokenHash) => callers.get(tokenHash));
  })
);

/** Always asks the database, so that a token revoked on one server is dead on all. */
export function findCaller(ctx: Context, tokenHash: string): Promise<Caller | undefined> {
  return callerLookup(ctx)(tokenHash);
}

export async function openSession(
  tx: Queries,
  user: User,
  now: number,
  token = randomToken()
): Promise<SessionAnswer> {
  await tx
    .insertInto("sessions")
    .values({ token_hash: hashToken(token), user_key: user.key, created_at: now })
    .execute();
  return { token, profile: presentProfile(user) };
}

/** It is the same session, and so keeps its time of sign-in. */
export async function resumeSession(ctx: Context, token: string): Promise<SessionAnswer> {
  const caller = await findCaller(ctx, hashToken(token));
  if (!caller) throw unauthorized();
  return { token, profile: await profileOf(ctx, caller) };
}

export function startAnonymously(
  ctx: Context,
  installId: string,
  network: Network
): Promise<SessionAnswer> {
  return ctx.db.write(async (tx) => {
    const now = ctx.clock.now();
    await spendRate(ctx, tx, {
      name: `identities ${network.name}`,
      limit: ctx.settings.IDENTITIES_PER_ADDRESS_HOUR,
      window: HOUR,
    });
    await makeRoomOnInstall(tx, installId);
    const user = await createUser(tx, { is_anonymous: 1, install_id: installId, created_at: now });
    return openSession(tx, user, now);
  });
}
