import { expect, launch, openTab, test } from "./support";
import { seriousViolations } from "./support/accessibility";
import { button, press } from "./support/controls";
import { BURGERS, createList, drag, handleOf, launchWithList, openList } from "./support/lists";

const storedLists = (me) => async () =>
  (await me.get("/lists")).body.lists.map((list) => [
    list.title,
    ...list.venues.map((v) => v.name),
  ]);
const savedNames = (me) => async () => (await me.get("/saved")).body.venues.map((v) => v.name);

async function rename(page, title) {
  await press(page, "List options");
  await press(page, "Rename");
  await page.getByLabel("List title").fill(title);
  await page.keyboard.press("Enter");
}

async function deleteList(page) {
  await press(page, "List options");
  await press(page, "Delete list");
  await page
    .getByRole("dialog", { name: /^Delete “/ })
    .getByText("Delete list")
    .click();
}

test("a list is reordered, shortened, renamed and deleted", async ({ page, world }) => {
  const { me } = await launchWithList(page, world);
  const expectLists = (...lists) => expect.poll(storedLists(me)).toEqual(lists);
  await openList(page, "Burger tour");
  await drag(page, "Vapur Burger", "Liman Burger");
  await expectLists(["Burger tour", "Köz Burger", "Liman Burger", "Vapur Burger"]);
  await handleOf(page, "Köz Burger").press("ArrowDown");
  await page.keyboard.press("ArrowDown");
  await expectLists(["Burger tour", "Liman Burger", "Vapur Burger", "Köz Burger"]);
  expect(await seriousViolations(page)).toEqual([]);

  await press(page, "Remove Vapur Burger");
  await rename(page, "<b>Best</b> & co");
  await expect(page.getByRole("heading", { name: "<b>Best</b> & co" })).toBeVisible();
  await expectLists(["<b>Best</b> & co", "Liman Burger", "Köz Burger"]);
  await deleteList(page);
  await expectLists();
  await expect(page.getByRole("button", { name: /All saved/ })).toContainText("3 venues");
});

test.describe("on a touch screen", () => {
  test.use({ hasTouch: true });
  test("a venue is dragged by finger", async ({ page, world }) => {
    const { me } = await launchWithList(page, world);
    await openList(page, "Burger tour");
    await drag(page, "Liman Burger", "Vapur Burger", { touch: true });
    await expect
      .poll(storedLists(me))
      .toEqual([["Burger tour", "Liman Burger", "Vapur Burger", "Köz Burger"]]);
  });
});

test("a title must fit, and is not dropped without a question", async ({ page, world }) => {
  const me = await launch(page, world);
  await openTab(page, "Saved");
  await createList(page, "x".repeat(41));
  await expect(page.getByRole("alert")).toHaveText("Use 1 to 40 characters.");
  await page.getByLabel("List title").fill("🍔".repeat(40));
  await page.keyboard.press("Escape");
  await press(page, "Keep editing");
  await press(page, "Create");
  await expect.poll(storedLists(me)).toEqual([["🍔".repeat(40)]]);
});

test("Save to list saves a venue, and unsaving takes it out again", async ({ page, world }) => {
  const [venue] = await world.addVenues(BURGERS);
  const me = await launch(page, world);
  await openTab(page, "Saved");
  await page.goto(`/app/venue/${venue.id}`);
  await press(page, "Save to list");
  await createList(page, "Lunch");
  await expect(page.getByRole("checkbox", { checked: true })).toHaveText([/All saved/, /Lunch/]);
  await expect.poll(storedLists(me)).toEqual([["Lunch", "Vapur Burger"]]);
  expect((await me.me()).points).toBe(2);
  for (const stored of [["Lunch"], ["Lunch", "Vapur Burger"]]) {
    await page.getByRole("checkbox", { name: "Lunch" }).press("Space");
    await expect.poll(storedLists(me)).toEqual([stored]);
  }

  await page.goto("/app/list/all");
  await press(page, "Remove Vapur Burger");
  await expect(page.getByRole("dialog")).toContainText("It also leaves your list “Lunch”.");
  await press(page, "Remove");
  await expect(page.getByText("Nothing saved yet")).toBeVisible();
  await expect.poll(storedLists(me)).toEqual([["Lunch"]]);
  expect(await savedNames(me)()).toEqual([]);
});

