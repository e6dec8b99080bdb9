import type { UserList } from "@pulse/domain/schemas/lists";
import type { Venue } from "@pulse/domain/schemas/venues";
import type { Core } from "./core";
import type { createLists } from "./lists";

/** Takes a venue out of a list or out of All saved, with a notice that offers to put it back. */
export function createRemovals(
  { device, mine, act }: Core,
  lists: ReturnType<typeof createLists>,
  onUnsaved: () => void
) {
  const announce = ({ name }: Venue, undo?: () => unknown) =>
    device.notify({ key: "saved.removed", values: { name }, undo });

  return {
    async removeFromList(list: UserList, venue: Venue): Promise<void> {
      if (await lists.remove(list.id, venue)) announce(venue, () => lists.restore(venue, [list]));
    },

    async unsave(venue: Venue) {
      const before = mine.getState();
      const action = await act(() => ({ type: "unsave", venue }), onUnsaved);
      const kind = before.votes.ballots[venue.id]?.vote?.kind;
      async function undo(): Promise<void> {
        if (!(await act(() => ({ type: "vote", venue, kind: "save" })))) return;
        // Saving is a vote, and has just replaced the one that stood.
        if (kind && kind !== "save") await act(() => ({ type: "vote", venue, kind }));
        await lists.restore(venue, before.lists);
      }
      // A venue that is no longer listed cannot be saved again.
      if (action) announce(venue, venue.status === "active" ? undo : undefined);
      return action;
    },
  };
}
