import { longWhereabouts, whereaboutsInDistrict } from "@pulse/domain/rules/whereabouts";
import type { ListedCity } from "@pulse/domain/schemas/cities";
import type { ReviewedCategory } from "@pulse/domain/schemas/review-catalogue";
import type { Venue } from "@pulse/domain/schemas/venues";
import { createContext, use } from "react";
import { useLanguage } from "@/i18n";

type Named = { slug: string; name: string };

export const DirectoryContext = createContext({
  cities: [] as ListedCity[],
  categories: [] as ReviewedCategory[],
});

const choiceOf = ({ slug, name }: Named) => ({ value: slug, label: name });
const nameIn = (all: Named[]) => (slug: string) =>
  all.find((one) => one.slug === slug)?.name ?? slug;

/** The cities and categories, which every page needs for its names and choices. */
export function useDirectory() {
  const language = useLanguage();
  const directory = use(DirectoryContext);
  const { cities } = directory;
  const categories = directory.categories.map((one) => ({ ...one, name: one[`name_${language}`] }));
  const [cityName, categoryName] = [nameIn(cities), nameIn(categories)];
  /** "Meyhane · İzmir" */
  const categoryAndCity = ({ city, category }: { city: string; category: string }) =>
    `${categoryName(category)} · ${cityName(city)}`;
  return {
    cities,
    categories,
    cityName,
    categoryName,
    categoryAndCity,
    cityChoices: cities.map(choiceOf),
    categoryChoices: categories.filter(({ retired }) => !retired).map(choiceOf),
    /** "Meyhane · İzmir · Gül Sokak 4, Alsancak, Konak", or with no landmark, its coordinates. */
    describeVenue: (venue: Venue) =>
      [
        categoryAndCity(venue),
        longWhereabouts(venue, language),
        !whereaboutsInDistrict(venue, language) &&
          `${venue.lat.toFixed(4)}, ${venue.lng.toFixed(4)}`,
      ]
        .filter(Boolean)
        .join(" · "),
  };
}
