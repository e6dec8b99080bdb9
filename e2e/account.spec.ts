import { json } from "node:stream/consumers";
import { cutOffApi, expect, launch, openTab } from "./support";
import { askForCode, enterCode, proveAddress, test } from "./support/account";
import { button } from "./support/controls";
import { voteBy, votesOf } from "./support/deck";

const EMAIL = "deniz@example.com";
const text = (page, words) => page.getByText(words, { exact: true });

async function link(page, mail) {
  await openTab(page, "Profile");
  await button(page, "Link e-mail").click();
  await proveAddress(page, mail, EMAIL);
  await expect(text(page, EMAIL)).toBeVisible();
}

async function reachMergeQuestion(page, mail) {
  await openTab(page, "Profile");
  await button(page, "Sign in on this device").click();
  await proveAddress(page, mail, EMAIL);
  await expect(text(page, "This address has an account")).toBeVisible();
}

/** Keeps votes in the outbox while all else works. Returns the way to let them through. */
async function holdVotes(page) {
  let isHeld = true;
  await page.route("**/votes", (route) =>
    isHeld && route.request().method() === "PUT" ? route.abort() : route.fallback()
  );
  return () => (isHeld = false);
}

const wake = (page) => page.evaluate(() => window.dispatchEvent(new Event("online")));

test("acceptance 9: Linking e-mail", { tag: "@smoke" }, async ({ page, world, mail }) => {
  await world.addVenues(6);
  const user = await launch(page, world);
  for (let n = 0; n < 3; n++) await voteBy(page, "Like");
  const weights = async () => (await user.export()).votes.map((vote) => vote.weight);
  await expect.poll(weights).toEqual([0.4, 0.4, 0.4]);

  await link(page, mail);
  await expect(text(page, "3 points")).toBeVisible();
  expect(await user.me()).toMatchObject({ is_anonymous: false, email: EMAIL });
  await world.recompute();
  expect(await weights()).toEqual([1, 1, 1]);
});

test("bad input and a failing mail server are explained, and lose nothing", async ({
  page,
  world,
  mail,
}) => {
  await launch(page, world);
  await openTab(page, "Profile");
  await button(page, "Link e-mail").click();
  const address = page.getByRole("textbox", { name: "E-mail address" });
  await address.fill("deniz@");
  await address.press("Enter");
  await expect(page.getByText("Enter an address such as")).toBeVisible();

  mail.mood = "refusing";
  await address.fill(EMAIL);
  await button(page, "Send code").click();
  await expect(page.getByText("We can't send e-mail just now")).toBeVisible();
  await expect(address).toHaveValue(EMAIL);

  mail.mood = "working";
  await askForCode(page, EMAIL);
  await enterCode(page, "000000");
  await expect(page.getByText("That code is wrong")).toBeVisible();
  world.clock.advance(11 * 60_000);
  await enterCode(page, mail.codeFor(EMAIL));
  await expect(page.getByText("That code no longer works")).toBeVisible();

  await button(page, "Send a new code").click();
  await expect(page.getByText("We sent a new code")).toBeVisible();
  await enterCode(page, mail.codeFor(EMAIL).replace(/^.../, "$& "));
  await expect(text(page, EMAIL)).toBeVisible();
});

test("a second device signs in with votes still queued, and both devices' data is merged", async ({
  page,
  browser,
  baseURL,
  world,
  mail,
}) => {
  const venues = await world.addVenues(20);
  const account = await launch(page, world);
  const expected = { [await voteBy(page, "Save")]: "save" };
  await link(page, mail);

  const second = await (await browser.newContext({ baseURL })).newPage();
  const guest = await launch(second, world);
  expected[await voteBy(second, "Like")] = "like";
  await expect.poll(async () => (await guest.me()).points).toBe(1);
  const release = await holdVotes(second);
  expected[await voteBy(second, "Skip")] = "skip";
  expected[await voteBy(second, "Save")] = "save";
  await reachMergeQuestion(second, mail);
  await button(second, "Sign in and merge").click();
  await expect(text(second, EMAIL)).toBeVisible();
  expect((await guest.get("/me")).status).toBe(401);
  expect(await votesOf(account, venues)).not.toEqual(expected);

  release();
  await wake(second);
  await expect.poll(() => votesOf(account, venues)).toEqual(expected);
  const points = `${(await account.me()).points} points`;
  await expect(text(second, points)).toBeVisible();
  await openTab(page, "Discover");
  await openTab(page, "Profile");
  await expect(text(page, points)).toBeVisible();
  await second.context().close();
});

