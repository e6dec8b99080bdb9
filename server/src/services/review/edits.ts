import { isDeepStrictEqual } from "node:util";
import type { Change, FieldValue } from "@pulse/domain/schemas/review";
import { Refusal } from "../refusal";

type Fields = Partial<Record<string, FieldValue>>;

/**
 * What an edit changes in the present values. `base` holds those that its author started from: a
 * field that someone else has changed since is refused, so that neither change is lost unseen.
 */
export function changesOf(present: Fields, edit: Fields, base: Fields = {}): Change[] {
  const changes = Object.entries(edit)
    .map(([field, to]) => ({ field, from: present[field] ?? null, to: to ?? null }))
    .filter(({ from, to }) => !isDeepStrictEqual(from, to));
  const clash = changes.find(
    ({ field, from }) => field in base && !isDeepStrictEqual(base[field], from)
  );
  if (!clash) return changes;
  throw new Refusal(409, "changed_meanwhile", `Someone else has changed ${clash.field}.`, {
    field: clash.field,
    present: clash.from,
  });
}
