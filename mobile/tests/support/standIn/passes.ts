import { takesPass } from "@pulse/domain/rules/passes";
import { isoTime } from "@pulse/domain/rules/time";
import { PassRequest } from "@pulse/domain/schemas/deck";
import { profileOf, timeOf, venueOf } from "./state";

export const hasPassed = (user, venueId) => user.passes.get(venueId)?.isUndone === false;

export const passRoutes = {
  "GET /passes": ({ server, user }) => ({
    passes: [...user.passes]
      .filter(([id]) => hasPassed(user, id))
      .map(([id, { at }]) => {
        const { city, category } = venueOf(server, id);
        return { venue_id: id, city, category, acted_at: isoTime(at) };
      }),
  }),

  "PUT /passes": ({ server, user, body }) => {
    const { venue_ids, acted_at } = PassRequest.parse(body);
    const at = timeOf(server, acted_at);
    for (const id of venue_ids) {
      const ballot = user.ballots.get(id);
      const times = [ballot?.actedAt ?? null, user.passes.get(id)?.at ?? null];
      if (!takesPass({ hasVote: Boolean(ballot?.vote), times }, at, server.now())) continue;
      user.passes.set(id, { at, isUndone: false });
      for (const offer of user.offers)
        offer.isOpen &&= ![offer.left.id, offer.right.id].includes(id);
    }
    return { profile: profileOf(user) };
  },

  "DELETE /passes/:venue_id": ({ user, params }) => {
    Object.assign(user.passes.get(params.venue_id) ?? {}, { isUndone: true });
    return { profile: profileOf(user) };
  },
};
