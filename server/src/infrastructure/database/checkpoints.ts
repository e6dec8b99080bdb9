import { once } from "node:events";
import { createRequire } from "node:module";
import { Worker } from "node:worker_threads";

const INTERVAL = 100;

/** A failed checkpoint loses nothing: the log keeps its pages, and the writer reports any fault. */
const WORKER = `
  const { parentPort, workerData } = require("node:worker_threads");
  const connection = new (require(workerData.library))(workerData.file, { fileMustExist: true });
  const timer = setInterval(() => {
    try {
      connection.pragma("wal_checkpoint(PASSIVE)");
    } catch {}
  }, ${INTERVAL});
  parentPort.once("message", () => {
    clearInterval(timer);
    connection.close();
  });
`;

/**
 * Copies SQLite's log into the database file on a thread of its own. Left to the commit that
 * happens to fill the log, that would stall every request for 10 to 70 ms. Gives the way to stop.
 */
export function checkpointInBackground(file: string): () => Promise<void> {
  const library = createRequire(import.meta.url).resolve("better-sqlite3");
  const worker = new Worker(WORKER, { eval: true, execArgv: [], workerData: { library, file } });
  // Without the thread, the writer's own, rarer checkpoints still keep the log in bounds.
  const ended = once(worker, "exit").catch(() => {});
  return async () => {
    worker.postMessage("stop");
    await ended;
  };
}
