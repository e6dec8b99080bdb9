import { SECOND } from "@pulse/domain/rules/time";
import { startTransition, useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useStore } from "zustand";
import { Icon } from "@/components/common/Icon";
import { Text } from "@/components/common/Text";
import { useIsOnline, useUser } from "@/data/hooks";
import type { Action } from "@/data/user/actions";
import { useLanguage } from "@/i18n";
import { formatNumber } from "@/i18n/format";
import { useStyles } from "./StatusLine.styles";

/** A vote that is sent within this time was never worth a mention. */
const PATIENCE = 3 * SECOND;
const REWARD_SHOWN = 2 * SECOND;

/** A vote that has been undone no longer waits, though both will be sent. */
function countAnswers(actions: Action[]): number {
  const undone = new Set(actions.map((action) => action.type === "undo" && action.undoes));
  return actions.filter(({ type, id }) => (type === "vote" || type === "duel") && !undone.has(id))
    .length;
}

function Waiting() {
  const styles = useStyles();
  const { t } = useTranslation();
  const count = useStore(useUser().outbox.waiting, countAnswers);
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

  if (isOnline && !isBacklog) return null;
  return (
    <View testID="waiting-line" style={styles.part}>
      <Icon
        name={isOnline ? "cloud-upload-outline" : "cloud-offline-outline"}
        size={14}
        tone="muted"
      />
      <Text variant="caption" tone="muted" numberOfLines={1} style={styles.words}>
        {isWaiting ? t("sync.waiting", { count }) : t("sync.offline")}
      </Text>
    </View>
  );
}

function Reward() {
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

  if (!reward) return null;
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

/** The points just earned and the votes not yet sent. It keeps its height, so that nothing jumps. */
export function StatusLine() {
  const styles = useStyles();
  return (
    <View style={styles.line}>
      <Reward />
      <Waiting />
    </View>
  );
}
