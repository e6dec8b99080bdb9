import type { Engine, Queries } from "../../database";
import {
  addIndex,
  clusteredBy,
  primary,
  refersTo,
  required,
  startsAt,
  unique,
  withKey,
  withOwner,
} from "../columns";

export async function createPeopleTables(db: Queries, engine: Engine): Promise<void> {
  await db.schema
    .createTable("profiles")
    .$call(withKey(engine))
    .addColumn("user_id", "text", unique)
    .addColumn("is_anonymous", "integer", required)
    .addColumn("email", "text")
    .addColumn("mailbox", "text", (column) => column.unique())
    .addColumn("email_linked_at", "bigint")
    .addColumn("role", "text", startsAt("user"))
    .addColumn("display_name", "text")
    .addColumn("points", "integer", startsAt(0))
    .addColumn("trust", "double precision", startsAt(1))
    .addColumn("blocked", "integer", startsAt(0))
    .addColumn("install_id", "text")
    .addColumn("last_voted_at", "bigint", startsAt(0))
    .addColumn("liked_categories", "text", startsAt("[]"))
    .addColumn("created_at", "bigint", required)
    .execute();
  await addIndex(db, "profiles", "install_id");
  await addIndex(db, "profiles", "created_at");

  await db.schema
    .createTable("sessions")
    .addColumn("token_hash", "text", primary)
    .$call(withOwner)
    .addColumn("created_at", "bigint", required)
    .execute();
  await addIndex(db, "sessions", "user_key");

  await db.schema
    .createTable("badges")
    .addColumn("id", "text", primary)
    .addColumn("title", "text", required)
    .addColumn("rule", "text", required)
    .execute();

  await db.schema
    .createTable("user_badges")
    .$call(withOwner)
    .addColumn("badge_id", "text", refersTo("badges.id"))
    .addColumn("earned_at", "bigint", required)
    .$call(clusteredBy(engine, "user_badges", ["user_key", "badge_id"]))
    .execute();

  await db.schema
    .createTable("fraud_flags")
    .addColumn("id", "text", primary)
    .$call(withOwner)
    .addColumn("reason", "text", required)
    .addColumn("occasion", "text", required)
    .addColumn("status", "text", startsAt("open"))
    .addColumn("created_at", "bigint", required)
    .addUniqueConstraint("fraud_flags_once", ["user_key", "reason", "occasion"])
    .execute();

  await db.schema
    .createTable("actions")
    .$call(withOwner)
    .addColumn("action_id", "text", required)
    .addColumn("kind", "text", required)
    .addColumn("answer", "text", required)
    .addColumn("created_at", "bigint", required)
    .addPrimaryKeyConstraint("actions_pkey", ["user_key", "action_id"])
    .execute();
  await addIndex(db, "actions", "created_at");

  await db.schema
    .createTable("allowances")
    .$call(withOwner)
    .addColumn("day", "integer", required)
    .addColumn("swipes", "integer", required)
    .addColumn("duels", "integer", required)
    .$call(clusteredBy(engine, "allowances", ["user_key", "day"]))
    .execute();
  await addIndex(db, "allowances", "day");

  await db.schema
    .createTable("rate_hits")
    .addColumn("bucket", "text", required)
    .addColumn("amount", "integer", required)
    .addColumn("expires_at", "bigint", required)
    .execute();
  await addIndex(db, "rate_hits", "bucket", "expires_at");
  await addIndex(db, "rate_hits", "expires_at");

  await db.schema
    .createTable("suggestions")
    .addColumn("id", "text", primary)
    .$call(withOwner)
    .addColumn("name", "text", required)
    .addColumn("city_key", "integer", refersTo("cities.key"))
    .addColumn("category_key", "integer", refersTo("categories.key"))
    .addColumn("status", "text", startsAt("pending"))
    .addColumn("venue_key", "integer", (column) => column.references("venues.key"))
    .addColumn("created_at", "bigint", required)
    .execute();
  await addIndex(db, "suggestions", "user_key");
  await addIndex(db, "suggestions", "status", "created_at");
}
