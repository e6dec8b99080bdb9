import { RECOMPUTE_INTERVAL, VIEWS } from "@pulse/domain/rules/pulse";
import { MINUTE } from "@pulse/domain/rules/time";
import { Standing } from "@pulse/domain/rules/weight";
import type { Venue, VenueDetail } from "@pulse/domain/schemas/venues";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Tag } from "@/components/common/Tag";
import { Text } from "@/components/common/Text";
import { useUncountedVotes } from "@/components/top10/useUncountedVotes";
import { useIsSaved, useMine, useMyOpinion } from "@/data/hooks";
import { styles } from "./VenueDetails.styles";
import { VoteButtons } from "./VoteButtons";

interface VenueStandingProps {
  venue: Venue;
  /** Missing until the server has answered. */
  detail: VenueDetail | null | undefined;
}

function useVoteWords({ venue, detail }: VenueStandingProps): string {
  const { t } = useTranslation();
  const vote = useMine(({ votes }) => votes.ballots[venue.id]?.vote);
  const opinion = useMyOpinion(venue.id);
  const isSaved = useIsSaved(venue.id);
  const isUncounted = useUncountedVotes(venue, detail?.computed_at ?? null) > 0;
  if (!vote) return "";
  const cast = [opinion, isSaved && "save"]
    .flatMap((kind) => (kind ? t(`venue.myVote.${kind}`) : []))
    .join(" ");
  if (vote.standing === Standing.void) return `${cast} ${t("venue.neverCounts")}`;
  const minutes = RECOMPUTE_INTERVAL / MINUTE;
  return detail && isUncounted ? `${cast} ${t("venue.countsLater", { minutes })}` : cast;
}

/** A venue's ranks beside the user's own vote. */
export function VenueStanding(props: VenueStandingProps) {
  const { venue } = props;
  const { t } = useTranslation();
  const voteWords = useVoteWords(props);
  const ranks = VIEWS.filter((view) => venue.ranks[view] !== null).map((view) =>
    t("common.rankInView", { rank: venue.ranks[view], view: t(`common.view.${view}`) })
  );
  return (
    <View>
      <View style={styles.standing}>
        <View testID="venue-ranks" style={[styles.tags, styles.fill]}>
          {ranks.map((rank) => (
            <View key={rank} style={styles.rank}>
              <Tag tone="primary" label={rank} />
            </View>
          ))}
          {ranks.length === 0 && (
            <Text variant="label" tone="muted">
              {t("venue.unranked")}
            </Text>
          )}
        </View>
        <VoteButtons venue={venue} />
      </View>
      <View aria-live="polite">
        {voteWords ? (
          <Text variant="caption" tone="muted" style={styles.voteWords}>
            {voteWords}
          </Text>
        ) : null}
      </View>
    </View>
  );
}
