// A ballot as `GET /votes` gives it, and the way back.
import type { MyBallot, MyBallotState } from "./votes";
import { isoTime } from "../rules/time";
import type { Ballot, BallotState, VoteKind } from "../rules/votes";
import { Standing } from "../rules/weight";

type SentBallot = Omit<MyBallot, "venue_id" | "city" | "category">;

function presentState({ vote, beforeSave, saved, points }: BallotState): MyBallotState {
  const voided = [vote, beforeSave].flatMap((one) =>
    one?.standing === Standing.void ? one.kind : []
  );
  const state = { kind: vote?.kind ?? null, before_save: beforeSave?.kind ?? null, saved, points };
  return voided.length > 0 ? { ...state, void: voided } : state;
}

export function presentBallot(ballot: Ballot): SentBallot {
  return {
    ...presentState(ballot),
    acted_at: isoTime(ballot.actedAt),
    action_id: ballot.actionId,
    before_swipe: ballot.beforeSwipe && presentState(ballot.beforeSwipe),
  };
}

/** A device does without each vote's own time, so that is not sent. */
export function ballotFrom(sent: SentBallot): Ballot {
  const at = Date.parse(sent.acted_at);
  const stateFrom = ({
    kind,
    before_save,
    void: voided,
    saved,
    points,
  }: MyBallotState): BallotState => {
    const voteOf = (cast: VoteKind | null) =>
      cast && {
        kind: cast,
        at,
        standing: voided?.includes(cast) ? Standing.void : Standing.counted,
      };
    return { vote: voteOf(kind), beforeSave: voteOf(before_save), saved, points };
  };
  return {
    ...stateFrom(sent),
    actedAt: at,
    actionId: sent.action_id,
    beforeSwipe: sent.before_swipe && stateFrom(sent.before_swipe),
  };
}
