import AxeBuilder from "@axe-core/playwright";
import { expect, launch, openTab, test } from "./support";
import { button } from "./support/controls";
import {
  answersOf,
  dealWith,
  doubleTap,
  drag,
  holdByMouse,
  holdByTouch,
  topName,
  voteBy,
  votesOf,
  WAYS,
} from "./support/deck";

test("acceptance 1: Fresh start", { tag: "@smoke" }, async ({ page, world }) => {
  await world.addVenues([{ name: "Kordon Meze" }, { name: "Kordon Kahve" }]);
  await world.addVenues(30, { city: "istanbul" });
  await launch(page, world, "İzmir");
  await expect(topName(page)).toHaveText(/^Kordon/);
  await expect(page.getByTestId("chip-cafe")).toBeVisible();

  await openTab(page, "Profile");
  await expect(page.getByText("Neighbourhood Explorer").first()).toBeVisible();
  await expect(page.getByText(/^0 points/)).toBeVisible();
});

test("acceptance 2: Liking a venue", { tag: "@smoke" }, async ({ page, world }) => {
  const venues = await world.addVenues(5);
  const user = await launch(page, world);
  const liked = await drag(page, "like");

  await expect(page.getByTestId("reward")).toHaveText(/^\+1\s*Total 1$/);
  const { id } = venues.find(({ name }) => name === liked);
  await expect
    .poll(async () => (await user.export()).votes)
    .toMatchObject([{ venue_id: id, kind: "like", weight: 0.4 }]);
  expect((await user.me()).points).toBe(1);
});

for (const [input, hold] of Object.entries({ mouse: holdByMouse, touch: holdByTouch })) {
  test.describe(`by ${input}`, () => {
    test.use({ hasTouch: input === "touch" });

    test("each direction shows its stamp and gives its answer", async ({ page, world }) => {
      const venues = await world.addVenues(6);
      const user = await launch(page, world);
      const cast = {};
      for (const [kind, way] of Object.entries(WAYS)) {
        const name = await dealWith(page, async () => {
          const release = await hold(page, way);
          const stamp = page.getByTestId("top-card").getByTestId(`stamp-${kind}`);
          await expect(stamp).toHaveCSS("opacity", "1");
          await release();
        });
        cast[name] = kind;
      }
      await expect.poll(() => answersOf(user, venues)).toEqual(cast);
    });

    test("a double tap is one vote", async ({ page, world }) => {
      const venues = await world.addVenues(5);
      const user = await launch(page, world);
      const first = await topName(page).textContent();
      await expect(button(page, "Like")).toBeEnabled();
      const { x, y } = await button(page, "Like").boundingBox();
      await page.evaluate(() => {
        window.clicks = 0;
        addEventListener("click", () => window.clicks++, true);
      });
      if (input === "mouse") await page.mouse.dblclick(x + 30, y + 30, { delay: 20 });
      else await doubleTap(page, { x: x + 30, y: y + 30 });
      await expect.poll(() => page.evaluate(() => window.clicks)).toBe(2);
      await expect(topName(page)).not.toHaveText(first);
      const second = await drag(page, "skip", hold);
      await expect.poll(() => votesOf(user, venues)).toEqual({ [first]: "like", [second]: "skip" });
    });

    test("a short drag springs back, and a tap opens the venue", async ({ page, world }) => {
      const [venue] = await world.addVenues(1);
      const user = await launch(page, world);
      const card = page.getByTestId("top-card");
      const left = async () => Math.round((await card.boundingBox()).x);
      const home = await left();
      const release = await hold(page, [30, 0]);
      await expect.poll(left).not.toBe(home);
      await release();
      await expect.poll(left).toBe(home);
      await expect(page).not.toHaveURL(new RegExp(venue.id));

      await (input === "touch" ? card.tap() : card.click());
      await expect(page).toHaveURL(new RegExp(venue.id));
      expect((await user.export()).votes).toEqual([]);
    });
  });
}

