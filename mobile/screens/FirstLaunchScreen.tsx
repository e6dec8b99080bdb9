import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useStore } from "zustand";
import { PrivacyLinks } from "@/components/account/PrivacyLinks";
import { CategoryArt } from "@/components/categories/CategoryArt";
import { CityList } from "@/components/city/CityList";
import { OfflineState } from "@/components/common/EmptyState";
import { SectionTitle } from "@/components/common/SectionTitle";
import { SkeletonRows } from "@/components/common/Skeleton";
import { Tag } from "@/components/common/Tag";
import { Text } from "@/components/common/Text";
import { Screen } from "@/components/layout/Screen";
import { useApp, useCities, usePreferences, useSessionStatus } from "@/data/hooks";
import { styles } from "./FirstLaunchScreen.styles";

/** A fan of cards. It is drawn before the server has said anything, so it has colours of its own. */
const FAN = [
  { slug: "kebab", color: "#B92F2A", style: styles.left },
  { slug: "meyhane", color: "#1E5FA8", style: styles.right },
  { slug: "breakfast", color: "#B87D0A", style: null },
];

/** All that shows before the app has both an identity and a city. */
export function FirstLaunchScreen() {
  const { t } = useTranslation();
  const { session } = useApp();
  const failure = useStore(session.state, (state) => state.failure);
  const status = useSessionStatus();
  const isSample = useCities()?.is_sample;
  const hasBeenHere = usePreferences(({ city }) => city !== null);
  // The first cards travel while Discover is being built.
  const dealAhead = (city: string) =>
    void session.state.getState().user?.deck.supply({ city, category: null });

  if (status === "offline") {
    return (
      <Screen>
        <OfflineState failure={failure} onRetry={session.retry} />
      </Screen>
    );
  }
  if (status === "loading" && hasBeenHere) {
    return (
      <Screen contentStyle={styles.waiting}>
        <SkeletonRows />
      </Screen>
    );
  }
  return (
    <Screen>
      <View style={styles.welcome}>
        <View style={styles.fan}>
          {FAN.map(({ style, ...category }) => (
            <CategoryArt
              key={category.slug}
              category={category}
              scale={0.95}
              style={[styles.card, style]}
            />
          ))}
        </View>
        <Text variant="heading" role="heading" centered>
          {t("city.welcome")}
        </Text>
        <Text tone="muted" centered>
          {t("city.pitch")}
        </Text>
        {isSample && <Tag label={t("common.sampleData")} tone="warning" />}
      </View>
      {status !== "loading" && <SectionTitle>{t("city.choose")}</SectionTitle>}
      {status === "loading" ? <SkeletonRows /> : <CityList onChosen={dealAhead} />}
      <PrivacyLinks />
    </Screen>
  );
}
