import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { failureText } from "@/admin/data/failureText";
import { reloadAll } from "@/admin/data/requests";
import type { Result } from "@/api/client";
import { EmptyState } from "@/components/common/EmptyState";
import { SkeletonRows } from "@/components/common/Skeleton";

interface LoadedProps<T> {
  result: Result<T> | undefined;
  children: (data: T) => ReactNode;
}

export function Loaded<T>({ result, children }: LoadedProps<T>) {
  const { t } = useTranslation();
  if (!result) return <SkeletonRows />;
  if (result.ok) return children(result.data);
  return (
    <EmptyState
      icon="cloud-offline-outline"
      title={t("admin.list.failed")}
      message={failureText(result.failure)}
      action={{ label: t("common.retry"), variant: "outline", onPress: reloadAll }}
    />
  );
}
