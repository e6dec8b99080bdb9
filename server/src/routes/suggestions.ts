import type { Routes } from "./api";

export const suggestionRoutes: Routes = () => {};
