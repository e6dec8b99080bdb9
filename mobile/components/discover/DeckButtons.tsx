import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button } from "@/components/common/Button";
import { IconButton } from "@/components/common/IconButton";
import { Text } from "@/components/common/Text";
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
  /** Leaves only Undo. Its row stays empty, so that a hurried Like picks no winner. */
  undoOnly: boolean;
}

export function DeckButtons({ onAnswer, onUndo, onDetails, undoOnly }: DeckButtonsProps) {
  const { t } = useTranslation();
  const isCompact = useIsCompact();
  const isNarrow = useIsNarrowScreen();
  const size = isCompact || isNarrow ? 48 : 60;
  return (
    <View style={[styles.buttons, isCompact && styles.tight]}>
      <View style={styles.row}>
        <View style={[styles.side, { height: size }]}>
          <IconButton
            icon="arrow-undo-outline"
            label={t("discover.undo")}
            disabled={!onUndo}
            onPress={onUndo}
          />
        </View>
        {!undoOnly && (
          <>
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
          </>
        )}
      </View>
      {!undoOnly && (
        <Button
          variant="outline"
          icon="arrow-down"
          label={t("common.vote.pass")}
          aria-label={t("common.vote.pass")}
          disabled={!onAnswer}
          onPress={() => onAnswer?.("pass")}
        />
      )}
    </View>
  );
}
