/** A reason to refuse a whole import, worded for the person who started it. */
export class ImportError extends Error {}
