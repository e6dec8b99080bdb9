import type { Routes } from "./api";

export const photoRoutes: Routes = () => {};
