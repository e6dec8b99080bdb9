import { isInside } from "@pulse/domain/rules/area";
import { CHECK_IN } from "@pulse/domain/rules/check-in";
import { distanceMetres } from "@pulse/domain/rules/geo";
import { foldName } from "@pulse/domain/rules/names";
import { breakdownOf } from "@pulse/domain/rules/pulse";
import { MIN_VOTERS, TOP_SIZE } from "@pulse/domain/rules/ranking";
import { isoTime } from "@pulse/domain/rules/time";
import { CategoriesQuery } from "@pulse/domain/schemas/categories";
import { Top10Query } from "@pulse/domain/schemas/top10";
import { DeckQuery } from "@pulse/domain/schemas/deck";
import { ListedQuery, SearchQuery } from "@pulse/domain/schemas/venues";
import { hasPassed } from "./passes";
import { listedVenue, listedVenues, open, Refused } from "./state";

const pulseOf = (rank) => ({
  rank,
  score: rank ? 100 / rank : 0,
  distinct_voters: rank ? MIN_VOTERS : 0,
});

export const catalogueRoutes = {
  "GET /cities": open(({ server }) => ({
    cities: server.cities.map((city) => ({
      ...city,
      venue_count: listedVenues(server, { city: city.slug }).length,
    })),
    database_id: server.databaseId,
    is_sample: server.isSample,
  })),

  "GET /categories": open(({ server, query }) => ({
    categories: server.categories.map((category) => {
      const { city } = CategoriesQuery.parse(query);
      const venues = listedVenues(server, { city, category: category.slug });
      const first = venues.find(({ ranks }) => ranks.all_time === 1);
      const leader = first ? { id: first.id, name: first.name } : null;
      const ranked_count = venues.filter(({ ranks }) => ranks.all_time).length;
      return { ...category, venue_count: venues.length, ranked_count, leader };
    }),
  })),

  "GET /venues": ({ server, user, query }) => {
    const { limit, exclude = [], districts = [], near, city, category } = DeckQuery.parse(query);
    const known = listedVenues(server, { city }).map(({ district }) => district);
    if (districts.some((name) => !known.includes(name))) throw new Refused(404, "unknown_district");
    const inside = (venue) => Number(isInside(near ? { near } : { districts }, venue));
    const isFresh = ({ id }) =>
      !user.ballots.get(id)?.vote && !hasPassed(user, id) && !exclude.includes(id);
    const fresh = listedVenues(server, { city, category }).filter(isFresh);
    return { venues: fresh.sort((a, b) => inside(b) - inside(a)).slice(0, limit) };
  },

  "GET /districts": open(({ server, query }) => {
    const venues = listedVenues(server, query);
    const names = [...new Set(venues.map(({ district }) => district))];
    const districts = names.map((name) => ({
      name,
      venue_count: venues.filter(({ district }) => district === name).length,
      outline: server.outlines?.[name] ?? null,
    }));
    return { districts };
  }),

  "GET /venues/listed": open(({ server, query }) => {
    const { ids } = ListedQuery.parse(query);
    return {
      venues: server.venues.filter(({ id, status }) => ids.includes(id) && status === "active"),
    };
  }),

  "GET /venues/search": open(({ server, query }) => {
    const {
      q = "",
      limit,
      cursor = "0",
      near,
      within_m,
      districts,
      ...filter
    } = SearchQuery.parse(query);
    const area = within_m ? { near, radius: within_m } : districts?.length && { districts };
    const isOutside = (venue) => Number(!!area && !isInside(area, venue));
    const found = listedVenues(server, filter).filter((venue) =>
      q ? foldName(venue.name).includes(foldName(q)) : !isOutside(venue)
    );
    const rankOf = ({ ranks }) => ranks.all_time ?? Number.MAX_SAFE_INTEGER;
    if (near) found.sort((a, b) => distanceMetres(near, a) - distanceMetres(near, b));
    if (query.order) found.sort((a, b) => rankOf(a) - rankOf(b));
    found.sort((a, b) => isOutside(a) - isOutside(b));
    const start = Number(cursor.split("_").at(-1));
    const end = start + limit;
    return {
      venues: found.slice(start, end),
      next_cursor: end < found.length ? `0_0_0_0_${end}` : null,
    };
  }),

  "GET /venues/:id": open(({ server, user, params }) => {
    const venue = listedVenue(server, params.id);
    const checkIn = user?.checkIns.findLast(({ venue_id }) => venue_id === venue.id);
    const viewOf = (view) => ({ ...pulseOf(venue.ranks[view]), breakdown: breakdownOf([]) });
    return {
      ...venue,
      url: `https://pulse.example/v/${venue.id}`,
      my_check_in: checkIn
        ? {
            created_at: checkIn.created_at,
            next_at: isoTime(Date.parse(checkIn.created_at) + CHECK_IN.cooldown),
          }
        : null,
      my_vote: user?.ballots.get(venue.id)?.vote?.kind ?? null,
      pulse: { trend: viewOf("trend"), all_time: viewOf("all_time") },
      computed_at: isoTime(server.now()),
    };
  }),

  "GET /top10": open(({ server, query }) => {
    const { view, ...filter } = Top10Query.parse(query);
    const isKnown = server.categories.some(({ slug }) => slug === filter.category);
    if (!isKnown) throw new Refused(404, "unknown_category");
    const entries = listedVenues(server, filter)
      .map((venue) => ({
        ...pulseOf(venue.ranks[view]),
        prev_rank: null,
        movement: 0,
        likes: MIN_VOTERS,
        skips: 0,
        saves: 0,
        venue,
      }))
      .filter(({ rank }) => rank !== null && rank <= TOP_SIZE)
      .sort((a, b) => a.rank - b.rank);
    const venues = listedVenues(server, filter);
    const rankedIn = (one) => venues.filter(({ ranks }) => ranks[one] !== null).length;
    return {
      computed_at: isoTime(server.now()),
      entries,
      contenders: [],
      venue_count: venues.length,
      ranked_counts: { trend: rankedIn("trend"), all_time: rankedIn("all_time") },
      voted_down_count: 0,
      url: `https://pulse.example/t/${filter.city}/${filter.category}/${view}`,
    };
  }),
};
