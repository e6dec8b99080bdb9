import { onTestFinished } from "vitest";
import { createWorld } from "./world";

/** A world that is closed when the running test ends. See `createWorld`. */
export async function startWorld(options) {
  const world = await createWorld(options);
  onTestFinished(() => world.close());
  return world;
}

export const times = (count, make) => Promise.all(Array.from({ length: count }, (_, n) => make(n)));
