import { sql } from "kysely";
import type { Engine, Queries } from "../../database";

const MESSAGE = "'The activity log is append-only.'";

const changes = (column: string): string => `new.${column} is distinct from old.${column}`;
const isForgotten = (column: string): string =>
  `new.${column} is null and not exists (select 1 from profiles where key = old.${column})`;

/** All that an entry may lose is its reference to someone whose profile is gone. */
const IS_REWRITTEN = [
  ...["key", "id", "action", "subject_ids", "created_at"].map(changes),
  ...["reviewer_key", "user_key"].map((key) => `(${changes(key)} and not (${isForgotten(key)}))`),
].join(" or ");

const STATEMENTS: Record<Engine, string[]> = {
  sqlite: [
    `create trigger activity_log_no_update before update on activity_log when ${IS_REWRITTEN}
      begin select raise(abort, ${MESSAGE}); end`,
    `create trigger activity_log_no_delete before delete on activity_log
      begin select raise(abort, ${MESSAGE}); end`,
  ],
  postgres: [
    `create function guard_activity_log() returns trigger language plpgsql as $$ begin
      if tg_op <> 'UPDATE' or ${IS_REWRITTEN} then raise exception ${MESSAGE}; end if;
      return new;
    end $$`,
    `create trigger activity_log_no_change before update or delete on activity_log
      for each row execute function guard_activity_log()`,
    `create trigger activity_log_no_truncate before truncate on activity_log
      execute function guard_activity_log()`,
  ],
};

export async function guardActivityLog(db: Queries, engine: Engine): Promise<void> {
  for (const statement of STATEMENTS[engine]) await sql.raw(statement).execute(db);
}
