import type { Profile } from "@pulse/domain/schemas/profile";
import { persistedStore } from "@/services/persistedStore";

interface AdminSession {
  token: string | null;
  reviewer: Pick<Profile, "user_id" | "email"> | null;
  /** The server has refused the token. The page stays as it is while the reviewer signs in again. */
  hasEnded: boolean;
}

export const SIGNED_OUT: AdminSession = { token: null, reviewer: null, hasEnded: false };

/** Kept apart from the phone app's identity, which the same browser may also hold. */
export const useAdminSession = persistedStore("admin-session", "device", SIGNED_OUT);
