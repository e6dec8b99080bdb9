import { createHash } from "node:crypto";
import { foldName } from "@pulse/domain/rules/names";
import type { User } from "../accounts/users";
import { Refusal } from "../refusal";

/** A user's list or a curator's. */
interface Worded {
  title: string;
  intro?: string;
  taken_down_words: string;
}

/** Folded, so that another case or a full stop makes no new words. */
const hashOf = ({ title, intro = "" }: Worded): string =>
  createHash("sha256")
    .update(foldName(title + intro))
    .digest("base64url");

/** Whether a reviewer has ever taken this list down with the words that it has now. */
export const isTakenDown = (list: Worded): boolean => list.taken_down_words.includes(hashOf(list));

/** The list's `taken_down_words`, with its present words among them. */
export const withWordsTakenDown = (list: Worded): string =>
  isTakenDown(list) ? list.taken_down_words : `${list.taken_down_words} ${hashOf(list)}`;

export function checkMayBePublic(owner: User, list: Worded): void {
  if (owner.blocked) {
    throw new Refusal(403, "blocked", "A blocked identity shares and publishes nothing.");
  }
  if (isTakenDown(list)) {
    throw new Refusal(409, "taken_down", "A reviewer took this list down. Change its words first.");
  }
}
