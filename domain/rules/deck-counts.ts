/** How a card reached a user. It is stored with the deal, and then with the vote or the pass. */
export const Dealt = { never: 0, withoutArea: 1, insideArea: 2, outsideArea: 3 } as const;
export type Dealt = (typeof Dealt)[keyof typeof Dealt];

/** A user's first answer to a venue, if it may teach the deck. */
export interface Lesson {
  dealt: Dealt;
  answer: "like" | "skip" | "save" | "pass";
}
