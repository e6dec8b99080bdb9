import { levelProgress } from "@pulse/domain/rules/points";
import type { Profile } from "@pulse/domain/schemas/profile";
import { actionAccepted, useOutbox } from "@/services/outbox";
import { persistedStore } from "@/services/persistedStore";
import { useOwner } from "@/services/scope";

/** The profile as the server last gave it, and the queued action whose answer that was. */
export const confirmedProfile = persistedStore<{
  profile: Profile | null;
  actionId: string | null;
}>("profile", "identity", { profile: null, actionId: null });

/** An action repeated after a merge gets its first answer, with the former identity's profile. */
const isOwn = (profile: Profile): boolean => profile.user_id === useOwner.getState().userId;

/** Takes the profile from any answer of the server's, such as a check-in's. */
export function setProfile(profile: Profile): void {
  if (isOwn(profile)) void confirmedProfile.update(() => ({ profile }));
}

actionAccepted.listen((action, profile) => {
  const change = { ...(isOwn(profile) && { profile }), actionId: action.id };
  return confirmedProfile.update(() => change);
});

/** The profile with the points of whatever still waits in the outbox. */
export function expectedProfile(): Profile | null {
  const { profile, actionId } = confirmedProfile.getState();
  const waiting = useOutbox.getState().actions.filter(({ id }) => id !== actionId);
  if (!profile || waiting.length === 0) return profile;
  const points = Math.max(
    0,
    waiting.reduce((sum, action) => sum + action.points, profile.points)
  );
  return { ...profile, points, level: levelProgress(points).current.level };
}
