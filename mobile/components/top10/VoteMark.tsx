import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Icon } from "@/components/common/Icon";
import { useIsSaved, useMyOpinion } from "@/data/hooks";

const LOOKS = {
  like: { name: "heart", tone: "success" },
  save: { name: "bookmark", tone: "primary" },
  skip: { name: "close", tone: "muted" },
} as const;

/** The user's own like or skip, or else their bookmark. */
export function VoteMark({ venueId, color }: { venueId: string; color?: string }) {
  const { t } = useTranslation();
  const isSaved = useIsSaved(venueId);
  const kind = useMyOpinion(venueId) ?? (isSaved && "save");
  if (!kind) return null;
  return (
    <View accessible role="img" aria-label={t(`venue.myVote.${kind}`)}>
      <Icon {...LOOKS[kind]} color={color} size={14} />
    </View>
  );
}
