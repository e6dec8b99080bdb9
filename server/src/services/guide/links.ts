/** The paths of the pages that people send each other. They end in no query, which chat apps clip. */
export const venuePath = (id: string): string => `/v/${id}`;

export const top10Path = (list: { city: string; category: string; view: string }): string =>
  `/t/${list.city}/${list.category}/${list.view}`;
