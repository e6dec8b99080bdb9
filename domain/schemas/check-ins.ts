import { z } from "zod";
import { Id, Latitude, Longitude, Time } from "./common";
import { Profile } from "./profile";

export const CheckInRequest = z.object({
  venue_id: Id,
  lat: Latitude,
  lng: Longitude,
  accuracy_m: z.number().min(0).nullish(),
  /** The device says that the position comes from a mock provider. */
  mocked: z.boolean().optional(),
  action_id: Id.optional(),
});
export type CheckInRequest = z.infer<typeof CheckInRequest>;

export const CheckIn = z.object({
  id: Id,
  user_id: Id,
  venue_id: Id,
  lat: Latitude,
  lng: Longitude,
  accuracy_m: z.number(),
  distance_m: z.number(),
  created_at: Time,
});
export type CheckIn = z.infer<typeof CheckIn>;

export const CheckInAnswer = z.object({ checkin: CheckIn, profile: Profile });
export type CheckInAnswer = z.infer<typeof CheckInAnswer>;
