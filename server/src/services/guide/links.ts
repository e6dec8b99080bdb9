import { SHARED_PAGES } from "@pulse/domain/rules/links";

/** The paths of the pages that people send each other. They end in no query, which chat apps clip. */
export const venuePath = (id: string): string => SHARED_PAGES.venue + id;

export const top10Path = (list: { city: string; category: string; view: string }): string =>
  `${SHARED_PAGES.top10}${list.city}/${list.category}/${list.view}`;
