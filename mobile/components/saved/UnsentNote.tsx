import { useTranslation } from "react-i18next";
import { useStore } from "zustand";
import { Text } from "@/components/common/Text";
import { useIsOnline, useUser } from "@/data/hooks";

export function UnsentNote() {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const unsent = useStore(useUser().outbox.waiting).filter((action) => "list" in action);
  if (isOnline || unsent.length === 0) return null;
  const stillLinked = unsent.flatMap((one) =>
    one.type === "whole-list" && one.deleted && one.list.share_token ? one.list.title : []
  );
  return (
    <Text role="status" variant="caption" tone="warning">
      {[t("saved.unsent"), ...stillLinked.map((title) => t("saved.stillLinked", { title }))].join(
        " "
      )}
    </Text>
  );
}
