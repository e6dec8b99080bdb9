import { DAY } from "@pulse/domain/rules/time";
import { cutOffApi, expect, launch, openTab, test } from "./support";
import { seriousViolations } from "./support/accessibility";
import { press } from "./support/controls";

const rowsOf = (page) => page.getByTestId("top10-row");

async function rank(world, likesByName) {
  const venues = await world.addVenues(Object.keys(likesByName).map((name) => ({ name })));
  for (const venue of venues) await world.addVotes(venue, likesByName[venue.name]);
  await world.recompute();
  return venues;
}

test("acceptance 7: Minimum voters", { tag: "@smoke" }, async ({ page, world }) => {
  await rank(world, { Yakamoz: 4 });
  const me = await launch(page, world);
  await openTab(page, "Top 10");
  await openTab(page, "All Time");
  await expect(page.getByTestId("contender-row")).toContainText("4 of 5 people");
  await expect(rowsOf(page)).toHaveCount(0);

  await page.getByTestId("contender-row").click();
  await page.getByRole("button", { name: "Like", exact: true }).click();
  await expect.poll(async () => (await me.export()).votes).toHaveLength(1);
  await world.recompute();
  await page.getByRole("button", { name: "Back" }).click();

  await expect(rowsOf(page)).toHaveText([/NUMBER ONE.*Yakamoz.*5 of 5 liked it/]);
  await expect(rowsOf(page).getByRole("img", { name: "You liked this" })).toBeVisible();
  await expect(page.getByTestId("contender-row")).toHaveCount(0);
});

test("acceptance 12: Offline Top 10", { tag: "@smoke" }, async ({ page, context, world }) => {
  await rank(world, { Telve: 6, Cezve: 5 });
  await launch(page, world);
  await openTab(page, "Top 10");
  await expect(rowsOf(page)).toHaveText([/Telve/, /Cezve/]);
  const updated = page.getByTestId("stale-note");
  await expect(page.getByTestId("top10-counted")).toHaveText(/^Counted \d\d:\d\d · Next count/);
  await expect(updated).toHaveCount(0);
  await openTab(page, "Discover");

  await context.setOffline(true);
  await openTab(page, "Top 10");
  await expect(updated).toHaveText(/^Updated \d\d:\d\d · /);
  const note = await updated.innerText();
  await expect(rowsOf(page)).toHaveText([/Telve/, /Cezve/]);

  await cutOffApi(page);
  await context.setOffline(false);
  await page.reload();
  await expect(updated).toHaveText(note);
  await openTab(page, "All Time");
  await expect(rowsOf(page)).toHaveText([/Telve/, /Cezve/]);
});

test("arrows and New show in Trend and not in All Time", async ({ page, world }) => {
  const [, cezve] = await rank(world, { Telve: 7, Cezve: 6 });
  world.clock.advance(DAY + 60_000);
  await world.addVotes(cezve, 4);
  await rank(world, { Fincan: 5 });
  await launch(page, world);
  await openTab(page, "Top 10");

  await expect(rowsOf(page)).toHaveText([/Cezve/, /Telve/, /New.*Fincan/]);
  await expect(rowsOf(page).nth(0).getByRole("img", { name: "Up 1 place" })).toBeVisible();
  await expect(rowsOf(page).nth(1).getByRole("img", { name: "Down 1 place" })).toBeVisible();
  expect(await seriousViolations(page)).toEqual([]);

  await openTab(page, "All Time");
  await expect(rowsOf(page)).toHaveText([/Cezve/, /Telve/, /^3Fincan/]);
  await expect(rowsOf(page).getByRole("img", { name: /^(Up|Down)/ })).toHaveCount(0);
});

test("a shared Top 10 brings a newcomer to that list, and keeps another city's user in theirs", async ({
  page,
  context,
  world,
}) => {
  await world.addVenue({ name: "Gevrekçi", category: "breakfast" });
  const pide = await world.addVenue({ name: "Kale Pide", city: "ankara", category: "pide" });
  await world.addVotes(pide, 5);
  await rank(world, { Telve: 6 });
  await context.grantPermissions(["clipboard-read", "clipboard-write"]);

  await page.goto("/t/izmir/cafe/all_time.");
  await page.getByRole("link", { name: "Türkçe" }).click();
  await page.getByRole("link", { name: "Bu listeye oy ver" }).click();
  await expect(page.getByRole("button", { name: "Beğenmedim: Telve" })).toBeVisible();
  await page.reload();
  await expect(page.getByRole("button", { name: "Beğenmedim: Telve" })).toBeVisible();

  await page.goto("/app/top10?city=izmir&category=cafe&view=all_time&lang=en");
  await expect(rowsOf(page)).toHaveText([/Telve/]);
  await expect(page.getByRole("tab", { name: "All Time", selected: true })).toBeVisible();
  await press(page, "Share");
  await expect(page.getByText("Link copied.")).toBeVisible();
  const link = await page.evaluate(() => navigator.clipboard.readText());
  expect(link).toBe(`${world.origin}/t/izmir/cafe/all_time?lang=en`);

  await page.goto("/app/top10/?city=ankara&category=pide&view=all_time.");
  await expect(rowsOf(page)).toHaveText([/Kale Pide/]);
  await press(page, "Back");
  await expect(page.getByRole("button", { name: /^İzmir/ })).toBeVisible();
});

test("a newcomer's venue link opens that venue in its city", async ({ page, world }) => {
  const venue = await world.addVenue({ name: "Kale Pide", city: "ankara", category: "pide" });
  await page.goto(`/app/venue/${venue.id}.`);
  await expect(page.getByRole("heading", { name: "Kale Pide" })).toBeVisible();
  await press(page, "Back");
  await expect(page.getByRole("button", { name: /^Ankara/ })).toBeVisible();
});
