import { CHECK_IN } from "@pulse/domain/rules/check-in";
import { USER_POINTS } from "@pulse/domain/rules/points";
import { postCheckIn } from "@/api/checkIns";
import { reasonOf, type Failure } from "@/api/result";
import { haptics } from "@/platform/haptics";
import { newId } from "@/platform/ids";
import type { LocationFailure, Position } from "@/platform/location";
import { askPosition } from "../position";
import { storedState } from "../storedState";
import type { Core } from "./core";

export type CheckInProblem = Failure | { kind: "device"; cause: LocationFailure | "mocked" };

export function createCheckIns({ device, api, folder, copies, mine, refresh }: Core) {
  /** By venue id: attempts that the server may have accepted without its answer arriving. */
  const unanswered = storedState(folder, "check-ins", {
    attempts: {} as Record<string, { actionId: string; at: number }>,
  });

  /** Once the cooldown is over, a new visit deserves a check-in of its own and not the old answer. */
  function openAttempts() {
    const attempts = Object.entries(unanswered.getState().attempts);
    return Object.fromEntries(
      attempts.filter(([, { at }]) => device.now() - at < CHECK_IN.cooldown)
    );
  }

  async function send(venue_id: string, position: Position): Promise<CheckInProblem | null> {
    const attempt = openAttempts()[venue_id] ?? { actionId: newId(), at: device.now() };
    unanswered.setState({ attempts: { ...openAttempts(), [venue_id]: attempt } });
    await unanswered.save();

    const { lat, lng, accuracyM: accuracy_m, isMocked: mocked } = position;
    const body = { venue_id, lat, lng, accuracy_m, mocked, action_id: attempt.actionId };
    const result = await postCheckIn(api, body);
    if (result.ok || result.failure.kind === "refused") {
      const { [venue_id]: _answered, ...attempts } = openAttempts();
      unanswered.setState({ attempts });
    }
    // Without an answer it may have counted, and then the venue says so.
    if (result.ok || result.failure.kind !== "refused") {
      void refresh();
      void copies.queries.invalidateQueries({ queryKey: [folder.prefix] });
    }
    if (result.ok) return null;
    return mocked && reasonOf(result.failure) === "low_accuracy"
      ? { kind: "device", cause: "mocked" }
      : result.failure;
  }

  /** Resolves to what went wrong, or to null once the user is checked in. */
  async function checkIn(venueId: string): Promise<CheckInProblem | null> {
    const fix = await askPosition(copies.queries, { precise: true });
    const problem =
      fix.status === "found"
        ? await send(venueId, fix.position)
        : ({ kind: "device", cause: fix.status } as const);
    haptics[problem ? "error" : "success"]();
    const values = { points: USER_POINTS.checkin };
    const hasVoted = Boolean(mine.getState().votes.ballots[venueId]?.vote);
    const key = hasVoted ? "checkIn.doneWithVote" : "checkIn.done";
    if (!problem) device.notify({ key, values, tone: "success" });
    return problem;
  }

  return { load: unanswered.load, checkIn };
}
