import type { View } from "@pulse/domain/rules/pulse";
import { MIN_VOTERS } from "@pulse/domain/rules/ranking";
import type { Contender } from "@pulse/domain/schemas/top10";
import { useTranslation } from "react-i18next";
import { Card } from "@/components/common/Card";
import { SectionTitle } from "@/components/common/SectionTitle";
import { Text } from "@/components/common/Text";
import { useMine } from "@/data/hooks";
import { Top10Row } from "./Top10Row";
import { useUncountedVotes } from "./useUncountedVotes";

interface ListProps {
  countedAt: string | null;
  view: View;
}

function ContenderRow({ venue, distinct_voters: voters, countedAt, view }: Contender & ListProps) {
  const { t } = useTranslation();
  const ballot = useMine(({ votes }) => votes.ballots[venue.id]);
  // A vote that replaces another adds nobody to the count.
  const isFirstVote = ballot?.actionId && !ballot.beforeSwipe;
  const isWaiting = useUncountedVotes(venue, countedAt) > 0 && isFirstVote;
  return (
    <Top10Row
      testID="contender-row"
      venue={venue}
      view={view}
      figure={
        (isWaiting || !ballot?.vote) && (
          <Text variant="label" tone="primary">
            {t(isWaiting ? "top10.yoursWaiting" : "top10.vote")}
          </Text>
        )
      }
      people={t("top10.voters", { voters, needed: MIN_VOTERS })}
    />
  );
}

/** The venues that lack only voters. Each row opens the venue, where the vote buttons are. */
export function Contenders({
  contenders,
  ...list
}: ListProps & { contenders: readonly Contender[] }) {
  const { t } = useTranslation();
  if (contenders.length === 0) return null;
  const isClose = contenders.some(({ distinct_voters }) => distinct_voters > MIN_VOTERS / 2);
  return (
    <>
      <SectionTitle>{t(isClose ? "top10.almostRanked" : "top10.waitingForVotes")}</SectionTitle>
      <Card rows>
        {contenders.map((contender) => (
          <ContenderRow key={contender.venue.id} {...contender} {...list} />
        ))}
      </Card>
    </>
  );
}
