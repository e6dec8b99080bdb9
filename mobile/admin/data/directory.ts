import type { City } from "@pulse/domain/schemas/cities";
import type { ReviewedCategory } from "@pulse/domain/schemas/review-catalogue";
import { createContext, use } from "react";
import { useLanguage } from "@/i18n";

export const DirectoryContext = createContext<{ cities: City[]; categories: ReviewedCategory[] }>({
  cities: [],
  categories: [],
});

/** The cities and categories, which every page needs for its names and choices. */
export function useDirectory() {
  const language = useLanguage();
  const directory = use(DirectoryContext);
  const { cities } = directory;
  const categories = directory.categories.map((one) => ({ ...one, name: one[`name_${language}`] }));
  const choice = ({ slug, name }: { slug: string; name: string }) => ({ value: slug, label: name });
  const nameIn = (all: { slug: string; name: string }[], slug: string) =>
    all.find((one) => one.slug === slug)?.name ?? slug;
  return {
    cities,
    categories,
    cityChoices: cities.map(choice),
    categoryChoices: categories.filter(({ retired }) => !retired).map(choice),
    /** "Meyhane · İzmir" */
    whereabouts: ({ city, category }: { city: string; category: string }) =>
      `${nameIn(categories, category)} · ${nameIn(cities, city)}`,
  };
}
