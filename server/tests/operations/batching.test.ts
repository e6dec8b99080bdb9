import { setTimeout as sleep } from "node:timers/promises";
import { expect, test } from "vitest";
import { batched } from "../../src/infrastructure/batching";
import { times } from "../support";

test("more callers than one batch holds are served in order, one batch at a time", async () => {
  const events = [];
  const double = batched(async (items) => {
    events.push(`start ${items[0]}`);
    await sleep(5);
    events.push(`end ${items[0]}`);
    return items.map((item) => 2 * item);
  });
  expect((await times(501, double)).at(-1)).toBe(1000);
  expect(events).toEqual(["start 0", "end 0", "start 500", "end 500"]);
});
