import { TREND, VIEWS, type View as RankingView } from "@pulse/domain/rules/pulse";
import { headlineRank, MIN_VOTERS } from "@pulse/domain/rules/ranking";
import type { Venue, VenueDetail, ViewPulse } from "@pulse/domain/schemas/venues";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Card } from "@/components/common/Card";
import { ProgressBar } from "@/components/common/ProgressBar";
import { SegmentedControl } from "@/components/common/SegmentedControl";
import { Skeleton } from "@/components/common/Skeleton";
import { Text } from "@/components/common/Text";
import { useMyVote } from "@/data/hooks";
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
          {detailLine(t("venue.score"), t("venue.people", { count: pulse.distinct_voters }))}
        </Text>
        <Text testID="pulse-score" variant="label" style={styles.points}>
          {formatSigned(total, language)}
        </Text>
      </View>
    </>
  );
}

/** The keys of the sentences under the breakdown: why there is no rank, and how votes are weighed. */
function notesOn(pulse: ViewPulse, view: RankingView, hasVoted: boolean): string[] {
  if (pulse.distinct_voters === 0)
    return [`venue.noSignals.${view}`, ...(hasVoted ? [] : ["venue.beFirst"])];
  const weighing = ["venue.weight", `venue.age.${view}`];
  if (pulse.distinct_voters < MIN_VOTERS) return ["venue.needsPeople", ...weighing];
  return pulse.score <= 0 ? ["venue.needsScore", ...weighing] : weighing;
}

interface WhyItRanksProps {
  venue: Venue;
  /** Missing until the server has answered. */
  pulses: VenueDetail["pulse"] | undefined;
  isOffline: boolean;
  /** The ranking that the user came from. */
  openedFrom?: RankingView;
}

export function WhyItRanks({ venue, pulses, isOffline, openedFrom }: WhyItRanksProps) {
  const { t } = useTranslation();
  const hasVoted = useMyVote(venue.id) !== null;
  const [chosenView, setView] = useState(openedFrom);
  const view = chosenView ?? headlineRank(venue.ranks)?.view ?? "all_time";
  const [rank, pulse] = [venue.ranks[view], pulses?.[view]];
  const notes = pulse ? notesOn(pulse, view, hasVoted) : ["venue.needsConnection"];
  const figures = {
    voters: pulse?.distinct_voters,
    needed: MIN_VOTERS,
    days: TREND.windowDays,
    halfLife: TREND.halfLifeDays,
  };
  return (
    <Card>
      <Text variant="strong" role="heading" aria-level={2}>
        {rank === null ? t("venue.whyUnranked") : t("venue.whyItRanks", { rank })}
      </Text>
      <SegmentedControl
        label={t("venue.rankings")}
        options={VIEWS.map((value) => ({ value, label: t(`common.view.${value}`) }))}
        value={view}
        onChange={setView}
      />
      {pulse && pulse.distinct_voters > 0 && <Breakdown pulse={pulse} />}
      {pulse || isOffline ? (
        <Text variant="caption" tone="muted">
          {notes.map((note) => t(note, figures)).join(" ")}
        </Text>
      ) : (
        <Skeleton height={rank === null ? 18 : 120} />
      )}
    </Card>
  );
}
