import { levelProgress } from "@pulse/domain/rules/points";
import type { Profile } from "@pulse/domain/schemas/profile";
import { haptics } from "@/services/haptics";
import { actionRefused } from "@/services/outbox";
import { notify } from "./notices";

actionRefused.listen((action, reason) => {
  const tone = "error";
  if (reason === "storage_full") notify({ key: "sync.storageFull", tone });
  else if (action.type === "duel") {
    if (action.winnerId === null) return;
    notify({ key: reason === "duel_limit" ? "sync.duelLimit" : "sync.duelRefused", tone });
  } else {
    const key = reason === "unknown_venue" ? "sync.venueGone" : "sync.voteRefused";
    notify({ key, values: { name: action.venue.name }, tone });
  }
});

let highest: { userId: string; level: number } | null = null;

/** Announces each level once, even if Undo takes the user back over its line. */
export function announceLevel({ user_id, points }: Profile): void {
  const { level, id } = levelProgress(points).current;
  const known = highest?.userId === user_id ? highest.level : null;
  if (known !== null && level <= known) return;
  highest = { userId: user_id, level };
  if (known === null) return;
  haptics.success();
  notify({ key: "sync.levelReached", values: { level: id }, tone: "success" });
}
