import { MyPassesAnswer } from "@pulse/domain/schemas/deck";
import { DistrictsAnswer } from "@pulse/domain/schemas/districts";
import { randomUUID } from "node:crypto";
import { isoTime } from "@pulse/domain/rules/time";
import { CategoriesAnswer } from "@pulse/domain/schemas/categories";
import { CheckInAnswer } from "@pulse/domain/schemas/check-ins";
import { CitiesAnswer } from "@pulse/domain/schemas/cities";
import { CuratorListsAnswer } from "@pulse/domain/schemas/curators";
import { OffersAnswer } from "@pulse/domain/schemas/duels";
import { ListsAnswer } from "@pulse/domain/schemas/lists";
import { Profile } from "@pulse/domain/schemas/profile";
import { SuggestionsAnswer } from "@pulse/domain/schemas/suggestions";
import { Top10Answer } from "@pulse/domain/schemas/top10";
import { SearchAnswer, VenueDetail, VenuesAnswer } from "@pulse/domain/schemas/venues";
import { MyVotesAnswer, PicksAnswer } from "@pulse/domain/schemas/votes";
import { WalkAnswer } from "@pulse/domain/schemas/walks";
import { describe, expect, it } from "vitest";
import { SERVERS } from "./servers";

const city = "izmir";
const voteFor = ({ id }, kind) => ({ venue_id: id, kind, action_id: randomUUID() });
const idsOf = (venues) => venues.map(({ id }) => id).sort();

