import type { Venue } from "@pulse/domain/schemas/venues";
import { useState } from "react";
import { useHand } from "@/components/discover/useHand";
import { unanswered, type Filter } from "@/data/deck/hands";
import { useMine, useUser } from "@/data/hooks";
import { holds } from "@/data/user/mine";
import { haptics } from "@/platform/haptics";

/** What most phones show without scrolling, so that no row is passed unseen. */
const ROWS_PER_PAGE = 7;

/** A page of a hand. Its rows stay in their places, voted on or not, until the user moves on. */
export function usePage(filter: Filter) {
  const user = useUser();
  const { cards, lack } = useHand(filter);
  const [shown, setShown] = useState<Venue[]>([]);
  const [previous, setPrevious] = useState<{ rows: Venue[]; passed: Venue[] } | null>(null);
  const rows = [...shown, ...cards.filter((card) => !holds(shown, card))].slice(0, ROWS_PER_PAGE);
  if (rows.length > shown.length) setShown(rows);
  const rest = useMine((mine) => unanswered(rows, mine));

  async function passRest(): Promise<void> {
    if (rest.length > 0 && !(await user.pass(rest))) return;
    haptics.tap();
    setPrevious({ rows, passed: rest });
    setShown([]);
    void user.deck.refill(filter);
  }

  async function undo({ rows: earlier, passed }: NonNullable<typeof previous>): Promise<void> {
    setPrevious(null);
    await Promise.all(passed.map((venue) => user.act(() => ({ type: "unpass", venue }))));
    setShown(earlier);
  }

  return { rows, rest, lack, passRest, undo: previous ? () => void undo(previous) : undefined };
}
