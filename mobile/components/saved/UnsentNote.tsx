import { useTranslation } from "react-i18next";
import { useStore } from "zustand";
import { Text } from "@/components/common/Text";
import { useIsOnline, useUser } from "@/data/hooks";

export function UnsentNote() {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const unsent = useStore(useUser().outbox.waiting).filter((action) => "list" in action);
  // A deleted list's link lives for as long as the deletion waits, whatever it waits for.
  const notes = unsent.flatMap(({ type, list }) =>
    type === "list-delete" && list.share_token ? t("saved.stillLinked", { title: list.title }) : []
  );
  if (!isOnline && unsent.length > 0) notes.unshift(t("saved.unsent"));
  if (notes.length === 0) return null;
  return (
    <Text role="status" variant="caption" tone="warning">
      {notes.join(" ")}
    </Text>
  );
}
