import { expect, test } from "vitest";
import { items, NEW_CITY, refusal, startReview } from "./support";

const SUBJECTS = {
  category: async ({ world }) => ({
    write: (reviewer, edit) => reviewer.put("/review/categories/cafe", edit),
    read: async () =>
      (await world.nobody.get("/categories")).body.categories.find(({ slug }) => slug === "cafe"),
    first: { name_en: "Coffee house" },
    other: { color: "#112233" },
  }),
  city: async ({ world, reviewer }) => {
    await reviewer.post("/review/cities", NEW_CITY);
    return {
      write: (editor, edit) => editor.put("/review/cities/bursa", edit),
      read: async () => (await world.nobody.get("/cities")).body.cities.at(-1),
      first: { name: "Yeşil Bursa" },
      other: { center_lat: 40.2 },
    };
  },
  venue: async ({ world }) => {
    const { id } = await world.addVenue();
    return {
      write: (reviewer, edit) => reviewer.patch(`/review/venues/${id}`, edit),
      read: async () => (await world.nobody.get(`/venues/${id}`)).body,
      first: { address: "Kordon 5" },
      other: { tags: ["tea", "wifi"] },
    };
  },
};

test.each(Object.keys(SUBJECTS))(
  "two reviewers' edits of a %s both hold, or one is told",
  async (kind) => {
    const { world, reviewer } = await startReview();
    const colleague = await world.reviewer();
    const { write, read, first, other } = await SUBJECTS[kind]({ world, reviewer });
    const [[field, value]] = Object.entries(first);
    const base = { [field]: (await read())[field] };

    await write(colleague, { ...first, base });
    await write(reviewer, { ...other, base });
    const clash = await write(reviewer, { [field]: "Something else", base });

    expect(clash.body).toMatchObject({ reason: "changed_meanwhile", field, present: value });
    expect(await read()).toMatchObject({ ...first, ...other });
    expect((await write(colleague, { ...first, base })).status).toBe(200);
  }
);

test("an order made from an older one is refused, and a repeated one moves nothing twice", async () => {
  const { world, reviewer } = await startReview();
  const slugs = async () =>
    (await world.nobody.get("/categories")).body.categories.map(({ slug }) => slug);
  const base = await slugs();
  const swapped = (at) => base.with(at, base[at + 1]).with(at + 1, base[at]);
  const order = (at) => reviewer.put("/review/category-order", { slugs: swapped(at), base });

  expect([(await order(0)).status, (await order(0)).status]).toEqual([200, 200]);
  expect(refusal(await order(5))).toEqual([409, "changed_meanwhile"]);
  expect(await slugs()).toEqual(swapped(0));
  expect(await items(reviewer, "/review/activity")).toMatchObject([
    { changes: [{ field: "order", from: [base[0], base[1]], to: [base[1], base[0]] }] },
  ]);
});

test("details are set and cleared, also on a venue without a district", async () => {
  const { world, reviewer } = await startReview();
  const { id } = await world.addVenue({ district: "", branch: "Old", near_neighbourhood: "Liman" });
  const edit = async (fields) => (await reviewer.patch(`/review/venues/${id}`, fields)).body;

  const { venue } = await edit({
    website: "kordon.example",
    neighbourhood: "Kültür",
    branch: null,
  });
  expect(venue).toMatchObject({
    district: "",
    website: "https://kordon.example",
    neighbourhood: "Kültür",
    near_neighbourhood: null,
    branch: null,
  });
  const [{ edited }] = await world.rows("venues");
  expect(JSON.parse(edited).sort()).toEqual(["branch", "neighbourhood", "website"]);
  expect(await edit({ website: "javascript:alert(1)" })).toMatchObject({ field: "website" });
});
