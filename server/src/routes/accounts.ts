import type { Routes } from "./api";

export const accountRoutes: Routes = () => {};
