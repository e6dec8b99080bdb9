import { randomUUID } from "node:crypto";
import { levelProgress } from "@pulse/domain/rules/points";
import { actionTime } from "@pulse/domain/rules/time";

/** All that the stand-in keeps about its one user. */
export function newUser(now) {
  return {
    id: randomUUID(),
    token: randomUUID(),
    createdAt: now,
    email: null,
    role: "user",
    displayName: null,
    /** Points from all but votes, which their ballots hold. */
    otherPoints: 0,
    ballots: new Map(),
    /** The day of each. */
    swipes: [],
    /** By venue id: `{ at, isUndone }`. */
    passes: new Map(),
    offers: [],
    duels: [],
    checkIns: [],
    lists: [],
    suggestions: [],
    /** The first answer to each action id, in order of arrival. */
    answers: new Map(),
  };
}

export function profileOf({ id, email, role, displayName, otherPoints, ballots }) {
  const points = [...ballots.values()].reduce((sum, ballot) => sum + ballot.points, otherPoints);
  return {
    user_id: id,
    is_anonymous: email === null,
    email,
    role,
    display_name: displayName,
    points,
    level: levelProgress(points).current.level,
    badges: [],
  };
}

export class Refused extends Error {
  constructor(status, reason, details = {}) {
    super(reason);
    Object.assign(this, { status, body: { reason, message: reason, ...details } });
  }
}

export const venueOf = (server, id) => server.venues.find((venue) => venue.id === id);

export function listedVenue(server, id) {
  const venue = venueOf(server, id);
  if (venue?.status !== "active") throw new Refused(404, "unknown_venue");
  return venue;
}

export function listedVenues(server, { city, category }) {
  return server.venues.filter(
    (venue) =>
      venue.status === "active" && venue.city === city && (!category || venue.category === category)
  );
}

export function timeOf(server, acted_at) {
  return actionTime(acted_at && Date.parse(acted_at), server.user.createdAt, server.now());
}

/** Marks a route as one that needs no token. */
export const open = (handler) => Object.assign(handler, { isOpen: true });
