import type { Category, CityCategory } from "@pulse/domain/schemas/categories";
import { useKnownCategories } from "@/data/reads/categories";
import { useLanguage, type Language } from "@/i18n";

const NEUTRAL_COLOR = "#4b5563";

/** A category in the user's language. */
export interface CategoryLook {
  slug: string;
  name: string;
  description: string;
  color: string;
}

export function lookOf(category: Category, language: Language): CategoryLook {
  const { slug, color } = category;
  const description = category[`description_${language}`];
  return { slug, color, name: category[`name_${language}`], description };
}

/** Until the server has described a category, it is grey and has no name. */
export function useCategoryLook(slug: string): CategoryLook {
  const language = useLanguage();
  const category = useKnownCategories()?.find((one) => one.slug === slug);
  if (category) return lookOf(category, language);
  return { slug, name: "", description: "", color: NEUTRAL_COLOR };
}

export type ShownCategory = CityCategory & CategoryLook;

/** The categories that have a venue in the chosen city, in order. */
export function useShownCategories(): ShownCategory[] {
  const language = useLanguage();
  return (useKnownCategories() ?? [])
    .filter(({ venue_count }) => venue_count > 0)
    .map((category) => ({ ...category, ...lookOf(category, language) }));
}
