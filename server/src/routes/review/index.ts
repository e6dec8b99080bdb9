import type { Routes } from "../api";

export const reviewRoutes: Routes = () => {};
