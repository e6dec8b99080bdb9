import type { VoteKind } from "@pulse/domain/rules/votes";
import { useTranslation } from "react-i18next";
import { useWindowDimensions, View } from "react-native";
import { IconButton } from "@/components/common/IconButton";
import { styles } from "./Deck.styles";

const SMALL_PHONE = 360;

interface DeckButtonsProps {
  /** A button without its handler is disabled. */
  onVote?: (kind: VoteKind) => void;
  onUndo?: () => void;
  onDetails?: () => void;
  /** Leaves only Undo. The row keeps its room, so that a hurried tap lands on nothing. */
  undoOnly: boolean;
}

export function DeckButtons({ onVote, onUndo, onDetails, undoOnly }: DeckButtonsProps) {
  const { t } = useTranslation();
  const size = useWindowDimensions().width < SMALL_PHONE ? 52 : 60;
  const voteButton = (kind: VoteKind) => ({
    size,
    label: t(`common.vote.${kind}`),
    disabled: !onVote,
    onPress: () => onVote?.(kind),
  });
  return (
    <View style={[styles.buttons, { minHeight: size }]}>
      <IconButton
        icon="arrow-undo-outline"
        label={t("discover.undo")}
        disabled={!onUndo}
        onPress={onUndo}
      />
      {!undoOnly && (
        <>
          <IconButton icon="close" tone="danger" {...voteButton("skip")} />
          <IconButton icon="bookmark" tone="primary" {...voteButton("save")} />
          <IconButton icon="heart" tone="success" variant="filled" {...voteButton("like")} />
          <IconButton
            icon="information"
            label={t("discover.details")}
            disabled={!onDetails}
            onPress={onDetails}
          />
        </>
      )}
    </View>
  );
}
