import { MAX_PASSES_PER_BATCH } from "@pulse/domain/rules/passes";
import { newId } from "@/platform/ids";
import { subjectsOf, type Action } from "./actions";

/**
 * Joins a pass that is about to be sent with those behind it, which overtake actions on other
 * venues. A batch with an id is frozen: the server answers a repeat of it without reading it.
 */
export function passBatch<A extends Action>(first: A, waiting: readonly A[]) {
  if (first.type !== "pass" || first.batchId) return null;
  const batch = { ...first, batchId: newId(), venues: [...first.venues] };
  const joined: A[] = [];
  const index = waiting.indexOf(first);
  const overtaken = new Set(waiting.slice(0, index).flatMap(subjectsOf));
  for (const action of waiting.slice(index + 1)) {
    const subjects = subjectsOf(action);
    // The batch takes its latest pass's time, which must not be after a later action on its venues.
    if (batch.venues.some(({ id }) => subjects.includes(id))) break;
    const canJoin =
      action.type === "pass" &&
      !action.batchId &&
      !subjects.some((id) => overtaken.has(id)) &&
      batch.venues.length + subjects.length <= MAX_PASSES_PER_BATCH;
    if (canJoin) {
      batch.venues.push(...action.venues);
      batch.at = Math.max(batch.at, action.at);
      joined.push(action);
    } else subjects.forEach((id) => overtaken.add(id));
  }
  return { kept: batch, dropped: joined };
}
