import { NO_COUNTS, type UserAnswer } from "@pulse/domain/rules/deck-counts";
import { arrangePile, isStale, type Pile } from "@pulse/domain/rules/deck-pile";
import { batched } from "../../infrastructure/batching";
import { mapInTurns } from "../../infrastructure/turns";
import { perContext, type Context } from "../context";
import { boardName, type Board, type StoredVenue } from "../guide/catalogue";
import type { Guide } from "../guide/guide";
import { addAnswer, readDeckCounts, type DeckCounts } from "./counts";

interface Arrangement {
  pile: Pile;
  guide: Guide;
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

function pileOf(ctx: Context, guide: Guide, board: Board): Pile {
  const { counts, arrangements } = memoryOf(ctx);
  const [anyVenue] = board.venues.values();
  const name = boardName(anyVenue!);
  const last = arrangements.get(name);
  const isCurrent = last?.guide === guide && last.boardVersion === board.version;
  if (isCurrent && !isStale(board.venues.size, last.answersSince)) return last.pile;

  const pile = arrangePile([...board.venues.values()], {
    countsOf: (venue) => counts.get(venue) ?? NO_COUNTS,
    votersOf: (venue) => guide.scores.all_time.get(venue)?.distinct_voters ?? 0,
    ranked: guide.ranking(board, "all_time").size,
  });
  arrangements.set(name, { pile, guide, boardVersion: board.version, answersSince: 0 });
  return pile;
}

export async function pilesOf(ctx: Context, guide: Guide, boards: Board[]): Promise<Pile[]> {
  await catchUp(ctx)(true);
  const filled = boards.filter((board) => board.venues.size > 0);
  return mapInTurns(filled, (board) => pileOf(ctx, guide, board));
}

/** For a user's first answer to a venue, if it weighs something, once it is stored. */
export function teachDeck(ctx: Context, venue: StoredVenue, answer: UserAnswer): void {
  const { counts, arrangements } = memoryOf(ctx);
  addAnswer(counts, venue.key, answer);
  const arrangement = arrangements.get(boardName(venue));
  if (arrangement) arrangement.answersSince++;
}
