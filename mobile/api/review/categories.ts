import type { Done } from "@pulse/domain/schemas/common";
import type {
  CategoryEdit,
  CategoryOrder,
  NewCategory,
  ReviewedCategories,
} from "@pulse/domain/schemas/review-catalogue";
import type { Client } from "../client";

export const categoryCalls = (client: Client) => ({
  list: () => client.get<ReviewedCategories>("/review/categories"),
  add: (category: NewCategory) => client.post<Done>("/review/categories", category),
  edit: (slug: string, edit: CategoryEdit) => client.put<Done>(`/review/categories/${slug}`, edit),
  order: (order: CategoryOrder) => client.put<Done>("/review/category-order", order),
  retire: (slug: string, move_to: string) =>
    client.post<Done>(`/review/categories/${slug}/retire`, { move_to }),
  restore: (slug: string) => client.post<Done>(`/review/categories/${slug}/restore`),
});
