import { cutOffApi, expect, launch, openTab } from "./support";
import { seriousViolations } from "./support/accessibility";
import { proveAddress, test } from "./support/account";
import { press } from "./support/controls";
import { addVenues, BURGERS, drag } from "./support/lists";

const CURATOR = "ege@example.com";

async function openEditor(page, world) {
  const me = await launch(page, world);
  const email = CURATOR;
  const curator = {
    role: "curator",
    display_name: "Ege Sofrası",
    is_anonymous: 0,
    email,
    mailbox: email,
  };
  const { user_id } = await me.me();
  await world.db.write((tx) =>
    tx.updateTable("profiles").set(curator).where("user_id", "=", user_id).execute()
  );
  await openTab(page, "Profile");
  await press(page, "Curator editor");
  await press(page, "New list");
  await page.getByLabel("List title").fill("Burgers by the sea");
  return me;
}

const published = (world) => async () =>
  (await world.nobody.get("/curator-lists", { city: "izmir" })).body.lists;

test(
  "acceptance 8: Curator lists do not change rank",
  { tag: "@smoke" },
  async ({ page, world }) => {
    const [first, second] = await world.addVenues(BURGERS);
    await world.addVotes(first, 6);
    await world.addVotes(second, 5);
    await world.recompute();
    const standing = async () =>
      (await world.nobody.get(`/venues/${second.id}`)).body.pulse.all_time;
    const before = await standing();
    expect(before).toMatchObject({ rank: 2, score: 5 });

    await openEditor(page, world);
    await page.getByLabel("Intro").fill("Two stops along the Kordon.");
    await addVenues(page, ["Liman Burger", "Köz Burger"]);
    await drag(page, "Köz Burger", "Liman Burger");
    await press(page, "Publish");
    await expect(page.getByText("Your list is published.")).toBeVisible();
    await world.recompute();
    expect(await standing()).toEqual(before);

    await page.goto("/app/curators");
    const card = page.getByRole("button", { name: /Burgers by the sea/ });
    await expect(card).toHaveAccessibleName(
      /Ege Sofrası Verified curator Burgers by the sea.*2 venues/
    );
    await card.click();
    await expect(page.getByTestId("picked-venue")).toHaveText([
      /Köz Burger.*Community: #2 Burger, All Time/,
      /Liman Burger.*Community: not ranked yet/,
    ]);
    expect(await seriousViolations(page)).toEqual([]);
  }
);

test("a draft is reopened, published, unpublished and deleted", async ({ page, world }) => {
  await world.addVenues(BURGERS);
  const me = await openEditor(page, world);
  const own = async () => (await me.get("/me/curator-lists")).body.lists;
  await press(page, "Publish");
  await expect(page.getByRole("alert")).toContainText("Add at least one listed venue to publish.");
  await addVenues(page, ["Vapur Burger"]);
  await press(page, "Save draft");
  await expect(page.getByText("Saved as a draft.")).toBeVisible();
  expect(await published(world)()).toEqual([]);
  expect(await seriousViolations(page)).toEqual([]);

  await press(page, "Back");
  await page.getByRole("button", { name: /Burgers by the sea.*Draft/ }).click();
  await press(page, "Publish");
  await expect.poll(published(world)).toMatchObject([{ venue_count: 1 }]);
  await page.getByLabel("List title").fill("");
  await press(page, "Unpublish");
  await expect.poll(own).toMatchObject([{ status: "draft", title: "Burgers by the sea" }]);

  await press(page, "Delete draft");
  await press(page.getByRole("dialog"), "Delete draft");
  await expect(page.getByText("Write your first list")).toBeVisible();
  expect(await own()).toEqual([]);
});

