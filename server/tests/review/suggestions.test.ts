import { randomUUID } from "node:crypto";
import { expect, test } from "vitest";
import { startWorld, times } from "../support";
import { items, KONAK, NEW_VENUE, refusal, startReview, suggest } from "./support";

const approve = (reviewer, { id }, body = KONAK) =>
  reviewer.post(`/review/suggestions/${id}/approve`, body);
const statuses = async (person) => (await person.export()).suggestions.map(({ status }) => status);

test("approving adds the venue and rewards everyone who suggested it in that city", async () => {
  const { world, reviewer } = await startReview();
  const [first, second, elsewhere, other] = await times(4, () => world.visitor());
  const suggestion = await suggest(first, "İskele Meze");
  await suggest(second, "ISKELE  meze!", { category: "seafood" });
  await suggest(elsewhere, "İskele Meze", { city: "bodrum" });
  await suggest(other, "İskele Meze Evi");

  const { venue } = (await approve(reviewer, suggestion)).body;

  expect(venue).toMatchObject({ name: "İskele Meze", category: "meyhane", ...KONAK });
  expect((await other.get("/venues", { city: "izmir" })).body.venues).toEqual([venue]);
  for (const person of [first, second]) {
    expect(await person.me()).toMatchObject({ points: 25, badges: [{ id: "first_suggestion" }] });
    expect((await person.export()).suggestions).toMatchObject([
      { status: "added", venue_id: venue.id },
    ]);
  }
  for (const person of [elsewhere, other]) {
    expect([(await person.me()).points, await statuses(person)]).toEqual([0, ["pending"]]);
  }
});

test("a corrected name also matches, and two spellings from one person pay once", async () => {
  const { world, reviewer } = await startReview();
  const person = await world.visitor();
  const misspelt = await suggest(person, "Kordn Meze");
  await suggest(person, "Kordon Meze");
  const later = await suggest(person, "Kordon Mezecisi");
  const corrected = { ...KONAK, name: "Kordon Meze", category: "seafood" };

  const { venue } = (await approve(reviewer, misspelt, corrected)).body;
  expect(venue).toMatchObject(corrected);
  const onto = await approve(reviewer, later, { ...corrected, district: "Alsancak" });
  expect(onto.body).toEqual({ venue, was_listed: true });

  expect(await statuses(person)).toEqual(["added", "added", "added"]);
  expect((await person.me()).points).toBe(25);
  expect(await world.rows("venues")).toHaveLength(1);
});

test.each([
  [{ lat: KONAK.lat, lng: KONAK.lng }, 400, /district/],
  [{ district: "Konak" }, 400, /lat/],
  [{ ...KONAK, lat: KONAK.lng, lng: KONAK.lat }, 422, /swapped/],
  [{ ...KONAK, lat: 36.2, lng: 36.1 }, 422, /far outside İzmir/],
  [{ ...KONAK, category: "sushi" }, 404, /sushi/],
])("approving with %j is refused and changes nothing", async (body, status, message) => {
  const { world, reviewer } = await startReview();
  const person = await world.visitor();
  const answer = await approve(reviewer, await suggest(person, "Kordon Meze"), body);
  expect([answer.status, answer.body.message]).toEqual([status, expect.stringMatching(message)]);
  expect([await statuses(person), await world.rows("venues")]).toEqual([["pending"], []]);
});

test("reviewers on two servers who approve at once add one venue", async () => {
  const { world, reviewer } = await startReview();
  const colleague = await (await startWorld({ beside: world })).reviewer();
  const people = await times(2, () => world.visitor());
  const suggestions = await times(2, (n) => suggest(people[n], "Kordon Meze"));

  const answers = await times(4, (n) =>
    approve(n < 2 ? reviewer : colleague, suggestions[n % 2], { ...KONAK, lat: 38.4 + n / 100 })
  );

  expect(answers.map(({ status }) => status).sort()).toEqual([200, 409, 409, 409]);
  expect(await world.rows("venues")).toHaveLength(1);
  for (const person of people) expect((await person.me()).points).toBe(25);
});

test("a verdict that is sent again, because its answer was lost, succeeds and is logged once", async () => {
  const { world, reviewer } = await startReview();
  const person = await world.visitor();
  const [good, bad] = [await suggest(person, "Kordon Meze"), await suggest(person, "Nowhere")];
  const reject = ({ id }) => reviewer.post(`/review/suggestions/${id}/reject`);

  const first = await approve(reviewer, good);
  expect([first.body.was_listed, (await approve(reviewer, good)).body]).toEqual([
    false,
    first.body,
  ]);
  expect([(await reject(bad)).status, (await reject(bad)).status]).toEqual([200, 200]);

  expect(refusal(await reject(good))).toEqual([409, "already_decided"]);
  expect([(await person.me()).points, (await world.rows("activity_log")).length]).toEqual([25, 2]);
});

test("rejecting decides that suggestion alone, for good", async () => {
  const { world, reviewer } = await startReview();
  const people = await times(2, () => world.visitor());
  const [rejected, kept] = await times(2, (n) => suggest(people[n], "Kordon Meze"));

  await reviewer.post(`/review/suggestions/${rejected.id}/reject`);

  expect(refusal(await approve(reviewer, rejected))).toEqual([409, "already_decided"]);
  expect(refusal(await approve(reviewer, { id: randomUUID() }))).toEqual([404, "not_found"]);
  await approve(reviewer, kept);
  expect([await statuses(people[0]), (await people[0].me()).points]).toEqual([["rejected"], 0]);
});

test("adding a suggested venue by hand rewards the suggestion too", async () => {
  const { world, reviewer } = await startReview();
  const person = await world.visitor();
  await suggest(person, "kordon meze");
  await reviewer.post("/review/venues", NEW_VENUE);
  expect([await statuses(person), (await person.me()).points]).toEqual([["added"], 25]);
});

test("a hidden venue is pointed out, and approving does not list it a second time", async () => {
  const { world, reviewer } = await startReview();
  const hidden = await world.addVenue({ ...NEW_VENUE, status: "hidden" });
  const suggestion = await suggest(await world.visitor(), "Kordon Meze");
  expect(await items(reviewer, "/review/suggestions")).toMatchObject([{ has_namesake: true }]);
  expect((await approve(reviewer, suggestion)).body).toMatchObject({
    reason: "already_listed",
    venue_id: hidden.id,
  });
});

test("the queue is paged, oldest first", async () => {
  const { world, reviewer } = await startReview();
  const person = await world.visitor();
  for (const name of ["One", "Two", "Three"]) {
    await suggest(person, name);
    world.clock.advance(1);
  }
  const first = (await reviewer.get("/review/suggestions", { limit: 2 })).body;
  const rest = (await reviewer.get("/review/suggestions", { limit: 2, cursor: first.next_cursor }))
    .body;
  expect([...first.items, ...rest.items].map(({ name }) => name)).toEqual(["One", "Two", "Three"]);
  expect(rest.next_cursor).toBeNull();
  expect(await items(reviewer, "/review/suggestions", { status: "added" })).toEqual([]);
});
