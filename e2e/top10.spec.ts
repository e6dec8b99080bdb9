import { DAY } from "@pulse/domain/rules/time";
import { cutOffApi, expect, launch, openTab, test } from "./support";
import { seriousViolations } from "./support/accessibility";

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

  await expect(rowsOf(page)).toHaveText([/^1.*Yakamoz.*5 people/]);
  await expect(rowsOf(page).getByRole("img", { name: "You liked this" })).toBeVisible();
  await expect(page.getByTestId("contender-row")).toHaveCount(0);
});

test("acceptance 12: Offline Top 10", { tag: "@smoke" }, async ({ page, context, world }) => {
  await rank(world, { Telve: 6, Cezve: 5 });
  await launch(page, world);
  await openTab(page, "Top 10");
  await expect(rowsOf(page)).toHaveText([/Telve/, /Cezve/]);
  const updated = page.getByTestId("top10-updated");
  const time = /Updated \d\d:\d\d/.exec(await updated.innerText())[0];
  await openTab(page, "Discover");

  await context.setOffline(true);
  await openTab(page, "Top 10");
  await expect(updated).toHaveText(`${time} · Showing the saved list`);
  await expect(rowsOf(page)).toHaveText([/Telve/, /Cezve/]);

  await cutOffApi(page);
  await context.setOffline(false);
  await page.reload();
  await expect(updated).toHaveText(`${time} · Showing the saved list`);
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

  await expect(rowsOf(page)).toHaveText([/Cezve/, /Telve/, /Fincan.*New/]);
  await expect(rowsOf(page).nth(0).getByRole("img", { name: "Up 1 place" })).toBeVisible();
  await expect(rowsOf(page).nth(1).getByRole("img", { name: "Down 1 place" })).toBeVisible();
  expect(await seriousViolations(page)).toEqual([]);

  await openTab(page, "All Time");
  await expect(rowsOf(page)).toHaveText([/Cezve/, /Telve/, /Fincan.*people$/]);
  await expect(rowsOf(page).getByRole("img")).toHaveCount(0);
});

test("a city without venues says so", async ({ page, world }) => {
  await launch(page, world, "Bodrum");
  await openTab(page, "Top 10");
  await expect(page.getByRole("heading", { name: "No venues here yet" })).toBeVisible();
});
