import type { VoteKind } from "@pulse/domain/rules/votes";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Icon } from "@/components/common/Icon";
import { useStyles } from "./VoteMark.styles";

const LOOKS = {
  like: { name: "heart", tone: "success" },
  save: { name: "bookmark", tone: "primary" },
  skip: { name: "close", tone: "muted" },
} as const;

/** The user's own vote, on the corner of a row's picture. */
export function VoteMark({ kind }: { kind: VoteKind }) {
  const styles = useStyles();
  const { t } = useTranslation();
  return (
    <View accessible role="img" aria-label={t(`venue.myVote.${kind}`)} style={styles.mark}>
      <Icon {...LOOKS[kind]} size={13} />
    </View>
  );
}
