import type { Routes } from "./api";
import { accountRoutes } from "./accounts";
import { checkInRoutes } from "./check-in";
import { curatorRoutes } from "./curators";
import { deckRoutes } from "./deck";
import { directoryRoutes } from "./directory";
import { duelsRoutes } from "./duels";
import { eventRoutes } from "./events";
import { identityRoutes } from "./identity";
import { listRoutes } from "./lists";
import { pageRoutes } from "./pages";
import { photoRoutes } from "./photos";
import { reportRoutes } from "./reports";
import { resumeRoutes } from "./resume";
import { reviewRoutes } from "./review";
import { savedRoutes } from "./saved";
import { suggestionRoutes } from "./suggestions";
import { top10Routes } from "./top10";
import { venuesRoutes } from "./venues";
import { votesRoutes } from "./votes";
import { walkRoutes } from "./walks";

export const ROUTES: readonly Routes[] = [
  directoryRoutes,
  identityRoutes,
  resumeRoutes,
  venuesRoutes,
  deckRoutes,
  votesRoutes,
  savedRoutes,
  duelsRoutes,
  checkInRoutes,
  top10Routes,
  accountRoutes,
  suggestionRoutes,
  eventRoutes,
  listRoutes,
  curatorRoutes,
  walkRoutes,
  photoRoutes,
  pageRoutes,
  reportRoutes,
  reviewRoutes,
];
