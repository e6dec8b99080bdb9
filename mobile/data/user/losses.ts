import type { Device } from "../device";
import type { Action, Answer } from "./actions";

/** Whether the server took the action, but kept a later change to its list instead. */
export function hasLost(action: Action, { applied, lists }: Answer): boolean {
  if (action.type === "list-delete") return Boolean(lists?.some(({ id }) => id === action.list.id));
  return applied === false;
}

const joined = (earlier: string, separator: string, text: string): string =>
  earlier.includes(text) ? earlier : [earlier, text].filter(Boolean).join(separator);

/** Tells the user that an action of theirs did not apply. */
export function reportLoss(device: Device, action: Action, why: string): void {
  const say = (key: string, values: Record<string, string>) =>
    device.notify({ key, values, tone: "error" });
  if ("list" in action) {
    // The new notice replaces the one on screen, so it must name that one's lists too.
    const key = "sync.listNotKept";
    const shown = device.notices.getState().find((notice) => notice.key === key)?.values;
    const titles = joined(`${shown?.titles ?? ""}`, ", ", `“${action.list.title}”`);
    say(key, { titles, why: joined(`${shown?.why ?? ""}`, " ", why) });
  } else if ("venue" in action) say("sync.refused", { name: action.venue.name, why });
  else if (action.type === "duel" && action.winnerId) say("sync.duelRefused", { why });
}
