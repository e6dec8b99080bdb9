import type { Routes } from "./api";

export const listRoutes: Routes = () => {};
