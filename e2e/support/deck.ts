import { expect } from "@playwright/test";
import { button } from "./controls";
import { holdByMouse, WAYS } from "./drags";

export * from "./drags";

export const topName = (page) => page.getByTestId("top-card-name");

/** Sent without waiting for the page, so that a busy machine cannot part the two taps. */
export async function doubleTap(page, point) {
  const browser = await page.context().newCDPSession(page);
  const touch = (type, ...touchPoints) =>
    browser.send("Input.dispatchTouchEvent", { type, touchPoints });
  await Promise.all([1, 2].flatMap(() => [touch("touchStart", point), touch("touchEnd")]));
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

/** Like `votesOf`, with "pass" for each venue that the user has not been to. */
export async function answersOf(user, venues) {
  const { passes } = (await user.get("/passes")).body;
  const passed = venues.filter(({ id }) => passes.some(({ venue_id }) => venue_id === id));
  const answers = Object.fromEntries(passed.map(({ name }) => [name, "pass"]));
  return { ...answers, ...(await votesOf(user, venues)) };
}

/** The venue on one side of the duel that is showing. */
export async function duellist(page, side, venues) {
  const label = await page.getByTestId(`duel-${side}`).getAttribute("aria-label");
  return venues.find(({ name }) => label.startsWith(`${name},`));
}
