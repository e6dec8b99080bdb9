import type { CityCategory } from "@pulse/domain/schemas/categories";
import type { City } from "@pulse/domain/schemas/cities";
import { fetchCategories } from "@/api/categories";
import { persistedStore } from "@/services/persistedStore";
import { scopePrefix } from "@/services/scope";
import { onInterval, onWake } from "@/services/sync";
import { usePreferences } from "./preferences";

export interface Catalogue {
  /** The session keeps these fresh: they come with the database's id. */
  cities: City[];
  /** By city slug, in the order to show, the empty ones included. Missing until first fetched. */
  categories: Record<string, CityCategory[]>;
}

export const useCatalogue = persistedStore<Catalogue>("catalogue", "public", {
  cities: [],
  categories: {},
});

const NONE: CityCategory[] = [];

export function useCategories(city: string | null): CityCategory[] {
  return useCatalogue(({ categories }) => (city && categories[city]) || NONE);
}

const isSame = (a: unknown, b: unknown): boolean => JSON.stringify(a) === JSON.stringify(b);

export async function storeCities(cities: City[]): Promise<void> {
  if (!isSame(cities, useCatalogue.getState().cities))
    await useCatalogue.update(() => ({ cities }));
}

async function loadCategories(city: string): Promise<boolean> {
  const result = await fetchCategories(city);
  if (result.ok && !isSame(result.data.categories, useCatalogue.getState().categories[city])) {
    void useCatalogue.update(({ categories }) => ({
      categories: { ...categories, [city]: result.data.categories },
    }));
  }
  return result.ok;
}

const underway = new Map<string, Promise<boolean>>();

/** Screens call it when they gain focus. Resolves to whether the server answered. */
export async function refreshCategories(city = usePreferences.getState().city): Promise<boolean> {
  const prefix = scopePrefix("public");
  if (!city || !prefix) return false;
  const key = prefix + city;
  const load = underway.get(key) ?? loadCategories(city).finally(() => underway.delete(key));
  underway.set(key, load);
  return load;
}

onWake(refreshCategories);
onInterval(refreshCategories);
usePreferences.subscribe(({ city }, before) => {
  if (city !== before.city) void refreshCategories();
});
