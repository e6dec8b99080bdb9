import type { CategoriesAnswer, Category } from "@pulse/domain/schemas/categories";
import type { CitiesAnswer, City } from "@pulse/domain/schemas/cities";
import type { Context } from "../context";
import type { CategoryRow, CityRow } from "./catalogue";

function presentCity({ key: _key, ...city }: CityRow): City {
  return city;
}

export function presentCategory({
  key: _key,
  retired: _retired,
  heir_key: _heir,
  ...row
}: CategoryRow): Category {
  return { ...row, words: JSON.parse(row.words) };
}

export async function listCities(ctx: Context): Promise<CitiesAnswer> {
  const { catalogue } = await ctx.guide.current();
  return {
    cities: catalogue.cities.map((city) => ({
      ...presentCity(city),
      venue_count: catalogue.categories.reduce(
        (sum, { key }) =>
          sum + catalogue.boardOf({ city_key: city.key, category_key: key }).venues.size,
        0
      ),
    })),
    database_id: ctx.databaseId,
    is_sample: ctx.isSample,
  };
}

/** Without a city, the counts cover every live one and there is no leader. */
export async function listCategories(
  ctx: Context,
  citySlug: string | undefined
): Promise<CategoriesAnswer> {
  const guide = await ctx.guide.current();
  const { catalogue } = guide;
  const cities = (citySlug ? [catalogue.city(citySlug)] : catalogue.cities).filter(
    (city) => city.status === "live"
  );
  const categories = catalogue.openCategories.map((category) => {
    const boards = cities.map(({ key }) =>
      catalogue.boardOf({ city_key: key, category_key: category.key })
    );
    const [first] = citySlug && boards[0] ? guide.ranking(boards[0], "all_time").keys() : [];
    const leader = first === undefined ? undefined : catalogue.venueAt(first);
    return {
      ...presentCategory(category),
      venue_count: boards.reduce((sum, board) => sum + board.venues.size, 0),
      ranked_count: boards.reduce((sum, board) => sum + guide.ranking(board, "all_time").size, 0),
      leader: leader ? { id: leader.id, name: leader.name } : null,
    };
  });
  return { categories };
}
