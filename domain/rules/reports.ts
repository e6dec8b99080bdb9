export const MAX_OPEN_REPORTS = 20;
