import { cutOffApi, expect, launch, openTab, test } from "./support";
import { button } from "./support/controls";
import { voteBy, votesOf } from "./support/deck";

test("a tab left open through an upgrade reloads, with its unsent vote", async ({
  page,
  world,
}) => {
  const venues = await world.addVenues(3);
  const user = await launch(page, world);
  await expect(page.getByTestId("top-card")).toBeVisible();
  const reconnect = await cutOffApi(page);
  const liked = await voteBy(page, "Like");
  // The tab now has an older release's script, whose lazy file the server no longer has.
  await page
    .locator("script[defer]")
    .last()
    .evaluate((script) => script.setAttribute("src", "/app/old.js"));
  await page.route(/lazyEntry/, (route) => route.fulfill({ status: 404 }), { times: 1 });

  await openTab(page, "Saved");
  await page.getByText("All saved").click();
  await expect(page.locator("script[src$='old.js']")).toHaveCount(0);
  await expect(page.getByRole("heading", { name: "All saved" })).toBeVisible();
  await reconnect();
  await expect.poll(() => votesOf(user, venues)).toEqual({ [liked]: "like" });
});

test("distances show where the browser never admits that location is granted", async ({
  page,
  context,
  world,
}) => {
  const [{ lat, lng }] = await world.addVenues(3);
  await context.grantPermissions(["geolocation"]);
  await context.setGeolocation({ latitude: lat + 0.0045, longitude: lng });
  await page.addInitScript(() => (navigator.permissions.query = async () => ({ state: "prompt" })));
  await launch(page, world);
  await button(page, "İzmir, change area or city").click();
  await button(page, "Near me").click();
  await button(page, "Done").click();
  await expect(page.getByTestId("top-card")).toContainText(/\d\sm away/);

  await context.setGeolocation({ latitude: lat + 0.03, longitude: lng });
  await (
    await cutOffApi(page)
  )();
  await expect(page.getByTestId("top-card")).toContainText(/km away/);
});

test("blocked storage is named, and makes no identity", async ({ page }) => {
  const calls = [];
  page.on("request", (request) => request.method() === "POST" && calls.push(request.url()));
  await page.addInitScript(() => {
    Object.defineProperty(window, "localStorage", {
      get() {
        throw new DOMException("The operation is insecure.", "SecurityError");
      },
    });
  });
  await page.goto("/app/", { waitUntil: "networkidle" });
  await expect(page.getByText(/blocks the storage/)).toBeVisible();
  expect(calls).toEqual([]);
});

test("a browser that cannot read the app is told that it is too old", async ({ page }) => {
  await page.route(/index-\w+\.js/, (route) =>
    route.fulfill({ contentType: "text/javascript", body: "syntax of the future" })
  );
  await page.goto("/app/");
  await expect(page.getByRole("alert")).toContainText("too old");
});
