import type { DuelOffer } from "@pulse/domain/schemas/duels";
import { useDeferredValue } from "react";
import { View } from "react-native";
import { useStore } from "zustand";
import { useIsLandscape } from "@/components/common/useIsLandscape";
import { DuelCard } from "@/components/duel/DuelCard";
import type { Filter } from "@/data/deck/hands";
import { useUser } from "@/data/hooks";
import { styles } from "./Deck.styles";
import { UndoButton } from "./DeckButtons";

interface DuelStageProps {
  filter: Filter;
  due: DuelOffer | null;
  onUndo?: () => void;
}

/** A duel takes longer to draw than a card, so it is drawn out of sight one vote ahead. */
export function DuelStage({ filter, due, onUndo }: DuelStageProps) {
  const { duels } = useUser().deck;
  const coming = useDeferredValue(useStore(duels.round, () => duels.coming(filter)));
  const isLandscape = useIsLandscape();
  const offer = due ?? coming;
  if (!offer) return null;
  return (
    <View aria-hidden={!due} style={[styles.cover, !due && styles.backstage]}>
      <DuelCard offer={offer} isDue={due !== null} />
      <View style={isLandscape && styles.corner}>
        <UndoButton onPress={onUndo} />
      </View>
    </View>
  );
}
