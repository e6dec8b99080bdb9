import fc from "fast-check";
import { expect, it } from "vitest";
import {
  afterAsking,
  afterCard,
  afterClosing,
  afterUndo,
  dueQuestion,
  NO_HISTORY,
} from "../rules/questions";

/** Plays passes (p), votes (v), duels (d) and midnights (m), and gives each question with its card. */
function play(steps, { districts = 39, putsOff = () => false } = {}) {
  let history = NO_HISTORY;
  let today = 0;
  let cards = 0;
  const asked = [];
  for (const step of steps) {
    if (step === "m") {
      today++;
      continue;
    }
    cards += Number(step !== "d");
    history = step === "d" ? { ...history, hasDuelled: true } : afterCard(history, step === "p");
    const question = dueQuestion(history, { districts, today });
    if (!question) continue;
    history = afterClosing(afterAsking(history), question, { isPutOff: putsOff(today), today });
    asked.push({ question, cards, today });
  }
  return asked;
}
const story = (...given) => play(...given).map(({ question, cards }) => `${question} ${cards}`);
const passes = (count) => "p".repeat(count);

it("asks for the area after the second pass, and for favourites after the fifth", () => {
  expect(story("pvvvv")).toEqual([]);
  expect(story(passes(10))).toEqual(["area 2", "favourites 5"]);
  expect(story("pvpvpvpvp")).toEqual(["area 3", "favourites 9"]);
});

it("asks someone who never passes after their first duel", () => {
  expect(story("vvvvvvvvdvvvvvvvvd")).toEqual(["area 8", "favourites 11"]);
});

it("asks for no area in a city of one district", () => {
  expect(story(passes(6), { districts: 1 })).toEqual(["favourites 5"]);
});

it("asks for favourites again after 15 passes in a row, on another day", () => {
  const again = (steps) => story(passes(5) + steps, { districts: 1 }).slice(1);
  expect(again(passes(40))).toEqual([]);
  expect(again(`m${passes(14)}v${passes(14)}`)).toEqual([]);
  expect(again(`m${passes(15)}`)).toEqual(["favourites 20"]);
});

it("gives up after Not now twice running, and only then", () => {
  const days = (putsOff) => play(`${passes(20)}m`.repeat(5), { districts: 1, putsOff }).length;
  expect(days(() => true)).toBe(2);
  expect(days((day) => day % 2 === 0)).toBe(5);
});

it("does not count a pass that was undone", () => {
  expect(afterUndo(afterCard(NO_HISTORY, true), true)).toEqual(NO_HISTORY);
});

it("keeps three cards between questions, and repeats none within a day, whatever is swiped", () => {
  const steps = fc.array(fc.constantFrom(..."ppppppppppppvdm"), { maxLength: 300, size: "max" });
  fc.assert(
    fc.property(steps, (swiped) => {
      const asked = play(swiped);
      const gaps = asked.slice(1).map(({ cards }, index) => cards - asked[index].cards);
      expect(gaps.filter((gap) => gap < 3)).toEqual([]);
      const keys = asked.map(({ question, today }) => (question === "area" ? question : today));
      expect(new Set(keys).size).toBe(keys.length);
    }),
    { seed: 5 }
  );
});
