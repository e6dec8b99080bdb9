import { MIN_VOTERS } from "@pulse/domain/rules/ranking";
import type { Contender } from "@pulse/domain/schemas/top10";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Card } from "@/components/common/Card";
import { SectionTitle } from "@/components/common/SectionTitle";
import { Text } from "@/components/common/Text";
import { detailLine, VenueRow } from "@/components/venue/VenueRow";
import { useMyVote } from "@/data/hooks";
import { useStyles } from "./Contenders.styles";
import { useUncountedVotes } from "./useUncountedVotes";
import { VoteMark } from "./VoteMark";

function ContenderRow(props: Contender & { countedAt: string | null }) {
  const { venue, distinct_voters: voters, countedAt } = props;
  const styles = useStyles();
  const { t } = useTranslation();
  const myVote = useMyVote(venue.id);
  const isWaiting = useUncountedVotes([venue.id], countedAt) > 0;
  return (
    <VenueRow
      testID="contender-row"
      venue={venue}
      subtitle={detailLine(
        t("top10.voters", { voters, needed: MIN_VOTERS }),
        isWaiting ? t("top10.yoursWaiting") : venue.district
      )}
      badge={myVote && <VoteMark kind={myVote} />}
      trailing={
        myVote ? null : (
          <View style={styles.invitation}>
            <Text variant="label">{t("top10.vote")}</Text>
          </View>
        )
      }
    />
  );
}

/** The venues that lack only voters. Each row opens the venue, where the vote buttons are. */
export function Contenders({
  contenders,
  countedAt,
}: {
  contenders: readonly Contender[];
  countedAt: string | null;
}) {
  const styles = useStyles();
  const { t } = useTranslation();
  if (contenders.length === 0) return null;
  const isClose = contenders.some(({ distinct_voters }) => distinct_voters > MIN_VOTERS / 2);
  return (
    <>
      <SectionTitle>{t(isClose ? "top10.almostRanked" : "top10.waitingForVotes")}</SectionTitle>
      <Card rows style={styles.card}>
        {contenders.map((contender) => (
          <ContenderRow key={contender.venue.id} {...contender} countedAt={countedAt} />
        ))}
      </Card>
    </>
  );
}
