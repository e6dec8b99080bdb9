import { useDeferredValue } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button } from "@/components/common/Button";
import { IconButton } from "@/components/common/IconButton";
import { Text } from "@/components/common/Text";
import { useIsLandscape } from "@/components/common/useIsLandscape";
import { useIsNarrowScreen } from "@/components/common/useIsNarrowScreen";
import type { SwipeKind } from "@/data/deck/deck";
import { styles } from "./DeckButtons.styles";
import { useIsCompact } from "./useIsCompact";

const VOTES = [
  { kind: "skip", icon: "close", tone: "danger", variant: "outline" },
  { kind: "save", icon: "bookmark", tone: "primary", variant: "outline" },
  { kind: "like", icon: "heart", tone: "success", variant: "filled" },
] as const;

interface DeckButtonsProps {
  /** A button without its handler is disabled. */
  onAnswer?: (kind: SwipeKind) => void;
  onUndo?: () => void;
  onDetails?: () => void;
  /** Hidden, they keep their room. */
  isHidden: boolean;
}

export function UndoButton({ onPress }: { onPress?: () => void }) {
  const { t } = useTranslation();
  const label = t("discover.undo");
  return (
    <IconButton icon="arrow-undo-outline" label={label} disabled={!onPress} onPress={onPress} />
  );
}

export function DeckButtons({ isHidden, ...props }: DeckButtonsProps) {
  // A duel is the dearest frame of a swipe, so the hidden buttons are disabled in the next one.
  const onAnswer = useDeferredValue(props.onAnswer);
  const onUndo = useDeferredValue(props.onUndo);
  const onDetails = useDeferredValue(props.onDetails);
  const { t } = useTranslation();
  const isCompact = useIsCompact();
  const isLandscape = useIsLandscape();
  const isNarrow = useIsNarrowScreen() || isLandscape;
  const size = isCompact || isNarrow ? 48 : 60;
  return (
    <View
      aria-hidden={isHidden}
      style={[
        styles.buttons,
        isCompact && styles.tight,
        isLandscape && styles.beside,
        isHidden && styles.hidden,
      ]}
    >
      <View style={styles.row}>
        <View style={[styles.side, { height: size }]}>
          <UndoButton onPress={onUndo} />
        </View>
        {VOTES.map(({ kind, ...look }) => (
          <View key={kind} style={styles.vote}>
            <IconButton
              {...look}
              size={size}
              label={t(`common.vote.${kind}`)}
              disabled={!onAnswer}
              onPress={() => onAnswer?.(kind)}
            />
            <Text
              aria-hidden
              centered
              variant="label"
              maxFontSizeMultiplier={1.2}
              style={[styles.caption, isNarrow && styles.narrowCaption]}
            >
              {t(`common.voteCaption.${kind}`)}
            </Text>
          </View>
        ))}
        <View style={[styles.side, { height: size }]}>
          <IconButton
            icon="information"
            label={t("discover.details")}
            disabled={!onDetails}
            onPress={onDetails}
          />
        </View>
      </View>
      <Button
        variant="outline"
        icon="arrow-down"
        label={t("common.vote.pass")}
        aria-label={t("common.vote.pass")}
        disabled={!onAnswer}
        onPress={() => onAnswer?.("pass")}
      />
    </View>
  );
}
