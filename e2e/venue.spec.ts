import { DAY } from "@pulse/domain/rules/time";
import sharp from "sharp";
import { expect, launch, openTab, test } from "./support";
import { seriousViolations } from "./support/accessibility";
import { button } from "./support/controls";

async function openByLink(page, world, venue) {
  const me = await launch(page, world);
  await page.getByRole("tab", { name: "Discover" }).waitFor();
  await page.goto(`/app/venue/${venue.id}`);
  return me;
}

test("acceptance 3: Changing a vote", { tag: "@smoke" }, async ({ page, world }) => {
  const venue = await world.addVenue({ name: "Telve" });
  const me = await launch(page, world);
  await expect(page.getByTestId("top-card-name")).toHaveText("Telve");
  await button(page, "Like").click();
  await button(page, "Search").click();
  await page.getByRole("searchbox").fill("TELVE");
  await page.getByTestId("vote-row").getByText("Telve").click();
  await expect(button(page, "Like")).toHaveAttribute("aria-pressed", "true");

  await button(page, "Skip").click();
  await expect(page.getByText("You said it's not for you.")).toBeVisible();
  await expect
    .poll(async () => (await me.export()).votes)
    .toMatchObject([{ venue_id: venue.id, kind: "skip" }]);
});

test("a link opens the venue, whose reasons add up in both views", async ({ page, world }) => {
  const venue = await world.addVenue({ name: "Telve", from_osm: 1 });
  const [regular] = await world.addVotes(venue, 5);
  await regular.checkIn(venue);
  await world.addVotes(venue, 2, "save");
  await world.addVotes(venue, 1, "skip");
  world.clock.advance(3 * DAY);
  await world.recompute();
  await openByLink(page, world, venue);

  await expect(page.getByTestId("venue-ranks")).toHaveText("#1 Trend#1 All Time");
  await page.getByRole("tab", { name: "Trend" }).click();
  await expect(page.getByTestId("pulse-score")).toHaveText(/^\+5\.[34]$/);
  await page.getByRole("tab", { name: "All Time" }).click();
  await expect(page.getByTestId("pulse-line")).toHaveText([
    "5 liked it+6.0",
    "2 saved it+3.0",
    "1 check-in+2.0",
    "1 didn't like it−0.3",
  ]);
  await expect(page.getByTestId("pulse-score")).toHaveText("+10.7");
  await expect(page.getByTestId("map-pin")).toHaveCount(1);
  await expect(page.getByRole("link", { name: /OpenStreetMap/ })).toBeVisible();

  await button(page, "How Pulse works").click();
  await expect(page.getByText("A venue needs 5 different people")).toBeVisible();
  await button(page, "Back").click();
  await button(page, "Back").click();
  await expect(page.getByRole("tab", { name: "Discover" })).toBeVisible();
});

test("a hidden venue and a garbled link both lead back to the Top 10", async ({ page, world }) => {
  await openByLink(page, world, await world.addVenue({ status: "hidden" }));
  await expect(page.getByText("This venue isn't listed")).toBeVisible();
  await page.goto("/app/venue/nonsense");
  await button(page, "See the Top 10").click();
  await expect(page).toHaveURL(/\/app\/top10$/);
});

test("a row opens its venue offline, with its map", async ({ page, context, world }) => {
  await world.addVotes(await world.addVenue({ name: "Telve" }), 5);
  await world.recompute();
  await launch(page, world);
  await openTab(page, "Top 10");
  await page.getByTestId("top10-row").waitFor();
  await context.setOffline(true);
  await page.getByTestId("top10-row").click();
  await expect(page.getByTestId("venue-ranks")).toContainText("#1 All Time");
  await expect(page.getByText("Connect to see how its score adds up.")).toBeVisible();
  await expect(page.getByTestId("map-pin")).toBeVisible();
});

test("photos page, and a broken one gives way to the drawing", async ({ page, world }) => {
  const create = { width: 8, height: 8, channels: 3, background: "teal" };
  const body = await sharp({ create }).png().toBuffer();
  await page.route("**/pictures/whole.png", (route) =>
    route.fulfill({ body, contentType: "image/png" })
  );
  const photo_urls = ["/pictures/whole.png", "/pictures/missing.png"];
  await openByLink(page, world, await world.addVenue({ photo_urls }));
  await button(page, "Next photo").click();
  await expect(page.getByText("2 / 2")).toBeVisible();
  const photos = page.getByTestId("venue-screen").locator("img");
  await expect(photos).toHaveCount(1);
  await expect(photos).toHaveAttribute("src", /whole\.png$/);
  expect(await seriousViolations(page)).toEqual([]);
});

test.describe("on a small dark phone", () => {
  test.use({ viewport: { width: 320, height: 568 }, colorScheme: "dark" });

  test("an 80-character name with markup stays text, and on the screen", async ({
    page,
    world,
  }) => {
    const name = "<img src=x>".padEnd(80, "W");
    await openByLink(page, world, await world.addVenue({ name }));
    const { x, width } = await page.getByRole("heading", { name }).boundingBox();
    expect(x + width).toBeLessThanOrEqual(320);
    await expect(page.getByTestId("map-pin")).toHaveAccessibleName(name);
    await expect(page.locator("img")).toHaveCount(0);
    await expect(button(page, "Check in")).toBeInViewport({ ratio: 1 });
    expect(await seriousViolations(page)).toEqual([]);
  });
});
