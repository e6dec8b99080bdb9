import { setImmediate as letOthersRun } from "node:timers/promises";
import { NO_COUNTS, type Lesson } from "@pulse/domain/rules/deck-counts";
import {
  arrangingPile,
  isStale,
  splittingByCell,
  type Pile,
  type Steps,
} from "@pulse/domain/rules/deck-pile";
import { batched } from "../../infrastructure/batching";
import { perContext, type Context } from "../context";
import { boardName, type Board, type StoredVenue } from "../guide/catalogue";
import { addLesson, readDeckCounts, type DeckCounts } from "./counts";

interface Arrangement {
  pile: Promise<Pile>;
  board: Board;
  boardVersion: number;
  answersSince: number;
}

/** The counts of the last refresh, plus the answers that this server has taken since. */
const memoryOf = perContext(() => ({
  refresh: -1,
  counts: new Map() as DeckCounts,
  /** By board name. */
  arrangements: new Map<string, Arrangement>(),
}));

/** Asks the database, once for all requests that wait, whether the counts were refreshed. */
const catchUp = perContext((ctx) =>
  batched(async (callers: readonly true[]) => {
    const memory = memoryOf(ctx);
    const { number } = await ctx.db.read
      .selectFrom("deck_refreshes")
      .selectAll()
      .executeTakeFirstOrThrow();
    if (number !== memory.refresh) {
      memory.counts = await readDeckCounts(ctx.db.read);
      memory.refresh = number;
      memory.arrangements.clear();
    }
    return [...callers];
  })
);

async function betweenRequests<Result>(steps: Steps<Result>): Promise<Result> {
  for (;;) {
    const step = steps.next();
    await letOthersRun();
    if (step.done) return step.value;
  }
}

async function arrange(board: Board, counts: DeckCounts): Promise<Pile> {
  const countsOf = (venue: number) => counts.get(venue) ?? NO_COUNTS;
  const pile = await betweenRequests(
    arrangingPile([...board.venues.values()], countsOf, Math.random)
  );
  return { ...pile, cells: await betweenRequests(splittingByCell(pile)) };
}

export async function pilesOf(ctx: Context, boards: readonly Board[]): Promise<Pile[]> {
  await catchUp(ctx)(true);
  const memory = memoryOf(ctx);
  const piles: Pile[] = [];
  for (const board of boards) {
    const [anyVenue] = board.venues.values();
    if (!anyVenue) continue;
    let last = memory.arrangements.get(boardName(anyVenue));
    if (
      last?.board !== board ||
      last.boardVersion !== board.version ||
      isStale(board.venues.size, last.answersSince)
    ) {
      const pile = arrange(board, memory.counts);
      last = { pile, board, boardVersion: board.version, answersSince: 0 };
      memory.arrangements.set(boardName(anyVenue), last);
    }
    piles.push(await last.pile);
  }
  return piles;
}

/** For a user's first answer to a venue, if it weighs something, once it is stored. */
export function teachDeck(ctx: Context, venue: StoredVenue, lesson: Lesson): void {
  const { counts, arrangements } = memoryOf(ctx);
  addLesson(counts, venue.key, lesson);
  const arrangement = arrangements.get(boardName(venue));
  if (arrangement) arrangement.answersSince++;
}