test("the arrow keys answer and Backspace undoes, on this screen only", async ({ page, world }) => {
  const venues = await world.addVenues(6);
  const user = await launch(page, world);
  const key = (name) => dealWith(page, () => page.keyboard.press(name));
  const cast = { [await key("ArrowRight")]: "like", [await key("ArrowLeft")]: "skip" };
  const saved = await key("ArrowUp");
  const passed = await key("ArrowDown");
  await expect
    .poll(() => answersOf(user, venues))
    .toEqual({ ...cast, [saved]: "save", [passed]: "pass" });
  await key("Backspace");
  await key("Backspace");
  await expect(topName(page)).toHaveText(saved);

  await openTab(page, "Top 10");
  await page.keyboard.press("ArrowRight");
  await openTab(page, "Discover");
  await expect(topName(page)).toHaveText(saved);
  await expect.poll(() => answersOf(user, venues)).toEqual(cast);
});

test("a spent category offers the next, and its full list", async ({ page, world }) => {
  await world.addVenues(2, { category: "burger" });
  await world.addVenue({ name: "Taş Fırın", category: "pizza" });
  await launch(page, world);
  await page.getByTestId("chip-burger").click();
  await expect(page.getByTestId("top-card")).toContainText("Burger");
  await voteBy(page, "Like");
  await voteBy(page, "Haven't been");
  await expect(
    page.getByText("You've seen every venue here. Try another category or suggest a place.")
  ).toBeVisible();
  await button(page, "Next: Pizza").click();
  await voteBy(page, "Haven't been");
  await expect(page.getByRole("button", { name: /^Next/ })).toHaveCount(0);
  await button(page, "See the full list").click();
  await expect(page.getByTestId("vote-row")).toContainText("Taş Fırın");
});

test("an area leads the cards and Places you know, after a restart too", async ({
  page,
  world,
}) => {
  await world.addVenues(150);
  const inBuca = await world.addVenues(30, { district: "Buca" });
  const user = await launch(page, world);
  const faults = async () => (await new AxeBuilder({ page }).analyze()).violations;
  await button(page, "İzmir, change area or city").click();
  await button(page, "Buca").click();
  expect(await faults()).toEqual([]);
  await button(page, "Done").click();
  await expect(page.getByTestId("top-card")).toContainText("Buca");
  await page.reload();
  await expect(button(page, "Buca, change area or city")).toBeVisible();

  await button(page, "Places you know").click();
  const row = page.getByTestId("vote-row").filter({ hasText: "Buca" }).first();
  await row.getByRole("button", { name: /^Like/ }).click();
  expect(await faults()).toEqual([]);
  await expect.poll(async () => Object.values(await votesOf(user, inBuca))).toEqual(["like"]);
});

test("a card shows its rank, its source, and a drawing for a broken photo", async ({
  page,
  world,
}) => {
  const venue = await world.addVenue({ from_osm: 1, photo_urls: ["/photos/missing.jpg"] });
  await world.addVotes(venue, 5);
  await world.recompute();
  await launch(page, world);
  const card = page.getByTestId("top-card");
  await expect(card).toContainText("#1 All Time");
  await expect(card).toContainText("OpenStreetMap");
  await expect(card.locator("img")).toHaveCount(0);
  await expect(card.locator("svg")).toBeVisible();
});

test("a phone held sideways still has its cards and duels", async ({ page, world }) => {
  await world.addVenues(9);
  await launch(page, world);
  await page.setViewportSize({ width: 640, height: 360 });
  for (const part of [topName(page), button(page, "Like"), button(page, "Haven't been")])
    await expect(part).toBeInViewport({ ratio: 1 });
  await drag(page, "like");
  for (let swipes = 1; swipes < 8; swipes++)
    await dealWith(page, () => page.keyboard.press("ArrowRight"));
  for (const part of [page.getByTestId("duel-left"), button(page, "Can't decide")])
    await expect(part).toBeInViewport({ ratio: 1 });
});

test.describe("with reduced motion", () => {
  test.use({ reducedMotion: "reduce" });

  test("swipes work, and cards and duels pass the accessibility rules", async ({ page, world }) => {
    await world.addVenues(20);
    await launch(page, world);
    const faults = async () => (await new AxeBuilder({ page }).analyze()).violations;
    await expect(topName(page)).toBeVisible();
    expect(await faults()).toEqual([]);
    for (let swipes = 0; swipes < 8; swipes++) await drag(page, "like");
    await expect(page.getByTestId("duel")).toBeVisible();
    expect(await faults()).toEqual([]);
  });
});
