import {
  CategoryEdit,
  CategoryOrder,
  CityEdit,
  NewCategory,
  NewCity,
  Retirement,
  ReviewedCategories,
  SlugParams,
} from "@pulse/domain/schemas/review-catalogue";
import {
  addCategory,
  editCategory,
  listAllCategories,
  orderCategories,
  restoreCategory,
  retireCategory,
} from "../../services/review/categories";
import { addCity, changeCity, removeCity } from "../../services/review/cities";
import { done, DONE, reading, writing, type ReviewRoutes } from "./route";

export const categoryRoutes: ReviewRoutes = (api) => {
  api.get(
    "/categories",
    reading({ summary: "All categories, retired ones too", response: { 200: ReviewedCategories } }),
    ({ review }) => listAllCategories(review)
  );

  api.post(
    "/categories",
    writing("add_category", { summary: "Add a category", body: NewCategory, response: DONE }),
    ({ review, body }) => addCategory(review, body).then(done)
  );

  api.put(
    "/categories/:slug",
    writing("edit_category", {
      summary: "Change the given fields of a category",
      params: SlugParams,
      body: CategoryEdit,
      response: DONE,
    }),
    ({ review, params, body }) => editCategory(review, params.slug, body).then(done)
  );

  api.put(
    "/category-order",
    writing("order_categories", {
      summary: "Put the categories that are in use in order",
      body: CategoryOrder,
      response: DONE,
    }),
    ({ review, body }) => orderCategories(review, body).then(done)
  );

  api.post(
    "/categories/:slug/retire",
    writing("retire_category", {
      summary: "Retire a category, moving its venues and pending suggestions",
      params: SlugParams,
      body: Retirement,
      response: DONE,
    }),
    ({ review, params, body }) => retireCategory(review, params.slug, body?.move_to).then(done)
  );

  api.post(
    "/categories/:slug/restore",
    writing("restore_category", {
      summary: "Bring a retired category back",
      params: SlugParams,
      response: DONE,
    }),
    ({ review, params }) => restoreCategory(review, params.slug).then(done)
  );
};

export const cityRoutes: ReviewRoutes = (api) => {
  api.post(
    "/cities",
    writing("add_city", { summary: "Announce a city", body: NewCity, response: DONE }),
    ({ review, body }) => addCity(review, body).then(done)
  );

  api.put(
    "/cities/:slug",
    writing("edit_city", {
      summary: "Correct a city's name or centre",
      params: SlugParams,
      body: CityEdit,
      response: DONE,
    }),
    ({ review, params, body }) => changeCity(review, params.slug, body).then(done)
  );

  api.post(
    "/cities/:slug/launch",
    writing("launch_city", { summary: "Make a city live", params: SlugParams, response: DONE }),
    ({ review, params }) => changeCity(review, params.slug, { status: "live" }).then(done)
  );

  api.post(
    "/cities/:slug/unlaunch",
    writing("unlaunch_city", {
      summary: "Take a city without votes back to coming soon",
      params: SlugParams,
      response: DONE,
    }),
    ({ review, params }) => changeCity(review, params.slug, { status: "soon" }).then(done)
  );

  api.delete(
    "/cities/:slug",
    writing("remove_city", {
      summary: "Remove a city that holds nothing",
      params: SlugParams,
      response: DONE,
    }),
    ({ review, params }) => removeCity(review, params.slug).then(done)
  );
};
