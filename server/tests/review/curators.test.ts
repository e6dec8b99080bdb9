import { randomUUID } from "node:crypto";
import { expect, test } from "vitest";
import { addReviewer } from "../../src/services/accounts/accounts";
import { items, refusal, startReview } from "./support";

const grant = (reviewer, email, display_name = "Ege Sofrası") =>
  reviewer.put("/review/curators", { email, display_name });

test("the role goes to the account of that mailbox, or to a new one", async () => {
  const { world, reviewer } = await startReview();
  const person = await world.linked({ email: "egesofrasi@gmail.com" });

  await grant(reviewer, " Ege.Sofrasi+pulse@Gmail.com");
  await grant(reviewer, "new@example.com", "First name");
  await grant(reviewer, "new@example.com", "Second name");

  expect(await person.me()).toMatchObject({ role: "curator", display_name: "Ege Sofrası" });
  expect(await items(reviewer, "/review/curators")).toMatchObject([
    { user_id: person.id },
    { email: "new@example.com", display_name: "Second name", published_lists: 0 },
  ]);
});

test("a reviewer is neither made a curator nor revoked as one", async () => {
  const { reviewer } = await startReview();
  expect(refusal(await grant(reviewer, reviewer.email))).toEqual([409, "is_reviewer"]);
  const revoked = await reviewer.delete(`/review/curators/${reviewer.id}`);
  expect(refusal(revoked)).toEqual([404, "not_found"]);
  expect((await reviewer.me()).role).toBe("reviewer");
});

test("losing the role unpublishes that curator's lists alone", async () => {
  const { world, reviewer } = await startReview();
  const venue = await world.addVenue();
  const [leaving, staying] = [await world.curator(), await world.curator()];
  const publish = (curator, title) =>
    curator.put(`/curator-lists/${randomUUID()}`, {
      city: "izmir",
      title,
      intro: "",
      venue_ids: [venue.id],
      status: "published",
    });
  await publish(leaving, "Gone");
  await publish(staying, "Kept");

  await reviewer.delete(`/review/curators/${leaving.id}`);
  expect((await publish(leaving, "Again")).status).toBe(403);
  await grant(reviewer, leaving.email);

  const { lists } = (await world.nobody.get("/curator-lists", { city: "izmir" })).body;
  expect(lists).toMatchObject([{ title: "Kept" }]);
  const curators = await items(reviewer, "/review/curators");
  expect(curators.map(({ published_lists }) => published_lists)).toEqual([0, 1]);
});

test("a curator who is made a reviewer keeps their lists as drafts", async () => {
  const { world } = await startReview();
  const [curator, { id }] = [await world.curator(), await world.addVenue()];
  await curator.put(`/curator-lists/${id}`, {
    city: "izmir",
    title: "Best",
    venue_ids: [id],
    status: "published",
  });
  await addReviewer(world.ctx, curator.email);
  expect(await world.rows("curator_lists")).toMatchObject([
    { status: "draft", published_at: null },
  ]);
});

test("adding an existing curator is refused, and a late rename does not bring the role back", async () => {
  const { world, reviewer } = await startReview();
  const curator = await world.curator({ display_name: "Ege Sofrası" });
  const grant = { email: curator.email, display_name: "Other", only_new: true };
  const { body } = await reviewer.put("/review/curators", grant);
  expect(body).toMatchObject({ reason: "already_curator", field: "email" });

  await reviewer.delete(`/review/curators/${curator.id}`);
  const rename = await reviewer.patch(`/review/curators/${curator.id}`, { display_name: "Late" });
  expect(rename.status).toBe(404);
  expect(await curator.me()).toMatchObject({ role: "user", display_name: "Ege Sofrası" });
});
