import { shortWhereabouts } from "@pulse/domain/rules/whereabouts";
import type { Venue } from "@pulse/domain/schemas/venues";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Tag } from "@/components/common/Tag";
import { Tappable } from "@/components/common/Tappable";
import { Text } from "@/components/common/Text";
import { useIsFirstFrame } from "@/components/common/useIsFirstFrame";
import { useIsLandscape } from "@/components/common/useIsLandscape";
import { VenuePicture } from "@/components/venue/VenuePicture";
import { useMyVote } from "@/data/hooks";
import { useLanguage } from "@/i18n";
import { useStyles } from "./DuelSide.styles";

const VOTE_TAGS = {
  like: { icon: "heart", tone: "success" },
  save: { icon: "bookmark", tone: "primary" },
  skip: { icon: "close", tone: "neutral" },
} as const;

interface DuelSideProps {
  venue: Venue;
  onPick: () => void;
  testID: string;
}

/** One side of a duel. It shows no rank, which would answer the question for the user. */
export function DuelSide({ venue, onPick, testID }: DuelSideProps) {
  const styles = useStyles();
  const { t } = useTranslation();
  const isLandscape = useIsLandscape();
  const vote = useMyVote(venue.id);
  const whereabouts = shortWhereabouts(venue, useLanguage());
  // The picture follows a frame later, while the card that is flying off still covers it.
  const isDrawn = !useIsFirstFrame();
  return (
    <Tappable
      testID={testID}
      role="button"
      aria-label={[venue.name, whereabouts].filter(Boolean).join(", ")}
      accessibilityHint={t("duel.pickHint")}
      onPress={onPick}
      style={({ pressed }) => [styles.side, pressed && styles.pressed]}
    >
      {!isLandscape && (
        <View style={styles.picture}>
          {isDrawn && <VenuePicture venue={venue} variant="duel" style={styles.picture} />}
          {vote && (
            <View style={styles.vote}>
              <Tag label={t(`duel.yourVote.${vote}`)} {...VOTE_TAGS[vote]} />
            </View>
          )}
        </View>
      )}
      <View style={[styles.caption, isLandscape && styles.alone]}>
        <Text variant="strong" numberOfLines={2}>
          {venue.name}
        </Text>
        <Text variant="caption" tone="muted" numberOfLines={2}>
          {whereabouts}
        </Text>
      </View>
    </Tappable>
  );
}
