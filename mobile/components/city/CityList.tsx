import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Card } from "@/components/common/Card";
import { Icon } from "@/components/common/Icon";
import { Row } from "@/components/common/Row";
import { SectionTitle } from "@/components/common/SectionTitle";
import { Tag } from "@/components/common/Tag";
import { useCities, useDevice } from "@/data/hooks";
import { styles } from "./CityList.styles";
import { useCity } from "./useCity";

export function CityList({ onChosen }: { onChosen?: (city: string) => void }) {
  const { t } = useTranslation();
  const { preferences } = useDevice();
  const cities = useCities()?.cities ?? [];
  const current = useCity();
  const announced = cities.filter(({ status }) => status === "soon");
  return (
    <>
      <Card rows>
        {cities
          .filter(({ status }) => status === "live")
          .map(({ slug, name, venue_count }) => {
            const isCurrent = slug === current?.slug;
            const mark = venue_count === 0 ? t("categories.noVenues") : undefined;
            const label = isCurrent ? t("city.current", { name }) : name;
            return (
              <Row
                key={slug}
                title={name}
                subtitle={mark}
                label={label}
                icon={isCurrent ? "location" : "location-outline"}
                tone={isCurrent ? "primary" : undefined}
                trailing={isCurrent ? <Icon name="checkmark" tone="primary" /> : undefined}
                onPress={() => {
                  preferences.setState({ city: slug });
                  onChosen?.(slug);
                }}
              />
            );
          })}
      </Card>
      {announced.length > 0 && (
        <>
          <SectionTitle>{t("city.announced")}</SectionTitle>
          <View style={styles.announced}>
            {announced.map(({ slug, name }) => (
              <Tag key={slug} label={name} icon="time-outline" />
            ))}
          </View>
        </>
      )}
    </>
  );
}
