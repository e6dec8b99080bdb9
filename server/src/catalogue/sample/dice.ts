import { uniformFloat64 } from "pure-rand/distribution/uniformFloat64";
import { xoroshiro128plus } from "pure-rand/generator/xoroshiro128plus";

export interface Dice {
  /** In [0, 1). */
  roll(): number;
  /** Around 0, with a standard deviation of 1. */
  spread(): number;
  pick<T>(items: readonly T[]): T;
  draw<T>(items: readonly T[], count: number): T[];
}

export function seededDice(seed: number): Dice {
  const generator = xoroshiro128plus(seed);
  const roll = () => uniformFloat64(generator);
  return {
    roll,
    spread: () => 2 * (roll() + roll() + roll() - 1.5),
    pick: (items) => items[Math.floor(roll() * items.length)]!,
    draw: (items, count) =>
      items
        .map((item) => ({ item, order: roll() }))
        .sort((a, b) => a.order - b.order)
        .slice(0, count)
        .map(({ item }) => item),
  };
}
