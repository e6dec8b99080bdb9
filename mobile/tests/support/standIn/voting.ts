import { afterUnsaving } from "@pulse/domain/rules/lists";
import { presentBallot } from "@pulse/domain/schemas/my-ballot";
import { randomUUID } from "node:crypto";
import { CHECK_IN, checkInRefusal } from "@pulse/domain/rules/check-in";
import { familiarityOf, planOffers } from "@pulse/domain/rules/duel-offers";
import { distanceMetres } from "@pulse/domain/rules/geo";
import { ACTION_LIFETIME, DUELS_PER_DAY } from "@pulse/domain/rules/limits";
import { USER_POINTS } from "@pulse/domain/rules/points";
import { calendarDay, isoTime } from "@pulse/domain/rules/time";
import {
  castVote,
  EMPTY_BALLOT,
  removeBookmark,
  undoVote,
  withdrawVote,
  opinionOf,
} from "@pulse/domain/rules/votes";
import { signalWeight, Standing } from "@pulse/domain/rules/weight";
import { CheckInRequest } from "@pulse/domain/schemas/check-ins";
import { Queued } from "@pulse/domain/schemas/common";
import { DuelRequest, OffersQuery } from "@pulse/domain/schemas/duels";
import { UndoQuery, VoteRequest } from "@pulse/domain/schemas/votes";
import { hasPassed } from "./passes";
import { listedVenue, listedVenues, profileOf, Refused, timeOf, venueOf } from "./state";

function changeBallot(user, venueId, change) {
  user.ballots.set(venueId, change(user.ballots.get(venueId) ?? EMPTY_BALLOT));
  if (!user.ballots.get(venueId).saved) user.lists = afterUnsaving(user.lists, venueId);
  return user.ballots.get(venueId);
}

export function cast(server, venueId, kind, at, actionId = null) {
  server.user.swipes.push(calendarDay(at));
  server.user.passes.delete(venueId);
  const vote = { kind, at, standing: Standing.counted };
  return changeBallot(server.user, venueId, (ballot) => castVote(ballot, vote, actionId));
}

const savedOf = (server) =>
  [...server.user.ballots]
    .filter(([, { saved }]) => saved)
    .map(([id]) => venueOf(server, id))
    .reverse();

/** Every venue without an answer counts as in hand, since the stand-in deals them in order. */
function planFor(server, { spares = 0, ...filter }) {
  const { user } = server;
  const venues = listedVenues(server, filter).filter(({ id }) => !hasPassed(user, id));
  const keyOf = (venue) => server.venues.indexOf(venue);
  const refOf = (venue) => ({ key: keyOf(venue), category_key: venue.category });
  const isVoted = ({ id }) => Boolean(user.ballots.get(id)?.vote);
  const made = new Map(user.offers.map((one) => [[keyOf(one.left), keyOf(one.right)], one]));
  const isOpenHere = ({ isOpen, left, right }) =>
    isOpen && venues.includes(left) && venues.includes(right);
  const plan = planOffers({
    met: venues
      .filter(isVoted)
      .map((one) => ({ ...refOf(one), familiarity: familiarityOf(user.ballots.get(one.id)) })),
    all: () => venues.map(refOf),
    inHand: venues.filter((venue) => !isVoted(venue)).map(refOf),
    open: [...made.keys()].filter((pair) => isOpenHere(made.get(pair))),
    offered: [...made.keys()],
    spares,
  });
  const offerOf = (pair) => {
    if (made.has(pair)) return made.get(pair);
    const [left, right] = pair.map((key) => server.venues[key]);
    const expires_at = isoTime(server.now() + ACTION_LIFETIME);
    user.offers.push({ id: randomUUID(), left, right, expires_at, isOpen: true });
    return user.offers.at(-1);
  };
  return {
    offers: plan.offers.map(offerOf),
    spares: spares ? plan.spares.map(offerOf) : undefined,
  };
}