for (const [choice, intro] of [
  ["Keep mine", "Typed meanwhile"],
  ["Discard mine", ""],
]) {
  test(`an old copy in the editor publishes nothing, and offers "${choice}"`, async ({
    page,
    world,
  }) => {
    await world.addVenues(BURGERS);
    const me = await openEditor(page, world);
    await addVenues(page, ["Vapur Burger"]);
    await press(page, "Publish");
    await expect.poll(published(world)).toHaveLength(1);
    await me.post(`/curator-lists/${(await published(world)())[0].id}/unpublish`);
    await page.getByLabel("Intro").fill("Typed meanwhile");
    await press(page, "Save changes");
    await expect(page.getByRole("alert")).toContainText("changed elsewhere");
    expect(await published(world)()).toEqual([]);
    await press(page, choice);
    await press(page, "Publish");
    await expect.poll(published(world)).toMatchObject([{ intro }]);
  });
}

test("the editor finds out what became of a write whose answer was lost", async ({
  page,
  world,
}) => {
  await world.addVenues(BURGERS);
  await openEditor(page, world);
  await addVenues(page, ["Vapur Burger"]);
  await expect(page.getByRole("link", { name: /Terms of use/ })).toBeVisible();
  await page.route("/curator-lists/*", (route) => route.fetch().then(() => route.abort()));
  await press(page, "Publish");
  await expect(page.getByText("Your list is published.")).toBeVisible();

  await page.route("/me/curator-lists", (route) => route.abort());
  await page.getByLabel("Intro").fill("First");
  await press(page, "Save changes");
  await expect(page.getByRole("alert")).toContainText("may or may not have been saved");
  expect(await published(world)()).toMatchObject([{ intro: "First" }]);

  await page.unrouteAll();
  await page.getByLabel("Intro").fill("Second");
  await press(page, "Save changes");
  await expect.poll(published(world)).toMatchObject([{ intro: "Second" }]);
  await expect(page.getByRole("alert")).toHaveCount(0);
});

for (const [who, email, title] of [
  ["its author", CURATOR, "Burgers by the sea"],
  ["another curator", "ada@example.com", ""],
]) {
  test(`after the session ends, the editor shows ${who} "${title}"`, async ({
    page,
    world,
    mail,
  }) => {
    await world.curator({ email: "ada@example.com" });
    await (await openEditor(page, world)).post("/auth/signout");
    await press(page, "Save draft");
    await press(page, "Sign in with e-mail");
    await proveAddress(page, mail, email);
    await expect(page.getByText("Signed in", { exact: true })).toBeVisible();
    await expect(page.getByLabel("List title")).toBeVisible();
    await expect(page.getByLabel("List title")).toHaveValue(title);
  });
}

test("the editor loses nothing to a bad intro, a lost connection or Back", async ({
  page,
  world,
}) => {
  const me = await openEditor(page, world);
  await page.getByLabel("Intro").fill("ş".repeat(301));
  await press(page, "Save draft");
  await expect(page.getByRole("alert")).toHaveText("Use at most 300 characters.");
  await page.getByLabel("Intro").fill("ş".repeat(300));
  const reconnect = await cutOffApi(page);
  await press(page, "Save draft");
  await expect(page.getByRole("alert")).toContainText("Pulse can't be reached");
  await press(page, "Back");
  await press(page, "Keep editing");
  await page.goBack();
  await press(page, "Keep editing");

  await reconnect();
  await press(page, "Save draft");
  const own = async () => (await me.get("/me/curator-lists")).body.lists;
  await expect.poll(own).toMatchObject([{ title: "Burgers by the sea", intro: "ş".repeat(300) }]);
  await page.getByLabel("List title").fill("Second thoughts");
  await press(page, "Back");
  await press(page, "Discard");
  await expect(page.getByRole("button", { name: /Burgers by the sea/ })).toBeVisible();
});

test("a visitor finds an empty tab, and no way into the editor", async ({ page, world }) => {
  await launch(page, world);
  await openTab(page, "Curators");
  await expect(page.getByText("No curator lists in İzmir yet")).toBeVisible();
  await page.goto("/app/curator-editor");
  await expect(page.getByText("Only curators can write these lists")).toBeVisible();
});
