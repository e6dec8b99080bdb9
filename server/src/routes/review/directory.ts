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
    ({ desk }) => listAllCategories(desk)
  );

  api.post(
    "/categories",
    writing("add_category", { summary: "Add a category", body: NewCategory, response: DONE }),
    ({ desk, body }) => addCategory(desk, body).then(done)
  );

  api.put(
    "/categories/:slug",
    writing("edit_category", {
      summary: "Change the given fields of a category",
      params: SlugParams,
      body: CategoryEdit,
      response: DONE,
    }),
    ({ desk, params, body }) => editCategory(desk, params.slug, body).then(done)
  );

  api.put(
    "/category-order",
    writing("order_categories", {
      summary: "Put the categories that are in use in order",
      body: CategoryOrder,
      response: DONE,
    }),
    ({ desk, body }) => orderCategories(desk, body).then(done)
  );

  api.post(
    "/categories/:slug/retire",
    writing("retire_category", {
      summary: "Retire a category, moving its venues and pending suggestions",
      params: SlugParams,
      body: Retirement,
      response: DONE,
    }),
    ({ desk, params, body }) => retireCategory(desk, params.slug, body?.move_to).then(done)
  );

  api.post(
    "/categories/:slug/restore",
    writing("restore_category", {
      summary: "Bring a retired category back",
      params: SlugParams,
      response: DONE,
    }),
    ({ desk, params }) => restoreCategory(desk, params.slug).then(done)
  );
};

export const cityRoutes: ReviewRoutes = (api) => {
  api.post(
    "/cities",
    writing("add_city", { summary: "Announce a city", body: NewCity, response: DONE }),
    ({ desk, body }) => addCity(desk, body).then(done)
  );

  api.put(
    "/cities/:slug",
    writing("edit_city", {
      summary: "Correct a city's name or centre",
      params: SlugParams,
      body: CityEdit,
      response: DONE,
    }),
    ({ desk, params, body }) => changeCity(desk, params.slug, body).then(done)
  );

  api.post(
    "/cities/:slug/launch",
    writing("launch_city", { summary: "Make a city live", params: SlugParams, response: DONE }),
    ({ desk, params }) => changeCity(desk, params.slug, { status: "live" }).then(done)
  );

  api.post(
    "/cities/:slug/unlaunch",
    writing("unlaunch_city", {
      summary: "Take a city without votes back to coming soon",
      params: SlugParams,
      response: DONE,
    }),
    ({ desk, params }) => changeCity(desk, params.slug, { status: "soon" }).then(done)
  );

  api.delete(
    "/cities/:slug",
    writing("remove_city", {
      summary: "Remove a city that holds nothing",
      params: SlugParams,
      response: DONE,
    }),
    ({ desk, params }) => removeCity(desk, params.slug).then(done)
  );
};
