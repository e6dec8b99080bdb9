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
    globalSetup: "server/tests/support/prepare.ts",
    // Loading the server takes longer than most files' tests, so a worker does it once.
    isolate: false,
    restoreMocks: true,
    maxWorkers: Math.max(2, availableParallelism() - 1),
    // Generous, since some tests start real processes and a test never judges speed.
    testTimeout: 120_000,
    hookTimeout: 60_000,
  },
});
