/** Gives a number in [0, 1), like `Math.random`. Rules take one so that they can be replayed. */
export type Random = () => number;
