import { z } from "zod";
import { MAX_SPARE_OFFERS } from "../rules/duels";
import { Id, Queued, Slug, Time } from "./common";
import { Venue } from "./venues";

export const OffersQuery = z.object({
  city: Slug,
  category: Slug.optional(),
  spares: z.coerce.number().int().min(0).max(MAX_SPARE_OFFERS).optional(),
});
export type OffersQuery = z.infer<typeof OffersQuery>;

export const DuelOffer = z.object({ id: Id, left: Venue, right: Venue, expires_at: Time });
export type DuelOffer = z.infer<typeof DuelOffer>;

export const OffersAnswer = z.object({
  offers: z.array(DuelOffer),
  /** If asked for: offers among the cards in hand, for when both get a vote while offline. */
  spares: z.array(DuelOffer).optional(),
  /** What remains of today's allowance. */
  duels_left: z.number().int(),
});
export type OffersAnswer = z.infer<typeof OffersAnswer>;

/** A null winner is "Can't decide". */
export const DuelRequest = Queued.extend({ offer_id: Id, winner_id: Id.nullable() });
export type DuelRequest = z.infer<typeof DuelRequest>;
