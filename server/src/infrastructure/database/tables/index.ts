import type { AccountTables } from "./accounts";
import type { CatalogueTables } from "./catalogue";
import type { DeckTables } from "./deck";
import type { ListTables } from "./lists";
import type { PeopleTables } from "./people";
import type { RankingTables } from "./ranking";
import type { ReviewTables } from "./review";
import type { SignalTables } from "./signals";

/**
 * Rows refer to each other by a whole-number `key`, which never leaves the server; `id` is the UUID
 * on the wire. Times are milliseconds since 1970, and yes-or-no columns hold 1 or 0.
 */
export type Tables = CatalogueTables &
  PeopleTables &
  SignalTables &
  DeckTables &
  RankingTables &
  ListTables &
  AccountTables &
  ReviewTables;
