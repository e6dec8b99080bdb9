import type { FieldValue } from "@pulse/domain/schemas/review";
import { useTranslation } from "react-i18next";
import { useDirectory } from "@/admin/data/directory";

/** A field's value in the reader's words, where the wire has slugs and keys. */
export function useValueText(): (field: string, value: FieldValue) => string {
  const { t } = useTranslation();
  const { categoryName, cityName } = useDirectory();
  const namers: Record<string, (key: string) => string> = {
    category: categoryName,
    move_to: categoryName,
    order: categoryName,
    city: cityName,
    status: (status) => t(`admin.status.${status}`),
    tags: (tag) => t(`venue.tag.${tag}`),
  };
  return (field, value) => {
    const items = [value ?? []].flat().map((item) => namers[field]?.(String(item)) ?? item);
    return items.join(", ") || t("admin.form.blank");
  };
}
