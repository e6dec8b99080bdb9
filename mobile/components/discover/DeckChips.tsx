import { memo, useDeferredValue } from "react";
import { CategoryChips } from "@/components/categories/CategoryChips";
import type { Filter } from "@/data/deck/hands";
import { useDevice } from "@/data/hooks";
import { useCardsLeft } from "./useCardsLeft";

const Chips = memo(CategoryChips);

export function DeckChips({ filter }: { filter: Filter }) {
  const { setCategory } = useDevice();
  // The next card comes first; the figures can follow a frame later.
  const counts = useDeferredValue(useCardsLeft(filter.city));
  return (
    <Chips
      withAll
      from="Discover"
      counts={counts}
      selected={filter.category}
      onSelect={(slug) => setCategory(filter.city, slug)}
    />
  );
}
