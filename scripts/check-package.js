// Installs the package outside the checkout and sees that it serves the API and the web app.
// It comes from `npm pack`, or with --git from this repository's last commit, which takes minutes.
import assert from "node:assert/strict";
import { execFileSync, spawn } from "node:child_process";
import { once } from "node:events";
import { mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { createInterface } from "node:readline";
import { pathToFileURL } from "node:url";

const folder = mkdtempSync(join(tmpdir(), "pulse-package-"));
process.on("exit", () => rmSync(folder, { recursive: true }));
const npm = (args, cwd) =>
  execFileSync("npm", args, { cwd, encoding: "utf8", stdio: ["ignore", "pipe", "inherit"] }).trim();

const source = process.argv.includes("--git")
  ? `git+${pathToFileURL(process.cwd())}`
  : join(folder, npm(["pack", "--silent", "--pack-destination", folder]));
writeFileSync(join(folder, "package.json"), "{}");
npm(["install", source], folder);

const server = spawn(join(folder, "node_modules/.bin/pulse"), ["serve", "--sample"], {
  cwd: folder,
  env: { ...process.env, PORT: "0", PULSE_DATA_DIR: "", LOG_LEVEL: "error" },
  stdio: ["ignore", "pipe", "inherit"],
});
const exited = once(server, "exit");
try {
  const [greeting] = await Promise.race([once(createInterface(server.stdout), "line"), exited]);
  const origin = /http:\S+/.exec(greeting)?.[0];
  assert.ok(origin, `The server said: ${greeting}`);
  const get = async (path) => {
    const response = await fetch(new URL(path, origin));
    assert.equal(response.status, 200, path);
    return response;
  };
  const top10 = await (await get("/top10?city=izmir&category=meyhane&view=trend")).json();
  assert.equal(top10.entries.length, 10);
  const page = await (await get("/")).text();
  const script = await get(/<script src="([^"]+)"/.exec(page)[1]);
  assert.match(script.headers.get("content-type"), /javascript/);
  await script.arrayBuffer();
} finally {
  server.kill();
}
assert.deepEqual(await exited, [0, null]);
console.log("The installed package serves the API and the web app.");
