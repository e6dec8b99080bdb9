import { SECOND } from "@pulse/domain/rules/time";
import { useNavigation } from "@react-navigation/native";
import { startTransition, useEffect, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useStore } from "zustand";
import { Button } from "@/components/common/Button";
import { Icon } from "@/components/common/Icon";
import { Text } from "@/components/common/Text";
import { useIsOnline, useUser } from "@/data/hooks";
import type { Action } from "@/data/user/actions";
import { useLanguage } from "@/i18n";
import { formatNumber } from "@/i18n/format";
import { DuelProgress } from "./DuelProgress";
import { useStyles } from "./StatusLine.styles";

/** A vote that is sent within this time was never worth a mention. */
const PATIENCE = 3 * SECOND;
const REWARD_SHOWN = 2 * SECOND;

/** A vote that has been undone no longer waits, though both will be sent. A pass is no vote. */
function countVotes(actions: Action[]): number {
  const undone = new Set(actions.map((action) => action.type === "undo" && action.undoes));
  const isVote = (one: Action) =>
    one.type === "vote" ? !undone.has(one.id) : one.type === "duel" && one.winnerId !== null;
  return actions.filter(isVote).length;
}

/** Shows its children while there is nothing to say. */
function Waiting({ children }: { children: ReactNode }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const count = useStore(useUser().outbox.waiting, countVotes);
  const isOnline = useIsOnline();
  // Once a queue has been mentioned, it counts down to the end.
  const [isBacklog, setIsBacklog] = useState(false);
  const isWaiting = count > 0;
  if (isBacklog ? !isWaiting : isWaiting && !isOnline) setIsBacklog(isWaiting);

  useEffect(() => {
    if (!isWaiting) return;
    const timer = setTimeout(() => setIsBacklog(true), PATIENCE);
    return () => clearTimeout(timer);
  }, [isWaiting]);

  if (isOnline && !isBacklog) return children;
  return (
    <View testID="waiting-line" style={styles.part}>
      <Icon
        name={isOnline ? "cloud-upload-outline" : "cloud-offline-outline"}
        size={14}
        tone="muted"
      />
      <Text
        variant="caption"
        tone="muted"
        numberOfLines={2}
        maxFontSizeMultiplier={1.2}
        style={styles.words}
      >
        {isWaiting ? t("sync.waiting", { count }) : t("sync.offline")}
      </Text>
    </View>
  );
}

/** Takes the place of its children for a moment. */
function Reward({ children }: { children: ReactNode }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const language = useLanguage();
  const [reward, setReward] = useState<{ points: number; total: number } | null>(null);

  const { mine } = useUser();

  useEffect(
    () =>
      mine.subscribe(({ profile }, { profile: before }) => {
        if (!profile || !before || profile.points === before.points) return;
        const points = profile.points - before.points;
        startTransition(() => setReward(points > 0 ? { points, total: profile.points } : null));
      }),
    [mine]
  );
  useEffect(() => {
    if (!reward) return;
    const timer = setTimeout(() => setReward(null), REWARD_SHOWN);
    return () => clearTimeout(timer);
  }, [reward]);

  if (!reward) return children;
  return (
    <View testID="reward" style={styles.reward}>
      <Text variant="label" tone="success">
        {t("discover.earned", { points: reward.points })}
      </Text>
      <Text variant="caption" tone="muted">
        {t("discover.total", { total: formatNumber(reward.total, language) })}
      </Text>
    </View>
  );
}

/** How the votes are doing, and the way to Places you know. It keeps its height, so nothing jumps. */
export function StatusLine({ category, isHidden }: { category: string | null; isHidden: boolean }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (isHidden) return <View style={styles.line} />;
  return (
    <View style={styles.line}>
      <View style={styles.status}>
        <Waiting>
          <Reward>
            <DuelProgress />
          </Reward>
        </Waiting>
      </View>
      <Button
        variant="ghost"
        size="sm"
        icon="list-outline"
        label={t("known.title")}
        onPress={() => navigation.navigate("PlacesYouKnow", { category: category ?? undefined })}
        style={styles.link}
      />
    </View>
  );
}
