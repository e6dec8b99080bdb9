import { useTranslation } from "react-i18next";
import type { Read } from "@/data/reads/useRead";
import { useLanguage } from "@/i18n";
import { formatMoment } from "@/i18n/format";
import { Text } from "./Text";

/** Dates a copy that could not be refreshed. */
export function StaleNote({ read }: { read: Read<unknown> }) {
  const { t } = useTranslation();
  const language = useLanguage();
  if (!read.isError || !read.data) return null;
  return (
    <Text testID="stale-note" role="status" variant="caption" tone="warning" centered>
      {t("common.stale", { time: formatMoment(read.dataUpdatedAt, language) })}
    </Text>
  );
}
