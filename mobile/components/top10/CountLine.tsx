import { RECOMPUTE_INTERVAL } from "@pulse/domain/rules/pulse";
import type { Top10Answer } from "@pulse/domain/schemas/top10";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Text } from "@/components/common/Text";
import type { Read } from "@/data/reads/useRead";
import { useLanguage } from "@/i18n";
import { formatMoment } from "@/i18n/format";
import { useUncountedVotes } from "./useUncountedVotes";

interface CountLineProps {
  list: Read<Top10Answer>;
  city: string;
  category: string;
}

/** When a list was counted, when it next is, and whether the user's votes are in it yet. */
export function CountLine({ list, city, category }: CountLineProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  const { computed_at = null } = list.data ?? {};
  const count = useUncountedVotes({ city, category }, computed_at);
  const nextAt = Date.parse(computed_at ?? "") + RECOMPUTE_INTERVAL;
  const counted = computed_at
    ? t(nextAt > list.dataUpdatedAt ? "top10.counted" : "top10.countedNextSoon", {
        time: formatMoment(computed_at, language),
        next: formatMoment(nextAt, language),
      })
    : t("top10.notCounted");
  return (
    <View>
      {!list.isError && (
        <Text testID="top10-counted" variant="caption" tone="muted" centered>
          {counted}
        </Text>
      )}
      {count > 0 && (
        <Text variant="caption" tone="primary" centered>
          {t("top10.votesWaiting", { count })}
        </Text>
      )}
    </View>
  );
}
