import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { AreaPill } from "@/components/city/AreaPill";
import { CityPill } from "@/components/city/CityPill";
import { IconButton } from "@/components/common/IconButton";
import { Text } from "@/components/common/Text";
import { useIsNarrowScreen } from "@/components/common/useIsNarrowScreen";
import { useCities } from "@/data/hooks";
import { styles } from "./Header.styles";

interface TabHeaderProps {
  title: string;
  withSearch?: boolean;
  showCity?: boolean;
  /** The city button also chooses the area. */
  withArea?: boolean;
  /** Icon buttons on the right. */
  actions?: ReactNode;
}

export function TabHeader(props: TabHeaderProps) {
  const { title, withSearch, showCity = true, withArea, actions } = props;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isSample = useCities()?.is_sample;
  const isNarrow = useIsNarrowScreen();
  return (
    <View style={styles.header}>
      <View style={styles.titles}>
        <Text
          variant="heading"
          role="heading"
          numberOfLines={1}
          adjustsFontSizeToFit
          style={isNarrow && styles.narrowTitle}
        >
          {title}
        </Text>
        {isSample && (
          <Text variant="label" tone="warning" style={styles.sample}>
            {t("common.sampleData")}
          </Text>
        )}
      </View>
      {showCity && (withArea ? <AreaPill compact={isNarrow} /> : <CityPill compact={isNarrow} />)}
      {withSearch && (
        <IconButton
          icon="search-outline"
          label={t("common.search")}
          onPress={() => navigation.navigate("Browse", { search: true })}
        />
      )}
      {actions}
    </View>
  );
}
