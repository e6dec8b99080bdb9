import { expect } from "@playwright/test";
import { button } from "./controls";

export const topName = (page) => page.getByTestId("top-card-name");

export const WAYS = { like: [170, 10], skip: [-170, 10], save: [5, -200] };
const STEPS = 12;

async function gripOf(page) {
  const { x, y, width, height } = await page.getByTestId("top-card").boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

/** Presses the top card and moves it. Returns the function that lets go. */
export async function holdByMouse(page, [dx, dy]) {
  const { x, y } = await gripOf(page);
  await page.mouse.move(x, y);
  await page.mouse.down();
  await page.mouse.move(x + dx, y + dy, { steps: STEPS });
  return () => page.mouse.up();
}

const sessions = new WeakMap();

export async function holdByTouch(page, [dx, dy]) {
  const { x, y } = await gripOf(page);
  if (!sessions.has(page)) sessions.set(page, await page.context().newCDPSession(page));
  const browser = sessions.get(page);
  const touch = (type, ...touchPoints) =>
    browser.send("Input.dispatchTouchEvent", { type, touchPoints });
  await touch("touchStart", { x, y });
  for (let step = 1; step <= STEPS; step++) {
    await touch("touchMove", { x: x + (dx * step) / STEPS, y: y + (dy * step) / STEPS });
  }
  return () => touch("touchEnd");
}

/** Does something to the top card, waits until it has gone, and gives its name. */
export async function dealWith(page, action) {
  const name = await topName(page).textContent();
  await action();
  await expect(topName(page).and(page.getByText(name, { exact: true }))).toHaveCount(0);
  return name;
}

export const drag = (page, kind, hold = holdByMouse) =>
  dealWith(page, async () => (await hold(page, WAYS[kind]))());

export const voteBy = (page, name) => dealWith(page, () => button(page, name).click());

/** The user's votes on the server, as `{ venue name: kind }`. */
export async function votesOf(user, venues) {
  const { votes } = await user.export();
  const nameOf = (vote) => venues.find(({ id }) => id === vote.venue_id).name;
  return Object.fromEntries(votes.map((vote) => [nameOf(vote), vote.kind]));
}

/** The venue on one side of the duel that is showing. */
export async function duellist(page, side, venues) {
  const label = await page.getByTestId(`duel-${side}`).getAttribute("aria-label");
  return venues.find(({ name }) => label.startsWith(`${name},`));
}
