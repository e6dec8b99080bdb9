import type { Routes } from "./api";

export const curatorRoutes: Routes = () => {};
