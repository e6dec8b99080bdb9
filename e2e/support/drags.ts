// Typed, since the swipe benchmark drags the same way.
import type { CDPSession, Page } from "@playwright/test";

export type Way = readonly [dx: number, dy: number];
type Release = () => Promise<unknown>;

export const WAYS = {
  like: [170, 10],
  skip: [-170, 10],
  save: [5, -200],
  pass: [5, 200],
} as const satisfies Record<string, Way>;
const STEPS = 12;

async function gripOf(page: Page): Promise<{ x: number; y: number }> {
  const { x, y, width, height } = (await page.getByTestId("top-card").boundingBox())!;
  return { x: x + width / 2, y: y + height / 2 };
}

/** Presses the top card and moves it. Returns the function that lets go. */
export async function holdByMouse(page: Page, [dx, dy]: Way): Promise<Release> {
  const { x, y } = await gripOf(page);
  await page.mouse.move(x, y);
  await page.mouse.down();
  await page.mouse.move(x + dx, y + dy, { steps: STEPS });
  return () => page.mouse.up();
}

const sessions = new WeakMap<Page, CDPSession>();

export async function holdByTouch(page: Page, [dx, dy]: Way): Promise<Release> {
  const { x, y } = await gripOf(page);
  const browser = sessions.get(page) ?? (await page.context().newCDPSession(page));
  sessions.set(page, browser);
  const touch = (type: "touchStart" | "touchMove", share: number) =>
    browser.send("Input.dispatchTouchEvent", {
      type,
      touchPoints: [{ x: x + dx * share, y: y + dy * share }],
    });
  await touch("touchStart", 0);
  for (let step = 1; step <= STEPS; step++) await touch("touchMove", step / STEPS);
  return () => browser.send("Input.dispatchTouchEvent", { type: "touchEnd", touchPoints: [] });
}
