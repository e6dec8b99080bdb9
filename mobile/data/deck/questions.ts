import {
  afterAsking,
  afterClosing,
  dueQuestion,
  NO_HISTORY,
  type Question,
  type QuestionHistory,
} from "@pulse/domain/rules/questions";
import { calendarDay } from "@pulse/domain/rules/time";
import type { DistrictsAnswer } from "@pulse/domain/schemas/districts";
import type { Venue } from "@pulse/domain/schemas/venues";
import { createStore } from "zustand";
import { storedState } from "../storedState";
import type { Core } from "../user/core";

/** When the deck asks its two questions. */
export function createQuestions({ device, copies, folder }: Core, publicPrefix: string) {
  const stored = storedState(folder, "questions", {
    histories: {} as Record<string, QuestionHistory>,
    /** The favourites liked on a card that has not been closed yet. */
    named: [] as Venue[],
  });
  /** Not stored, so that the app never opens on a question. One left open follows the next card. */
  const due = createStore<Question | null>(() => null);

  const historyOf = (city: string) => stored.getState().histories[city] ?? NO_HISTORY;
  const record = (city: string, change: (history: QuestionHistory) => QuestionHistory): void =>
    stored.setState(({ histories }) => ({
      histories: { ...histories, [city]: change(historyOf(city)) },
    }));
  const giveWay = (): void => due.setState(null, true);

  function countDistricts(city: string): number {
    const answer = copies.queries.getQueryData<DistrictsAnswer>([publicPrefix, "districts", city]);
    return answer?.districts.filter(({ venue_count }) => venue_count > 0).length ?? 0;
  }

  return {
    stored,
    due,
    record,
    giveWay,

    askIfDue(city: string): void {
      if (device.preferences.getState().areaByCity[city])
        record(city, (history) => ({ ...history, isAreaSettled: true }));
      const facts = { districts: countDistricts(city), today: calendarDay(device.now()) };
      const question = dueQuestion(historyOf(city), facts);
      if (!question || !device.isOnline.getState()) return;
      record(city, afterAsking);
      due.setState(question, true);
    },

    close(city: string, question: Question, { isPutOff = false } = {}): void {
      const today = calendarDay(device.now());
      record(city, (history) => afterClosing(history, question, { isPutOff, today }));
      if (question === "favourites") stored.setState({ named: [] });
      giveWay();
    },
  };
}
