import type { Lesson } from "@pulse/domain/rules/deck-counts";
import type { Context } from "../context";
import type { StoredVenue } from "../guide/catalogue";

export function teachDeck(_ctx: Context, _venue: StoredVenue, _lesson: Lesson): void {}
