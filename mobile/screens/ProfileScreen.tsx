import { useFocusEffect } from "@react-navigation/native";
import { useCallback } from "react";
import { useTranslation } from "react-i18next";
import { OfflineState } from "@/components/common/EmptyState";
import { SectionTitle } from "@/components/common/SectionTitle";
import { Screen } from "@/components/layout/Screen";
import { TabHeader } from "@/components/layout/TabHeader";
import { BadgeGrid } from "@/components/profile/BadgeGrid";
import { LevelCard } from "@/components/profile/LevelCard";
import { LinkCard } from "@/components/profile/LinkCard";
import { MySuggestions } from "@/components/profile/MySuggestions";
import { Settings } from "@/components/profile/Settings";
import { MapCredit } from "@/components/venue/MapCredit";
import { useMine, useSessionStatus, useUser } from "@/data/hooks";

export function ProfileScreen() {
  const { t } = useTranslation();
  const profile = useMine((mine) => mine.profile);
  const { refresh } = useUser();
  const hasEnded = useSessionStatus() === "ended";
  // A reviewer may have granted points or a role meanwhile.
  useFocusEffect(useCallback(() => void refresh(), [refresh]));
  return (
    <Screen header={<TabHeader title={t("common.tabs.Profile")} showCity={false} />}>
      {profile ? (
        <>
          <LevelCard points={profile.points} />
          {!hasEnded && <LinkCard profile={profile} />}
          <SectionTitle>{t("profile.badges")}</SectionTitle>
          <BadgeGrid earned={profile.badges} />
          <SectionTitle>{t("profile.suggestions")}</SectionTitle>
          <MySuggestions />
          <Settings isLinked={!profile.is_anonymous} />
          <MapCredit venues={[{ from_osm: true }]} />
        </>
      ) : (
        <OfflineState onRetry={refresh} />
      )}
    </Screen>
  );
}
