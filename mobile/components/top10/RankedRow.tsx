import type { View as RankingView } from "@pulse/domain/rules/pulse";
import type { Top10Entry } from "@pulse/domain/schemas/top10";
import { useTranslation } from "react-i18next";
import { Text } from "@/components/common/Text";
import { detailLine, VenueRow } from "@/components/venue/VenueRow";
import { useMyVote } from "@/data/hooks";
import { MovementMark } from "./MovementMark";
import { styles } from "./RankedRow.styles";
import { VoteMark } from "./VoteMark";

const PODIUM = 3;

export function RankedRow({ entry, view }: { entry: Top10Entry; view: RankingView }) {
  const { t } = useTranslation();
  const { rank, venue, movement, distinct_voters: count } = entry;
  const myVote = useMyVote(venue.id);
  return (
    <VenueRow
      testID="top10-row"
      venue={venue}
      subtitle={detailLine(venue.district, t("top10.people", { count }))}
      leading={
        <Text
          variant="title"
          tone={rank <= PODIUM ? "primary" : "neutral"}
          allowFontScaling={false}
          style={styles.rank}
        >
          {rank}
        </Text>
      }
      badge={myVote && <VoteMark kind={myVote} />}
      trailing={view === "trend" ? <MovementMark movement={movement} /> : null}
    />
  );
}
