import type { ScreenName } from "@pulse/domain/rules/screens";
import type { Generated } from "kysely";

export interface AccountTables {
  /** The codes mailed to each mailbox, until one is used or they are old. */
  email_codes: {
    mailbox: string;
    /** The address that the code went to, and so the only one that it proves. */
    recipient: string;
    code_hash: string;
    tries_left: number;
    expires_at: number;
  };
  merge_tokens: {
    token_hash: string;
    /** The account to merge into. */
    user_key: number;
    /** The anonymous identity. Null once it is merged. */
    guest_key: number | null;
    /** The hash of the guest's session token, which a retry still carries. */
    guest_session: string;
    expires_at: number;
  };
  /** Lets the retry of a deletion whose answer was lost read as done. */
  deletion_receipts: {
    receipt: string;
    /** Whether the embedded database has been vacuumed since. */
    wiped: Generated<number>;
    /** The `calendarDay` on which that was last tried. */
    vacuum_day: Generated<number>;
    expires_at: number;
  };
  /** `day` is a `calendarDay`. */
  screen_counts: { day: number; screen: ScreenName; views: number };
}
