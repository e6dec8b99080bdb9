import type { ScreenName } from "@pulse/domain/rules/screens";

export interface AccountTables {
  /** The latest code mailed to each mailbox, until it is used, tried out or old. */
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
  /** `day` is a `calendarDay`. */
  screen_counts: { day: number; screen: ScreenName; views: number };
}
