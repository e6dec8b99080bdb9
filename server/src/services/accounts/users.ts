import { randomUUID } from "node:crypto";
import { levelProgress } from "@pulse/domain/rules/points";
import { isoTime } from "@pulse/domain/rules/time";
import type { Voter } from "@pulse/domain/rules/weight";
import type { Profile } from "@pulse/domain/schemas/profile";
import type { Insertable, Selectable } from "kysely";
import type { Queries } from "../../infrastructure/database/database";
import type { Tables } from "../../infrastructure/database/tables";
import type { Context } from "../context";
import { unauthorized } from "../refusal";

type ProfileRow = Selectable<Tables["profiles"]>;

/** A profile row. Services that change the row change this too, so that it can be answered with. */
export interface User extends ProfileRow, Voter {
  badges: Profile["badges"];
}

function toUser(row: ProfileRow): User {
  return Object.assign(row, { isAnonymous: row.is_anonymous === 1, badges: [] });
}

async function withBadges(db: Queries, rows: ProfileRow[]): Promise<Map<number, User>> {
  const users = new Map(rows.map((row) => [row.key, toUser(row)]));
  if (users.size === 0) return users;
  const badges = await db
    .selectFrom("user_badges")
    .select(["user_key", "badge_id", "earned_at"])
    .where("user_key", "in", [...users.keys()])
    .orderBy("earned_at")
    .orderBy("badge_id")
    .execute();
  for (const { user_key, badge_id, earned_at } of badges) {
    users.get(user_key)!.badges.push({ id: badge_id, earned_at: isoTime(earned_at) });
  }
  return users;
}

const selectUsers = (db: Queries, keys: readonly number[]) =>
  db.selectFrom("profiles").selectAll().where("key", "in", keys);

/** Every write about a user starts here, which puts that user's writes in one order on all servers. */
export async function lockUsers(tx: Queries, keys: readonly number[]): Promise<Map<number, User>> {
  return withBadges(tx, await selectUsers(tx, keys).orderBy("key").forUpdate().execute());
}

/** Refuses with 401 if the user was deleted or merged since their token was checked. */
export async function lockUser(tx: Queries, key: number): Promise<User> {
  const user = (await lockUsers(tx, [key])).get(key);
  if (!user) throw unauthorized();
  return user;
}

export async function readUser(db: Queries, key: number): Promise<User> {
  const user = (await withBadges(db, await selectUsers(db, [key]).execute())).get(key);
  if (!user) throw unauthorized();
  return user;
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
