/**
 * Every answer names its database in this header. A request that names another one is refused with
 * `other_database`, so that what a phone queued for one database never reaches the next.
 */
export const DATABASE_HEADER = "pulse-database";
