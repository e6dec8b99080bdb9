import { useState } from "react";
import { useTranslation } from "react-i18next";
import { EmptyState } from "@/components/common/EmptyState";
import { BackHeader } from "@/components/layout/BackHeader";
import { Screen } from "@/components/layout/Screen";
import { SuggestionForm } from "@/components/suggest/SuggestionForm";
import type { StackScreenProps } from "@/navigation/routes";

export function SuggestScreen({ route, navigation }: StackScreenProps<"Suggest">) {
  const { t } = useTranslation();
  const [isSent, setIsSent] = useState(false);
  const finish = () => {
    setIsSent(true);
    navigation.setParams({ name: undefined });
  };
  if (!isSent) return <SuggestionForm searched={route.params?.name ?? ""} onSent={finish} />;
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
