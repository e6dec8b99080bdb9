/** Stands in a route where a list's id would. */
export const ALL_SAVED = "all";