describe.each(SERVERS)("%s", (_, start) => {
  it("answers each read in the shape of its schema", async () => {
    const { answer, venues } = await start();
    await answer("PUT /votes", voteFor(venues[0], "save"));
    await answer("PUT /votes", voteFor(venues[1], "like"));
    await answer("PUT /passes", { venue_ids: [venues[2].id] });
    await answer("POST /suggestions", { name: "Yeni Yer", city, category: "burger" });
    for (const [route, schema, query] of [
      ["GET /cities", CitiesAnswer],
      ["GET /categories", CategoriesAnswer, { city }],
      ["GET /venues", VenuesAnswer, { city }],
      ["GET /venues/search", SearchAnswer, { city, q: "venue" }],
      [`GET /venues/${venues[0].id}`, VenueDetail],
      ["GET /top10", Top10Answer, { city, category: "burger", view: "trend" }],
      ["GET /me", Profile],
      ["GET /votes", MyVotesAnswer],
      ["GET /passes", MyPassesAnswer],
      ["GET /picks", PicksAnswer, { city }],
      ["GET /districts", DistrictsAnswer, { city }],
      ["GET /venues/listed", VenuesAnswer, { ids: venues[0].id }],
      ["GET /saved", VenuesAnswer],
      ["GET /duels/next", OffersAnswer, { city }],
      ["GET /curator-lists", CuratorListsAnswer, { city }],
      ["GET /suggestions", SuggestionsAnswer],
      ["GET /route", WalkAnswer, { stops: "38.43,27.14;38.44,27.15" }],
    ]) {
      expect(schema.safeParse(await answer(route, query)).error, route).toBeUndefined();
    }
  });

  it("refuses with the same statuses and reasons", async () => {
    const { refusal, venues } = await start();
    const duplicate = { name: venues[0].name.toUpperCase(), city, category: "burger" };
    expect([
      await refusal("GET /me", {}, { Authorization: "Bearer unknown" }),
      await refusal("GET /me", {}, { "pulse-database": randomUUID() }),
      await refusal("PUT /votes", voteFor(venues[0], "love")),
      await refusal("PUT /votes", voteFor({ id: randomUUID() }, "like")),
      await refusal("POST /duels", { offer_id: randomUUID(), winner_id: null }),
      await refusal("POST /suggestions", duplicate),
    ]).toEqual([
      "401 unauthorized",
      "409 other_database",
      "400 invalid_request",
      "404 unknown_venue",
      "404 unknown_offer",
      "409 already_listed",
    ]);
  });

  it("deals neither voted, passed nor excluded venues", async () => {
    const { answer, venues } = await start();
    await answer("PUT /votes", voteFor(venues[0], "skip"));
    await answer("PUT /passes", { venue_ids: idsOf(venues.slice(2, 4)) });
    await answer(`DELETE /passes/${venues[3].id}`);
    const deck = await answer("GET /venues", { city, exclude: venues[1].id });
    expect(idsOf(deck.venues)).toEqual(idsOf(venues.slice(3)));
  });

  it("replaces, repeats, unsaves and undoes votes", async () => {
    const { answer, venues } = await start();
    const [{ id }] = venues;
    const like = voteFor({ id }, "like");
    const first = await answer("PUT /votes", like);
    expect(first).toMatchObject({ vote: { kind: "like", weight: 0.4 }, profile: { points: 1 } });
    await answer("PUT /votes", voteFor({ id }, "save"));
    expect(await answer("PUT /votes", like)).toEqual(first);
    await answer(`DELETE /votes/${id}`, { undoes: like.action_id });
    expect(idsOf((await answer("GET /saved")).venues)).toEqual([id]);

    await answer(`DELETE /saved/${id}`);
    const { votes } = await answer("GET /votes");
    expect(votes).toMatchObject([{ kind: "like", saved: false, points: 2 }]);
    const skip = voteFor({ id }, "skip");
    await answer("PUT /votes", skip);
    const undone = await answer(`DELETE /votes/${id}`, { undoes: skip.action_id });
    expect(undone.profile.points).toBe(2);
    expect((await answer("GET /votes")).votes).toMatchObject([{ kind: "like" }]);
  });

  it("keeps five offers open, each good once", async () => {
    const { answer, refusal } = await start();
    const { offers } = await answer("GET /duels/next", { city });
    expect(offers).toHaveLength(5);
    expect((await answer("GET /duels/next", { city })).offers).toEqual(offers);
    const duel = { offer_id: offers[0].id, winner_id: offers[0].left.id };
    expect((await answer("POST /duels", duel)).profile.points).toBe(2);
    expect(await refusal("POST /duels", duel)).toBe("404 unknown_offer");
    await answer("POST /duels", { offer_id: offers[1].id, winner_id: null });
    expect((await answer("GET /duels/next", { city })).duels_left).toBe(29);
  });

  it("checks in once, and gives a retry the first answer", async () => {
    const { answer, refusal, venues } = await start();
    const [{ id, lat, lng }] = venues;
    const here = { venue_id: id, lat, lng, accuracy_m: 20 };
    expect(await refusal("POST /checkins", { ...here, accuracy_m: 101 })).toBe("422 low_accuracy");
    expect(await refusal("POST /checkins", { ...here, lat: lat + 0.01 })).toBe("422 too_far");
    const checkIn = { ...here, action_id: randomUUID() };
    const first = CheckInAnswer.parse(await answer("POST /checkins", checkIn));
    expect(await answer("POST /checkins", checkIn)).toEqual(first);
    expect(await refusal("POST /checkins", here)).toBe("422 too_soon");
  });

  it("syncs and edits a list, keeps its venues saved, and shares it until told to stop", async () => {
    const { answer, refusal, venues, now } = await start();
    const id = randomUUID();
    const list = { id, position: 0, venue_ids: [venues[0].id], updated_at: isoTime(now()) };
    await answer("PUT /lists", { lists: [{ ...list, title: "First" }] });
    const tie = await answer("PUT /lists", { lists: [{ ...list, title: "Second" }] });
    expect(ListsAnswer.parse(tie).lists).toMatchObject([{ title: "First" }]);
    expect(idsOf((await answer("GET /saved")).venues)).toEqual(list.venue_ids);
    const edit = { type: "add", venue_id: venues[1].id };
    expect((await answer(`PATCH /lists/${id}`, { edit })).list.venue_ids).toHaveLength(2);
    expect((await answer("GET /saved")).venues).toHaveLength(2);
    await answer(`DELETE /saved/${venues[0].id}`);
    expect((await answer("GET /lists")).lists).toMatchObject([{ venue_ids: [edit.venue_id] }]);
    const { token } = await answer(`POST /lists/${id}/share`);
    expect((await answer(`GET /shared/${token}`)).title).toBe("First");
    await answer(`DELETE /lists/${id}/share`);
    expect(await refusal(`GET /shared/${token}`)).toBe("404 not_found");
  });

  it("links an address by its code, and ends the session on signing out", async () => {
    const { answer, refusal, codeFor } = await start();
    const email = "ada@example.com";
    await answer("POST /auth/email/start", { email });
    const wrong = codeFor(email) === "111111" ? "222222" : "111111";
    expect(await refusal("POST /auth/email/verify", { email, code: wrong })).toBe("422 wrong_code");
    expect(await answer("POST /auth/email/verify", { email, code: codeFor(email) })).toMatchObject({
      status: "linked",
      profile: { email, is_anonymous: false },
    });
    await answer("POST /auth/signout");
    expect(await refusal("GET /me")).toBe("401 unauthorized");
  });
});
