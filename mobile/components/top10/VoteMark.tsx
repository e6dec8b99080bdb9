import type { VoteKind } from "@pulse/domain/rules/votes";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Icon } from "@/components/common/Icon";

const LOOKS = {
  like: { name: "heart", tone: "success" },
  save: { name: "bookmark", tone: "primary" },
  skip: { name: "close-circle-outline", tone: "muted" },
} as const;

/** The user's own vote, on a row. */
export function VoteMark({ kind }: { kind: VoteKind }) {
  const { t } = useTranslation();
  return (
    <View accessible role="img" aria-label={t(`venue.myVote.${kind}`)}>
      <Icon {...LOOKS[kind]} size={17} />
    </View>
  );
}