export const votingRoutes = {
  "GET /votes": ({ server, user }) => ({
    votes: [...user.ballots]
      .map(([id, ballot]) => [venueOf(server, id), ballot])
      .filter(([{ status }]) => status === "active")
      .map(([{ id, city, category }, ballot]) => ({
        venue_id: id,
        city,
        category,
        ...presentBallot(ballot),
      })),
    today: {
      day: calendarDay(server.now()),
      swipes: user.swipes.filter((day) => day === calendarDay(server.now())).length,
      duels: user.duels.length,
    },
  }),

  "PUT /votes": ({ server, user, body }) => {
    const { venue_id, kind, action_id, acted_at } = VoteRequest.parse(body);
    listedVenue(server, venue_id);
    const { vote } = cast(server, venue_id, kind, timeOf(server, acted_at), action_id);
    const weight = signalWeight({ isAnonymous: !user.email, trust: 1 }, Standing.counted);
    return { vote: vote && { venue_id, kind: vote.kind, weight }, profile: profileOf(user) };
  },

  "DELETE /votes/:venue_id": ({ user, params, query }) => {
    changeBallot(user, params.venue_id, (ballot) =>
      undoVote(ballot, UndoQuery.parse(query).undoes)
    );
    return { profile: profileOf(user) };
  },

  "GET /picks": ({ server, user, query }) => {
    const picks = listedVenues(server, query)
      .filter(({ id }) => opinionOf(user.ballots.get(id) ?? EMPTY_BALLOT)?.kind === "like")
      .map((venue) => ({
        venue,
        duels_won: user.duels.filter(({ winner_id }) => winner_id === venue.id).length,
        liked_at: isoTime(user.ballots.get(venue.id).actedAt),
      }));
    return { picks: picks.sort((a, b) => b.duels_won - a.duels_won), total: picks.length };
  },

  "DELETE /picks/:venue_id": ({ server, user, params, query }) => {
    const at = timeOf(server, Queued.parse(query).acted_at);
    changeBallot(user, params.venue_id, (ballot) => withdrawVote(ballot, at));
    return { profile: profileOf(user) };
  },

  "GET /saved": ({ server }) => ({ venues: savedOf(server) }),

  "DELETE /saved/:venue_id": ({ server, user, params, query }) => {
    const at = timeOf(server, Queued.parse(query).acted_at);
    changeBallot(user, params.venue_id, (ballot) => removeBookmark(ballot, at));
    return { venues: savedOf(server), profile: profileOf(user) };
  },

  "GET /duels/next": ({ server, user, query }) => ({
    ...planFor(server, OffersQuery.parse(query)),
    duels_left: DUELS_PER_DAY - user.duels.length,
  }),

  "POST /duels": ({ user, body }) => {
    const { offer_id, winner_id } = DuelRequest.parse(body);
    const offer = user.offers.find(({ id, isOpen }) => isOpen && id === offer_id);
    if (!offer) throw new Refused(404, "unknown_offer");
    if (winner_id) {
      if (user.duels.length >= DUELS_PER_DAY) throw new Refused(422, "duel_limit");
      const loser = offer.left.id === winner_id ? offer.right : offer.left;
      user.duels.push({ winner_id, loser_id: loser.id });
      user.otherPoints += USER_POINTS.duel;
    }
    offer.isOpen = false;
    return { profile: profileOf(user) };
  },

  "POST /checkins": ({ server, user, body }) => {
    const { venue_id, lat, lng, accuracy_m = null, mocked = false } = CheckInRequest.parse(body);
    const distance_m = distanceMetres({ lat, lng }, listedVenue(server, venue_id));
    const previous = user.checkIns.findLast((checkIn) => checkIn.venue_id === venue_id);
    const previousAt = previous ? Date.parse(previous.created_at) : null;
    const now = server.now();
    const attempt = { distanceM: distance_m, accuracyM: accuracy_m, isMocked: mocked };
    const reason = checkInRefusal({ ...attempt, previousAt, now });
    const details = {
      too_far: { distance_m },
      too_soon: { retry_at: isoTime(previousAt + CHECK_IN.cooldown) },
    };
    if (reason) throw new Refused(422, reason, details[reason]);
    const place = { venue_id, lat, lng, accuracy_m, distance_m };
    const checkin = { id: randomUUID(), user_id: user.id, ...place, created_at: isoTime(now) };
    user.checkIns.push(checkin);
    user.otherPoints += USER_POINTS.checkin;
    return { checkin, profile: profileOf(user) };
  },
};
