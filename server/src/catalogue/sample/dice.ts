import { seeded } from "@pulse/domain/rules/random";

export interface Dice {
  /** In [0, 1). */
  roll(): number;
  /** Around 0, with a standard deviation of 1. */
  spread(): number;
  pick<T>(items: readonly T[]): T;
  draw<T>(items: readonly T[], count: number): T[];
}

export function seededDice(seed: number): Dice {
  const roll = seeded(seed);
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
