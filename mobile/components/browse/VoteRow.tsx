import { shortWhereabouts } from "@pulse/domain/rules/whereabouts";
import type { Venue } from "@pulse/domain/schemas/venues";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { CategoryArt } from "@/components/categories/CategoryArt";
import { useCategoryLook } from "@/components/categories/useCategoryLook";
import { IconButton } from "@/components/common/IconButton";
import { Row } from "@/components/common/Row";
import { Text } from "@/components/common/Text";
import { toggleState } from "@/components/common/toggleState";
import { useIsNarrowScreen } from "@/components/common/useIsNarrowScreen";
import { useOpenVenue } from "@/components/venue/useOpenVenue";
import { detailLine } from "@/components/venue/VenueRow";
import { useMyOpinion, useUser } from "@/data/hooks";
import { useLanguage } from "@/i18n";
import { haptics } from "@/platform/haptics";
import { radius } from "@/theme/tokens";

const OPINIONS = [
  { kind: "skip", icon: "close", tone: "danger" },
  { kind: "like", icon: "heart", tone: "success" },
] as const;

interface VoteRowProps {
  venue: Venue;
  /** Stands in for the street and district. */
  place?: string | null;
  /** False where the place must tell a chain's branches apart in little room. */
  withCategory?: boolean;
  /** How many lines the name may take, and the details. */
  lines?: 1 | 2;
  /** A further line. */
  note?: ReactNode;
  onLike?: (venue: Venue) => void;
  /** A tap anywhere on the row likes the venue, where it would open it. */
  likesOnPress?: boolean;
}

/** A venue with skip and like. The button that is lit takes its vote back. */
export function VoteRow(props: VoteRowProps) {
  const { venue, place, withCategory = true, lines = 2, note, onLike, likesOnPress } = props;
  const { t } = useTranslation();
  const { vote, withdraw } = useUser();
  const openVenue = useOpenVenue();
  const category = useCategoryLook(venue.category);
  const whereabouts = shortWhereabouts(venue, useLanguage());
  const opinion = useMyOpinion(venue.id);
  const isNarrow = useIsNarrowScreen();

  function give(kind: "like" | "skip"): void {
    haptics.tap();
    if (kind !== opinion) void vote(venue, kind);
    if (kind === "like") onLike?.(venue);
  }

  return (
    <Row
      testID="vote-row"
      isDense
      titleLines={lines}
      title={venue.name}
      onPress={() => (likesOnPress ? give("like") : openVenue(venue))}
      leading={
        !isNarrow && (
          <CategoryArt category={category} size={40} style={{ borderRadius: radius.control }} />
        )
      }
      actions={OPINIONS.map(({ kind, icon, tone }) => (
        <IconButton
          key={kind}
          label={`${t(`common.voteCaption.${kind}`)}: ${venue.name}`}
          icon={kind === opinion ? icon : `${icon}-outline`}
          variant={kind === opinion ? "filled" : "outline"}
          tone={tone}
          {...toggleState(kind === opinion)}
          onPress={() => (kind === opinion ? void withdraw(venue) : give(kind))}
        />
      ))}
    >
      <Text variant="caption" tone="muted" numberOfLines={lines}>
        {detailLine(withCategory && category.name, place ?? whereabouts)}
      </Text>
      {note}
    </Row>
  );
}
