import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { EmptyState } from "@/components/common/EmptyState";
import { BackHeader } from "@/components/layout/BackHeader";
import { Screen } from "@/components/layout/Screen";
import { SuggestionForm } from "@/components/suggest/SuggestionForm";

export function SuggestScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isSent, setIsSent] = useState(false);
  if (!isSent) return <SuggestionForm onSent={() => setIsSent(true)} />;
  return (
    <Screen header={<BackHeader title={t("suggest.title")} />}>
      <EmptyState
        icon="checkmark-circle-outline"
        title={t("suggest.thanks")}
        message={t("suggest.followUp")}
        action={{ label: t("common.done"), onPress: () => navigation.goBack() }}
        secondaryAction={{ label: t("suggest.another"), onPress: () => setIsSent(false) }}
      />
    </Screen>
  );
}
