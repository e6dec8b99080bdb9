import type { View as RankingView } from "@pulse/domain/rules/pulse";
import type { Top10Entry } from "@pulse/domain/schemas/top10";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Text } from "@/components/common/Text";
import { likedText } from "@/components/venue/likedText";
import { useLanguage } from "@/i18n";
import { formatNumber } from "@/i18n/format";
import { MovementMark } from "./MovementMark";
import { Top10Row } from "./Top10Row";
import { useStyles } from "./Top10Row.styles";

export interface EntryProps {
  entry: Top10Entry;
  view: RankingView;
}

/** Why an entry stands where it does. Saves, duels and check-ins alone can rank a venue. */
export function useFigures(entry: Top10Entry): { score: string; people: string } {
  const { t } = useTranslation();
  return {
    score: formatNumber(entry.score, useLanguage(), 1),
    people: likedText(t, entry) ?? t("venue.people", { count: entry.distinct_voters }),
  };
}

export function RankedRow({ entry, view }: EntryProps) {
  const styles = useStyles();
  const { score, people } = useFigures(entry);
  return (
    <Top10Row
      testID="top10-row"
      venue={entry.venue}
      view={view}
      leading={
        <View style={styles.place}>
          <Text variant="title" allowFontScaling={false}>
            {entry.rank}
          </Text>
          {view === "trend" && <MovementMark movement={entry.movement} />}
        </View>
      }
      figure={
        <Text accessible role="img" aria-label={`${score} Pulse`} variant="strong">
          {score}
        </Text>
      }
      people={people}
    />
  );
}
