// What release 0.2.0 stored.
import { editList, type ListEdit } from "@pulse/domain/rules/lists";
import type { UserList } from "@pulse/domain/schemas/lists";
import type { Venue } from "@pulse/domain/schemas/venues";
import { readValue, valuesUnder } from "@/platform/storage";
import { storageKeyOf } from "../copies";
import { mendEach, rootOf, type Convert, type Old } from "./formats";

/** A list that was new, deleted or edited offline, as it waited in the outbox. */
interface WholeList {
  id: string;
  order: number;
  list: UserList;
  deleted?: boolean;
}

/** For a venue, a Top 10 entry, a list, a duel's answer from 0.1.0 and a category. */
function withNewFields(value: Old): object {
  if (value.ranks)
    return { likes: 0, skips: 0, from_overture: false, from_foursquare: false, ...value };
  // Likes without their skips would read as "all liked it".
  if (value.venue && "likes" in value) return { ...value, likes: 0, skips: 0 };
  if (value.id && value.title && value.venues) return { taken_down: false, ...value };
  if (value.offerId) return { venueIds: [], ...value };
  return value.name_tr ? { ranked_count: 0, ...value } : value;
}

/** The edits that made `list` out of the server's copy. `resaved` may have left it and come back. */
function editsBetween(copy: UserList | undefined, list: UserList, resaved: unknown[]) {
  const edits: { edit: ListEdit; venue?: Venue }[] = [];
  const before = copy ?? { title: "", venue_ids: [] as string[], venues: [] };
  for (const venue of before.venues.filter(({ id }) => !list.venue_ids.includes(id))) {
    edits.push({ edit: { type: "remove", venue_id: venue.id }, venue });
  }
  list.venues.forEach((venue, index) => {
    const edit = { type: "add", venue_id: venue.id } as const;
    if (!before.venue_ids.includes(venue.id)) edits.push({ edit, venue });
    else if (resaved.includes(venue.id)) edits.push({ edit: { ...edit, index }, venue });
  });
  const { venue_ids } = edits.reduce((edited, { edit }) => editList(edited, edit), before);
  if (venue_ids.join() !== list.venue_ids.join()) {
    edits.push({ edit: { type: "reorder", venue_ids: list.venue_ids } });
  }
  if (before.title !== list.title) edits.push({ edit: { type: "rename", title: list.title } });
  return edits;
}

/** Sent whole, the list would erase what other devices have done to it. */
async function actionsFor(owner: string, { list, deleted }: WholeList): Promise<object[]> {
  const { id, title, position, share_token } = list;
  const at = Date.parse(list.updated_at);
  if (deleted) return [{ type: "list-delete", list: { id, title, share_token }, at }];

  const copies = await readValue<{ data: UserList[] }>(
    storageKeyOf([rootOf(2) + owner, "mine", "lists"])
  );
  const copy = copies?.data.find((one) => one.id === id);
  const waiting = await Promise.all(
    [2, 3].map((format) =>
      valuesUnder<{ kind?: string; venue: Venue }>(`${rootOf(format)}${owner}outbox/`)
    )
  );
  const saved = waiting.flat().map(({ kind, venue }) => kind === "save" && venue.id);
  return [
    // Dated before anything else, since the server may have the list already.
    ...(copy ? [] : [{ type: "list-create", list: { id, title, position }, at: 0 }]),
    ...editsBetween(copy, list, saved).map((one) => ({
      type: "list-edit",
      list: { id, title },
      at,
      ...one,
    })),
  ];
}

export const fromFormat2: Convert = async (owner, name, old) => {
  const prefix = rootOf(3) + owner;
  const mended = (value: object) => mendEach(value, withNewFields);
  if (old.type === "whole-list") {
    const whole = old as unknown as WholeList;
    return (await actionsFor(owner, whole)).map((action, index) => {
      // Made from the old id, so that an upgrade that is cut short and repeated adds nothing twice.
      const id = whole.id.slice(0, -3) + String(index).padStart(3, "0");
      return [
        `${prefix}outbox/${id}`,
        mended({ ...action, id, order: whole.order + index / 1000 }),
      ];
    });
  }
  if (name.startsWith("copies/")) {
    const [, ...query] = old.key as unknown as unknown[];
    return [[prefix + name, mended({ ...old, key: [prefix, ...query] })]];
  }
  if (name === "hands") {
    // Those with an order were the rows of Places you know.
    const hands = (old.hands as unknown as { key: string }[]).filter(
      ({ key }) => !key.includes('"order":')
    );
    return [[prefix + name, mended({ hands })]];
  }
  if (name === "preferences") return [[prefix + name, { ...old, shortcutsOffered: undefined }]];
  return [[prefix + name, mended(old)]];
};
