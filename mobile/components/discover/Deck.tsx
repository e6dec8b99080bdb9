import type { Question } from "@pulse/domain/rules/questions";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";
import { useStore } from "zustand";
import { useCity } from "@/components/city/useCity";
import { OfflineState } from "@/components/common/EmptyState";
import { Skeleton } from "@/components/common/Skeleton";
import { useIsLandscape } from "@/components/common/useIsLandscape";
import { useDueDuel } from "@/components/duel/useDueDuel";
import { AreaCard } from "@/components/questions/AreaCard";
import { FavouritesCard } from "@/components/questions/FavouritesCard";
import { useOpenVenue } from "@/components/venue/useOpenVenue";
import type { SwipeKind } from "@/data/deck/deck";
import type { Filter } from "@/data/deck/hands";
import { useUser } from "@/data/hooks";
import { radius } from "@/theme/tokens";
import { CardStack } from "./CardStack";
import { styles } from "./Deck.styles";
import { DeckButtons, UndoButton } from "./DeckButtons";
import { DuelStage } from "./DuelStage";
import { Finished } from "./Finished";
import { SpentNote } from "./SpentNote";
import { StatusLine } from "./StatusLine";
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
      {typeof lack === "object" ? (
        <OfflineState {...lack} onRetry={() => void deck.supply(filter)} />
      ) : (
        <Finished filter={filter} />
      )}
    </ScrollView>
  );
}

/** The question that stands in a card's place. It gives way when the user asks for other cards. */
function useDueQuestion(): Question | null {
  const { questions } = useUser().deck;
  useEffect(() => questions.giveWay, [questions]);
  return useStore(questions.due);
}

interface DeckProps {
  filter: Filter;
  /** Whether the user is typing a favourite, for which the deck gets the whole screen. */
  isTyping: boolean;
  onTyping: (isTyping: boolean) => void;
}

export function Deck({ filter, ...typing }: DeckProps) {
  const city = useCity();
  const isLandscape = useIsLandscape();
  const { cards, lack } = useHand(filter);
  const duel = useDueDuel(filter.city);
  const question = useDueQuestion();
  const swiping = useSwiping(filter);
  const openVenue = useOpenVenue();

  const isSetAside = duel !== null || question !== null;
  const top = isSetAside ? undefined : cards[0];
  const answer = useShownCallback(top && ((kind: SwipeKind) => void swiping.cast(top, kind)));
  const showDetails = useShownCallback(top && (() => openVenue(top)));
  const undo = useShownCallback(question ? undefined : swiping.undo);
  useKeys({
    ArrowLeft: answer && (() => answer("skip")),
    ArrowRight: answer && (() => answer("like")),
    ArrowUp: answer && (() => answer("save")),
    ArrowDown: answer && (() => answer("pass")),
    Backspace: undo,
  });

  // A duel or a question lies over the cards' room and leaves its size alone, so no map is drawn again.
  const hasNoCards = isSetAside || (!top && lack !== "loading");
  return (
    <View style={styles.room}>
      <View style={[styles.deck, isLandscape && styles.sideways]}>
        <View style={styles.stage}>
          {!top && !hasNoCards && <Dealing />}
          <CardStack
            cards={cards}
            isSetAside={isSetAside}
            flights={swiping.flights}
            returning={swiping.returning}
            onSwipe={swiping.cast}
          />
          {top && <SpentNote />}
        </View>
        <DeckButtons
          isHidden={hasNoCards}
          onAnswer={answer}
          onUndo={hasNoCards ? undefined : undo}
          onDetails={showDetails}
        />
        <DuelStage filter={filter} due={duel} onUndo={undo} />
        {hasNoCards && !isSetAside && (
          <View style={styles.cover}>
            <NoCards filter={filter} lack={lack} />
            <UndoButton onPress={undo} />
          </View>
        )}
      </View>
      {!isLandscape && <StatusLine category={filter.category} isHidden={question !== null} />}
      {question && city && (
        <View style={styles.question}>
          {question === "area" ? (
            <AreaCard city={city} />
          ) : (
            <FavouritesCard city={city} {...typing} />
          )}
        </View>
      )}
    </View>
  );
}
