// Runs once before all tests, which find what it made through the environment.
import { execFileSync } from "node:child_process";
import { mkdtempSync, rmSync, symlinkSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { fileURLToPath } from "node:url";
import { makeTemplate } from "./databases";

const ROOT = fileURLToPath(new URL("../../..", import.meta.url));

/** The real build, made aside from dist/. It starts several times faster than the source does. */
function buildCommand(folder) {
  for (const name of ["package.json", "node_modules", "server"])
    symlinkSync(join(ROOT, name), join(folder, name));
  execFileSync(process.execPath, [join(ROOT, "scripts/build-server.js")], { cwd: folder });
  return join(folder, "dist/server/main.js");
}

export default async function prepare() {
  const folder = mkdtempSync(join(tmpdir(), "pulse-tests-"));
  process.env.TEST_FOLDER = folder;
  process.env.TEST_COMMAND = buildCommand(folder);
  const removeTemplate = await makeTemplate();
  return async () => {
    await removeTemplate();
    rmSync(folder, { recursive: true });
  };
}
