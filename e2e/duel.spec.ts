import { expect, launch, test } from "./support";
import { button } from "./support/controls";
import { drag, duellist, holdByTouch, topName, voteBy } from "./support/deck";

async function skip(page, count) {
  for (let swipes = 0; swipes < count; swipes++) await voteBy(page, "Skip");
}

test.use({ hasTouch: true });

test("acceptance 4: Duel appears and records", { tag: "@smoke" }, async ({ page, world }) => {
  const venues = await world.addVenues(20);
  const user = await launch(page, world);
  for (let swipes = 0; swipes < 7; swipes++) await drag(page, swipes % 2 ? "like" : "skip");
  await expect(topName(page)).toBeVisible();
  await expect(page.getByTestId("duel")).toHaveCount(0);

  await drag(page, "like", holdByTouch);
  const left = await duellist(page, "left", venues);
  const right = await duellist(page, "right", venues);
  await page.getByTestId("duel-left").tap();
  await expect
    .poll(async () => (await user.export()).duels)
    .toMatchObject([{ winner_id: left.id, loser_id: right.id }]);
  await button(page, "Not now").tap();
  await expect(topName(page)).toBeVisible();
  expect((await user.me()).points).toBe(10);
});

test("Can't decide closes the offer, and neither it nor a drag records a winner", async ({
  page,
  world,
}) => {
  await world.addVenues(20);
  const user = await launch(page, world);
  await skip(page, 8);
  const { x, y } = await page.getByTestId("duel-left").boundingBox();
  await page.mouse.move(x + 20, y + 100);
  await page.mouse.down();
  await page.mouse.move(x + 120, y + 100);
  await page.mouse.up();
  const answered = page.waitForResponse((response) => response.url().endsWith("/duels"));
  await button(page, "Can't decide").click();
  expect((await answered).ok()).toBe(true);
  await button(page, "Not now").click();
  await expect(topName(page)).toBeVisible();
  expect(await user.export()).toMatchObject({ duels: [], profile: { points: 8 } });
});

test("the count, and then the duel, outlast a chip and a restart", async ({ page, world }) => {
  const venues = [
    ...(await world.addVenues(10)),
    ...(await world.addVenues(10, { category: "pide" })),
  ];
  await launch(page, world);
  await skip(page, 3);
  await page.getByTestId("chip-pide").click();
  await skip(page, 3);
  await page.reload();
  await skip(page, 2);
  const left = await duellist(page, "left", venues);
  expect(left.category).toBe("pide");
  await page.reload();
  expect(await duellist(page, "left", venues)).toBe(left);
});