test("a merge past its limit says what to do, and offers no new code", async ({
  page,
  world,
  mail,
}) => {
  await world.addVenues(2);
  await world.linked({ email: EMAIL });
  const guest = await launch(page, world);
  const waiting = { user_key: 1, city_key: 1, category_key: 1, created_at: 0 };
  const rows = Array.from({ length: 40 }, (_, n) => ({
    ...waiting,
    id: `${n}`,
    name: `Kafe ${n}`,
  }));
  await world.db.write((tx) => tx.insertInto("suggestions").values(rows).execute());
  await guest.post("/suggestions", { name: "Boyozcu", city: "izmir", category: "cafe" });
  await reachMergeQuestion(page, mail);
  await button(page, "Sign in and merge").click();
  await expect(page.getByText("too many lists or waiting suggestions")).toBeVisible();
  await expect(button(page, "Send a new code")).toHaveCount(0);
  expect((await guest.me()).is_anonymous).toBe(true);
});

test("a merge whose answer is lost succeeds at the second try", async ({ page, world, mail }) => {
  const venues = await world.addVenues(6);
  const account = await world.linked({ email: EMAIL });
  await launch(page, world);
  const liked = await voteBy(page, "Like");
  await reachMergeQuestion(page, mail);
  await page.route("**/auth/merge", (route) => route.fetch().then(() => route.abort()), {
    times: 1,
  });
  await button(page, "Sign in and merge").click();
  await expect(page.getByText("Pulse can't be reached")).toBeVisible();

  const rejected = page.waitForResponse((response) => response.status() === 401);
  await wake(page);
  await rejected;
  await button(page, "Sign in and merge").click();
  await expect(text(page, EMAIL)).toBeVisible();
  await expect(page.getByRole("dialog")).toHaveCount(0);
  expect(await votesOf(account, venues)).toEqual({ [liked]: "like" });
});

test("after a 401 the app asks, and signing in sends what was queued", async ({
  page,
  world,
  mail,
}) => {
  await world.addVenues(6);
  const user = await launch(page, world);
  await link(page, mail);
  await openTab(page, "Discover");
  const release = await holdVotes(page);
  await voteBy(page, "Like");
  await user.post("/auth/signout");
  release();
  await wake(page);

  await button(page, "Sign in with e-mail").click();
  await button(page, "Back").click();
  await button(page, "Sign in with e-mail").click();
  expect(await world.rows("profiles")).toHaveLength(1);
  await proveAddress(page, mail, EMAIL);
  await expect(text(page, "Signed in")).toBeVisible();
  await expect.poll(() => world.rows("votes")).toHaveLength(1);
  expect(await world.rows("profiles")).toMatchObject([{ email: EMAIL, points: 1 }]);
});

test("after a 401 a new identity is made only when the user says so", async ({ page, world }) => {
  await world.addVenues(3);
  await (await launch(page, world)).delete("/me");
  await page.reload();
  await expect(text(page, "Your session has ended")).toBeVisible();
  await page.keyboard.press("Escape");
  expect(await world.rows("profiles")).toEqual([]);
  await button(page, "Start afresh").click();
  await voteBy(page, "Like");
  await expect.poll(() => world.rows("profiles")).toMatchObject([{ points: 1 }]);
});

