import type { Venue } from "@pulse/domain/schemas/venues";
import { useState } from "react";
import { useWindowDimensions } from "react-native";
import { useHand } from "@/components/discover/useHand";
import { unanswered, type Filter } from "@/data/deck/hands";
import { useMine, useUser } from "@/data/hooks";
import { holds } from "@/data/user/mine";
import { haptics } from "@/platform/haptics";

const ROWS = { least: 4, most: 7, height: 62 } as const;
/** What the header, the chips, the search and the footer take. */
const FRAME_HEIGHT = 360;

/** About as many as show without scrolling, so that no row is passed unseen. */
function usePageSize(): number {
  const { height, fontScale } = useWindowDimensions();
  const fitting = Math.floor((height - FRAME_HEIGHT) / (ROWS.height * fontScale));
  // Fixed at first, since the keyboard shortens the window.
  return useState(Math.min(ROWS.most, Math.max(ROWS.least, fitting)))[0];
}

/** A page of a hand. Its rows stay in their places, voted on or not, until the user moves on. */
export function usePage(filter: Filter) {
  const user = useUser();
  const { cards, lack } = useHand(filter);
  const size = usePageSize();
  const [shown, setShown] = useState<Venue[]>([]);
  const [previous, setPrevious] = useState<{ rows: Venue[]; passed: Venue[] } | null>(null);
  const rows = [...shown, ...cards.filter((card) => !holds(shown, card))].slice(0, size);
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
