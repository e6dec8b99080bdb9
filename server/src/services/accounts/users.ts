import { randomUUID } from "node:crypto";
import { levelProgress } from "@pulse/domain/rules/points";
import { isoTime } from "@pulse/domain/rules/time";
import type { Voter } from "@pulse/domain/rules/weight";
import type { Profile } from "@pulse/domain/schemas/profile";
import { sql, type Insertable, type Selectable } from "kysely";
import { tuplesAsJson } from "../../infrastructure/database/bulk";
import type { Queries } from "../../infrastructure/database/database";
import type { Tables } from "../../infrastructure/database/tables";
import type { Context } from "../context";
import { unauthorized } from "../refusal";

type ProfileRow = Selectable<Tables["profiles"]>;

/** A profile row. Services that change the row change this too, so that it can be answered with. */
export interface User extends ProfileRow, Voter {
  badges: Profile["badges"];
}

function toUser(row: ProfileRow, badges: [id: string, earnedAt: number][] = []): User {
  return Object.assign(row, {
    isAnonymous: row.is_anonymous === 1,
    badges: badges
      .sort(([a, aAt], [b, bAt]) => aAt - bAt || a.localeCompare(b))
      .map(([id, earnedAt]) => ({ id, earned_at: isoTime(earnedAt) })),
  });
}

const withBadges = (row: ProfileRow & { badges: string }): User =>
  toUser(row, JSON.parse(row.badges));

function selectUsers(db: Queries, keys: readonly number[]) {
  const tuples = tuplesAsJson(db, ["badge_id", "earned_at"]);
  const badges = sql<string>`(select ${tuples} from user_badges where user_key = profiles.key)`;
  return db.selectFrom("profiles").selectAll().select(badges.as("badges")).where("key", "in", keys);
}

/** Every write about a user starts here, which puts that user's writes in one order on all servers. */
export async function lockUsers(tx: Queries, keys: readonly number[]): Promise<Map<number, User>> {
  const rows = await selectUsers(tx, keys).orderBy("key").forUpdate().execute();
  return new Map(rows.map((row) => [row.key, withBadges(row)]));
}

/** Refuses with 401 if the user was deleted or merged since their token was checked. */
export async function lockUser(tx: Queries, key: number): Promise<User> {
  const user = (await lockUsers(tx, [key])).get(key);
  if (!user) throw unauthorized();
  return user;
}

export async function readUser(db: Queries, key: number): Promise<User> {
  const row = await selectUsers(db, [key]).executeTakeFirst();
  if (!row) throw unauthorized();
  return withBadges(row);
}

export async function createUser(
  tx: Queries,
  fields: Omit<Insertable<Tables["profiles"]>, "user_id">
): Promise<User> {
  const row = await tx
    .insertInto("profiles")
    .values({ ...fields, user_id: randomUUID() })
    .returningAll()
    .executeTakeFirstOrThrow();
  return toUser(row);
}

export async function addPoints(tx: Queries, user: User, points: number): Promise<void> {
  user.points += points;
  await tx
    .updateTable("profiles")
    .set({ points: user.points })
    .where("key", "=", user.key)
    .execute();
}

export function presentProfile(user: User): Profile {
  return {
    user_id: user.user_id,
    is_anonymous: user.isAnonymous,
    email: user.email,
    role: user.role,
    display_name: user.display_name,
    points: user.points,
    level: levelProgress(user.points).current.level,
    badges: user.badges,
  };
}

export async function profileOf(ctx: Context, caller: { key: number }): Promise<Profile> {
  return presentProfile(await readUser(ctx.db.read, caller.key));
}
