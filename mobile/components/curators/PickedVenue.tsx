import { headlineRank, type Ranks } from "@pulse/domain/rules/ranking";
import type { Venue } from "@pulse/domain/schemas/venues";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useCategoryLook } from "@/components/categories/useCategoryLook";
import { Tag } from "@/components/common/Tag";
import { BookmarkButton } from "@/components/saved/BookmarkButton";
import { VenueRow } from "@/components/venue/VenueRow";
import { space } from "@/theme/tokens";

/** As on a card, but a place beyond the Top 10 is shown too. */
function communityRank(ranks: Ranks) {
  const view = ranks.all_time === null ? "trend" : "all_time";
  return headlineRank(ranks) ?? { view, rank: ranks[view] };
}

/** The curator's order is not numbered, so that the only rank in sight is the community's. */
export function PickedVenue({ venue }: { venue: Venue }) {
  const { t } = useTranslation();
  const { rank, view } = communityRank(venue.ranks);
  const { name: category } = useCategoryLook(venue.category);
  const label = t("curators.communityRank", { rank, category, view: t(`common.view.${view}`) });
  return (
    <View testID="picked-venue">
      <VenueRow venue={venue} actions={<BookmarkButton venue={venue} />} />
      <View style={{ flexDirection: "row", paddingHorizontal: space.md, paddingBottom: space.md }}>
        {rank === null ? (
          <Tag label={t("curators.unranked")} />
        ) : (
          <Tag tone="primary" icon="trophy-outline" label={label} />
        )}
      </View>
    </View>
  );
}
