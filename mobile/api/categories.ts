import type { CategoriesAnswer } from "@pulse/domain/schemas/categories";
import { publicGet, type Result } from "./client";

export function fetchCategories(city: string): Promise<Result<CategoriesAnswer>> {
  return publicGet("/categories", { city });
}
