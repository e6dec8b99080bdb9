import { shortWhereabouts } from "@pulse/domain/rules/whereabouts";
import { useTranslation } from "react-i18next";
import { OpinionButtons } from "@/components/known/OpinionButtons";
import { VenueRow } from "@/components/venue/VenueRow";
import { useMyOpinion } from "@/data/hooks";
import type { PickedVenue } from "@/data/reads/picks";
import { useLanguage } from "@/i18n";

export function PickRow({ venue, duelsWon }: PickedVenue) {
  const { t } = useTranslation();
  const whereabouts = shortWhereabouts(venue, useLanguage());
  const opinion = useMyOpinion(venue.id);
  const standing =
    opinion === "like"
      ? duelsWon > 0 && t("picks.duelsWon", { count: duelsWon })
      : t(opinion ? "common.voteCaption.skip" : "picks.withdrawn");
  return (
    <VenueRow
      testID="pick-row"
      venue={venue}
      subtitle={[whereabouts, standing].filter(Boolean).join("\n")}
      actions={<OpinionButtons venue={venue} />}
    />
  );
}
