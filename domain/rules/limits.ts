import { DAY, HOUR } from "./time";

export const SWIPES_PER_DAY = 300;
export const DUELS_PER_DAY = 30;

/** How long an action id or a duel offer stays good, and so how long a phone may stay offline. */
export const ACTION_LIFETIME = 30 * DAY;

export const INSTALL_CROWD = { identities: 20, window: HOUR } as const;
export const ADDRESS_CROWD = { identities: 20, window: DAY } as const;

export const PAGE_SIZE = { usual: 20, max: 100 } as const;
export const MAX_EXCLUDED_CARDS = 100;

export interface LengthRange {
  min: number;
  max: number;
}

export const TEXT_LENGTHS = {
  venueName: { min: 2, max: 80 },
  district: { min: 1, max: 60 },
  listTitle: { min: 1, max: 40 },
  curatorTitle: { min: 1, max: 60 },
  curatorIntro: { min: 0, max: 300 },
  displayName: { min: 1, max: 40 },
  search: { min: 0, max: 80 },
} as const satisfies Record<string, LengthRange>;

export const MAX_PHOTOS_PER_VENUE = 10;
/** Nine years of three a day. It bounds what one export, merge or recompute has to read. */
export const MAX_CHECK_INS = 10_000;
export const MAX_PICKS = 500;
export const MAX_LISTS = 100;
export const LAST_LIST_POSITION = 2 ** 31 - 1;
export const MAX_LIST_VENUES = 200;
export const MAX_CURATOR_LIST_VENUES = 30;
export const ROUTE_STOPS = { min: 2, max: 10 } as const;
