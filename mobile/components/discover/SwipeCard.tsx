import type { Venue } from "@pulse/domain/schemas/venues";
import { memo, useEffect } from "react";
import { useTranslation } from "react-i18next";
import { AccessibilityInfo, Platform, type AccessibilityActionEvent } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import Animated from "react-native-reanimated";
import { SWIPE_KINDS, type SwipeKind } from "@/data/deck/deck";
import { usePreferences } from "@/data/hooks";
import { CardFace, useCardWords } from "./CardFace";
import { Stamp } from "./Stamp";
import { useStyles } from "./SwipeCard.styles";
import { SwipeHint } from "./SwipeHint";
import { useCardMotion, type CardMotion } from "./useCardMotion";

interface SwipeCardProps extends Omit<CardMotion, "id" | "onSwipe" | "onTap"> {
  venue: Venue;
  isSetAside?: boolean;
  onSwipe: (venue: Venue, kind: SwipeKind) => Promise<boolean>;
  onOpen: (venue: Venue) => void;
}

/** One venue's card for as long as it lives: it is never reused for another. */
export const SwipeCard = memo(function SwipeCard(props: SwipeCardProps) {
  const { venue, isSetAside, isBehind, lift, leavesAs, returnsFrom, onSwipe, onOpen } = props;
  const styles = useStyles();
  const { t } = useTranslation();
  const hintSeen = usePreferences((preferences) => preferences.hintSeen);
  const words = useCardWords(venue);
  const { gesture, style, x, y } = useCardMotion({
    id: venue.id,
    isBehind,
    lift,
    leavesAs,
    returnsFrom,
    onSwipe: (kind) => onSwipe(venue, kind),
    onTap: () => onOpen(venue),
  });
  const isTop = !isBehind && !leavesAs && !isSetAside;
  const label = [venue.name, words.whereabouts, words.summary, words.rank]
    .filter(Boolean)
    .join(", ");

  useEffect(() => {
    // Elsewhere the stack is a live region.
    if (isTop && Platform.OS === "ios") AccessibilityInfo.announceForAccessibility(label);
  }, [isTop, label]);

  const act = ({ nativeEvent }: AccessibilityActionEvent) => {
    const kind = SWIPE_KINDS.find((name) => name === nativeEvent.actionName);
    if (kind) void onSwipe(venue, kind);
    else onOpen(venue);
  };

  return (
    <GestureDetector gesture={gesture}>
      <Animated.View
        testID={isTop ? "top-card" : undefined}
        accessible={isTop}
        role="group"
        aria-hidden={!isTop}
        aria-label={label}
        accessibilityActions={[
          { name: "activate", label: t("discover.details") },
          ...SWIPE_KINDS.map((name) => ({ name, label: t(`common.voteCaption.${name}`) })),
        ]}
        onAccessibilityAction={act}
        style={[styles.card, !isTop && styles.outOfPlay, isSetAside && styles.setAside, style]}
      >
        <CardFace venue={venue} words={words} isTop={isTop}>
          {isTop && !hintSeen && <SwipeHint />}
          {SWIPE_KINDS.map((kind) => (
            <Stamp key={kind} kind={kind} x={x} y={y} />
          ))}
        </CardFace>
      </Animated.View>
    </GestureDetector>
  );
});
