export const rootOf = (format: number): string => `pulse/v${format}/`;

/** A value of a shape that no longer has types. */
export type Old = Record<string, never>;
export type Write = [key: string, value: unknown];
/** What stands for one value in the next format. `owner` is the part of its key between root and name. */
export type Convert = (owner: string, name: string, old: Old) => Promise<Write[]>;

/** Replaces each object inside a value, however deep. */
export function mendEach(old: object, mend: (value: Old) => object): Old {
  return JSON.parse(JSON.stringify(old), (_, value) => value && mend(value));
}
