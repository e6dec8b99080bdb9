import type { View as RankingView } from "@pulse/domain/rules/pulse";
import { MIN_VOTERS } from "@pulse/domain/rules/ranking";
import { shortWhereabouts } from "@pulse/domain/rules/whereabouts";
import type { Contender } from "@pulse/domain/schemas/top10";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Card } from "@/components/common/Card";
import { SectionTitle } from "@/components/common/SectionTitle";
import { Text } from "@/components/common/Text";
import { detailLine, VenueRow } from "@/components/venue/VenueRow";
import { useMyVote } from "@/data/hooks";
import { useLanguage } from "@/i18n";
import { useStyles } from "./Contenders.styles";
import { useUncountedVotes } from "./useUncountedVotes";
import { VoteMark } from "./VoteMark";

interface ListProps {
  countedAt: string | null;
  view: RankingView;
}

function ContenderRow({ venue, distinct_voters: voters, countedAt, view }: Contender & ListProps) {
  const styles = useStyles();
  const { t } = useTranslation();
  const whereabouts = shortWhereabouts(venue, useLanguage());
  const myVote = useMyVote(venue.id);
  const isWaiting = useUncountedVotes(venue, countedAt) > 0;
  const progress = detailLine(
    t("top10.voters", { voters, needed: MIN_VOTERS }),
    isWaiting && t("top10.yoursWaiting")
  );
  return (
    <VenueRow
      testID="contender-row"
      venue={venue}
      view={view}
      subtitle={`${whereabouts}\n${progress}`}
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
  ...list
}: ListProps & { contenders: readonly Contender[] }) {
  const styles = useStyles();
  const { t } = useTranslation();
  if (contenders.length === 0) return null;
  const isClose = contenders.some(({ distinct_voters }) => distinct_voters > MIN_VOTERS / 2);
  return (
    <>
      <SectionTitle>{t(isClose ? "top10.almostRanked" : "top10.waitingForVotes")}</SectionTitle>
      <Card rows style={styles.card}>
        {contenders.map((contender) => (
          <ContenderRow key={contender.venue.id} {...contender} {...list} />
        ))}
      </Card>
    </>
  );
}
