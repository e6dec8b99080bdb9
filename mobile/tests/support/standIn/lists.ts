import { editList, editLoses, impliedSaves, replacesCopy } from "@pulse/domain/rules/lists";
import { ReportRequest } from "@pulse/domain/schemas/reports";
import { randomUUID } from "node:crypto";
import { foldName } from "@pulse/domain/rules/names";
import { isoTime } from "@pulse/domain/rules/time";
import { straightWalk } from "@pulse/domain/rules/walks";
import { ListEditRequest, ListsRequest } from "@pulse/domain/schemas/lists";
import { SuggestionRequest } from "@pulse/domain/schemas/suggestions";
import { WalkQuery } from "@pulse/domain/schemas/walks";
import { listedVenues, open, Refused, timeOf, venueOf } from "./state";
import { cast } from "./voting";

const venuesOf = (server, list) => list.venue_ids.map((id) => venueOf(server, id));
const liveLists = (server) => server.user?.lists.filter(({ deleted }) => !deleted) ?? [];
const listsAnswer = (server) => ({
  lists: liveLists(server).map((list) => ({
    taken_down: false,
    ...list,
    venues: venuesOf(server, list),
  })),
});

function findList(server, matches) {
  const list = liveLists(server).find(matches);
  if (!list) throw new Refused(404, "not_found");
  return list;
}

function storeList(server, list, at) {
  const { user } = server;
  const stored = user.lists.find(({ id }) => id === list.id);
  if (stored) Object.assign(stored, list);
  else user.lists.push({ share_token: null, ...list });
  for (const id of impliedSaves(list.venue_ids, (one) => user.ballots.get(one)?.saved)) {
    user.ballots.set(id, { ...cast(server, id, "save", at), saved: true });
  }
}

export const listRoutes = {
  "GET /lists": ({ server }) => listsAnswer(server),

  "PUT /lists": ({ server, user, body }) => {
    for (const list of ListsRequest.parse(body).lists) {
      const stored = user.lists.find(({ id }) => id === list.id);
      const at = Math.min(Date.parse(list.updated_at), server.now());
      if (stored && list.deleted) stored.share_token = null;
      if (stored && !replacesCopy(Date.parse(stored.updated_at), at, server.now())) continue;
      storeList(server, { deleted: false, venue_ids: [], ...list, updated_at: isoTime(at) }, at);
    }
    return listsAnswer(server);
  },

  "PATCH /lists/:id": ({ server, params, body }) => {
    const { edit, acted_at } = ListEditRequest.parse(body);
    const list = findList(server, ({ id }) => id === params.id);
    const at = timeOf(server, acted_at);
    const storedAt = Date.parse(list.updated_at);
    const applied = !editLoses(edit, at, storedAt, server.now());
    const updated_at = isoTime(Math.min(Math.max(storedAt, at), server.now()));
    if (applied) storeList(server, { ...editList(list, edit), updated_at }, at);
    return { list: listsAnswer(server).lists.find(({ id }) => id === list.id), applied };
  },

  "POST /lists/:id/share": ({ server, params }) => {
    const list = findList(server, ({ id }) => id === params.id);
    list.share_token ??= randomUUID();
    return { token: list.share_token, url: `https://pulse.example/s/${list.share_token}` };
  },

  "DELETE /lists/:id/share": ({ server, params }) => {
    findList(server, ({ id }) => id === params.id).share_token = null;
    return { ok: true };
  },

  "GET /shared/:token": open(({ server, params }) => {
    const list = findList(server, ({ share_token }) => share_token === params.token);
    return { title: list.title, venues: venuesOf(server, list) };
  }),

  "GET /curator-lists": open(({ server, query }) => ({
    lists: server.curatorLists.filter(({ city }) => city === query.city),
  })),

  "POST /suggestions": ({ server, user, body }) => {
    const { name, city, category } = SuggestionRequest.parse(body);
    const twin = listedVenues(server, { city }).find((v) => foldName(v.name) === foldName(name));
    if (twin) throw new Refused(409, "already_listed", { venue_id: twin.id });
    const pending = { status: "pending", venue_id: null, created_at: isoTime(server.now()) };
    user.suggestions.push({ id: randomUUID(), name, city, category, ...pending });
    return { suggestion: user.suggestions.at(-1) };
  },

  "POST /reports": ({ server, body }) => {
    const { venue_id = null, curator_list_id = null, reason } = ReportRequest.parse(body);
    const subject = venue_id ? "venue" : curator_list_id ? "curator_list" : "shared_list";
    const filed = { id: randomUUID(), status: "open", created_at: isoTime(server.now()) };
    return { report: { ...filed, subject, venue_id, curator_list_id, reason } };
  },

  "GET /suggestions": ({ user }) => ({ suggestions: user.suggestions.toReversed() }),

  "GET /route": ({ query }) => straightWalk(WalkQuery.parse(query).stops),
};
