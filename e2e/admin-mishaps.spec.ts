import { flag, KONAK, suggest } from "../server/tests/review/support";
import { cutOffApi, expect } from "./support";
import { test } from "./support/account";
import { DESKTOP, dialog, fillForm, openPage, row, save, signInToAdmin } from "./support/admin";
import { button } from "./support/controls";

test.use({ viewport: DESKTOP });

const SPOT = { District: KONAK.district, Latitude: `${KONAK.lat}`, Longitude: `${KONAK.lng}` };

/** Gives a function that clicks where the control is now, whatever has come there by then. */
async function aimAt(page, control) {
  await control.scrollIntoViewIfNeeded();
  const { x, y, width, height } = await control.boundingBox();
  return () => page.mouse.click(x + width / 2, y + height / 2);
}

/** Holds the requests to a path back until the result is called. */
async function stall(page, path) {
  let release;
  const released = new Promise((resolve) => (release = resolve));
  await page.route(path, (route) => released.then(() => route.continue()));
  return release;
}

test("a second click on a verdict finds no other row under it", async ({ page, world, mail }) => {
  const colleague = await world.reviewer();
  for (let made = 0; made < 3; made++) {
    await flag(world, await world.visitor());
    await colleague.post("/review/blocks", { user_ids: [(await world.visitor()).id] });
  }
  await signInToAdmin(page, world, mail);

  for (const [name, verdict] of [
    ["Fraud flags", "Dismiss"],
    ["Blocked", "Lift block"],
    ["Fraud flags", "Uphold"],
  ]) {
    await openPage(page, name);
    const click = await aimAt(page, button(page, verdict).first());
    await click();
    await click();
    await expect(page.getByText("Left this list")).toHaveCount(1);
    await click();
  }

  await openPage(page, "Activity log");
  await expect(page.getByRole("main").getByRole("group")).toHaveCount(6);
  const statuses = (await world.rows("fraud_flags")).map(({ status }) => status);
  expect(statuses.sort()).toEqual(["dismissed", "open", "upheld"]);
});

test("Move up ignores a click until the new order is shown", async ({ page, world, mail }) => {
  await signInToAdmin(page, world, mail);
  await openPage(page, "Categories");
  const release = await stall(page, "**/review/category-order");
  await button(row(page, "Pizza"), "Move up").dblclick();
  await button(row(page, "Pizza"), "Move down").click();
  release();

  await expect(page.getByText("Saved")).toBeVisible();
  await openPage(page, "Activity log");
  await expect(row(page, "Categories reordered")).toHaveCount(1);
  await expect(row(page, "Categories reordered")).toContainText(/Order: \w+, Pizza → Pizza, \w+/);
});

test("a slow double click on Move up is one move", async ({ page, world, mail }) => {
  await page.clock.install();
  await signInToAdmin(page, world, mail);
  await openPage(page, "Categories");
  const { x, y } = await button(row(page, "Pizza"), "Move up").boundingBox();
  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 5000);
  await page.mouse.click(x + 20, y + 20);
  await page.waitForResponse("**/review/categories");
  await expect(async () => {
    await page.clock.runFor(1);
    expect((await row(page, "Pizza").boundingBox()).y).toBeLessThan(y - 40);
  }).toPass();
  await page.clock.runFor(400);
  await page.mouse.click(x + 20, y + 20);
  await page.clock.resume();

  await openPage(page, "Activity log");
  await expect(row(page, "Categories reordered")).toHaveCount(1);
});

test("signing out while the server is away revokes the token later", async ({
  page,
  world,
  mail,
}) => {
  await signInToAdmin(page, world, mail);
  const reconnect = await cutOffApi(page);
  await button(page, "Sign out").click();
  await expect(button(page, "Send code")).toBeVisible();
  await page.reload();
  await expect(button(page, "Send code")).toBeVisible();
  expect(await world.rows("sessions")).toHaveLength(1);

  await reconnect();
  await expect.poll(() => world.rows("sessions")).toEqual([]);
});

test("an approval whose answer was lost succeeds, and one onto a listed venue says so", async ({
  page,
  world,
  mail,
}) => {
  const person = await world.visitor();
  for (const name of ["Kordon Meze", "Kordon Mezecisi"]) await suggest(person, name);
  await signInToAdmin(page, world, mail);
  const loseAnswer = (route) => route.fetch().then(() => route.abort());
  await page.route("**/approve", loseAnswer, { times: 1 });

  await button(row(page, "Kordon Meze"), "Approve").click();
  await fillForm(page, SPOT);
  await button(dialog(page), "Approve").click();
  await expect(dialog(page)).toContainText("Pulse can't be reached.");
  await save(page, {}, "Approve");
  await expect(page.getByText("Saved")).toBeVisible();

  await button(row(page, "Kordon Mezecisi"), "Approve").click();
  await save(page, { ...SPOT, Name: "Kordon Meze", District: "Alsancak" }, "Approve");
  await expect(page.getByText("Kordon Meze was already listed on that spot")).toBeVisible();
  expect(await world.rows("venues")).toHaveLength(1);
});

test("a slow save that was cancelled says how it went, and leaves the next form open", async ({
  page,
  world,
  mail,
}) => {
  const { email } = await world.curator({ display_name: "Ege Sofrası" });
  await signInToAdmin(page, world, mail);
  await openPage(page, "Curators");

  for (const [address, outcome] of [
    [email, "This address is already a curator's."],
    ["new@example.com", "Saved"],
  ]) {
    await button(page, "Add curator").click();
    await fillForm(page, { "E-mail address": address, "Display name": "Gezgin" });
    const release = await stall(page, "**/review/curators");
    await button(dialog(page), "Save").click();
    await button(dialog(page), "Cancel").click();
    await button(row(page, "Ege Sofrası"), "Edit").click();
    await fillForm(page, { "Display name": "Half typ" });
    release();

    await expect(page.getByText(outcome)).toBeVisible();
    await expect(dialog(page).getByLabel("Display name")).toHaveValue("Half typ");
    await button(dialog(page), "Cancel").click();
  }
});

test("a page that could not be refreshed says so", async ({ page, world, mail }) => {
  await signInToAdmin(page, world, mail);
  await openPage(page, "Cities");
  const reconnect = await cutOffApi(page);
  await page.evaluate(() => window.dispatchEvent(new Event("visibilitychange")));
  await expect(page.getByText("This page could not be refreshed")).toBeVisible();
  await expect(row(page, "İzmir")).toBeVisible();

  await reconnect();
  await button(page, "Retry").click();
  await expect(page.getByText("This page could not be refreshed")).toHaveCount(0);
});
