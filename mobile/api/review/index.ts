import { categoryCalls } from "./categories";
import { cityCalls } from "./cities";
import type { Client } from "../client";
import { curatorCalls } from "./curators";
import { fraudCalls } from "./fraud";
import { recordCalls } from "./records";
import { reportCalls } from "./reports";
import { suggestionCalls } from "./suggestions";
import { venueCalls } from "./venues";

export const reviewCalls = (client: Client) => ({
  categories: categoryCalls(client),
  cities: cityCalls(client),
  curators: curatorCalls(client),
  fraud: fraudCalls(client),
  records: recordCalls(client),
  reports: reportCalls(client),
  suggestions: suggestionCalls(client),
  venues: venueCalls(client),
});
