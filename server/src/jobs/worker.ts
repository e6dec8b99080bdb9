import { execFile } from "node:child_process";
import { promisify } from "node:util";

/**
 * Runs `pulse recompute` as a process of its own, so that it stalls no request and its memory goes
 * back to the system afterwards. Aborting it does no harm: a run publishes all or nothing.
 */
export async function recomputeInWorker(
  generation: number,
  isSample: boolean,
  signal: AbortSignal
): Promise<void> {
  const command = ["recompute", "--replacing", `${generation}`, ...(isSample ? ["--sample"] : [])];
  const program = [...process.execArgv, process.argv[1]!];
  await promisify(execFile)(process.execPath, [...program, ...command], { signal });
}
