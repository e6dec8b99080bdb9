import type { Venue } from "@pulse/domain/schemas/venues";
import { useTranslation } from "react-i18next";
import { IconButton } from "@/components/common/IconButton";
import { toggleState } from "@/components/common/toggleState";
import { useMyOpinion, useUser } from "@/data/hooks";
import { haptics } from "@/platform/haptics";

export const OPINIONS = [
  { kind: "skip", icon: "close", tone: "danger" },
  { kind: "like", icon: "heart", tone: "success" },
] as const;

/** Skip and like, for a row's `actions`. The button that is on takes its vote back. */
export function OpinionButtons({ venue }: { venue: Venue }) {
  const { t } = useTranslation();
  const { vote, withdraw } = useUser();
  const opinion = useMyOpinion(venue.id);
  return OPINIONS.map(({ kind, icon, tone }) => {
    const isOn = kind === opinion;
    return (
      <IconButton
        key={kind}
        label={`${t(`common.voteCaption.${kind}`)}: ${venue.name}`}
        icon={isOn ? icon : `${icon}-outline`}
        variant={isOn ? "filled" : "outline"}
        tone={tone}
        {...toggleState(isOn)}
        onPress={() => {
          haptics.tap();
          void (isOn ? withdraw(venue) : vote(venue, kind));
        }}
      />
    );
  });
}
