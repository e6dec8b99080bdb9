import { availableParallelism } from "node:os";
import { defineConfig } from "vitest/config";

export default defineConfig({
  test: {
    include: [
      "domain/tests/**/*.test.ts",
      "server/tests/**/*.test.ts",
      "mobile/tests/contract/**/*.test.ts",
    ],
    alias: { "@": new URL("mobile", import.meta.url).pathname },
    maxWorkers: Math.max(2, availableParallelism() - 1),
    // Generous, since some tests start real processes and a test never judges speed.
    testTimeout: 120_000,
    hookTimeout: 60_000,
  },
});
