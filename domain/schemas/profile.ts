import { z } from "zod";
import { Id, Time } from "./common";

export const Role = z.enum(["user", "curator", "reviewer"]);
export type Role = z.infer<typeof Role>;

export const Profile = z.object({
  user_id: Id,
  is_anonymous: z.boolean(),
  email: z.string().nullable(),
  role: Role,
  display_name: z.string().nullable(),
  points: z.number().int(),
  level: z.number().int(),
  badges: z.array(z.object({ id: z.string(), earned_at: Time })),
});
export type Profile = z.infer<typeof Profile>;

export const ProfileAnswer = z.object({ profile: Profile });
export type ProfileAnswer = z.infer<typeof ProfileAnswer>;

export const AnonymousRequest = z.object({ install_id: z.string().regex(/^[\w-]{1,64}$/) });
export type AnonymousRequest = z.infer<typeof AnonymousRequest>;

export const SessionAnswer = z.object({ token: z.string(), profile: Profile });
export type SessionAnswer = z.infer<typeof SessionAnswer>;
