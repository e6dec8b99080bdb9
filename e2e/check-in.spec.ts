import { HOUR } from "@pulse/domain/rules/time";
import { expect, launch, test } from "./support";

const METRES_PER_DEGREE = 111_195;

async function arrive({ page, context, world }, { away, accuracy = 20 }) {
  const venue = await world.addVenue({ name: "Telve" });
  const me = await launch(page, world);
  if (away !== undefined) {
    await context.grantPermissions(["geolocation"]);
    const latitude = venue.lat + away / METRES_PER_DEGREE;
    await context.setGeolocation({ latitude, longitude: venue.lng, accuracy });
  }
  await page.getByRole("tab", { name: "Discover" }).waitFor();
  await page.goto(`/app/venue/${venue.id}`);
  return { venue, me, checkIn: () => page.getByRole("button", { name: "Check in" }).click() };
}

test("acceptance 5: Check-in too far", { tag: "@smoke" }, async ({ page, context, world }) => {
  const { me, checkIn } = await arrive({ page, context, world }, { away: 400 });
  await checkIn();
  await expect(page.getByRole("alert")).toContainText("Too farYou are 400 m away.");
  expect((await me.export()).checkins).toEqual([]);
});

test("acceptance 6: Check-in cooldown", { tag: "@smoke" }, async ({ page, context, world }) => {
  const { venue, me, checkIn } = await arrive({ page, context, world }, { away: 50 });
  await me.checkIn(venue);
  world.clock.advance(2 * HOUR);
  await checkIn();
  await expect(page.getByRole("alert")).toContainText(/^Try again later.*\d\d:\d\d/);
  expect((await me.export()).checkins).toHaveLength(1);
});

test("a better position turns a refusal into a check-in", async ({ page, context, world }) => {
  const { venue, me, checkIn } = await arrive({ page, context, world }, { away: 0, accuracy: 250 });
  await checkIn();
  await expect(page.getByRole("alert")).toContainText("Low accuracy");
  await context.setGeolocation({ latitude: venue.lat, longitude: venue.lng, accuracy: 10 });
  await checkIn();
  await expect(page.getByText("Checked in", { exact: true })).toBeVisible();
  await expect(page.getByRole("alert")).toHaveCount(0);
  expect((await me.me()).points).toBe(10);
});

test("a lost answer counts once, even across a restart", async ({ page, context, world }) => {
  const { me, checkIn } = await arrive({ page, context, world }, { away: 50 });
  const loseAnswer = async (route) => {
    await route.fetch();
    await route.abort();
  };
  await page.route("**/checkins", loseAnswer, { times: 1 });
  await checkIn();
  await expect(page.getByText(/^You checked in/)).toBeVisible();
  await expect(page.getByRole("alert")).toHaveCount(0);
  await page.reload();
  await checkIn();
  await expect(page.getByText("Checked in", { exact: true })).toBeVisible();
  expect((await me.export()).checkins).toHaveLength(1);
});

test("a denied permission is explained, with the way to Settings", async ({
  page,
  context,
  world,
}) => {
  await context.grantPermissions([]);
  const { checkIn } = await arrive({ page, context, world }, {});
  await checkIn();
  await expect(page.getByRole("alert")).toContainText("Location is off for Pulse");
  await page.getByRole("button", { name: "Settings" }).click();
  await expect(page.getByRole("alert")).toContainText("site settings");
});

test("a position that never arrives ends in a message", async ({ page, context, world }) => {
  await page.addInitScript(() => void (navigator.geolocation.getCurrentPosition = () => {}));
  await page.clock.install();
  const { checkIn } = await arrive({ page, context, world }, { away: 0 });
  await checkIn();
  await page.clock.fastForward(15_000);
  await expect(page.getByRole("alert")).toContainText("Couldn't find your position");
});
