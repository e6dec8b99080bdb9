import { xoroshiro128plus } from "pure-rand";
import type { Random } from "../../rules/random";

export function seeded(seed: number): Random {
  const generator = xoroshiro128plus(seed);
  // Neighbouring seeds start out alike; a jump takes them far apart.
  generator.unsafeJump?.();
  return () => (generator.unsafeNext() >>> 0) / 2 ** 32;
}
