import { setImmediate as letOthersRun } from "node:timers/promises";
import { NO_COUNTS, type Lesson } from "@pulse/domain/rules/deck-counts";
import { arrangePile, isStale, type Pile } from "@pulse/domain/rules/deck-pile";
import { batched } from "../../infrastructure/batching";
import { perContext, type Context } from "../context";
import { boardName, type Board, type StoredVenue } from "../guide/catalogue";
import { addLesson, readDeckCounts, type DeckCounts } from "./counts";

interface Arrangement {
  pile: Pile;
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

export async function pilesOf(ctx: Context, boards: readonly Board[]): Promise<Pile[]> {
  await catchUp(ctx)(true);
  const memory = memoryOf(ctx);
  const countsOf = (venue: number) => memory.counts.get(venue) ?? NO_COUNTS;
  const piles: Pile[] = [];
  for (const board of boards) {
    const [anyVenue] = board.venues.values();
    if (!anyVenue) continue;
    const last = memory.arrangements.get(boardName(anyVenue));
    const isCurrent = last?.board === board && last.boardVersion === board.version;
    if (isCurrent && !isStale(last.pile, last.answersSince)) {
      piles.push(last.pile);
      continue;
    }
    const pile = arrangePile([...board.venues.values()], countsOf, Math.random);
    const arrangement = { pile, board, boardVersion: board.version, answersSince: 0 };
    memory.arrangements.set(boardName(anyVenue), arrangement);
    piles.push(pile);
    await letOthersRun();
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
