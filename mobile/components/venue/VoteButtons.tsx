import type { Venue } from "@pulse/domain/schemas/venues";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { IconButton } from "@/components/common/IconButton";
import { toggleState } from "@/components/common/toggleState";
import { useUnsave } from "@/components/saved/useUnsave";
import { useIsSaved, useMyOpinion, useUser } from "@/data/hooks";
import { haptics } from "@/platform/haptics";
import { styles } from "./VenueDetails.styles";

const BUTTONS = [
  { kind: "skip", icon: "close", tone: "danger" },
  { kind: "save", icon: "bookmark", tone: "primary" },
  { kind: "like", icon: "heart", tone: "success" },
] as const;

export function VoteButtons({ venue }: { venue: Venue }) {
  const { t } = useTranslation();
  const { vote, withdraw } = useUser();
  const opinion = useMyOpinion(venue.id);
  const isSaved = useIsSaved(venue.id);
  const { unsave, question } = useUnsave();
  return (
    <View style={styles.vote}>
      {BUTTONS.map(({ kind, icon, tone }) => {
        const isOn = kind === "save" ? isSaved : kind === opinion;
        const press = () => {
          haptics.tap();
          if (!isOn) void vote(venue, kind);
          else if (kind === "save") unsave(venue);
          else void withdraw(venue);
        };
        return (
          <IconButton
            key={kind}
            label={t(`common.vote.${kind}`)}
            icon={isOn ? icon : `${icon}-outline`}
            variant={isOn ? "filled" : "outline"}
            tone={tone}
            {...toggleState(isOn)}
            onPress={press}
          />
        );
      })}
      {question}
    </View>
  );
}