test("a friend opens a shared link and saves from it", async ({ page, browser, world }) => {
  const { venues } = await launchWithList(page, world);
  await openList(page, "Burger tour");
  await press(page, "Share");
  const url = await page.getByTestId("share-link").textContent();
  await world.changeVenue(venues[2], { status: "hidden" });

  const friend = await (await browser.newContext()).newPage();
  await friend.goto(url);
  await expect(friend.getByRole("listitem")).toHaveText([/Vapur/, /Köz/, /No longer listed/]);
  expect(await seriousViolations(friend)).toEqual([]);
  await friend.getByRole("link", { name: "Open in Pulse" }).click();
  const saving = friend.waitForResponse(
    (answer) => answer.request().method() === "PUT" && answer.url().endsWith("/votes")
  );
  await press(friend, "Save Köz Burger");
  expect((await (await saving).json()).vote).toMatchObject({
    venue_id: venues[1].id,
    kind: "save",
  });
  await expect(button(friend, "Save Liman Burger")).toHaveCount(0);

  await press(page, "Turn sharing off");
  await expect(page.getByText("Sharing is off.")).toBeVisible();
  await friend.reload();
  await expect(friend.getByText("This list is no longer shared")).toBeVisible();
  expect((await friend.goto(url)).status()).toBe(404);
  await friend.context().close();
});

test("a list is reported from its web page, and its owner learns of the take-down", async ({
  page,
  browser,
  world,
}) => {
  await launchWithList(page, world);
  await openList(page, "Burger tour");
  await press(page, "Share");
  await expect(page.getByRole("link", { name: /Terms of use/ })).toBeVisible();
  const stranger = await (await browser.newContext()).newPage();
  await stranger.goto(await page.getByTestId("share-link").textContent());
  await stranger.getByRole("link", { name: "Report this list" }).click();
  await press(stranger, "Send report");
  await expect(stranger.getByText("Thanks, the team will check it.")).toBeVisible();
  await stranger.context().close();

  const reviewer = await world.reviewer();
  const [{ id }] = (await reviewer.get("/review/reports")).body.items;
  await reviewer.post(`/review/reports/${id}/take-down`);
  await page.goto("/app/saved");
  await openList(page, "3 venues · Taken down");
  await press(page, "Share");
  await expect(page.getByRole("alert")).toContainText("The Pulse team took this list down.");
});

test("the venue's bookmark asks before it takes the venue out of a list", async ({
  page,
  world,
}) => {
  const { me } = await launchWithList(page, world);
  await openList(page, "Burger tour");
  await page.getByRole("button", { name: /^Köz Burger/ }).click();
  await press(page, "Save");
  await expect(page.getByText("It also leaves your list “Burger tour”.")).toBeVisible();
  await press(page, "Remove");
  await expect.poll(storedLists(me)).toEqual([["Burger tour", "Vapur Burger", "Liman Burger"]]);
});

test("an edit online keeps what another device has done, and a double tap removes one venue", async ({
  page,
  world,
}) => {
  const { me, venues, list } = await launchWithList(page, world);
  const [elsewhere] = await world.addVenues([{ name: "Kordon Burger" }]);
  await openList(page, "Burger tour");
  await me.patch(`/lists/${list.id}`, { edit: { type: "rename", title: "Renamed" } });
  await me.patch(`/lists/${list.id}`, { edit: { type: "add", venue_id: elsewhere.id } });
  await page.getByRole("button", { name: "Remove Vapur Burger" }).dblclick({ delay: 40 });
  await expect(page.getByRole("heading", { name: "Renamed" })).toBeVisible();
  const stored = async () => (await me.get("/lists")).body.lists[0].venue_ids;
  expect(await stored()).toEqual([venues[1].id, venues[2].id, elsewhere.id]);
  await press(page.getByTestId("toast"), "Undo");
  await expect.poll(stored).toEqual([...list.venue_ids, elsewhere.id]);
});
