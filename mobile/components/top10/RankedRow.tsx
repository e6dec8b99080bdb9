import type { View as RankingView } from "@pulse/domain/rules/pulse";
import type { Top10Entry } from "@pulse/domain/schemas/top10";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Icon } from "@/components/common/Icon";
import { Text } from "@/components/common/Text";
import { VenueRow } from "@/components/venue/VenueRow";
import { useMyVote } from "@/data/hooks";
import { useLanguage } from "@/i18n";
import { formatNumber } from "@/i18n/format";
import { MovementMark } from "./MovementMark";
import { useStyles } from "./RankedRow.styles";
import { VoteMark } from "./VoteMark";

export interface EntryProps {
  entry: Top10Entry;
  view: RankingView;
}

export const approvalsOf = ({ likes, saves }: Top10Entry): number => likes + saves;

export function RankedRow({ entry, view }: EntryProps) {
  const styles = useStyles();
  const { t } = useTranslation();
  const language = useLanguage();
  const { rank, venue, movement } = entry;
  const count = approvalsOf(entry);
  const myVote = useMyVote(venue.id);
  return (
    <VenueRow
      testID="top10-row"
      venue={venue}
      view={view}
      withCategory={false}
      leading={
        <Text variant="title" allowFontScaling={false} style={styles.rank}>
          {rank}
        </Text>
      }
      badge={myVote && <VoteMark kind={myVote} />}
      trailing={
        <View style={styles.figures}>
          <View
            accessible
            role="img"
            aria-label={t("top10.approvals", { count })}
            style={styles.figure}
          >
            <Icon name="heart" size={13} tone="success" />
            <Text variant="label" maxFontSizeMultiplier={1.4}>
              {formatNumber(count, language)}
            </Text>
          </View>
          {view === "trend" && <MovementMark movement={movement} />}
        </View>
      }
    />
  );
}
