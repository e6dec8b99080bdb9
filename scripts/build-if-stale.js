// Builds unless dist/ is newer than every source file, so that a second `npm start` is immediate.
import { execSync } from "node:child_process";
import { readdirSync, statSync } from "node:fs";
import { join } from "node:path";

const NOT_SOURCE = /^(node_modules|tests|android|ios|\..*)$/;

function lastChange(path) {
  const stats = statSync(path, { throwIfNoEntry: false });
  if (!stats?.isDirectory()) return stats?.mtimeMs ?? 0;
  const names = readdirSync(path).filter((name) => !NOT_SOURCE.test(name));
  return Math.max(0, ...names.map((name) => lastChange(join(path, name))));
}

const built = Math.min(...["dist/server/main.js", "dist/web/index.html.gz"].map(lastChange));
const changed = Math.max(...["domain", "server", "mobile", "package-lock.json"].map(lastChange));
if (built < changed) execSync("npm run build", { stdio: "inherit" });
