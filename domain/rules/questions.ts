/** The cards that ask what a user knows: "Where do you go out?" and "Name a place you love". */
export type Question = "area" | "favourites";

export const FAVOURITES_WANTED = 3;
export const CARDS_BETWEEN_QUESTIONS = 3;
const PASSES_BEFORE: Record<Question, number> = { area: 2, favourites: 5 };
const ASK_AGAIN = { passesInARow: 15, untilPutOff: 2 };

/** One user's cards and questions in one city. */
export interface QuestionHistory {
  passes: number;
  passesInARow: number;
  hasDuelled: boolean;
  cardsSinceQuestion: number;
  isAreaSettled: boolean;
  /** The calendar day on which favourites were last asked for. */
  favouritesAskedOn: number | null;
  /** How many times running that got "Not now". */
  favouritesPutOff: number;
}

export const NO_HISTORY: QuestionHistory = {
  passes: 0,
  passesInARow: 0,
  hasDuelled: false,
  cardsSinceQuestion: CARDS_BETWEEN_QUESTIONS,
  isAreaSettled: false,
  favouritesAskedOn: null,
  favouritesPutOff: 0,
};

export function afterCard(history: QuestionHistory, isPass: boolean): QuestionHistory {
  return {
    ...history,
    passes: history.passes + Number(isPass),
    passesInARow: isPass ? history.passesInARow + 1 : 0,
    cardsSinceQuestion: history.cardsSinceQuestion + 1,
  };
}

export function afterUndo(history: QuestionHistory, wasPass: boolean): QuestionHistory {
  return {
    ...history,
    passes: history.passes - Number(wasPass),
    passesInARow: Math.max(0, history.passesInARow - 1),
    cardsSinceQuestion: history.cardsSinceQuestion - 1,
  };
}

export const afterAsking = (history: QuestionHistory): QuestionHistory => ({
  ...history,
  cardsSinceQuestion: 0,
});

export function afterClosing(
  history: QuestionHistory,
  question: Question,
  { isPutOff, today }: { isPutOff: boolean; today: number }
): QuestionHistory {
  if (question === "area") return { ...history, isAreaSettled: true };
  return {
    ...history,
    passesInARow: 0,
    favouritesAskedOn: today,
    favouritesPutOff: isPutOff ? history.favouritesPutOff + 1 : 0,
  };
}

/** The question that takes the next card's place, unless a duel does. */
export function dueQuestion(
  history: QuestionHistory,
  { districts, today }: { districts: number; today: number }
): Question | null {
  if (history.cardsSinceQuestion < CARDS_BETWEEN_QUESTIONS) return null;
  const isTimeFor = (question: Question): boolean =>
    history.hasDuelled || history.passes >= PASSES_BEFORE[question];
  if (!history.isAreaSettled && districts > 1 && isTimeFor("area")) return "area";
  if (history.favouritesAskedOn === null) return isTimeFor("favourites") ? "favourites" : null;
  const returns =
    history.passesInARow >= ASK_AGAIN.passesInARow &&
    history.favouritesAskedOn !== today &&
    history.favouritesPutOff < ASK_AGAIN.untilPutOff;
  return returns ? "favourites" : null;
}
