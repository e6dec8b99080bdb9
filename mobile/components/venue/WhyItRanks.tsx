import { RECOMPUTE_INTERVAL, TREND, type View as RankingView } from "@pulse/domain/rules/pulse";
import { MIN_VOTERS } from "@pulse/domain/rules/ranking";
import { MINUTE } from "@pulse/domain/rules/time";
import type { ViewPulse } from "@pulse/domain/schemas/venues";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Card } from "@/components/common/Card";
import { ProgressBar } from "@/components/common/ProgressBar";
import { Skeleton } from "@/components/common/Skeleton";
import { Text } from "@/components/common/Text";
import { useLanguage } from "@/i18n";
import { formatSigned } from "@/i18n/format";
import { useTheme } from "@/theme/useTheme";
import { breakdownLines } from "./breakdownLines";
import { detailLine } from "./VenueRow";
import { useStyles } from "./WhyItRanks.styles";

function Breakdown({ pulse }: { pulse: ViewPulse }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { t } = useTranslation();
  const language = useLanguage();
  const { lines, total } = breakdownLines(pulse);
  const longest = Math.max(...lines.map(({ points }) => Math.abs(points))) || 1;
  const duels = { wins: pulse.breakdown.duel_win.count, losses: pulse.breakdown.duel_loss.count };
  return (
    <>
      {lines.map(({ kind, count, points }) => (
        <View key={kind} testID="pulse-line" accessible style={styles.line}>
          <Text variant="caption" tone="muted" style={styles.kind}>
            {t(`venue.lines.${kind}`, { count, ...duels })}
          </Text>
          <View style={styles.fill}>
            <ProgressBar
              fraction={Math.abs(points) / longest}
              color={points < 0 ? colors.dangerText : colors.primaryText}
            />
          </View>
          <Text variant="caption" tone="muted" style={styles.points}>
            {formatSigned(points, language)}
          </Text>
        </View>
      ))}
      <View accessible style={[styles.line, styles.total]}>
        <Text variant="label" style={styles.fill}>
          {detailLine(t("venue.score"), t("top10.people", { count: pulse.distinct_voters }))}
        </Text>
        <Text testID="pulse-score" variant="label" style={styles.points}>
          {formatSigned(total, language)}
        </Text>
      </View>
    </>
  );
}

/** The key of the sentence that says why a venue has no rank. */
function reasonUnranked(pulse: ViewPulse, view: RankingView): string | null {
  if (pulse.distinct_voters === 0) return `venue.noSignals.${view}`;
  if (pulse.distinct_voters < MIN_VOTERS) return "venue.needsPeople";
  return pulse.score <= 0 ? "venue.needsScore" : null;
}

interface WhyItRanksProps {
  view: RankingView;
  /** Missing until the server has answered. */
  pulse: ViewPulse | undefined;
  isRanked: boolean;
  isOffline: boolean;
  hasVoted: boolean;
}

export function WhyItRanks({ view, pulse, isRanked, isOffline, hasVoted }: WhyItRanksProps) {
  const styles = useStyles();
  const { t } = useTranslation();
  // "No votes yet" would be wrong to someone whose vote only waits for the next count.
  const isFirstVoter = hasVoted && pulse?.distinct_voters === 0 && view === "all_time";
  const reason = pulse ? reasonUnranked(pulse, view) : isOffline && "venue.needsConnection";
  const notes = [!isFirstVoter && reason, pulse && hasVoted && "venue.countsLater"];
  const figures = {
    voters: pulse?.distinct_voters,
    needed: MIN_VOTERS,
    days: TREND.windowDays,
    minutes: RECOMPUTE_INTERVAL / MINUTE,
  };
  return (
    <Card>
      <View style={styles.line}>
        <Text variant="strong" role="heading" aria-level={2} style={styles.fill}>
          {t(isRanked ? "venue.whyItRanks" : "venue.whyUnranked")}
        </Text>
        <Text variant="caption" tone="muted">
          {t(`common.view.${view}`)}
        </Text>
      </View>
      {!pulse && !isOffline && <Skeleton height={isRanked ? 120 : 18} />}
      {pulse && pulse.distinct_voters > 0 && <Breakdown pulse={pulse} />}
      {notes.map(
        (note) =>
          note && (
            <Text key={note} variant="caption" tone="muted">
              {t(note, figures)}
            </Text>
          )
      )}
    </Card>
  );
}
