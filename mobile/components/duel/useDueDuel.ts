import type { DuelOffer } from "@pulse/domain/schemas/duels";
import { useEffect } from "react";
import { useStore } from "zustand";
import { useDevice, useUser } from "@/data/hooks";

/** The duel that waits for an answer in a city. It gives way when the user asks for a category. */
export function useDueDuel(city: string): DuelOffer | null {
  const { duels } = useUser().deck;
  const { preferences } = useDevice();
  useEffect(
    () =>
      preferences.subscribe((now, before) => {
        if (now.categoryByCity !== before.categoryByCity) duels.giveWay();
      }),
    [preferences, duels]
  );
  return useStore(duels.round, ({ due }) => (due?.left.city === city ? due : null));
}
