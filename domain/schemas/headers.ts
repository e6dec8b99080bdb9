/**
 * Every answer names its database in this header. A request that names another one is refused with
 * `other_database`, so that what a phone queued for one database never reaches the next.
 */
export const DATABASE_HEADER = "pulse-database";

/**
 * Set beside the session's cookie, which no script can see or remove. The web app resumes only while
 * this one is there, and removes it at a sign-out, which so holds even when it is made offline.
 */
export const RESUMABLE_COOKIE = "pulse_resumable";
