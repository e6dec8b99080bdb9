import { pino, type DestinationStream, type Logger } from "pino";
import type { Settings } from "./settings";

export type Log = Logger;

/** Errors are cut down to these fields, since drivers attach the values of a failed query. */
const describeError = (error: Error & { code?: string }) => ({
  type: error.name,
  code: error.code,
  message: error.message,
  stack: error.stack,
});

export function createLog(level: Settings["LOG_LEVEL"], destination?: DestinationStream): Log {
  return pino(
    { level, timestamp: pino.stdTimeFunctions.isoTime, serializers: { err: describeError } },
    destination
  );
}
