import type { CategoriesAnswer } from "@pulse/domain/schemas/categories";
import type { CitiesAnswer } from "@pulse/domain/schemas/cities";
import type { DistrictsAnswer } from "@pulse/domain/schemas/districts";
import type { Client } from "./client";

export const fetchCities = (api: Client) => api.getOpenly<CitiesAnswer>("/cities");

export const fetchCategories = (api: Client, city: string) =>
  api.getOpenly<CategoriesAnswer>("/categories", { city });

export const fetchDistricts = (api: Client, city: string) =>
  api.getOpenly<DistrictsAnswer>("/districts", { city });
