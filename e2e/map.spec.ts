import { cutOffApi, expect, launch, openTab, test } from "./support";
import { seriousViolations } from "./support/accessibility";
import { press } from "./support/controls";
import { addVenues, BURGERS, createList, launchWithList } from "./support/lists";

const namesOfPins = (page) =>
  page.getByTestId("map-pin").evaluateAll((pins) => pins.map((pin) => pin.ariaLabel).sort());

test(
  "acceptance 10: Custom list on the map",
  { tag: "@smoke" },
  async ({ page, context, world }) => {
    const venues = await world.addVenues(BURGERS);
    await context.grantPermissions(["geolocation"]);
    await context.setGeolocation({ latitude: 38.433, longitude: 27.146, accuracy: 20 });
    const me = await launch(page, world);
    await me.vote(venues[2], "save");
    await openTab(page, "Saved");
    await createList(page, "Burger tour");
    await addVenues(page, ["Vapur Burger", "Köz Burger"]);
    await press(page, "Map");

    await expect.poll(() => namesOfPins(page)).toEqual(["Köz Burger", "Vapur Burger"]);
    for (const pin of await page.getByTestId("map-pin").all()) await expect(pin).toBeInViewport();
    await expect(page.getByTestId("map-user-dot")).toBeInViewport();
    const dot = () => page.getByTestId("map-user-dot").boundingBox();
    const [pin, before] = [await page.getByTestId("map-pin").first().boundingBox(), await dot()];
    await context.setGeolocation({ latitude: 38.434, longitude: 27.146, accuracy: 20 });
    await expect.poll(async () => (await dot())?.y).toBeLessThan(before.y - 10);
    expect(await page.getByTestId("map-pin").first().boundingBox()).toEqual(pin);
    await press(page, "All saved");
    await expect(page.getByTestId("map-pin")).toHaveCount(3);
    expect(await seriousViolations(page)).toEqual([]);
  }
);

test("without permission there are only pins, and none for a hidden venue", async ({
  page,
  world,
}) => {
  const { venues } = await launchWithList(page, world);
  await world.changeVenue(venues[0], { status: "hidden" });
  await page.goto("/app/map");
  await expect.poll(() => namesOfPins(page)).toEqual(["Köz Burger", "Liman Burger"]);
  await expect(page.getByTestId("map-user-dot")).toHaveCount(0);
});

test("pins pressed in order draw a route, offline too", async ({ page, world }) => {
  await launchWithList(page, world);
  await press(page, "Map");
  const asked = page.waitForRequest(/\/route\?/);
  await press(page, "Liman Burger");
  await press(page, "Vapur Burger");
  const stops = new URL((await asked).url()).searchParams.get("stops");
  expect(stops).toBe("38.427000,27.149000;38.431000,27.141000");
  await expect(page.getByText("Straight lines")).toBeVisible();
  await expect(page.getByText("2 stops · 827 m")).toBeVisible();

  await cutOffApi(page);
  await press(page, "Köz Burger");
  await expect(page.getByText("3 stops · 1.6 km")).toBeVisible();
  await press(page, "1. Liman Burger");
  expect(await namesOfPins(page)).toEqual(["1. Vapur Burger", "2. Köz Burger", "Liman Burger"]);
  await expect(page.getByTestId("map-route")).toBeVisible();
  await press(page, "Clear route");
  await expect(page.getByTestId("map-route")).toHaveCount(0);
});

test("close pins share a marker, until zoomed apart or opened as a list", async ({
  page,
  world,
}) => {
  const [near, far] = BURGERS;
  const twin = { ...near, name: "Komşu", lat: near.lat + 0.0004 };
  const me = await launch(page, world);
  for (const venue of await world.addVenues([near, twin, far])) await me.vote(venue, "save");
  await page.goto("/app/map");
  await press(page, /^2 venues: /);
  await press(page, /^Komşu/);
  await expect(page.getByRole("heading", { name: "Komşu" })).toBeVisible();
  await press(page, "Back");
  await expect(async () => {
    await page.getByRole("button", { name: "Zoom in" }).click();
    expect(await namesOfPins(page)).toHaveLength(3);
  }).toPass();
});

test("a router's walk is drawn, with its length", async ({ page, world }) => {
  const [from, to] = BURGERS;
  const points = [from, { lat: from.lat, lng: to.lng }, to];
  await page.route(/\/route\?/, (route) =>
    route.fulfill({ json: { kind: "walking", points, distance_m: 1079 } })
  );
  await launchWithList(page, world);
  await press(page, "Map");
  for (const { name } of [from, to]) await press(page, name);
  await expect(page.getByText("2 stops · 1.1 kmWalking route")).toBeVisible();
  await expect(page.getByTestId("map-route")).toHaveAttribute("d", /^M[^L]+L[^L]+L[^L]+$/);
});
