import { expect, launch, openTab } from "./support";
import { proveAddress, test } from "./support/account";
import { button } from "./support/controls";

test("a screen view leaves with its name and a passing session id, and nothing else", async ({
  page,
  world,
  mail,
}) => {
  const venue = await world.addVenue({ name: "Kordon Meze" });
  const events = [];
  page.on("request", (request) => request.url().includes("/events") && events.push(request));
  const user = await launch(page, world);
  await openTab(page, "Profile");
  await button(page, "Link e-mail").click();
  await proveAddress(page, mail, "deniz@example.com");
  await expect
    .poll(() => world.rows("screen_counts"))
    .toContainEqual(expect.objectContaining({ screen: "Profile", views: 2 }));
  const headers = await Promise.all(events.map((request) => request.allHeaders()));
  await page.goto(`/app/venue/${venue.id}`);
  await expect.poll(() => events.length).toBe(5);
  headers.push(await events[4].allHeaders());

  const bodies = events.map((request) => request.postDataJSON());
  const session_id = bodies[0].session_id;
  expect(bodies).toEqual([
    ...["Discover", "Profile", "Email", "Profile"].map((screen) => ({ screen, session_id })),
    { screen: "Venue", session_id: expect.not.stringContaining(session_id) },
  ]);
  const sent = JSON.stringify([bodies, headers, events.map((request) => request.url())]);
  const { user_id, install_id, email } = (await user.export()).profile;
  const traces = [
    user.token,
    user_id,
    install_id,
    email,
    venue.id,
    "Kordon",
    "cookie",
    "authorization",
  ];
  expect(traces.filter((trace) => sent.includes(trace))).toEqual([]);
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain(session_id);
});

test("without a DSN, a crash loads no Sentry code and calls no other host", async ({
  page,
  world,
}) => {
  const urls = [];
  page.on("request", (request) => urls.push(request.url()));
  await launch(page, world);
  const crash = page.waitForEvent("pageerror");
  await page.evaluate(() => void Promise.reject(new Error("A crash")));
  await crash;
  await openTab(page, "Profile");
  await expect(button(page, "Link e-mail")).toBeVisible();
  expect(urls.filter((url) => /sentry/i.test(url) || !url.startsWith(world.origin))).toEqual([]);
});
