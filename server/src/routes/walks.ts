import type { Routes } from "./api";

export const walkRoutes: Routes = () => {};
