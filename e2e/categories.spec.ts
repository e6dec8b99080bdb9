import { expect, launch, openTab, test } from "./support";
import { seriousViolations } from "./support/accessibility";
import { button } from "./support/controls";

const shown = (page, testId) => page.getByTestId(testId).filter({ visible: true });

test.beforeEach(async ({ world }) => {
  const [leader] = await world.addVenues([{ name: "İmbat" }, {}, {}], { category: "meyhane" });
  await world.addVotes(await world.addVenue({ name: "Gevrek Evi", category: "breakfast" }), 1);
  await world.addVenue({ name: "Levrek", category: "seafood" });
  await world.addVenue({ name: "Kule", category: "burger", city: "ankara" });
  await world.addVotes(leader, 5);
  await world.recompute();
});

test("the overview shows leaders and progress, and opens a category", async ({ page, world }) => {
  await launch(page, world);
  await shown(page, "chip-meyhane").click();
  await expect(page.getByTestId("top-card-name")).toHaveText(/İmbat|Venue/);
  await button(page, "Like").click();
  await button(page, "Categories").click();

  await expect(shown(page, /^category-/)).toHaveText([
    "BreakfastNeeds votes0 of 1 voted",
    "Meyhane#1 İmbat1 of 3 voted",
    "SeafoodNeeds votes0 of 1 voted",
  ]);
  expect(await seriousViolations(page)).toEqual([]);
  await page.getByTestId("category-seafood").click();
  await expect(page.getByTestId("top-card-name")).toHaveText("Levrek");
  await expect(shown(page, "chip-seafood")).toBeInViewport({ ratio: 0.95 });
});

test("the chosen chip is remembered for each city, across a restart", async ({ page, world }) => {
  await launch(page, world);
  await openTab(page, "Top 10");
  await shown(page, "chip-breakfast").click();
  await button(page, "İzmir, change city").click();
  await button(page, "Ankara").click();
  await expect(shown(page, /^chip-/)).toHaveText(["Burger"]);

  await page.reload();
  await button(page, "Ankara, change city").click();
  await button(page, "İzmir").click();
  await expect(shown(page, "chip-breakfast")).toHaveAttribute("aria-pressed", "true");
  await expect(page.getByTestId("contender-row")).toContainText("Gevrek Evi");
});

test("a category added while the app is open appears in it", async ({ page, world }) => {
  await launch(page, world);
  await expect(shown(page, /^chip-/)).toHaveCount(3);
  const soup = {
    slug: "soup",
    name_en: "Soup",
    name_tr: "Çorba",
    description_en: "A bowl at any hour of the night.",
    description_tr: "Gecenin her saatinde bir kâse.",
    color: "#FFE066",
    words: [],
  };
  const reviewer = await world.reviewer();
  expect((await reviewer.post("/review/categories", soup)).status).toBe(200);
  await world.addVenue({ name: "Kaşık", category: "soup" });

  await button(page, "Categories").click();
  const tile = page.getByTestId("category-soup");
  await expect(tile).toContainText("Soup");
  await expect(tile.locator("svg path").first()).toBeVisible();
  await tile.click();
  await expect(page.getByTestId("top-card-name")).toHaveText("Kaşık");
  await expect(shown(page, "chip-soup").getByText("Soup")).toHaveCSS("color", "rgb(0, 0, 0)");
});

test("search finds a category in either language", async ({ page, world }) => {
  await launch(page, world);
  await openTab(page, "Top 10");
  await button(page, "Search").click();
  const searches = {
    kahvaltı: /^Breakfast/,
    balik: /^Seafood/,
    breakfast: /^BreakfastA long morning/,
  };
  for (const [query, category] of Object.entries(searches)) {
    await page.getByRole("searchbox").fill(query);
    await expect(shown(page, "category-row").first()).toHaveText(category);
  }
  await shown(page, "category-row").click();
  await expect(shown(page, "vote-row")).toHaveText([/^Gevrek Evi/]);
});

test.describe("on a Turkish device", () => {
  test.use({ locale: "tr-TR" });

  test("categories have their Turkish names", async ({ page, world }) => {
    await launch(page, world);
    await expect(shown(page, /^chip-/)).toHaveText([/^Kahvaltı/, /^Meyhane/, /^Balık/]);
    await expect(page.locator("html")).toHaveAttribute("lang", "tr");
  });
});
