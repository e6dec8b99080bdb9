import { VIEWS, type View as RankingView } from "@pulse/domain/rules/pulse";
import type { Ranks } from "@pulse/domain/rules/ranking";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";
import { Text } from "@/components/common/Text";
import { pressedLook } from "@/theme/tokens";
import { useStyles } from "./RankTiles.styles";

interface RankTilesProps {
  ranks: Ranks;
  /** The view that "Why it ranks" explains. */
  view: RankingView;
  onChange: (view: RankingView) => void;
}

export function RankTiles({ ranks, view: chosen, onChange }: RankTilesProps) {
  const styles = useStyles();
  const { t } = useTranslation();
  return (
    <View role="tablist" aria-label={t("venue.rankings")} style={styles.tiles}>
      {VIEWS.map((view) => (
        <Pressable
          key={view}
          role="tab"
          aria-selected={view === chosen}
          onPress={() => onChange(view)}
          style={({ pressed }) => [
            styles.tile,
            view === chosen && styles.chosen,
            pressed && pressedLook,
          ]}
        >
          {ranks[view] === null ? (
            <Text variant="strong" tone="muted" style={styles.unranked}>
              {t("venue.unranked")}
            </Text>
          ) : (
            <Text variant="title">#{ranks[view]}</Text>
          )}
          <Text variant="caption" tone={view === chosen ? "primary" : "muted"}>
            {t(`common.view.${view}`)}
          </Text>
        </Pressable>
      ))}
    </View>
  );
}
