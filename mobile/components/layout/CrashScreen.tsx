import { useTranslation } from "react-i18next";
import { EmptyState } from "@/components/common/EmptyState";
import { Screen } from "./Screen";

export function CrashScreen({ onRetry }: { onRetry: () => void }) {
  const { t } = useTranslation();
  return (
    <Screen>
      <EmptyState
        icon="alert-circle-outline"
        title={t("common.crashTitle")}
        message={t("common.crashBody")}
        action={{ label: t("common.retry"), onPress: onRetry }}
      />
    </Screen>
  );
}
