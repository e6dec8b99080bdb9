import { randomUUID } from "node:crypto";
import { isSameSuggestion, MAX_PENDING_SUGGESTIONS } from "@pulse/domain/rules/suggestions";
import { isoTime } from "@pulse/domain/rules/time";
import type {
  Suggestion,
  SuggestionAnswer,
  SuggestionRequest,
  SuggestionsAnswer,
} from "@pulse/domain/schemas/suggestions";
import type { Selectable } from "kysely";
import type { Queries } from "../../infrastructure/database/database";
import type { Tables } from "../../infrastructure/database/tables";
import { performOnce } from "../voting/actions";
import type { Context } from "../context";
import type { CityRow, Catalogue } from "./catalogue";
import { Refusal } from "../refusal";
import type { Caller } from "../accounts/sessions";

type SuggestionRow = Selectable<Tables["suggestions"]>;

function presentSuggestion(catalogue: Catalogue, row: SuggestionRow): Suggestion {
  return {
    id: row.id,
    name: row.name,
    city: catalogue.cityAt(row.city_key).slug,
    category: catalogue.categoryAt(row.category_key).slug,
    status: row.status,
    venue_id: row.venue_key === null ? null : catalogue.venueAt(row.venue_key)!.id,
    created_at: isoTime(row.created_at),
  };
}

const suggestionsOf = (db: Queries, userKey: number) =>
  db.selectFrom("suggestions").selectAll().where("user_key", "=", userKey);

export function pendingSuggestions(db: Queries, userKey: number): Promise<SuggestionRow[]> {
  return suggestionsOf(db, userKey).where("status", "=", "pending").execute();
}

function refuseIfListed(catalogue: Catalogue, city: CityRow, name: string): void {
  const listed = catalogue.namesakes(city, name).find(({ status }) => status === "active");
  if (listed) throw new Refusal(409, "already_listed", "Already listed.", { venue_id: listed.id });
}

export async function suggestVenue(
  ctx: Context,
  caller: Caller,
  request: SuggestionRequest
): Promise<SuggestionAnswer> {
  const { catalogue } = await ctx.guide.current();
  const action = { kind: "suggestion", actionId: request.action_id } as const;
  return performOnce(ctx, caller, action, async (tx, user, now) => {
    const city = catalogue.liveCity(request.city);
    const row: SuggestionRow = {
      id: randomUUID(),
      user_key: user.key,
      name: request.name,
      city_key: city.key,
      category_key: catalogue.category(request.category).key,
      status: "pending",
      venue_key: null,
      created_at: now,
    };
    refuseIfListed(catalogue, city, row.name);

    const pending = await pendingSuggestions(tx, user.key);
    const earlier = pending.find((other) => isSameSuggestion(row, other));
    if (earlier) return { suggestion: presentSuggestion(catalogue, earlier) };
    if (pending.length >= MAX_PENDING_SUGGESTIONS) {
      const message = `At most ${MAX_PENDING_SUGGESTIONS} of your suggestions can wait for review.`;
      throw new Refusal(422, "suggestion_limit", message);
    }
    await tx.insertInto("suggestions").values(row).execute();
    return { suggestion: presentSuggestion(catalogue, row) };
  });
}

export async function listMySuggestions(ctx: Context, caller: Caller): Promise<SuggestionsAnswer> {
  const rows = await suggestionsOf(ctx.db.read, caller.key)
    .orderBy("created_at", "desc")
    .orderBy("id")
    .execute();
  const { catalogue } = await ctx.guide.current();
  return { suggestions: rows.map((row) => presentSuggestion(catalogue, row)) };
}
