import { notifyManager, type Query } from "@tanstack/react-query";
import { useSyncExternalStore, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useAdmin, type Read } from "@/admin/data/hooks";
import { Button } from "@/components/common/Button";
import { EmptyState } from "@/components/common/EmptyState";
import { SkeletonRows } from "@/components/common/Skeleton";
import { Text } from "@/components/common/Text";
import { failureText } from "@/i18n/failureText";
import { useStyles } from "./parts.styles";

export function Loaded<T>({ read, children }: { read: Read<T>; children: (data: T) => ReactNode }) {
  const { t } = useTranslation();
  const { reload } = useAdmin();
  if (read.data !== undefined) return children(read.data);
  if (!read.error) return <SkeletonRows />;
  return (
    <EmptyState
      icon="cloud-offline-outline"
      title={t("admin.list.failed")}
      message={failureText(read.error.failure)}
      action={{ label: t("common.retry"), variant: "outline", onPress: reload }}
    />
  );
}

const isStale = (query: Query): boolean =>
  query.state.status === "error" && query.state.data !== undefined;

/** Says that something on show could not be read again. */
export function StaleNote() {
  const styles = useStyles();
  const { t } = useTranslation();
  const { queries, reload } = useAdmin();
  const cache = queries.getQueryCache();
  const isAnyStale = useSyncExternalStore(
    (listener) => cache.subscribe(notifyManager.batchCalls(listener)),
    () => cache.getAll().some(isStale)
  );
  if (!isAnyStale) return null;
  return (
    <View style={[styles.line, styles.note]}>
      <Text role="alert" tone="warning" style={styles.grow}>
        {t("admin.list.stale")}
      </Text>
      <Button label={t("common.retry")} variant="outline" size="sm" onPress={reload} />
    </View>
  );
}
