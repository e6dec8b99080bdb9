import type { Routes } from "./api";

export const eventRoutes: Routes = () => {};
