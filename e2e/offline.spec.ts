import { cutOffApi, expect, launch, test } from "./support";
import { button } from "./support/controls";
import { duellist, topName, voteBy, votesOf } from "./support/deck";

const BUTTONS = ["Like", "Skip", "Save"];

test("40 swipes and their duels, with a restart halfway, arrive once and in order", async ({
  page,
  world,
}) => {
  const venues = [
    ...(await world.addVenues(60)),
    ...(await world.addVenues(60, { category: "kebab" })),
  ];
  const offered = page.waitForResponse(/\/duels\/next/);
  const user = await launch(page, world);
  await (await offered).finished();
  const reconnect = await cutOffApi(page);

  const done = [];
  for (let swipes = 1; swipes <= 40; swipes++) {
    const label = BUTTONS[swipes % 3];
    const name = await voteBy(page, label);
    done.push(`${label.toLowerCase()} ${venues.find((venue) => venue.name === name).id}`);
    if (swipes % 8 === 0) {
      done.push(`duel ${(await duellist(page, "right", venues)).id}`);
      await page.getByTestId("duel-right").click();
    }
    if (swipes === 20) await page.reload();
  }
  await expect(page.getByTestId("waiting-line")).toContainText("45 votes are waiting to be sent");
  expect((await user.export()).votes).toEqual([]);

  const arrived = [];
  page.on("response", (response) => {
    const { kind = "duel", venue_id, winner_id } = response.request().postDataJSON() ?? {};
    if (venue_id ?? winner_id) arrived.push(`${kind} ${venue_id ?? winner_id}`);
  });
  await reconnect();
  await expect(page.getByTestId("waiting-line")).toHaveCount(0);
  expect(arrived).toEqual(done);
  const { votes, duels, profile } = await user.export();
  expect([votes.length, duels.length]).toEqual([40, 5]);
  expect(profile.points).toBe(27 + 13 * 2 + 5 * 2);
});

test("a vote whose answer was lost counts once", async ({ page, world }) => {
  const venues = await world.addVenues(5);
  const user = await launch(page, world);
  await expect(topName(page)).toBeVisible();
  const loseAnswer = async (route) => {
    await route.fetch();
    await route.abort("connectionreset");
  };
  const isVote = (url) => url.pathname === "/votes";
  await page.route(isVote, loseAnswer);
  const saved = await voteBy(page, "Save");
  await expect.poll(() => votesOf(user, venues)).toEqual({ [saved]: "save" });
  await expect(page.getByTestId("waiting-line")).toContainText("1 vote is waiting");

  await page.unrouteAll({ behavior: "wait" });
  await expect(page.getByTestId("waiting-line")).toHaveCount(0, { timeout: 45_000 });
  expect((await user.me()).points).toBe(2);
});

test("a first launch without the server offers Retry", async ({ page, world }) => {
  await world.addVenues(3);
  await cutOffApi(page);
  await page.goto("/app/");
  await expect(page.getByText("Connect to load venues")).toBeVisible();
  await page.unrouteAll();
  await button(page, "Retry").click();
  await button(page, "İzmir").click();
  await expect(topName(page)).toBeVisible();
});
