// Runs a command with TEST_DATABASE_URL set: as given, or to a throwaway PostgreSQL on loopback.
import { execFileSync, spawnSync } from "node:child_process";
import { once } from "node:events";
import { chownSync, existsSync, mkdtempSync, readdirSync, rmSync } from "node:fs";
import { createServer } from "node:net";
import { tmpdir } from "node:os";
import { join } from "node:path";

/** Debian keeps the server's programs off the PATH. */
const DEBIAN_HOME = "/usr/lib/postgresql";

async function freePort() {
  const probe = createServer().listen(0, "127.0.0.1");
  await once(probe, "listening");
  const { port } = probe.address();
  await once(probe.close(), "close");
  return port;
}

/** No test can tell whether a commit reached the disk, but a benchmark must pay for it. */
async function startCluster(isBenchmark) {
  const folder = mkdtempSync(join(tmpdir(), "pulse-postgres-"));
  const id = (flag) => Number(execFileSync("id", [flag, "postgres"]));
  // PostgreSQL refuses to run as root.
  const owner = process.getuid?.() === 0 ? { uid: id("-u"), gid: id("-g") } : undefined;
  if (owner) chownSync(folder, owner.uid, owner.gid);
  const newest = existsSync(DEBIAN_HOME) && Math.max(...readdirSync(DEBIAN_HOME).map(Number));
  const run = (program, ...args) =>
    execFileSync(
      newest ? `${DEBIAN_HOME}/${newest}/bin/${program}` : program,
      ["-D", folder, ...args],
      {
        ...owner,
        cwd: folder,
      }
    );

  const port = await freePort();
  run("initdb", "-U", "pulse", "-A", "trust", "-E", "UTF8", "--no-locale", "--no-sync");
  const options = `-p ${port} -h 127.0.0.1 -k ${folder} -N 300 -c fsync=${isBenchmark ? "on" : "off"}`;
  run("pg_ctl", "start", "-l", join(folder, "log"), "-o", options);
  process.on("exit", () => {
    run("pg_ctl", "stop", "-m", "immediate");
    rmSync(folder, { recursive: true });
  });
  return `postgres://pulse@127.0.0.1:${port}/postgres`;
}

const [command, ...args] = process.argv.slice(2);
const TEST_DATABASE_URL =
  process.env.TEST_DATABASE_URL ?? (await startCluster(!args.concat(command).includes("vitest")));
// Ctrl-C ends the command, and this process then stops the cluster.
process.on("SIGINT", () => {});
const { status } = spawnSync(command, args, {
  stdio: "inherit",
  env: { ...process.env, TEST_DATABASE_URL },
});
process.exitCode = status ?? 1;
