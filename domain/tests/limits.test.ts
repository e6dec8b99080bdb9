import { expect, it } from "vitest";
import * as limits from "../rules/limits";

// Phones already in use check these too, so none may change by accident.

it("keeps the daily allowances and fraud windows", () => {
  expect(limits).toMatchObject({
    SWIPES_PER_DAY: 300,
    DUELS_PER_DAY: 30,
    ACTION_LIFETIME: 2_592_000_000,
    INSTALL_CROWD: { identities: 20, window: 3_600_000 },
    ADDRESS_CROWD: { identities: 20, window: 86_400_000 },
  });
});

it("keeps the sizes of pages, lists and routes", () => {
  expect(limits).toMatchObject({
    PAGE_SIZE: { usual: 20, max: 100 },
    MAX_EXCLUDED_CARDS: 100,
    MAX_PHOTOS_PER_VENUE: 10,
    MAX_LISTS: 100,
    MAX_LIST_VENUES: 200,
    MAX_CURATOR_LIST_VENUES: 30,
    ROUTE_STOPS: { min: 2, max: 10 },
  });
});
