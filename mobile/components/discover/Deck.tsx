import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";
import { OfflineState } from "@/components/common/EmptyState";
import { Skeleton } from "@/components/common/Skeleton";
import { useDueDuel } from "@/components/duel/useDueDuel";
import { useOpenVenue } from "@/components/venue/useOpenVenue";
import type { SwipeKind } from "@/data/deck/deck";
import type { Filter } from "@/data/deck/hands";
import { useUser } from "@/data/hooks";
import { radius } from "@/theme/tokens";
import { CardStack } from "./CardStack";
import { styles } from "./Deck.styles";
import { DeckButtons, UndoButton } from "./DeckButtons";
import { DeckNotes } from "./DeckNotes";
import { DuelStage } from "./DuelStage";
import { Finished } from "./Finished";
import { useHand, type HandView } from "./useHand";
import { useKeys } from "./useKeys";
import { useShownCallback } from "./useShownCallback";
import { useSwiping } from "./useSwiping";

function Dealing() {
  const { t } = useTranslation();
  return (
    <View accessible role="progressbar" aria-label={t("common.loading")} style={styles.fill}>
      <Skeleton rounding={radius.card} style={styles.fill} />
    </View>
  );
}

function NoCards({ filter, lack }: { filter: Filter; lack: HandView["lack"] }) {
  const { deck } = useUser();
  return (
    <ScrollView contentContainerStyle={styles.fill}>
      {lack === "offline" ? (
        <OfflineState onRetry={() => void deck.prepare(filter)} />
      ) : (
        <Finished filter={filter} />
      )}
    </ScrollView>
  );
}

export function Deck({ filter }: { filter: Filter }) {
  const { cards, lack } = useHand(filter);
  const duel = useDueDuel(filter.city);
  const swiping = useSwiping(filter);
  const openVenue = useOpenVenue();

  const top = duel ? undefined : cards[0];
  const answer = useShownCallback(top && ((kind: SwipeKind) => void swiping.cast(top, kind)));
  const showDetails = useShownCallback(top && (() => openVenue(top)));
  const undo = useShownCallback(swiping.undo);
  useKeys({
    ArrowLeft: answer && (() => answer("skip")),
    ArrowRight: answer && (() => answer("like")),
    ArrowUp: answer && (() => answer("save")),
    ArrowDown: answer && (() => answer("pass")),
    Backspace: undo,
  });

  // A duel lies over the cards' room and leaves its size alone, so that no map is drawn again.
  const hasNoCards = duel !== null || (!top && lack !== "loading");
  return (
    <View style={styles.deck}>
      <View style={styles.stage}>
        {!top && !hasNoCards && <Dealing />}
        <CardStack
          cards={cards}
          isSetAside={duel !== null}
          flights={swiping.flights}
          returning={swiping.returning}
          onSwipe={swiping.cast}
        />
        {top && <DeckNotes filter={filter} />}
      </View>
      <DeckButtons
        isHidden={hasNoCards}
        onAnswer={answer}
        onUndo={hasNoCards ? undefined : undo}
        onDetails={showDetails}
      />
      <DuelStage filter={filter} due={duel} onUndo={undo} />
      {hasNoCards && !duel && (
        <View style={styles.cover}>
          <NoCards filter={filter} lack={lack} />
          <UndoButton onPress={undo} />
        </View>
      )}
    </View>
  );
}