test("signing out warns of votes that hang, then leaves a new visitor in the same city", async ({
  page,
  world,
  mail,
}) => {
  await world.addVenues(6);
  const user = await launch(page, world);
  const { user_id } = await user.me();
  await page.route("**/votes", (route) => route.request().method() === "PUT" || route.fallback());
  await voteBy(page, "Like");
  await link(page, mail);
  await button(page, "Sign out").click();
  await button(page.getByRole("dialog"), "Sign out").click();
  await expect(page.getByText("1 change could not be sent")).toBeVisible();
  expect((await user.get("/me")).status).toBe(200);

  await button(page, "Sign out anyway").click();
  await expect(text(page, "Signed out")).toBeVisible();
  await openTab(page, "Profile");
  await expect(text(page, "0 points")).toBeVisible();
  await expect(button(page, "Sign out")).toHaveCount(0);
  expect((await user.get("/me")).status).toBe(401);
  const stored = await page.evaluate(() => JSON.stringify(localStorage));
  expect([user_id, EMAIL, user.token].filter((trace) => stored.includes(trace))).toEqual([]);
});

test("a browser that erased its storage gets its session back, but not after a sign-out", async ({
  page,
  world,
  mail,
}) => {
  async function comeBack() {
    await page.goto("/health");
    await page.evaluate(() => localStorage.clear());
    await page.goto("/app/");
  }
  await world.addVenues(3);
  const user = await launch(page, world);
  await link(page, mail);
  await page.route("**/auth/resume", (route) => route.fulfill({ status: 503 }));
  await comeBack();
  await expect(button(page, "Retry")).toBeVisible();
  await page.unroute("**/auth/resume");
  await button(page, "Retry").click();
  await button(page, "İzmir").click();
  await openTab(page, "Profile");
  await expect(text(page, EMAIL)).toBeVisible();
  expect(await world.rows("profiles")).toHaveLength(1);

  const reconnect = await cutOffApi(page);
  await button(page, "Sign out").click();
  await button(page.getByRole("dialog"), "Sign out").click();
  await expect(button(page, "Retry")).toBeVisible();
  await page.goto("about:blank");
  await reconnect();
  await comeBack();
  await expect.poll(() => world.rows("profiles")).toHaveLength(2);
  expect((await user.get("/me")).status).toBe(200);
});

test("the deletion page leads to deleting an account, and leaves the browser's guest alone", async ({
  page,
  world,
  mail,
}) => {
  await world.linked({ email: EMAIL });
  await page.goto("/delete-account");
  await page.getByRole("link", { name: "Sign in to delete" }).click();
  await proveAddress(page, mail, "nobody@example.com");
  await expect(page.getByText("No account has this address")).toBeVisible();
  await button(page, "Use another address").click();
  await proveAddress(page, mail, EMAIL);
  await button(page, "Delete everything").click();
  await expect(text(page, "Your data was deleted.")).toBeVisible();
  expect(await world.rows("profiles")).toMatchObject([{ is_anonymous: 1 }]);
});

test("my data is exported; deleting it asks first, says when it fails, and then leaves nothing", async ({
  page,
  world,
}) => {
  await world.addVenues(6);
  const user = await launch(page, world);
  await voteBy(page, "Save");
  await expect.poll(() => world.rows("votes")).toHaveLength(1);
  await openTab(page, "Profile");
  const download = page.waitForEvent("download");
  await button(page, "Export my data").click();
  expect(await json(await (await download).createReadStream())).toEqual(await user.export());
  await button(page, "Delete my data").click();
  await page.route("**/me", (route) => route.abort());
  await button(page, "Delete everything").click();
  await expect(page.getByText("Pulse can't be reached")).toBeVisible();
  expect((await user.me()).points).toBe(2);

  await page.unroute("**/me");
  await button(page, "Delete everything").click();
  await expect(text(page, "Your data was deleted.")).toBeVisible();
  expect(await world.rows("votes")).toEqual([]);
  await openTab(page, "Profile");
  await expect(text(page, "0 points")).toBeVisible();
});

test("the language switches in Profile, stays, and reaches the mail", async ({
  page,
  world,
  mail,
}) => {
  await launch(page, world);
  await openTab(page, "Profile");
  await openTab(page, "Türkçe");
  await expect(text(page, "Mahalle Kâşifi")).toBeVisible();
  await page.reload();
  await button(page, "E-posta bağla").click();
  await page.getByRole("textbox", { name: "E-posta adresi" }).fill(EMAIL);
  await button(page, "Kod gönder").click();
  await expect.poll(() => mail.messages).toMatchObject([{ subject: "Pulse doğrulama kodun" }]);
});
