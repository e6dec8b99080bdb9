import { useTranslation } from "react-i18next";
import { Text } from "@/components/common/Text";
import { useConnectivity } from "@/services/connectivity";
import { useLists } from "@/stores/lists";

export function UnsentNote() {
  const { t } = useTranslation();
  const isOnline = useConnectivity((state) => state.isOnline);
  const hasUnsent = useLists(({ unsent }) => unsent > 0);
  if (isOnline || !hasUnsent) return null;
  return (
    <Text role="status" variant="caption" tone="warning">
      {t("saved.unsent")}
    </Text>
  );
}
