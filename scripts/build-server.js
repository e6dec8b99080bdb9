// Bundles the server into dist/server. Only the root package's dependencies, which hold native
// code, stay outside, so the published package needs none of the workspaces.
import { readFileSync, rmSync } from "node:fs";
import { build } from "esbuild";

const { dependencies } = JSON.parse(readFileSync("package.json", "utf8"));

rmSync("dist/server", { recursive: true, force: true });
await build({
  entryPoints: ["server/src/cli/main.ts"],
  outdir: "dist/server",
  bundle: true,
  splitting: true,
  platform: "node",
  target: "node20",
  format: "esm",
  external: Object.keys(dependencies),
  legalComments: "external",
  // The CommonJS libraries inside the bundle still call require.
  banner: {
    js: 'import { createRequire as makeRequire } from "node:module"; const require = makeRequire(import.meta.url);',
  },
});
