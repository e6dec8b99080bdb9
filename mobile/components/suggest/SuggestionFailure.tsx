import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import type { Failure } from "@/api/result";
import { FailureNote } from "@/components/account/FailureNote";
import { Card } from "@/components/common/Card";
import { Row } from "@/components/common/Row";

export function SuggestionFailure({ failure }: { failure: Failure }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const refusal = failure.kind === "refused" ? failure.refusal : null;
  const listedId = refusal?.venue_id;
  if (listedId) {
    return (
      <View role="alert">
        <Card rows>
          <Row
            icon="checkmark-circle-outline"
            tone="primary"
            title={t("suggest.alreadyListed")}
            subtitle={t("suggest.openVenue")}
            onPress={() => navigation.navigate("Venue", { id: listedId })}
          />
        </Card>
      </View>
    );
  }
  return <FailureNote failure={failure} />;
}
