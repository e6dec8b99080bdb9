import type { Suggestion } from "@pulse/domain/schemas/suggestions";
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { useCategoryLook } from "@/components/categories/useCategoryLook";
import { Card } from "@/components/common/Card";
import { Row } from "@/components/common/Row";
import { Tag } from "@/components/common/Tag";
import { useCities } from "@/data/hooks";
import { useMySuggestions } from "@/data/reads/suggestions";

const TONES = { pending: "warning", added: "success", rejected: "neutral" } as const;

function SuggestionRow({ name, city, category, status, venue_id }: Suggestion) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const cityName = useCities()?.cities.find(({ slug }) => slug === city)?.name;
  const look = useCategoryLook(category);
  return (
    <Row
      title={name}
      subtitle={[look.name, cityName].filter(Boolean).join(" · ")}
      trailing={<Tag label={t(`profile.status.${status}`)} tone={TONES[status]} />}
      onPress={venue_id ? () => navigation.navigate("Venue", { id: venue_id }) : undefined}
    />
  );
}

export function MySuggestions() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data, isError, refetch } = useMySuggestions();
  return (
    <Card rows>
      <Row
        icon="add-circle-outline"
        title={t("suggest.title")}
        subtitle={data?.suggestions.length === 0 ? t("profile.noSuggestions") : undefined}
        onPress={() => navigation.navigate("Suggest")}
      />
      {data?.suggestions.map((suggestion) => (
        <SuggestionRow key={suggestion.id} {...suggestion} />
      ))}
      {!data && isError && (
        <Row
          icon="cloud-offline-outline"
          title={t("common.retry")}
          subtitle={t("profile.suggestionsFailed")}
          onPress={() => void refetch()}
        />
      )}
    </Card>
  );
}
