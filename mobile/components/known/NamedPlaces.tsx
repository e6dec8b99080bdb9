import { opinionOf } from "@pulse/domain/rules/votes";
import type { Venue } from "@pulse/domain/schemas/venues";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import Animated, { useReducedMotion } from "react-native-reanimated";
import { Icon } from "@/components/common/Icon";
import { Tappable } from "@/components/common/Tappable";
import { Text } from "@/components/common/Text";
import { useMine, useUser } from "@/data/hooks";
import { pressedLook } from "@/theme/tokens";
import { useStyles } from "./Favourites.styles";

const ARRIVING = {
  animationName: { from: { opacity: 0, transform: [{ scale: 0.7 }] } },
  animationDuration: 180,
  animationTimingFunction: "ease-out",
} as const;

/** Those of the venues that the user likes now. */
export const useStillLiked = (venues: Venue[]): Venue[] =>
  useMine(({ votes: { ballots } }) =>
    venues.filter(({ id }) => ballots[id] && opinionOf(ballots[id])?.kind === "like")
  );

/** The favourites named so far. A tap takes one back, since its row has gone from view. */
export function NamedPlaces({ venues }: { venues: Venue[] }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { withdraw } = useUser();
  const isStill = useReducedMotion();
  if (venues.length === 0) return null;
  return (
    <View style={styles.named}>
      {venues.map((venue) => (
        <Tappable
          key={venue.id}
          testID="named-place"
          role="button"
          aria-label={t("known.takeBack", { name: venue.name })}
          onPress={() => void withdraw(venue)}
          style={({ pressed }) => [styles.target, pressed && pressedLook]}
        >
          <Animated.View style={[styles.chip, !isStill && ARRIVING]}>
            <Icon name="heart" size={14} tone="success" />
            <Text variant="label" tone="success" numberOfLines={1} style={styles.name}>
              {venue.name}
            </Text>
            <Icon name="close" size={14} tone="success" />
          </Animated.View>
        </Tappable>
      ))}
    </View>
  );
}
