import { CHECK_IN } from "@pulse/domain/rules/check-in";
import { USER_POINTS } from "@pulse/domain/rules/points";
import { postCheckIn } from "@/api/checkIns";
import type { Failure } from "@/api/client";
import { now } from "@/services/clock";
import { haptics } from "@/services/haptics";
import { newId } from "@/services/ids";
import { locate, type LocationFailure, type Position } from "@/services/location";
import { persistedStore } from "@/services/persistedStore";
import { notify } from "./notices";
import { setProfile } from "./profile";
import { refreshVotes } from "./votes";

export type CheckInProblem =
  | { kind: LocationFailure | "mocked" | "low_accuracy" | "unknown_venue" | "offline" | "failed" }
  | { kind: "too_far"; distanceM: number }
  | { kind: "too_soon" | "rate_limited"; retryAt: string };

/** By venue id: attempts that the server may have accepted without its answer arriving. */
const unanswered = persistedStore("check-ins", "identity", {
  attempts: {} as Record<string, { actionId: string; at: number }>,
});

/** Once the cooldown is over, a new visit deserves a check-in of its own and not the old answer. */
function openAttempts() {
  const attempts = Object.entries(unanswered.getState().attempts);
  return Object.fromEntries(attempts.filter(([, { at }]) => now() - at < CHECK_IN.cooldown));
}

function problemOf(failure: Failure, position: Position): CheckInProblem {
  if (failure.kind === "unreachable") return { kind: "offline" };
  const refusal = "refusal" in failure ? failure.refusal : null;
  const { reason, distance_m: distanceM, retry_at: retryAt } = refusal ?? {};
  if (reason === "too_far" && distanceM !== undefined) return { kind: reason, distanceM };
  if ((reason === "too_soon" || reason === "rate_limited") && retryAt) {
    return { kind: reason, retryAt };
  }
  if (reason === "low_accuracy") return { kind: position.isMocked ? "mocked" : reason };
  return { kind: reason === "unknown_venue" ? reason : "failed" };
}

async function send(venueId: string, position: Position): Promise<CheckInProblem | null> {
  await unanswered.loaded();
  const { [venueId]: earlier, ...others } = openAttempts();
  const attempt = earlier ?? { actionId: newId(), at: now() };
  await unanswered.update(() => ({ attempts: { ...others, [venueId]: attempt } }));

  const result = await postCheckIn({
    venue_id: venueId,
    lat: position.lat,
    lng: position.lng,
    accuracy_m: position.accuracyM,
    mocked: position.isMocked,
    action_id: attempt.actionId,
  });
  if (result.ok || result.failure.kind === "refused") {
    const { [venueId]: _answered, ...attempts } = openAttempts();
    await unanswered.update(() => ({ attempts }));
  }
  if (!result.ok) return problemOf(result.failure, position);

  // A repeated answer carries the profile as it was the first time.
  if (earlier) void refreshVotes();
  else setProfile(result.data.profile);
  return null;
}

/** Resolves to what went wrong, or to null once the user is checked in. */
export async function checkIn(venueId: string): Promise<CheckInProblem | null> {
  const fix = await locate({ precise: true });
  const problem = fix.status === "found" ? await send(venueId, fix.position) : { kind: fix.status };
  if (problem) {
    haptics.error();
  } else {
    haptics.success();
    notify({ key: "checkIn.done", values: { points: USER_POINTS.checkin }, tone: "success" });
  }
  return problem;
}
