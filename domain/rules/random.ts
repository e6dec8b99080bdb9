import { xoroshiro128plus } from "pure-rand/generator/xoroshiro128plus";

/** Gives a number in [0, 1), like `Math.random`. Rules take one so that they can be replayed. */
export type Random = () => number;

export function seeded(seed: number): Random {
  const generator = xoroshiro128plus(seed);
  // Neighbouring seeds start out alike; a jump takes them far apart.
  generator.jump();
  return () => (generator.next() >>> 0) / 2 ** 32;
}

/** Steps of this size around a circle of length 1 stay evenly spread however few are taken. */
export const GOLDEN_STEP = (Math.sqrt(5) - 1) / 2;
