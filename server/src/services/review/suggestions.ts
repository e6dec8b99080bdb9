import { foldName } from "@pulse/domain/rules/names";
import { USER_POINTS } from "@pulse/domain/rules/points";
import { isoTime } from "@pulse/domain/rules/time";
import type { Page } from "@pulse/domain/schemas/review";
import type {
  Approval,
  ApprovalAnswer,
  ReviewedSuggestion,
  SuggestionsQuery,
} from "@pulse/domain/schemas/review-catalogue";
import { awardBadges } from "../voting/badges";
import type { VenueRow } from "../guide/catalogue";
import { Refusal } from "../refusal";
import { addPoints, lockUsers } from "../accounts/users";
import { writeCatalogue, type CatalogueWrite } from "./catalogue-write";
import type { ReviewContext } from "./review-context";
import { changesOf } from "./edits";
import { readPage } from "./paging";
import {
  alreadyListed,
  answerWithVenue,
  checkPosition,
  contentOf,
  fieldsOf,
  findTwins,
  insertVenue,
  readVenue,
} from "./venue-rows";

/** Pending ones oldest first, as a queue; decided ones newest first. */
export async function listSuggestions(
  review: ReviewContext,
  query: SuggestionsQuery
): Promise<Page<ReviewedSuggestion>> {
  const page = await readPage(
    review.read
      .selectFrom("suggestions")
      .selectAll()
      .where("status", "=", query.status)
      .orderBy("created_at", query.status === "pending" ? "asc" : "desc")
      .orderBy("id"),
    query
  );
  const guide = await review.guide.current();
  const { catalogue } = guide;
  const items = page.items.map(({ id, name, status, ...row }) => {
    const city = catalogue.cityAt(row.city_key);
    return {
      id,
      name,
      status,
      city: city.slug,
      category: catalogue.categoryAt(row.category_key).slug,
      venue: row.venue_key === null ? null : guide.presentAll([row.venue_key])[0]!,
      has_namesake: catalogue.namesakes(city, name).length > 0,
      created_at: isoTime(row.created_at),
    };
  });
  return { ...page, items };
}

async function readSuggestion({ tx }: CatalogueWrite, id: string) {
  const row = await tx
    .selectFrom("suggestions")
    .selectAll()
    .where("id", "=", id)
    .executeTakeFirst();
  if (!row) throw new Refusal(404, "not_found", "There is no such suggestion.");
  return row;
}

const alreadyDecided = (status: string): Refusal =>
  new Refusal(409, "already_decided", `This suggestion was already ${status}.`);

/** Marks the city's pending suggestions of these names as added, and pays each person once. */
export async function acceptSuggestions(
  { tx, now }: CatalogueWrite,
  venue: Pick<VenueRow, "key" | "city_key">,
  names: readonly string[]
): Promise<string[]> {
  const folded = names.map(foldName);
  const pending = await tx
    .selectFrom("suggestions")
    .select(["id", "name"])
    .where("status", "=", "pending")
    .where("city_key", "=", venue.city_key)
    .execute();
  const ids = pending.filter(({ name }) => folded.includes(foldName(name))).map(({ id }) => id);
  if (ids.length === 0) return ids;

  const paidBefore = await tx
    .selectFrom("suggestions")
    .select("user_key")
    .where("venue_key", "=", venue.key)
    .execute();
  // The owners are read from the update itself, since a merge may have changed one meanwhile.
  const owners = await tx
    .updateTable("suggestions")
    .set({ status: "added", venue_key: venue.key })
    .where("id", "in", ids)
    .returning("user_key")
    .execute();
  const unpaid = new Set(owners.map(({ user_key }) => user_key));
  for (const { user_key } of paidBefore) unpaid.delete(user_key);
  if (unpaid.size === 0) return ids;
  for (const user of (await lockUsers(tx, [...unpaid])).values()) {
    await addPoints(tx, user, USER_POINTS.suggestion);
    await awardBadges(tx, user, { acceptedSuggestions: 1 }, now);
  }
  return ids;
}

/**
 * If the venue has been listed on that spot since it was suggested, that one is credited. So a
 * repeat of an approval, whose answer was lost, finds its own venue and succeeds.
 */
export async function approveSuggestion(
  review: ReviewContext,
  id: string,
  approval: Approval
): Promise<ApprovalAnswer> {
  const { ids, was_listed } = await writeCatalogue(review, async (write) => {
    const { name, city_key, category_key, status, venue_key } = await readSuggestion(write, id);
    const city = write.directory.cityAt(city_key).slug;
    const category = write.directory.categoryAt(category_key).slug;
    const fields = { name, city, category, ...approval };
    const content = contentOf(write, fields);
    const twins = await findTwins(write, content);
    if (status !== "pending") {
      const added = twins.find(({ key }) => key === venue_key);
      if (!added) throw alreadyDecided(status);
      const dropped = changesOf(fieldsOf(write, await readVenue(write, added.id)), fields);
      return { ids: [added.id], was_listed: dropped.length > 0, isRepeat: true };
    }
    checkPosition(write, content);
    const listed = twins.find((twin) => twin.status === "active" && twin.city_key === city_key);
    if (!listed && twins[0]) throw alreadyListed(twins[0]);
    const venue = listed ?? (await insertVenue(write, content));
    const accepted = await acceptSuggestions(write, venue, [name, venue.name]);
    return { ids: [venue.id, ...accepted], was_listed: Boolean(listed) };
  });
  return { ...(await answerWithVenue(review, ids[0]!)), was_listed };
}

export async function rejectSuggestion(review: ReviewContext, id: string): Promise<void> {
  await writeCatalogue(review, async (write) => {
    const { status } = await readSuggestion(write, id);
    if (status === "rejected") return { isRepeat: true };
    if (status === "added") throw alreadyDecided(status);
    await write.tx
      .updateTable("suggestions")
      .set({ status: "rejected" })
      .where("id", "=", id)
      .execute();
    return { ids: [id] };
  });
}
