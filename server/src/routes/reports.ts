import type { Routes } from "./api";

export const reportRoutes: Routes = () => {};
