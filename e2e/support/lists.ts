import { randomUUID } from "node:crypto";
import { isoTime } from "@pulse/domain/rules/time";
import { press } from "./controls";
import { launch, openTab } from "./index";

export const handleOf = (page, name) => page.getByRole("slider", { name: `Reorder ${name}` });

export const BURGERS = [
  { name: "Vapur Burger", lat: 38.431, lng: 27.141 },
  { name: "Köz Burger", lat: 38.436, lng: 27.147 },
  { name: "Liman Burger", lat: 38.427, lng: 27.149 },
].map((venue) => ({ ...venue, category: "burger" }));

/** Launches the app as a user who has a list of the three burgers, on the Saved tab. */
export async function launchWithList(page, world) {
  const venues = await world.addVenues(BURGERS);
  const me = await launch(page, world);
  const list = {
    id: randomUUID(),
    title: "Burger tour",
    position: 0,
    venue_ids: venues.map(({ id }) => id),
    updated_at: isoTime(world.clock.now()),
  };
  await me.put("/lists", { lists: [list] });
  await openTab(page, "Saved");
  return { me, venues, list };
}

export const openList = (page, title) =>
  page.getByTestId("list-row").filter({ hasText: title }).click();

export async function createList(page, title) {
  await press(page, "New list");
  await page.getByLabel("List title").fill(title);
  await press(page, "Create");
}

export async function addVenues(page, names) {
  await press(page, "Add venues");
  for (const name of names) {
    await page.getByRole("searchbox", { name: "Search İzmir" }).fill(name);
    await page.getByRole("checkbox", { name, checked: false }).click();
    await page.getByRole("checkbox", { name, checked: true }).waitFor();
  }
  await press(page, "Done");
}

/** Drags one venue's handle on to another's, in small steps, by mouse or by finger. */
export async function drag(page, from, to, { touch = false } = {}) {
  // The rows can be lifted once the list has measured them and taken over their placing.
  await page.locator('[style*="position: absolute"] [role="slider"]').first().waitFor();
  const middleOf = async (name) => {
    await handleOf(page, name).hover();
    const { x, y, width, height } = await handleOf(page, name).boundingBox();
    return { x: x + width / 2, y: y + height / 2 };
  };
  const [end, start] = [await middleOf(to), await middleOf(from)];
  const cdp = await page.context().newCDPSession(page);
  const finger = (type, ...touchPoints) =>
    cdp.send("Input.dispatchTouchEvent", { type, touchPoints });
  await (touch ? finger("touchStart", start) : page.mouse.down());
  const reach = end.y - start.y + Math.sign(end.y - start.y) * 15;
  for (let step = 1; step <= 16; step++) {
    const point = { x: start.x, y: start.y + (reach * step) / 16 };
    await (touch ? finger("touchMove", point) : page.mouse.move(point.x, point.y));
    await page.evaluate(() => new Promise(requestAnimationFrame));
  }
  await (touch ? finger("touchEnd") : page.mouse.up());
}
