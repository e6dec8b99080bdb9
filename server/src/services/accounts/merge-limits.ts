import { isTooMuchToMerge, type Holdings } from "@pulse/domain/rules/merge";
import { sql } from "kysely";
import type { Queries } from "../../infrastructure/database/database";
import { Refusal } from "../refusal";
import type { SideKeys } from "./merge-clashes";

const HISTORY = ["check_ins", "duels", "fraud_flags", "suggestions", "reports"];

function holdingsOf(db: Queries, key: number): Promise<Holdings> {
  const count = (table: string) =>
    sql`select count(*) from ${sql.table(table)} where user_key = ${key}`;
  const lists = (deleted: number) => sql<number>`(${count("user_lists")} and deleted = ${deleted})`;
  const history = [
    lists(1),
    sql`(${count("duel_offers")} and answered_at is not null)`,
    ...HISTORY.map((table) => sql`(${count(table)})`),
  ];
  return db
    .selectNoFrom([
      lists(0).as("lists"),
      sql<number>`(${count("suggestions")} and status = 'pending')`.as("pendingSuggestions"),
      sql<number>`${sql.join(history, sql` + `)}`.as("history"),
    ])
    .executeTakeFirstOrThrow();
}

export async function refuseIfTooMuch(db: Queries, { account, guest }: SideKeys): Promise<void> {
  if (!isTooMuchToMerge(await holdingsOf(db, account), await holdingsOf(db, guest))) return;
  const message = "These two hold too much to merge. Delete the guest's data, then sign in.";
  throw new Refusal(422, "merge_limit", message);
}
