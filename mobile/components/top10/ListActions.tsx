import type { Top10Answer } from "@pulse/domain/schemas/top10";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button } from "@/components/common/Button";
import { useShareLink } from "@/components/share/useShareLink";
import { useLanguage } from "@/i18n";
import { formatNumber } from "@/i18n/format";
import { space } from "@/theme/tokens";

interface ListActionsProps {
  list: Top10Answer;
  /** Goes with the link. */
  title: string;
  onShowAll?: () => void;
}

export function ListActions({ list, title, onShowAll }: ListActionsProps) {
  const { t } = useTranslation();
  const total = formatNumber(list.venue_count, useLanguage());
  const { share, dialog } = useShareLink();
  return (
    <View style={{ flexDirection: "row", flexWrap: "wrap", gap: space.sm }}>
      {onShowAll && list.venue_count > 1 && (
        <Button
          label={t("top10.all", { total })}
          variant="outline"
          onPress={onShowAll}
          style={{ flexGrow: 3, flexShrink: 1 }}
        />
      )}
      <Button
        label={t("share.action")}
        icon="share-outline"
        variant="outline"
        onPress={() => void share(title, list.url)}
        style={{ flexGrow: 1 }}
      />
      {dialog}
    </View>
  );
}
