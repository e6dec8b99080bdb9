import { useTranslation } from "react-i18next";
import { VoteRow } from "@/components/browse/VoteRow";
import { Text } from "@/components/common/Text";
import { useMyOpinion } from "@/data/hooks";
import type { PickedVenue } from "@/data/reads/picks";

export function PickRow({ venue, duelsWon }: PickedVenue) {
  const { t } = useTranslation();
  const opinion = useMyOpinion(venue.id);
  const standing =
    opinion === "like"
      ? duelsWon > 0 && t("picks.duelsWon", { count: duelsWon })
      : t(opinion ? "common.voteCaption.skip" : "picks.withdrawn");
  const note = standing ? (
    <Text variant="caption" tone="muted">
      {standing}
    </Text>
  ) : null;
  return <VoteRow venue={venue} note={note} />;
}
