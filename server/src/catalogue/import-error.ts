import { printable } from "./quoting";

/** A reason to refuse a whole import, worded for the person who started it. */
export class ImportError extends Error {
  /** Parsers quote the file in their messages. */
  constructor(message: string) {
    super(printable(message));
  }
}
